import { endsSentence } from './punctuation';
import { isFilled, type TableRecord } from './records';
import { mayNameAuthor, roleOfHeader, topicOfName, type Role } from './words';

/** Each role's column. */
type Columns = Partial<Record<Role, number>>;

type Header = { record: TableRecord; columns: Columns; namedColumns: number };

const MAX_ROWS_ABOVE_HEADER = 20;
/** Enough to tell what a column holds. */
const SAMPLE = { rows: 200, columns: 100 };

function asHeader(record: TableRecord): Header {
  const cells = record.cells.slice(0, SAMPLE.columns);
  const columns: Columns = {};
  cells.forEach((cell, at) => {
    const role = roleOfHeader(cell);
    if (role) columns[role] ??= at;
  });
  const weak = cells.findIndex(mayNameAuthor);
  if (weak >= 0 && columns.text !== undefined) columns.author ??= weak;
  return { record, columns, namedColumns: Object.keys(columns).length };
}

/** A title may read "Quotes" too, so a row that names two columns goes first. */
export function findHeader(records: TableRecord[]): Header | undefined {
  const candidates = records.slice(0, MAX_ROWS_ABOVE_HEADER + 1).map(asHeader);
  const firstWide = candidates.find(({ record }) => record.cells.filter(isFilled).length > 1);
  const isAllLabels = firstWide?.record.cells.every((cell) => !endsSentence(cell.trim()));
  return (
    candidates.find(({ namedColumns }) => namedColumns > 1) ??
    (firstWide?.namedColumns && isAllLabels ? firstWide : undefined)
  );
}

/** Not a number, a date, a link or a flag. */
const isWords = (cell: string): boolean =>
  /\p{L}/u.test(cell) && !/^(?:https?:|\d{4}-\d\d-\d\d|[\da-f-]{32,}$|(?:true|false)$)/i.test(cell);

/** A Chinese, Japanese or Korean character says about as much as three letters. */
function proseWeight(cell: string): number {
  const dense = cell.replace(/[^\u3040-\ud7af]/g, '').length;
  return cell.length + 2 * dense + (endsSentence(cell) ? 20 : 0);
}

/** Fills in, by what the columns hold, the roles that no header names. */
export function inferColumns(body: TableRecord[], header?: Header, likelyText?: number): Columns {
  const named = header?.columns ?? {};
  const sample = body.slice(0, SAMPLE.rows);
  const width = Math.min(Math.max(0, ...sample.map(({ cells }) => cells.length)), SAMPLE.columns);
  const free = Array.from({ length: width }, (_, at) => ({
    at,
    values: sample.map(({ cells }) => cells[at]?.trim() ?? '').filter(isFilled),
  })).filter(({ at }) => !Object.values(named).includes(at));
  const mostly = (values: string[], test: (cell: string) => unknown): boolean =>
    values.filter(test).length * 2 > values.length;

  const topics = free.find(({ values }) => mostly(values, topicOfName));
  const worded = free.filter((column) => column !== topics && mostly(column.values, isWords));
  const weights = worded.map(
    ({ at, values }) =>
      values.reduce((sum, cell) => sum + proseWeight(cell), 0) * (at === likelyText ? 2 : 1),
  );
  const text = named.text ?? worded[weights.indexOf(Math.max(...weights))]?.at ?? free[0]?.at;
  // Under a header, a column of another name is an extra one.
  const author = header ? undefined : worded.find(({ at }) => at !== text)?.at;
  return { text, author: named.author ?? author, topic: named.topic ?? topics?.at };
}
