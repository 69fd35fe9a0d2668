import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '..';
import { systemClock } from '../clock';
import { createAppearance } from './appearance';
import { createBrowserSignIn } from './browserSignIn';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { readDeviceDetails } from './deviceDetails';
import { pickDocuments } from './files/documentPicker';
import { fileStore } from './files/fileStore';
import { fileTransfers } from './files/fileTransfers';
import { pickPhotos } from './files/photoPicker';
import { imageResizer } from './imageResizer';
import { lifecycle } from './lifecycle';
import { createPushService } from './push/pushService';
import { systemActions } from './systemActions';
import { tokenStorage } from './tokenStorage';

/** Returns the phone's services. Each entry point adds its own `crashReporter`. */
export function createNativeServices(
  serverUrl: string,
): Omit<Services, 'crashReporter'> {
  return {
    serverUrl,
    appearance: createAppearance(lifecycle),
    browserSignIn: createBrowserSignIn(serverUrl),
    camera,
    clock: systemClock,
    connectivity: createConnectivity(serverUrl, lifecycle),
    DatePicker,
    device: readDeviceDetails(),
    filePicker: { pickDocuments, pickPhotos },
    files: fileStore,
    imageResizer,
    lifecycle,
    push: createPushService({ serverUrl, lifecycle, storage: AsyncStorage }),
    storage: AsyncStorage,
    system: systemActions,
    tokenStorage,
    transfers: fileTransfers,
  };
}
