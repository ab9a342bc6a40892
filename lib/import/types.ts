import type { Draft, DraftFault } from '../library/draft';

export const MAX_IMPORT_QUOTES = 10_000;
export const MAX_IMPORT_MB = 5;

export type ImportSource = {
  text: string;
  /** The file's name. Pasted text has none. */
  name?: string;
  /** The reader's answer to whether lines with no empty line between them are one quote. */
  joinLines?: boolean;
};

/** A quote as the source has it. `line` counts from 1. */
export type SourceRow = {
  line: number;
  text: string;
  author: string;
  topic?: string;
  /** Why it cannot be read as a quote. `text` is then the whole row. */
  problem?: 'heading' | 'strayQuoteMark' | 'extraCells';
};

export type Reading = {
  rows: SourceRow[];
  /** The header, or else the first value, of each column that is left out. */
  unusedColumns: string[];
  /** Whether neighbouring lines were joined. Absent where that makes no difference. */
  joinLines?: boolean;
};

export type SkippedRow = { line: number; text: string } & (
  | { reason: NonNullable<SourceRow['problem']> | 'badCharacters' }
  | { reason: 'text' | 'author'; fault: DraftFault }
);

export type ImportPreview = Omit<Reading, 'rows'> & {
  quotes: Draft[];
  duplicates: number;
  /** Quotes whose topic is none of the app's. They import without one. */
  unknownTopics: number;
  skipped: SkippedRow[];
};

export type ImportRefusal = {
  refused: 'tooLarge' | 'tooMany' | 'unreadable' | 'notText' | 'isBackup';
};
