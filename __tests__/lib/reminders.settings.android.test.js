import { captureReports, idle, onboard, startProcess } from '../support/app';
import { device, HOUR } from '../support/device';
import { deliverDue, holdNextCall, loseAlarms } from '../support/notifications';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'the.app' } } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exact alarms' },
  startActivityAsync: jest.fn(async () => {}),
}));

const systemSettings = () => require('@/lib/reminders/systemSettings');

test.each([
  [30, false],
  [31, true],
])('at API level %i, "Alarms & reminders" is offered: %s', (level, offered) => {
  startProcess();
  jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(level);
  expect(systemSettings().HAS_EXACT_ALARM_PAGE).toBe(offered);
});

test('a return from "Alarms & reminders" sets every alarm again, even in the middle of a refresh', async () => {
  const app = await onboard();
  await app.did(app.addReminder('12:00'));
  const release = holdNextCall('scheduleNotificationAsync');
  await app.did(app.saveReminder({ id: 'b', time: '20:00', enabled: true }));
  loseAlarms();
  await app.did(void systemSettings().openExactAlarmPage());
  await app.did(release());
  expect(require('expo-intent-launcher').startActivityAsync.mock.calls).toEqual([
    ['exact alarms', { data: 'package:the.app' }],
  ]);
  device.time += 2 * HOUR;
  deliverDue();
  expect(device.delivered).toHaveLength(1);
});

test('a page of the system’s settings that will not open is reported', async () => {
  const reports = captureReports();
  await onboard();
  require('expo-linking').openSettings.mockRejectedValue(new RangeError());
  require('expo-intent-launcher').startActivityAsync.mockRejectedValue(new URIError());
  systemSettings().openAppSettings();
  await systemSettings().openExactAlarmPage();
  await idle();
  expect(reports()).toMatch(/RangeError.*URIError/s);
});
