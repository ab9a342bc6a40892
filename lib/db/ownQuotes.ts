import { byOwnRef, ownRef, type OwnQuote, type OwnQuotes, type QuoteRef } from '../library/quotes';
import type { Database } from './connection';
import { deleteFavorite } from './favorites';
import { isDamaged, selectRows } from './selectRows';

/** All of them, or only those among `refs`. Newest first. */
export async function readOwnQuotes(db: Database, refs?: QuoteRef[]): Promise<OwnQuotes> {
  const among = refs ? "WHERE id IN (SELECT replace(value, 'user:', '') FROM json_each(?))" : '';
  const rows = await selectRows<[string, string, string | null, OwnQuote['topicId']]>(
    db,
    'user_quote',
    'id, text, author, topic_id',
    `${among} ORDER BY rowid DESC`,
    refs && [JSON.stringify(refs)],
  );
  return byOwnRef(rows.map(([id, text, author, topicId]) => ({ id, text, author, topicId })));
}

/** Picking needs no text, which is most of the table. */
export async function readOwnQuoteTopics(
  db: Database,
): Promise<Map<QuoteRef, Pick<OwnQuote, 'topicId'>>> {
  const rows = await selectRows<[string, OwnQuote['topicId']]>(
    db,
    'user_quote',
    'id, topic_id',
    'ORDER BY rowid',
  );
  return new Map(rows.map(([id, topicId]) => [ownRef(id), { topicId }]));
}

export async function writeOwnQuote(db: Database, quote: OwnQuote, instant: number): Promise<void> {
  await db.runAsync(
    `INSERT INTO user_quote VALUES (?1, ?2, ?3, ?4, ?5, ?5)
     ON CONFLICT (id) DO UPDATE SET text = ?2, author = ?3, topic_id = ?4, updated_at = ?5`,
    [quote.id, quote.text, quote.author, quote.topicId, instant],
  );
}

/** Its past picks stay, and read "Deleted quote". */
export async function deleteOwnQuote(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM user_quote WHERE id = ?', [id]);
  if (!isDamaged('favorite')) await deleteFavorite(db, ownRef(id));
}
