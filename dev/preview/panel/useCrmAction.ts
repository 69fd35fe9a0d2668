import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

interface CrmAction {
  result?: string;
  /** Sets `result` to `successMessage` or to the error, then reloads the panel's data. */
  runAction(
    successMessage: string,
    action: () => Promise<unknown>,
  ): Promise<void>;
}

export function useCrmAction(): CrmAction {
  const queryClient = useQueryClient();
  const [result, setResult] = useState<string>();

  return {
    result,
    async runAction(successMessage, action) {
      setResult(await action().then(() => successMessage, String));
      await queryClient.invalidateQueries();
    },
  };
}
