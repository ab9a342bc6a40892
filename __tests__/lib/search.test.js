import * as fc from 'fast-check';
import { findFaults, tidyDraft } from '@/lib/library/draft';
import { ENGLISH_PACK, loadLanguagePack } from '@/lib/library/languagePack';
import { byOwnRef, findQuote, LIBRARY } from '@/lib/library/quotes';
import { searchQuotes } from '@/lib/library/search';
import { draft } from '../support/app';

const NONE = new Map();
const search = (query, pack = ENGLISH_PACK, topicId = null) =>
  searchQuotes({ query, topicId }, pack, NONE);

function finds(query, text) {
  const own = byOwnRef([{ id: 'a', text, author: null, topicId: null }]);
  return searchQuotes({ query, topicId: null }, ENGLISH_PACK, own).includes('user:a');
}

test.each([
  ['cuoc doi', 'Cuộc đời', true],
  ['人生 希望', '希望のある人生', true],
  ['人生 希望', '人生は長い', false],
  ['काम', 'कम', false],
  ['काम', 'अच्छा काम', true],
  ['かき', 'がき', false],
  ['かき', 'かぎ', false],
  ["don't", 'Don’t stop', true],
  ['don’t', "Don't stop", true],
  ['100%', 'Give 100% today', true],
  ['100%', 'Give 1000 today', false],
  ['(a', 'one (a) two', true],
  ['( .*', 'one (a) two', false],
  ['.*', 'anything', false],
  ['.*', 'a .* b', true],
  ['  STRASSE   große ', 'Die Große Straße', true],
  ['glueck', 'Glück', true],
  ['coeur', 'Le cœur', true],
  ['जिंदगी', 'ज़िंदगी', true],
  ['राज़', 'राज करो', false],
  ['ｶｷ', 'カキ', true],
  ['사라', '사랑', false],
  ['“wait and hope”', 'Wait and hope', true],
])('Search: %j in %j is %s', (query, text, found) => {
  expect(finds(query, text)).toBe(found);
});

test('under two characters, the topic alone filters', () => {
  expect(search('z')).toHaveLength(LIBRARY.size);
  expect(search(' z ', ENGLISH_PACK, 'hope')).toEqual(
    [...LIBRARY.keys()].filter((ref) => LIBRARY.get(ref).topicId === 'hope'),
  );
});

test('an author is found by the name in either language', async () => {
  const chinese = await loadLanguagePack('zh');
  expect(search('confucius').length).toBeGreaterThan(5);
  expect(search('孔子', chinese)).toEqual(search('confucius'));
  expect(search('confucius', chinese)).toEqual(search('confucius'));
});

test.each(['en', 'vi', 'fr', 'de', 'hi', 'ko'])(
  'any words of a quote in %s find it, in any order, case and form',
  async (language) => {
    const pack = await loadLanguagePack(language);
    const retype = fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => text.normalize('NFD'),
      (text) => ` ${text.replaceAll('’', "'")}  `,
    );
    const query = fc.constantFrom(...LIBRARY.keys()).chain((ref) => {
      const { text, original = '', author } = findQuote(ref, pack, NONE);
      return fc.tuple(
        fc.constant(ref),
        fc.shuffledSubarray(`${text} ${original} ${author}`.split(' '), {
          minLength: 1,
          maxLength: 3,
        }),
      );
    });
    fc.assert(
      fc.property(query, retype, ([ref, words], typed) =>
        search(typed(words.join(' ')), pack).includes(ref),
      ),
      { seed: 3, numRuns: 100 },
    );
  },
);

test('a missing translation shows the English, with no second line', async () => {
  const spanish = await loadLanguagePack('es');
  const { textEn } = LIBRARY.get('lib:hope-001');
  expect(findQuote('lib:hope-001', spanish, NONE).original).toBe(textEn);
  expect(findQuote('lib:hope-001', { ...spanish, translations: {} }, NONE)).toMatchObject({
    text: textEn,
    original: undefined,
  });
});

test.each([
  ['two letters in spaces', draft('  ab \n\u200b'), 'editor.tooShort', undefined],
  ['500 family emoji', draft('👨‍👩‍👧‍👦'.repeat(500)), undefined, undefined],
  ['500 Hindi conjuncts', draft('क्षि'.repeat(500)), undefined, undefined],
  ['501 letters', draft('a'.repeat(501)), 'editor.tooLong', undefined],
  [
    'a million accents on three letters',
    draft(`abc${'\u0301'.repeat(1e6)}`),
    'editor.tooLong',
    undefined,
  ],
  [
    'an author of 80',
    draft('abc', { author: ` ${'é'.normalize('NFD').repeat(80)} ` }),
    undefined,
    undefined,
  ],
  ['an author of 81', draft('abc', { author: 'a'.repeat(81) }), undefined, 'editor.tooLong'],
])('the editor’s limits: %s', (_, typed, textFault, authorFault) => {
  const { text, author } = findFaults(tidyDraft(typed));
  expect([text?.key, author?.key]).toEqual([textFault, authorFault]);
});
