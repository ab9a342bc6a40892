import * as fc from 'fast-check';
import { planPicks } from '@/lib/picks/plan';
import { seedRandom } from '../support/app';
import { daysAfter } from '../support/device';

const poolOf = (size) => Array.from({ length: size }, (_, n) => `lib:${n}`);

const plan = (today, picks, pool, more) =>
  planPicks({
    today,
    picks,
    pool,
    replaced: [],
    replan: false,
    canShow: () => true,
    random: Math.random,
    ...more,
  }).picks;

/** Visits after each of these gaps, in days, and lists the quotes that were seen. */
function read(pool, gaps, afterEach = () => {}) {
  let [today, picks] = ['2027-03-01', []];
  return gaps.map((gap) => {
    today = daysAfter(today, gap);
    picks = plan(today, picks, pool).map((pick) =>
      pick.date === today ? { ...pick, status: 'seen' } : pick,
    );
    afterEach(today, picks);
    return picks.find(({ date }) => date === today).ref;
  });
}

const check = (property) =>
  fc.assert(
    fc.property(
      fc.nat(),
      fc.integer({ min: 2, max: 40 }),
      fc.array(fc.constantFrom(1, 1, 2, 7, 45), { minLength: 160, maxLength: 160 }),
      (seed, size, gaps) => {
        seedRandom(seed);
        property(poolOf(size), gaps.slice(0, 4 * size));
      },
    ),
    { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) },
  );

test('however seldom the reader comes, every N quotes are the whole pool of N, and each rests N/2 turns', () => {
  check((pool, gaps) => {
    const shown = read(pool, gaps);
    for (let turn = 0; turn < shown.length; turn += pool.length)
      expect(shown.slice(turn, turn + pool.length).sort()).toEqual([...pool].sort());
    shown.forEach((ref, turn) => {
      const next = shown.indexOf(ref, turn + 1);
      if (next >= 0) expect(next - turn - 1).toBeGreaterThanOrEqual(pool.length / 2);
    });
  });
});

test('today and 30 days are planned, and planning again changes nothing', () => {
  check((pool, gaps) =>
    read(pool, gaps, (today, picks) => {
      expect(picks.filter(({ date }) => date >= today)).toHaveLength(31);
      expect(plan(today, picks, pool).filter((pick) => !picks.includes(pick))).toEqual([]);
    }),
  );
});

test('a change of pool keeps today, and draws every later day from the new pool', () => {
  check((pool, gaps) =>
    read(pool, gaps.slice(0, 3), (today, picks) => {
      const after = plan(today, picks, ['user:a', 'user:b'], { replan: true });
      const upToToday = (list) => list.filter(({ date }) => date <= today);
      expect(upToToday(after)).toEqual(upToToday(picks));
      expect(after.filter(({ ref }) => ref.startsWith('user:'))).toHaveLength(30);
    }),
  );
});

test('a date before the plan, as after a flight west, takes no quote from a planned day', () => {
  check((pool) => {
    const roomy = poolOf(pool.length + 31);
    const planned = plan('2027-03-02', [], roomy);
    expect(plan('2027-03-01', planned, roomy).slice(1)).toEqual(planned);
  });
});
