import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useText } from '@/hooks/useText';
import type { DraftFault } from '@/lib/library/draft';
import { ErrorText } from '../ui/ErrorText';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';

type Props = TextInputProps & { label: string; fault?: DraftFault };

/** It has no `maxLength`, which would cut a paste silently. */
export function DraftField({ label, fault, ...rest }: Props): ReactElement {
  const t = useText();
  return (
    <View style={styles.box}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Field
        label={label}
        invalid={Boolean(fault)}
        style={rest.multiline && styles.lines}
        {...rest}
      />
      {fault && <ErrorText>{t(fault.key, { limit: fault.limit })}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 6, marginBottom: 8 },
  lines: { height: 132, textAlignVertical: 'top' },
});
