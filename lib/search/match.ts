import type { Term, WordQuery } from './query';
import type { Entry } from './searchIndex';
import type { Searchable } from './text';

/** How well a term fits a text. */
export const FIT = { none: 0, inside: 1, wordStart: 2, whole: 3 };

function fitIn({ words, letters }: Searchable, term: Term): number {
  if (!letters.includes(term.letters)) return FIT.none;
  if (term.wholeWords.test(words)) return FIT.whole;
  if (words.includes(` ${term.text}`)) return FIT.wordStart;
  // In an alphabet, letters that only happen to meet are no match: "amor" in "a morning".
  return term.unspaced || words.includes(term.text) ? FIT.inside : FIT.none;
}

export function bestFit({ text, author, labels }: Entry, term: Term): number {
  const inText = fitIn(text, term);
  return inText === FIT.whole ? inText : Math.max(inText, fitIn(author, term), fitIn(labels, term));
}

/** Best first. */
const RANKS = [
  'author',
  'phrase',
  'workOrTopic',
  'wholeWords',
  'unfinishedPhrase',
  'wordStarts',
  'wordParts',
] as const;

type Rank = (typeof RANKS)[number];

function worstFit(entry: Entry, terms: Term[]): number {
  let worst = FIT.whole;
  for (const term of terms) {
    worst = Math.min(worst, bestFit(entry, term));
    if (worst === FIT.none) break;
  }
  return worst;
}

function rankOf(entry: Entry, { phrase, terms }: WordQuery): Rank | undefined {
  const namesAuthor = (term: Term): boolean => fitIn(entry.author, term) === FIT.whole;
  if (namesAuthor(phrase) || terms.every(namesAuthor)) return 'author';
  const phraseFit = fitIn(entry.text, phrase);
  if (phraseFit === FIT.whole) return 'phrase';
  if (fitIn(entry.labels, phrase) === FIT.whole) return 'workOrTopic';
  const wordFit = worstFit(entry, terms);
  if (wordFit === FIT.whole) return 'wholeWords';
  if (phraseFit === FIT.wordStart || (phrase.unspaced && phraseFit)) return 'unfinishedPhrase';
  if (wordFit === FIT.wordStart) return 'wordStarts';
  return wordFit === FIT.inside ? 'wordParts' : undefined;
}

/** The entries that hold all of the query, best first. Equals keep their order. */
export function fullMatches(entries: Entry[], query: WordQuery): Entry[] {
  const byRank = new Map<Rank | undefined, Entry[]>(RANKS.map((rank) => [rank, []]));
  for (const entry of entries) byRank.get(rankOf(entry, query))?.push(entry);
  return [...byRank.values()].flat();
}
