import type { LocalDate } from '../clock';
import { byDate, type DayPick, type Showing } from './types';

/** A clock that has lost its setting shows a year before this. No reader's day lies there. */
const EARLIEST_REAL_DATE = '2020-01-01';

/** What the widget and the reminders have shown since the last refresh. */
export type ShownOutside = {
  widgetPlaced: boolean;
  /** A widget was placed on the days that have passed. */
  widgetOnPastDays: boolean;
  /** The last date, from today on, that a widget has shown. It can be tomorrow after a journey. */
  widgetThrough: LocalDate | null;
  reminderDays: ReadonlySet<LocalDate>;
};

/** Marks the picks that the widget or a reminder showed. Others are returned as they came. */
export function markShownOutside(
  picks: DayPick[],
  today: LocalDate,
  { widgetOnPastDays, widgetThrough, reminderDays }: ShownOutside,
  lastLivedDay: LocalDate,
): DayPick[] {
  return picks.map((pick) => {
    const { date, status } = pick;
    if (status === 'seen') return pick;
    if (date >= today) {
      const shown = reminderDays.has(date) || date <= (widgetThrough ?? '');
      return shown ? { ...pick, status: 'seen' } : pick;
    }
    const reallyPassed = status === 'planned' && date > lastLivedDay && date > EARLIEST_REAL_DATE;
    const shown = reallyPassed && (widgetOnPastDays || reminderDays.has(date));
    return shown ? { ...pick, status: 'presumed' } : pick;
  });
}

/**
 * The latest day, up to today, that is stored as shown. Days still planned before it were planned
 * under a clock that was set back, and have not really passed.
 */
export function lastLivedDay(stored: DayPick[], today: LocalDate): LocalDate {
  return stored.reduce(
    (latest, { date, status }) => (date <= today && status !== 'planned' ? date : latest),
    '',
  );
}

/** Lays picks that are not stored yet over the stored ones. A day that is stored as seen wins. */
export function withUnsaved(
  stored: DayPick[],
  unsaved: DayPick[],
): { picks: DayPick[]; replaced: Showing[] } {
  if (unsaved.length === 0) return { picks: stored, replaced: [] };
  const picks = new Map(stored.map((pick) => [pick.date, pick]));
  const replaced: Showing[] = [];
  for (const pick of unsaved) {
    const before = picks.get(pick.date);
    const confirms = before?.status === 'presumed' && before.ref === pick.ref;
    if (!before || before.status === 'planned' || (confirms && pick.status === 'seen'))
      picks.set(pick.date, pick);
    else if (before.ref !== pick.ref && pick.status !== 'planned') replaced.push(pick);
  }
  return { picks: [...picks.values()].sort(byDate), replaced };
}
