import { version } from '../../../package.json';
import type { Services } from '../../../src/services';
import type { TokenStorage } from '../../../src/services/auth';
import { systemClock } from '../../../src/services/clock';
import type {
  SystemActions,
  SystemAppearance,
} from '../../../src/services/device';
import {
  createFakeConnectivity,
  createFakeDeviceDetails,
  createFakeLifecycle,
  createFakeSystemActions,
} from '../../fakes/device';
import { createFakeTokenStorage } from '../../fakes/storage';
import { createIframeSignIn } from './browserSignIn';
import { CalendarDatePicker } from './CalendarDatePicker';
import { SERVER_URL, type PreviewDevice } from './device';
import { inputFilePicker } from './filePicker';
import { loadFileStore } from './files';
import { canvasImageResizer } from './imageResizer';
import { SceneViewfinder } from './SceneViewfinder';
import { createIndexedDbStorage } from './storage';
import { createXhrTransfers } from './transfers';

const SYSTEM_ACTION_LABELS: Record<keyof SystemActions, string> = {
  openDirections: 'A phone opens its maps app here',
  openAppSettings: 'A phone opens its settings here',
  openUrl: 'A phone opens this link',
  copyText: 'A phone copies this text',
  shareText: 'A phone opens its share sheet here',
};

const documentAppearance: SystemAppearance = {
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? '' : colorScheme;
  },
};

function createTokenStorage({ lastUserId }: PreviewDevice): TokenStorage {
  const tokenStorage = createFakeTokenStorage(
    createIndexedDbStorage('keychain'),
  );
  return {
    ...tokenStorage,
    writeTokens(tokens) {
      lastUserId.setValue(tokens.userId);
      return tokenStorage.writeTokens(tokens);
    },
  };
}

export async function createPreviewServices(
  device: PreviewDevice,
): Promise<Services> {
  const files = await loadFileStore(device);
  return {
    serverUrl: SERVER_URL,
    appearance: documentAppearance,
    browserSignIn: createIframeSignIn(device),
    camera: { ...device.cameraPermission, Viewfinder: SceneViewfinder },
    clock: systemClock,
    connectivity: createFakeConnectivity(device.isAirplaneMode),
    crashReporter: { recordError: console.error },
    DatePicker: CalendarDatePicker,
    device: createFakeDeviceDetails(version),
    filePicker: inputFilePicker,
    files,
    imageResizer: canvasImageResizer,
    lifecycle: createFakeLifecycle(device.isForeground),
    push: device.push,
    storage: createIndexedDbStorage('storage'),
    system: createFakeSystemActions(({ name, argument = '' }) =>
      device.systemMessage.setValue(
        `${SYSTEM_ACTION_LABELS[name]}\n${argument}`,
      ),
    ),
    tokenStorage: createTokenStorage(device),
    transfers: createXhrTransfers(device, files),
  };
}
