import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/RuntimeContext';
import type { PushMessage } from '../../types/api';

const BURST_TIMEOUT_MS = 6_000;

interface Burst {
  messages: PushMessage[];
  isDismissed: boolean;
}

const EMPTY_BURST: Burst = { messages: [], isDismissed: false };

function extendBurst(burst: Burst, message: PushMessage): Burst {
  if (burst.messages.some(({ noticeId }) => noticeId === message.noticeId)) {
    return burst;
  }
  // The server marks the rest of a burst as silent; only a new alert ends a dismissal.
  return burst.isDismissed && !message.isSilent
    ? { messages: [message], isDismissed: false }
    : { ...burst, messages: [...burst.messages, message] };
}

interface MessageBurst {
  /** Oldest first. Empty once the burst has ended or been dismissed. */
  messages: PushMessage[];
  addMessage(message: PushMessage): void;
  dismissBurst(): void;
}

/** Collects messages until none has arrived for `BURST_TIMEOUT_MS`. */
export function useMessageBurst(): MessageBurst {
  const { clock } = useServices();
  const [{ messages, isDismissed }, setBurst] = useState(EMPTY_BURST);
  const addMessage = useCallback(
    (message: PushMessage) => setBurst(burst => extendBurst(burst, message)),
    [],
  );

  useEffect(
    () =>
      messages.length > 0
        ? clock.startTimer(BURST_TIMEOUT_MS, () => setBurst(EMPTY_BURST))
        : undefined,
    [clock, messages],
  );

  return {
    messages: isDismissed ? [] : messages,
    addMessage,
    dismissBurst: () => setBurst(burst => ({ ...burst, isDismissed: true })),
  };
}
