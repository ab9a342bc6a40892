import type { LocalDate, Moment, WallTime } from '../clock';
import type { NotificationRecord } from '../db/scheduledNotifications';
import type { ScheduledNotification } from './types';

/** Longer than any change of zone can bring a wall-clock time round again. */
const REMEMBER_MS = 3 * 86_400_000;

export function occurrenceId(reminderId: string, day: LocalDate, time: WallTime): string {
  return `${reminderId}/${day}T${time}`;
}

const dayOfOccurrence = (id: string): LocalDate | undefined => /\/([\d-]+)T[\d:]+$/.exec(id)?.[1];

function notPending(
  records: NotificationRecord[],
  pending: ScheduledNotification[],
): NotificationRecord[] {
  const pendingIds = new Set(pending.map(({ id }) => id));
  return records.filter(({ id }) => !pendingIds.has(id));
}

/** The days whose quote a reminder has shown. */
export function deliveredDays(
  records: NotificationRecord[],
  pending: ScheduledNotification[],
  { instant, date: today }: Moment,
): Set<LocalDate> {
  return new Set(
    notPending(records, pending).flatMap(({ id, dueAt }) => {
      const day = dayOfOccurrence(id);
      return day && (dueAt <= instant || day < today) ? day : [];
    }),
  );
}

/**
 * The notifications that have gone out, less the old ones. One that left the pending list before
 * its time did so before the clock was set back, unless the whole list is gone, which is a loss.
 */
export function findDelivered(
  records: NotificationRecord[],
  pending: ScheduledNotification[],
  instant: number,
): NotificationRecord[] {
  return notPending(records, pending)
    .filter(({ dueAt }) => dueAt > instant - REMEMBER_MS)
    .filter(({ delivered, dueAt }) => delivered || dueAt <= instant || pending.length > 0)
    .map((record) => ({ ...record, delivered: true }));
}

/** Those that must not go out again. Any further ahead went out under a wrong clock. */
export function recentIds(delivered: NotificationRecord[], instant: number): Set<string> {
  return new Set(
    delivered.filter(({ dueAt }) => dueAt < instant + REMEMBER_MS).map(({ id }) => id),
  );
}
