import { captureReports, idle, onboard, startProcess } from '../support/app';
import { DAY, daysAfter, device, localDate } from '../support/device';
import { deliverDue } from '../support/notifications';

const RESULT = { Success: 1, Failed: 2 };

/** Starts a process as iOS does, and returns what the entry file registered. */
function register(registerTaskAsync = jest.fn(async () => {})) {
  startProcess();
  const tasks = {};
  jest.doMock('expo-task-manager', () => ({ defineTask: (name, run) => (tasks[name] = run) }));
  jest.doMock('expo-background-task', () => ({ registerTaskAsync, BackgroundTaskResult: RESULT }));
  require('@/tasks/register');
  const [name, options] = registerTaskAsync.mock.calls[0];
  return { run: tasks[name], options };
}

test('Reminders: the iOS background task tops up the 30 days and moves the last notice on', async () => {
  const app = await onboard();
  await app.did(app.saveReminder({ id: 'noon', time: '12:00', enabled: true }));
  device.time += 5 * DAY;
  deliverDue();
  expect(device.pending.size).toBe(26);

  const { run, options } = register();
  expect(options).toEqual({ minimumInterval: DAY / 60_000 });
  expect(await run()).toBe(RESULT.Success);
  expect(device.pending.size).toBe(31);
  expect([...device.pending.keys()]).toContain(`last-notice/${daysAfter(localDate(), 30)}`);
});

test('the iOS background task tells the system when the refresh failed', async () => {
  const { run } = register();
  const reports = captureReports();
  jest.spyOn(require('expo-sqlite'), 'openDatabaseAsync').mockRejectedValue(new Error('Locked'));
  expect(await run()).toBe(RESULT.Failed);
  expect(reports()).toContain('Error');
});

test('a system that refuses the background task is reported, and does not stop the launch', async () => {
  const reports = captureReports();
  register(jest.fn(() => Promise.reject(new RangeError('Unavailable'))));
  await idle();
  expect(reports()).toContain('RangeError');
});
