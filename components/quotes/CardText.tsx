import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';
import type { CardStyle } from '@/constants/cardStyles';
import { useScheme } from '@/hooks/usePalette';
import type { Quote } from '@/lib/library/quotes';
import { fitToBox, magnify, type Room } from '@/lib/typesetting/fit';
import { CreditText, QuoteText } from './CardLines';

/** The quotation mark sits at the top of its line, whose empty part hangs over the words. */
const MARK = { height: 42, fontSize: 60, lineHeight: 72 };

type Props = {
  quote: Pick<Quote, 'text' | 'author'>;
  cardStyle: CardStyle;
  /** The card's size against a phone's screen. */
  scale: number;
  /** Opens with a large quotation mark. */
  marked?: boolean;
  /** Called once the words are drawn, and whole. */
  onFitted?: () => void;
};

/** A quote and its author, sized to the box that they are in: for previews and images. */
export function CardText({ quote, cardStyle, scale, marked, onFitted }: Props): ReactElement {
  const colors = cardStyle[useScheme()];
  const accent = { color: colors.accent, textAlign: cardStyle.align };
  const [box, setBox] = useState<Room>();
  // Below 1 only if the estimate was too low, as for a script that it does not know.
  const [correction, setCorrection] = useState(1);
  const unit = scale * correction;

  function words({ width, height }: Room): ReactElement {
    const room = { width: width / scale, height: height / scale - (marked ? MARK.height : 0) };
    const type = magnify(fitToBox(quote, cardStyle.fontFamily, room), unit);
    const markSize = { fontSize: MARK.fontSize * unit, lineHeight: MARK.lineHeight * unit };

    function check({ nativeEvent }: LayoutChangeEvent): void {
      if (nativeEvent.layout.height > height + 1) setCorrection(correction * 0.9);
      else onFitted?.();
    }

    return (
      <View
        key={unit}
        style={[styles.floating, marked && { paddingTop: MARK.height * unit }]}
        onLayout={check}
      >
        {marked && (
          <Text allowFontScaling={false} style={[styles.floating, styles.mark, accent, markSize]}>
            “
          </Text>
        )}
        <QuoteText
          font={cardStyle.fontFamily}
          setting={type.quote}
          style={[accent, { color: colors.text }]}
        >
          {quote.text}
        </QuoteText>
        <CreditText size={type.creditSize} style={[accent, { marginTop: type.gap }]}>
          {quote.author}
        </CreditText>
      </View>
    );
  }

  return (
    <View style={styles.box} onLayout={({ nativeEvent: { layout } }) => setBox(layout)}>
      {box && box.width > 0 && box.height > 0 && words(box)}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  // Out of the flow, so that the words take their full height and cannot stretch the box.
  floating: { position: 'absolute', left: 0, right: 0 },
  mark: { top: 0, fontFamily: 'PlayfairDisplay_400Regular' },
});
