import * as fc from 'fast-check';
import Papa from 'papaparse';
import { LANGUAGE_CODES } from '@/constants/languages';
import { previewImport } from '@/lib/import/preview';
import { captureReports, draft, onboard } from '../support/app';
import { device } from '../support/device';

const preview = (text, name, more) => previewImport({ text, name, ...more }, []);
const pairsOf = ({ quotes }) => quotes.map(({ text, author }) => [text, author]);
const reasonsOf = ({ skipped }) => skipped.map(({ line, reason }) => [line, reason]);

const RAIN = ['Rain passes, roots stay.', 'Uncle Theo'];
const ASK = ['Ask "why" twice; then act.', ''];
const WATER = ['水到渠成', '成语'];
const THREE = [RAIN, ASK, WATER];

describe('Import: forms', () => {
  const FORMS = {
    'commas.csv':
      'Quote,Author\n"Rain passes, roots stay.",Uncle Theo\n"Ask ""why"" twice; then act.",\n水到渠成,成语\n',
    'commas, no header.csv':
      '"Rain passes, roots stay.",Uncle Theo\n"Ask ""why"" twice; then act.",\n水到渠成,成语',
    'semicolons under a title.csv':
      '\ufeffMon carnet;;\r\n;;\r\nN°;AUTEUR ;Citation\r\n1;Uncle Theo;Rain passes, roots stay.\r\n;;\r\n2;;"Ask ""why"" twice; then act."\r\n3;成语;水到渠成\r\n',
    'author first, no header.csv':
      '7;Uncle Theo;Rain passes, roots stay.;2026-05-01\n8;;"Ask ""why"" twice; then act.";2026-05-02\n9;成语;水到渠成;2026-05-03',
    'a source after the text.tsv':
      'Uncle Theo\tRain passes, roots stay.\tLetters\n\tAsk "why" twice; then act.\tNotes\n成语\t水到渠成\tBook',
    'an unknown name for the text.csv':
      'Author,Line\nUncle Theo,"Rain passes, roots stay."\n,"Ask ""why"" twice; then act."\n成语,水到渠成',
    'cells.tsv': 'Rain passes, roots stay.\tUncle Theo\nAsk "why" twice; then act.\n水到渠成\t成语',
    'bars.csv':
      'Uncle Theo || Rain passes, roots stay.\n||Ask "why" twice; then act.\n成语||水到渠成',
    'a Markdown table.txt':
      '| Quote | Author |\n|---|:--|\n| Rain passes, roots stay. | Uncle Theo |\n| Ask "why" twice; then act. | |\n| 水到渠成 | 成语 |',
    'a code fence.txt':
      '```csv\ntext;author\nRain passes, roots stay.;Uncle Theo\n"Ask ""why"" twice; then act.";\n水到渠成;成语\n```',
    'lines.txt':
      'Rain passes, roots stay. -- Uncle Theo\rAsk "why" twice; then act.\r水到渠成——成语',
    'lines saved as.csv':
      'Rain passes, roots stay. - Uncle Theo\nAsk "why" twice; then act.\n水到渠成 - 成语',
    'numbers.txt':
      'Things to keep\n1) „Rain passes, roots stay.“ – Uncle Theo\n2)\tAsk "why" twice; then act.\n3、『水到渠成』―成语',
    'bullets.txt':
      '•\tRain passes, roots stay. ~ Uncle Theo\n•\t"Ask "why" twice; then act."\n\n•\t水到渠成 — 成语',
    'dashes as bullets.txt':
      '# Notes\n- Rain passes, roots stay.\n  - Uncle Theo\n- Ask "why" twice; then act.\n- 水到渠成 - 成语',
    'a title over lines.txt':
      'For hard days\n\n“Rain passes, roots stay.” Uncle Theo\nAsk "why" twice; then act.\n水到渠成 — 成语',
    'names under quotations.txt':
      'My best quotes\n\n> "Rain passes, roots stay."\n> Uncle Theo\n\n> Ask "why" twice; then act.\n\n> 水到渠成\n> — 成语',
    'paragraphs.txt':
      '«\xa0Rain\xa0passes, roots stay.\xa0»\n-Uncle Theo\n\nAsk "why" twice; then act.\n---\n水到渠成\n\n— 成语',
  };

  test.each(Object.entries(FORMS))('%s, as a file and pasted', async (name, text) => {
    for (const result of [await preview(text, name), await preview(text)]) {
      expect(pairsOf(result)).toEqual(THREE);
      expect(result.skipped.filter(({ reason }) => reason !== 'heading')).toEqual([]);
    }
  });

  test.each([
    ['Life is short — live it.'],
    ['Hope - the thing that gets up first'],
    ['Well-being is a habit.'],
    ['人生——就是一场旅行。'],
    ['"Go," she said, "and go now."'],
    ['1.5 steps are more than none.'],
    ['Slow down, breathe.\nLook up, smile.'],
    ['One day; one step.\nOne step; one day.'],
    ['不怕慢,就怕站\n活到老,学到老'],
    ['Be kind\nStay curious'],
    ['Love, Always\nHope, Still'],
  ])('punctuation stays in the text: %s', async (text) => {
    expect(pairsOf(await preview(text))).toEqual(text.split('\n').map((line) => [line, '']));
  });

  test.each([
    ['Wait — then leap. — Ana Ruiz Jr.', 'Wait — then leap.', 'Ana Ruiz Jr.'],
    ['Keep going. — my old coach', 'Keep going.', 'my old coach'],
    ['Keep going - Jean-Paul de la Rue', 'Keep going', 'Jean-Paul de la Rue'],
    ['Keep going. — Ana - Letters', 'Keep going.', 'Ana - Letters'],
    ['‘Don’t stop.’ — Ana', 'Don’t stop.', 'Ana'],
    ['चलते रहो। - दादी', 'चलते रहो।', 'दादी'],
  ])('an author after a dash: %s', async (line, text, author) => {
    expect(pairsOf(await preview(line))).toEqual([[text, author]]);
  });

  test('a verse stays whole, a list with a gap stays a list, and the reader can say otherwise', async () => {
    const verses = 'The lamp is low,\nthe night is kind.\n— Ana\n\nSleep now.';
    expect(pairsOf(await preview(verses))).toEqual([
      ['The lamp is low,\nthe night is kind.', 'Ana'],
      ['Sleep now.', ''],
    ]);
    expect((await preview(verses, undefined, { joinLines: false })).quotes).toHaveLength(3);

    const list = 'Walk on.\nLook up.\n\nSlow down.\nBegin again.';
    expect(await preview(list)).toMatchObject({ joinLines: false, quotes: { length: 4 } });
    expect((await preview(list, undefined, { joinLines: true })).quotes).toHaveLength(2);
    expect((await preview(list.replaceAll('.', ''))).quotes).toHaveLength(4);
  });

  test('a spreadsheet of one column loses its quoting, not its commas', async () => {
    const result = await preview('Quote\n"Rest, then say ""yes""."\nWalk on. — Ana', 'a.csv');
    expect(pairsOf(result)).toEqual([
      ['Rest, then say "yes".', ''],
      ['Walk on.', 'Ana'],
    ]);
  });

  test.each(LANGUAGE_CODES)(
    'the app’s own labels and topic names are known in %s',
    async (code) => {
      const { quote, editor, topics } = require(`@/data/strings/${code}.json`);
      const rows = Object.entries(topics).map(([id, name]) => [
        name,
        `A long name of ${id}`,
        `${id}!`,
      ]);
      for (const label of [quote.title, editor.text]) {
        const header = [editor.topic, editor.author, label.toUpperCase()];
        expect((await preview(Papa.unparse([header, ...rows]))).quotes).toEqual(
          Object.keys(topics).map((id) => ({
            text: `${id}!`,
            author: `A long name of ${id}`,
            topicId: id,
          })),
        );
      }
    },
  );

  test('any table with a header gives back its cells', async () => {
    const piece = fc.constantFrom(',', ';', ', and', '"', ' — ', '\n', '|', 'é', '道', ' x');
    const cell = fc.array(piece, { maxLength: 6 }).map((pieces) => `A${pieces.join('x')}zz`);
    const table = fc.record({
      texts: fc.uniqueArray(cell, { minLength: 1 }),
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n'),
      columns: fc.shuffledSubarray(['quote', 'author', 'page'], { minLength: 3 }),
      quotes: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(table, async ({ texts, ...options }) => {
        const rows = texts.map((quote, page) => ({ quote, author: 'Ruiz, Ana', page }));
        const result = await preview(Papa.unparse(rows, options));
        expect(pairsOf(result)).toEqual(texts.map((text) => [text, 'Ruiz, Ana']));
      }),
      { seed: 18, numRuns: 300 },
    );
  });
});

describe('Import: nothing is dropped silently', () => {
  test('rows that cannot import are listed by line, and the rest import', async () => {
    const lines = [
      'My notebook',
      'quote,author,topic,page',
      '"Two lines,\nboth kept.",Ana,Hoffnung,1',
      'No,Ana,,2',
      `${'x'.repeat(501)},Ana,,3`,
      `Walk on.,${'y'.repeat(81)},,4`,
      'Slow down, breathe.,Ana',
      'One,Two,Three,Four,Five',
      '"Never closed,Ana,,5',
      'Still here.,Ana,gardening,6',
      'Caf\ufffd first.,Ana,,7',
      ',Ana,,8',
      '"And, last.",Ana,,9',
    ];
    const result = await preview(lines.join('\n'), 'a.csv');
    expect(result.quotes).toEqual([
      { text: 'Two lines,\nboth kept.', author: 'Ana', topicId: 'hope' },
      { text: 'Still here.', author: 'Ana', topicId: null },
      { text: 'And, last.', author: 'Ana', topicId: null },
    ]);
    expect(reasonsOf(result)).toEqual([
      [1, 'heading'],
      [5, 'text'],
      [6, 'text'],
      [7, 'author'],
      [8, 'extraCells'],
      [9, 'extraCells'],
      [10, 'strayQuoteMark'],
      [12, 'badCharacters'],
      [13, 'text'],
    ]);
    expect(result.skipped[2].fault).toEqual({ key: 'editor.tooLong', limit: 500 });
    expect(result).toMatchObject({ unknownTopics: 1, unusedColumns: ['page'] });
  });

  test('a quotation mark in copied cells swallows no row', async () => {
    const result = await preview('"Go," she said.\tAna\n"Never closed\tBo\nSix foot two"\tCy');
    expect(pairsOf(result).map(([, author]) => author)).toEqual(['Ana', 'Bo', 'Cy']);

    const ambiguous = await preview('Go.\tAna\n"Never closed\tBo\nSix foot two"\tCy');
    expect(reasonsOf(ambiguous)).toEqual([[2, 'strayQuoteMark']]);
  });

  test('duplicates, of own quotes or of earlier rows, are counted', async () => {
    const text = 'WALK  on. — ana\nWalk on. — Bo\nLook up.\nLook up.';
    const result = await previewImport({ text }, [{ text: 'Walk on.', author: 'Ana' }]);
    expect(result.duplicates).toBe(2);
    expect(pairsOf(result)).toEqual([
      ['Walk on.', 'Bo'],
      ['Look up.', ''],
    ]);
  });

  test('every word of a list is in a quote, an author or a listed row', async () => {
    const lead = fc.constantFrom('', '', '- ', '— ', '1. ', '• ', '“', '# ', '\n', '  ');
    const end = fc.constantFrom('', '.', '.”', ':', ',', ' — Ana');
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(lead, end)), async (lines) => {
        const text = lines.map(([before, after], at) => `${before}Word${at}x${after}`).join('\n');
        const shown = JSON.stringify(await preview(text));
        lines.forEach((_, at) => expect(shown.split(`Word${at}x`)).toHaveLength(2));
      }),
      { seed: 18, numRuns: 500 },
    );
  });
});

describe('Import: limits and saving', () => {
  const lines = (count) => Array.from({ length: count }, (_, n) => `Thought ${n}.`).join('\n');

  test.each([
    ['tooMany', () => lines(10_001)],
    ['tooMany', () => `quote,author\n${'Walk on.,Ana\n'.repeat(30_000)}`],
    ['tooLarge', () => '道'.repeat(1_750_000)],
    ['notText', () => Buffer.from('\ufeffWalk on.', 'utf16le').toString()],
    ['isBackup', () => JSON.stringify(require('../fixtures/backup-version-1.json'))],
  ])('refused: %s (%#)', async (refused, text) => {
    expect(await preview(text())).toEqual({ refused });
  });

  test('10,000 quotes show progress, and are one write that keeps their order', async () => {
    const app = await onboard({ includeUserQuotes: false });
    await app.did(app.saveOwnQuote('old', draft('Written before.')));
    const progress = [];
    const { quotes } = await previewImport({ text: lines(10_000) }, [], (at) => progress.push(at));
    expect(progress).toEqual(expect.arrayContaining([5, 50, 95]));

    device.writes = 0;
    await app.did(require('@/store/importQuotes').importQuotes(quotes));
    expect(device.writes).toBe(1);
    const shown = () =>
      [...app.useOwnQuotes.getState().values()].map(({ text }) => text).join('\n');
    expect(shown()).toBe(`${lines(10_000)}\nWritten before.`);
    await app.transaction(app.loadStores);
    expect(shown()).toBe(`${lines(10_000)}\nWritten before.`);
  });

  test('an import that cannot be saved adds nothing, and says so', async () => {
    const app = await onboard();
    captureReports();
    device.writesUntilFailure = 0;
    expect(await require('@/store/importQuotes').importQuotes([draft('Walk on.')])).toBe(false);
    expect([app.useOwnQuotes.getState().size, app.message()]).toEqual([0, 'problem.saveFailed']);
  });
});
