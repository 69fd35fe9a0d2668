import { beforeEach } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { WAIT_TIMEOUT_MS } from '../waitUntil';

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// Responses from a real server arrive outside any act() scope, so React schedules updates as it does on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
