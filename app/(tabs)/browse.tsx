import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { TopicStrip } from '@/components/search/TopicStrip';
import { useSearch } from '@/hooks/useSearch';
import { NO_FILTER, useSearchFilter } from '@/hooks/useSearchFilter';
import { useText } from '@/hooks/useText';
import { useSettings } from '@/store/settings';

export default function Browse(): ReactElement {
  const t = useText();
  const [filter, setFilter] = useSearchFilter();
  const { query, topicId, author } = filter;
  const authorName = useSettings(({ pack }) => author && (pack.authors[author] ?? author));
  const search = useSearch(filter);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen inTabs title={t('tabs.browse')}>
        <SearchField
          value={authorName ?? query}
          onChange={(typed) => setFilter({ query: typed, topicId })}
        />
        <TopicStrip
          chosen={topicId}
          resultsKey={search.key}
          onChange={(chosen) => setFilter({ ...filter, topicId: chosen })}
        />
        <SearchResults
          search={search}
          onAllTopics={() => setFilter({ ...filter, topicId: null })}
          onClear={() => setFilter(NO_FILTER)}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
