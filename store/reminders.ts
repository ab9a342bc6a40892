import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { WallTime } from '@/lib/clock';
import { transaction, type Database } from '@/lib/db/connection';
import { deleteReminder, readReminders, writeReminder, type Reminder } from '@/lib/db/reminders';
import { findQuote } from '@/lib/library/quotes';
import { refresh, refreshState } from '@/lib/refresh';
import { validateReminder } from '@/lib/reminders/rules';
import { scheduler } from '@/lib/reminders/scheduler';
import { sendTestNotification } from '@/lib/reminders/sendTest';
import { inTime } from '@/lib/reminders/sync';
import { report } from '@/lib/report';
import { showMessage } from './overlays';
import { useOwnQuotes } from './ownQuotes';
import { save } from './save';
import { markSeen } from './seen';
import { useSettings } from './settings';

/** `refused` is whether the reader said no to the latest prompt; Android may still ask again. */
export const useReminders = create<{ reminders: Reminder[]; refused: boolean }>(() => ({
  reminders: [],
  refused: false,
}));

async function applyChange(write: (db: Database) => Promise<void>): Promise<void> {
  const reminders = await transaction(async (db) => {
    await write(db);
    return readReminders(db);
  });
  useReminders.setState({ reminders });
}

/** Prompts only if the system has no answer yet. */
export async function askPermission(): Promise<boolean> {
  const answer = await inTime(
    scheduler.nameChannel(useSettings.getState().pack.t('notification.channel')),
  )
    .then(() => scheduler.requestPermission())
    .catch(report);
  useReminders.setState({ refused: answer !== 'granted' });
  void refresh();
  return answer === 'granted';
}

export function saveReminder(reminder: Reminder): Promise<boolean> {
  return save(async () => {
    const error = validateReminder(reminder, useReminders.getState().reminders);
    if (!error) return applyChange((db) => writeReminder(db, reminder));
    showMessage(`reminders.${error}`);
    return false;
  });
}

/** It is on whatever the prompt's answer, so that it starts once notifications are allowed. */
export async function switchReminder(reminder: Reminder, enabled: boolean): Promise<boolean> {
  if (enabled) await askPermission();
  return saveReminder({ ...reminder, enabled });
}

export function addReminder(time: WallTime): Promise<boolean> {
  return switchReminder({ id: randomUUID(), time, enabled: true }, true);
}

export function removeReminder(id: string): Promise<boolean> {
  return save(() => applyChange((db) => deleteReminder(db, id)));
}

export async function removeReminderWithUndo(reminder: Reminder): Promise<void> {
  if (await removeReminder(reminder.id))
    showMessage('reminders.removed', () => void saveReminder(reminder));
}

export async function sendTestReminder(): Promise<void> {
  const pick = refreshState.getState().daily?.todayPick;
  const { pack } = useSettings.getState();
  const quote = pick && findQuote(pick.ref, pack, useOwnQuotes.getState());
  if (!quote) return showMessage('today.emptyTitle');
  if (!(await askPermission())) return;
  try {
    await inTime(sendTestNotification(pick.date, quote, pack.t));
    markSeen(pick);
    showMessage('reminders.testSent');
  } catch (error) {
    report(error);
    showMessage('reminders.failed');
  }
}
