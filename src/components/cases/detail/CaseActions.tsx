import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StageRule } from '../../../types/api';
import { getCaseActions, type CaseAction } from '../../../utils/caseActions';
import {
  ActionBar,
  ActionTile,
  ActionTileGroup,
  Button,
  type IconName,
} from '../../ui';

const ACTION_ICONS: Record<CaseAction, IconName> = {
  note: 'create-outline',
  upload: 'camera-outline',
  assign: 'person-add-outline',
  stage: 'arrow-undo-outline',
  status: 'swap-horizontal-outline',
  decision: 'ribbon-outline',
};

interface CaseActionsProps {
  rule: StageRule;
  onSelect(action: CaseAction): void;
}

export const SecondaryActions = ({
  rule,
  onSelect,
}: CaseActionsProps): ReactElement | null => {
  const { t } = useTranslation();
  const { secondaryActions } = getCaseActions(rule);

  if (secondaryActions.length === 0) {
    return null;
  }
  return (
    <ActionTileGroup>
      {secondaryActions.map(action => (
        <ActionTile
          key={action}
          variant={secondaryActions.length === 3 ? 'stacked' : 'inline'}
          icon={ACTION_ICONS[action]}
          label={t(`caseDetail.actions.${action}`)}
          onPress={() => onSelect(action)}
        />
      ))}
    </ActionTileGroup>
  );
};

export const PrimaryAction = ({
  rule,
  onSelect,
}: CaseActionsProps): ReactElement | null => {
  const { t } = useTranslation();
  const { primaryAction } = getCaseActions(rule);

  if (!primaryAction) {
    return null;
  }
  return (
    <ActionBar>
      <Button
        label={t(`caseDetail.actions.${primaryAction}`)}
        icon={primaryAction === 'assign' ? ACTION_ICONS.assign : undefined}
        endIcon={primaryAction === 'stage' ? 'arrow-forward' : undefined}
        onPress={() => onSelect(primaryAction)}
      />
    </ActionBar>
  );
};
