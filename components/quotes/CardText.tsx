import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { CardStyle } from '@/constants/cardStyles';
import { useScheme } from '@/hooks/usePalette';
import type { Quote } from '@/lib/library/quotes';
import { fitToBox, magnify, type Room } from '@/lib/typesetting/fit';
import { CreditText, QuoteText } from './CardLines';

/** The largest size at a `scale` of 1. */
const LARGEST = 38;

type Props = {
  quote: Pick<Quote, 'text' | 'author'>;
  cardStyle: CardStyle;
  /** The card's size against a phone's screen. */
  scale: number;
  /** For a picture, where a short line may be larger than on a screen. */
  largest?: number;
  /** Called once the words are drawn, and whole. */
  onFitted?: () => void;
  /** Unused: the words are always whole. */
  maxLines?: number;
};

/** A quote and its author, sized to fill the box that they are in: for previews and images. */
export function CardText({
  quote,
  cardStyle,
  scale,
  largest = LARGEST,
  onFitted,
}: Props): ReactElement {
  const colors = cardStyle[useScheme()];
  const textAlign = cardStyle.align;
  const [box, setBox] = useState<Room>();
  // Below 1 only if the estimate was too low, as for a script that it does not know.
  const [correction, setCorrection] = useState(1);

  function check({ nativeEvent: { layout } }: LayoutChangeEvent, { height }: Room): void {
    if (layout.height > height + 1) setCorrection(correction * 0.9);
    else onFitted?.();
  }

  function words(room: Room): ReactElement {
    const unit = scale * correction;
    const unscaled = { width: room.width / scale, height: room.height / scale };
    const type = magnify(fitToBox(quote, cardStyle.fontFamily, unscaled, largest), unit);
    return (
      <View
        key={unit}
        style={[styles.words, { gap: type.gap }]}
        onLayout={(event) => check(event, room)}
      >
        <QuoteText
          font={cardStyle.fontFamily}
          setting={type.quote}
          style={{ color: colors.text, textAlign }}
        >
          {quote.text}
        </QuoteText>
        <CreditText size={type.creditSize} style={{ color: colors.accent, textAlign }}>
          {quote.author}
        </CreditText>
      </View>
    );
  }

  return (
    <View style={styles.box} onLayout={({ nativeEvent: { layout } }) => setBox(layout)}>
      {box && box.height > 0 && words(box)}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  // Out of the flow, so that the words take their full height and cannot stretch the box.
  words: { position: 'absolute', left: 0, right: 0 },
});
