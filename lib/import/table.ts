import { findHeader, inferColumns } from './columns';
import { continuesSentence } from './delimiter';
import { endsSentence, splitCredit, unquote } from './punctuation';
import { isFilled, isPunctuation, type TableRecord } from './records';
import type { Reading, SourceRow } from './types';
import { roleOfHeader } from './words';

const filledCells = ({ cells }: TableRecord): string[] =>
  cells.filter(isFilled).map((cell) => cell.trim());

/** With no header: lone cells at the top that are no sentences, and are set off or a mere label. */
function countTitleRows(records: TableRecord[]): number {
  const count = records.findIndex((record) => {
    const [first = '', second] = filledCells(record);
    return second !== undefined || endsSentence(first);
  });
  const [title, next] = [records[count - 1], records[count]];
  if (!title || !next || count > 3) return 0;
  const setOff = next.line > title.line + 1 || title.cells.length < next.cells.length;
  const isOneWord = /^[A-Za-zÀ-ÿ]+$/.test(filledCells(title).join());
  return setOff || isOneWord || roleOfHeader(title.raw) ? count : 0;
}

/** The number of cells that most rows have. */
function usualWidth(records: TableRecord[]): number {
  const counts = new Map<number, number>();
  for (const { cells } of records)
    if (cells.length > 1) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 1;
}

export function readTable(records: TableRecord[], delimiter: string): Reading {
  const header = findHeader(records);
  const bodyStart = header ? records.indexOf(header.record) + 1 : countTitleRows(records);
  const body = records.slice(bodyStart);
  const labels = header?.record.cells;
  const width = labels?.length ?? usualWidth(body);
  const fits = ({ cells, broken }: TableRecord): boolean =>
    !broken && !cells.slice(width).some(isFilled);
  const sound = body.filter(fits);
  // QuoteUnquote puts the author first.
  const columns = inferColumns(sound, header, delimiter === '||' ? 1 : undefined);
  const isPadded = (labels ?? sound[0]?.cells)?.[1]?.startsWith(' ');

  function problemOf(record: TableRecord): SourceRow['problem'] {
    if (record.broken) return 'strayQuoteMark';
    if (record.raw.toLowerCase() === header?.record.raw.toLowerCase()) return 'heading';
    // An unquoted comma moves the rest of the sentence into the next cell.
    const spills =
      isPunctuation(delimiter) &&
      !isPadded &&
      continuesSentence(record.cells[(columns.text ?? 0) + 1]);
    return spills || !fits(record) ? 'extraCells' : undefined;
  }

  function toRow(record: TableRecord, at: number): SourceRow {
    const { line, cells } = record;
    const problem = at < bodyStart ? 'heading' : problemOf(record);
    if (problem === 'heading')
      return { line, text: filledCells(record).join(', '), author: '', problem };
    if (problem) return { line, text: record.raw, author: '', problem };
    const cell = (column?: number): string => cells[column ?? -1]?.trim() ?? '';
    const { text, author } =
      columns.author === undefined || cells.length === 1
        ? splitCredit(cell(cells.length === 1 ? 0 : columns.text))
        : { text: cell(columns.text), author: cell(columns.author).replace(/^[-–—―~]+\s*/, '') };
    return { line, text: unquote(text), author: unquote(author), topic: cell(columns.topic) };
  }

  const used = new Set(Object.values(columns));
  const unused = new Map<number, string>();
  for (const { cells } of sound)
    cells.forEach((cell, at) => {
      if (!used.has(at) && !unused.has(at) && isFilled(cell))
        unused.set(at, (labels?.[at]?.trim() || cell.trim()).slice(0, 40));
    });

  // The header is the one row that the preview need not account for.
  const rows = records.map(toRow).filter((_, at) => !header || at !== bodyStart - 1);
  return { rows, unusedColumns: [...unused.values()].slice(0, 50) };
}
