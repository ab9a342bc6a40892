import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useCardStyle } from '@/hooks/useCardStyle';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { IMAGE_SIZES, type ImageShape } from '@/lib/share/shapes';
import { CardBackground } from '../quotes/CardBackground';
import { CreditText } from '../quotes/CardLines';
import { CardText } from '../quotes/CardText';

/** The image is designed as a card this wide, then scaled. */
const DESIGN_WIDTH = 360;
const MARGIN = 32;
/** The band above the words holds a quotation mark, and the one below the app's name. */
const BAND = 36;
/** A story's top and bottom are covered by the other app's controls. */
const LAYOUTS = { story: { clearEnds: 80, largest: 56 }, square: { clearEnds: 18, largest: 48 } };

type Props = {
  quote: Quote;
  shape: ImageShape;
  /** In points. */
  width: number;
  ref?: Ref<View>;
  /** Called once the words are drawn, and whole. */
  onFitted?: () => void;
};

export function ShareImage({ quote, shape, width, ref, onFitted }: Props): ReactElement {
  const t = useText();
  const { cardStyle, colors } = useCardStyle();
  const { clearEnds, largest } = LAYOUTS[shape];
  const unit = width / DESIGN_WIDTH;
  const height = (width * IMAGE_SIZES[shape].height) / IMAGE_SIZES[shape].width;
  const margins = { paddingHorizontal: MARGIN * unit, paddingVertical: clearEnds * unit };
  const ink = { color: colors.accent, textAlign: cardStyle.align };
  const band = { height: BAND * unit };

  return (
    <View ref={ref} collapsable={false} testID={`share-${shape}`} style={{ width, height }}>
      <CardBackground fullBleed colors={colors} style={margins}>
        <View style={band}>
          <Text
            allowFontScaling={false}
            style={[styles.mark, ink, { fontSize: 56 * unit, lineHeight: 68 * unit }]}
          >
            “
          </Text>
        </View>
        <CardText
          quote={quote}
          cardStyle={cardStyle}
          scale={unit}
          largest={largest}
          onFitted={onFitted}
        />
        <View style={[band, styles.label]}>
          <CreditText note size={9 * unit} style={ink}>
            {t('appName')}
          </CreditText>
        </View>
      </CardBackground>
    </View>
  );
}

const styles = StyleSheet.create({
  // The mark sits at the top of its line, whose empty part may hang over the words.
  mark: { position: 'absolute', left: 0, right: 0, fontFamily: 'PlayfairDisplay_400Regular' },
  label: { justifyContent: 'flex-end' },
});
