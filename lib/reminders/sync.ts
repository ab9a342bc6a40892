import { Platform } from 'react-native';
import { now } from '../clock';
import { transaction } from '../db/connection';
import { readReminders } from '../db/reminders';
import { isDamaged } from '../db/selectRows';
import type { DailyQuotes } from '../picks/dailyQuotes';
import { report } from '../report';
import { withTimeout } from '../withTimeout';
import { findDelivered, isRecent } from './deliveries';
import { DUE_WITHIN_MS, planNotifications, sameContent, type PlannedNotification } from './plan';
import { keepRecords, loadRecords } from './records';
import { scheduler } from './scheduler';
import { TEST_NOTIFICATION_ID } from './sendTest';
import type { Permission } from './types';

export type ReminderStatus = {
  access: Permission | 'failed';
  next?: PlannedNotification;
};

const CALL_TIMEOUT_MS = 5000;

export const inTime = <Result>(call: Promise<Result>): Promise<Result> =>
  withTimeout(call, CALL_TIMEOUT_MS);

let rearm = false;

/**
 * Has the next refresh set every Android alarm again. A force stop, or a change to the "Alarms &
 * reminders" grant, drops or delays alarms that are still listed as pending.
 */
export function rearmAtNextRefresh(): void {
  rearm = Platform.OS === 'android';
}

async function reconcileNotifications(daily: DailyQuotes): Promise<ReminderStatus> {
  const { t } = daily.pack;
  const access = await inTime(scheduler.readPermission());
  if (access === 'unsupported') return { access };

  const [reminders, records] = await Promise.all([transaction(readReminders), loadRecords()]);
  // What is pending is then all that is left of the reader's reminders.
  if (isDamaged('reminder')) return { access: 'failed' };

  const listed = await inTime(scheduler.listPending());
  const pending = listed.filter(({ id }) => id !== TEST_NOTIFICATION_ID);
  const moment = now();
  const rearming = rearm;
  const delivered = findDelivered(records, pending, moment.instant).filter((record) =>
    isRecent(record, moment.instant),
  );
  const wanted = planNotifications({
    moment,
    reminders: access === 'granted' ? reminders : [],
    daysAhead: scheduler.daysAhead,
    quotes: daily.quotes,
    pending,
    // iOS is never late, but skips a time that a journey east has passed over.
    overdueAreLost: rearming || Platform.OS === 'ios',
    deliveredIds: new Set(delivered.map(({ id }) => id)),
    t,
  });

  const wantedIds = new Set(wanted.map(({ id }) => id));
  const held = new Map(pending.filter(({ id }) => wantedIds.has(id)).map((one) => [one.id, one]));
  function saveRecords(): Promise<void> {
    const waiting = [...held.values()].map(({ id, date }) => ({
      id,
      dueAt: +date,
      delivered: false,
    }));
    return keepRecords([...delivered, ...waiting], daily.saved);
  }

  // Saved first, so that a cancelled notification never passes for a delivered one.
  await saveRecords();
  if (wanted.length === 0 && pending.length > 0) await inTime(scheduler.cancelAll());
  else for (const { id } of pending) if (!wantedIds.has(id)) await inTime(scheduler.cancel(id));

  try {
    for (const notification of wanted) {
      const { id, date, title, body, payload } = notification;
      const before = held.get(id);
      const unchanged = before && +before.date === +date && sameContent(before, notification);
      if (unchanged && (!rearming || +date <= moment.instant + DUE_WITHIN_MS)) continue;
      await inTime(scheduler.nameChannel(t('notification.channel')));
      await inTime(scheduler.schedule(id, date, title, body, payload));
      held.set(id, notification);
    }
  } finally {
    await saveRecords();
  }
  if (rearming) rearm = false;
  return { access, next: wanted.find(({ date }) => +date > moment.instant) };
}

/** Makes the system's pending list match the plan. A failure is reported, and shown in Settings. */
export function syncReminders(daily: DailyQuotes): Promise<ReminderStatus> {
  return reconcileNotifications(daily).catch((error: unknown) => {
    report(error);
    return { access: 'failed' };
  });
}
