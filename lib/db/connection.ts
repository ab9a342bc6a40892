import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { now } from '../clock';
import { MIGRATIONS } from './schema';
import { damagedTables } from './selectRows';

export type Database = Pick<SQLiteDatabase, 'runAsync' | 'getFirstAsync' | 'getAllAsync'>;

class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

async function migrate(db: SQLiteDatabase): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  if (version === MIGRATIONS.length) return;
  const steps = MIGRATIONS.slice(version).map((migration) => migration(now().date));
  await db.withTransactionAsync(() =>
    db.execAsync(`${steps.join(';')}; PRAGMA user_version = ${MIGRATIONS.length}`),
  );
}

// Overlapping transactions on one handle are not atomic, so all work waits in one queue.
const enqueue = pLimit(1);
let handle: Promise<SQLiteDatabase> | undefined;
let migrated = false;

/** A failure to open is kept too: in a browser, a second try hides its cause. */
export function openDatabase(): Promise<SQLiteDatabase> {
  // Never closed, and never shared: on Android, collecting a second wrapper would close both.
  return (handle ??= openDatabaseAsync('daily-quotes.db', { useNewConnection: true }));
}

async function runTransaction<Result>(
  db: SQLiteDatabase,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const damagedBefore = damagedTables.getState();
  let result!: Result;
  try {
    await db.withTransactionAsync(async () => {
      result = await work(db);
    });
    return result;
  } catch (error) {
    // SQLite commits no transaction that has met a damaged page. The next try skips that table.
    if (damagedTables.getState() === damagedBefore) throw error;
    return runTransaction(db, work);
  }
}

/** Runs `work` alone and in one transaction, opening the database first if need be. */
export function transaction<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  return enqueue(async () => {
    const db = await openDatabase();
    if (!migrated) await migrate(db);
    migrated = true;
    return runTransaction(db, work);
  });
}

export type OpenProblem = 'newer' | 'otherTab' | 'unreadable';

export function openProblemOf(error: unknown): OpenProblem {
  if (error instanceof NewerDatabaseError) return 'newer';
  return /NoModificationAllowedError|Access Handle/.test(String(error)) ? 'otherTab' : 'unreadable';
}
