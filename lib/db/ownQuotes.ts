import type { LocalDate } from '../clock';
import { ownRef, type OwnQuote } from '../library/quotes';
import type { Database } from './connection';
import { deleteFavorite } from './favorites';
import { selectTuples } from './tuples';

/** Newest first. */
export async function readOwnQuotes(db: Database): Promise<OwnQuote[]> {
  const rows = await selectTuples<[string, string, string | null, OwnQuote['topicId']]>(
    db,
    'id, text, author, topic_id',
    'user_quote ORDER BY rowid DESC',
  );
  return rows.map(([id, text, author, topicId]) => ({ id, text, author, topicId }));
}

export function readOwnQuotesPickedSince(db: Database, date: LocalDate): Promise<OwnQuote[]> {
  return db.getAllAsync<OwnQuote>(
    `SELECT id, text, author, topic_id AS topicId FROM user_quote
     WHERE id IN (SELECT replace(quote_ref, 'user:', '') FROM daily_pick WHERE date >= ?)`,
    [date],
  );
}

export async function readOwnQuoteTopics(db: Database): Promise<Map<string, OwnQuote['topicId']>> {
  const rows = await selectTuples<[string, OwnQuote['topicId']]>(
    db,
    'id, topic_id',
    'user_quote ORDER BY rowid',
  );
  return new Map(rows.map(([id, topicId]) => [ownRef(id), topicId]));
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
  await deleteFavorite(db, ownRef(id));
}
