import { findQuote, type Quote, type QuoteRef } from '@/lib/library/quotes';
import { useOwnQuotes } from '@/store/ownQuotes';
import { useSettings } from '@/store/settings';

/** The quote in the reader's language; null if there is none, or it was deleted. */
export function useQuote(ref: QuoteRef | undefined): Quote | null {
  const pack = useSettings((settings) => settings.pack);
  const ownQuotes = useOwnQuotes();
  return ref ? findQuote(ref, pack, ownQuotes) : null;
}
