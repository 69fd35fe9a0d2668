import {
  createFakeConnectivity,
  createFakeDeviceDetails,
  createFakeLifecycle,
  createFakeSystemActions,
} from '../../../dev/fakes/device';
import { createFakeTokenStorage } from '../../../dev/fakes/storage';
import type { Services } from '../../../src/services';
import type {
  CameraService,
  ViewfinderHandle,
} from '../../../src/services/media';
import type { AppProcess } from './appProcess';
import type { TestDevice } from './device';
import { createTestImageResizer } from './media';

/** The services that are React components. */
export interface DeviceViews {
  DatePicker: Services['DatePicker'];
  createViewfinder(camera: ViewfinderHandle): CameraService['Viewfinder'];
}

export const EMPTY_VIEWS: DeviceViews = {
  DatePicker: () => null,
  createViewfinder: () => () => null,
};

export function createTestServices(
  device: TestDevice,
  { bindService, signal }: AppProcess,
  views: DeviceViews,
): Services {
  return {
    serverUrl: device.network.openEndpoint(signal),
    appearance: { setColorScheme: device.colorScheme.setValue },
    browserSignIn: bindService(device.browser),
    camera: {
      Viewfinder: views.createViewfinder(bindService(device.camera)),
      getPermission: device.camera.permission.getPermission,
      requestPermission: device.camera.permission.requestPermission,
    },
    clock: {
      getTime: device.clock.getTime,
      startTimer: bindService(device.clock).startTimer,
    },
    connectivity: bindService(createFakeConnectivity(device.isAirplaneMode)),
    crashReporter: bindService(device.crashReporter),
    DatePicker: views.DatePicker,
    device: createFakeDeviceDetails(device.appVersion.getValue()),
    filePicker: bindService(device.filePicker),
    files: bindService(device.files),
    imageResizer: bindService(createTestImageResizer(device.files)),
    lifecycle: bindService(createFakeLifecycle(device.isForeground)),
    push: bindService(device.push),
    storage: bindService(device.storage),
    system: createFakeSystemActions(action => {
      device.systemActions.push(action);
    }),
    tokenStorage: bindService(createFakeTokenStorage(device.keychain)),
    transfers: bindService(device.transfers),
  };
}
