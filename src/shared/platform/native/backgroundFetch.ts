import NativeBackgroundFetch from 'react-native-background-fetch';

import type { BackgroundFetch } from '../system';
import { keepTimersRunning } from './backgroundTimers';

const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundFetch: BackgroundFetch = {
  async schedule(task) {
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } finally {
        NativeBackgroundFetch.finish(taskId);
      }
    }

    // Android runs the headless task after the app has been terminated.
    NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? NativeBackgroundFetch.finish(taskId) : runTask(taskId),
    );
    await NativeBackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => {
        keepTimersRunning();
        return runTask(taskId);
      },
      taskId => NativeBackgroundFetch.finish(taskId),
    ).catch(async error => {
      // iOS also rejects in Low Power Mode and with Background App Refresh off, which is no fault.
      if ((await NativeBackgroundFetch.status()) === NativeBackgroundFetch.STATUS_AVAILABLE) {
        throw error;
      }
    });
  },
};
