import { useMemo } from 'react';
import { searchQuotes, type SearchFilter, type SearchResult } from '@/lib/search/search';
import { useOwnQuotes } from '@/store/ownQuotes';
import { useDebounced } from './useDebounced';
import { useSearchIndex } from './useSearchIndex';

const DEBOUNCE_MS = 250;

export type Search = SearchResult &
  Pick<SearchFilter, 'topicId'> & {
    /** Changes with the filter that gave the result. */
    key: string;
  };

/** Typing waits for a pause. Clearing the field, or choosing a topic or author, does not. */
export function useSearch(typed: SearchFilter): Search {
  const ownQuotes = useOwnQuotes();
  const index = useSearchIndex();
  const { topicId } = typed;
  const { query, author } = useDebounced(typed, typed.query ? DEBOUNCE_MS : 0);
  return useMemo(() => {
    const filter = { query, author, topicId };
    return { ...searchQuotes(filter, ownQuotes, index), topicId, key: JSON.stringify(filter) };
  }, [query, author, topicId, ownQuotes, index]);
}
