import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Search } from '@/hooks/useSearch';
import { useText } from '@/hooks/useText';
import type { SearchResult } from '@/lib/search/search';
import { QuoteList } from '../quotes/QuoteList';
import { Text } from '../ui/Text';
import { NoResults } from './NoResults';

type Props = { search: Search; onAllTopics: () => void; onClear: () => void };

function summaryOf({ kind, refs }: SearchResult, t: TFunction): string {
  if (kind === 'indexing') return t('browse.searching');
  if (kind === 'tooLong') return t('browse.tooLong');
  if (refs.length === 0) return t('browse.noMatch');
  return t(kind === 'closest' ? 'browse.closest' : 'browse.count', { count: refs.length });
}

export function SearchResults({ search, onAllTopics, onClear }: Props): ReactElement {
  const t = useText();
  const { kind, refs, topicId, key } = search;
  const summary = summaryOf(search, t);
  const topic =
    topicId && kind !== 'tooLong'
      ? t('browse.inTopic', { topic: t(`topics.${topicId}`) })
      : undefined;
  const status = topic ? `${summary} · ${topic}` : summary;
  useAnnouncement(status);

  if (refs.length === 0 && kind !== 'indexing') {
    return (
      <NoResults
        message={summary}
        detail={topic}
        onAllTopics={topic ? onAllTopics : undefined}
        onClear={onClear}
      />
    );
  }
  return (
    <QuoteList
      // A new list opens at the top.
      key={key}
      keys={refs}
      ListHeaderComponent={
        <Text
          testID="search-status"
          role="status"
          variant="small"
          tone={kind === 'closest' ? 'gold' : 'muted'}
          style={styles.status}
        >
          {status}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: 4 },
});
