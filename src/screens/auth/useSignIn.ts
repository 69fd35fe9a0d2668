import { useRef, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';

interface SignInState {
  status: 'idle' | 'busy' | 'failed';
  signIn(): Promise<void>;
}

export function useSignIn(): SignInState {
  const { session } = useRuntime();
  const [status, setStatus] = useState<SignInState['status']>('idle');
  // Two taps can arrive before the render that disables the button.
  const isInFlight = useRef(false);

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
