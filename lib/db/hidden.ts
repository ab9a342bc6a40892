import type { Database } from './connection';
import { selectRows } from './selectRows';

/** "lib:<id>" or "author:<English name>" */
export type HiddenRef = string;

/** What the reader has taken out of the daily pick, newest first. */
export type Hidden = ReadonlySet<HiddenRef>;

export async function readHidden(db: Database): Promise<Hidden> {
  const rows = await selectRows<[HiddenRef]>(db, 'hidden', 'ref', 'ORDER BY rowid DESC');
  return new Set(rows.flat());
}

export async function insertHidden(db: Database, ref: HiddenRef, instant: number): Promise<void> {
  await db.runAsync('INSERT OR IGNORE INTO hidden VALUES (?, ?)', [ref, instant]);
}

export async function deleteHidden(db: Database, ref: HiddenRef): Promise<void> {
  await db.runAsync('DELETE FROM hidden WHERE ref = ?', [ref]);
}
