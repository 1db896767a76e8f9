// expo-background-fetch is deprecated, but its successor waits for a network, which we don't need.
import * as BackgroundFetch from 'expo-background-fetch';
import * as TaskManager from 'expo-task-manager';
import { logError } from './usageLog';

const TASK = 'route-alarm/refresh';
const INTERVAL_SECONDS = 60 * 60;

/** Call it from the entry file: a background launch mounts no screen. */
export function defineBackgroundRefresh(run: () => Promise<void>): void {
  TaskManager.defineTask(TASK, async () => {
    try {
      await run();
      return BackgroundFetch.BackgroundFetchResult.NewData;
    } catch (error) {
      logError(error);
      return BackgroundFetch.BackgroundFetchResult.Failed;
    }
  });
}

/** Never rejects. The system may refuse the task or never run it, so nothing depends on it. */
export async function registerBackgroundRefresh(): Promise<void> {
  await BackgroundFetch.registerTaskAsync(TASK, {
    minimumInterval: INTERVAL_SECONDS,
    stopOnTerminate: false,
    startOnBoot: true,
  }).catch(logError);
}
