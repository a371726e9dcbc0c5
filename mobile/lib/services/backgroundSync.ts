import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { openStorage } from './openStorage';
import { queriesStored } from './storedQueries';
import { syncNow } from './sync';

const TASK_NAME = 'sync';
// Each run restarts the 72 hours. The system picks the moment, and waits for a network.
const INTERVAL_MINUTES = 6 * 60;

// The system may start the app for this task alone, with no screen, so the entry file loads this module.
TaskManager.defineTask(TASK_NAME, async () => {
  await openStorage();
  const failures = await syncNow();
  await queriesStored();
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return failures.length === 0 ? Success : Failed;
});

export async function scheduleBackgroundSync(): Promise<void> {
  await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
