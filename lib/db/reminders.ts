import type { WallTime } from '../clock';
import type { Database } from './connection';

export type Reminder = { id: string; time: WallTime; enabled: boolean };

/** Earliest first. */
export async function readReminders(db: Database): Promise<Reminder[]> {
  const rows = await db.getAllAsync<{ id: string; time: WallTime; enabled: number }>(
    'SELECT id, time, enabled FROM reminder ORDER BY time',
  );
  return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
}

export async function writeReminder(db: Database, { id, time, enabled }: Reminder): Promise<void> {
  await db.runAsync(
    'INSERT INTO reminder VALUES (?1, ?2, ?3) ON CONFLICT (id) DO UPDATE SET time = ?2, enabled = ?3',
    [id, time, enabled],
  );
}

export async function deleteReminder(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM reminder WHERE id = ?', [id]);
}
