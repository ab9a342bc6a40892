import { findFaults, tidyDraft, type Draft } from '../library/draft';
import type { OwnQuote } from '../library/quotes';
import { readSource } from './read';
import type { ImportPreview, ImportRefusal, ImportSource, SkippedRow, SourceRow } from './types';
import { topicOfName } from './words';

/** The screen gets a turn after this many rows, to draw the progress and answer taps. */
const ROWS_PER_TURN = 500;

/** Enough to recognise a row that is left out, which may be megabytes long. */
const EXCERPT_LENGTH = 200;

/** What bytes that are not UTF-8 become, and control codes. */
const UNREADABLE = /[\ufffd\0-\x08\x0e-\x1f]/;

/** Case and spacing do not make a quote another one. */
function identityOf({ text, author }: Pick<OwnQuote, 'text' | 'author'>): string {
  return `${text}\0${author ?? ''}`.toLowerCase().replace(/\s+/g, ' ');
}

function checkRow({ line, text, author, topic = '', problem }: SourceRow): Draft | SkippedRow {
  const row = { line, text: (text || author || topic).slice(0, EXCERPT_LENGTH) };
  if (problem) return { ...row, reason: problem };
  if (UNREADABLE.test(text + author)) return { ...row, reason: 'badCharacters' };
  const draft = tidyDraft({ text, author, topicId: topicOfName(topic) ?? null });
  const faults = findFaults(draft);
  if (faults.text) return { ...row, reason: 'text', fault: faults.text };
  return faults.author ? { ...row, reason: 'author', fault: faults.author } : draft;
}

/** Says what an import would do with every row. It saves nothing. */
export async function previewImport(
  source: ImportSource,
  existing: Iterable<OwnQuote>,
  onProgress?: (percent: number) => void,
): Promise<ImportPreview | ImportRefusal> {
  const reading = readSource(source);
  if ('refused' in reading) return reading;

  const { rows, ...notes } = reading;
  const known = new Set(Array.from(existing, identityOf));
  const preview: ImportPreview = {
    ...notes,
    quotes: [],
    duplicates: 0,
    unknownTopics: 0,
    skipped: [],
  };
  for (const [done, row] of rows.entries()) {
    if (onProgress && done > 0 && done % ROWS_PER_TURN === 0) {
      onProgress(Math.round((100 * done) / rows.length));
      await new Promise((resolve) => setTimeout(resolve));
    }
    const checked = checkRow(row);
    if ('reason' in checked) preview.skipped.push(checked);
    else if (known.has(identityOf(checked))) preview.duplicates++;
    else {
      known.add(identityOf(checked));
      preview.quotes.push(checked);
      if (row.topic && !checked.topicId) preview.unknownTopics++;
    }
  }
  return preview;
}
