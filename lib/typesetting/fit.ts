import { TYPEFACES, type FontName, type Typeface } from '@/constants/typography';
import { countLines, measure, type Measured } from './measure';

export type Room = { width: number; height: number };

/** How one text is set. `lines` is an estimate. */
export type Setting = { fontSize: number; lineHeight: number; lines: number; hyphenate: boolean };

export type CardType = { quote: Setting; original?: Setting; creditSize: number; gap: number };

export type CardWords = {
  text: string;
  author: string;
  original?: string;
  /** Small lines under the author. */
  notes?: string[];
};

export const ORIGINAL_FONT = 'PlayfairDisplay_400Regular_Italic';
export const CREDIT = { size: 13, lineHeight: 1.5, tracking: 1.2 / 13 };

/** Each size at 100%, with the longest text that may have it, in ems (about two letters each). */
const STEPS = [
  { size: 38, upTo: 14 },
  { size: 32, upTo: 22 },
  { size: 28, upTo: 32 },
  { size: 24, upTo: Infinity },
  { size: 21, upTo: Infinity },
  { size: 18, upTo: Infinity },
] as const;
const SMALLEST_STEP = 16;

/** The largest size in Settings. Only the system's own setting goes beyond it. */
const LARGE_TEXT = 1.45;
/** How much of the reader's enlargement a quote takes. Large type takes less, to stay whole. */
const GROWTHS = [1, 0.75, 0.5];
const LEAST_GROWTH = 0.5;
/** Type this large is only for a quote that stays whole when it is enlarged. */
const ROOMY_TYPE = 24;
/** Type this small is enlarged in full, even if it then scrolls. */
const SMALL_TYPE = 18;
/** A word's width is estimated, so it must fit with this to spare. */
const WORD_MARGIN = 1.06;

const enlarge = (size: number, scale: number, growth: number): number =>
  size * (scale > 1 ? 1 + (scale - 1) * growth : scale);

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(value, most));

/** 24/38, and closer for both display sizes and small ones. */
function lineHeightOf(size: number, { script }: Measured): number {
  const ratio = size > 24 ? 1.58 - (size - 24) * 0.02 : 1.58 - (24 - size) * 0.018;
  // Hindi's marks rise above and hang below the line, and CJK fills its whole square.
  return size * Math.max(ratio, script === 'latin' ? 1.22 : 1.45);
}

type Typesetter = {
  length: number;
  /** The largest size at which no word is split. */
  wholeUpTo: number;
  at: (size: number) => Setting;
};

function typesetter(text: string, font: FontName, width: number): Typesetter {
  const measured = measure(text, font);
  const { sizeFactor = 1 }: Typeface = TYPEFACES[font];
  // The factor evens out the letters; the lines stay as far apart in every style.
  const factor = measured.script === 'latin' ? sizeFactor : 1;
  const wholeUpTo = width / (measured.widestWord * factor * WORD_MARGIN);
  return {
    length: measured.length * factor,
    wholeUpTo,
    at: (size: number): Setting => ({
      fontSize: size * factor,
      lineHeight: lineHeightOf(size, measured),
      lines: countLines(measured, width / (size * factor)),
      hyphenate: size > wholeUpTo * WORD_MARGIN,
    }),
  };
}

const heightOf = (setting?: Setting): number => (setting ? setting.lines * setting.lineHeight : 0);

function creditHeight(texts: Measured[], size: number, width: number): number {
  const lines = texts.reduce((sum, text) => sum + countLines(text, width / size), 0);
  return lines * size * CREDIT.lineHeight;
}

const measureAuthor = (author: string): Measured =>
  measure(author.toUpperCase(), 'Inter_400Regular', CREDIT.tracking);

/**
 * Type for reading: the largest step that suits the quote's length and is whole in the room, then
 * enlarged by the reader's `scale`. `trimHeight` is what the card adds around the words.
 */
export function fitToScreen(
  words: CardWords,
  font: FontName,
  room: Room,
  scale: number,
  trimHeight: (creditSize: number) => number,
): CardType {
  const quote = typesetter(words.text, font, room.width);
  const original = words.original ? typesetter(words.original, ORIGINAL_FONT, room.width) : null;
  const author = measureAuthor(words.author);
  const credit = [author, ...(words.notes ?? []).map((note) => measure(note, 'Inter_400Regular'))];
  // The credit never scrolls, so a very long name is kept to about three lines.
  const largestCredit = Math.max(11, (2.4 * room.width) / author.length);

  function typeAt(step: number, by: number, growth: number): CardType {
    const wanted = enlarge(step, by, growth);
    const size = Math.min(wanted, Math.max(quote.wholeUpTo, enlarge(step, LARGE_TEXT, growth)));
    return {
      quote: quote.at(size),
      original: original?.at(Math.min(clamp(0.68 * step, 13, 17) * by, 0.8 * size)),
      creditSize: Math.min(CREDIT.size * by, 0.8 * size, largestCredit),
      gap: clamp(0.7 * step, 12, 20),
    };
  }

  const isWhole = (type: CardType): boolean =>
    heightOf(type.quote) +
      (type.original ? type.gap + heightOf(type.original) : 0) +
      type.gap +
      creditHeight(credit, type.creditSize, room.width) +
      trimHeight(type.creditSize) <=
    room.height;

  // A word that no step could hold is hyphenated, and does not make the rest small.
  const hopeless = enlarge(SMALLEST_STEP, LARGE_TEXT, LEAST_GROWTH) > quote.wholeUpTo * WORD_MARGIN;
  const keepsWords = (size: number, growth: number): boolean =>
    hopeless || enlarge(size, LARGE_TEXT, growth) <= quote.wholeUpTo;

  const suits = (size: number): boolean =>
    keepsWords(size, LEAST_GROWTH) &&
    isWhole(size >= ROOMY_TYPE ? typeAt(size, LARGE_TEXT, LEAST_GROWTH) : typeAt(size, 1, 1));

  const step =
    STEPS.find(({ size, upTo }) => quote.length <= upTo && suits(size))?.size ?? SMALLEST_STEP;
  const growth =
    GROWTHS.find(
      (part) =>
        keepsWords(step, part) && (step <= SMALL_TYPE || isWhole(typeAt(step, LARGE_TEXT, part))),
    ) ?? LEAST_GROWTH;
  return typeAt(step, scale, growth);
}

/** Large type covers about `share` of a box, which leaves it air. Type under `roomy` may fill it. */
const BOX = { share: 0.33, largest: 88, roomy: 22, smallest: 1, step: 0.96 };

/** Type for a picture, which cannot scroll: as large as suits its length, and always whole. */
export function fitToBox(words: CardWords, font: FontName, room: Room): CardType {
  const quote = typesetter(words.text, font, room.width);
  const author = measureAuthor(words.author);
  const covering = Math.sqrt((BOX.share * room.width * room.height) / quote.length);
  const wordLimit = quote.wholeUpTo < CREDIT.size ? Infinity : quote.wholeUpTo;
  const largest = Math.min(clamp(covering, BOX.roomy, BOX.largest), wordLimit);
  for (let size = largest; ; size *= BOX.step) {
    const type = {
      quote: quote.at(size),
      creditSize: Math.min(CREDIT.size, 0.7 * size),
      gap: Math.min(0.9 * size, 24),
    };
    const height =
      heightOf(type.quote) + type.gap + creditHeight([author], type.creditSize, room.width);
    if (height <= room.height || size <= BOX.smallest) return type;
  }
}

/** The same design at another size, as an image is of its preview. */
export function magnify({ quote, creditSize, gap }: CardType, by: number): CardType {
  return {
    quote: { ...quote, fontSize: quote.fontSize * by, lineHeight: quote.lineHeight * by },
    creditSize: creditSize * by,
    gap: gap * by,
  };
}
