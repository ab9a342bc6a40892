import { transaction } from '../db/connection';
import {
  readNotificationRecords,
  writeNotificationRecords,
  type NotificationRecord,
} from '../db/scheduledNotifications';
import { report } from '../report';

/** Newer than the stored ones, as on a full disk. */
let unsaved: NotificationRecord[] | undefined;

const keyOf = (records: NotificationRecord[]): string =>
  records
    .map(({ id, dueAt, delivered }) => [id, dueAt, delivered].join())
    .sort()
    .join();

/** What has been handed to the system. */
export function loadRecords(): Promise<NotificationRecord[]> {
  return transaction(async (db) => unsaved ?? readNotificationRecords(db));
}

/** Until the picks are saved, the stored records stay: they are the only trace of the days seen. */
export async function keepRecords(
  records: NotificationRecord[],
  picksSaved: boolean,
): Promise<void> {
  unsaved = records;
  if (!picksSaved) return;
  await transaction(async (db) => {
    if (keyOf(await readNotificationRecords(db)) !== keyOf(records))
      await writeNotificationRecords(db, records);
  }).then(() => (unsaved = undefined), report);
}
