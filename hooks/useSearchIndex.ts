import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { report } from '@/lib/report';
import { buildIndex, type IndexSources, type SearchIndex } from '@/lib/search/searchIndex';
import { useOwnQuotes } from '@/store/ownQuotes';
import { useSettings } from '@/store/settings';
import { useCredits } from './useCredits';

/** Built only while the screen is in view. After a change, the last index serves until the next is ready. */
export function useSearchIndex(): SearchIndex | undefined {
  const pack = useSettings((settings) => settings.pack);
  const ownQuotes = useOwnQuotes();
  const credits = useCredits();
  const sources = useMemo(
    () => credits && { pack, credits, ownQuotes },
    [pack, credits, ownQuotes],
  );
  const [built, setBuilt] = useState<{ sources: IndexSources; index: SearchIndex }>();
  const needed = useIsFocused() && built?.sources !== sources;

  useEffect(() => {
    if (!needed || !sources) return;
    const build = new AbortController();
    buildIndex(sources, build.signal).then(
      (index) => index && setBuilt({ sources, index }),
      report,
    );
    return () => build.abort();
  }, [needed, sources]);

  return built?.index;
}
