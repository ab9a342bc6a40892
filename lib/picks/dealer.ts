import { shiftDate, type LocalDate } from '../clock';
import type { QuoteRef } from '../library/quotes';

type Dealt = { ref: QuoteRef; cycle: number };
type Known = Dealt & { date: LocalDate };

/**
 * Draws a quote for each date that it is given, in rising order, from a pool that is not empty.
 * `known` holds the picks that stand, oldest first; after a clock change some lie in the future.
 */
export function createDealer(
  known: Known[],
  pool: QuoteRef[],
  random: () => number,
): (date: LocalDate) => Dealt {
  const everShown = new Set(known.map(({ ref }) => ref));
  const neverShown = pool.filter((ref) => !everShown.has(ref));
  const restDays = Math.ceil(pool.length / 2);
  const lastShown = new Map<QuoteRef, LocalDate>();
  const dealt: Dealt[] = [];
  let highestCycle = known.reduce((highest, pick) => Math.max(highest, pick.cycle), 1);
  let cycle = 1;
  let passed = 0;
  let remaining: { cycle: number; refs: Set<QuoteRef> } | undefined;

  const anyOf = (refs: QuoteRef[]): number => Math.floor(random() * refs.length);

  function catchUpTo(date: LocalDate): void {
    for (let pick = known[passed]; pick && pick.date < date; pick = known[++passed]) {
      lastShown.set(pick.ref, pick.date);
      cycle = pick.cycle;
    }
  }

  /** What the cycle has yet to show. When that is nothing, a new cycle begins. */
  function leftInCycle(): Set<QuoteRef> {
    if (remaining?.cycle !== cycle) {
      remaining = { cycle, refs: new Set(pool) };
      for (const pick of [...known, ...dealt])
        if (pick.cycle === cycle) remaining.refs.delete(pick.ref);
    }
    if (remaining.refs.size === 0) {
      cycle = ++highestCycle;
      remaining = { cycle, refs: new Set(pool) };
    }
    return remaining.refs;
  }

  /** The rested candidates, else the one that has rested longest. */
  function bestRested(candidates: QuoteRef[], date: LocalDate): QuoteRef[] {
    const shownOn = (ref: QuoteRef): LocalDate => lastShown.get(ref) ?? '';
    const restedBefore = shiftDate(date, -restDays);
    const rested = candidates.filter((ref) => shownOn(ref) < restedBefore);
    if (rested.length === 0)
      return [candidates.reduce((a, b) => (shownOn(b) < shownOn(a) ? b : a))];

    const soon = shiftDate(date, restDays);
    const dueSoon = new Set(
      known.slice(passed).flatMap((pick) => (pick.date <= soon ? pick.ref : [])),
    );
    const notDueSoon = rested.filter((ref) => !dueSoon.has(ref));
    return notDueSoon.length > 0 ? notDueSoon : rested;
  }

  function draw(date: LocalDate): QuoteRef {
    if (neverShown.length > 0) return neverShown.splice(anyOf(neverShown), 1)[0]!;
    const left = leftInCycle();
    const allowed = bestRested([...left], date);
    const ref = allowed[anyOf(allowed)]!;
    left.delete(ref);
    return ref;
  }

  return (date) => {
    catchUpTo(date);
    const ref = draw(date);
    lastShown.set(ref, date);
    dealt.push({ ref, cycle });
    return { ref, cycle };
  };
}
