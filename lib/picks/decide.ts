import { shiftDate, type LocalDate } from '../clock';
import type { QuoteRef } from '../library/quotes';
import type { Settings } from '../settings';
import { DAYS_PLANNED_AHEAD, planPicks } from './plan';
import { canShow, poolOf, type PoolInput } from './pool';
import { progressThrough, type Progress } from './progress';
import { lastLivedDay, markShownOutside, withUnsaved, type ShownOutside } from './seen';
import type { DayPick, Showing } from './types';

const DAYS_OF_HISTORY = 30;

/** All that is stored about the picks. */
export type PickState = PoolInput & {
  settings: Settings;
  picks: DayPick[];
  replaced: Showing[];
  plannedPool: string | undefined;
};

/** What Today and History show. */
export type DailyPicks = {
  today: LocalDate;
  todayPick: DayPick | undefined;
  /** From the first day of History to the last planned day, oldest first. */
  picks: ReadonlyMap<LocalDate, QuoteRef>;
  /** Null for a moment at launch, when only today's pick has been read. */
  progress: Progress | null;
};

export type Decision = {
  daily: DailyPicks;
  /** The picks that hold even if nothing can be written: those stored, and those already shown. */
  picksIfUnsaved: DailyPicks['picks'];
  dropped: LocalDate[];
  changed: DayPick[];
  replaced: Showing[];
  newPool: string | null;
};

/** The dates that History lists, newest first. */
export function pastDates({ picks, today }: DailyPicks): LocalDate[] {
  return [...picks.keys()].filter((date) => date < today).reverse();
}

/** Marks what was shown, plans what is to come, and says how that differs from what is stored. */
export function decidePicks(
  state: PickState,
  unsaved: DayPick[],
  outside: ShownOutside,
  today: LocalDate,
  random: () => number,
): Decision {
  const pool = poolOf(state);
  const poolKey = pool.join();
  const known = withUnsaved(state.picks, unsaved);
  const marked = markShownOutside(known.picks, today, outside, lastLivedDay(state.picks, today));
  // Days that were presumed seen on it, under a clock set forward, will now not be.
  const widgetRemoved = outside.widget.onPastDays && !outside.widget.placed;
  const plan = planPicks({
    today,
    picks: marked,
    replaced: [...state.replaced, ...known.replaced],
    pool,
    replan: (state.plannedPool ?? poolKey) !== poolKey || widgetRemoved,
    canShow: (ref) => canShow(ref, state),
    random,
  });
  // A placed widget is about to show today's quote, even one that has just been drawn.
  const picks = plan.picks.map((pick): DayPick =>
    outside.widget.placed && pick.date === today && pick.status !== 'seen'
      ? { ...pick, status: 'seen' }
      : pick,
  );
  const replaced = [...known.replaced, ...plan.replaced];

  const [first, last] = [shiftDate(today, -DAYS_OF_HISTORY), shiftDate(today, DAYS_PLANNED_AHEAD)];
  const inView = ({ date }: DayPick): boolean => date >= first && date <= last;
  const byDay = (list: DayPick[]): DailyPicks['picks'] =>
    new Map(list.map(({ date, ref }) => [date, ref]));

  const outdated = new Set(state.picks);
  const changed = picks.filter((pick) => !outdated.delete(pick));
  const stored = byDay(state.picks.filter(inView));
  const lasting = marked.filter(inView).filter(({ date, ref, status }) => {
    if (date < today) return status !== 'planned';
    return canShow(ref, state) && (status !== 'planned' || stored.get(date) === ref);
  });
  return {
    daily: {
      today,
      todayPick: picks.find(({ date }) => date === today),
      picks: byDay(picks.filter(inView)),
      progress: progressThrough(pool, picks, [...state.replaced, ...replaced], today),
    },
    picksIfUnsaved: byDay(lasting),
    dropped: [...outdated].map(({ date }) => date),
    changed,
    replaced,
    newPool: state.plannedPool === poolKey ? null : poolKey,
  };
}
