import type { OwnQuotes, QuoteRef } from '../library/quotes';
import { closestMatches } from './closest';
import { listQuotes, type Scope } from './list';
import { fullMatches } from './match';
import { parseQuery } from './query';
import type { Entry, SearchIndex } from './searchIndex';

export type SearchFilter = Scope & { query: string };

export type SearchResult = {
  /** `closest`: nothing held the whole query. `indexing`: ask again once there is an index. */
  kind: 'matches' | 'closest' | 'tooLong' | 'indexing';
  refs: QuoteRef[];
};

const refsOf = (entries: Entry[]): QuoteRef[] => entries.map(({ quote }) => quote.ref);

/** Without a query, lists the topic's or the author's quotes, which needs no index. */
export function searchQuotes(
  filter: SearchFilter,
  ownQuotes: OwnQuotes,
  index: SearchIndex | undefined,
): SearchResult {
  const query = parseQuery(filter.query);
  if (query.kind === 'tooLong') return { kind: 'tooLong', refs: [] };
  const refs = listQuotes(filter, ownQuotes);
  if (query.kind === 'tooShort') return { kind: 'matches', refs };
  if (!index) return { kind: 'indexing', refs: [] };

  const entries = refs.map((ref) => index.entries.get(ref)).filter((entry) => entry !== undefined);
  if (query.kind === 'symbols') {
    const holders = entries.filter(({ quote }) =>
      [quote.text, quote.original, quote.author].some((text) => text?.includes(query.text)),
    );
    return { kind: 'matches', refs: refsOf(holders) };
  }
  const matches = fullMatches(entries, query);
  if (matches.length > 0) return { kind: 'matches', refs: refsOf(matches) };
  return { kind: 'closest', refs: refsOf(closestMatches(entries, query, index.vocabulary)) };
}
