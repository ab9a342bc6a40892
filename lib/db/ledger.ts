import type { Database } from './connection';

/** A notification that was handed to the system. The system forgets it once it is delivered. */
export type LedgerEntry = { id: string; dueAt: number; delivered: boolean };

export async function readLedger(db: Database): Promise<LedgerEntry[]> {
  const rows = await db.getAllAsync<{ id: string; dueAt: number; delivered: number }>(
    'SELECT id, due_at AS dueAt, delivered FROM scheduled_notification',
  );
  return rows.map((row) => ({ ...row, delivered: row.delivered === 1 }));
}

export async function writeLedger(db: Database, entries: LedgerEntry[]): Promise<void> {
  await db.runAsync('DELETE FROM scheduled_notification');
  await db.runAsync(
    `INSERT INTO scheduled_notification
     SELECT value ->> 'id', value ->> 'dueAt', value ->> 'delivered' FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}
