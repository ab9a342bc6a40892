import { captureReports, draft, onboard, seedRandom, startProcess } from '../support/app';
import { device } from '../support/device';

const outlets = () => JSON.stringify([device.iosWidget.entries, [...device.pending.values()]]);

beforeEach(() => seedRandom(5));

test('"only my quotes" draws each of them, whatever its topic, before any repeats', async () => {
  const app = await onboard({ selectedTopicIds: ['hope'], includeUserQuotes: false });
  for (const [id, topicId] of Object.entries({ a: null, b: 'hope', c: 'work' }))
    await app.saveOwnQuote(id, draft(`Line ${id}`, { topicId }));
  const today = app.todayRef();
  await app.did(app.changeSettings({ drawFrom: 'mine' }));
  expect(app.todayRef()).toBe(today);
  for (let round = 0; round < 2; round++)
    expect((await app.readOn(3)).sort()).toEqual(['user:a', 'user:b', 'user:c']);
});

test('"my favorites" follows the hearts, and the topics take over once it is empty', async () => {
  const app = await onboard({ library: { hope: 9, love: 9 }, selectedTopicIds: ['hope'] });
  await app.favorite('lib:love-1');
  await app.did(app.changeSettings({ drawFrom: 'favorites' }));
  await app.did(app.favorite('lib:love-2'));
  expect([2, 3].map((day) => app.quoteOn(`2027-03-0${day}`).ref).sort()).toEqual([
    'lib:love-1',
    'lib:love-2',
  ]);
  await app.unfavorite('lib:love-1');
  await app.did(app.unfavorite('lib:love-2'));
  expect(app.quoteOn('2027-03-02').topicId).toBe('hope');
});

test('hiding today’s quote picks again everywhere, and the undo brings it back everywhere', async () => {
  const app = await onboard({ library: { hope: 5 } });
  await app.did(app.addReminder('12:00'));
  const first = app.quoteOn();
  await app.did(app.hide(first.ref));
  await app.look();
  const second = app.quoteOn();
  expect(second.ref).not.toBe(first.ref);
  expect(outlets()).not.toContain(first.text);

  await app.did(app.lastMessage().undo());
  expect(app.todayRef()).toBe(first.ref);
  expect(
    [...device.pending.values()].find(({ content }) => content.data.date === '2027-03-01').content
      .body,
  ).toContain(first.text);
  // Both were seen, so the other three come first.
  expect(new Set([first.ref, second.ref, ...(await app.readOn(3))]).size).toBe(5);
});

test('a hidden author is left out until brought back, also after a restart, and stays a favorite', async () => {
  let app = await onboard();
  const { author } = app.LIBRARY.get(app.todayRef());
  const byAuthor = [...app.LIBRARY].filter(
    ([, quote]) => quote.author === author && !quote.retired,
  );
  const { total } = app.daily().progress;
  await app.favorite(app.todayRef());
  await app.did(app.hide(`author:${author}`));

  app = startProcess();
  await app.open();
  expect(app.quoteOn().author).not.toBe(author);
  expect(app.daily().progress.total).toBe(total - byAuthor.length);
  expect(app.useFavorites.getState().size).toBe(1);
  await app.did(app.unhide(`author:${author}`));
  expect(app.daily().progress).toEqual({ seen: 2, total });
});

test('a quote drawn for today is still there if the app is closed the moment it shows', async () => {
  captureReports();
  const app = await onboard();
  const first = app.todayRef();
  app.refreshState.subscribe(() => {
    if (app.todayRef() !== first) device.stepsUntilKill = 0;
  });
  await app.did(app.hide(first));
  const shown = app.todayRef();
  expect(shown).not.toBe(first);

  device.stepsUntilKill = Infinity;
  const reopened = startProcess();
  await reopened.open();
  expect(reopened.todayRef()).toBe(shown);
});
