import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { TopicId } from '@/constants/topics';

/** In characters as people see them. */
export const DRAFT_LIMITS = { text: { min: 3, max: 500 }, author: { min: 0, max: 80 } };

export type Draft = { text: string; author: string; topicId: TopicId | null };
export type DraftFault = {
  key: 'editor.tooShort' | 'editor.tooLong' | 'editor.tooManyMarks';
  limit: number;
};
export type DraftFaults = { text?: DraftFault; author?: DraftFault };

type Limits = typeof DRAFT_LIMITS.text;

/** More code units than any real character has. The longest emoji has 15. */
const MAX_CHARACTER_UNITS = 20;
const STACKED_MARKS = new RegExp(`\\p{M}{${MAX_CHARACTER_UNITS}}`, 'u');

/** Control codes, zero-width spaces and fillers. Joiners and direction marks stay: scripts need them. */
const INVISIBLE =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u115f\u1160\u180e\u200b\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0]/g;
const LINE_BREAK = /\r\n|[\n\v\f\r\u2028\u2029]/;
const BLANK_BRAILLE_CELL = /\u2800/g;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const DIRECTION_MARKS = ['\u200e', '\u200f', '\u061c'];

const LIST_LINES = 10;

const isHuge = (text: string, { max }: Limits): boolean => text.length > max * MAX_CHARACTER_UNITS;

function tidy(raw: string, limits: Limits): string {
  const trimmed = raw.trim();
  if (isHuge(trimmed, limits)) return trimmed;
  const text = trimmed
    .replace(INVISIBLE, '')
    .replace(BLANK_BRAILLE_CELL, ' ')
    .split(LINE_BREAK)
    .map((line) => (VISIBLE.test(line) ? line.trimEnd() : ''))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  // Normalising a run of marks takes quadratic time, and such text is refused anyway.
  return STACKED_MARKS.test(text) ? text : text.normalize('NFC');
}

/** Trims, and drops invisible characters and runs of blank lines. Huge text is only trimmed. */
export function tidyDraft({ text, author, topicId }: Draft): Draft {
  const name = tidy(author, DRAFT_LIMITS.author);
  return {
    text: tidy(text, DRAFT_LIMITS.text),
    author: isHuge(name, DRAFT_LIMITS.author) ? name : name.replace(/\s+/g, ' '),
    topicId,
  };
}

function charactersOf(text: string): string[] {
  return [...splitGraphemes(text)].filter((character) => !DIRECTION_MARKS.includes(character));
}

/** The length that the limits apply to. Undefined for huge text, which is not counted. */
export function countCharacters(tidied: Draft, field: keyof DraftFaults): number | undefined {
  const text = tidied[field];
  return isHuge(text, DRAFT_LIMITS[field]) ? undefined : charactersOf(text).length;
}

/** More likely many quotes than one: very many lines, or several that are too long together. */
export function looksLikeList({ text }: Draft, faults: DraftFaults): boolean {
  const lines = text.split(LINE_BREAK, 4 * LIST_LINES).filter((line) => line.trim()).length;
  return lines >= (faults.text?.key === 'editor.tooLong' ? 3 : LIST_LINES);
}

function findFault(text: string, limits: Limits): DraftFault | undefined {
  const tooLong: DraftFault = { key: 'editor.tooLong', limit: limits.max };
  if (isHuge(text, limits)) return tooLong;
  const characters = charactersOf(text);
  if (characters.some(({ length }) => length > MAX_CHARACTER_UNITS))
    return { key: 'editor.tooManyMarks', limit: MAX_CHARACTER_UNITS };
  if (characters.length < limits.min) return { key: 'editor.tooShort', limit: limits.min };
  return characters.length > limits.max ? tooLong : undefined;
}

export function findFaults(tidied: Draft): DraftFaults {
  return {
    text: findFault(tidied.text, DRAFT_LIMITS.text),
    author: findFault(tidied.author, DRAFT_LIMITS.author),
  };
}
