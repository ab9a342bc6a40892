import type { LocalDate } from '../clock';
import type { QuoteRef } from '../library/quotes';
import type { DayPick, Showing } from './types';

export type Progress = { seen: number; total: number };

/**
 * How much of the pool the reader has seen, today's quote included: ever, until that is all of it,
 * and after that in this cycle.
 */
export function progressThrough(
  pool: QuoteRef[],
  picks: DayPick[],
  replaced: Showing[],
  today: LocalDate,
): Progress {
  const countSeen = (showings: Showing[]): number => {
    const seen = new Set(showings.map(({ ref }) => ref));
    return pool.filter((ref) => seen.has(ref)).length;
  };
  const todays = picks.find(({ date }) => date === today);
  const others = replaced.concat(
    picks.filter(({ date, status }) =>
      date < today ? status !== 'planned' : date > today && status === 'seen',
    ),
  );
  const shown = todays ? [...others, todays] : others;
  const firstPass = countSeen(others) < pool.length;
  return {
    seen: countSeen(firstPass ? shown : shown.filter(({ cycle }) => cycle === todays?.cycle)),
    total: pool.length,
  };
}
