import { bestFit, FIT } from './match';
import { toTerm, type Term, type WordQuery } from './query';
import type { Entry } from './searchIndex';
import { corrections } from './typos';

/** The start of a long query is enough to know a quote by, and bounds the work. */
const MAX_CLUES = 16;
/** A close quote has this share of the clues, by count and by weight. */
const MIN_COUNT_SHARE = 0.5;
const MIN_WEIGHT_SHARE = 0.35;
/** A quote that scores less than this share of the best one is left out. */
const MIN_SHARE_OF_BEST = 0.7;
/** What two clues earn for standing side by side, as they were typed. */
const ADJACENT_BONUS = 2;
/** A corrected word ranks as a typed one does: in the author, the text, then the work or topic. */
const CORRECTED_BONUS = { author: 0.2, text: 0.1 };
/** A shorter clue begins too many words to count unless it is whole. */
const WORD_START_FROM = 4;

/** A word is one clue. Where spaces do not mark words, each pair of characters is one. */
function cluesOf(term: Term): Term[] {
  const characters = Array.from(term.letters).slice(0, MAX_CLUES + 1);
  if (!term.unspaced || characters.length < 3) return [term];
  return characters.slice(1).map((character, before) => toTerm(characters[before] + character));
}

function hasClue(entry: Entry, clue: Term): boolean {
  const fit = bestFit(entry, clue);
  if (clue.unspaced) return fit > FIT.none;
  return fit >= (clue.letters.length >= WORD_START_FROM ? FIT.wordStart : FIT.whole);
}

function hasWord({ text, author, labels }: Entry, word: RegExp): boolean {
  return word.test(text.words) || word.test(author.words) || word.test(labels.words);
}

/** The entries that hold most of the query, allowing for typos. Rare words count for more. */
export function closestMatches(
  entries: Entry[],
  { terms }: WordQuery,
  vocabulary: ReadonlySet<string>,
): Entry[] {
  const clues = terms.slice(0, MAX_CLUES).flatMap(cluesOf).slice(0, MAX_CLUES);
  const tallies = entries.map((entry) => ({ entry, count: 0, weight: 0, bonus: 0 }));
  let totalWeight = 0;

  clues.forEach((clue, at) => {
    const meant = clue.unspaced ? [] : corrections(clue.letters, vocabulary);
    const corrected = meant.length > 0 && new RegExp(` (?:${meant.join('|')}) `);
    const holders = tallies.filter(
      ({ entry }) => hasClue(entry, clue) || (corrected && hasWord(entry, corrected)),
    );
    const weight = Math.log(1 + entries.length / Math.max(holders.length, 1));
    const pair = at > 0 && ` ${clues[at - 1]?.text}${clue.words}`;
    totalWeight += weight;
    for (const tally of holders) {
      const { author, text } = tally.entry;
      tally.count += 1;
      tally.weight += weight;
      if (pair && text.words.includes(pair)) tally.bonus += ADJACENT_BONUS;
      if (corrected && corrected.test(author.words)) tally.bonus += CORRECTED_BONUS.author;
      else if (corrected && corrected.test(text.words)) tally.bonus += CORRECTED_BONUS.text;
    }
  });

  const close = tallies
    .filter(({ count }) => count >= clues.length * MIN_COUNT_SHARE)
    .filter(({ weight }) => weight >= totalWeight * MIN_WEIGHT_SHARE)
    .map(({ entry, weight, bonus }) => ({ entry, score: weight + bonus }))
    .sort((a, b) => b.score - a.score);
  const least = (close[0]?.score ?? 0) * MIN_SHARE_OF_BEST;
  return close.filter(({ score }) => score >= least).map(({ entry }) => entry);
}
