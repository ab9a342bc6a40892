import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingQuote } from '@/components/quotes/MissingQuote';
import { QuoteEditor } from '@/components/quotes/QuoteEditor';
import { ownRef } from '@/lib/library/quotes';
import { useOwnQuotes } from '@/store/ownQuotes';

export default function Editor(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const existing = useOwnQuotes((quotes) => (id ? quotes.get(ownRef(id)) : undefined));
  return id && !existing ? <MissingQuote /> : <QuoteEditor existing={existing} />;
}
