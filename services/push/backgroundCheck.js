import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'check-new-motions';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export function defineBackgroundCheck(runCheck) {
  defineTask(TASK_NAME, async () => {
    try {
      await runCheck();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export function startBackgroundChecks() {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

export function stopBackgroundChecks() {
  return unregisterTaskAsync(TASK_NAME);
}
