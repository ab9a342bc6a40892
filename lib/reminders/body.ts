import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { withCredit, type Quote } from '../library/quotes';

const MAX_CHARACTERS = 120;
/** Anything longer without a space is a script that has none, which may be cut anywhere. */
const LONGEST_WORD = 30;

const endsWord = (character: string): boolean => /^[\s—–]/.test(character);

function opening(text: string): string {
  const characters = text.length > MAX_CHARACTERS ? [...splitGraphemes(text)] : [];
  if (characters.length <= MAX_CHARACTERS) return text;
  const back = characters
    .slice(MAX_CHARACTERS - LONGEST_WORD, MAX_CHARACTERS + 1)
    .reverse()
    .findIndex(endsWord);
  const kept = characters.slice(0, MAX_CHARACTERS - Math.max(back, 0)).join('');
  return `${kept.replace(/[\s,;:]+$/, '')}…`;
}

/** The quote's first 120 characters, ending on a whole word, then its author. */
export function notificationBody({ text, author }: Quote): string {
  return withCredit(opening(text), author);
}
