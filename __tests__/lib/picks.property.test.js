import * as fc from 'fast-check';
import { captureReports, draft, seedRandom, startProcess } from '../support/app';
import { DAY, daysAfter, device, localDate } from '../support/device';
import { query } from '../support/sqlite';

const TOPICS = ['hope', 'love', 'work'];
const ZONES = [
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
];

const topic = fc.constantFrom(...TOPICS);
const ownId = fc.constantFrom('a', 'b', 'c');
const library = fc.record(
  Object.fromEntries(TOPICS.map((id) => [id, fc.oneof(fc.nat(3), fc.nat(25))])),
);
const step = fc.record({
  failAfterWrites: fc.oneof(
    { weight: 6, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(3) },
  ),
  action: fc.oneof(
    { weight: 4, arbitrary: fc.record({ days: fc.constant(1) }) },
    fc.record({
      days: fc.oneof(fc.integer({ min: -40, max: 60 }), fc.constantFrom(-2, -1, 2, 5000, -5000)),
    }),
    fc.record({ zone: fc.constantFrom(...ZONES) }),
    fc.record({ topic }),
    fc.record({ includeOwn: fc.boolean() }),
    fc.record({ write: ownId, topicId: fc.option(topic) }),
    fc.record({ remove: ownId }),
    fc.record({ library }),
  ),
});

async function act(app, action) {
  if ('days' in action) device.time += action.days * DAY;
  if (action.zone) device.zone = action.zone;
  if (action.topic) await app.toggleTopic(action.topic);
  if ('includeOwn' in action) await app.changeSettings({ includeUserQuotes: action.includeOwn });
  if (action.write)
    await app.saveOwnQuote(action.write, draft('Mine', { topicId: action.topicId }));
  if (action.remove) await app.removeOwnQuote(action.remove);
  if (action.library) app.useLibrary(action.library);
}

const storedPicks = () =>
  query('SELECT date, quote_ref AS ref, cycle_no AS cycle FROM daily_pick ORDER BY date');

/** The spec's pool, and all quotes that exist, from what the screens hold. */
function quotesOf(app) {
  const { selectedTopicIds, includeUserQuotes } = app.useSettings.getState();
  const all = [...app.LIBRARY, ...app.useOwnQuotes.getState()];
  const eligible = ([ref, { topicId }]) =>
    (includeUserQuotes || ref.startsWith('lib:')) &&
    (!topicId || selectedTopicIds.includes(topicId));
  return {
    existing: new Set(all.map(([ref]) => ref)),
    pool: all.filter(eligible).map(([ref]) => ref),
  };
}

function checkRules(app, before, beenToday) {
  const today = localDate();
  const picks = storedPicks();
  const refOn = new Map(picks.map(({ date, ref }) => [date, ref]));
  const { existing, pool } = quotesOf(app);

  // Rule 1, and rule 5's past: what has been today is fixed, and nothing is added behind it.
  expect(picks.filter(({ date }) => date < today)).toEqual(
    before.filter(({ date }) => date < today),
  );
  const wasPlanned = before.find(({ date }) => date === today);
  if (wasPlanned && !beenToday.has(today)) beenToday.set(today, wasPlanned.ref);
  for (const [date, ref] of beenToday) {
    if (date >= today && !existing.has(ref)) beenToday.delete(date);
    else expect(refOn.get(date)).toBe(ref);
  }

  // Rules 5 and 8: today and 30 days are planned if, and only if, there is something to pick.
  const open = Array.from({ length: 31 }, (_, n) => daysAfter(today, n)).filter(
    (date) => !beenToday.has(date),
  );
  const drawn = picks.filter(({ date }) => date >= today && !beenToday.has(date));
  expect(drawn.map(({ date }) => date)).toEqual(pool.length > 0 ? open : []);

  for (const pick of drawn) {
    const known = picks.filter(({ date }) => date < pick.date || beenToday.has(date));
    const knownRefs = new Set(known.map(({ ref }) => ref));
    // Rule 6: the plan is of the present pool.
    expect(pool).toContain(pick.ref);
    // Rules 2 and 3: only picks that stand count as shown.
    if (knownRefs.has(pick.ref)) expect(pool.filter((ref) => !knownRefs.has(ref))).toEqual([]);
    const previous = picks[picks.indexOf(pick) - 1];
    if (previous && previous.cycle !== pick.cycle) {
      const ended = known.filter(({ cycle }) => cycle === previous.cycle).map(({ ref }) => ref);
      expect(pool.filter((ref) => !ended.includes(ref))).toEqual([]);
      // Rule 4
      if (pool.length > 1) expect(pick.ref).not.toBe(refOn.get(daysAfter(pick.date, -1)));
    }
  }
  // Rule 2: none repeats within a cycle.
  expect(new Set(picks.map(({ cycle, ref }) => `${cycle} ${ref}`)).size).toBe(picks.length);

  expect(app.todayRef()).toBe(refOn.get(today));
  if (refOn.has(today)) beenToday.set(today, refOn.get(today));
}

function expectScreenAgreesWithDatabase(app) {
  const [stored] = query('SELECT * FROM settings');
  const { selectedTopicIds, includeUserQuotes } = app.useSettings.getState();
  expect([JSON.parse(stored.selected_topic_ids), stored.include_user_quotes === 1]).toEqual([
    selectedTopicIds,
    includeUserQuotes,
  ]);
  expect(query('SELECT id, topic_id AS topicId FROM user_quote ORDER BY rowid DESC')).toEqual(
    [...app.useOwnQuotes.getState().values()].map(({ id, topicId }) => ({ id, topicId })),
  );
}

async function freshReader(app, seed, sizes) {
  seedRandom(seed);
  app.useLibrary(sizes);
  await app.reinstall();
  await app.did(app.changeSettings({ selectedTopicIds: TOPICS }));
  // Rule 7
  expect(storedPicks()).toEqual([]);
  await app.did(app.changeSettings({ onboardingDone: true }));
}

test('rules 1 to 8 hold through days, absences, edits, clock jumps and failed writes', async () => {
  captureReports();
  const app = startProcess();
  const story = fc.array(step, { minLength: 10, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(fc.nat(), library, story, async (seed, sizes, steps) => {
      await freshReader(app, seed, sizes);
      const beenToday = new Map();
      checkRules(app, [], beenToday);
      for (const { action, failAfterWrites } of steps) {
        const before = storedPicks();
        device.writesUntilFailure = failAfterWrites;
        await act(app, action);
        const settled = await app.refresh();
        device.writesUntilFailure = Infinity;
        expectScreenAgreesWithDatabase(app);
        if (settled) checkRules(app, before, beenToday);
        else expect(storedPicks()).toEqual(before);
      }
    }),
    { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 80) },
  );
});

test('rule 4: in a steady pool of N, every N days show all, and a quote rests at least N/2 days', async () => {
  const app = startProcess();
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 2, max: 40 }), async (seed, size) => {
      await freshReader(app, seed, { hope: size });
      const shown = [app.todayRef(), ...(await app.readOn(4 * size - 1))];
      for (let day = 0; day < shown.length; day += size)
        expect(new Set(shown.slice(day, day + size)).size).toBe(size);
      shown.forEach((ref, day) => {
        const next = shown.indexOf(ref, day + 1);
        if (next >= 0) expect(next - day - 1).toBeGreaterThanOrEqual(size / 2);
      });
    }),
    { seed: 4, numRuns: 15 },
  );
});
