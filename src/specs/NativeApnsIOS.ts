import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with the APNs device token in hexadecimal. */
  registerDevice(): Promise<string>;
  unregisterDevice(): void;
  /** Enables both events, and emits `onOpen` for a tap that launched the app. */
  startEvents(): void;
  /** A PushMessage, as JSON, that arrived in the foreground. */
  readonly onMessage: CodegenTypes.EventEmitter<string>;
  /** The PushMessage, as JSON, of a tapped notification. */
  readonly onOpen: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.get<Spec>('ApnsIOS');
