import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { withCredit, type Quote } from '../library/quotes';

const MAX_CHARACTERS = 120;

/** The quote's opening, never cut inside a character as people see it, then its author. */
export function noticeBody({ text, author }: Quote): string {
  const characters = text.length > MAX_CHARACTERS ? [...splitGraphemes(text)] : [];
  const cut = characters.length > MAX_CHARACTERS;
  return withCredit(
    cut ? `${characters.slice(0, MAX_CHARACTERS).join('').trimEnd()}…` : text,
    author,
  );
}
