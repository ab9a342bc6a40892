import { fold, fromFolded, type Searchable } from './text';

/** In UTF-16 units: room for a whole pasted quote. Normalising far more can take seconds. */
export const MAX_QUERY_LENGTH = 2000;

const MIN_QUERY_LENGTH = 2;
/** Kana, Han and Hangul, in which spaces do not reliably mark words. */
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;
/** Han and Hangul. */
const ONE_CHARACTER_WORD = /[\u3400-\u9fff\uac00-\ud7a3]/;

/** One typed word, or the whole phrase. */
export type Term = Searchable & {
  /** `words` without its outer spaces. */
  text: string;
  unspaced: boolean;
  /** Its letters as whole words, however they are spaced: "forever" finds "for ever". */
  wholeWords: RegExp;
};

export type WordQuery = { kind: 'words'; phrase: Term; terms: Term[] };

export type Query =
  | WordQuery
  /** It has no letter or digit, so it is looked for as typed. */
  | { kind: 'symbols'; text: string }
  | { kind: 'tooShort' }
  | { kind: 'tooLong' };

export function toTerm(folded: string): Term {
  const { words, letters } = fromFolded(folded);
  return {
    words,
    letters,
    text: words.trim(),
    unspaced: UNSPACED.test(letters),
    // Folding has left no character that is special in a pattern.
    wholeWords: new RegExp(` ${Array.from(letters).join(' ?')} `),
  };
}

const isLongEnough = (text: string): boolean =>
  Array.from(text).length >= MIN_QUERY_LENGTH || ONE_CHARACTER_WORD.test(text);

export function parseQuery(typed: string): Query {
  if (typed.length > MAX_QUERY_LENGTH) return { kind: 'tooLong' };
  const folded = fold(typed);
  const phrase = toTerm(folded);
  if (!isLongEnough(phrase.letters || typed.trim())) return { kind: 'tooShort' };
  if (!phrase.letters) return { kind: 'symbols', text: typed.trim() };
  const terms = [...new Set(folded.split(' '))].map(toTerm).filter(({ letters }) => letters);
  return { kind: 'words', phrase, terms };
}
