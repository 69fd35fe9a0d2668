import {
  createFakeConnectivity,
  createFakeLifecycle,
} from '../../fakes/device';
import { createObservable, type Observable } from '../../fakes/observable';
import {
  createFakePermission,
  type FakePermission,
} from '../../fakes/permission';
import { createFakePush, type FakePush } from '../../fakes/push';
import { createPushStream } from '../../fakes/pushStream';
import { AIRPLANE_MODE_COOKIE } from '../airplaneMode.mts';

export const SERVER_URL = `${location.origin}/api`;

/** A page or image that the operating system shows over the app. */
export interface SystemSheetContent {
  title: string;
  url: string;
  isImage?: boolean;
  closeLabel: string;
  onClose?(): void;
}

/** The state of the simulated phone, which the control panel and browser tests change. */
export interface PreviewDevice {
  cameraPermission: FakePermission;
  hasCamera: Observable<boolean>;
  isAirplaneMode: Observable<boolean>;
  isForeground: Observable<boolean>;
  /** The id of the user who signed in most recently. */
  lastUserId: Observable<string | null>;
  push: FakePush;
  systemMessage: Observable<string | null>;
  systemSheet: Observable<SystemSheetContent | null>;
}

function persistObservable<Value>(
  key: string,
  observable: Observable<Value>,
): void {
  const json = localStorage.getItem(key);
  if (json !== null) {
    observable.setValue(JSON.parse(json) as Value);
  }
  observable.subscribe(value =>
    localStorage.setItem(key, JSON.stringify(value)),
  );
}

function createAirplaneMode(): Observable<boolean> {
  const isAirplaneMode = createObservable(
    document.cookie.includes(AIRPLANE_MODE_COOKIE),
  );
  isAirplaneMode.subscribe(isEnabled => {
    const expiry = isEnabled ? '' : 'max-age=0';
    document.cookie = `${AIRPLANE_MODE_COOKIE}; path=/; ${expiry}`;
  });
  // The offline setting of the browser's developer tools also works where the panel is hidden.
  addEventListener('offline', () => isAirplaneMode.setValue(true));
  addEventListener('online', () => isAirplaneMode.setValue(false));
  return isAirplaneMode;
}

export function createPreviewDevice(): PreviewDevice {
  const isAirplaneMode = createAirplaneMode();
  const isForeground = createObservable(true);
  const device: PreviewDevice = {
    cameraPermission: createFakePermission('undetermined'),
    hasCamera: createObservable(true),
    isAirplaneMode,
    isForeground,
    lastUserId: createObservable<string | null>(null),
    push: createFakePush({
      lifecycle: createFakeLifecycle(isForeground),
      permission: createFakePermission('undetermined'),
      source: createPushStream(
        SERVER_URL,
        createFakeConnectivity(isAirplaneMode),
      ),
    }),
    systemMessage: createObservable<string | null>(null),
    systemSheet: createObservable<SystemSheetContent | null>(null),
  };
  persistObservable('cameraPermission', device.cameraPermission);
  persistObservable('pushPermission', device.push.permission);
  persistObservable('lastUserId', device.lastUserId);
  return device;
}
