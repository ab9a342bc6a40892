import { shiftDate, type LocalDate } from '../clock';
import type { QuoteRef } from '../library/quotes';
import { createDealer } from './dealer';

export const DAYS_PLANNED_AHEAD = 30;

/** `fixed` means that the app has seen this date as today. */
export type DayPick = { date: LocalDate; ref: QuoteRef; cycle: number; fixed: boolean };

export type PlanInput = {
  today: LocalDate;
  /** Every stored pick, oldest first. */
  picks: DayPick[];
  pool: QuoteRef[];
  exists: (ref: QuoteRef) => boolean;
  /** The planned days no longer hold: the pool has changed, or the date has gone back. */
  replan: boolean;
  random: () => number;
};

/** The picks from today on, oldest first. A pick that needs no change is returned as it came. */
export function planPicks({ today, picks, pool, exists, replan, random }: PlanInput): DayPick[] {
  const dates = Array.from({ length: DAYS_PLANNED_AHEAD + 1 }, (_, day) => shiftDate(today, day));
  const stored = picks.filter(({ date, ref }) => date >= today && exists(ref));
  const storedByDate = new Map(stored.map((pick) => [pick.date, pick]));

  // A planned pick was drawn knowing all before it, so none after a gap can stay.
  const firstGap = dates.find((date) => !storedByDate.has(date)) ?? shiftDate(today, dates.length);
  const kept = stored
    .filter(({ date, fixed }) => fixed || date === today || (!replan && date < firstGap))
    .map((pick) => (pick.date === today && !pick.fixed ? { ...pick, fixed: true } : pick));

  const keptDates = new Set(kept.map(({ date }) => date));
  const openDates = dates.filter((date) => !keptDates.has(date));
  if (pool.length === 0 || openDates.length === 0) return kept;

  const deal = createDealer([...picks.filter(({ date }) => date < today), ...kept], pool, random);
  const dealt = openDates.map((date) => ({ date, ...deal(date), fixed: date === today }));
  return [...kept, ...dealt].sort((a, b) => (a.date < b.date ? -1 : 1));
}
