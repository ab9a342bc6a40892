import { startProcess } from '../support/app';
import { device } from '../support/device';
import { tap } from '../support/notifications';
import { ON_ANDROID } from '../support/phone';

const SCHEDULERS = {
  shipped: {
    path: '@/lib/reminders/scheduler',
    allow: (granted) => (device.permission = { granted, canAskAgain: false }),
    tap,
  },
  'stand-in': {
    path: '@/lib/reminders/scheduler.standin',
    allow: (granted) =>
      (globalThis.standInOptions = { permission: granted ? 'granted' : 'denied' }),
    tap: (id) => globalThis.standInReminders.fire(id),
  },
};

const notice = (id, body = 'Body') => ({
  id,
  date: new Date('2027-03-05T08:00Z'),
  title: 'Title',
  body,
  payload: { date: '2027-03-05', quoteRef: `lib:${id}` },
});

describe.each(Object.entries(SCHEDULERS))('the %s scheduler', (_, harness) => {
  let scheduler;
  const schedule = ({ id, date, title, body, payload }) =>
    scheduler.schedule(id, date, title, body, payload);

  beforeEach(() => {
    startProcess();
    ({ scheduler } = require(harness.path));
  });

  test.each(['granted', 'denied'])('says when permission is %s', async (answer) => {
    harness.allow(answer === 'granted');
    expect([await scheduler.readPermission(), await scheduler.requestPermission()]).toEqual([
      answer,
      answer,
    ]);
  });

  test('lists what it was given, and replaces by id', async () => {
    for (const given of [notice('a'), notice('b'), notice('a', '<b>100%</b> {{x}}')])
      await schedule(given);
    expect(await scheduler.listPending()).toEqual([notice('a', '<b>100%</b> {{x}}'), notice('b')]);
  });

  test('cancels one, an unknown one, or all', async () => {
    for (const id of ['a', 'b']) await schedule(notice(id));
    for (const id of ['a', 'unknown']) await scheduler.cancel(id);
    expect(await scheduler.listPending()).toEqual([notice('b')]);
    await scheduler.cancelAll();
    expect(await scheduler.listPending()).toEqual([]);
  });

  test('tells of taps until told to stop', async () => {
    for (const id of ['a', 'b']) await schedule(notice(id));
    const listener = jest.fn();
    const stop = scheduler.onTap(listener);
    harness.tap('a');
    stop();
    harness.tap('b');
    expect(listener.mock.calls).toEqual([[notice('a').payload]]);
  });
});

test('the tap that launched the app is told once', () => {
  tap('a');
  const { scheduler } = require('@/lib/reminders/scheduler');
  const listener = jest.fn();
  scheduler.onTap(listener)();
  scheduler.onTap(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([null, {}, { date: 'soon', quoteRef: 'lib:a' }])(
  'a notification that carries %j is listed, with no quote',
  async (data) => {
    device.pending.set('a', { identifier: 'a', content: { title: null, body: null, data } });
    const { scheduler } = require('@/lib/reminders/scheduler');
    expect(await scheduler.listPending()).toMatchObject([{ id: 'a', payload: undefined }]);
  },
);

test('a journey moves a pending time only on iOS, and only if its zone is known', async () => {
  const { scheduler } = require('@/lib/reminders/scheduler');
  const { date } = notice('a');
  for (const id of ['a', 'b']) await scheduler.schedule(id, date, 'Title', 'Body');
  delete device.pending.get('b').content.data.zone;
  device.zone = 'Asia/Tokyo';
  expect(await scheduler.listPending()).toMatchObject([
    { date: ON_ANDROID ? date : new Date('2027-03-05T08:00+09:00') },
    { date },
  ]);
});
