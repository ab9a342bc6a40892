import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { MAX_QUERY_LENGTH } from '@/lib/search/query';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

type Props = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: Props): ReactElement {
  const t = useText();
  const { muted } = usePalette();
  return (
    <View style={styles.box}>
      <Field
        testID="search-field"
        label={t('browse.search')}
        placeholder={t('browse.placeholder')}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        // One over the limit: a huge paste is not laid out, and still gets its message.
        maxLength={MAX_QUERY_LENGTH + 1}
        style={value ? styles.filled : undefined}
        value={value}
        onChangeText={onChange}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('browse.clearSearch')}
          color={muted}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: 16 },
  filled: { paddingRight: 48 },
  clear: { position: 'absolute', top: 0, bottom: 0, right: 2 },
});
