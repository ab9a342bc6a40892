import * as fc from 'fast-check';
import { countCharacters, findFaults, looksLikeList, tidyDraft } from '@/lib/library/draft';
import { draft } from '../support/app';

const tidied = (text) => tidyDraft(draft(text)).text;
const faultOf = (text) => findFaults(tidyDraft(draft(text))).text?.key;

afterEach(() => jest.restoreAllMocks());

test.each(['\u2060', '\u200e', '\u3164', '\u200d', '\u2800', '\uffa0', '\xad', '\ufe0f', '\u3000'])(
  'Editor: three of %j are blank, as a quote and as an author',
  (blank) => {
    const result = tidyDraft(draft(blank.repeat(3), { author: blank.repeat(3) }));
    expect(result).toMatchObject({ text: '', author: '' });
    expect(findFaults(result).text).toEqual({ key: 'editor.tooShort', limit: 3 });
    expect(faultOf(`a${blank.repeat(3)}`)).toBe('editor.tooShort');
  },
);

test('Editor: 249 lines of one space become one blank line', () => {
  expect(tidied(`a${'\n '.repeat(249)}\nb`)).toBe('a\n\nb');
  expect(faultOf('\n '.repeat(249))).toBe('editor.tooShort');
});

test.each([
  ['9,990 accents on one letter', `abc${'\u0301'.repeat(9990)}`],
  ['accents held apart by invisible characters', `abc${'\u0301\u200b\u0316'.repeat(99)}`],
  ['an endless joined emoji', `abc${'👩\u200d'.repeat(99)}`],
])('Editor: %s are refused', (_, text) => {
  expect(faultOf(text)).toBe('editor.tooManyMarks');
});

test.each([
  [100_000, 'editor.tooLong'],
  [9990, 'editor.tooManyMarks'],
])('Editor: a letter with %d combining marks is refused without normalising', (marks, key) => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const text = `a${'\u0301\u0316'.repeat(marks / 2)}`;
  const faults = findFaults(tidyDraft(draft(text, { author: text })));
  expect(normalize).not.toHaveBeenCalled();
  expect(faults).toMatchObject({ text: { key }, author: { key: 'editor.tooLong', limit: 80 } });
});

test.each([
  'Cuộc đời đẹp',
  'स्त्री की शक्ति',
  'می\u200cخواهم',
  'שלום עולם!\u200f',
  '👨‍👩‍👧‍👦 ❤️ 🏴󠁧󠁢󠁥󠁮󠁧󠁿 👩🏽‍❤️‍💋‍👨🏿',
  'A poem,\n  indented,\n\nin verses',
])('real writing is kept as it is: %s', (text) => {
  expect([tidied(text), faultOf(text)]).toEqual([text, undefined]);
});

test('the limits count characters as people see them', () => {
  expect(countCharacters(draft('👨‍👩‍👧‍👦é'), 'text')).toBe(2);
  expect([2, 3, 500, 501].map((count) => faultOf('👨‍👩‍👧‍👦'.repeat(count)))).toEqual([
    'editor.tooShort',
    undefined,
    undefined,
    'editor.tooLong',
  ]);
});

test('tidying keeps every letter, leaves no run of blank lines, and is done in one pass', () => {
  const unit = fc.constantFrom(...'ab愛 \n\r\t\0\u2028\u200b\u200d\u200e\u2060\u3164\ufeff');
  const letters = (text) => text.replace(/[^ab愛]/g, '');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) => {
      const once = tidied(text);
      expect(letters(once)).toBe(letters(text));
      expect(once).not.toMatch(/\n[^ab愛]*\n[^ab愛]*\n/);
      expect(once === '').toBe(letters(text) === '');
      expect(tidied(once)).toBe(once);
    }),
    { seed: 19, numRuns: 500 },
  );
});

test('a long list is told from a poem and from one long paragraph', () => {
  const isList = (text) => {
    const result = tidyDraft(draft(text));
    return looksLikeList(result, findFaults(result));
  };
  const line = 'A line worth keeping — Gran\n';
  expect(
    [line.repeat(12), line.repeat(5000), `${'word '.repeat(50)}\n\n`.repeat(3)].map(isList),
  ).toEqual([true, true, true]);
  expect([line.repeat(4), 'word '.repeat(200)].map(isList)).toEqual([false, false]);
});
