import { draft, onboard, startProcess } from '../support/app';
import { DAY, device } from '../support/device';
import { query } from '../support/sqlite';

const newestFirst = (app) =>
  [...app.useFavorites.getState()].sort((a, b) => b[1] - a[1]).map(([ref]) => ref);

test('a double tap makes one favorite, and a double save one quote', async () => {
  const app = await onboard();
  await Promise.all([app.favorite('lib:hope-001'), app.favorite('lib:hope-001')]);
  await app.did(
    Promise.all([app.saveOwnQuote('a', draft('Once')), app.saveOwnQuote('a', draft('Once'))]),
  );
  expect(query('SELECT * FROM favorite')).toHaveLength(1);
  expect(query('SELECT * FROM user_quote')).toHaveLength(1);
});

test('undo restores a favorite to its place, even though the clock was set back', async () => {
  let app = await onboard();
  for (const id of ['001', '002', '003']) {
    await app.favorite(`lib:hope-${id}`);
    device.time -= DAY;
  }
  await app.unfavoriteWithUndo('lib:hope-002');
  expect(newestFirst(app)).toEqual(['lib:hope-003', 'lib:hope-001']);
  app.useOverlays.getState().message.action.run();
  await app.did(app.changeSettings({}));
  app = startProcess();
  await app.open();
  expect(newestFirst(app)).toEqual(['lib:hope-003', 'lib:hope-002', 'lib:hope-001']);
});

test('quick taps cannot switch off the last topic', async () => {
  const app = await onboard({ selectedTopicIds: ['love', 'hope'] });
  expect(await app.did(Promise.all([app.toggleTopic('love'), app.toggleTopic('hope')]))).toEqual([
    true,
    false,
  ]);
  expect(app.useSettings.getState().selectedTopicIds).toEqual(['hope']);
  expect(app.message()).toBe('settings.keepOneTopic');
});

test('a duplicate, a fourth or an invalid reminder is refused and changes nothing', async () => {
  const app = await onboard();
  for (const time of ['08:00', '12:00', '20:00']) await app.addReminder(time);
  const { reminders } = app.useReminders.getState();
  const refusals = [
    [() => app.addReminder('12:00'), 'reminders.duplicate'],
    [() => app.saveReminder({ ...reminders[0], time: '20:00' }), 'reminders.duplicate'],
    [() => app.addReminder('13:00'), 'reminders.full'],
    [() => app.saveReminder({ ...reminders[0], time: '' }), 'reminders.invalidTime'],
  ];
  for (const [change, message] of refusals) {
    expect(await app.did(change())).toBe(false);
    expect(app.message()).toBe(message);
  }
  expect(query('SELECT id, time FROM reminder ORDER BY time')).toEqual(
    reminders.map(({ id, time }) => ({ id, time })),
  );
});
