import type { DatedQuote, DatedRef } from '../backup/types';
import type { LocalDate } from '../clock';
import type { OwnQuote } from '../library/quotes';
import { PICK_STATUSES, type Showing } from '../picks/types';
import type { Database } from './connection';
import { selectRows } from './selectRows';

const REF_COLUMNS = { favorite: 'quote_ref', hidden: 'ref' };

type RefTable = keyof typeof REF_COLUMNS;

/** Oldest first. */
export async function readDatedQuotes(db: Database): Promise<DatedQuote[]> {
  const rows = await selectRows<
    [string, string, string | null, OwnQuote['topicId'], number, number]
  >(db, 'user_quote', 'id, text, author, topic_id, created_at, updated_at', 'ORDER BY rowid');
  return rows.map(([id, text, author, topicId, createdAt, updatedAt]) => ({
    id,
    text,
    author,
    topicId,
    createdAt,
    updatedAt,
  }));
}

/** In one statement. They become the newest, in this order, also those that were there before. */
export async function writeDatedQuotes(db: Database, quotes: DatedQuote[]): Promise<void> {
  await db.runAsync(
    `REPLACE INTO user_quote
     SELECT value ->> 'id', value ->> 'text', value ->> 'author', value ->> 'topicId',
       value ->> 'createdAt', value ->> 'updatedAt'
     FROM json_each(?)`,
    [JSON.stringify(quotes)],
  );
}

/** Oldest first. */
export async function readDatedRefs(db: Database, table: RefTable): Promise<DatedRef[]> {
  const columns = `${REF_COLUMNS[table]}, created_at`;
  const rows = await selectRows<[string, number]>(db, table, columns, 'ORDER BY rowid');
  return rows.map(([ref, createdAt]) => ({ ref, createdAt }));
}

export async function addDatedRefs(db: Database, table: RefTable, refs: DatedRef[]): Promise<void> {
  await db.runAsync(
    `INSERT OR IGNORE INTO ${table} SELECT value ->> 'ref', value ->> 'createdAt' FROM json_each(?)`,
    [JSON.stringify(refs)],
  );
}

/** One that is there already takes the new cycle. */
export async function writeReplacedPicks(db: Database, picks: Showing[]): Promise<void> {
  await db.runAsync(
    `REPLACE INTO replaced_pick
     SELECT value ->> 'date', value ->> 'ref', value ->> 'cycle' FROM json_each(?)`,
    [JSON.stringify(picks)],
  );
}

export async function deletePlannedPicks(db: Database, from: LocalDate): Promise<void> {
  await db.runAsync('DELETE FROM daily_pick WHERE date >= ? AND status = ?', [
    from,
    PICK_STATUSES.indexOf('planned'),
  ]);
}
