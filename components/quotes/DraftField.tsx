import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useText } from '@/hooks/useText';
import { useTextScale } from '@/hooks/useTextScale';
import type { DraftFault } from '@/lib/library/draft';
import { ErrorText } from '../ui/ErrorText';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

type Props = TextInputProps & { label: string; fault?: DraftFault; length?: number; limit: number };

/** The counter shows from this share of the limit. */
const NEAR_LIMIT = 0.8;

/** It has no `maxLength`, which would cut a paste silently. */
export function DraftField({ label, fault, length = 0, limit, ...rest }: Props): ReactElement {
  const t = useText();
  // It grows less than its text, to stay above the keyboard.
  const height = 100 + 32 * useTextScale();
  return (
    <View style={styles.box}>
      <View style={styles.caption}>
        <Text variant="small" tone="muted" style={styles.label}>
          {label}
        </Text>
        {length >= limit * NEAR_LIMIT && (
          <Text
            variant="small"
            tone={length > limit ? 'danger' : 'muted'}
          >{`${length} / ${limit}`}</Text>
        )}
      </View>
      <Field
        label={label}
        invalid={Boolean(fault)}
        style={rest.multiline && [styles.lines, { height }]}
        {...rest}
      />
      {fault && <ErrorText>{t(fault.key, { limit: fault.limit })}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 6, marginBottom: 8 },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  label: { flex: 1 },
  lines: { textAlignVertical: 'top' },
});
