import type { TopicId } from '@/constants/topics';
import type { LibraryQuote } from './bundled';
import type { LanguagePack } from './languagePack';
import { LIBRARY_QUOTES } from './source';

/** "lib:<id>" or "user:<uuid>" */
export type QuoteRef = string;

export type OwnQuote = { id: string; text: string; author: string | null; topicId: TopicId | null };

export type OwnQuotes = ReadonlyMap<QuoteRef, OwnQuote>;

/** A quote as the reader sees it. `original` is the English, when `text` is a translation. */
export type Quote = {
  ref: QuoteRef;
  text: string;
  author: string;
  topicId: TopicId | null;
  original?: string;
  /** In English: `credits.ts` translates it. */
  work?: string;
};

export const LIBRARY: ReadonlyMap<QuoteRef, LibraryQuote> = new Map(
  LIBRARY_QUOTES.map((quote) => [`lib:${quote.id}`, quote]),
);

export const ownRef = (id: string): QuoteRef => `user:${id}`;

export function byOwnRef(quotes: OwnQuote[]): Map<QuoteRef, OwnQuote> {
  return new Map(quotes.map((quote) => [ownRef(quote.id), quote]));
}

/** Null for a quote that was deleted, or is from a newer library. */
export function findQuote(ref: QuoteRef, pack: LanguagePack, ownQuotes: OwnQuotes): Quote | null {
  const own = ownQuotes.get(ref);
  if (own) {
    return { ref, text: own.text, author: own.author ?? pack.me, topicId: own.topicId };
  }
  const entry = LIBRARY.get(ref);
  if (!entry) return null;
  const translation =
    entry.original?.language === pack.language ? entry.original.text : pack.translations[entry.id];
  return {
    ref,
    text: translation || entry.textEn,
    original: translation ? entry.textEn : undefined,
    author: pack.authors[entry.author] ?? entry.author,
    work: entry.piece ?? entry.work,
    topicId: entry.topicId,
  };
}

export function withCredit(text: string, author: string): string {
  return `${text} — ${author}`;
}
