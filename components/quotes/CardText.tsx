import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CardStyle } from '@/constants/cardStyles';
import { needsSystemFont, TYPEFACES, type Typeface } from '@/constants/typography';
import { useScheme } from '@/hooks/usePalette';
import type { Quote } from '@/lib/library/quotes';
import { Text } from '../ui/Text';

type Props = {
  quote: Pick<Quote, 'text' | 'author' | 'original' | 'work'>;
  cardStyle: CardStyle;
  scale: number;
  /** For the author, where the quote alone is shrunk to fit. */
  creditScale?: number;
  /** Ends the quote in an ellipsis after this many lines. */
  maxLines?: number;
  /** False for an image, which the system's text size must not change. */
  allowFontScaling?: boolean;
  testIDs?: { text: string; original: string };
};

/** A card's words: the quote, its English original and its credit. */
export function CardText({
  quote,
  cardStyle,
  scale,
  creditScale = scale,
  maxLines,
  allowFontScaling,
  testIDs,
}: Props): ReactElement {
  const { text, accent } = cardStyle[useScheme()];
  const { sizeFactor = 1 }: Typeface = TYPEFACES[cardStyle.fontFamily];
  const textAlign = cardStyle.align;
  const common = { scale, allowFontScaling };
  // The factor evens out the letters; the lines stay as far apart in every style.
  const size = !needsSystemFont(quote.text) && { fontSize: 24 * scale * sizeFactor };
  return (
    <View style={{ gap: 20 * scale }}>
      <Text
        {...common}
        variant="quote"
        font={cardStyle.fontFamily}
        numberOfLines={maxLines}
        testID={testIDs?.text}
        style={[{ color: text, textAlign }, size]}
      >
        {quote.text}
      </Text>
      {quote.original ? (
        <Text
          {...common}
          variant="original"
          accessibilityLanguage="en"
          testID={testIDs?.original}
          style={{ color: text, textAlign }}
        >
          {quote.original}
        </Text>
      ) : null}
      <View>
        <Text
          {...common}
          scale={creditScale}
          variant="author"
          numberOfLines={maxLines && 1}
          style={{ color: accent, textAlign }}
        >
          {quote.author}
        </Text>
        {quote.work ? (
          <Text {...common} variant="small" style={{ color: accent, textAlign }}>
            {quote.work}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
