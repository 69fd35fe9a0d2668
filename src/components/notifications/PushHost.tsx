import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useUserSession } from '../../context/UserSessionContext';
import { useIsOnline } from '../../hooks/storeHooks';
import { useIsForeground } from '../../hooks/useIsForeground';
import { usePermission } from '../../hooks/usePermission';
import { recordNoticeTap } from '../../sync/notices/noticeCache';
import { createPushRefresh } from '../../sync/notices/pushRefresh';
import { startPushRegistration } from '../../sync/notices/pushRegistration';
import type { PushMessage } from '../../types/api';
import { SlideIn } from '../ui';
import { NoticeBanner } from './NoticeBanner';
import { PermissionSheet } from './PermissionSheet';
import { useMessageBurst } from './useMessageBurst';

interface PushHostProps {
  onOpenCase(caseId: string): void;
  onOpenNotifications(): void;
}

export const PushHost = ({
  onOpenCase,
  onOpenNotifications,
}: PushHostProps): ReactElement => {
  const session = useUserSession();
  const { push } = session.services;
  const { status } = usePermission('push');
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { messages, addMessage, dismissBurst } = useMessageBurst();
  const [firstMessage] = messages;
  const caseCount = new Set(messages.map(message => message.caseId)).size;
  // Android refuses to start the delivery service from the background.
  const canRegister = status === 'granted' && isOnline && isForeground;

  useEffect(
    () => (canRegister ? startPushRegistration(session) : undefined),
    [canRegister, session],
  );

  useEffect(() => {
    const requestRefresh = createPushRefresh(session);
    return push.onMessage(message => {
      if (message.userId === session.userId) {
        addMessage(message);
        requestRefresh(message.caseId);
      }
    });
  }, [addMessage, push, session]);

  const openMessage = useEffectEvent(
    ({ userId, caseId, noticeId }: PushMessage) => {
      if (userId === session.userId) {
        recordNoticeTap(session, caseId, [noticeId]);
        onOpenCase(caseId);
      }
    },
  );
  useEffect(() => push.onOpen(message => openMessage(message)), [push]);

  const openBurst = (caseId: string): void => {
    dismissBurst();
    if (caseCount > 1) {
      onOpenNotifications();
    } else {
      recordNoticeTap(
        session,
        caseId,
        messages.map(message => message.noticeId),
      );
      onOpenCase(caseId);
    }
  };

  return (
    <>
      <SlideIn isVisible={firstMessage !== undefined} edge="top">
        {firstMessage && (
          <NoticeBanner
            firstMessage={firstMessage}
            messageCount={messages.length}
            caseCount={caseCount}
            onPress={() => openBurst(firstMessage.caseId)}
            onDismiss={dismissBurst}
          />
        )}
      </SlideIn>
      <PermissionSheet />
    </>
  );
};
