import type { PermissionStatus } from '../../src/services/permissions';
import { createObservable, type Observable } from './observable';

export interface FakePermission extends Observable<PermissionStatus> {
  /** Sets the user's answer to the system prompt. The default is `granted`. */
  setPromptAnswer(status: PermissionStatus): void;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export function createFakePermission(
  initialStatus: PermissionStatus,
): FakePermission {
  const status = createObservable(initialStatus);
  let promptAnswer: PermissionStatus = 'granted';

  return {
    ...status,
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    getPermission: async () => status.getValue(),
    async requestPermission() {
      if (status.getValue() === 'undetermined') {
        status.setValue(promptAnswer);
      }
      return status.getValue();
    },
  };
}
