import type { LocalDate } from '../clock';
import { transaction } from '../db/connection';
import { readOwnQuotes } from '../db/ownQuotes';
import { loadLanguagePack, type LanguagePack } from '../library/languagePack';
import { findQuote, LIBRARY, type Quote } from '../library/quotes';
import type { StoredPicks } from './update';

/** What the widget and the reminders are made from. No screen reads it. */
export type DailyQuotes = Omit<StoredPicks, 'picks'> & {
  pack: LanguagePack;
  /** In the reader's language, oldest first, less those that were deleted. */
  quotes: ReadonlyMap<LocalDate, Quote>;
};

export async function loadDailyQuotes({ picks, ...stored }: StoredPicks): Promise<DailyQuotes> {
  const ownRefs = [...picks.values()].filter((ref) => !LIBRARY.has(ref));
  const [pack, ownQuotes] = await Promise.all([
    loadLanguagePack(stored.settings.language),
    ownRefs.length > 0 ? transaction((db) => readOwnQuotes(db, ownRefs)) : new Map(),
  ]);
  const quotes = new Map<LocalDate, Quote>();
  picks.forEach((ref, date) => {
    const quote = findQuote(ref, pack, ownQuotes);
    if (quote) quotes.set(date, quote);
  });
  return { ...stored, pack, quotes };
}
