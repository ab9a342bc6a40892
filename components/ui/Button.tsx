import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

const TONES = { main: 'onButton', plain: 'text', danger: 'danger' } as const;

type Props = TappableProps & { label: string; kind?: keyof typeof TONES };

export function Button({ label, kind = 'main', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const look =
    kind === 'main'
      ? { minHeight: 56, backgroundColor: palette.button }
      : { minHeight: 48, borderWidth: 1, borderColor: palette.border };
  return (
    <Tappable style={[styles.pill, look, style]} {...rest}>
      <Words variant="strong" tone={TONES[kind]} centered>
        {label}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: 28, paddingHorizontal: 24, paddingVertical: 8 },
});
