import type { ComponentType } from 'react';
import type { BrowserSignIn, TokenStorage } from './auth';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type {
  AppLifecycle,
  Connectivity,
  CrashReporter,
  DeviceDetails,
  SystemActions,
  SystemAppearance,
} from './device';
import type { FileStore } from './files';
import type { CameraService, FilePicker, ImageResizer } from './media';
import type { PushService } from './push';
import type { KeyValueStorage } from './storage';
import type { FileTransfers } from './transfers';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  /** Without a trailing slash. */
  serverUrl: string;
  appearance: SystemAppearance;
  browserSignIn: BrowserSignIn;
  camera: CameraService;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  device: DeviceDetails;
  filePicker: FilePicker;
  files: FileStore;
  imageResizer: ImageResizer;
  lifecycle: AppLifecycle;
  push: PushService;
  storage: KeyValueStorage;
  system: SystemActions;
  tokenStorage: TokenStorage;
  transfers: FileTransfers;
}
