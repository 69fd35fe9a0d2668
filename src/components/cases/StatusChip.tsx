import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaseStatus } from '../../types/api';
import { Chip } from '../ui';
import { STATUS_APPEARANCE } from './caseAppearance';

/** Most cases are open, so that status gets the least prominent mark. */
const OPEN_MARK = { icon: 'ellipse', iconSize: 8 } as const;

interface StatusChipProps {
  status: CaseStatus;
}

export const StatusChip = ({ status }: StatusChipProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Chip
      isOutlined
      label={t(`common.statuses.${status}`)}
      {...STATUS_APPEARANCE[status]}
      {...(status === 'Open' && OPEN_MARK)}
    />
  );
};
