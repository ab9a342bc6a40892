import { captureReports, draft, onboard, seedRandom, startProcess } from '../support/app';
import { DAY, daysAfter, device, HOUR, setClock } from '../support/device';
import { deliverDue, holdNextCall } from '../support/notifications';
import { query } from '../support/sqlite';

const WIDGET = [{ widgetId: 1 }];
const seenCount = (app) => app.daily().progress.seen;
const historyOf = (app) => app.history().map((date) => [date, app.quoteOn(date).ref]);

async function openUnderWrongClock(app, shiftMs) {
  device.time += shiftMs;
  await app.open();
  device.time -= shiftMs;
  await app.open();
}

beforeEach(() => seedRandom(11));

test('Seen: opened weekly for a year with no widget or reminder, 53 are seen', async () => {
  const app = await onboard();
  await app.readOn(52, 7);
  expect(seenCount(app)).toBe(53);
  expect(app.history()).toEqual([7, 14, 21, 28].map((back) => daysAfter('2028-02-28', -back)));
});

test('Seen: with one topic, one day, 45 away and then daily, all of it comes before a repeat', async () => {
  const app = await onboard({ library: { peace: 38 } });
  const shown = [app.todayRef(), ...(await app.readOn(1, 46)), ...(await app.readOn(36))];
  expect(new Set(shown).size).toBe(38);
});

test('Seen: a year on the iOS widget survives a clock set to 1970, opened and corrected', async () => {
  device.widgets = WIDGET;
  const app = await onboard();
  await app.readOn(15, 23);
  const planned = [...app.daily().picks];
  // The last 19 days are read on the widget alone.
  device.time += 19 * DAY;
  await openUnderWrongClock(app, -device.time + DAY);
  expect(seenCount(app)).toBe(365 + 1);
  expect(historyOf(app).reverse()).toEqual(planned.slice(19, 49));
});

test.each([
  ['nothing else', () => {}],
  ['a widget', () => (device.widgets = WIDGET)],
  ['a reminder', (app) => app.addReminder('12:00')],
])('Seen: with %s, a wrong clock costs a new reader one quote', async (_, setUp) => {
  for (const [shift, rows] of [
    [DAY - device.time, []],
    [-30 * DAY, ['2027-01-30']],
  ]) {
    const app = startProcess();
    await app.reinstall();
    await app.did(setUp(app));
    await app.did(app.changeSettings({ onboardingDone: true }));
    await app.look();
    await openUnderWrongClock(app, shift);
    expect([seenCount(app), app.history()]).toEqual([2, rows]);
  }
});

test('Seen: a reader with a widget who begins in 1970 has seen two once it is corrected', async () => {
  device.widgets = WIDGET;
  setClock('1970-01-02T10:00Z');
  const app = await onboard();
  setClock('2027-03-01T10:00Z');
  await app.open();
  expect(seenCount(app)).toBe(2);
});

test.each([
  ['the widget', () => (device.widgets = WIDGET)],
  ['a reminder', (app) => app.addReminder('08:00')],
])(
  'Seen: 2 March, read on %s in Tokyo, stays after landing in Honolulu on 1 March',
  async (_, setUp) => {
    setClock('2027-03-01T01:00Z', 'Asia/Tokyo');
    const app = await onboard();
    await app.did(setUp(app));
    const second = app.quoteOn('2027-03-02').ref;
    setClock('2027-03-02T00:00Z');
    deliverDue();
    setClock('2027-03-02T07:00Z', 'Pacific/Honolulu');
    await app.open();
    await app.did(app.saveOwnQuote('a', draft('A line of my own')));
    expect([app.daily().today, app.quoteOn('2027-03-02').ref]).toEqual(['2027-03-01', second]);
    expect(seenCount(app)).toBe(2);
  },
);

test('a background refresh alone shows nothing', async () => {
  const app = await onboard();
  for (let day = 0; day < 3; day++) {
    device.time += DAY;
    await app.refresh();
  }
  await app.readOn(1);
  expect([seenCount(app), app.history()]).toEqual([2, ['2027-03-01']]);
});

test('a reminder counts its day only once it has gone out', async () => {
  const app = await onboard();
  await app.did(app.addReminder('08:00'));
  device.time += DAY;
  deliverDue();
  // The next is due too, but the system has not delivered it.
  device.time += 2 * DAY - 3 * HOUR;
  await app.open();
  expect(app.history()).toEqual(['2027-03-02', '2027-03-01']);
});

test('the days that reminders showed survive a clock set back before the app next ran', async () => {
  const app = await onboard();
  await app.did(app.addReminder('08:00'));
  device.time += 10 * DAY;
  deliverDue();
  await openUnderWrongClock(app, -3650 * DAY);
  expect(app.history()).toHaveLength(10);
});

test('a widget removed after a clock set forward leaves no days that nobody saw', async () => {
  device.widgets = WIDGET;
  const app = await onboard();
  await openUnderWrongClock(app, 4750 * DAY);
  device.widgets = [];
  await app.open();
  await app.readOn(1, 10);
  expect(app.history()).toEqual(['2027-03-01']);
});

test('a look at Today is stored at once, and a glimpse of yesterday’s pick does not count', async () => {
  let app = await onboard();
  device.time += DAY;
  await app.launch();
  device.time += DAY;
  await app.look();
  await app.launch();
  await app.look();
  app = startProcess();
  await app.readOn(1);
  expect(app.history()).toEqual(['2027-03-03', '2027-03-01']);
});

test('once the reminders have run out, each counts its day, but the last notice does not', async () => {
  const app = await onboard();
  await app.did(app.addReminder('12:00'));
  device.time += 31 * DAY;
  deliverDue();
  await app.open();
  expect([app.history()[0], seenCount(app)]).toEqual(['2027-03-30', 31]);
});

test('the reminders that were set before the scheduler failed count their days', async () => {
  captureReports();
  const app = await onboard();
  device.schedulerCallsUntilFailure = 1;
  await app.did(app.saveReminder({ id: 'a', time: '08:00', enabled: true }));
  device.time += 3 * DAY;
  deliverDue();
  await app.open();
  expect(app.history()).toEqual(['2027-03-02', '2027-03-01']);
});

test('the days that reminders showed outlast a launch that could not store its picks', async () => {
  captureReports();
  let app = await onboard();
  await app.did(app.addReminder('08:00'));
  device.time += 10 * DAY;
  deliverDue();
  query("CREATE TRIGGER jam BEFORE INSERT ON daily_pick BEGIN SELECT RAISE(FAIL, 'Full'); END");
  await app.open();
  query('DROP TRIGGER jam');
  app = startProcess();
  await app.open();
  expect(app.history()).toHaveLength(10);
});

test('reminders that are cancelled while the system is listing them count no day', async () => {
  const app = await onboard();
  for (const time of ['08:00', '20:00'])
    await app.did(app.saveReminder({ id: time, time, enabled: true }));
  const startCancelling = holdNextCall('getPermissionsAsync');
  await app.did(app.removeReminder('08:00'));
  const list = holdNextCall('getAllScheduledNotificationsAsync');
  await app.did(app.favorite('lib:hope-001'));
  await app.did(startCancelling());
  await app.did(list());
  await app.readOn(1, 3);
  expect(app.history()).toEqual(['2027-03-01']);
});

test('the days that reminders reached under a clock set forward follow a change of topics', async () => {
  const app = await onboard({ selectedTopicIds: ['hope'] });
  await app.did(app.addReminder('08:00'));
  device.time += 3 * DAY;
  deliverDue();
  await app.open();
  await app.readOn(1, -3);
  await app.did(app.changeSettings({ selectedTopicIds: ['work'] }));
  expect(app.quoteOn('2027-03-02').topicId).toBe('work');
});

test('a date that one reminder showed stays seen, though the clock goes back before its second', async () => {
  setClock('2027-03-01T01:00Z', 'Asia/Tokyo');
  const app = await onboard();
  for (const time of ['08:00', '09:00'])
    await app.did(app.saveReminder({ id: time, time, enabled: true }));
  setClock('2027-03-02T00:00Z');
  deliverDue();
  setClock('2027-03-01T23:30Z', 'Pacific/Honolulu');
  await app.open();
  expect(seenCount(app)).toBe(2);
});

test('an iOS widget that is gone after a journey east counts through the day of landing', async () => {
  device.widgets = WIDGET;
  const app = await onboard();
  setClock('2027-03-01T20:00Z', 'Asia/Tokyo');
  device.widgets = [];
  await app.launch();
  await app.readOn(1);
  expect(app.history()).toEqual(['2027-03-02', '2027-03-01']);
});

test('tomorrow’s reminder, read before a journey west, counts at once', async () => {
  setClock('2027-03-01T20:00Z', 'Pacific/Honolulu');
  const app = await onboard();
  await app.did(app.addReminder('08:00'));
  setClock('2027-03-02T00:00Z', 'Asia/Tokyo');
  deliverDue();
  setClock('2027-03-02T08:00Z', 'Pacific/Honolulu');
  await app.open();
  expect([device.delivered.length, seenCount(app)]).toEqual([1, 2]);
});

test('reminders that were cancelled on a full disk count no day', async () => {
  captureReports();
  const app = await onboard();
  await app.did(app.addReminder('08:00'));
  device.writesUntilFailure = 0;
  device.permission = { granted: false, canAskAgain: false };
  await app.open();
  device.writesUntilFailure = Infinity;
  await app.readOn(1, 5);
  expect(app.history()).toEqual(['2027-03-01']);
});

test('reminders that were set on a full disk count their days', async () => {
  captureReports();
  const app = await onboard();
  await app.did(app.addReminder('08:00'));
  device.permission = { granted: false, canAskAgain: false };
  await app.open();
  device.writesUntilFailure = 0;
  device.permission = { granted: true };
  await app.open();
  device.writesUntilFailure = Infinity;
  device.time += 2 * DAY;
  deliverDue();
  await app.open();
  expect(app.history()).toEqual(['2027-03-02', '2027-03-01']);
});

test('a widget that was removed on a full disk counts no later day', async () => {
  captureReports();
  device.widgets = WIDGET;
  const app = await onboard();
  device.writesUntilFailure = 0;
  device.widgets = [];
  await app.open();
  device.writesUntilFailure = Infinity;
  await app.readOn(1, 5);
  await startProcess().readOn(1, 5);
  await app.open();
  expect(app.history()).toEqual(['2027-03-06', '2027-03-01']);
});
