import { endsSentence, isQuoted, looksLikeName, splitCredit, unquote } from './punctuation';
import type { Reading, SourceRow } from './types';
import { roleOfHeader } from './words';

/** A bullet or a number. "1.5 million" has neither. */
export const LIST_MARKER =
  /^(?:[•‣◦▪●○■・]|[*+·]\s|\d{1,5}\s[-–]\s|-\s\[[ x]\]|\(?\d{1,5}(?:[)）、]|[.．](?!\d)))\s*/;
const LEADING_DASH = /^\s*(?:[—―]+|[-–~]{1,2}(?!\d))/;
/** Empty, or a rule such as "---". */
const SEPARATOR = /^(?:%|[-–—―*_=~\s]*)$/;

/** Neighbouring lines that may be one quote. */
type Run = {
  lines: { line: number; text: string }[];
  marked: boolean;
  /** It follows an empty line, or opens the text. */
  opensBlock: boolean;
  author: string;
  /** The author stood on a line of their own. */
  signed: boolean;
};

/** A dash is a bullet if it opens the text, or often two lines in a row. Else it leads to an author. */
function findBulletDashes(lines: string[]): Set<string | undefined> {
  const dashes = lines
    .filter((line) => !SEPARATOR.test(line))
    .map((line) => LEADING_DASH.exec(line)?.[0]);
  const repeats = dashes.filter((dash, at) => dash && dash === dashes[at - 1]);
  const often = repeats.length * 4 >= dashes.filter(Boolean).length;
  return new Set([dashes[0], ...(often ? repeats : [])]);
}

/** A Markdown heading, or a column's name. */
const isLabel = (text: string): boolean => /^#+\s/.test(text) || roleOfHeader(text) === 'text';

function findRuns(lines: string[]): Run[] {
  const bulletDashes = findBulletDashes(lines);
  const runs: Run[] = [];
  let opensBlock = true;
  lines.forEach((raw, at) => {
    if (SEPARATOR.test(raw)) {
      opensBlock = true;
      return;
    }
    const last = runs.at(-1);
    const dash = LEADING_DASH.exec(raw)?.[0];
    const rest = raw.slice(dash?.length).trim();
    if (dash && !bulletDashes.has(dash) && last && !last.author) {
      Object.assign(last, { author: rest, signed: true });
      return;
    }
    const marker = LIST_MARKER.exec(raw.trim())?.[0];
    const marked = Boolean(marker ?? dash);
    const { text, author } = splitCredit(marker ? raw.trim().slice(marker.length) : rest);
    const line = { line: at + 1, text };
    const before = last && !opensBlock && !marked && !last.author && last.lines.at(-1)!.text;
    const closesParagraph = last?.opensBlock && SEPARATOR.test(lines[at + 1] ?? '');
    const isName = closesParagraph && !author && !endsSentence(text) && looksLikeName(text);
    if (before && isQuoted(before) && isName) {
      Object.assign(last, { author: text, signed: true });
    } else if (before && ![before, text].some((part) => isQuoted(part) || isLabel(part))) {
      last.lines.push(line);
      last.author = author;
    } else runs.push({ lines: [line], marked, opensBlock, author, signed: false });
    opensBlock = false;
  });
  return runs;
}

const textOf = ({ lines }: Run): string => lines.map(({ text }) => text).join('\n');

/** A guess, which the preview lets the reader turn round. */
function looksLikeParagraphs(runs: Run[], longRuns: Run[]): boolean {
  if (longRuns.every((run) => run.signed || run.marked || isQuoted(textOf(run)))) return true;
  if (runs.length === 1 || !runs.every(({ opensBlock }) => opensBlock)) return false;
  const breaksSentence = ({ lines }: Run): boolean =>
    lines.length <= 12 &&
    lines.slice(0, -1).some(({ text }) => !endsSentence(text)) &&
    lines.slice(1).some(({ text }) => endsSentence(text) || /^\p{Ll}/u.test(text));
  return longRuns.length * 2 < runs.length || longRuns.some(breaksSentence);
}

/** A label, or a first line that is no sentence and is unlike the list below it. */
function isHeading(run: Run, at: number, runs: Run[]): boolean {
  const text = textOf(run);
  if (run.marked || run.author) return false;
  if (run.lines.length === 1 && (isLabel(text) || /[:：]$/.test(text))) return true;
  const next = runs[1];
  if (at > 0 || !next || endsSentence(text)) return false;
  if (next.marked) return true;
  if (run.lines.length > 1 || !next.opensBlock) return false;
  const isOneBlock = runs.length > 2 && !runs.slice(2).some(({ opensBlock }) => opensBlock);
  return isOneBlock || text.split(' ', 6).some(isLabel);
}

/** Reads a quote from each line, or from each paragraph. */
export function readList(lines: string[], chosenJoin?: boolean): Reading {
  // Markdown puts ">" before each line of a quotation.
  const runs = findRuns(lines.map((line) => line.replace(/^> ?/, '')));
  const headings = new Set(runs.filter(isHeading));
  const quoteRuns = runs.filter((run) => !headings.has(run));
  const longRuns = quoteRuns.filter((run) => run.lines.length > 1);
  const joinLines =
    longRuns.length > 0 ? (chosenJoin ?? looksLikeParagraphs(quoteRuns, longRuns)) : undefined;

  const rows = runs.flatMap((run): SourceRow[] => {
    const whole = { line: run.lines[0]!.line, text: textOf(run) };
    if (headings.has(run)) return [{ ...whole, author: '', problem: 'heading' }];
    return (joinLines ? [whole] : run.lines).map(({ line, text }, at, parts) => ({
      line,
      text: unquote(text),
      author: at === parts.length - 1 ? run.author : '',
    }));
  });
  return { rows, unusedColumns: [], joinLines };
}
