import {
  getBuildNumber,
  getFreeDiskStorage,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type { DeviceDetails } from '../device';

export function readDeviceDetails(): DeviceDetails {
  return {
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    model: getModel(),
    operatingSystem: `${getSystemName()} ${getSystemVersion()}`,
    getFreeDiskBytes: () => getFreeDiskStorage(),
  };
}
