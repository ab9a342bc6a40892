import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { usePanelStyle } from './Panel';

type Props = TextInputProps & { label: string; invalid?: boolean };

/** In the system font, since the reader may type any script. */
export function Field({ label, invalid, style, ...rest }: Props): ReactElement {
  const { text, muted, gold, danger } = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={muted}
      selectionColor={gold}
      style={[
        usePanelStyle(),
        styles.field,
        { color: text },
        invalid && { borderColor: danger },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    borderRadius: 14,
    paddingHorizontal: 16,
    paddingVertical: 12,
    fontSize: 16,
  },
});
