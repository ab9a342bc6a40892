import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { WallTime } from '@/lib/clock';
import { transaction, type Database } from '@/lib/db/connection';
import { deleteReminder, readReminders, writeReminder, type Reminder } from '@/lib/db/reminders';
import { refresh } from '@/lib/refresh';
import { refusalOf } from '@/lib/reminders/rules';
import { scheduler } from '@/lib/reminders/scheduler';
import { report } from '@/lib/report';
import { showMessage } from './overlays';
import { saving } from './saving';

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
  void refresh();
}

/** Prompts only if the system has no answer yet. */
export async function askPermission(): Promise<boolean> {
  const granted = (await scheduler.requestPermission().catch(report)) === 'granted';
  useReminders.setState({ refused: !granted });
  void refresh();
  return granted;
}

export function saveReminder(reminder: Reminder): Promise<boolean> {
  return saving(async () => {
    const refusal = refusalOf(reminder, useReminders.getState().reminders);
    if (!refusal) return applyChange((db) => writeReminder(db, reminder));
    showMessage(`reminders.${refusal}`);
    return false;
  });
}

export async function addReminder(time: WallTime): Promise<boolean> {
  return saveReminder({ id: randomUUID(), time, enabled: await askPermission() });
}

export async function switchReminder(reminder: Reminder, enabled: boolean): Promise<void> {
  if (!enabled || (await askPermission())) await saveReminder({ ...reminder, enabled });
}

export function removeReminder(id: string): Promise<boolean> {
  return saving(() => applyChange((db) => deleteReminder(db, id)));
}
