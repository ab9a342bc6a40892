import { onboard, startProcess } from '../support/app';
import { DAY, daysAfter, device, localDate } from '../support/device';
import { deliverDue } from '../support/notifications';

/** Starts a process in which the modules that Android does not link are missing. */
function register(options) {
  startProcess(options);
  for (const name of ['expo-background-task', 'expo-task-manager', 'expo-widgets']) {
    jest.doMock(name, () => {
      throw new Error(`${name} is not linked`);
    });
  }
  const spy = jest.spyOn(require('react-native').AppRegistry, 'registerHeadlessTask');
  require('@/tasks/register');
  return new Map(spy.mock.calls);
}

test("Reminders: Android's daily job tops up the 7 days with no widget placed", async () => {
  const app = await onboard();
  await app.did(app.saveReminder({ id: 'noon', time: '12:00', enabled: true }));
  device.time += 5 * DAY;
  deliverDue();
  expect(device.pending.size).toBe(3);

  // The name and the data that requestTaskWithoutWidget starts the task with.
  await register().get('RNWidgetBackgroundTask')()({ widgetAction: 'WIDGET_UPDATE' });
  expect(device.pending.size).toBe(8);
  expect([...device.pending.keys()]).toContain(`last-notice/${daysAfter(localDate(), 7)}`);
  expect(device.drawn.size).toBe(0);
});

test('without the widget module, as in Expo Go, the app starts with no task', () => {
  expect(register({ widgets: false }).size).toBe(0);
});
