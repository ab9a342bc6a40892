import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CARD_STYLES } from '@/constants/cardStyles';
import { PALETTES } from '@/constants/colors';
import { needsSystemFont, TYPEFACES } from '@/constants/typography';
import { BUNDLED_QUOTES } from '@/lib/library/bundled';

const SCHEMES = ['light', 'dark'];
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const mix = (from, to, part) => from.map((channel, index) => channel + (to[index] - channel) * part);

function luminance(rgb) {
  const [r, g, b] = rgb.map((value) => value / 255).map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(SCHEMES)('%s', (scheme) => {
  test.each(CARD_STYLES)('style $id reaches 4.5:1 across its gradient', ({ [scheme]: { from, to, text, accent } }) => {
    for (let part = 0; part <= 1; part += 0.0625) {
      const ground = mix(channels(from), channels(to), part);
      for (const ink of [text, accent]) expect(contrast(channels(ink), ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('the 12 styles have grounds that are far apart', () => {
    const grounds = CARD_STYLES.map(({ [scheme]: { from, to } }) => [...channels(from), ...channels(to)]);
    const distances = grounds.flatMap((a, index) => grounds.slice(index + 1).map((b) => Math.hypot(...a.map((value, at) => value - b[at]))));
    expect(distances).toHaveLength(66);
    expect(Math.min(...distances)).toBeGreaterThan(30);
  });

  test('all interface text reaches 4.5:1', () => {
    const palette = PALETTES[scheme];
    const pairs = ['text', 'muted', 'gold', 'danger'].flatMap((ink) => [[ink, 'background'], [ink, 'surface']]);
    const weak = [...pairs, ['onButton', 'button']].filter(([ink, ground]) => contrast(channels(palette[ink]), channels(palette[ground])) < 4.5);
    expect(weak).toEqual([]);
  });
});

describe('fonts', () => {
  // fontkit needs Node's decoder; Expo's knows only UTF-8.
  globalThis.TextDecoder = require('node:util').TextDecoder;
  const { create } = require('fontkit');
  const texts = ['vi', 'es', 'pt', 'fr', 'de', 'id'].flatMap((language) => [
    ...Object.values(require(`@/data/translations/${language}.json`)),
    ...Object.values(require(`@/data/authors/${language}.json`)),
    ...Object.values(require(`@/data/works/${language}.json`)),
    JSON.stringify(require(`@/data/strings/${language}.json`)),
  ]);
  const latin = [...texts, ...BUNDLED_QUOTES.flatMap(({ textEn, author, work, piece }) => [textEn, author, work, piece])].join('');

  test.each(Object.keys(TYPEFACES))('%s has every Latin-script character used', (name) => {
    const font = create(readFileSync(join(__dirname, `../../assets/generated/${name}.ttf`)));
    const missing = [...new Set(latin + latin.toUpperCase())].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
    expect(missing).toEqual([]);
  });

  test('other scripts get the system font', () => {
    expect([latin, 'आशा', 'きぼう', '희망', '希望', 'Надежда'].map(needsSystemFont)).toEqual([false, true, true, true, true, true]);
  });
});
