import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import type { Palette } from '@/constants/colors';
import { needsSystemFont, type FontName } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { lineBreaks } from '@/lib/typesetting/lineBreaks';

type Variant = TextStyle & {
  fontFamily: FontName;
  fontSize: number;
  lineHeight: number;
  /** Large type grows less, so that a long word still fits a small screen. */
  maxScale?: number;
};

const VARIANTS = {
  title: { fontFamily: 'PlayfairDisplay_400Regular', fontSize: 28, lineHeight: 36, maxScale: 1.25 },
  heading: {
    fontFamily: 'PlayfairDisplay_400Regular',
    fontSize: 22,
    lineHeight: 30,
    maxScale: 1.45,
  },
  listQuote: { fontFamily: 'PlayfairDisplay_400Regular', fontSize: 17, lineHeight: 26 },
  author: {
    fontFamily: 'Inter_400Regular',
    fontSize: 13,
    lineHeight: 20,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 19 },
  tab: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: 'Inter_400Regular', fontSize: 10, lineHeight: 14 },
} satisfies Record<string, Variant>;

/** Hindi's marks rise above and hang below the line. */
const SYSTEM_LINE_HEIGHT = 1.55;

type Props = Omit<TextProps, 'children'> & {
  children: string;
  variant?: keyof typeof VARIANTS;
  tone?: keyof Palette;
  font?: FontName;
  /** Replaces the reader's and the system's text size, as an image or a fitted card needs. */
  scale?: number;
  /** Limits how far their text size enlarges this text. */
  maxScale?: number;
  centered?: boolean;
};

/** All of the app's text. A script that the bundled fonts lack gets the system's, untracked. */
export function Text({
  children,
  variant = 'body',
  tone = 'text',
  font,
  scale: fixedScale,
  maxScale,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const {
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing = 0,
    textTransform,
    maxScale: variantMaxScale = Infinity,
  }: Variant = VARIANTS[variant];
  const textScale = useTextScale();
  const scale = fixedScale ?? Math.min(textScale, maxScale ?? variantMaxScale);
  const inSystemFont = needsSystemFont(children);
  const breaks = inSystemFont || variant === 'listQuote' ? lineBreaks(children) : { children };
  const face: TextStyle = inSystemFont
    ? {
        lineHeight: Math.max(lineHeight, fontSize * SYSTEM_LINE_HEIGHT) * scale,
        fontWeight: variant === 'strong' ? '600' : '400',
      }
    : {
        fontFamily: font ?? fontFamily,
        lineHeight: lineHeight * scale,
        letterSpacing: letterSpacing * scale,
        textTransform,
      };
  const color = usePalette()[tone];
  return (
    <NativeText
      {...breaks}
      {...rest}
      // The scale already includes the system's.
      allowFontScaling={false}
      style={[
        breaks.style,
        face,
        { color, fontSize: fontSize * scale, maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
