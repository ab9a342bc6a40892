import { LANGUAGE_CODES } from '@/constants/languages';
import { TOPIC_IDS } from '@/constants/topics';
import { BUNDLED_QUOTES as QUOTES } from '@/lib/library/bundled';
import { ASIAN_AUTHORS, WOMEN } from '../fixtures/authorGroups';
import releasedIds from '../fixtures/released-ids.json';

const share = (test) => QUOTES.filter(test).length / QUOTES.length;
const authors = [...new Set(QUOTES.map(({ author }) => author))];
const wordsOf = (text) => text.toLowerCase().match(/[\p{L}’]+/gu);

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) => (typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`)));
const stringsOf = (language) => Object.fromEntries(flatten(require(`@/data/strings/${language}.json`)));

describe('the English library', () => {
  test('has two years of quotes, at least 30 in each topic, each with its work', () => {
    expect(QUOTES.length).toBeGreaterThanOrEqual(730);
    expect(TOPIC_IDS.filter((id) => QUOTES.filter(({ topicId }) => topicId === id).length < 30)).toEqual([]);
    expect(QUOTES.filter(({ author, work }) => !author || !work)).toEqual([]);
  });

  test('is short enough for a notification', () => {
    expect(share(({ textEn }) => textEn.length <= 120)).toBeGreaterThanOrEqual(0.7);
    expect(QUOTES.filter(({ textEn }) => textEn.length > 240)).toEqual([]);
  });

  test('has many voices', () => {
    expect(authors.length).toBeGreaterThanOrEqual(100);
    expect(authors.filter((name) => share(({ author }) => author === name) > 0.06)).toEqual([]);
    expect(share(({ author }) => WOMEN.includes(author))).toBeGreaterThanOrEqual(0.2);
    expect(share(({ author }) => ASIAN_AUTHORS.includes(author))).toBeGreaterThanOrEqual(0.12);
  });

  test('has unique ids, and gives no released id to another author', () => {
    expect(new Set(QUOTES.map(({ id }) => id)).size).toBe(QUOTES.length);
    expect(QUOTES.filter(({ id, author }) => releasedIds[id] !== author)).toEqual([]);
  });

  test('has no duplicate or overlapping excerpts', () => {
    const lines = QUOTES.map(({ id, author, textEn }) => ({ id, author, words: wordsOf(textEn), joined: ` ${wordsOf(textEn).join(' ')} ` }));
    const overlaps = (a, b) =>
      b.joined.includes(a.joined) ||
      (a.author === b.author && a.words.slice(5).some((_, at) => b.joined.includes(` ${a.words.slice(at, at + 6).join(' ')} `)));
    expect(lines.flatMap((a) => lines.filter((b) => a !== b && overlaps(a, b)).map((b) => [a.id, b.id]))).toEqual([]);
  });
});

const SCRIPTS = { hi: /\p{sc=Devanagari}/u, ja: /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u, ko: /\p{sc=Hangul}/u, zh: /\p{sc=Han}/u };

describe.each(LANGUAGE_CODES.slice(1))('%s', (language) => {
  const translations = require(`@/data/translations/${language}.json`);
  const names = require(`@/data/authors/${language}.json`);
  const script = SCRIPTS[language] ?? /\p{sc=Latin}/u;
  const lettersOf = (text) => text.match(/\p{L}/gu).filter((letter) => !/\p{sc=Common}/u.test(letter));

  test('has every quote and author, and no others', () => {
    expect(Object.keys(translations).sort()).toEqual(QUOTES.map(({ id }) => id).sort());
    expect(Object.keys(names).sort()).toEqual([...authors].sort());
    expect(new Set(Object.values(translations)).size).toBe(QUOTES.length);
  });

  test('is in its own script, tidy, with no English left in', () => {
    const faulty = QUOTES.filter(({ id, textEn }) => {
      const text = translations[id];
      const english = wordsOf(textEn);
      const joined = ` ${wordsOf(text).join(' ')} `;
      const keepsEnglish = english.slice(2).some((_, at) => joined.includes(` ${english.slice(at, at + 3).join(' ')} `));
      return keepsEnglish || text === textEn || text !== text.normalize('NFC').trim() || !lettersOf(text).every((letter) => script.test(letter));
    });
    expect(faulty.map(({ id }) => translations[id])).toEqual([]);
    expect(Object.values(names).filter((name) => !script.test(name))).toEqual([]);
  });

  test('has all the interface text, translated, with the same placeholders', () => {
    const [english, own] = [stringsOf('en'), stringsOf(language)];
    const placeholders = (strings) => Object.entries(strings).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]).sort();
    expect(placeholders(own)).toEqual(placeholders(english));
    const sentences = Object.keys(english).filter((key) => english[key].split(' ').length > 2);
    expect(sentences.filter((key) => own[key] === english[key])).toEqual([]);
  });
});

test('only English and the chosen language are loaded, and its plurals work', async () => {
  const { i18n } = require('@/lib/i18n');
  const { t } = await require('@/lib/library/languagePack').loadLanguagePack('de');
  expect(Object.keys(i18n.store.data)).toEqual(['en', 'de']);
  expect([1, 2].map((count) => t('settings.topicCount', { count }))).toEqual(['1 Thema', '2 Themen']);
});
