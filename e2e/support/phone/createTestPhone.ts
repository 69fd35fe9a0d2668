import {
  createObservable,
  type Observable,
} from '../../../dev/fakes/observable';
import {
  createRuntime,
  type Runtime,
} from '../../../src/runtime/createRuntime';
import { waitUntil } from '../waitUntil';
import { createAppProcess, type AppProcess } from './appProcess';
import { createTestDevice, type TestDevice } from './device';
import { createTestServices, EMPTY_VIEWS, type DeviceViews } from './services';

interface LaunchOptions {
  /** False for a launch by a background task. Defaults to true. */
  isForeground?: boolean;
}

export interface TestPhone extends TestDevice {
  /** The runtime of the current launch. Throws while the app is not running. */
  readonly runtime: Runtime;
  currentRuntime: Observable<Runtime | null>;
  signIn(user: { login: string }): Promise<void>;
  setAirplaneMode(isEnabled: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Waits for a displayed notice and taps it, which resumes or launches the app. */
  tapNotice(): Promise<void>;
  /** Ends the process without warning: its runtime can read, write and send nothing more. */
  kill(): void;
  /** Kills the app if it is running, then launches it. Resolves when `runtime.start` does. */
  restart(options?: LaunchOptions): Promise<void>;
  /** Deletes the app's storage and files but not its keychain entries, as iOS does, then launches it. */
  reinstall(): Promise<void>;
  dispose(): void;
}

/** Creates a phone on which the app has just been installed and launched. */
export async function createTestPhone(
  serverUrl: string,
  views: DeviceViews = EMPTY_VIEWS,
): Promise<TestPhone> {
  const disposal = new AbortController();
  const device = await createTestDevice(serverUrl, disposal.signal);
  const currentRuntime = createObservable<Runtime | null>(null);
  let appProcess: AppProcess | undefined;

  const phone: TestPhone = {
    ...device,
    currentRuntime,
    get runtime() {
      const runtime = currentRuntime.getValue();
      if (!runtime) {
        throw new Error('The app is not running: call restart() after kill()');
      }
      return runtime;
    },
    async signIn({ login }) {
      device.browser.selectAccount(login);
      await phone.runtime.session.signIn();
    },
    setAirplaneMode: device.isAirplaneMode.setValue,
    setForeground: device.isForeground.setValue,
    async tapNotice() {
      device.push.tapNotice(
        await waitUntil(() => device.push.displayedNotices.getValue().at(-1)),
      );
      if (currentRuntime.getValue()) {
        phone.setForeground(true);
      } else {
        await phone.restart();
      }
    },
    kill() {
      const runtime = currentRuntime.getValue();
      appProcess?.kill();
      currentRuntime.setValue(null);
      runtime?.stop();
      phone.setForeground(false);
    },
    async restart({ isForeground = true } = {}) {
      phone.kill();
      phone.setForeground(isForeground);
      appProcess = createAppProcess();
      const runtime = createRuntime(
        createTestServices(device, appProcess, views),
      );
      currentRuntime.setValue(runtime);
      await runtime.start();
    },
    async reinstall() {
      phone.kill();
      device.storage.entries.clear();
      device.files.deleteAllFiles();
      await device.push.stopDelivery();
      await phone.restart();
    },
    dispose() {
      phone.kill();
      disposal.abort();
    },
  };

  await phone.restart();
  return phone;
}
