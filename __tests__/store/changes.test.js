import { captureReports, draft, onboard, startProcess } from '../support/app';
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
  app.useOverlays.getState().message.undo();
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
    [() => app.addReminder('24:00'), 'reminders.invalidTime'],
    [() => app.addReminder('08:60'), 'reminders.invalidTime'],
  ];
  for (const [change, message] of refusals) {
    expect(await app.did(change())).toBe(false);
    expect(app.message()).toBe(message);
  }
  expect(query('SELECT id, time FROM reminder ORDER BY time')).toEqual(
    reminders.map(({ id, time }) => ({ id, time })),
  );
});

test('a second heart does not move a favorite, and a second removal adds nothing to undo', async () => {
  const app = await onboard();
  for (const id of ['001', '002', '001']) await app.favorite(`lib:hope-${id}`);
  expect(newestFirst(app)).toEqual(['lib:hope-002', 'lib:hope-001']);
  await app.unfavoriteWithUndo('lib:hope-001');
  await app.did(app.unfavoriteWithUndo('lib:hope-001'));
  expect(app.lastMessage()).toMatchObject({ key: 'favorites.removed', count: 1 });
});

test.each([
  ['favorite', (app) => app.unfavoriteWithUndo('lib:hope-001')],
  ['reminder', (app) => app.removeReminderWithUndo(app.useReminders.getState().reminders[0])],
])('a %s that could not be removed is not said to be', async (_, remove) => {
  captureReports();
  const app = await onboard();
  await app.favorite('lib:hope-001');
  await app.did(app.addReminder('12:00'));
  device.writesUntilFailure = 0;
  await app.did(remove(app));
  expect(app.message()).toBe('problem.saveFailed');
});

test('a new own quote comes first, an edited one stays put, and a deleted one takes its heart along', async () => {
  const lists = (app) => [[...app.useOwnQuotes.getState().keys()], newestFirst(app)];
  const app = await onboard();
  for (const id of ['a', 'b', 'c', 'a']) await app.saveOwnQuote(id, draft('A line'));
  for (const ref of ['user:a', 'user:b']) await app.favorite(ref);
  await app.did(app.removeOwnQuote('b'));
  expect(lists(app)).toEqual([['user:c', 'user:a'], ['user:a']]);
  const relaunched = startProcess();
  await relaunched.open();
  expect(lists(relaunched)).toEqual(lists(app));
});

test('an import is confirmed, and a line with no author is credited to the reader', async () => {
  const app = await onboard({ library: {} });
  await app.did(require('@/store/importQuotes').importQuotes([draft('Walk on.')]));
  expect([app.message(), app.quoteOn().author]).toEqual(['import.done', 'Me']);
});

test('hiding another quote lists it until the undo, which leaves Today alone', async () => {
  const app = await onboard({ library: { hope: 5 }, selectedTopicIds: ['love'] });
  await app.did(app.saveOwnQuote('a', draft('Today’s at first')));
  await app.look();
  await app.did(app.toggleTopic('hope'));
  await app.hide('lib:hope-0');
  expect([...app.useHidden.getState()]).toEqual(['lib:hope-0']);
  await app.did(app.removeOwnQuote('a'));
  await app.look();
  const today = app.todayRef();
  await app.did(app.lastMessage().undo());
  expect([app.useHidden.getState().size, app.todayRef()]).toEqual([0, today]);
});

test('a card style shows only once its font has loaded', async () => {
  const app = await onboard();
  let finishLoading;
  jest
    .spyOn(require('expo-font'), 'loadAsync')
    .mockReturnValue(new Promise((resolve) => (finishLoading = resolve)));
  await app.did(void app.changeSettings({ cardStyleId: 5 }));
  expect(app.useSettings.getState().cardStyleId).toBe(1);
  await app.did(finishLoading());
  expect(app.useSettings.getState().cardStyleId).toBe(5);
});
