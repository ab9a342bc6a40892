import type { LocalDate } from '../clock';
import type { DayPick } from '../picks/plan';
import type { Database } from './connection';

/** Oldest first. Ten years of rows cross from SQLite far faster as one string. */
export async function readPicks(db: Database): Promise<DayPick[]> {
  const row = await db.getFirstAsync<{ lines: string | null }>(
    `SELECT group_concat(date || fixed || cycle_no || ' ' || quote_ref, char(10)) AS lines
     FROM (SELECT * FROM daily_pick ORDER BY date)`,
  );
  return (row?.lines?.split('\n') ?? []).map((line) => {
    const gap = line.indexOf(' ');
    return {
      date: line.slice(0, 10),
      fixed: line[10] === '1',
      cycle: +line.slice(11, gap),
      ref: line.slice(gap + 1),
    };
  });
}

export async function replacePicks(
  db: Database,
  dropped: DayPick[],
  added: DayPick[],
  instant: number,
): Promise<void> {
  await db.runAsync('DELETE FROM daily_pick WHERE date IN (SELECT value FROM json_each(?))', [
    JSON.stringify(dropped.map(({ date }) => date)),
  ]);
  await db.runAsync(
    `INSERT INTO daily_pick
     SELECT value ->> 'date', value ->> 'ref', value ->> 'cycle', value ->> 'fixed', ? FROM json_each(?)`,
    [instant, JSON.stringify(added)],
  );
}

/** The day on which the plan was last settled, and the pool that it was drawn from. */
export type PlanBasis = { date: LocalDate; pool: string };

export function readPlanBasis(db: Database): Promise<PlanBasis | null> {
  return db.getFirstAsync<PlanBasis>('SELECT date, pool FROM plan_basis');
}

export async function writePlanBasis(db: Database, { date, pool }: PlanBasis): Promise<void> {
  await db.runAsync('REPLACE INTO plan_basis VALUES (1, ?, ?)', [date, pool]);
}
