import { captureReports, onboard } from '../support/app';
import { DAY, device } from '../support/device';

const withReminder = async () => {
  const app = await onboard();
  await app.did(app.addReminder('12:00'));
  return app;
};

test('a refresh with nothing to change writes nothing, anywhere', async () => {
  const app = await withReminder();
  const { scheduleNotificationAsync } = require('expo-notifications');
  const [writes, entries] = [device.writes, device.iosWidget.entries];
  scheduleNotificationAsync.mockClear();
  await app.refresh();
  expect(device.writes).toBe(writes);
  expect(device.iosWidget.entries).toBe(entries);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('overlapping calls merge into the running refresh and one more', async () => {
  const app = await onboard();
  const settlings = new Set();
  app.refreshOutcome.subscribe(({ settled }) => settlings.add(settled));
  const first = app.refresh();
  await Promise.resolve();
  await Promise.all([first, ...Array.from({ length: 9 }, app.refresh)]);
  expect(settlings.size).toBe(2);
});

test('Today turns over, and the widget is fed, while the scheduler hangs', async () => {
  const app = await withReminder();
  require('expo-notifications').scheduleNotificationAsync.mockImplementation(
    () => new Promise(() => {}),
  );
  for (const today of ['2027-03-02', '2027-03-03']) {
    device.time += DAY;
    void app.refresh();
    await new Promise((resolve) => setTimeout(resolve));
    expect(app.settled().today).toBe(today);
    expect(device.iosWidget.entries[0].props.text).toBe(app.quoteOn().text);
  }
});

test('a failing widget stops neither Today nor the reminders, and is fed by the next refresh', async () => {
  const reports = captureReports();
  const app = await withReminder();
  Object.assign(device, { widgetFails: true, time: device.time + DAY });
  expect(await app.refresh()).toBe(true);
  expect(app.reminderStatus().next.day).toBe('2027-03-02');
  expect(reports()).toContain('Error');
  device.widgetFails = false;
  await app.refresh();
  expect(device.iosWidget.entries[0].props.text).toBe(app.quoteOn().text);
});
