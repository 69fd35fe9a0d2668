import { useEffect, useEffectEvent } from 'react';
import { useUserSession } from '../../context/UserSessionContext';
import { pushTapped, pushTapSettled } from '../../store/pushSlice';
import { recordNoticeTap } from '../../sync/notices/noticeCache';
import type { PushMessage } from '../../types/api';

/**
 * Calls `onOpenCase` for each push that the user taps. If the session expires
 * before the case has loaded, the same user's next session repeats the call.
 */
export function usePushTaps(onOpenCase: (caseId: string) => void): void {
  const session = useUserSession();
  const { services, signal, store } = session;

  const handleTap = useEffectEvent(async (message: PushMessage) => {
    if (message.userId === session.userId) {
      store.dispatch(pushTapped(message));
      onOpenCase(message.caseId);
      await recordNoticeTap(session, message.caseId, [message.noticeId]);
    }
    if (!signal.aborted) {
      store.dispatch(pushTapSettled());
    }
  });

  useEffect(() => {
    const { pendingTap } = store.getState().push;
    if (pendingTap) {
      handleTap(pendingTap);
    }
    return services.push.onOpen(message => handleTap(message));
  }, [services, store]);
}
