import { startTestStack, type TestStack } from '../testStack';

declare global {
  var testStack: TestStack;
}

export default async function startSharedStack(): Promise<void> {
  globalThis.testStack = await startTestStack({
    SEED_CASE_COUNT: '0',
    MIN_APP_VERSION: '1.0.0',
  });
  process.env.TEST_SERVER_URL = globalThis.testStack.serverUrl;
  process.env.TEST_CRM_URL = globalThis.testStack.crmUrl;
}
