import { Platform } from 'react-native';
import { captureReports, draft, onboard, startProcess } from '../support/app';
import { daysAfter, device, HOUR, setClock } from '../support/device';
import { deliverDue, loseAlarms } from '../support/notifications';

const ON_ANDROID = Platform.OS === 'android';
/** How many of one reminder are pending. */
const AHEAD = ON_ANDROID ? 7 : 30;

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
  const expected = ON_ANDROID ? 21 : 60;
  expect(quoteIds).toHaveLength(new Set(quoteIds).size);
  expect(pendingIds().filter((id) => !id.startsWith('last'))).toHaveLength(expected);
  expect(device.pending.size).toBe(expected + 1);
});

test('Reminders: a noon reminder gives each unopened day its own quote, then one last notice', async () => {
  const app = await withReminders(['12:00'], { language: 'es' });
  await wait((AHEAD + 3) * 24);
  const dates = Array.from({ length: AHEAD + 1 }, (_, n) => daysAfter('2027-03-01', n));
  const { notification } = require('@/data/strings/es.json');
  expect(device.delivered.map(({ at }) => at)).toEqual(dates.map((date) => `${date} 12:00`));
  expect(device.delivered.pop()).toMatchObject({
    title: notification.lastTitle,
    body: notification.lastBody,
  });
  expect(new Set(device.delivered.map(({ body }) => body)).size).toBe(AHEAD);
  device.delivered.forEach(({ title, body }, day) => {
    const { text, author } = app.quoteOn(dates[day]);
    expect(title).toBe(notification.title);
    expect(body.startsWith(text.slice(0, 80)) && body.endsWith(` — ${author}`)).toBe(true);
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
    AHEAD + 1,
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
  expect([app.reminderStatus().access, device.pending.size]).toEqual(['granted', AHEAD + 1]);
});

test('Reminders: a body cut inside "important" ends on a whole word', () => {
  const { notificationBody } = require('@/lib/reminders/body');
  const opening = `${'word '.repeat(21)}truly,`;
  expect(notificationBody({ text: `${opening} important things`, author: 'Me' })).toBe(
    `${opening.slice(0, -1)}… — Me`,
  );
  const whole = `${'word '.repeat(22)}importance`;
  expect(notificationBody({ text: `${whole} of it`, author: 'Me' })).toBe(`${whole}… — Me`);
});

test.each([
  ['at a dash', `${'a'.repeat(110)}—${'b'.repeat(20)}`, 110],
  ['anywhere if the last space is far back', `OK ${'愛'.repeat(130)}`, 120],
])('Reminders: a body is cut %s', (_, text, length) => {
  const { notificationBody } = require('@/lib/reminders/body');
  expect(notificationBody({ text, author: 'Me' })).toBe(`${text.slice(0, length)}… — Me`);
});

test('a notification whose words stay the same still follows a new title, or a new quote', async () => {
  const app = await withReminders(['12:00'], { library: {} });
  const first = () => device.pending.get('12:00/2027-03-01T12:00').content;
  for (const id of ['a', 'b']) await app.did(app.saveOwnQuote(id, draft('Go.', { author: 'Ana' })));
  await app.did(app.changeSettings({ language: 'de' }));
  expect(first().title).toBe(require('@/data/strings/de.json').notification.title);
  await app.did(app.removeOwnQuote('a'));
  expect(first().data.quoteRef).toBe('user:b');
});

test('Settings names the soonest reminder as the next, and suggests a time that is free', async () => {
  const app = await withReminders(['08:00', '20:00']);
  expect(app.reminderStatus().next).toMatchObject({ day: '2027-03-01', time: '20:00' });
  const { suggestTime } = require('@/lib/reminders/rules');
  expect(suggestTime(app.useReminders.getState().reminders)).toBe('12:00');
});

test('Reminders: one added while permission is denied starts once it is allowed', async () => {
  Object.assign(device, {
    permission: { granted: false, canAskAgain: true },
    answerToPrompt: false,
  });
  const app = await onboard();
  await app.did(app.addReminder('12:00'));
  expect(pendingIds()).toEqual([]);
  device.permission = { granted: true };
  await app.open();
  await wait(3);
  expect(device.delivered.map(({ at }) => at)).toEqual(['2027-03-01 12:00']);
});

test('Reminders: a call that never returns times out to the banner, and the next refresh mends it', async () => {
  captureReports();
  const app = await withReminders(['12:00']);
  jest.useFakeTimers({ doNotFake: ['Date'] });
  require('expo-notifications').scheduleNotificationAsync.mockImplementationOnce(
    () => new Promise(() => {}),
  );
  await app.did(app.saveReminder({ id: 'b', time: '20:00', enabled: true }));
  await app.did(jest.advanceTimersByTime(5000));
  jest.useRealTimers();
  expect(app.reminderStatus().access).toBe('failed');
  await app.did(app.removeReminder('12:00'));
  expect(app.reminderStatus().access).toBe('granted');
  await wait(24);
  expect(device.delivered.map(({ at }) => at)).toEqual(['2027-03-01 20:00']);
});

test('a deleted reminder stops, and its undo starts it again', async () => {
  const app = await withReminders(['12:00']);
  const before = pendingIds().sort();
  await app.did(app.removeReminderWithUndo(app.useReminders.getState().reminders[0]));
  expect(pendingIds()).toEqual([]);
  await app.did(app.lastMessage().undo());
  expect(pendingIds().sort()).toEqual(before);
});

test('a reminder that is switched off stops', async () => {
  const app = await withReminders(['12:00']);
  await app.did(app.switchReminder(app.useReminders.getState().reminders[0], false));
  expect(pendingIds()).toEqual([]);
});

test('a test arrives at once with today’s quote, with no reminder set and a refresh in between', async () => {
  const app = await onboard({ library: { hope: 1 } });
  await app.did(app.sendTestReminder());
  await app.open();
  device.time += 5000;
  deliverDue();
  expect(device.delivered).toMatchObject([{ body: 'Quote hope-0 — An author' }]);
});

test('a launch brings back the alarms of a force stop on Android, and makes no call on iOS', async () => {
  await withReminders(['12:00']);
  if (ON_ANDROID) loseAlarms();
  await startProcess().open();
  const { scheduleNotificationAsync } = require('expo-notifications');
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(ON_ANDROID ? 8 : 0);
  await wait(3);
  expect(device.delivered).toHaveLength(1);
});

test('Android’s channel is named once in each language that the reader chooses', async () => {
  const app = await withReminders(['12:00']);
  await app.did(app.changeSettings({ language: 'de' }));
  const { calls } = require('expo-notifications').setNotificationChannelAsync.mock;
  expect(calls.map(([, { name }]) => name)).toEqual(
    ON_ANDROID ? ['Daily quote', require('@/data/strings/de.json').notification.channel] : [],
  );
});

test('a reminder whose saving filled the disk is still scheduled', async () => {
  captureReports();
  const app = await onboard();
  device.writesUntilFailure = 1;
  await app.did(app.addReminder('12:00'));
  expect([app.reminderStatus().access, device.pending.size]).toEqual(['granted', AHEAD + 1]);
});

test('a failed change of language leaves Android’s channel in the old one', async () => {
  captureReports();
  const app = await onboard();
  device.writesUntilFailure = 0;
  await app.did(app.changeSettings({ language: 'de' }));
  await app.did(app.askPermission());
  expect(device.channel?.name).toBe(ON_ANDROID ? 'Daily quote' : undefined);
});

test('the shipped scheduler hands the library exactly this', async () => {
  device.zone = 'Europe/Berlin';
  startProcess();
  const Notifications = require('expo-notifications');
  const { scheduler } = require('@/lib/reminders/scheduler');
  const date = new Date('2027-03-02T07:00Z');
  const payload = { date: '2027-03-02', quoteRef: 'lib:hope-001' };
  await scheduler.nameChannel('Daily quote');
  await scheduler.requestPermission();
  await scheduler.schedule('id', date, 'Title', 'Body', payload);

  const android = Platform.OS === 'android';
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'id',
        content: {
          title: 'Title',
          body: 'Body',
          sound: true,
          data: { ...payload, dueAt: '2027-03-02T07:00:00.000Z', zone: 'Europe/Berlin' },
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
    shouldPlaySound: true,
  });

  if (android) device.channel = { importance: Notifications.AndroidImportance.NONE };
  else device.permission = { granted: false, canAskAgain: true, ios: { status: 3 } };
  expect(await scheduler.readPermission()).toBe(android ? 'denied' : 'granted');
});
