import type { QuoteRef } from '../library/quotes';
import type { Database } from './connection';
import { selectRows } from './selectRows';

/** When each quote was favorited. */
export type Favorites = ReadonlyMap<QuoteRef, number>;

export async function readFavorites(db: Database): Promise<Favorites> {
  return new Map(await selectRows<[QuoteRef, number]>(db, 'favorite', 'quote_ref, created_at'));
}

export async function insertFavorite(
  db: Database,
  ref: QuoteRef,
  createdAt: number,
): Promise<void> {
  await db.runAsync('INSERT OR IGNORE INTO favorite VALUES (?, ?)', [ref, createdAt]);
}

export async function deleteFavorite(db: Database, ref: QuoteRef): Promise<void> {
  await db.runAsync('DELETE FROM favorite WHERE quote_ref = ?', [ref]);
}
