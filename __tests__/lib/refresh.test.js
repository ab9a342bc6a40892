import { captureReports, draft, onboard, startProcess } from '../support/app';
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
  app.refreshState.subscribe(({ settled }) => settlings.add(settled));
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
    expect(app.daily().today).toBe(today);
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

describe('a launch on a new day', () => {
  async function nextMorning() {
    const app = await onboard({ library: {}, language: 'de' });
    await app.did(app.saveOwnQuote('mine', draft('My only line')));
    await app.did(app.favorite('user:mine'));
    await app.did(app.addReminder('12:00'));
    Object.assign(device, { time: device.time + DAY, iosWidget: {}, pending: new Map() });
    const restarted = startProcess();
    restarted.useLibrary({});
    return restarted;
  }

  test('has all that Today shows when it is uncovered, and only then feeds the outlets', async () => {
    const app = await nextMorning();
    const look = () => ({
      quote: app.quoteOn(),
      hearted: app.useFavorites.getState().has('user:mine'),
      widget: device.iosWidget.entries?.[0].props.text,
      reminding: device.pending.size > 0,
    });
    const seen = [];
    await app.launch(() => seen.push(look()));
    const today = { quote: { text: 'My only line', author: 'Ich' }, hearted: true };
    expect([...seen, look()]).toMatchObject([
      { ...today, widget: undefined, reminding: false },
      { ...today, widget: 'My only line', reminding: true },
    ]);
  });

  test('on a full disk still opens the reader’s settings and lists', async () => {
    captureReports();
    const app = await nextMorning();
    device.writesUntilFailure = 0;
    await app.launch();
    expect(app.useLaunch.getState()).toBe('ready');
    expect(app.useSettings.getState().language).toBe('de');
    expect([...app.useOwnQuotes.getState().keys()]).toEqual(['user:mine']);
  });
});
