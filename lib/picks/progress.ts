import type { QuoteRef } from '../library/quotes';
import type { DayPick } from './plan';

export type Progress = { seen: number; total: number };

/** How much of the pool the reader has seen: ever, until that is all of it; then in this cycle. */
export function progressThrough(
  pool: QuoteRef[],
  earlier: DayPick[],
  today: DayPick | undefined,
): Progress {
  const countSeen = (picks: DayPick[]): number => {
    const seen = new Set(picks.map(({ ref }) => ref));
    return pool.filter((ref) => seen.has(ref)).length;
  };
  const shown = today ? [...earlier, today] : earlier;
  const firstPass = countSeen(earlier) < pool.length;
  return {
    seen: countSeen(firstPass ? shown : shown.filter(({ cycle }) => cycle === today?.cycle)),
    total: pool.length,
  };
}
