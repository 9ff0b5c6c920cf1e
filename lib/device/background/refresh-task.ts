import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { runBackgroundRefresh } from '../../background/run-background-refresh';
import type { RuntimeLoader } from '../../runtime/runtime';

const TASK_NAME = 'paceful-refresh';
/** The shortest interval that the system accepts. It decides the actual times. */
const MINIMUM_INTERVAL_MIN = 15;

/** Call at module scope of the entry file: a headless launch renders no component. */
export function registerRefreshTask(loadRuntime: RuntimeLoader): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runBackgroundRefresh(loadRuntime);
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`The ${TASK_NAME} task failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error) =>
    console.warn(`Registering the ${TASK_NAME} task failed`, error),
  );
}
