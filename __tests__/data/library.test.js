import { LANGUAGE_CODES } from '@/constants/languages';
import { TOPIC_IDS } from '@/constants/topics';
import facts from '@/data/authors/facts.json';
import { ASIAN_AUTHORS, WOMEN } from '../fixtures/authorGroups';
import releasedIds from '../fixtures/released-ids.json';

const ALL = TOPIC_IDS.flatMap((topicId) =>
  require(`@/data/quotes/${topicId}.json`).map((entry) => ({ ...entry, topicId })),
);
const QUOTES = ALL.filter(({ retired }) => !retired);
const titles = [...new Set(ALL.flatMap(({ piece, work }) => piece ?? work ?? []))];
const share = (test) => QUOTES.filter(test).length / QUOTES.length;
const authors = [...new Set(ALL.map(({ author }) => author))];
const wordsOf = (text) => text.toLowerCase().match(/[\p{L}’]+/gu);

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) => (typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`)));
const stringsOf = (language) => Object.fromEntries(flatten(require(`@/data/strings/${language}.json`)));

describe('the English library', () => {
  test('has three years of quotes, at least 45 in each topic', () => {
    expect(QUOTES.length).toBeGreaterThanOrEqual(1100);
    expect(TOPIC_IDS.filter((id) => QUOTES.filter(({ topicId }) => topicId === id).length < 45)).toEqual([]);
  });

  test('is short enough for a notification', () => {
    expect(share(({ textEn }) => textEn.length <= 120)).toBeGreaterThanOrEqual(0.9);
    expect(QUOTES.filter(({ textEn }) => textEn.length > 240)).toEqual([]);
  });

  test('seldom says "man" for everyone', () => {
    expect(share(({ textEn }) => /\b(man|men|mankind|he|his|him|himself)\b/i.test(textEn))).toBeLessThan(0.08);
  });

  test('names no edition as a work, and knows each author', () => {
    expect(titles.filter((title) => /\(|\bWorks\b|^(Early )?Poems$|Addresses|Speeches|and Poems/.test(title))).toEqual([]);
    expect(Object.keys(facts).sort()).toEqual([...authors].sort());
    const lifespans = Object.values(facts).flatMap(({ born, died }) => (born ? died - born : []));
    expect(lifespans.filter((years) => !(years >= 20 && years <= 100))).toEqual([]);
  });

  test('has many voices', () => {
    expect(authors.length).toBeGreaterThanOrEqual(100);
    expect(authors.filter((name) => share(({ author }) => author === name) > 0.06)).toEqual([]);
    expect(share(({ author }) => WOMEN.includes(author))).toBeGreaterThanOrEqual(0.2);
    expect(share(({ author }) => ASIAN_AUTHORS.includes(author))).toBeGreaterThanOrEqual(0.12);
  });

  test('has every released id once, under the same author', () => {
    expect(ALL.map(({ id, author }) => [id, author]).sort()).toEqual(Object.entries(releasedIds).sort());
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
  const works = require(`@/data/works/${language}.json`);
  const script = SCRIPTS[language] ?? /\p{sc=Latin}/u;
  const lettersOf = (text) => text.match(/\p{L}/gu).filter((letter) => !/\p{sc=Common}/u.test(letter));

  const written = ({ original }) => original?.language === language;
  const textOf = (quote) => (written(quote) ? quote.original.text : translations[quote.id]);

  test('has at least 20 quotes that were first written in it', () => {
    expect(QUOTES.filter(written).length).toBeGreaterThanOrEqual(20);
  });

  test('has every other quote, author and title, and no more', () => {
    const translated = ALL.filter((quote) => !written(quote));
    expect(Object.keys(translations).sort()).toEqual(translated.map(({ id }) => id).sort());
    expect(Object.keys(names).sort()).toEqual([...authors].sort());
    expect(Object.keys(works).sort()).toEqual([...titles].sort());
    expect(new Set(QUOTES.map(textOf)).size).toBe(QUOTES.length);
  });

  test('is in its own script, tidy, with no English left in', () => {
    const faulty = ALL.filter((quote) => {
      const [text, textEn] = [textOf(quote), quote.textEn];
      const english = wordsOf(textEn);
      const joined = ` ${wordsOf(text).join(' ')} `;
      const keepsEnglish = english.slice(2).some((_, at) => joined.includes(` ${english.slice(at, at + 3).join(' ')} `));
      return keepsEnglish || text === textEn || text !== text.normalize('NFC').trim() || !lettersOf(text).every((letter) => script.test(letter));
    });
    expect(faulty.map(textOf)).toEqual([]);
    expect(Object.values({ ...works, ...names }).filter((name) => !script.test(name))).toEqual([]);
  });

  test('has all the interface text, translated, with the same placeholders', () => {
    const [english, own] = [stringsOf('en'), stringsOf(language)];
    const placeholders = (strings) => Object.entries(strings).map(([key, text]) => [key, text.match(/{{.+?}}/g)?.sort()]).sort();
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
