import { daysAfter } from '../support/device';

/**
 * Judges the app by what a reader could see, knowing nothing of how it picks. A fault is excused
 * only if it rests on a date that the story has marked as one that no app could be sure of.
 */
export function createOracle(onFault) {
  const quotesOn = new Map();
  const datesOf = new Map();
  const uncertain = new Map();
  const withdrawn = new Set();
  /** For each quote in the pool, the first date whose pick could have taken it into account. */
  let pool = new Map();

  const excuseFor = (dates) => dates.map((date) => uncertain.get(date)).find(Boolean);
  const anyExcuse = (size) => (size <= uncertain.size ? [...uncertain.values()].at(-1) : undefined);

  return {
    markUncertain(dates, kind) {
      for (const date of dates) uncertain.set(date, kind);
    },

    /** The reader hid or deleted it, so a date that showed it may show another. */
    withdraw: (quote) => withdrawn.add(quote),

    setPool(quotes) {
      pool = new Map(quotes.map((quote) => [quote, pool.get(quote) ?? null]));
    },

    /** The app has run to its end, so it knows the pool. A journey west may have shown tomorrow. */
    appRan(today) {
      pool.forEach((since, quote) => pool.set(quote, since ?? daysAfter(today, 1)));
    },

    saw(date, quote) {
      const others = quotesOn.get(date) ?? new Set();
      if (others.has(quote)) return;
      if ([...others].some((other) => !withdrawn.has(other)))
        onFault('two quotes on a date', excuseFor([date]), { date, quote, others });

      const earlier = datesOf.get(quote) ?? [];
      const owed = [...pool].filter(([one, since]) => since && since <= date && !datesOf.has(one));
      if (earlier.length > 0 && owed.length > 0) {
        const excuse = excuseFor([date, ...earlier]) ?? anyExcuse(owed.length);
        onFault('early repeat', excuse, { date, quote, earlier, owed });
      }
      quotesOn.set(date, others.add(quote));
      datesOf.set(quote, [...earlier, date]);
    },

    checkHistory(today, listed) {
      for (let back = 1; back <= 30; back++) {
        const date = daysAfter(today, -back);
        const [seen, quote] = [quotesOn.get(date), listed.get(date)];
        const right = quote
          ? seen?.has(quote)
          : [...(seen ?? [])].every((one) => withdrawn.has(one));
        if (!right) onFault('wrong History row', excuseFor([date]), { today, date, quote, seen });
      }
    },

    /** Until the whole pool has been seen, the count is of all that ever was. */
    checkCount(today, { seen, total }) {
      const expected = [...pool.keys()].filter((quote) => datesOf.has(quote)).length;
      if (total !== pool.size) onFault('wrong total', undefined, { today, total, pool });
      if (expected === total || seen === expected) return;
      const gap = Math.min(Math.abs(seen - expected), total - expected);
      onFault('wrong count', anyExcuse(gap), { today, seen, expected, total });
    },
  };
}
