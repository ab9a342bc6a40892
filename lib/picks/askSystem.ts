import { widgetHost } from '@/widgets/host';
import { wallClockAt, type Moment } from '../clock';
import type { LastRefresh } from '../db/planBasis';
import type { NotificationRecord } from '../db/scheduledNotifications';
import { deliveredDays } from '../reminders/deliveries';
import { scheduler } from '../reminders/scheduler';
import { report } from '../report';
import { withTimeout } from '../withTimeout';
import type { ShownOutside } from './seen';

/** Today waits for the answers at midnight, so not for long. */
const ANSWER_WITHIN_MS = 2000;

const ask = <Answer>(question: Promise<Answer>): Promise<Answer | void> =>
  withTimeout(question, ANSWER_WITHIN_MS).catch(report);

/** Asks the system what the widget and the reminders have shown. Never rejects. */
export async function askWhatWasShown(
  moment: Moment,
  last: LastRefresh | undefined,
  records: NotificationRecord[],
): Promise<ShownOutside> {
  const [placed, pending] = await Promise.all([
    widgetHost.isAvailable && ask(widgetHost.isPlaced()),
    records.length > 0 ? ask(scheduler.listPending()) : [],
  ]);
  const wasPlaced = last?.widgetPlaced ?? false;
  const widgetPlaced = placed ?? wasPlaced;
  const reminderDays = deliveredDays(records, pending ?? [], moment);
  if (widgetHost.runsAppCode) {
    const widgetThrough = widgetPlaced ? moment.date : null;
    return { widgetPlaced, widgetOnPastDays: wasPlaced, widgetThrough, reminderDays };
  }
  // Such a widget comes and goes unannounced, and turns at the midnights of the zone it was fed in.
  const mayHaveShown = wasPlaced || widgetPlaced;
  const reached = wallClockAt(moment.instant, last?.zone ?? moment.zone).date;
  const through = reached > moment.date ? reached : moment.date;
  return {
    widgetPlaced,
    widgetOnPastDays: mayHaveShown,
    widgetThrough: mayHaveShown ? through : null,
    reminderDays,
  };
}
