import { captureReports, draft, onboard, idle, startProcess } from '../support/app';
import { DAY, device } from '../support/device';
import { holdNextCall } from '../support/notifications';
import { query } from '../support/sqlite';

const widgetText = () =>
  device.iosWidget.entries?.findLast(({ timestamp }) => timestamp <= device.time).props.text;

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
  // The system lists them in no particular order.
  device.pending = new Map([...device.pending].reverse());
  await app.refresh();
  expect(device.writes).toBe(writes);
  expect(device.iosWidget.entries).toBe(entries);
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('overlapping calls merge into the running refresh and one more', async () => {
  const app = await onboard();
  const settlings = new Set();
  app.refreshState.subscribe(({ daily }) => settlings.add(daily));
  const first = app.refresh();
  await Promise.resolve();
  await Promise.all([first, ...Array.from({ length: 9 }, app.refresh)]);
  expect(settlings.size).toBe(2);
});

test('Today turns over, and the widget is fed, while the scheduler hangs', async () => {
  const app = await withReminder();
  jest.useFakeTimers({ doNotFake: ['Date'] });
  require('expo-notifications').scheduleNotificationAsync.mockImplementation(
    () => new Promise(() => {}),
  );
  for (const today of ['2027-03-02', '2027-03-03']) {
    device.time += DAY;
    void app.refresh();
    await idle();
    expect(app.daily().today).toBe(today);
    expect(widgetText()).toBe(app.quoteOn().text);
  }
  jest.useRealTimers();
});

test('Today turns over, and the widget stays placed, when the system answers no question', async () => {
  captureReports();
  device.widgets = [{ widgetId: 1 }];
  const app = await withReminder();
  jest.useFakeTimers({ doNotFake: ['Date'] });
  holdNextCall('getAllScheduledNotificationsAsync');
  require('@/widgets/host').widgetHost.isPlaced = () => new Promise(() => {});
  device.time += DAY;
  await app.did(app.favorite('lib:hope-001'));
  await app.did(jest.runOnlyPendingTimers());
  jest.useRealTimers();
  expect([app.daily().today, app.refreshState.getState().widgetPlaced]).toEqual([
    '2027-03-02',
    true,
  ]);
});

test('a second look at Today starts no refresh, which would draw it again', async () => {
  const app = await onboard();
  const shown = app.daily();
  await app.look();
  expect(app.daily()).toBe(shown);
});

test('a browser says that it has no reminders, even with their table damaged', async () => {
  captureReports();
  const app = await onboard();
  const { scheduler } = require('@/lib/reminders/scheduler.web');
  Object.assign(require('@/lib/reminders/scheduler').scheduler, scheduler);
  query('DROP TABLE reminder');
  await app.open();
  expect(app.reminderStatus()).toEqual({ access: 'unsupported' });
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
  expect(widgetText()).toBe(app.quoteOn().text);
});

test('a reminder that is deleted while the system is still setting it leaves nothing pending', async () => {
  const app = await onboard();
  const release = holdNextCall('scheduleNotificationAsync');
  await app.did(app.saveReminder({ id: 'a', time: '12:00', enabled: true }));
  await app.did(app.removeReminder('a'));
  await app.did(release());
  expect(device.pending.size).toBe(0);
});

test('Today is told that the picks could not be read, until they can', async () => {
  captureReports();
  const app = await onboard();
  await app.favorite('lib:hope-001');
  jest.spyOn(device.database, 'prepare').mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  await idle();
  expect(app.refreshState.getState().failed).toBe(true);
  await app.did(app.favorite('lib:hope-002'));
  expect(app.refreshState.getState().failed).toBe(false);
});

describe('a launch on a new day', () => {
  async function nextMorning() {
    const app = await onboard({ library: {}, language: 'de' });
    await app.did(app.saveOwnQuote('mine', draft('My only line')));
    await app.look();
    await app.did(app.favorite('user:mine'));
    await app.did(app.addReminder('12:00'));
    Object.assign(device, {
      time: device.time + DAY,
      iosWidget: {},
      pending: new Map(),
      writes: 0,
    });
    const restarted = startProcess();
    restarted.useLibrary({});
    return restarted;
  }

  test('shows Today by reads alone, and only then feeds the widget and the reminders', async () => {
    const app = await nextMorning();
    const look = () => ({
      quote: app.quoteOn(),
      hearted: app.useFavorites.getState().has('user:mine'),
      wrote: device.writes > 0,
      widget: widgetText(),
      reminding: device.pending.size > 0,
    });
    const seen = [];
    await app.launch(() => seen.push(look()));
    const today = { quote: { text: 'My only line', author: 'Ich' }, hearted: true };
    expect([...seen, look()]).toMatchObject([
      { ...today, wrote: false, widget: undefined, reminding: false },
      { ...today, wrote: true, widget: 'My only line', reminding: true },
    ]);
  });
});

test.each([
  ['a setting', (app) => app.changeSettings({ language: 'fr' }), 'Moi'],
  ['a topic', (app) => app.toggleTopic('love'), 'Quote love-0'],
  ['a new own quote', (app) => app.saveOwnQuote('b', draft('A second line')), 'A second line'],
  ['an edit', (app) => app.saveOwnQuote('a', draft('Better words')), 'Better words'],
  ['a deletion', (app) => app.removeOwnQuote('a'), 'My line', false],
  ['hiding', (app) => app.hide('lib:hope-0'), 'Quote hope-0', false],
])('%s reaches the widget and the reminders by itself', async (_, change, words, there = true) => {
  const app = await onboard({ library: { hope: 1, love: 1 }, selectedTopicIds: ['hope'] });
  await app.did(app.saveOwnQuote('a', draft('My line')));
  await app.did(app.addReminder('12:00'));
  const holds = () =>
    [device.iosWidget.entries, [...device.pending.values()]].map((outlet) =>
      JSON.stringify(outlet).includes(words),
    );
  expect(holds()).toEqual([!there, !there]);
  await change(app);
  await idle();
  expect(holds()).toEqual([there, there]);
});
