import {
  createFakeConnectivity,
  createFakeCrashReporter,
  createFakeLifecycle,
  type FakeCrashReporter,
  type SystemAction,
} from '../../../dev/fakes/device';
import {
  createObservable,
  type Observable,
} from '../../../dev/fakes/observable';
import { createFakePermission } from '../../../dev/fakes/permission';
import { createFakePush, type FakePush } from '../../../dev/fakes/push';
import { createPushStream } from '../../../dev/fakes/pushStream';
import { authorizeAs } from '../../../server/dev/headless-sign-in';
import type { BrowserSignIn } from '../../../src/services/auth';
import { waitUntil } from '../waitUntil';
import { createTestClock, type TestClock } from './clock';
import { createTestFileStore, type TestFileStore } from './files';
import {
  createTestCamera,
  createTestFilePicker,
  type TestCamera,
  type TestFilePicker,
} from './media';
import { startTestNetwork, type TestNetwork } from './network';
import { createTestStorage, type TestStorage } from './storage';
import { createTestTransfers, type TestTransfers } from './transfers';

interface TestBrowser extends BrowserSignIn {
  /** Sets the account that the user signs in with. With null, the default, the user cancels. */
  selectAccount(login: string | null): void;
}

/** The parts of a phone that outlive the app's process. */
export interface TestDevice {
  appVersion: Observable<string>;
  browser: TestBrowser;
  camera: TestCamera;
  clock: TestClock;
  colorScheme: Observable<string>;
  crashReporter: FakeCrashReporter;
  filePicker: TestFilePicker;
  files: TestFileStore;
  isAirplaneMode: Observable<boolean>;
  isForeground: Observable<boolean>;
  keychain: TestStorage;
  network: TestNetwork;
  push: FakePush;
  storage: TestStorage;
  systemActions: SystemAction[];
  transfers: TestTransfers;
  waitForPushConnection(): Promise<unknown>;
}

function createTestBrowser(serverUrl: string): TestBrowser {
  let selectedLogin: string | null = null;
  return {
    selectAccount(login) {
      selectedLogin = login;
    },
    requestAuthorization: async () =>
      selectedLogin === null ? null : authorizeAs(serverUrl, selectedLogin),
  };
}

/** The device releases its sockets and files when `signal` aborts. */
export async function createTestDevice(
  serverUrl: string,
  signal: AbortSignal,
): Promise<TestDevice> {
  const isAirplaneMode = createObservable(false);
  const isForeground = createObservable(true);
  const clock = createTestClock();
  const files = createTestFileStore();
  const network = await startTestNetwork(serverUrl, isAirplaneMode);
  const pushStream = createPushStream(
    network.openEndpoint(signal),
    createFakeConnectivity(isAirplaneMode),
  );
  const push = createFakePush({
    lifecycle: createFakeLifecycle(isForeground),
    permission: createFakePermission('granted'),
    source: pushStream,
  });

  signal.addEventListener('abort', () => {
    push.stopDelivery();
    network.close();
    files.deleteAllFiles();
  });

  return {
    appVersion: createObservable('1.0.0'),
    browser: createTestBrowser(serverUrl),
    camera: createTestCamera(files),
    clock,
    colorScheme: createObservable('system'),
    crashReporter: createFakeCrashReporter(),
    filePicker: createTestFilePicker(files),
    files,
    isAirplaneMode,
    isForeground,
    keychain: createTestStorage(),
    network,
    push,
    storage: createTestStorage(),
    systemActions: [],
    transfers: createTestTransfers(files, clock),
    waitForPushConnection: () => waitUntil(pushStream.isConnected),
  };
}
