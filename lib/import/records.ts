import Papa from 'papaparse';

/** A table's row that is not empty. Its cells are untrimmed. */
export type TableRecord = { line: number; raw: string; cells: string[]; broken?: boolean };

export const isFilled = (cell = ''): boolean => cell.trim() !== '';

const countOf = (text: string, mark: string): number => text.split(mark).length - 1;

/** Between tabs or bars a quotation mark may be plain text; between commas it may not. */
function readLine(raw: string, line: number, delimiter: string): TableRecord {
  const { data, errors } = Papa.parse<string[]>(raw, { delimiter, newline: '\n' });
  if (errors.length === 0 && countOf(raw, '"') % 2 === 0)
    return { line, raw, cells: data[0] ?? [] };
  return { line, raw, cells: raw.split(delimiter), broken: /[,;]/.test(delimiter) };
}

/** Stops soon after `limit` records. */
export function readRecords(text: string, delimiter: string, limit: number): TableRecord[] {
  const records: TableRecord[] = [];
  const keep = (record: TableRecord): unknown =>
    record.cells.some(isFilled) && records.push(record);
  let [line, start] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // QuoteUnquote's files know no quoting.
    fastMode: delimiter === '||' || undefined,
    step({ data, errors, meta }, parser) {
      const raw = text.slice(start, meta.cursor);
      if (errors.length === 0) keep({ line, raw: raw.trim(), cells: data });
      // A stray quotation mark swallows the rows after it, so each line is read again alone.
      else
        for (const [at, part] of raw.split('\n').entries())
          if (part && records.length <= limit) keep(readLine(part, line + at, delimiter));
      line += countOf(raw, '\n');
      start = meta.cursor;
      if (records.length > limit) parser.abort();
    },
  });
  return records;
}
