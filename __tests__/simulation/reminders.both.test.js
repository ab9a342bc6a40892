import { daysAfter, device, localDate, setClock } from '../support/device';
import { loseAlarms } from '../support/notifications';
import { createPhone, ON_ANDROID } from '../support/phone';

const datesFrom = (first, days) => Array.from({ length: days }, (_, n) => daysAfter(first, n));
const arrivals = () => device.delivered.map(({ at }) => at);

/** A reader who sets these reminders and closes the app. */
async function leaveWith(times) {
  const phone = createPhone();
  await phone.app.open();
  for (const time of times) await phone.app.addReminder(time);
  await phone.app.did(phone.app.changeSettings({ onboardingDone: true }));
  await phone.app.look();
  phone.restart();
  return phone;
}

async function passHours(phone, hours) {
  for (let hour = 0; hour < hours; hour++) await phone.pass(1);
}

/** Each came on its own day, with the quote that the app then lists for that day. */
async function expectTheirDaysQuotes(phone) {
  expect(device.mostPending).toBeLessThanOrEqual(64);
  for (const { at, data } of device.delivered) expect(data.date).toBe(at.slice(0, 10));
  await phone.app.open();
  for (const { data, body } of device.delivered.slice(-25)) {
    const quote = phone.app.quoteOn(data.date);
    expect(data.quoteRef).toBe(quote.ref);
    expect(body).toContain(quote.text.slice(0, 40));
  }
}

if (ON_ANDROID) {
  test('365 unopened days with no widget bring 365 different quotes, each at 08:00', async () => {
    device.zone = 'Europe/Berlin';
    const phone = await leaveWith(['08:00']);
    await passHours(phone, 365 * 24);
    expect(arrivals()).toEqual(datesFrom('2027-03-02', 365).map((date) => `${date} 08:00`));
    expect(new Set(device.delivered.map(({ body }) => body)).size).toBe(365);
    await expectTheirDaysQuotes(phone);
    expect(phone.app.daily().progress.seen).toBe(366);
  });

  test('Reminders: off at 08:00 and unlocked at 08:05, it is shown once, late', async () => {
    const phone = await leaveWith(['08:00']);
    await passHours(phone, 21);
    await phone.switchOffFor(65 / 60);
    await passHours(phone, 12);
    expect(arrivals()).toEqual(['2027-03-02 08:05']);
    await expectTheirDaysQuotes(phone);
  });

  test('days with the phone off bring no stale reminder, and do not count as seen', async () => {
    const phone = await leaveWith(['08:00']);
    await phone.switchOffFor(72);
    await passHours(phone, 24);
    expect(arrivals()).toEqual(['2027-03-04 10:00', '2027-03-05 08:00']);
    await phone.app.open();
    expect(phone.app.history()).toEqual(['2027-03-04', '2027-03-01']);
  });

  test('with the exact-alarm grant revoked, the daily job sends that day’s and arms the rest', async () => {
    const phone = await leaveWith(['08:00']);
    loseAlarms();
    await passHours(phone, 72);
    expect(arrivals()).toEqual(['2027-03-02 11:00', '2027-03-03 08:00', '2027-03-04 08:00']);
    await expectTheirDaysQuotes(phone);
  });

  test.each([[['08:00']], [['08:00', '12:00', '20:00']]])(
    'allowed one alarm a day, reminders at %j bring each day’s quote once',
    async (times) => {
      setClock('2027-03-01T23:00Z');
      const phone = await leaveWith(times);
      for (let day = 0; day < 60; day++) {
        await phone.pass(1);
        phone.alarmsLeft = 0;
        await passHours(phone, 7);
        phone.alarmsLeft = 1;
        await passHours(phone, 16);
      }
      expect(arrivals().map((at) => at.slice(0, 10))).toEqual(datesFrom('2027-03-02', 60));
      await expectTheirDaysQuotes(phone);
    },
  );

  test('journeys both ways keep 08:00, and one passed over comes on landing', async () => {
    setClock('2027-03-01T20:00Z', 'America/Los_Angeles');
    const phone = await leaveWith(['08:00']);
    await passHours(phone, 8);
    await phone.travel('Asia/Tokyo');
    await passHours(phone, 24);
    await phone.travel('America/Los_Angeles');
    await passHours(phone, 48);
    expect(arrivals()).toEqual(['2027-03-02 14:00', '2027-03-03 08:00', '2027-03-04 08:00']);
    await expectTheirDaysQuotes(phone);
  });
} else {
  test.each([
    [['08:00'], 30],
    [['08:00', '20:00'], 30],
    [['08:00', '12:00', '20:00'], 20],
  ])('reminders at %j last %i unopened days, with journeys both ways', async (times, days) => {
    setClock('2027-03-01T13:00Z', 'Asia/Tokyo');
    const phone = await leaveWith(times);
    await passHours(phone, 5 * 24);
    await phone.travel('Europe/Berlin');
    await passHours(phone, 5 * 24 + 10);
    await phone.travel('Asia/Bangkok');
    while (localDate() <= daysAfter('2027-03-01', days)) await phone.pass(1);
    expect(arrivals()).toEqual(
      datesFrom('2027-03-02', days).flatMap((date) => times.map((time) => `${date} ${time}`)),
    );
    await expectTheirDaysQuotes(phone);
  });

  test('Reminders: from Tokyo to Los Angeles, opened at 16:00 on 1 March, each comes on its day', async () => {
    setClock('2027-03-01T01:00Z', 'Asia/Tokyo');
    const phone = await leaveWith(['08:00']);
    await passHours(phone, 12);
    await phone.travel('America/Los_Angeles');
    await passHours(phone, 11);
    await phone.app.open();
    expect(require('expo-notifications').scheduleNotificationAsync).not.toHaveBeenCalled();
    await passHours(phone, 48);
    expect(arrivals()).toEqual(['2027-03-02 08:00', '2027-03-03 08:00']);
    await expectTheirDaysQuotes(phone);
  });

  test('a time that a journey east passed over comes when the app is opened that day', async () => {
    setClock('2027-03-01T20:00Z', 'America/Los_Angeles');
    const phone = await leaveWith(['08:00']);
    await passHours(phone, 8);
    await phone.travel('Asia/Tokyo');
    await phone.app.open();
    await passHours(phone, 24);
    expect(arrivals()).toEqual(['2027-03-02 14:00', '2027-03-03 08:00']);
  });
}
