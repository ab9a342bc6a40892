import { BACKUP_FORMAT } from '../backup/types';
import { exceedsMegabytes } from '../files/size';
import { findDelimiter } from './delimiter';
import { readList } from './list';
import { readRecords } from './records';
import { readTable } from './table';
import {
  MAX_IMPORT_MB,
  MAX_IMPORT_QUOTES,
  type ImportRefusal,
  type ImportSource,
  type Reading,
} from './types';

/** Past these, reading on could only confirm that there are too many quotes. */
const MAX_RECORDS = MAX_IMPORT_QUOTES * 2;
const MAX_LINES = MAX_IMPORT_QUOTES * 20;

/** UTF-16 text and a spreadsheet's own format are full of them. */
const MAX_STRAY_NULS = 2;

/** Evens out what a copy from a web page, a chat or another system brings along. */
function normalize(text: string): string {
  return (
    text
      .replace(/^\ufeff+/, '')
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replace(/^```\w*$/gm, '')
      // No-break spaces would stop the quote from wrapping. French keeps those at its punctuation.
      .replace(/(?<!«)\xa0(?![;:!?»])/g, ' ')
  );
}

/** Null for a text that is plainly too long. */
function readRows(text: string, { name = '', joinLines }: ImportSource): Reading | null {
  const inCsv = /\.[ct]sv$/i.test(name);
  const delimiter = findDelimiter(text, inCsv);
  // A spreadsheet of one column has no delimiter, but still quotes its cells.
  if (delimiter || (inCsv && /^"/m.test(text))) {
    const records = readRecords(text, delimiter ?? '\t', MAX_RECORDS);
    return records.length > MAX_RECORDS ? null : readTable(records, delimiter ?? '\t');
  }
  const lines = text.split('\n');
  return lines.filter(Boolean).length > MAX_LINES ? null : readList(lines, joinLines);
}

/** Finds the quotes in a table or a list. docs/backup.md describes the forms. */
export function readSource(source: ImportSource): Reading | ImportRefusal {
  // A file was measured before it was read.
  if (!source.name && exceedsMegabytes(source.text, MAX_IMPORT_MB)) return { refused: 'tooLarge' };
  if (source.text.slice(0, 1000).split('\0').length > MAX_STRAY_NULS + 1)
    return { refused: 'notText' };
  if (source.text.slice(0, 100).includes(`"${BACKUP_FORMAT}"`)) return { refused: 'isBackup' };

  const reading = readRows(normalize(source.text), source);
  const count = reading?.rows.filter(({ problem }) => problem !== 'heading').length ?? Infinity;
  return reading && count <= MAX_IMPORT_QUOTES ? reading : { refused: 'tooMany' };
}
