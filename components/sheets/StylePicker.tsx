import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { CARD_STYLES, cardStyleOf, type CardStyle } from '@/constants/cardStyles';
import { useScheme } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { closeSheet } from '@/store/overlays';
import { changeSettings, useSettings } from '@/store/settings';
import { CardBackground } from '../quotes/CardBackground';
import { CardText } from '../quotes/CardText';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Toggle } from '../ui/Toggle';
import { Words } from '../ui/Words';
import { Sheet, SHEET_MAX_WIDTH } from './Sheet';

const PREVIEW_SCALE = 0.75;
const SLIDES = [...CARD_STYLES];

function Preview({
  quote,
  cardStyle,
  height,
}: {
  quote: Quote;
  cardStyle: CardStyle;
  height: number;
}): ReactElement {
  const scale = PREVIEW_SCALE * useSettings((settings) => settings.textScale);
  const maxLines = Math.max(1, Math.floor((height - 40) / (38 * scale)) - 1);
  return (
    <CardBackground colors={cardStyle[useScheme()]} style={styles.preview}>
      <CardText
        quote={{ text: quote.text, author: quote.author }}
        cardStyle={cardStyle}
        scale={scale}
        maxLines={maxLines}
        allowFontScaling={false}
      />
    </CardBackground>
  );
}

export function StylePicker({ quote }: { quote: Quote }): ReactElement {
  const t = useText();
  const window = useWindowDimensions();
  const { cardStyleId, widgetStyleId } = useSettings();
  const [opening] = useState({ index: SLIDES.indexOf(cardStyleOf(cardStyleId)), widgetStyleId });
  const [index, setIndex] = useState(opening.index);
  // The arrows start the carousel afresh at a slide, since it drops a scroll asked for as it opens.
  const [start, setStart] = useState({ index, count: 0 });
  const { id } = SLIDES[index] ?? CARD_STYLES[0];
  const size = {
    width: Math.min(window.width, SHEET_MAX_WIDTH),
    height: Math.min(280, window.height * 0.36),
  };

  function turnTo(next: number): void {
    setIndex(next);
    setStart({ index: next, count: start.count + 1 });
  }

  // The widget always has a style: switched off, it goes back to its former one, else to another.
  function switchWidgetStyle(on: boolean): void {
    const former = [opening.widgetStyleId, cardStyleId, 1, 2].find((other) => other !== id);
    void changeSettings({ widgetStyleId: on ? id : former });
  }

  async function apply(): Promise<void> {
    if (await changeSettings({ cardStyleId: id })) closeSheet();
  }

  return (
    <Sheet title={t('style.title')}>
      <View aria-hidden style={styles.fullWidth}>
        <Carousel
          key={start.count}
          data={SLIDES}
          loop={false}
          // Paging would spring back from a slow drag, however long.
          snapMode="nearest"
          snapMomentum={0.15}
          defaultIndex={start.index}
          renderWindowSize={5}
          layout={{ type: 'parallax', offset: 56, scale: 0.88, adjacentScale: 0.76 }}
          style={size}
          onSnapToItem={setIndex}
          onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10])}
          renderItem={({ item }) => <Preview quote={quote} cardStyle={item} height={size.height} />}
        />
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t('style.previous')}
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <View aria-live="polite">
          <Words variant="strong" centered>
            {t(`style.names.${id}` as 'style.names.1')}
          </Words>
          <Words variant="small" tone="muted" centered>{`${index + 1} / ${SLIDES.length}`}</Words>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('style.next')}
          disabled={index === SLIDES.length - 1}
          onPress={() => turnTo(index + 1)}
        />
      </View>
      <Row icon="widgets-outline" label={t('style.forWidget')}>
        <Toggle
          label={t('style.forWidget')}
          on={widgetStyleId === id}
          onChange={switchWidgetStyle}
        />
      </Row>
      <Button label={t('style.apply')} onPress={() => void apply()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -16, marginVertical: -12 },
  preview: { justifyContent: 'center', padding: 20 },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
