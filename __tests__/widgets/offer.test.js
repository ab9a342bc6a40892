import { captureReports, onboard } from '../support/app';
import { DAY, device, localDate } from '../support/device';
import { query } from '../support/sqlite';

const storedOffer = () => query('SELECT * FROM settings')[0].widget_offer_date;
const showToday = (placed = false) =>
  require('@/store/widgetOffer').updateWidgetOffer(localDate(), placed);

test.each([1, 45])('the offer’s one day is the reader’s second, %i days on', async (days) => {
  const app = await onboard();
  await showToday();
  expect(storedOffer()).toBeNull();
  await app.readOn(1, days);
  const secondDay = localDate();
  await showToday();
  await app.readOn(1);
  await showToday();
  expect([storedOffer(), app.useSettings.getState().widgetOfferDate]).toEqual([
    secondDay,
    secondDay,
  ]);
});

test('a reader who has once placed a widget is never offered it', async () => {
  const app = await onboard();
  await showToday(true);
  await app.readOn(1);
  await showToday();
  expect(storedOffer()).toBeNull();
});

test('on a full disk the offer still shows, and the reader is told of no failed save', async () => {
  const reports = captureReports();
  const app = await onboard();
  Object.assign(device, { time: device.time + DAY, writesUntilFailure: 0 });
  await showToday();
  expect([app.useSettings.getState().widgetOfferDate, app.message()]).toEqual([
    localDate(),
    undefined,
  ]);
  expect(reports()).toContain('disk is full');
});

test('with the database locked there is no offer, only a report', async () => {
  const reports = captureReports();
  const app = await onboard();
  await app.readOn(1);
  jest.spyOn(device.database, 'prepare').mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  await showToday();
  expect(storedOffer()).toBeNull();
  expect(reports()).toContain('database is locked');
});
