import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { cardStyleOf } from '@/constants/cardStyles';
import { useScheme } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { IMAGE_SIZES, type ImageShape } from '@/lib/share/shapes';
import { useSettings } from '@/store/settings';
import { CardBackground } from '../quotes/CardBackground';
import { CardText } from '../quotes/CardText';
import { Text } from '../ui/Text';

/** The image is designed as a card this wide, then scaled. */
const DESIGN_WIDTH = 360;
const MARGIN = 32;
/** A story's top and bottom are covered by the other app's controls. */
const CLEAR_ENDS = { story: 96, square: 48 };

type Props = {
  quote: Quote;
  shape: ImageShape;
  /** In points. */
  width: number;
  ref?: Ref<View>;
  /** Called once the words are small enough to be whole. */
  onFitted?: () => void;
};

export function ShareImage({ quote, shape, width, ref, onFitted }: Props): ReactElement {
  const t = useText();
  const cardStyle = cardStyleOf(useSettings((settings) => settings.cardStyleId));
  const colors = cardStyle[useScheme()];
  const [fit, setFit] = useState(1);
  const unit = width / DESIGN_WIDTH;
  const height = (width * IMAGE_SIZES[shape].height) / IMAGE_SIZES[shape].width;
  const room = height - 2 * CLEAR_ENDS[shape] * unit;

  function shrinkToFit({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // Text covers an area, so its height goes with the square of its size.
    if (layout.height > room) setFit(fit * Math.min(0.95, Math.sqrt(room / layout.height)));
    else onFitted?.();
  }

  return (
    <View ref={ref} collapsable={false} testID={`share-${shape}`} style={{ width, height }}>
      <CardBackground colors={colors} style={styles.image}>
        <View key={fit} style={{ paddingHorizontal: MARGIN * unit }} onLayout={shrinkToFit}>
          <CardText
            quote={{ text: quote.text, author: quote.author }}
            cardStyle={cardStyle}
            scale={unit * fit}
            creditScale={unit * Math.max(fit, 0.8)}
            allowFontScaling={false}
          />
        </View>
        <Text
          variant="tiny"
          scale={unit}
          allowFontScaling={false}
          centered
          style={[styles.label, { color: colors.accent, bottom: (CLEAR_ENDS[shape] - 30) * unit }]}
        >
          {t('appName')}
        </Text>
      </CardBackground>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { justifyContent: 'center', borderRadius: 0, borderWidth: 0 },
  label: { position: 'absolute', left: 0, right: 0 },
});
