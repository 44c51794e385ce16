import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundTaskService } from '../system';

const FETCH_INTERVAL_MINUTES = 15;

/** The system throttles an app whose background event is not finished, so `finish` always runs. */
async function runTask(task: () => Promise<void>, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundTask: BackgroundTaskService = {
  async registerTask(task) {
    try {
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        (taskId) => runTask(task, taskId),
        (taskId) => BackgroundFetch.finish(taskId),
      );
    } catch (error) {
      // iOS rejects when the user has turned Background App Refresh off, which is not a failure.
      if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
        throw error;
      }
    }
  },
};

/**
 * Runs `task` when Android delivers a background event after the app was terminated. No component
 * is mounted then, so call this from `index.js`.
 */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}
