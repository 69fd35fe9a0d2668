import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import type { CancelTimer } from '../../services/clock';

/** How long the button stays busy after the app returns to the foreground. */
const FOREGROUND_TIMEOUT_MS = 5000;

interface SignInState {
  status: 'idle' | 'busy' | 'failed';
  signIn(): Promise<void>;
}

export function useSignIn(): SignInState {
  const { session, services } = useRuntime();
  const [status, setStatus] = useState<SignInState['status']>('idle');
  // Two taps can arrive before the render that disables the button.
  const isInFlight = useRef(false);

  // A browser that the user abandoned may never report a result.
  useEffect(() => {
    if (status !== 'busy') {
      return;
    }
    let cancelTimer: CancelTimer | undefined;
    const unsubscribe = services.lifecycle.onChange(isForeground => {
      cancelTimer?.();
      if (isForeground) {
        cancelTimer = services.clock.startTimer(FOREGROUND_TIMEOUT_MS, () => {
          isInFlight.current = false;
          setStatus('idle');
        });
      }
    });
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }, [services, status]);

  async function signIn(): Promise<void> {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    setStatus('busy');
    try {
      await session.signIn();
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isInFlight.current = false;
    }
  }

  return { status, signIn };
}
