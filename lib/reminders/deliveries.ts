import type { LocalDate, WallTime } from '../clock';
import type { NotificationRecord } from '../db/scheduledNotifications';
import type { ScheduledNotification } from './types';

/** Longer than any change of zone can bring a wall-clock time round again. */
const REMEMBER_MS = 3 * 86_400_000;

export function occurrenceId(reminderId: string, day: LocalDate, time: WallTime): string {
  return `${reminderId}/${day}T${time}`;
}

/** Undefined for a notification that shows no quote. */
export const dayOfOccurrence = (id: string): LocalDate | undefined =>
  /\/([\d-]+)T[\d:]+$/.exec(id)?.[1];

/**
 * The notifications that have gone out. One that left the pending list before its time did so
 * before a change of clock or zone, unless the whole list is gone, which is a loss.
 */
export function findDelivered(
  records: NotificationRecord[],
  pending: ScheduledNotification[],
  instant: number,
): NotificationRecord[] {
  const pendingIds = new Set(pending.map(({ id }) => id));
  return records
    .filter(({ id }) => !pendingIds.has(id))
    .filter(({ delivered, dueAt }) => delivered || dueAt <= instant || pending.length > 0)
    .map((record) => ({ ...record, delivered: true }));
}

/** Near enough that it must not go out again. */
export const isRecent = ({ dueAt }: NotificationRecord, instant: number): boolean =>
  Math.abs(instant - dueAt) < REMEMBER_MS;
