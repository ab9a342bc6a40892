import { create } from 'zustand';
import { transaction } from '@/lib/db/connection';
import { deleteFavorite, insertFavorite, type Favorites } from '@/lib/db/favorites';
import type { QuoteRef } from '@/lib/library/quotes';
import { showMessage } from './overlays';
import { save } from './save';

export const useFavorites = create<Favorites>(() => new Map());

export function forgetFavorite(ref: QuoteRef): void {
  const favorites = new Map(useFavorites.getState());
  favorites.delete(ref);
  useFavorites.setState(favorites, true);
}

/** Later than every other favorite, so that a clock set back cannot reorder them. */
function newestStamp(favorites: Favorites): number {
  return [...favorites.values()].reduce((newest, stamp) => Math.max(newest, stamp + 1), Date.now());
}

/** Does nothing to a quote that is a favorite already. */
export function favorite(ref: QuoteRef, formerStamp?: number): Promise<boolean> {
  return save(async () => {
    const favorites = useFavorites.getState();
    if (favorites.has(ref)) return;
    const stamp = formerStamp ?? newestStamp(favorites);
    await transaction((db) => insertFavorite(db, ref, stamp));
    useFavorites.setState(new Map(favorites).set(ref, stamp), true);
  });
}

export function unfavorite(ref: QuoteRef): Promise<boolean> {
  return save(async () => {
    await transaction((db) => deleteFavorite(db, ref));
    forgetFavorite(ref);
  });
}

export async function unfavoriteWithUndo(ref: QuoteRef): Promise<boolean> {
  const stamp = useFavorites.getState().get(ref);
  const removed = stamp !== undefined && (await unfavorite(ref));
  if (removed) showMessage('favorites.removed', () => void favorite(ref, stamp));
  return removed;
}
