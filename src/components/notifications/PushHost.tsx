import { useEffect, type ReactElement } from 'react';
import { useUserSession } from '../../context/UserSessionContext';
import { usePermission } from '../../hooks/usePermission';
import { recordNoticeTap } from '../../sync/notices/noticeCache';
import { createPushRefresh } from '../../sync/notices/pushRefresh';
import { startPushRegistration } from '../../sync/notices/pushRegistration';
import { SlideIn } from '../ui';
import { NoticeBanner } from './NoticeBanner';
import { PermissionSheet } from './PermissionSheet';
import { useMessageBurst } from './useMessageBurst';
import { usePushTaps } from './usePushTaps';

interface PushHostProps {
  onOpenCase(caseId: string): void;
  onOpenNotifications(): void;
}

export const PushHost = ({
  onOpenCase,
  onOpenNotifications,
}: PushHostProps): ReactElement => {
  const session = useUserSession();
  const isPermitted = usePermission('push').status === 'granted';
  const { messages, addMessage, dismissBurst } = useMessageBurst();
  const [firstMessage] = messages;
  const caseCount = new Set(messages.map(message => message.caseId)).size;
  usePushTaps(onOpenCase);

  useEffect(
    () => (isPermitted ? startPushRegistration(session) : undefined),
    [isPermitted, session],
  );

  useEffect(() => {
    const requestRefresh = createPushRefresh(session);
    return session.services.push.onMessage(message => {
      if (message.userId === session.userId) {
        addMessage(message);
        requestRefresh(message.caseId);
      }
    });
  }, [addMessage, session]);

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
