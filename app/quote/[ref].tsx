import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DetailCard } from '@/components/quotes/DetailCard';
import { MissingQuote } from '@/components/quotes/MissingQuote';
import { useQuote } from '@/hooks/useQuote';
import type { Quote } from '@/lib/library/quotes';
import { useOwnQuotes } from '@/store/ownQuotes';

type Shown = { quote: Quote; ownId?: string };

export default function QuoteDetail(): ReactElement {
  const { ref } = useLocalSearchParams<{ ref: string }>();
  const quote = useQuote(ref);
  const ownId = useOwnQuotes((quotes) => quotes.get(ref)?.id);
  // A quote that is deleted here stays in view while the screen slides away.
  const [deleted, setDeleted] = useState<Shown>();
  const shown = quote ? { quote, ownId } : deleted;
  return shown ? <DetailCard {...shown} onDeleting={() => setDeleted(shown)} /> : <MissingQuote />;
}
