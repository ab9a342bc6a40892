import type { WallTime } from '../clock';
import type { Database } from './connection';
import { selectRows } from './selectRows';

export type Reminder = { id: string; time: WallTime; enabled: boolean };

/** Earliest first. */
export async function readReminders(db: Database): Promise<Reminder[]> {
  const rows = await selectRows<[string, WallTime, number]>(
    db,
    'reminder',
    'id, time, enabled',
    'ORDER BY time',
  );
  return rows.map(([id, time, enabled]) => ({ id, time, enabled: enabled === 1 }));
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
