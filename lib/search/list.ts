import type { TopicId } from '@/constants/topics';
import type { LibraryQuote } from '../library/bundled';
import { LIBRARY, type OwnQuote, type OwnQuotes, type QuoteRef } from '../library/quotes';

/** `author` is the name as stored: for the library, in English. */
export type Scope = { topicId: TopicId | null; author?: string };

/** The reader's own quotes, then the library's, but for those that are retired. */
export function listQuotes({ topicId, author }: Scope, ownQuotes: OwnQuotes): QuoteRef[] {
  const refs: QuoteRef[] = [];
  function add(quote: OwnQuote | LibraryQuote, ref: QuoteRef): void {
    if ('retired' in quote && quote.retired) return;
    if ((!topicId || quote.topicId === topicId) && (!author || quote.author === author))
      refs.push(ref);
  }
  ownQuotes.forEach(add);
  LIBRARY.forEach(add);
  return refs;
}
