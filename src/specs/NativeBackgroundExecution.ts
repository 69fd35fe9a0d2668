import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Keeps JavaScript and its timers running in the background until `endTask`
   * or the system's time limit. Resolves with the task's id.
   */
  beginTask(): Promise<number>;
  endTask(taskId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BackgroundExecution');
