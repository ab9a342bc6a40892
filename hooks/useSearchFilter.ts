import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import type { SearchFilter } from '@/lib/search/search';

export const NO_FILTER: SearchFilter = { query: '', topicId: null };

type Params = { author?: string };

/** Browse's filter. Arriving with the `author` param replaces it with that author. */
export function useSearchFilter(): [SearchFilter, (filter: SearchFilter) => void] {
  const navigation = useNavigation<{ setParams: (params: Params) => void }>();
  const { author } = useLocalSearchParams<Params>();
  const [filter, setFilter] = useState(NO_FILTER);
  const [lastAuthor, setLastAuthor] = useState<string>();

  if (author !== lastAuthor) {
    setLastAuthor(author);
    if (author) setFilter({ ...NO_FILTER, author: String(author) });
  }
  // Cleared once used, so that the next tap on the same author is a change too.
  useEffect(() => {
    if (author) navigation.setParams({ author: undefined });
  }, [author, navigation]);

  return [filter, setFilter];
}
