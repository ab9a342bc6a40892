import type { WallTime } from '../clock';
import type { Reminder } from '../db/reminders';

export const MAX_REMINDERS = 3;
export const MORNING: WallTime = '08:00';
const SUGGESTED_TIMES: WallTime[] = [MORNING, '12:00', '20:00'];

export type ReminderError = 'invalidTime' | 'duplicate' | 'full';

/** Why the reminder cannot be saved beside the others, if it cannot. */
export function validateReminder(
  { id, time }: Pick<Reminder, 'id' | 'time'>,
  saved: Reminder[],
): ReminderError | null {
  const others = saved.filter((other) => other.id !== id);
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) return 'invalidTime';
  if (others.some((other) => other.time === time)) return 'duplicate';
  return others.length >= MAX_REMINDERS ? 'full' : null;
}

export function suggestTime(saved: Reminder[]): WallTime {
  return SUGGESTED_TIMES.find((time) => saved.every((other) => other.time !== time)) ?? MORNING;
}
