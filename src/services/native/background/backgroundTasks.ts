import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Runtime } from '../../../runtime/createRuntime';
import NativeBackgroundExecution from '../../../specs/NativeBackgroundExecution';
import type { Unsubscribe } from '../../subscription';
import { refreshConnectivity } from '../connectivity';
import {
  createBackgroundSender,
  type BackgroundPlatform,
} from './backgroundSender';

/** Listed in Info.plist. The library requires its own prefix. */
const OUTBOX_JOB_ID = 'com.transistorsoft.placard.outbox';
/** BackgroundExecutionModule.kt starts and finishes this task. */
const EXECUTION_TASK_KEY = 'BackgroundExecution';
const PERIODIC_JOB_INTERVAL_MINUTES = 15;

const ANDROID_JOB_OPTIONS = {
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

interface BackgroundTasks {
  /** Call it when the UI mounts. In a headless launch it would cancel the running job. */
  startScheduling(): Unsubscribe;
}

/** False on iOS in Low Power Mode or with Background App Refresh turned off. */
async function canScheduleJobs(): Promise<boolean> {
  return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
}

const platform: BackgroundPlatform = {
  refreshConnectivity,
  async extendExecution() {
    const taskId = await NativeBackgroundExecution.beginTask();
    return () => NativeBackgroundExecution.endTask(taskId);
  },
  async scheduleJob() {
    if (await canScheduleJobs()) {
      await BackgroundFetch.scheduleTask({
        ...ANDROID_JOB_OPTIONS,
        taskId: OUTBOX_JOB_ID,
        delay: 0,
        requiresNetworkConnectivity: true,
      });
    }
  },
  finishJob: jobId => BackgroundFetch.finish(jobId),
};

export function registerBackgroundTasks(runtime: Runtime): BackgroundTasks {
  const sender = createBackgroundSender(runtime, platform);

  AppRegistry.registerHeadlessTask(
    EXECUTION_TASK_KEY,
    () => () => new Promise<void>(() => {}),
  );
  BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
    timeout ? sender.expireJob(taskId) : sender.runJob(taskId),
  );

  async function schedulePeriodicJob(): Promise<void> {
    try {
      await BackgroundFetch.configure(
        {
          ...ANDROID_JOB_OPTIONS,
          minimumFetchInterval: PERIODIC_JOB_INTERVAL_MINUTES,
        },
        sender.runJob,
        sender.expireJob,
      );
    } catch (error) {
      if (await canScheduleJobs()) {
        runtime.reportError(error);
      }
    }
  }

  function handleLifecycleChange(isForeground: boolean): void {
    if (!isForeground) {
      sender.finishSending().catch(runtime.reportError);
    }
  }

  return {
    startScheduling() {
      const { lifecycle } = runtime.services;
      schedulePeriodicJob();
      // When iOS launches the app for the outbox job, the library withholds
      // that job until it is scheduled again.
      handleLifecycleChange(lifecycle.isForeground());
      return lifecycle.onChange(handleLifecycleChange);
    },
  };
}
