import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { QuoteRow } from './QuoteRow';

type Props = Pick<FlatListProps<string>, 'ListEmptyComponent' | 'ListHeaderComponent'> & {
  /** Quote refs, or other unique keys if `renderItem` is given. */
  keys: string[];
  renderItem?: FlatListProps<string>['renderItem'];
};

const keyOf = (key: string): string => key;
const plainRow = ({ item }: { item: string }): ReactElement => <QuoteRow quoteRef={item} />;

export function QuoteList({ keys, renderItem = plainRow, ...rest }: Props): ReactElement {
  const list = useRef<FlatList<string>>(null);
  useScrollToTop(list);
  return (
    <FlatList
      ref={list}
      data={keys}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={8}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 12, padding: 16, paddingTop: 4 },
});
