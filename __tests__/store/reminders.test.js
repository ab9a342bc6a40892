import { captureReports, onboard } from '../support/app';
import { DAY, device } from '../support/device';

const NOT_ASKED = { granted: false, canAskAgain: true };

test('the prompt’s answer shows at once: a no, then a yes that starts the reminders', async () => {
  Object.assign(device, { permission: NOT_ASKED, answerToPrompt: false });
  const app = await onboard();
  const state = () => [app.useReminders.getState().refused, device.pending.size > 0];
  await app.did(app.addReminder('12:00'));
  expect(state()).toEqual([true, false]);
  device.answerToPrompt = true;
  await app.did(app.askPermission());
  expect(state()).toEqual([false, true]);
});

test('a prompt that fails does not lose the new reminder', async () => {
  captureReports();
  const app = await onboard();
  require('expo-notifications').requestPermissionsAsync.mockRejectedValue(new Error());
  await app.did(app.addReminder('12:00'));
  expect(app.useReminders.getState().reminders).toMatchObject([{ time: '12:00', enabled: true }]);
});

test('switching a reminder off asks for no permission', async () => {
  device.permission = NOT_ASKED;
  const app = await onboard();
  await app.did(app.switchReminder({ id: 'a', time: '12:00', enabled: true }, false));
  expect(device.prompts).toBe(0);
});

describe('"Send a test now"', () => {
  test('is confirmed, and makes its day count as seen', async () => {
    const app = await onboard();
    device.time += DAY;
    await app.launch();
    await app.did(app.sendTestReminder());
    expect(app.message()).toBe('reminders.testSent');
    expect(device.pending.get('test').content.data).toMatchObject({
      date: '2027-03-02',
      quoteRef: app.todayRef(),
    });
    await app.readOn(1);
    expect(app.history()).toEqual(['2027-03-02', '2027-03-01']);
  });

  test.each([
    ['there is no quote', {}, {}, 'today.emptyTitle'],
    [
      'the reader says no',
      { hope: 1 },
      { permission: NOT_ASKED, answerToPrompt: false },
      undefined,
    ],
    ['the scheduler fails', { hope: 1 }, { schedulerCallsUntilFailure: 0 }, 'reminders.failed'],
  ])('sends nothing, and claims nothing, if %s', async (_, library, phone, message) => {
    captureReports();
    Object.assign(device, phone);
    const app = await onboard({ library });
    await app.did(app.sendTestReminder());
    expect([device.pending.size, app.message()]).toEqual([0, message]);
  });
});
