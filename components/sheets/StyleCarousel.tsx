import { useEffect, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { CARD_STYLES, type CardStyle } from '@/constants/cardStyles';
import { COLUMN } from '@/constants/layout';
import { useScheme } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { Quote } from '@/lib/library/quotes';
import { CardBackground } from '../quotes/CardBackground';
import { CardText } from '../quotes/CardText';

const PREVIEW_SCALE = 0.75;
/** The height of a preview with three lines and its author, at scale 1. */
const THREE_LINES_HEIGHT = 230;
const SLIDES = [...CARD_STYLES];
// A first frame can be timed just before the start. An ease-out would then step backwards, past
// the end of the row, and the carousel would spring back instead of sliding.
const SLIDING = { duration: 260, easing: Easing.inOut(Easing.quad) };

/** After a swipe the index follows the slides. Otherwise the slides follow the index. */
export type Slide = { index: number; swiped: boolean };

type Props = { quote: Quote; slide: Slide; setSlide: Dispatch<SetStateAction<Slide>> };

/** The quote in each card style, to swipe through. */
export function StyleCarousel({ quote, slide, setSlide }: Props): ReactElement {
  const { index, swiped } = slide;
  const window = useWindowDimensions();
  const scheme = useScheme();
  const textScale = useTextScale();
  const width = Math.min(window.width, COLUMN.maxWidth);
  // Larger text leaves less room above the controls.
  const height = Math.max(150, Math.min(280, window.height - 250 - 100 * textScale));
  const scale = Math.min(PREVIEW_SCALE * textScale, height / THREE_LINES_HEIGHT);
  const [firstIndex] = useState(index);
  const offset = useSharedValue(-index * width);

  // The carousel's own scrollTo ignores a quick turn back to the slide that it is leaving.
  useEffect(() => {
    if (!swiped) offset.set(withTiming(-index * width, SLIDING));
  }, [offset, index, swiped, width]);

  // Its onSnapToItem comes only once the slide has settled, well after it is in view.
  function followSwipe(progress: number): void {
    const inView = Math.round(progress);
    setSlide((now) => (now.swiped && now.index !== inView ? { ...now, index: inView } : now));
  }

  const preview = ({ item: cardStyle }: { item: CardStyle }): ReactElement => (
    <CardBackground colors={cardStyle[scheme]} style={styles.preview}>
      <CardText quote={quote} cardStyle={cardStyle} scale={scale} />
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
        onScrollStart={() => setSlide((now) => ({ ...now, swiped: true }))}
        onProgressChange={followSwipe}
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
