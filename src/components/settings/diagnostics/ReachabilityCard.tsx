import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, IconTile, ListCard, ListRow } from '../../ui';
import type { Reachability } from './useReachability';

const STATUS_APPEARANCE = {
  checking: { icon: 'cloud-outline', tone: 'neutral' },
  reachable: { icon: 'cloud-done-outline', tone: 'success' },
  unreachable: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
} as const;

interface ReachabilityCardProps {
  reachability: Reachability;
  onRefresh(): void;
}

export const ReachabilityCard = ({
  reachability: { status, latencyMs = 0 },
  onRefresh,
}: ReachabilityCardProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile {...STATUS_APPEARANCE[status]} size={44} isRound />}
        title={t(`settings.diagnostics.reachability.${status}.title`)}
        subtitle={t(`settings.diagnostics.reachability.${status}.detail`, {
          latencyMs,
        })}
        action={
          status !== 'offline' && (
            <IconButton
              icon="refresh"
              tone="primary"
              label={t('settings.diagnostics.checkAgain')}
              isDisabled={status === 'checking'}
              onPress={onRefresh}
            />
          )
        }
      />
    </ListCard>
  );
};
