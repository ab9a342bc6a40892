import { widgetHost } from '@/widgets/host';
import { wallClockAt, type Moment } from '../clock';
import { transaction } from '../db/connection';
import type { LastRefresh } from '../db/planBasis';
import { readNotificationRecords } from '../db/scheduledNotifications';
import { dayOfOccurrence, findDelivered } from '../reminders/deliveries';
import { scheduler } from '../reminders/scheduler';
import { report } from '../report';
import { withTimeout } from '../withTimeout';
import type { ShownByReminders, ShownByWidget } from './seen';

/** Today waits for the answers at midnight, so not for long. */
const ANSWER_WITHIN_MS = 2000;

const ask = <Answer>(question: Promise<Answer>): Promise<Answer | void> =>
  withTimeout(question, ANSWER_WITHIN_MS).catch(report);

export async function askWhatWidgetShowed(
  { instant, zone, date: today }: Moment,
  last: LastRefresh | undefined,
): Promise<ShownByWidget> {
  const wasPlaced = last?.widgetPlaced ?? false;
  const placed = widgetHost.isAvailable && ((await ask(widgetHost.isPlaced())) ?? wasPlaced);
  if (widgetHost.runsAppCode)
    return { placed, onPastDays: wasPlaced, through: placed ? today : null };

  // Such a widget comes and goes unannounced, and turns at the midnights of the zone it was fed in.
  const mayHaveShown = wasPlaced || placed;
  const reached = wallClockAt(instant, last?.zone ?? zone).date;
  const through = reached > today ? reached : today;
  return { placed, onPastDays: mayHaveShown, through: mayHaveShown ? through : null };
}

export async function askWhatRemindersShowed({ instant }: Moment): Promise<ShownByReminders> {
  const days: ShownByReminders = new Map();
  const before = await transaction(readNotificationRecords);
  if (before.length === 0) return days;
  const pending = (await ask(scheduler.listPending())) ?? [];
  // Read again, because one that was cancelled meanwhile is not pending either.
  const stillThere = new Set((await transaction(readNotificationRecords)).map(({ id }) => id));
  for (const { id, dueAt } of findDelivered(before, pending, instant)) {
    const day = stillThere.has(id) && dayOfOccurrence(id);
    if (day && days.get(day) !== 'seen') days.set(day, dueAt <= instant ? 'seen' : 'presumed');
  }
  return days;
}
