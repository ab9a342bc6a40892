import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import type { Quote } from '@/lib/library/quotes';
import { AD_ROOM } from '../ads/AdRoom';
import { WidgetOffer } from '../widget/WidgetOffer';
import { ReadingCard } from './ReadingCard';

const TEST_IDS = { text: 'today-quote', original: 'today-original', author: 'today-author' };
const TAB_BAR_HEIGHT = 63;

export function TodayCard({ quote }: { quote: Quote }): ReactElement {
  const t = useText();
  return (
    <ReadingCard
      quote={quote}
      creditLink={{
        label: t('quote.showDetail', { author: quote.author }),
        onPress: () => router.push({ pathname: '/quote/[ref]', params: { ref: quote.ref } }),
      }}
      heightBelow={AD_ROOM + TAB_BAR_HEIGHT}
      notice={<WidgetOffer />}
      testIDs={TEST_IDS}
    />
  );
}
