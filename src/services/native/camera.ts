import { VisionCamera } from 'react-native-vision-camera';
import type { CameraService } from '../media';
import { Viewfinder } from './Viewfinder';

const PERMISSION_BY_CAMERA_STATUS = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const camera: CameraService = {
  Viewfinder,
  getPermission: async () =>
    PERMISSION_BY_CAMERA_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
};
