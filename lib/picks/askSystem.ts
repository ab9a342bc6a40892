import { widgetHost } from '@/widgets/host';
import { wallClockAt, type Moment } from '../clock';
import type { LastRefresh } from '../db/planBasis';
import { dayOfOccurrence, findDelivered } from '../reminders/deliveries';
import { loadRecords } from '../reminders/records';
import { scheduler } from '../reminders/scheduler';
import { report } from '../report';
import { withTimeout } from '../withTimeout';
import type { ShownByReminders, ShownByWidget } from './seen';

/** Today waits for the answers at midnight, so not for long. */
const ANSWER_WITHIN_MS = 2000;

const WIDEST_ZONE_GAP_MS = 26 * 3_600_000;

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
  const before = await loadRecords();
  if (before.length === 0) return days;
  const pending = (await ask(scheduler.listPending())) ?? [];
  // Read again, because one that was cancelled meanwhile is not pending either.
  const stillThere = new Set((await loadRecords()).map(({ id }) => id));
  const delivered = findDelivered(before, pending, instant);
  // A journey east brings a reminder early too, but only by so much.
  const clockWasAhead = delivered.some(({ dueAt }) => dueAt > instant + WIDEST_ZONE_GAP_MS);
  for (const { id, dueAt } of delivered) {
    const day = stillThere.has(id) && dayOfOccurrence(id);
    if (day && days.get(day) !== 'seen')
      days.set(day, clockWasAhead && dueAt > instant ? 'presumed' : 'seen');
  }
  return days;
}
