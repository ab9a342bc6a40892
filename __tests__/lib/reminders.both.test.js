import { Platform } from 'react-native';
import { captureReports, draft, onboard, startProcess } from '../support/app';
import { DAY, daysAfter, device, HOUR, setClock } from '../support/device';
import { deliverDue } from '../support/notifications';

const pendingIds = () => [...device.pending.keys()];

async function withReminders(times, settings) {
  const app = await onboard(settings);
  for (const time of times) await app.did(app.saveReminder({ id: time, time, enabled: true }));
  return app;
}

/** Lets the hours pass while the system delivers, every half hour. */
async function wait(hours, eachStep = () => {}) {
  for (let step = 0; step < hours * 2; step++) {
    device.time += HOUR / 2;
    deliverDue();
    await eachStep();
  }
}

test('Reminders: 3 reminders and 5 overlapping refreshes give one notification per reminder and date', async () => {
  const app = await onboard();
  const { scheduleNotificationAsync } = require('expo-notifications');
  await Promise.all([
    ...['08:00', '12:00', '20:00'].map(app.addReminder),
    ...Array.from({ length: 5 }, app.refresh),
  ]);
  await app.refresh();
  const quoteIds = scheduleNotificationAsync.mock.calls
    .map(([{ identifier }]) => identifier)
    .filter((id) => !id.startsWith('last'));
  expect(quoteIds).toHaveLength(21);
  expect(new Set(quoteIds).size).toBe(21);
  expect(device.pending.size).toBe(22);
});

test('Reminders: a noon reminder gives 7 unopened days their own quotes, then one last notice', async () => {
  const app = await withReminders(['12:00'], { language: 'es' });
  await wait(10 * 24);
  const dates = Array.from({ length: 8 }, (_, n) => daysAfter('2027-03-01', n));
  const { notification } = require('@/data/strings/es.json');
  expect(device.delivered.map(({ at }) => at)).toEqual(dates.map((date) => `${date} 12:00`));
  expect(device.delivered.pop()).toMatchObject({
    title: notification.lastTitle,
    body: notification.lastBody,
  });
  expect(new Set(device.delivered.map(({ body }) => body)).size).toBe(7);
  device.delivered.forEach(({ title, body }, day) => {
    const { text, author } = app.quoteOn(dates[day]);
    expect(title).toBe(notification.title);
    expect(body.startsWith(text.slice(0, 100)) && body.endsWith(` — ${author}`)).toBe(true);
  });
});

test.each([
  [
    'spring',
    '2027-03-27T00:00Z',
    ['03-27 02:30', '03-27 08:00', '03-28 03:30', '03-28 08:00', '03-29 02:30', '03-29 08:00'],
  ],
  [
    'autumn',
    '2027-10-30T00:00Z',
    ['10-30 02:30', '10-30 08:00', '10-31 02:30', '10-31 08:00', '11-01 02:30', '11-01 08:00'],
  ],
])(
  'Reminders: in Berlin’s %s change, 08:00 stays 08:00 and 02:30 fires once',
  async (_, start, expected) => {
    setClock(start, 'Europe/Berlin');
    const app = await withReminders(['02:30', '08:00']);
    await wait(60, app.refresh);
    expect(device.delivered.map(({ at }) => at.slice(5))).toEqual(expected);
  },
);

test('Reminders: 08:00 running late is still delivered, once, after a refresh at 08:10', async () => {
  await withReminders(['08:00']);
  setClock('2027-03-02T08:10Z');
  const app = startProcess();
  await app.refresh();
  await wait(4, app.refresh);
  expect(device.delivered.map(({ at }) => at)).toEqual(['2027-03-02 08:40']);
});

test('a late notification does not deliver words that the reader has since changed', async () => {
  const app = await withReminders(['12:00'], { library: {} });
  await app.did(app.saveOwnQuote('a', draft('Old words')));
  setClock('2027-03-01T12:10Z');
  await app.did(app.saveOwnQuote('a', draft('New words')));
  await wait(2, app.refresh);
  expect(device.delivered.map(({ body }) => body)).toEqual(['New words — Me']);
});

test.each([
  ['a journey west', () => (device.zone = 'America/New_York')],
  ['the clock being set back', () => (device.time -= 3 * HOUR)],
])('a delivered reminder is not fired again after %s', async (_, goBack) => {
  await withReminders(['11:00']);
  await wait(2);
  goBack();
  const app = startProcess();
  await app.refresh();
  await wait(12, app.refresh);
  expect(device.delivered).toHaveLength(1);
});

test('Reminders: where fresh Android 13 says "denied" but may ask, the switch asks', async () => {
  device.permission = { granted: false, status: 'denied', canAskAgain: true };
  const app = await onboard();
  expect([app.reminderStatus().access, device.prompts]).toEqual(['askable', 0]);
  await app.did(app.switchReminder({ id: 'a', time: '08:00', enabled: false }, true));
  expect([app.reminderStatus().access, device.prompts, device.pending.size]).toEqual([
    'granted',
    1,
    8,
  ]);
});

test.each([
  ['an emoji', '👨‍👩‍👧‍👦'],
  ['a Hindi conjunct', 'क्षि'],
])('Reminders: a 120th character that is %s is not cut in half', (_, character) => {
  const { notificationBody } = require('@/lib/reminders/body');
  const opening = 'a'.repeat(119) + character;
  expect(notificationBody({ text: opening, author: 'Me' })).toBe(`${opening} — Me`);
  expect(notificationBody({ text: `${opening}b`, author: 'Me' })).toBe(`${opening}… — Me`);
});

test('losing the permission keeps the reminders, and a new grant restores everything', async () => {
  const app = await withReminders(['12:00']);
  const before = pendingIds();
  device.permission = { granted: false, canAskAgain: false };
  await app.refresh();
  expect([app.reminderStatus().access, pendingIds()]).toEqual(['denied', []]);
  device.permission = { granted: true };
  await app.refresh();
  expect(pendingIds()).toEqual(before);
});

test('a scheduler that throws is shown as failed until a refresh gets through', async () => {
  captureReports();
  device.schedulerCallsUntilFailure = 3;
  const app = await withReminders(['12:00']);
  expect([app.reminderStatus().access, device.pending.size]).toEqual(['failed', 3]);
  device.schedulerCallsUntilFailure = Infinity;
  await app.refresh();
  expect([app.reminderStatus().access, device.pending.size]).toEqual(['granted', 8]);
});

test('a new process sets every alarm again, since a force stop drops them unseen', async () => {
  await withReminders(['12:00']);
  await startProcess().refresh();
  expect(require('expo-notifications').scheduleNotificationAsync).toHaveBeenCalledTimes(8);
});

test('the daily background task tops up the 7 days and moves the last notice on', async () => {
  await withReminders(['12:00']);
  await wait(5 * 24);
  startProcess();
  const tasks = {};
  const registerTaskAsync = jest.fn(async () => {});
  jest.doMock('expo-task-manager', () => ({ defineTask: (name, run) => (tasks[name] = run) }));
  jest.doMock('expo-background-task', () => ({
    registerTaskAsync,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
  }));
  require('@/tasks/register');
  const [name, options] = registerTaskAsync.mock.calls[0];
  expect(options).toEqual({ minimumInterval: DAY / 60_000 });
  expect(await tasks[name]()).toBe(1);
  expect(pendingIds()).toHaveLength(8);
  expect(pendingIds()).toContain('last-notice/2027-03-13');
});

test('the shipped scheduler hands the library exactly this', async () => {
  device.zone = 'Europe/Berlin';
  startProcess();
  const Notifications = require('expo-notifications');
  const { scheduler } = require('@/lib/reminders/scheduler');
  const date = new Date('2027-03-02T07:00Z');
  await scheduler.requestPermission();
  await scheduler.schedule('id', date, 'Title', 'Body');

  const android = Platform.OS === 'android';
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'id',
        content: {
          title: 'Title',
          body: 'Body',
          sound: true,
          data: { dueAt: '2027-03-02T07:00:00.000Z' },
        },
        trigger: android
          ? { type: 'date', date, channelId: 'daily-quote' }
          : {
              type: 'calendar',
              year: 2027,
              month: 3,
              day: 2,
              hour: 8,
              minute: 0,
              second: 0,
              repeats: false,
            },
      },
    ],
  ]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    android ? [['daily-quote', { name: 'Daily quote', importance: 6 }]] : [],
  );
  expect(await device.notificationHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });

  if (android) device.channel = { importance: Notifications.AndroidImportance.NONE };
  else device.permission = { granted: false, canAskAgain: true, ios: { status: 3 } };
  expect(await scheduler.readPermission()).toBe(android ? 'denied' : 'granted');
});
