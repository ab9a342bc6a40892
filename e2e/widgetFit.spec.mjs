import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { create } from 'fontkit';
import { PNG } from 'pngjs';
import {
  CARD_STYLES,
  drawPickerImage,
  firstLineOf,
  HOME_SIZES,
  LANGUAGE_CODES,
  libraryFaces,
  openWidgetPage,
  TYPEFACES,
  WIDGET_SIZES,
  widgetHtml,
} from '../scripts/widget-page.mjs';

/** `ALL_STYLES=1` prints the figures of every style. The limits are for the default one. */
const STYLES = process.env.ALL_STYLES ? CARD_STYLES : CARD_STYLES.slice(0, 1);

/** For each kind of block, how many of the faces show it whole, in percent. */
async function wholeShares(page, language, faces, frame) {
  const html = `<main lang="${language}">${faces.map((face) => widgetHtml(face, frame)).join('')}</main>`;
  const whole = await page.locator('body').evaluate((body, drawn) => {
    body.innerHTML = drawn;
    return [...body.querySelectorAll('[data-role]')]
      .filter(({ scrollHeight, style, dataset }) => {
        return Math.round(scrollHeight / parseFloat(style.lineHeight)) <= dataset.lines;
      })
      .map(({ dataset }) => dataset.role);
  }, html);
  const share = (role, total) => (100 * whole.filter((one) => one === role).length) / total.length;
  return {
    quote: share('quote', faces),
    author: share('author', faces),
    original: share(
      'original',
      faces.filter(({ original }) => original),
    ),
    work: share(
      'work',
      faces.filter(({ work }) => work),
    ),
  };
}

for (const language of LANGUAGE_CODES) {
  test(`Widget: most quotes in ${language} show whole, and every author does`, async ({ page }) => {
    await openWidgetPage(page);
    const limits = { small: language === 'en' ? 90 : 85, medium: 99, large: 99 };
    for (const { id } of STYLES) {
      const faces = libraryFaces(language, id);
      for (const size of HOME_SIZES) {
        const whole = await wholeShares(page, language, faces, WIDGET_SIZES[size].frame);
        if (process.env.ALL_STYLES) console.log(language, id, size, JSON.stringify(whole));
        expect.soft(whole.author, `${size}, authors`).toBe(100);
        if (id !== CARD_STYLES[0].id) continue;
        expect.soft(whole.quote, `${size}, quotes`).toBeGreaterThanOrEqual(limits[size]);
        if (size !== 'large') continue;
        expect.soft(whole.work, 'works').toBeGreaterThanOrEqual(90);
        if (language !== 'en') expect.soft(whole.original, 'English').toBeGreaterThanOrEqual(90);
      }
    }
  });
}

test('Widget: the picker’s images are the real drawing', async ({ browser }) => {
  for (const size of HOME_SIZES) {
    const drawn = PNG.sync.read(await drawPickerImage(browser, size));
    const kept = PNG.sync.read(readFileSync(`assets/images/widget-${size}.png`));
    expect([kept.width, kept.height]).toEqual([drawn.width, drawn.height]);
    const apart = drawn.data.reduce((sum, byte, at) => sum + Math.abs(byte - kept.data[at]), 0);
    expect(apart / drawn.data.length, `${size}: run scripts/draw-images.mjs`).toBeLessThan(1);
  }
});

test('Widget: no bundled font has a glyph taller than the layout allows for', () => {
  for (const name of Object.keys(TYPEFACES)) {
    const { bbox, unitsPerEm } = create(readFileSync(`assets/generated/${name}.ttf`));
    expect((bbox.maxY - bbox.minY) / unitsPerEm, name).toBeLessThanOrEqual(firstLineOf(name));
  }
});
