import { useMemo } from 'react';
import { LIBRARY, type QuoteRef } from '@/lib/library/quotes';
import { useFavorites } from '@/store/favorites';
import { useOwnQuotes } from '@/store/ownQuotes';

/** Newest first. One from a newer library, as a backup may hold, stays stored but is not listed. */
export function useFavoriteRefs(): QuoteRef[] {
  const favorites = useFavorites();
  const ownQuotes = useOwnQuotes();
  return useMemo(
    () =>
      [...favorites]
        .filter(([ref]) => LIBRARY.has(ref) || ownQuotes.has(ref))
        .sort(([, a], [, b]) => b - a)
        .map(([ref]) => ref),
    [favorites, ownQuotes],
  );
}
