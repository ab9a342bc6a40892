import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { TopicChips } from '@/components/quotes/TopicChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Field } from '@/components/ui/Field';
import { useSearch } from '@/hooks/useSearch';
import { useText } from '@/hooks/useText';
import type { SearchFilter } from '@/lib/library/search';

const NO_FILTER: SearchFilter = { query: '', topicId: null };

export default function Browse(): ReactElement {
  const t = useText();
  const [filter, setFilter] = useState(NO_FILTER);
  const found = useSearch(filter);
  const clear = { label: t('browse.clear'), onPress: () => setFilter(NO_FILTER) };

  return (
    <Screen inTabs title={t('tabs.browse')}>
      <Field
        testID="search-field"
        label={t('browse.search')}
        placeholder={t('browse.search')}
        inputMode="search"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        style={styles.field}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
      >
        <TopicChips
          style={styles.chips}
          chosen={[filter.topicId]}
          onPress={(id) => setFilter({ ...filter, topicId: id === filter.topicId ? null : id })}
        />
      </ScrollView>
      <QuoteList
        key={found[0]}
        keys={found}
        ListEmptyComponent={
          <EmptyState icon="magnify" message={t('browse.noMatch')} action={clear} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: 16 },
  strip: { flexGrow: 0, flexShrink: 0, marginVertical: 8 },
  chips: { flexWrap: 'nowrap', paddingHorizontal: 16 },
});
