import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the phone's 256-bit secret in hexadecimal, creating it if there is none. */
  getToken(): Promise<string>;
  /**
   * Holds `streamUrl` open until `stopStream` or a 401, also across reboots.
   * Asks the user once to exempt the app from battery optimization.
   */
  startStream(streamUrl: string): void;
  /** Closes the stream and discards the token. */
  stopStream(): void;
}

export default TurboModuleRegistry.get<Spec>('PushStreamAndroid');
