import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { TopicId } from '@/constants/topics';

const DRAFT_LIMITS = { minText: 3, maxText: 500, maxAuthor: 80 };

/** More code units than any real character has, so that a huge paste is refused uncounted. */
const MAX_UNITS_PER_CHARACTER = 20;

export type Draft = { text: string; author: string; topicId: TopicId | null };
export type DraftFault = { key: 'editor.tooShort' | 'editor.tooLong'; limit: number };
export type DraftFaults = { text?: DraftFault; author?: DraftFault };

/** Trims, and drops what a paste brings along unseen: control codes and runs of blank lines. */
function tidy(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\x08\x0b-\x1f\x7f\u200b\ufeff]/g, '')
    .replace(/\n{3,}/g, '\n\n')
    .normalize('NFC')
    .trim();
}

export function tidyDraft({ text, author, topicId }: Draft): Draft {
  return { text: tidy(text), author: tidy(author).replace(/\s+/g, ' '), topicId };
}

/** Characters as people see them; Infinity for text far past the limit. */
function countCharacters(text: string, limit: number): number {
  return text.length > limit * MAX_UNITS_PER_CHARACTER ? Infinity : countGraphemes(text);
}

function lengthFault(text: string, min: number, max: number): DraftFault | undefined {
  const length = countCharacters(text, max);
  if (length < min) return { key: 'editor.tooShort', limit: min };
  return length > max ? { key: 'editor.tooLong', limit: max } : undefined;
}

export function findFaults(tidied: Draft): DraftFaults {
  return {
    text: lengthFault(tidied.text, DRAFT_LIMITS.minText, DRAFT_LIMITS.maxText),
    author: lengthFault(tidied.author, 0, DRAFT_LIMITS.maxAuthor),
  };
}
