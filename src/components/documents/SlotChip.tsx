import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlotState } from '../../utils/documentSlots';
import { Chip } from '../ui';

const APPEARANCE_BY_STATE = {
  missing: { icon: 'alert-circle', tone: 'warning' },
  pending: { icon: 'time-outline', tone: 'primary' },
  provided: { icon: 'checkmark', tone: 'success' },
} as const;

interface SlotChipProps {
  state: SlotState;
}

export const SlotChip = ({ state }: SlotChipProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <Chip
      label={t(`documents.slotStates.${state}`)}
      iconSize={14}
      {...APPEARANCE_BY_STATE[state]}
    />
  );
};
