import type { Database } from './connection';
import { selectRows } from './selectRows';

/** A notification that was handed to the system. The system forgets it once it is delivered. */
export type NotificationRecord = { id: string; dueAt: number; delivered: boolean };

export async function readNotificationRecords(db: Database): Promise<NotificationRecord[]> {
  const rows = await selectRows<[string, number, number]>(
    db,
    'scheduled_notification',
    'id, due_at, delivered',
  );
  return rows.map(([id, dueAt, delivered]) => ({ id, dueAt, delivered: delivered === 1 }));
}

export async function writeNotificationRecords(
  db: Database,
  records: NotificationRecord[],
): Promise<void> {
  await db.runAsync('DELETE FROM scheduled_notification');
  await db.runAsync(
    `INSERT INTO scheduled_notification
     SELECT value ->> 'id', value ->> 'dueAt', value ->> 'delivered' FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}
