import { findHeader } from './columns';
import { LIST_MARKER } from './list';
import { isFilled, readRecords, type TableRecord } from './records';
import { topicOfName } from './words';

/** Those least likely in a sentence come first. */
const DELIMITERS = ['||', '\t', ';', ',', '|'];
const SAMPLE = { records: 200, characters: 100_000 };

/** As after the comma in "Slow down, breathe." */
export const continuesSentence = (cell = ''): boolean =>
  /^ \p{Ll}/u.test(cell) && !topicOfName(cell);

/** Whether the delimiter parts cells here, and is not punctuation, an indent or a bullet's tab. */
function hasCells({ raw, cells, broken }: TableRecord, delimiter: string, inCsv: boolean): boolean {
  if (cells.length < 2 || broken) return false;
  if (delimiter === '||') return !cells.some((cell) => cell.includes('|'));
  if (delimiter === '\t') return !/^[-–—]$/.test(cells[0]!.trim()) && !LIST_MARKER.test(raw);
  if (delimiter === '|' || inCsv) return !cells.slice(1).some(continuesSentence);
  return !cells.slice(1).some((cell) => cell.startsWith(' '));
}

/** The delimiter of a table, or undefined for text that is not one. */
export function findDelimiter(text: string, inCsv: boolean): string | undefined {
  const sample = text.trimStart().slice(0, SAMPLE.characters);
  const tables = DELIMITERS.filter((delimiter) => sample.includes(delimiter)).map((delimiter) => ({
    delimiter,
    records: readRecords(sample, delimiter, SAMPLE.records),
  }));
  const headed = tables.find(({ records }) => (findHeader(records)?.namedColumns ?? 0) > 1);
  if (headed) return headed.delimiter;

  const shares = tables.map(({ delimiter, records }) => {
    const rows = records.filter((record) => hasCells(record, delimiter, inCsv));
    const share = rows.length / records.length;
    const hasPair = rows.some(({ cells }) => cells.filter(isFilled).length > 1);
    if (delimiter === '||' || (delimiter === '\t' && hasPair))
      return { delimiter, share: share >= 0.25 ? 1 : 0 };
    // Chinese has no space after a comma, so other text must also show a mark of a table.
    const showsCells = (raw: string): boolean =>
      /["”.!?。][,;]|[,;]"|^[,;]|[,;]$|[;|]|,[A-Z]/.test(raw);
    const plausible = inCsv || findHeader(rows) || rows.some(({ raw }) => showsCells(raw));
    return { delimiter, share: hasPair && plausible ? share : 0 };
  });
  return shares
    .filter(({ share }) => share >= (inCsv ? 0.5 : 0.6))
    .sort((a, b) => b.share - a.share)[0]?.delimiter;
}
