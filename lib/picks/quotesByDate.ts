import type { LocalDate } from '../clock';
import type { LanguagePack } from '../library/languagePack';
import { findQuote, type Quote } from '../library/quotes';
import type { Settled } from './settle';

/** The settled picks in the reader's language, oldest first, less those that were deleted. */
export function quotesByDate(
  { picks, ownQuotes }: Settled,
  pack: LanguagePack,
): Map<LocalDate, Quote> {
  const quotes = new Map<LocalDate, Quote>();
  picks.forEach((ref, date) => {
    const quote = findQuote(ref, pack, ownQuotes);
    if (quote) quotes.set(date, quote);
  });
  return quotes;
}
