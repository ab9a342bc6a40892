import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { CARD_STYLES } from '@/constants/cardStyles';
import { firstLineOf, layOutFace } from '@/lib/widget/layout';
import { HOME_SIZES, WIDGET_SIZES } from '@/widgets/sizes';
import { faceOf, SAMPLES } from '../support/widgetSamples';

const { small, medium, large } = WIDGET_SIZES;
const layOut = (quote, frame, style = CARD_STYLES[0]) => layOutFace(faceOf(quote, style), frame);
const byRole = ({ blocks }) => Object.fromEntries(blocks.map((block) => [block.role, block]));
const words = (count) => Array(count).fill('garden').join(' ');

/** As Android's TextView counts it. */
const heightOf = ({ paddingY, blocks }) =>
  blocks.reduce(
    (sum, { fontFamily, fontSize, lineHeight, maxLines, gapBelow }) =>
      sum + fontSize * firstLineOf(fontFamily) + (maxLines - 1) * lineHeight + gapBelow,
    2 * paddingY,
  );

test('Widget: whatever the words, style and room, the author stays inside the frame', () => {
  const unit = fc.constantFrom('a', 'W', 'word ', ' ', '\n', '愛', '한', 'कि', '🙂');
  const text = (maxLength) => fc.string({ unit, minLength: 1, maxLength, size: 'max' });
  const side = fc.integer({ min: 80, max: 600 });
  const quotes = fc.record({
    text: text(200),
    author: text(80),
    original: text(99),
    work: text(60),
  });
  const frames = fc.record({ width: side, height: side });
  fc.assert(
    fc.property(quotes, frames, fc.constantFrom(...CARD_STYLES), (quote, frame, style) => {
      const layout = layOut(quote, frame, style);
      expect(heightOf(layout)).toBeLessThanOrEqual(frame.height + 1e-9);
      expect(byRole(layout).author.text).toBe(quote.author);
      expect(byRole(layout).quote.fontSize).toBeGreaterThanOrEqual(13);
      for (const { maxLines } of layout.blocks) expect(maxLines).toBeGreaterThanOrEqual(1);
    }),
    { seed: 15, numRuns: 500 },
  );
});

test('the text size depends on the widget’s size and style, never on the quote', () => {
  for (const [at, size] of HOME_SIZES.entries())
    for (const quote of Object.values(SAMPLES))
      expect(byRole(layOut(quote, WIDGET_SIZES[size].frame)).quote.fontSize).toBe([13, 16, 22][at]);
  const script = CARD_STYLES.find(({ fontFamily }) => fontFamily.startsWith('DancingScript'));
  expect(byRole(layOut(SAMPLES.short, small.frame, script)).quote.fontSize).toBeGreaterThan(13);
});

test('a short quote has open lines, and a long one closes them up to gain more', () => {
  const [short, long] = [3, 40].map(
    (count) => byRole(layOut({ ...SAMPLES.short, text: words(count) }, small.frame)).quote,
  );
  expect([short.lineHeight, long.lineHeight, long.maxLines]).toEqual([18, 16, 7]);
  expect([short.gapBelow, long.gapBelow]).toEqual([8, 4]);
  const hindi = { ...SAMPLES.hindi, text: SAMPLES.hindi.text.repeat(9) };
  expect(byRole(layOut(hindi, small.frame)).quote.lineHeight).toBe(18);
});

test('a long name takes the lines it needs, and leaves the quote two', () => {
  const lines = (author, text = SAMPLES.own.text) =>
    layOut({ ...SAMPLES.own, text, author }, small.frame).blocks.map(({ maxLines }) => maxLines);
  expect(lines('Seneca')).toEqual([7, 1]);
  expect(lines('François de La Rochefoucauld')).toEqual([6, 2]);
  expect(lines('愛'.repeat(80))).toEqual([2, 6]);
  expect(lines('愛'.repeat(80), 'Go.')).toEqual([1, 8]);
  // By the estimate it just fits one line, which is too close to count on.
  expect(lines('n'.repeat(20))).toEqual([6, 2]);
});

test('in a large widget the work and the English line give way to a long quote', () => {
  const roles = (count) =>
    Object.keys(
      byRole(layOut({ ...SAMPLES.hindi, text: words(count), original: words(count) }, large.frame)),
    );
  expect(roles(6)).toEqual(['quote', 'original', 'author', 'work']);
  expect(roles(25)).toEqual(['quote', 'original', 'author']);
  expect(roles(60)).toEqual(['quote', 'author']);
  expect(byRole(layOut({ ...SAMPLES.short, work: words(40) }, large.frame)).work.maxLines).toBe(2);
  expect(Object.keys(byRole(layOut(SAMPLES.hindi, medium.frame)))).toEqual(['quote', 'author']);
});

test('a tall, narrow widget keeps the small text, and one too low still shows the author', () => {
  expect(byRole(layOut(SAMPLES.short, { width: 160, height: 330 })).quote.fontSize).toBe(13);
  const { blocks } = layOut(SAMPLES.own, { width: 10, height: 40 });
  expect(blocks.map(({ maxLines }) => maxLines)).toEqual([1, 1]);
  const sliver = layOut(SAMPLES.short, { width: 2 * small.metrics.paddingX, height: 160 });
  expect(heightOf(sliver)).toBeLessThanOrEqual(160);
});

test('Widget: a launcher that reports 0×0 gets the layout of 150×150', () => {
  expect(layOut(SAMPLES.short, { width: 0, height: 0 })).toEqual(
    layOut(SAMPLES.short, { width: 150, height: 150 }),
  );
});

test('a first line has room for the tallest and the deepest glyph of each style’s font', () => {
  for (const { fontFamily } of CARD_STYLES) {
    const font = readFileSync(require.resolve(`@/assets/generated/${fontFamily}.ttf`));
    const head = font.subarray(font.readUInt32BE(font.indexOf('head') + 8));
    const [unitsPerEm, yMin, yMax] = [18, 38, 42].map((offset) => head.readInt16BE(offset));
    expect(firstLineOf(fontFamily)).toBeGreaterThanOrEqual((yMax - yMin) / unitsPerEm);
  }
});

test.each([
  ['a wide font closes up its lines', 'Inter_400Regular', 14, 16],
  ['a narrow one need not', 'Oswald_400Regular', 14, 18],
  ['an enlarged one never lets them touch', 'DancingScript_600SemiBold', 40, 18],
])('%s', (_, font, count, lineHeight) => {
  const style = CARD_STYLES.find(({ fontFamily }) => fontFamily === font);
  const layout = layOut({ ...SAMPLES.short, text: words(count) }, small.frame, style);
  expect(byRole(layout).quote.lineHeight).toBe(lineHeight);
});

test('the English line has a gap below it, and the invitation, which stands alone, has none', () => {
  expect(byRole(layOut(SAMPLES.hindi, large.frame)).original.gapBelow).toBe(12);
  expect(layOut(null, large.frame).blocks).toMatchObject([{ gapBelow: 0 }]);
});
