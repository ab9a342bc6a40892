import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { needsSystemFont } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { usePanelStyle } from './Panel';

type Props = TextInputProps & { label: string; invalid?: boolean };

const FONT_SIZE = 16;

export function Field({ label, invalid, style, ...rest }: Props): ReactElement {
  const { text, muted, gold, danger } = usePalette();
  const fontSize = FONT_SIZE * useTextScale();
  const fontFamily = needsSystemFont(rest.value || (rest.placeholder ?? ''))
    ? undefined
    : 'Inter_400Regular';
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={muted}
      selectionColor={gold}
      style={[
        usePanelStyle(),
        styles.field,
        { color: text, fontFamily, fontSize },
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
  },
});
