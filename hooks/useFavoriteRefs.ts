import { useMemo } from 'react';
import { LIBRARY, type QuoteRef } from '@/lib/library/quotes';
import { useFavorites } from '@/store/favorites';
import { useOwnQuotes } from '@/store/ownQuotes';

/** Newest first. One that has left the library stays stored, in case it returns, but is not listed. */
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
