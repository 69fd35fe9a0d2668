import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPrefs } from '../../hooks/useNotificationPrefs';
import { layout } from '../../theme';
import type { NoticeEvent } from '../../types/api';
import {
  Callout,
  ListCard,
  ListRow,
  Skeleton,
  SkeletonGroup,
  SwitchRow,
} from '../ui';

const EVENTS: NoticeEvent[] = [
  'assigned',
  'stageChanged',
  'statusChanged',
  'documentAdded',
  'noteAdded',
];

export const NotificationToggles = (): ReactElement => {
  const { t } = useTranslation();
  const prefs = useNotificationPrefs();

  switch (prefs.status) {
    case 'ready':
      return (
        <ListCard>
          {EVENTS.map(event => (
            <SwitchRow
              key={event}
              title={t(`settings.notify.events.${event}`)}
              value={prefs.data[event]}
              onValueChange={isEnabled =>
                prefs.setEventEnabled(event, isEnabled)
              }
            />
          ))}
        </ListCard>
      );
    case 'loading':
      return (
        <SkeletonGroup>
          <ListCard>
            {EVENTS.map(event => (
              <ListRow
                key={event}
                title={t(`settings.notify.events.${event}`)}
                trailing={
                  <Skeleton
                    width={46}
                    height={28}
                    borderRadius={layout.pillRadius}
                  />
                }
              />
            ))}
          </ListCard>
        </SkeletonGroup>
      );
    case 'offline':
      return (
        <Callout
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('settings.notify.offline')}
        />
      );
    case 'error':
      return (
        <Callout
          tone="danger"
          message={t('settings.notify.loadError')}
          action={{ label: t('common.tryAgain'), onPress: prefs.refetch }}
        />
      );
  }
};
