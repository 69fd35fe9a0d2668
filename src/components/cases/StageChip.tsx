import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stage } from '../../types/api';
import { Chip } from '../ui';
import { STAGE_APPEARANCE } from './caseAppearance';

interface StageChipProps {
  stage: Stage;
}

export const StageChip = ({ stage }: StageChipProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Chip
      label={t(`common.stages.${stage}`)}
      tone={STAGE_APPEARANCE[stage].tone}
    />
  );
};
