import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CARD_STYLES, cardStyleOf } from '@/constants/cardStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { closeSheet, showMessage } from '@/store/overlays';
import { changeSettings, useSettings } from '@/store/settings';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Toggle } from '../ui/Toggle';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';
import { StyleCarousel, type Slide } from './StyleCarousel';

export function StylePicker({ quote }: { quote: Quote }): ReactElement {
  const t = useText();
  const { cardStyleId, widgetStyleId } = useSettings();
  const [formerWidgetStyleId, setFormerWidgetStyleId] = useState(widgetStyleId);
  const [slide, setSlide] = useState<Slide>({
    index: CARD_STYLES.indexOf(cardStyleOf(cardStyleId)),
    swiped: false,
  });
  const { index } = slide;
  const { id } = CARD_STYLES[index] ?? CARD_STYLES[0];
  const name = t(`style.names.${id}` as 'style.names.1');
  useAnnouncement(name);

  // Switched off, the widget goes back to its former style, or else to the card's.
  function switchWidgetStyle(on: boolean): void {
    const next = on ? id : [formerWidgetStyleId, cardStyleId].find((other) => other !== id);
    if (next === undefined) return showMessage('style.widgetNeedsOne');
    if (on) setFormerWidgetStyleId(widgetStyleId);
    void changeSettings({ widgetStyleId: next });
  }

  async function apply(): Promise<void> {
    if (await changeSettings({ cardStyleId: id })) closeSheet();
  }

  return (
    <Sheet title={t('style.title')}>
      <StyleCarousel quote={quote} slide={slide} setSlide={setSlide} />
      <View style={styles.stepper}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t('style.previous')}
          disabled={index === 0}
          onPress={() => setSlide({ index: index - 1, swiped: false })}
        />
        <View role={Platform.select({ web: 'status' })} style={styles.name}>
          <Text variant="strong" centered>
            {name}
          </Text>
          <Text
            variant="small"
            tone="muted"
            centered
          >{`${index + 1} / ${CARD_STYLES.length}`}</Text>
        </View>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t('style.next')}
          disabled={index === CARD_STYLES.length - 1}
          onPress={() => setSlide({ index: index + 1, swiped: false })}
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
  stepper: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
