import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useUserSession } from '../context/UserSessionContext';
import type { WriteRequest } from '../types/outbox';

interface WriteSubmission {
  hasFailed: boolean;
  /** Resolves to whether the write is on disk. */
  enqueueWrite(request: WriteRequest): Promise<boolean>;
}

export function useEnqueueWrite(): WriteSubmission {
  const { reportError } = useRuntime();
  const { outbox } = useUserSession();
  const [hasFailed, setHasFailed] = useState(false);

  async function enqueueWrite(request: WriteRequest): Promise<boolean> {
    setHasFailed(false);
    try {
      await outbox.enqueueWrites([request]);
      return true;
    } catch (error) {
      reportError(error);
      setHasFailed(true);
      return false;
    }
  }

  return { hasFailed, enqueueWrite };
}
