import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { AdSlot } from '../ads/AdSlot';
import { EmptyState } from '../ui/EmptyState';
import { ReadingCard } from './ReadingCard';

const GUTTER = 16;
const CARD_BORDERS = 2;

/** A banner takes its room from the card's lower edge, while the card's words keep their place. */
export function TodayCard({ quote }: { quote: Quote | null }): ReactElement {
  const t = useText();
  const [steadyHeight, setSteadyHeight] = useState<number>();
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) =>
        setSteadyHeight(nativeEvent.layout.height - GUTTER - CARD_BORDERS)
      }
    >
      <View style={[styles.fill, styles.gutters]}>
        {quote ? (
          <ReadingCard quote={quote} on="today" steadyHeight={steadyHeight} />
        ) : (
          <ScrollView
            contentContainerStyle={{
              flexGrow: 1,
              minHeight: steadyHeight && steadyHeight + CARD_BORDERS,
            }}
          >
            <EmptyState
              icon="feather"
              title={t('today.emptyTitle')}
              message={t('today.emptyHint')}
              action={{ label: t('mine.add'), onPress: () => router.push('/editor') }}
            />
          </ScrollView>
        )}
      </View>
      <AdSlot placement="today" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutters: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
