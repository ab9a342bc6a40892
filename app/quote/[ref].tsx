import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { MissingQuote } from '@/components/quotes/MissingQuote';
import { OwnQuoteActions } from '@/components/quotes/OwnQuoteActions';
import { ReadingCard } from '@/components/quotes/ReadingCard';
import { useQuote } from '@/hooks/useQuote';
import { useText } from '@/hooks/useText';
import { useOwnQuotes } from '@/store/ownQuotes';

export default function QuoteDetail(): ReactElement {
  const t = useText();
  const { ref } = useLocalSearchParams<{ ref: string }>();
  const quote = useQuote(ref);
  const own = useOwnQuotes((quotes) => quotes.get(ref));
  if (!quote) return <MissingQuote />;
  return (
    <Screen title={t('quote.title')} back="back">
      <View style={{ flex: 1, gap: 12, padding: 16, paddingTop: 0 }}>
        <ReadingCard quote={quote} on="detail" />
        {own && <OwnQuoteActions id={own.id} />}
      </View>
    </Screen>
  );
}
