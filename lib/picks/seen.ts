import type { LocalDate } from '../clock';
import { byDate, type DayPick, type Showing } from './types';

/** A clock that has lost its setting shows a year before this. No reader's day lies there. */
const EARLIEST_REAL_DATE = '2020-01-01';

export type ShownByWidget = {
  placed: boolean;
  /** Whether one was there on the days that have passed since the last refresh. */
  onPastDays: boolean;
  /** The last date, from today on, that it has shown. That can be tomorrow, after a journey. */
  through: LocalDate | null;
};

/** The days whose reminder has gone out: "presumed" where a clock set forward brought it early. */
export type ShownByReminders = Map<LocalDate, 'seen' | 'presumed'>;

export type ShownOutside = { widget: ShownByWidget; reminders: ShownByReminders };

/** Marks the picks that the widget or a reminder showed. Others are returned as they came. */
export function markShownOutside(
  picks: DayPick[],
  today: LocalDate,
  { widget, reminders }: ShownOutside,
  lastLived: LocalDate,
): DayPick[] {
  function statusOf({ date, status }: DayPick): DayPick['status'] {
    if (status === 'seen') return status;
    if (date >= today)
      return date <= (widget.through ?? '') ? 'seen' : (reminders.get(date) ?? status);
    const reallyPassed = date > lastLived && date > EARLIEST_REAL_DATE;
    return reallyPassed && (widget.onPastDays || reminders.has(date)) ? 'presumed' : status;
  }
  return picks.map((pick) => {
    const status = statusOf(pick);
    return status === pick.status ? pick : { ...pick, status };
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
