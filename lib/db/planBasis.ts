import type { LocalDate } from '../clock';
import type { Database } from './connection';
import { selectRows } from './selectRows';

/** The pool that the planned days were drawn from, joined by commas. */
export async function readPlannedPool(db: Database): Promise<string | undefined> {
  return (await selectRows<[string]>(db, 'plan_basis', 'pool'))[0]?.[0];
}

export async function writePlannedPool(db: Database, date: LocalDate, pool: string): Promise<void> {
  await db.runAsync('REPLACE INTO plan_basis VALUES (1, ?, ?)', [date, pool]);
}

/** How things stood at the last refresh, which tells what the widget has shown since. */
export type LastRefresh = { zone: string; widgetPlaced: boolean };

export async function readLastRefresh(db: Database): Promise<LastRefresh | undefined> {
  const [row] = await selectRows<[string, number]>(db, 'last_refresh', 'zone, widget_placed');
  return row && { zone: row[0], widgetPlaced: row[1] === 1 };
}

export async function writeLastRefresh(db: Database, last: LastRefresh): Promise<void> {
  await db.runAsync('REPLACE INTO last_refresh VALUES (1, ?, ?)', [last.zone, last.widgetPlaced]);
}
