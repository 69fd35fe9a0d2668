import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeList } from '../../components/notifications/NoticeList';
import { LargeHeader, OfflineBanner, Screen } from '../../components/ui';
import { useUserSession } from '../../context/UserSessionContext';
import { useIsOnline } from '../../hooks/storeHooks';
import { useNotices } from '../../hooks/useNotices';
import { useServerTime } from '../../hooks/useServerTime';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import {
  markNoticesRead,
  recordNoticeTap,
} from '../../sync/notices/noticeCache';
import type { Notice } from '../../types/api';

export const NotificationsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useUserSession();
  const isOnline = useIsOnline();
  const now = useServerTime();
  const notices = useNotices();
  const unreadCount = useUnreadCount();
  const openNotice = useCallback(
    ({ id, caseId }: Notice) => {
      recordNoticeTap(session, caseId, [id]);
      navigation.navigate('CaseDetail', { caseId });
    },
    [navigation, session],
  );
  const newestNotice = notices.data?.[0];
  const markAllAction = newestNotice && {
    label: t('notifications.markAllRead'),
    // A notice that the user has not seen yet stays unread.
    onPress: () => markNoticesRead(session, { throughId: newestNotice.id }),
  };

  return (
    <Screen>
      {!isOnline && <OfflineBanner savedAt={notices.updatedAt} now={now} />}
      <LargeHeader
        title={t('tabs.Notifications')}
        action={unreadCount > 0 ? markAllAction : undefined}
      />
      <NoticeList notices={notices} now={now} onPressNotice={openNotice} />
    </Screen>
  );
};
