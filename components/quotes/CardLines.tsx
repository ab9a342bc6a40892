import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { needsSystemFont, type FontName } from '@/constants/typography';
import { faceFor } from '@/lib/typesetting/face';
import { CREDIT, type Setting } from '@/lib/typesetting/fit';
import { lineBreaks } from '@/lib/typesetting/lineBreaks';

/** Browsers balance no more lines than six, and the count is an estimate. */
const MOST_BALANCED_LINES = 5;

type Props = Omit<TextProps, 'children'> & { children: string };

/** A quote or its English line. `setting` already holds the reader's and the system's text size. */
export function QuoteText({
  children,
  font,
  setting: { fontSize, lineHeight, lines, hyphenate },
  style,
  ...rest
}: Props & { font: FontName; setting: Setting }): ReactElement {
  const breaks = lineBreaks(children, { balance: lines <= MOST_BALANCED_LINES, hyphenate });
  return (
    <Text
      allowFontScaling={false}
      {...breaks}
      {...rest}
      style={[breaks.style, faceFor(children, font), { fontSize, lineHeight }, style]}
    />
  );
}

/** The author in spaced capitals or, with `note`, a plain line such as the work. */
export function CreditText({
  children,
  size,
  note,
  style,
  ...rest
}: Props & { size: number; note?: boolean }): ReactElement {
  const breaks = lineBreaks(children, { balance: true });
  const capitals: TextStyle = { letterSpacing: CREDIT.tracking * size, textTransform: 'uppercase' };
  return (
    <Text
      allowFontScaling={false}
      {...breaks}
      {...rest}
      style={[
        breaks.style,
        faceFor(children, note ? 'Inter_400Regular' : 'Inter_600SemiBold'),
        { fontSize: size, lineHeight: size * CREDIT.lineHeight },
        !note && !needsSystemFont(children) && capitals,
        style,
      ]}
    />
  );
}
