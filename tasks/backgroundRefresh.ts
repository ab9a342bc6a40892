import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { refresh } from '@/lib/refresh';
import { report } from '@/lib/report';

const TASK_NAME = 'daily-refresh';
const DAY_IN_MINUTES = 24 * 60;

/** Nothing relies on this task: iOS runs it when it chooses, while the app is suspended. */
export function registerBackgroundRefresh(): void {
  defineTask(TASK_NAME, async () =>
    (await refresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: DAY_IN_MINUTES }).catch(report);
}
