import type { LocalDate } from '../clock';
import type { QuoteRef } from '../library/quotes';
import type { Showing } from './types';

/** Drawing from the whole pool until one is allowed is as fair as sifting it, and mostly quicker. */
const BLIND_DRAWS = 20;

type PickerInput = {
  /** What has been shown, oldest first. After a clock change some of it lies in the future. */
  shown: Showing[];
  /** Not empty. */
  pool: QuoteRef[];
  /** Planned for other days, so drawn only when nothing else is allowed. */
  reserved: ReadonlySet<QuoteRef>;
  random: () => number;
};

/**
 * Picks a quote for each date that it is given, in rising order: the one planned for that date if
 * the rules still allow it, else one at random among those that they do.
 */
export function createPicker({
  shown,
  pool,
  reserved,
  random,
}: PickerInput): (date: LocalDate, planned?: QuoteRef) => Showing {
  const neverShown = new Set(pool);
  for (const { ref } of shown) neverShown.delete(ref);
  // Rest is counted in turns, not days, so that it also holds for a reader who comes weekly.
  const restTurns = Math.ceil(pool.length / 2);
  const lastTurn = new Map<QuoteRef, number>();
  const picked: Showing[] = [];
  let highestCycle = shown.reduce((highest, pick) => Math.max(highest, pick.cycle), 1);
  let [cycle, turn, passed] = [1, 0, 0];
  let remaining: { cycle: number; refs: Set<QuoteRef> } | undefined;

  const restOf = (ref: QuoteRef): number => turn - (lastTurn.get(ref) ?? -Infinity);

  function catchUpTo(date: LocalDate): void {
    for (let pick = shown[passed]; pick && pick.date <= date; pick = shown[++passed]) {
      lastTurn.set(pick.ref, ++turn);
      cycle = pick.cycle;
    }
  }

  /** What the cycle has yet to show. When that is nothing, a new cycle begins. */
  function leftInCycle(): Set<QuoteRef> {
    if (remaining?.cycle !== cycle) {
      remaining = { cycle, refs: new Set(pool) };
      for (const pick of [...shown, ...picked])
        if (pick.cycle === cycle) remaining.refs.delete(pick.ref);
    }
    if (remaining.refs.size === 0) {
      cycle = ++highestCycle;
      remaining = { cycle, refs: new Set(pool) };
    }
    return remaining.refs;
  }

  const anyOf = (refs: QuoteRef[]): QuoteRef => refs[Math.floor(random() * refs.length)]!;

  /** A rested candidate, else the one that has rested longest. */
  function choose(candidates: Set<QuoteRef>, planned?: QuoteRef): QuoteRef {
    const isRested = (ref: QuoteRef): boolean => candidates.has(ref) && restOf(ref) >= restTurns;
    if (planned && isRested(planned)) return planned;
    const comingUp = new Set(shown.slice(passed, passed + restTurns).map(({ ref }) => ref));
    const isFree = (ref: QuoteRef): boolean => !reserved.has(ref) && !comingUp.has(ref);
    for (let draw = 0; draw < BLIND_DRAWS; draw++) {
      const ref = anyOf(pool);
      if (isRested(ref) && isFree(ref)) return ref;
    }
    const all = [...candidates];
    const rested = all.filter(isRested);
    if (rested.length === 0) return all.reduce((a, b) => (restOf(b) > restOf(a) ? b : a));
    const free = rested.filter(isFree);
    return anyOf(free.length > 0 ? free : rested);
  }

  return (date, planned) => {
    catchUpTo(date);
    const candidates = neverShown.size > 0 ? neverShown : leftInCycle();
    const ref = choose(candidates, planned);
    candidates.delete(ref);
    lastTurn.set(ref, ++turn);
    picked.push({ date, ref, cycle });
    return { date, ref, cycle };
  };
}
