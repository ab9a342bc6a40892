import { TOPIC_IDS } from '@/constants/topics';
import { draft, onboard, seedRandom, startProcess } from '../support/app';
import { daysAfter, device, HOUR, localDate, setClock } from '../support/device';
import { query } from '../support/sqlite';

const storedPicks = () => query('SELECT * FROM daily_pick ORDER BY date');
const live = (app) => [...app.LIBRARY].filter(([, { retired }]) => !retired);

beforeEach(() => seedRandom(7));

test('Picks: with a pool of 3, day 4 begins a new cycle, and not with day 3’s quote', async () => {
  const app = await onboard({ library: { hope: 3 } });
  const shown = [app.todayRef(), ...(await app.readOn(3))];
  expect(new Set(shown.slice(0, 3)).size).toBe(3);
  expect(shown[3]).not.toBe(shown[2]);
  expect(
    storedPicks()
      .slice(0, 4)
      .map((pick) => pick.cycle_no),
  ).toEqual([1, 1, 1, 2]);
});

test('Picks: switching 15 topics off one by one uses up no quote', async () => {
  const app = await onboard();
  const first = app.todayRef();
  for (const topicId of TOPIC_IDS.slice(3)) await app.did(app.toggleTopic(topicId));
  const left = live(app).filter(
    ([ref, { topicId }]) => ref !== first && TOPIC_IDS.indexOf(topicId) < 3,
  );
  expect((await app.readOn(left.length)).sort()).toEqual(left.map(([ref]) => ref).sort());
});

test('Picks: after 200 days of all topics and 60 of hope, none returns before the unseen ones', async () => {
  const app = await onboard();
  const seen = new Set([app.todayRef(), ...(await app.readOn(199))]);
  await app.did(app.changeSettings({ selectedTopicIds: ['hope'] }));
  for (const ref of await app.readOn(60)) seen.add(ref);
  await app.did(app.changeSettings({ selectedTopicIds: [...TOPIC_IDS] }));
  const unseen = live(app)
    .map(([ref]) => ref)
    .filter((ref) => !seen.has(ref));
  expect((await app.readOn(unseen.length)).sort()).toEqual(unseen.sort());
  expect(app.daily().progress).toEqual({ seen: live(app).length, total: live(app).length });
  await app.readOn(1);
  expect(app.daily().progress.seen).toBeLessThan(live(app).length);
});

test('Picks: from Los Angeles to Tokyo and back, each local date keeps its own quote', async () => {
  setClock('2027-03-01T20:00Z', 'America/Los_Angeles');
  const app = await onboard();
  const visit = async (zone) => {
    device.zone = zone;
    await app.open();
    return [app.daily().today, app.todayRef()];
  };
  const home = await visit('America/Los_Angeles');
  const away = await visit('Asia/Tokyo');
  expect([home[0], away[0]]).toEqual(['2027-03-01', '2027-03-02']);
  expect(away[1]).not.toBe(home[1]);
  expect(await visit('America/Los_Angeles')).toEqual(home);
  expect(app.history()).toEqual([]);
  await app.did(app.changeSettings({ selectedTopicIds: ['time'] }));
  expect(await app.readOn(1)).toEqual([away[1]]);
});

test.each([[[]], [[{ widgetId: 1 }]]])(
  'Picks: after the clock is set to 2040 and corrected, today is back and topics apply from tomorrow (widgets: %j)',
  async (widgets) => {
    device.widgets = widgets;
    const app = await onboard();
    const [before, today] = [device.time, app.todayRef()];
    setClock('2040-01-01T10:00Z');
    await app.open();
    expect(app.todayRef()).not.toBe(today);
    device.time = before;
    await app.open();
    expect(app.daily().progress.seen).toBe(2);
    await app.did(app.changeSettings({ selectedTopicIds: ['peace'] }));
    expect(app.todayRef()).toBe(today);
    expect(app.history()).toEqual([]);
    for (const ref of await app.readOn(5)) expect(app.LIBRARY.get(ref).topicId).toBe('peace');
  },
);

test('Picks: in Santiago, on the night with no 00:00, the day turns once', async () => {
  setClock('2027-09-05T01:00Z', 'America/Santiago');
  const app = await onboard();
  const { msUntilMidnight, now } = require('@/lib/clock');
  expect(msUntilMidnight(now())).toBe(3 * HOUR);
  const shown = [];
  for (let step = 0; step < 24; step++, device.time += HOUR / 4) {
    await app.refresh();
    shown.push(app.todayRef());
  }
  expect(shown).toEqual([...Array(12).fill(shown[0]), ...Array(12).fill(shown[23])]);
  expect(shown[23]).not.toBe(shown[0]);
});

test('Picks: an update that drops a quote in History, Favorites and the plan leaves no gap', async () => {
  let app = await onboard({ library: { hope: 10 } });
  const dropped = app.todayRef();
  await app.favorite(dropped);
  const kept = await app.readOn(3);
  expect(storedPicks().filter((pick) => pick.quote_ref === dropped).length).toBeGreaterThan(1);

  app = startProcess();
  app.useLibrary({ hope: 10 });
  app.LIBRARY.delete(dropped);
  await app.open();
  const refs = storedPicks().map((pick) => pick.quote_ref);
  expect(refs.slice(0, 4)).toEqual([dropped, ...kept]);
  expect(refs).toHaveLength(34);
  expect(refs.slice(1)).not.toContain(dropped);
  expect(app.quoteOn(daysAfter(localDate(), -3))).toBeNull();
});

test('a retired quote leaves the plan, and stays whole today, in History and in Favorites', async () => {
  let app = await onboard({ library: { hope: 5 } });
  const retired = [app.todayRef(), ...(await app.readOn(1)), app.quoteOn('2027-03-03').ref];
  await app.did(app.favorite(retired[0]));

  app = startProcess();
  app.useLibrary({ hope: 5 });
  for (const ref of retired) app.LIBRARY.get(ref).retired = true;
  await app.open();
  expect([app.quoteOn('2027-03-01').ref, app.quoteOn().ref]).toEqual(retired.slice(0, 2));
  expect([...app.useFavorites.getState().keys()]).toEqual([retired[0]]);
  expect((await app.readOn(10)).filter((ref) => retired.includes(ref))).toEqual([]);
});

test('deleting today’s quote picks another, and its past picks stay as deleted', async () => {
  const app = await onboard({ library: {} });
  await app.did(app.saveOwnQuote('a', draft('First')));
  await app.look();
  await app.readOn(1);
  await app.did(app.saveOwnQuote('b', draft('Second')));
  await app.favorite('user:a');
  expect(app.todayRef()).toBe('user:a');
  await app.did(app.removeOwnQuote('a'));
  expect(app.todayRef()).toBe('user:b');
  expect(app.history().map((date) => app.quoteOn(date))).toEqual([null]);
  expect(query('SELECT * FROM favorite')).toEqual([]);
});

test('History holds the last 30 days, newest first, less those after the widget ran out', async () => {
  device.widgets = [{ widgetId: 1 }];
  const app = await onboard();
  await app.readOn(1, 40);
  expect(app.history()).toEqual(Array.from({ length: 21 }, (_, n) => daysAfter('2027-03-31', -n)));
});

test('the pick is random: fresh installs do not all open with the same quote', async () => {
  const app = await onboard({ library: { hope: 5 } });
  const firsts = new Set();
  for (let install = 0; install < 40; install++) {
    await app.reinstall();
    await app.did(app.changeSettings({ onboardingDone: true }));
    firsts.add(app.todayRef());
  }
  expect(firsts.size).toBe(5);
});
