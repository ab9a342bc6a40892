import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Touchable, type TouchableProps } from './Touchable';
import { Text } from './Text';

const TONES = { main: 'onButton', plain: 'text', danger: 'danger' } as const;

type Props = TouchableProps & {
  label: string;
  kind?: keyof typeof TONES;
  /** Limits how far the label grows, where room is short. */
  maxScale?: number;
};

export function Button({ label, kind = 'main', maxScale, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const look =
    kind === 'main'
      ? { minHeight: 56, backgroundColor: palette.button }
      : { minHeight: 48, borderWidth: 1, borderColor: palette.border };
  return (
    <Touchable style={[styles.pill, look, style]} {...rest}>
      <Text variant="strong" tone={TONES[kind]} maxScale={maxScale} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 28, paddingHorizontal: 24, paddingVertical: 8 },
});
