import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Text } from './Text';

/** The system turns the spinner, so it moves even while a long file keeps JavaScript busy. */
export function Spinner({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-label={label} color={usePalette().gold} />
      <Text tone="muted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: 48,
  },
  label: { flexShrink: 1 },
});
