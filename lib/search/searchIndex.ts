import { TOPIC_IDS } from '@/constants/topics';
import { workTitle, type Credits } from '../library/credits';
import type { LanguagePack } from '../library/languagePack';
import { findQuote, LIBRARY, type OwnQuotes, type Quote, type QuoteRef } from '../library/quotes';
import { listQuotes } from './list';
import { toSearchable, type Searchable } from './text';

export type Entry = {
  quote: Quote;
  text: Searchable;
  author: Searchable;
  /** The work and the topic. */
  labels: Searchable;
};

export type SearchIndex = {
  entries: ReadonlyMap<QuoteRef, Entry>;
  /** Every word, to correct typos against. */
  vocabulary: ReadonlySet<string>;
};

export type IndexSources = { pack: LanguagePack; credits: Credits; ownQuotes: OwnQuotes };

/** Half a frame. */
const SLICE_MS = 8;

/** Works in slices, so that typing and scrolling go on. Undefined if it was aborted. */
export async function buildIndex(
  { pack, credits, ownQuotes }: IndexSources,
  signal?: AbortSignal,
): Promise<SearchIndex | undefined> {
  const entries = new Map<QuoteRef, Entry>();
  const vocabulary = new Set<string>();
  const topicNames = new Map(TOPIC_IDS.map((id) => [id, pack.t(`topics.${id}`)]));
  const sharedFields = new Map<string, Searchable>();

  function field(texts: (string | null | undefined)[]): Searchable {
    const searchable = toSearchable(texts);
    for (const word of searchable.words.split(' ')) vocabulary.add(word);
    return searchable;
  }

  /** Many quotes have the same author or labels. */
  function sharedField(texts: (string | null | undefined)[]): Searchable {
    const key = texts.join('\n');
    const searchable = sharedFields.get(key) ?? field(texts);
    sharedFields.set(key, searchable);
    return searchable;
  }

  function toEntry(quote: Quote): Entry {
    const { author, work, piece } = LIBRARY.get(quote.ref) ?? {};
    const aliases = (author && credits.authors[author]?.aliases) || [];
    const titles = [work, piece].flatMap((title) => [title, workTitle(title, credits)]);
    const { topicId } = quote;
    return {
      quote,
      text: field([quote.text, quote.original]),
      author: sharedField([quote.author, author, ...aliases]),
      labels: sharedField([...titles, topicId, topicId && topicNames.get(topicId)]),
    };
  }

  let sliceEnd = 0;
  for (const ref of listQuotes({ topicId: null }, ownQuotes)) {
    if (performance.now() >= sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve));
      if (signal?.aborted) return undefined;
      sliceEnd = performance.now() + SLICE_MS;
    }
    const quote = findQuote(ref, pack, ownQuotes);
    if (quote) entries.set(ref, toEntry(quote));
  }
  return { entries, vocabulary };
}
