import type { ReactElement } from 'react';
import { Text, type ColorValue } from 'react-native';
import glyphs from '@/assets/generated/glyphs.json';
import { usePalette } from '@/hooks/usePalette';

/** To add one, list its Material Community name in constants/icons.json and run `npm install`. */
export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: ColorValue };

export function Icon({ name, size = 24, color }: Props): ReactElement {
  const { muted } = usePalette();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontFamily: 'Icons', fontSize: size, color: color ?? muted, userSelect: 'none' }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
