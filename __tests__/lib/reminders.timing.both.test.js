import { captureReports, onboard } from '../support/app';
import { device, setClock } from '../support/device';
import { deliverDue, holdNextCall } from '../support/notifications';
import { ON_ANDROID } from '../support/phone';

const reminderAt = (time, enabled = true) => ({ id: time, time, enabled });
const arrivals = () => device.delivered.map(({ at }) => at.slice(8));

/** Takes a day of March and a time in UTC, as "01 12:00". */
const setTime = (when) => setClock(`2027-03-${when.replace(' ', 'T')}Z`);

function deliverAt(...times) {
  for (const when of times) {
    setTime(when);
    deliverDue();
  }
}

async function withReminders(...times) {
  const app = await onboard({ library: { hope: 40 } });
  for (const time of times) await app.did(app.saveReminder(reminderAt(time)));
  return app;
}

/** Unlike a launch, it does not take Android's alarms for lost. */
const changeSomething = (app) => app.did(app.changeSettings({ theme: 'dark' }));

describe('a reminder that is due', () => {
  test('arrives if set 2 seconds before its time, though the system takes 4 to accept it', async () => {
    const app = await withReminders();
    setTime('01 11:59:58');
    const release = holdNextCall('scheduleNotificationAsync');
    await app.did(app.saveReminder(reminderAt('12:00')));
    setTime('01 12:00:02');
    await app.did(release());
    deliverAt('01 12:00:30');
    expect(arrivals()).toEqual(['01 12:00']);
  });

  test.each([
    ['01 11:59:55', '01 12:00:00'],
    ['01 12:00:05', '01 12:00:06'],
  ])('is neither lost nor put off by a launch at %s', async (launch, delivery) => {
    const app = await withReminders('12:00');
    setTime(launch);
    await app.open();
    deliverAt(delivery);
    expect(arrivals()).toEqual(['01 12:00']);
  });

  test.each([
    ['still follows that day’s first if 1 hour late', '01 13:00', 2],
    ['does not follow that day’s first if 3 hours late', '01 15:00', 1],
  ])('%s', async (_, when, count) => {
    const app = await withReminders('11:00', '12:00');
    deliverAt('01 11:00');
    setTime(when);
    await app.open();
    deliverAt('01 16:00');
    expect(arrivals()).toHaveLength(count);
  });

  test('goes out alone when several are hours late', async () => {
    const app = await withReminders('11:00', '12:00');
    setTime('01 15:00');
    await app.open();
    deliverAt('01 15:01');
    expect(arrivals()).toEqual(['01 15:01']);
  });

  test('is not sent afresh once its day is over', async () => {
    const app = await withReminders('23:00');
    setTime('02 07:00');
    await app.open();
    deliverAt('02 08:00', '02 23:00');
    expect(arrivals()).toEqual(['02 23:00']);
  });

  if (ON_ANDROID)
    test('may run late past one midnight but not two, and is not named as the next', async () => {
      const app = await withReminders('23:50');
      setTime('02 00:10');
      await changeSomething(app);
      await app.look();
      setTime('03 00:10');
      await changeSomething(app);
      expect(app.reminderStatus().next.day).toBe('2027-03-03');
      deliverDue();
      expect(device.delivered.map(({ data }) => data.date)).toEqual(['2027-03-02']);
    });
});

describe('a reminder that has gone out', () => {
  test('does not come again after a long flight west', async () => {
    const app = await withReminders('11:00');
    deliverAt('01 11:00', '01 20:00');
    device.zone = 'Pacific/Honolulu';
    await app.open();
    deliverAt('01 22:00');
    expect(arrivals()).toEqual(['01 11:00']);
  });

  test('does not come again after a failed top-up, a clock set back and a lost list', async () => {
    captureReports();
    const app = await withReminders('08:00', '11:00');
    deliverAt('01 11:00');
    device.schedulerCallsUntilFailure = 0;
    await app.open();
    device.schedulerCallsUntilFailure = Infinity;
    device.pending.clear();
    setTime('01 10:00');
    await app.open();
    deliverAt('01 11:00');
    expect(arrivals()).toEqual(['01 11:00']);
  });

  test('comes again that day if the reader moves it to a later time', async () => {
    const app = await withReminders('11:00');
    deliverAt('01 11:00');
    await app.did(app.saveReminder({ ...reminderAt('11:00'), time: '15:00' }));
    deliverAt('01 15:00');
    expect(arrivals()).toEqual(['01 11:00', '01 15:00']);
  });

  test('comes on its real day if a wrong clock sent it over 3 days early', async () => {
    const app = await withReminders('11:00');
    deliverAt('05 12:00', '01 10:00');
    await app.open();
    device.delivered = [];
    deliverAt('04 11:00', '05 11:00');
    expect(arrivals()).toEqual(['04 11:00', '05 11:00']);
  });
});

describe('a reminder that left the pending list unsent', () => {
  test('is set again when the whole list is lost, and then counts its day', async () => {
    const app = await withReminders('08:00');
    device.pending.clear();
    await app.open();
    deliverAt('02 08:00', '03 07:00');
    await app.open();
    expect([arrivals(), app.history()]).toEqual([['02 08:00'], ['2027-03-02', '2027-03-01']]);
  });

  test('is set again though its time has passed in the zone that the reader left', async () => {
    const app = await withReminders('12:00');
    device.zone = 'America/New_York';
    await app.open();
    setTime('01 13:00');
    device.pending.clear();
    await app.open();
    deliverAt('01 17:00');
    expect(arrivals()).toEqual(['01 12:00']);
  });

  test('is set again when switched back on, though switching off failed halfway', async () => {
    captureReports();
    const app = await withReminders('12:00', '20:00');
    device.schedulerCallsUntilFailure = 2;
    await app.did(app.saveReminder(reminderAt('12:00', false)));
    device.schedulerCallsUntilFailure = Infinity;
    await app.did(app.saveReminder(reminderAt('12:00')));
    deliverAt('01 12:00');
    expect(arrivals()).toEqual(['01 12:00']);
  });
});
