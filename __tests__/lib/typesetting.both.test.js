import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { TEXT_SCALES, TYPEFACES } from '@/constants/typography';
import { BUNDLED_QUOTES } from '@/lib/library/bundled';
import { ENGLISH_PACK } from '@/lib/library/languagePack';
import { lifeYears } from '@/lib/library/lifeYears';
import { faceFor } from '@/lib/typesetting/face';
import { fitToBox, fitToScreen } from '@/lib/typesetting/fit';
import { lineBreaks } from '@/lib/typesetting/lineBreaks';

const SERIF = 'PlayfairDisplay_400Regular';
const SEEDED = { seed: 13, numRuns: 300 };
const JOINER = '\u2060';

const translated = ['de', 'hi', 'ja', 'ko', 'zh'].flatMap((code) =>
  Object.values(require(`@/data/translations/${code}.json`)),
);
const texts = fc.oneof(
  fc.constantFrom(...BUNDLED_QUOTES.map(({ textEn }) => textEn)),
  fc.nat(translated.length - 1).map((index) => translated[index]),
  fc.string({ unit: 'grapheme', minLength: 3, maxLength: 500, size: 'max' }),
);
const fonts = fc.constantFrom(...Object.keys(TYPEFACES));
const rooms = fc.record({
  width: fc.integer({ min: 272, max: 592 }),
  height: fc.integer({ min: 200, max: 900 }),
});

const onScreen = (text, { font = SERIF, room = { width: 312, height: 460 }, scale = 1 } = {}) =>
  fitToScreen({ text, author: 'An Author' }, font, room, scale, () => 60);

describe('sizes', () => {
  test('a short line is large, a middling one 24/38, and a long one smaller', () => {
    const [short, middling, long] = [1, 5, 20].map(
      (times) => onScreen('Hope and be busy. '.repeat(times)).quote,
    );
    expect([short.fontSize, middling.fontSize, Math.round(middling.lineHeight)]).toEqual([
      38, 24, 38,
    ]);
    expect(long.fontSize).toBeLessThan(24);
  });

  test('each text size is larger than the one before, and 145% at least a fifth larger than 100%', () => {
    fc.assert(
      fc.property(texts, fonts, rooms, (text, font, room) => {
        const sizeAt = (scale) => onScreen(text, { font, room, scale }).quote.fontSize;
        const sizes = TEXT_SCALES.map(sizeAt);
        sizes.slice(1).forEach((size, index) => expect(size).toBeGreaterThan(sizes[index]));
        expect(sizeAt(1.45)).toBeGreaterThan(1.2 * sizeAt(1));
        expect(sizeAt(2)).toBeGreaterThanOrEqual(sizeAt(1.45));
      }),
      SEEDED,
    );
  });

  test('Type: only a word that no size can hold is hyphenated', () => {
    const small = { room: { width: 272, height: 290 }, scale: 2 };
    expect(onScreen('Ein Geburtstagsgeschenk', small).quote.hyphenate).toBe(false);
    const { quote } = onScreen('Ein Donaudampfschifffahrtsgesellschaftskapitän', small);
    expect(lineBreaks('Ein', quote).android_hyphenationFrequency).toBe('full');
  });

  test('in a picture the quote is whole, and larger than its credit', () => {
    const poems = fc.integer({ min: 1, max: 160 }).map((lines) => 'la\n'.repeat(lines).trim());
    fc.assert(
      fc.property(fc.oneof(texts, poems), fonts, rooms, (text, font, room) => {
        const { quote, creditSize } = fitToBox({ text, author: 'An Author' }, font, room);
        expect(quote.lines * quote.lineHeight).toBeLessThanOrEqual(room.height);
        expect(quote.fontSize).toBeGreaterThan(creditSize);
      }),
      SEEDED,
    );
  });
});

describe('line breaks', () => {
  /** The runs that a line cannot end in, where a break is allowed between any two characters. */
  const runsOf = (text) =>
    lineBreaks(text)
      .children.match(/.(?:\u2060.)*[、。，]?/g)
      .map((run) => run.replaceAll(JOINER, ''));

  test('Type: Japanese breaks between phrases', () => {
    expect(runsOf('相手が変わったからと変わるような愛は、愛ではない。')).toEqual([
      '相手が',
      '変わったからと',
      '変わるような',
      '愛は、',
      '愛ではない。',
    ]);
  });

  test('Type: a Japanese phrase too long for a line leaves no single character', () => {
    expect(runsOf('庭を耕さなければならない。')).toEqual(['庭を', '耕さなければ', 'ならない。']);
  });

  test('Type: Korean breaks between words', () => {
    const text = '희망은 깨어 있는 꿈이다';
    if (Platform.OS === 'ios')
      expect(lineBreaks(text)).toMatchObject({
        children: text,
        lineBreakStrategyIOS: 'hangul-word',
      });
    else expect(runsOf(text).filter((run) => run !== ' ')).toEqual(text.split(' '));
  });

  test('Type: a Chinese saying breaks between clauses, and prose leaves no single character', () => {
    expect(runsOf('己所不欲，勿施于人。')).toEqual(['己所不欲，', '勿施于人。']);
    expect(runsOf('我们必须耕种我们自己的花园。').slice(-2)).toEqual(['己', '的花园。']);
  });

  test('a short last word stays with the one before', () => {
    expect(lineBreaks('Hope is what we live by.').children).toBe('Hope is what we live\u00a0by.');
  });

  test('what is added is only drawn: it hides no character, and is not read aloud', () => {
    const plain = (text) => text.replaceAll(JOINER, '').replaceAll('\u00a0', ' ');
    fc.assert(
      fc.property(texts, (text) => {
        const { children, accessibilityLabel } = lineBreaks(text);
        expect(plain(children)).toBe(plain(text));
        expect(accessibilityLabel ?? children).toBe(text);
      }),
      SEEDED,
    );
  });
});

test.each(['希望はある', '희망', '希望', 'आशा'])(
  '%s gets the system’s serif and bold where the style has them',
  (text) => {
    const faces = [SERIF, 'DancingScript_600SemiBold', 'Inter_400Regular', 'Oswald_400Regular'].map(
      (font) => faceFor(text, font),
    );
    const serif = expect.stringMatching(/serif|Mincho/);
    expect(faces).toEqual([
      { fontFamily: serif, fontWeight: '400' },
      { fontFamily: serif, fontWeight: '700' },
      { fontWeight: '400' },
      { fontWeight: '700' },
    ]);
  },
);

test.each([
  [{ born: 1817, died: 1862 }, '1817–1862'],
  [{ born: -551, died: -479, circa: true }, 'c. 551–479 BC'],
  [{ born: -4, died: 65 }, '4 BC–AD 65'],
  [{ died: -43 }, 'died 43 BC'],
  [{ born: 1440, circa: true }, 'born c. 1440'],
  [{ aliases: ['Proverb'] }, undefined],
  [undefined, undefined],
])('the years %j read %s', (facts, years) => {
  expect(lifeYears(facts, ENGLISH_PACK.t)).toBe(years);
});
