import Papa from 'papaparse';

/** A table's row that is not empty. Its cells are untrimmed. */
export type TableRecord = { line: number; raw: string; cells: string[]; broken?: boolean };

export const isFilled = (cell = ''): boolean => cell.trim() !== '';

export const isPunctuation = (delimiter: string): boolean => delimiter === ',' || delimiter === ';';

/** False also for a cell of the rule under a Markdown table's header. */
const saysSomething = (cell: string): boolean => /[^\s:-]/.test(cell);

const countOf = (text: string, mark: string): number => text.split(mark).length - 1;

/** Between tabs or bars a quotation mark may be plain text; between commas it may not. */
function readLine(raw: string, line: number, delimiter: string): TableRecord {
  const { data, errors } = Papa.parse<string[]>(raw, { delimiter, newline: '\n' });
  if (errors.length === 0 && countOf(raw, '"') % 2 === 0)
    return { line, raw, cells: data[0] ?? [] };
  return { line, raw, cells: raw.split(delimiter), broken: isPunctuation(delimiter) };
}

/** Two plain quotation marks in different rows can pass for one cell of several lines. */
function maySpanRows(cell: string, delimiter: string): boolean {
  const firstLine = cell.slice(0, cell.indexOf('\n') + 1);
  return !isPunctuation(delimiter) && firstLine.includes(delimiter);
}

/** Stops soon after `limit` records. */
export function readRecords(text: string, delimiter: string, limit: number): TableRecord[] {
  const records: TableRecord[] = [];
  function keep(record: TableRecord): void {
    if (record.cells.some(saysSomething)) records.push(record);
  }

  let [line, start] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }, parser) {
      const raw = text.slice(start, meta.cursor);
      if (errors.length === 0) {
        const broken = cells.some((cell) => maySpanRows(cell, delimiter));
        keep({ line, raw: raw.trim(), cells, broken });
      } else {
        // A stray quotation mark swallows the rows after it, so each line is read again alone.
        for (const [at, part] of raw.split('\n').entries())
          if (part && records.length <= limit) keep(readLine(part, line + at, delimiter));
      }
      line += countOf(raw, '\n');
      start = meta.cursor;
      if (records.length > limit) parser.abort();
    },
  });
  return records;
}
