import { shiftDate, type LocalDate } from '../clock';
import type { QuoteRef } from '../library/quotes';
import { createPicker } from './picker';
import { byDate, type DayPick, type Showing } from './types';

export const DAYS_PLANNED_AHEAD = 30;

export type PlanInput = {
  today: LocalDate;
  /** Every pick, oldest first, with the days that were shown already marked. */
  picks: DayPick[];
  /** Seen quotes that no longer have a date of their own. */
  replaced: Showing[];
  pool: QuoteRef[];
  /** The days ahead are drawn afresh. */
  replan: boolean;
  /** False for a quote that was deleted or hidden. */
  canShow: (ref: QuoteRef) => boolean;
  random: () => number;
};

export type Plan = {
  /** Every pick, oldest first. One that needs no change is the object that came in. */
  picks: DayPick[];
  /** Seen quotes that have just lost their date. */
  replaced: Showing[];
};

/** Drops the days that passed unseen, and fills today and the days ahead. See docs/picking.md. */
export function planPicks(input: PlanInput): Plan {
  const { today, picks, pool, replan, canShow, random } = input;
  const dates = Array.from({ length: DAYS_PLANNED_AHEAD + 1 }, (_, day) => shiftDate(today, day));
  const [tomorrow, lastDay] = [dates[1]!, dates.at(-1)!];
  const daysWereSkipped = picks.some(({ date, status }) => date < today && status === 'planned');
  const nextSeenDay = picks.find(({ date, status }) => date > today && status === 'seen')?.date;

  // Tomorrow may have been seen already, before a journey west.
  const isWithdrawn = ({ date, ref }: DayPick): boolean =>
    date >= today && date <= tomorrow && !canShow(ref);

  function stands(pick: DayPick): boolean {
    const { date, status } = pick;
    if (isWithdrawn(pick)) return false;
    if (status === 'planned') return date === today && !daysWereSkipped;
    // Presumed days just ahead were jumped over by a clock that has since been corrected.
    const jumpedOver = date > today && date <= lastDay && date < (nextSeenDay ?? date);
    return !(status === 'presumed' && jumpedOver && replan);
  }

  const [standing, beyond, replaced]: [DayPick[], DayPick[], DayPick[]] = [[], [], []];
  const planned = new Map<LocalDate, DayPick>();
  for (const pick of picks) {
    if (stands(pick)) standing.push(pick);
    else if (isWithdrawn(pick) && pick.status !== 'planned') replaced.push(pick);
    // If the clock is wrong now, the widget or a reminder may really have shown these.
    else if (pick.date > lastDay) beyond.push(pick);
    else if (pick.date === today || (pick.date > today && !replan)) planned.set(pick.date, pick);
  }
  if (pool.length === 0) return { picks: [...standing, ...beyond].sort(byDate), replaced };

  const pickFor = createPicker({
    shown: [...input.replaced, ...replaced, ...standing].sort(byDate),
    pool,
    reserved: new Set([...planned.values(), ...beyond].map(({ ref }) => ref)),
    random,
  });
  const taken = new Set(standing.filter(({ date }) => date >= today).map(({ date }) => date));
  const filled = dates
    .filter((date) => !taken.has(date))
    .map((date): DayPick => {
      const before = planned.get(date);
      const pick = pickFor(date, before?.ref);
      const same = before?.ref === pick.ref && before.cycle === pick.cycle;
      return same ? before : { ...pick, status: 'planned' };
    });
  return { picks: [...standing, ...filled, ...beyond].sort(byDate), replaced };
}
