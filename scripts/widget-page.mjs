// The Android widget's layout as a web page, for the picker's images and the tests of what fits.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';

const ROOT = join(dirname(fileURLToPath(import.meta.url)), '..');
const require = createRequire(import.meta.url);

/** Runs one of the app's modules that needs no phone. */
function load(name, folder = ROOT) {
  const path = name.startsWith('@/') ? join(ROOT, name.slice(2)) : join(folder, name);
  if (!/^(@\/|\.)/.test(name)) return require(name);
  if (path.endsWith('.json')) return require(path);
  const { outputText } = ts.transpileModule(readFileSync(`${path}.ts`, 'utf8'), {
    compilerOptions: { module: 'commonjs', target: 'es2022', esModuleInterop: true },
  });
  const exports = {};
  new Function('exports', 'require', outputText)(exports, (next) => load(next, dirname(path)));
  return exports;
}

export const { CARD_STYLES } = load('@/constants/cardStyles');
export const { LANGUAGE_CODES } = load('@/constants/languages');
export const { HOME_SIZES, WIDGET_SIZES } = load('@/widgets/sizes');
export const { firstLineOf, layOutFace } = load('@/lib/widget/layout');
export const { TYPEFACES } = load('@/constants/typography');
const { CORNER_RADIUS } = load('@/widgets/blocks');
const { findQuote, LIBRARY } = load('@/lib/library/quotes');
const { widgetFace } = load('@/lib/widget/face');

/** The face of every quote that can still be drawn, in that language and style. */
export function libraryFaces(language, widgetStyleId) {
  const part = (folder) => (language === 'en' ? {} : load(`@/data/${folder}/${language}.json`));
  const pack = { language, translations: part('translations'), authors: part('authors') };
  const look = { theme: 'system', widgetStyleId };
  const credits = { titles: part('works') };
  return [...LIBRARY]
    .filter(([, { retired }]) => !retired)
    .map(([ref]) => widgetFace(findQuote(ref, pack, new Map()), look, String, credits));
}

const fontFace = (name) =>
  `@font-face{font-family:${name};src:url(data:font/ttf;base64,${readFileSync(join(ROOT, `assets/generated/${name}.ttf`), 'base64')})}`;

/** Noto is what Android falls back to. The rest keeps Chromium from fitting more than a phone. */
export async function openWidgetPage(page) {
  await page.setContent(`<style>${Object.keys(TYPEFACES).map(fontFace).join('')}
    body{margin:0;font-family:'Noto Sans';text-rendering:geometricPrecision;white-space:pre-line;
      overflow-wrap:anywhere;text-spacing-trim:space-all}
    :lang(ko){word-break:keep-all}</style><body></body>`);
  await page.evaluate('Promise.all([...document.fonts].map((font) => font.load()))');
}

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** A block that is cut has a `scrollHeight` of more lines than its `data-lines`. */
export function widgetHtml(face, frame, scheme = 'light') {
  const { paddingX, paddingY, blocks } = layOutFace(face, frame);
  const colors = face[scheme];
  const block = ({ role, text, tone, fontFamily, fontSize, lineHeight, maxLines, gapBelow }) =>
    `<div data-role="${role}" data-lines="${maxLines}" style="display:-webkit-box;flex:none;
      -webkit-box-orient:vertical;-webkit-line-clamp:${maxLines};overflow:hidden;
      font:${fontSize}px/${lineHeight}px ${fontFamily ?? "'Noto Sans'"};
      margin-bottom:${gapBelow}px;color:${colors[tone]}">${escaped(text)}</div>`;
  return `<div style="width:${frame.width}px;height:${frame.height}px;box-sizing:border-box;
    padding:${paddingY}px ${paddingX}px;border-radius:${CORNER_RADIUS}px;display:flex;
    flex-direction:column;justify-content:center;text-align:${face.align};
    background:linear-gradient(${colors.from},${colors.to})">${blocks.map(block).join('')}</div>`;
}

const PICTURED = {
  text: 'Not knowing when the dawn will come I open every door.',
  author: 'Emily Dickinson',
  work: 'Poems',
};

/** The picker's image of that size: the default style, at twice its size in dp. */
export async function drawPickerImage(browser, size) {
  const { frame } = WIDGET_SIZES[size];
  const look = { theme: 'system', widgetStyleId: CARD_STYLES[0].id };
  const page = await browser.newPage({ viewport: frame, deviceScaleFactor: 2 });
  await openWidgetPage(page);
  const html = widgetHtml(widgetFace(PICTURED, look, String), frame, 'dark');
  await page.locator('body').evaluate((body, drawn) => (body.innerHTML = drawn), html);
  const image = await page.screenshot({ omitBackground: true });
  await page.close();
  return image;
}
