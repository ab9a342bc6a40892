import { distance } from 'fastest-levenshtein';

/** A shorter word is one slip away from too many others. */
const ONE_TYPO_FROM = 4;
const TWO_TYPOS_FROM = 7;

/** Levenshtein distance counts two swapped letters as two typos, where a typist made one. */
function withSwaps(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2),
  );
}

/** The known words nearest to an unknown one. A known word or a number is taken as meant. */
export function corrections(word: string, vocabulary: ReadonlySet<string>): string[] {
  if (word.length < ONE_TYPO_FROM || vocabulary.has(word) || /\d/.test(word)) return [];
  let nearest = withSwaps(word).filter((swapped) => vocabulary.has(swapped));
  let typos = nearest.length > 0 || word.length < TWO_TYPOS_FROM ? 1 : 2;
  vocabulary.forEach((known) => {
    if (Math.abs(known.length - word.length) > typos) return;
    const apart = distance(word, known);
    if (apart < typos) [nearest, typos] = [[known], apart];
    else if (apart === typos) nearest.push(known);
  });
  return nearest;
}
