import { LETTER_WIDTHS, TYPEFACES, type FontName } from '@/constants/typography';
import { scriptOf, shortClauses, type Script } from './script';

/** A run that no line ends in. Widths are in ems; `space` is what follows it on the same line. */
type Word = { width: number; space: number };

/** A text's shape, estimated without drawing it. */
export type Measured = { script: Script; paragraphs: Word[][]; length: number; widestWord: number };

const SYSTEM_LETTER_WIDTH = 0.6;

/** In characters. A Japanese phrase that seems longer is usually several. */
const LONGEST_PHRASE = 11;

const WORDS = /[^ \-—]*[-—]* */g;
/** Only a guess, which is enough to count lines. */
const JAPANESE_PHRASES = /[^ぁ-ゟ、。！？]*[ぁ-ゟ]*[、。！？」』]*/g;
const CHINESE_CHARACTERS = /.[，。、；：！？”’」』》）]*/gu;

function characterWidth(character: string, letter: number): number {
  if (character < '\u0300') {
    if (" ijlftrI.,;:!'-".includes(character)) return 0.53 * letter;
    if ('mwMW'.includes(character)) return 1.6 * letter;
    return character === character.toLowerCase() ? letter : 1.25 * letter;
  }
  if (character >= '\u2e80') return character.length > 1 ? 1.25 : 1;
  // Devanagari: a virama halves its consonant, and some vowel signs take a stem of their own.
  if (character === '\u094d') return -0.25;
  if (/[\u093e-\u0940\u0949-\u094c\u0964]/.test(character)) return 0.28;
  if (/[\u0300-\u036f\u0900-\u0902\u093c\u0941-\u0948]/.test(character)) return 0;
  if (character >= '\u0900' && character <= '\u097f') return 0.66;
  return '—…'.includes(character) ? 1 : letter;
}

function wordsOf(paragraph: string, script: Script, inClauses: boolean): string[] {
  if (inClauses) return shortClauses(paragraph) ?? [];
  if (script === 'chinese') return paragraph.match(CHINESE_CHARACTERS) ?? [];
  return paragraph.match(script === 'japanese' ? JAPANESE_PHRASES : WORDS) ?? [];
}

/** `tracking` is the letter spacing, in ems. */
export function measure(text: string, font: FontName, tracking = 0): Measured {
  const script = scriptOf(text);
  const letter = script === 'latin' ? LETTER_WIDTHS[font] : SYSTEM_LETTER_WIDTH;
  const monospaced = script === 'latin' && TYPEFACES[font].design === 'monospaced';
  const inClauses = script === 'chinese' && shortClauses(text) !== null;
  const widthOf = (run: string): number =>
    [...run].reduce(
      (sum, character) =>
        sum + tracking + (monospaced ? letter : characterWidth(character, letter)),
      0,
    );

  const paragraphs = text.split('\n').map((paragraph) =>
    wordsOf(paragraph, script, inClauses).map((run) => {
      const word = run.trimEnd();
      return { width: widthOf(word), space: widthOf(run.slice(word.length)) };
    }),
  );
  const words = paragraphs.flat();
  const widest = Math.max(0, ...words.map(({ width }) => width));
  return {
    script,
    paragraphs,
    length: words.reduce((sum, { width, space }) => sum + width + space, 0),
    widestWord: script === 'japanese' ? Math.min(widest, LONGEST_PHRASE) : widest,
  };
}

/** `lineWidth` is in ems. A word wider than that runs on over as many lines as it needs. */
export function countLines({ paragraphs }: Measured, lineWidth: number): number {
  let lines = 0;
  for (const words of paragraphs) {
    let used = 0;
    lines++;
    for (const { width, space } of words) {
      if (used > 0 && width > 0 && used + width > lineWidth) {
        lines++;
        used = 0;
      }
      const overrun = Math.max(0, Math.ceil(width / lineWidth) - 1);
      lines += overrun;
      used += width - overrun * lineWidth + space;
    }
  }
  return lines;
}
