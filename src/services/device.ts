import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Calls `listener` with the current state as soon as it is known, then on every change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceDetails {
  /** `major.minor.patch`. */
  appVersion: string;
  buildNumber: string;
  model: string;
  /** For example "iOS 18.2". */
  operatingSystem: string;
  getFreeDiskBytes(): Promise<number>;
}

/** Hands work to other apps. A method rejects if no app can take it; a dismissed share sheet resolves. */
export interface SystemActions {
  openDirections(address: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
}

export interface SystemAppearance {
  /** Makes the keyboard, date picker and system bars follow the app's appearance setting. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface CrashReporter {
  /** Sends `error` as it is. Call it through `Runtime.reportError`, which removes content. */
  recordError(error: Error): void;
}
