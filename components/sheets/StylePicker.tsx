import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_STYLES, cardStyleOf } from '@/constants/cardStyles';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { closeSheet } from '@/store/overlays';
import { changeSettings, useSettings } from '@/store/settings';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Toggle } from '../ui/Toggle';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';
import { StyleCarousel } from './StyleCarousel';

export function StylePicker({ quote }: { quote: Quote }): ReactElement {
  const t = useText();
  const { cardStyleId, widgetStyleId } = useSettings();
  const [formerWidgetStyleId] = useState(widgetStyleId);
  const [index, setIndex] = useState(CARD_STYLES.indexOf(cardStyleOf(cardStyleId)));
  const { id } = CARD_STYLES[index] ?? CARD_STYLES[0];

  // The widget always has a style: switched off, it goes back to its former one, else to another.
  function switchWidgetStyle(on: boolean): void {
    const former = [formerWidgetStyleId, cardStyleId, 1, 2].find((other) => other !== id);
    void changeSettings({ widgetStyleId: on ? id : former });
  }

  async function apply(): Promise<void> {
    if (await changeSettings({ cardStyleId: id })) closeSheet();
  }

  return (
    <Sheet title={t('style.title')}>
      <StyleCarousel quote={quote} index={index} onSwipe={setIndex} />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t('style.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <View aria-live="polite">
          <Text variant="strong" centered>
            {t(`style.names.${id}` as 'style.names.1')}
          </Text>
          <Text
            variant="small"
            tone="muted"
            centered
          >{`${index + 1} / ${CARD_STYLES.length}`}</Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('style.next')}
          disabled={index === CARD_STYLES.length - 1}
          onPress={() => setIndex(index + 1)}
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
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
