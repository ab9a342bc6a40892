import type { LocalDate } from '../clock';
import { PICK_STATUSES, type DayPick, type Showing } from '../picks/types';
import type { Database } from './connection';
import { selectRows } from './selectRows';

async function selectPicks(db: Database, clauses: string, params?: string[]): Promise<DayPick[]> {
  const rows = await selectRows<[LocalDate, string, number, number]>(
    db,
    'daily_pick',
    'date, quote_ref, cycle_no, status',
    clauses,
    params,
  );
  // By index: destructuring would start an iterator for each of thousands of rows.
  return rows.map((row) => ({
    date: row[0],
    ref: row[1],
    cycle: row[2],
    status: PICK_STATUSES[row[3]] ?? 'seen',
  }));
}

/** Oldest first. */
export const readPicks = (db: Database): Promise<DayPick[]> => selectPicks(db, 'ORDER BY date');

/**
 * Today's pick, if it holds whatever became of the days before it. A planned repeat does not:
 * should those days have gone unseen, their quotes come first.
 */
export async function readCertainPick(
  db: Database,
  today: LocalDate,
): Promise<DayPick | undefined> {
  const picks = selectPicks(
    db,
    `AS pick WHERE date = ?1 AND (
       status != 0
       OR (SELECT status FROM daily_pick WHERE date < ?1 ORDER BY date DESC LIMIT 1) != 0
       OR NOT EXISTS (
         SELECT 1 FROM daily_pick
         WHERE quote_ref = pick.quote_ref AND date != ?1 AND (date < ?1 OR status != 0)))`,
    [today],
  );
  const [[pick], replaced] = await Promise.all([picks, readReplacedPicks(db)]);
  const repeatsReplaced =
    pick?.status === 'planned' && replaced.some(({ ref }) => ref === pick.ref);
  return repeatsReplaced ? undefined : pick;
}

/** Whether the reader had a quote before this date, however long ago. */
export async function hasEarlierDay(db: Database, date: LocalDate): Promise<boolean> {
  return (await selectPicks(db, 'WHERE date < ? LIMIT 1', [date])).length > 0;
}

export async function deletePicks(db: Database, dates: LocalDate[]): Promise<void> {
  await db.runAsync('DELETE FROM daily_pick WHERE date IN (SELECT value FROM json_each(?))', [
    JSON.stringify(dates),
  ]);
}

export async function writePicks(db: Database, picks: DayPick[], instant: number): Promise<void> {
  await db.runAsync(
    `REPLACE INTO daily_pick
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ? FROM json_each(?)`,
    [
      instant,
      JSON.stringify(
        picks.map(({ date, ref, cycle, status }) => [
          date,
          ref,
          cycle,
          PICK_STATUSES.indexOf(status),
        ]),
      ),
    ],
  );
}

/** Quotes that were seen and then lost their date to another, as a hidden one does. */
export async function readReplacedPicks(db: Database): Promise<Showing[]> {
  const rows = await selectRows<[LocalDate, string, number]>(
    db,
    'replaced_pick',
    'date, quote_ref, cycle_no',
  );
  return rows.map(([date, ref, cycle]) => ({ date, ref, cycle }));
}

export async function insertReplacedPicks(db: Database, picks: Showing[]): Promise<void> {
  await db.runAsync(
    `INSERT OR IGNORE INTO replaced_pick
     SELECT value ->> 'date', value ->> 'ref', value ->> 'cycle' FROM json_each(?)`,
    [JSON.stringify(picks)],
  );
}

/** Gives these dates these quotes. A seen quote that loses its date still counts as seen. */
export async function overridePicks(
  db: Database,
  picks: DayPick[],
  instant: number,
): Promise<void> {
  await db.runAsync(
    `INSERT OR IGNORE INTO replaced_pick
     SELECT date, quote_ref, cycle_no FROM json_each(?) CROSS JOIN daily_pick ON date = value ->> 'date'
     WHERE status != 0 AND quote_ref != value ->> 'ref'`,
    [JSON.stringify(picks)],
  );
  await writePicks(db, picks, instant);
}
