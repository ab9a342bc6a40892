import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { cardStyleOf } from '@/constants/cardStyles';
import { useScheme } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { openSheet } from '@/store/overlays';
import { useSettings } from '@/store/settings';
import { NotForMeButton } from '../steering/NotForMeButton';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CardBackground } from './CardBackground';
import { CardText } from './CardText';
import { Heart } from './Heart';

const TODAY_TEST_IDS = { text: 'today-quote', original: 'today-original' };

type Props = {
  quote: Quote;
  /** Today offers the style picker; the detail screen names the work. */
  on: 'today' | 'detail';
  /** The height to centre the words in, so that they stay put if the card gets shorter. */
  steadyHeight?: number;
};

/** The full card with its actions. What does not fit scrolls inside it. */
export function ReadingCard({ quote, on, steadyHeight }: Props): ReactElement {
  const t = useText();
  const cardStyle = cardStyleOf(useSettings((settings) => settings.cardStyleId));
  const scale = useSettings((settings) => settings.textScale);
  const colors = cardStyle[useScheme()];
  const scroll = useRef<ScrollView>(null);
  const onToday = on === 'today';
  const alignSelf = cardStyle.align === 'left' ? 'flex-start' : 'center';

  return (
    <CardBackground colors={colors}>
      <ScrollView
        key={quote.ref}
        ref={scroll}
        // A card can end between two lines, with no other sign that there is more.
        persistentScrollbar
        onContentSizeChange={() => scroll.current?.flashScrollIndicators()}
        contentContainerStyle={[styles.content, { minHeight: steadyHeight }]}
      >
        {quote.topicId && (
          <View style={[styles.topic, { alignSelf, borderColor: colors.accent }]}>
            <Text variant="small" scale={scale} style={{ color: colors.accent }}>
              {t(`topics.${quote.topicId}`)}
            </Text>
          </View>
        )}
        <CardText
          quote={onToday ? { ...quote, work: undefined } : quote}
          cardStyle={cardStyle}
          scale={scale}
          testIDs={onToday ? TODAY_TEST_IDS : undefined}
        />
        <View style={[styles.actions, { alignSelf }]}>
          <Heart quoteRef={quote.ref} color={colors.accent} />
          <IconButton
            icon="export-variant"
            label={t('share.title')}
            color={colors.accent}
            onPress={() => openSheet({ kind: 'share', quote })}
          />
          {onToday && (
            <IconButton
              icon="brush-variant"
              label={t('style.title')}
              color={colors.accent}
              onPress={() => openSheet({ kind: 'style', quote })}
            />
          )}
          <NotForMeButton quote={quote} color={colors.accent} />
        </View>
      </ScrollView>
    </CardBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 24, padding: 24 },
  topic: { borderWidth: 1, borderRadius: 20, paddingHorizontal: 14, paddingVertical: 4 },
  actions: { flexDirection: 'row', gap: 20, marginHorizontal: -10 },
});
