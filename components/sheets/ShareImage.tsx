import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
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
const LABEL = { size: 9, margin: 14 };
/** A story's top and bottom are covered by the other app's controls. */
const CLEAR_ENDS = { story: { top: 96, bottom: 72 }, square: { top: 28, bottom: 18 } };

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
  const { top, bottom } = CLEAR_ENDS[shape];
  const unit = width / DESIGN_WIDTH;
  const height = (width * IMAGE_SIZES[shape].height) / IMAGE_SIZES[shape].width;
  const margins = {
    paddingHorizontal: MARGIN * unit,
    paddingTop: top * unit,
    paddingBottom: bottom * unit,
  };
  const label = {
    color: colors.accent,
    textAlign: cardStyle.align,
    marginTop: LABEL.margin * unit,
  };

  return (
    <View ref={ref} collapsable={false} testID={`share-${shape}`} style={{ width, height }}>
      <CardBackground fullBleed colors={colors} style={margins}>
        <CardText marked quote={quote} cardStyle={cardStyle} scale={unit} onFitted={onFitted} />
        <CreditText note size={LABEL.size * unit} style={label}>
          {t('appName')}
        </CreditText>
      </CardBackground>
    </View>
  );
}
