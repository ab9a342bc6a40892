import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { CARD_STYLES, type CardStyle } from '@/constants/cardStyles';
import { COLUMN } from '@/constants/layout';
import { useScheme } from '@/hooks/usePalette';
import type { Quote } from '@/lib/library/quotes';
import { useSettings } from '@/store/settings';
import { CardBackground } from '../quotes/CardBackground';
import { CardText } from '../quotes/CardText';

const PREVIEW_SCALE = 0.75;
const SLIDES = [...CARD_STYLES];
// A first frame can be timed just before the start. An ease-out would then step backwards, past
// the end of the row, and the carousel would spring back instead of sliding.
const SLIDING = { duration: 260, easing: Easing.inOut(Easing.quad) };

type Props = { quote: Quote; index: number; onSwipe: (index: number) => void };

/** The quote in each card style, to swipe through. */
export function StyleCarousel({ quote, index, onSwipe }: Props): ReactElement {
  const window = useWindowDimensions();
  const scheme = useScheme();
  const scale = PREVIEW_SCALE * useSettings((settings) => settings.textScale);
  const width = Math.min(window.width, COLUMN.maxWidth);
  const height = Math.min(280, window.height * 0.36);
  const [firstIndex] = useState(index);
  const offset = useSharedValue(-index * width);

  // Not its scrollTo, which ignores a turn back to the slide that it is just leaving.
  useEffect(() => offset.set(withTiming(-index * width, SLIDING)), [offset, index, width]);

  const preview = ({ item: cardStyle }: { item: CardStyle }): ReactElement => (
    <CardBackground colors={cardStyle[scheme]} style={styles.preview}>
      <CardText
        quote={{ text: quote.text, author: quote.author }}
        cardStyle={cardStyle}
        scale={scale}
        maxLines={Math.max(1, Math.floor((height - 40) / (38 * scale)) - 1)}
        allowFontScaling={false}
      />
    </CardBackground>
  );

  return (
    <View aria-hidden style={styles.fullWidth}>
      <Carousel
        data={SLIDES}
        loop={false}
        scrollOffsetValue={offset}
        // Paging would spring back from a slow drag, however long.
        snapMode="nearest"
        snapMomentum={0.15}
        defaultIndex={firstIndex}
        renderWindowSize={5}
        layout={{ type: 'parallax', offset: 56, scale: 0.88, adjacentScale: 0.76 }}
        style={{ width, height }}
        onSnapToItem={onSwipe}
        onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10])}
        renderItem={preview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -16, marginVertical: -12 },
  preview: { justifyContent: 'center', padding: 20 },
});
