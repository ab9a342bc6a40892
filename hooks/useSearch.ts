import { useMemo } from 'react';
import type { QuoteRef } from '@/lib/library/quotes';
import { searchQuotes, type SearchFilter } from '@/lib/library/search';
import { useOwnQuotes } from '@/store/ownQuotes';
import { useSettings } from '@/store/settings';
import { useDebounced } from './useDebounced';

const DEBOUNCE_MS = 250;

export function useSearch({ query: typed, topicId }: SearchFilter): QuoteRef[] {
  const pack = useSettings((settings) => settings.pack);
  const ownQuotes = useOwnQuotes();
  const paused = useDebounced(typed, DEBOUNCE_MS);
  const query = typed ? paused : '';
  return useMemo(
    () => searchQuotes({ query, topicId }, pack, ownQuotes),
    [query, topicId, pack, ownQuotes],
  );
}
