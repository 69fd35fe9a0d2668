import type {
  AppLifecycle,
  Connectivity,
  CrashReporter,
  DeviceDetails,
  SystemActions,
} from '../../src/services/device';
import type { Observable } from './observable';

const FREE_DISK_BYTES = 32 * 1024 ** 3;

export interface SystemAction {
  name: keyof SystemActions;
  argument?: string;
}

export interface FakeCrashReporter extends CrashReporter {
  errors: Error[];
}

export function createFakeConnectivity(
  isAirplaneMode: Observable<boolean>,
): Connectivity {
  return {
    onChange(listener) {
      listener(!isAirplaneMode.getValue());
      return isAirplaneMode.subscribe(isEnabled => listener(!isEnabled));
    },
  };
}

export function createFakeLifecycle(
  isForeground: Observable<boolean>,
): AppLifecycle {
  return {
    isForeground: isForeground.getValue,
    onChange: isForeground.subscribe,
  };
}

export function createFakeDeviceDetails(appVersion: string): DeviceDetails {
  return {
    appVersion,
    buildNumber: '1',
    model: 'Simulated phone',
    operatingSystem: 'Android 16',
    getFreeDiskBytes: async () => FREE_DISK_BYTES,
  };
}

export function createFakeSystemActions(
  onAction: (action: SystemAction) => void,
): SystemActions {
  return {
    openDirections: async argument =>
      onAction({ name: 'openDirections', argument }),
    openAppSettings: async () => onAction({ name: 'openAppSettings' }),
    openUrl: async argument => onAction({ name: 'openUrl', argument }),
    copyText: argument => onAction({ name: 'copyText', argument }),
    shareText: async argument => onAction({ name: 'shareText', argument }),
  };
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: Error[] = [];
  return { errors, recordError: error => errors.push(error) };
}
