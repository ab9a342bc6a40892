import type { TFunction } from 'i18next';
import { instantOf, shiftDate, type LocalDate, type Moment, type WallTime } from '../clock';
import type { Reminder } from '../db/reminders';
import type { Quote } from '../library/quotes';
import { notificationBody } from './body';
import { dayOfOccurrence, occurrenceId } from './deliveries';
import type { ScheduledNotification } from './types';

/** iOS keeps 64 pending. This leaves room for the last notice and a test. */
const MAX_OCCURRENCES = 60;
/** A pending notification this near its time counts as due: replacing it could lose it. */
export const DUE_WITHIN_MS = 10_000;
/** Android delivers an inexact alarm within an hour or so. */
const STALE_AFTER_MS = 2 * 3_600_000;

export type NotificationPlanInput = {
  moment: Moment;
  reminders: Reminder[];
  daysAhead: number;
  quotes: ReadonlyMap<LocalDate, Quote>;
  pending: ScheduledNotification[];
  /** The system will not deliver what is past its time and still pending. */
  overdueAreLost: boolean;
  deliveredIds: ReadonlySet<string>;
  t: TFunction;
};

export type PlannedNotification = ScheduledNotification & { day: LocalDate; time: WallTime };

type Content = Pick<ScheduledNotification, 'title' | 'body' | 'payload'>;

export function contentOf(day: LocalDate, quote: Quote, t: TFunction): Content {
  return {
    title: t('notification.title'),
    body: notificationBody(quote),
    payload: { date: day, quoteRef: quote.ref },
  };
}

export const sameContent = (a: Content, b: Content): boolean =>
  a.title === b.title && a.body === b.body && a.payload?.quoteRef === b.payload?.quoteRef;

/** Every notification that should be pending now, earliest first. */
export function planNotifications(input: NotificationPlanInput): PlannedNotification[] {
  const { moment, quotes, deliveredIds, t } = input;
  const enabled = input.reminders.filter((reminder) => reminder.enabled);
  const perReminder = Math.min(input.daysAhead, Math.floor(MAX_OCCURRENCES / enabled.length));
  const pendingById = new Map(input.pending.map((pending) => [pending.id, pending]));
  const daysReached = new Set([...deliveredIds].map(dayOfOccurrence));
  const yesterday = shiftDate(moment.date, -1);
  const soon = moment.instant + DUE_WITHIN_MS;

  /** Null if its time has gone by. One still pending goes out late, if its day is not over. */
  function dueAt(wanted: Omit<PlannedNotification, 'date'>): number | null {
    const instant = instantOf(wanted.day, wanted.time, moment.zone);
    if (instant > soon) return instant;
    const pending = pendingById.get(wanted.id);
    if (!pending) return instant > moment.instant ? soon : null;
    const due = pending.date.getTime();
    // Reminders that the system has held back for hours add nothing to one that got through.
    if (due < moment.instant - STALE_AFTER_MS) {
      if (daysReached.has(wanted.day)) return null;
      daysReached.add(wanted.day);
    }
    const lost = input.overdueAreLost && due < moment.instant - DUE_WITHIN_MS;
    if (due <= soon && !lost && sameContent(pending, wanted)) return due;
    return wanted.day >= moment.date ? soon : null;
  }

  function occurrencesOf({ id: reminderId, time }: Reminder): PlannedNotification[] {
    const occurrences: PlannedNotification[] = [];
    for (const [day, quote] of quotes) {
      const id = occurrenceId(reminderId, day, time);
      if (day < yesterday || deliveredIds.has(id)) continue;
      const wanted = { id, day, time, ...contentOf(day, quote, t) };
      const instant = dueAt(wanted);
      if (instant !== null) occurrences.push({ ...wanted, date: new Date(instant) });
      if (occurrences.length === perReminder) break;
    }
    return occurrences;
  }

  const planned = enabled.flatMap(occurrencesOf).sort((a, b) => +a.date - +b.date);
  const final = planned.at(-1);
  if (!final) return [];

  const day = shiftDate(final.day, 1);
  const lastNotice = {
    id: `last-notice/${day}`,
    day,
    time: final.time,
    date: new Date(instantOf(day, final.time, moment.zone)),
    title: t('notification.lastTitle'),
    body: t('notification.lastBody'),
  };
  return [...planned, lastNotice];
}
