import * as fc from 'fast-check';
import { LANGUAGE_CODES } from '@/constants/languages';
import { loadCredits, NO_CREDITS } from '@/lib/library/credits';
import { ENGLISH_PACK, loadLanguagePack } from '@/lib/library/languagePack';
import { byOwnRef, findQuote, LIBRARY } from '@/lib/library/quotes';
import { MAX_QUERY_LENGTH } from '@/lib/search/query';
import { searchQuotes } from '@/lib/search/search';
import { buildIndex } from '@/lib/search/searchIndex';

const NONE = new Map();
const LIVE = [...LIBRARY.keys()].filter((ref) => !LIBRARY.get(ref).retired);
const live = (keep) => LIVE.filter((ref) => keep(LIBRARY.get(ref)));
const by = (name) => live(({ author }) => author === name);
const own = (quotes) =>
  byOwnRef(quotes.map((quote, id) => ({ id, author: null, topicId: null, ...quote })));

async function readerOf(language, ownQuotes = NONE) {
  const pack = await loadLanguagePack(language);
  const index = await buildIndex({ pack, credits: await loadCredits(language), ownQuotes });
  return {
    search: (query, scope) => searchQuotes({ query, topicId: null, ...scope }, ownQuotes, index),
    read: (ref) => findQuote(ref, pack, ownQuotes),
  };
}

/** Searches these quotes alone, and gives the texts found. */
async function searchAmong(quotes, query) {
  const ownQuotes = own(quotes.map((text) => (text.text ? text : { text })));
  const library = [...LIBRARY];
  LIBRARY.clear();
  const index = await buildIndex({ pack: ENGLISH_PACK, credits: NO_CREDITS, ownQuotes });
  for (const [ref, quote] of library) LIBRARY.set(ref, quote);
  const { kind, refs } = searchQuotes({ query, topicId: null }, ownQuotes, index);
  return { kind, texts: refs.map((ref) => ownQuotes.get(ref).text) };
}

/** Fails if there are none, so that a change to the library cannot empty a test. */
function expectFirst({ refs }, expected) {
  expect(expected).not.toEqual([]);
  expect(refs.slice(0, expected.length).sort()).toEqual([...expected].sort());
}

const readers = {};
beforeAll(async () => {
  for (const language of LANGUAGE_CODES) readers[language] = await readerOf(language);
});

test.each([
  ['cuoc doi', 'Cuộc đời'],
  ['人生 希望', '希望のある人生'],
  ['काम', 'अच्छा काम'],
  ["don't", 'Don’t stop'],
  ['don’t', "Don't stop"],
  ['don´t', 'Dont stop'],
  ["l'amo", 'C’est l’amour'],
  ['100%', 'Give 100% today'],
  ['100%', 'Donne 100 % de toi'],
  ['(a) two', 'one (a) two'],
  ['.*', 'a .* b'],
  ['((', 'a ((b))'],
  ['  STRASSE   große ', 'Die Große Straße'],
  ['glueck', 'Glück'],
  ['gluck', 'Glück'],
  ['coeur', 'Le cœur'],
  ['जिंदगी', 'ज़िंदगी'],
  ['ｶｷ', 'カキ'],
  ['“wait and hope”', 'Wait and hope'],
  ['forever young', 'Young for ever'],
  ['to morrow', 'Tomorrow'],
  ['selfreliance', 'Self-reliance'],
])('Search: %j finds %j', async (query, text) => {
  expect(await searchAmong([text, 'Other'], query)).toEqual({ kind: 'matches', texts: [text] });
});

test.each([
  ['काम', 'कम'],
  ['かき', 'がき'],
  ['かき', 'かぎ'],
  ['사라', '사랑'],
  ['100%', 'Give 1000 today'],
  ['.*', 'anything'],
  ['( .*', 'one (a) two'],
  ['amor', 'A morning'],
])('Search: %j does not find %j, even as a close match', async (query, text) => {
  expect((await searchAmong([text], query)).texts).toEqual([]);
});

test('Search: a typed nukta is meant, so a word without it is only close', async () => {
  expect(await searchAmong(['राज करो'], 'राज़')).toEqual({ kind: 'closest', texts: ['राज करो'] });
});

test('Search: `人生 希望` finds only a quote holding both', async () => {
  const { texts } = await searchAmong(['人生は長い', '希望のある人生', '希望を持て'], '人生 希望');
  expect(texts).toEqual(['希望のある人生']);
});

test.each([
  ['en', 'isnt it a splendid', 'Isn’t it a splendid thing'],
  ['en', 'garden, cultivate', 'We must cultivate our garden'],
  ['en', 'cultivate our garden!', 'We must cultivate our garden'],
  ['en', 'We must cultivate our garden. — Voltaire', 'We must cultivate our garden'],
  ['de', '“We must cultivate our garden.”\n— Voltaire, Candide', 'Garten'],
  ['zh', '己所不欲勿施于人', '己所不欲，勿施于人'],
  ['ja', '千里の道も一歩から', '千里の道も'],
  ['ko', '천리길', '천 리 길'],
])('Search: in %s, %j finds its quote first', (language, query, text) => {
  const { kind, refs } = readers[language].search(query);
  expect(kind).toBe('matches');
  expect(readers[language].read(refs[0]).text).toContain(text);
});

test('Search: `¿amor?` finds what `amor` does', () => {
  const { search, read } = readers.es;
  expect(read(search('¿amor?').refs[0]).text).toMatch(/\bamor\b/i);
  expect(search('¿amor?')).toEqual(search('amor'));
});

test.each([
  ['ja', 'ヘレンケラー', 'Helen Keller', 'matches'],
  ['en', 'L.M. Montgomery', 'L. M. Montgomery', 'matches'],
  ['en', 'montgomery, lm', 'L. M. Montgomery', 'matches'],
  ['en', 'Lao Tzu', 'Laozi', 'matches'],
  ['en', 'Dostoyevsky', 'Fyodor Dostoevsky', 'matches'],
  ['ja', 'ガンジー', 'Mahatma Gandhi', 'matches'],
  ['vi', 'Khổng Tử', 'Confucius', 'matches'],
  ['zh', '孔子', 'Confucius', 'matches'],
  ['zh', 'confucius', 'Confucius', 'matches'],
  ['en', 'Thoreu', 'Henry David Thoreau', 'closest'],
  ['en', 'Mark Twian', 'Mark Twain', 'closest'],
  ['de', 'Shakspear', 'William Shakespeare', 'closest'],
])('Search: in %s, %j gives every quote by %s first', (language, query, author, kind) => {
  const result = readers[language].search(query);
  expectFirst(result, by(author));
  expect(result.kind).toBe(kind);
});

test.each([
  ['zh', '梦'],
  ['ja', '愛'],
  ['ko', '꿈'],
])('Search: in %s, the one character %s is a word', (language, query) => {
  const { search, read } = readers[language];
  const { refs } = search(query);
  const holders = LIVE.filter((ref) => read(ref).text.includes(query));
  expect(holders.length).toBeGreaterThan(5);
  expect(refs).toEqual(expect.arrayContaining(holders));
  expect(refs.length).toBeLessThan(LIVE.length / 4);
});

test.each(['', 'z', ' z! ', '(', 'か'])('Search: %j is too short to filter', (query) => {
  expect(readers.en.search(query).refs).toEqual(LIVE);
  expect(readers.en.search(query, { topicId: 'hope' }).refs).toEqual(
    live(({ topicId }) => topicId === 'hope'),
  );
});

test.each([
  ['en', 'nothing to fear but fear itself', 'we have to fear is fear itself'],
  ['en', 'we must cultivate our backyard', 'We must cultivate our garden'],
  ['en', 'cultivat our gardn', 'We must cultivate our garden'],
  ['zh', '己所不欲勿施於人', '己所不欲，勿施于人'],
])('Search: in %s, the closest to %j is the quote meant', (language, query, text) => {
  const { kind, refs } = readers[language].search(query);
  expect(kind).toBe('closest');
  expect(readers[language].read(refs[0]).text).toContain(text);
});

test.each(['zzzz', 'zzzz qqqq', 'the zzzz', 'asdfghjkl'])('Search: %j finds nothing', (query) => {
  for (const { search } of Object.values(readers)) expect(search(query).refs).toEqual([]);
});

test('Search: a word that only another topic holds is not taken for a typo', async () => {
  const mine = own([
    { text: 'Quokkas smile', topicId: 'hope' },
    { text: 'A quokka smiles', topicId: 'peace' },
  ]);
  const { search } = await readerOf('en', mine);
  expect(search('quokkas', { topicId: 'peace' }).refs).toEqual([]);
  expect(search('quokko', { topicId: 'peace' }).refs).toEqual(['user:1']);
});

test('Search: works are searched, in English and as translated', async () => {
  const quotes = live(({ work }) => work === 'Little Women');
  expectFirst(readers.en.search('Little Women'), quotes);
  expectFirst(readers.ja.search('Little Women'), quotes);
  expectFirst(readers.ja.search((await loadCredits('ja')).titles['Little Women']), quotes);
});

test.each([
  ['en', 'leadership'],
  ['de', 'Führung'],
  ['de', 'leadership'],
])('Search: in %s, %j finds the topic’s quotes', (language, query) => {
  expect(readers[language].search(query).refs).toEqual(
    expect.arrayContaining(live(({ topicId }) => topicId === 'leadership')),
  );
});

test('Search: `art` gives the whole word before "heart"', () => {
  const { search, read } = readers.en;
  const whole = live(({ textEn }) => /\bart\b/i.test(textEn));
  expectFirst(search('art'), whole);
  expect(search('art').refs.some((ref) => read(ref).text.includes('heart'))).toBe(true);
});

test('Search: the author, the phrase, whole words, then parts of words', async () => {
  const ranked = [
    { text: 'A line', author: 'Rose Hill' },
    { text: 'Up on rose hill' },
    { text: 'On the hill a rose' },
    { text: 'A rose hillside' },
    { text: 'Hills of roses' },
    { text: 'Chilly prose' },
  ];
  const { texts } = await searchAmong([...ranked].reverse(), 'rose hill');
  expect(texts).toEqual(ranked.map(({ text }) => text));
});

test('Search: a corrected word is ranked as a typed one is', async () => {
  const ranked = [
    { text: 'A line', author: 'Ann Hope' },
    { text: 'Wait and hope' },
    { text: 'Dawn comes', topicId: 'hope' },
  ];
  const { texts } = await searchAmong([...ranked].reverse(), 'hpoe');
  expect(texts).toEqual(ranked.map(({ text }) => text));
});

test('Search: a retired quote is neither listed nor found', async () => {
  const [ref] = LIVE;
  const quote = LIBRARY.get(ref);
  LIBRARY.set(ref, { ...quote, retired: true });
  const { search } = await readerOf('en');
  const results = [search(''), search(quote.textEn), search('', { author: quote.author })];
  LIBRARY.set(ref, quote);
  expect(results.flatMap(({ refs }) => refs)).not.toContain(ref);
});

test('Search: an author’s list holds exactly their quotes', async () => {
  const mine = own([{ text: 'After Voltaire', author: 'Not Voltaire' }]);
  const { search } = await readerOf('ja', mine);
  expect(search('', { author: 'Voltaire' }).refs).toEqual(by('Voltaire'));
  expect(search('', { author: 'Not Voltaire' }).refs).toEqual([...mine.keys()]);
});

test('Editor, search: `a` and 100,000 combining marks are refused before normalising', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const result = readers.en.search(`a${'\u0301\u0323'.repeat(50_000)}`);
  const calls = normalize.mock.calls.length;
  normalize.mockRestore();
  expect([result, calls]).toEqual([{ kind: 'tooLong', refs: [] }, 0]);
  expect(readers.en.search('hope'.padEnd(MAX_QUERY_LENGTH))).toEqual(readers.en.search('hope'));
});

test('Search: indexing 10,000 own quotes lets other work run, and can be stopped', async () => {
  const ownQuotes = own(Array.from({ length: 10_000 }, (_, n) => ({ text: `Line number ${n}` })));
  const sources = { pack: ENGLISH_PACK, credits: NO_CREDITS, ownQuotes };
  let turns = 0;
  const timer = setInterval(() => turns++);
  const index = await buildIndex(sources);
  clearInterval(timer);
  expect(turns).toBeGreaterThan(2);
  expect(searchQuotes({ query: 'number 9999' }, ownQuotes, index).refs).toEqual(['user:9999']);

  const build = new AbortController();
  const stopped = buildIndex(sources, build.signal);
  build.abort();
  expect(await stopped).toBeUndefined();
});

describe.each(LANGUAGE_CODES)('Search: any quote in %s', (language) => {
  const holds = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 40 });
  const anyQuote = fc.constantFrom(...LIVE).map((ref) => readers[language].read(ref));
  const finds = (query, ref) => {
    const { kind, refs } = readers[language].search(query);
    return kind === 'matches' && refs.includes(ref);
  };

  test('is found by any of its words, in any order, case and form', () => {
    const retype = fc.constantFrom(
      (text) => text.toUpperCase(),
      (text) => text.normalize('NFD'),
      (text) => `“${text.replaceAll('’', "'")}”!  `,
    );
    const query = anyQuote.chain(({ ref, text, original = '', author }) => {
      const words = `${text} ${original} ${author}`.split(' ').filter((w) => /\p{L}/u.test(w));
      return fc.tuple(fc.constant(ref), fc.shuffledSubarray(words, { minLength: 1, maxLength: 3 }));
    });
    holds(query, retype, ([ref, words], typed) => finds(typed(words.join(' ')), ref));
  });

  test('is found as pasted, without its punctuation, and without its spaces', () => {
    holds(anyQuote, ({ ref, text, author }) =>
      [`${text} — ${author}`, text.replace(/\p{P}/gu, ''), text.replace(/[\p{P}\s]/gu, '')].every(
        (query) => finds(query, ref),
      ),
    );
  });

  test('is among the closest with one wrong word', () => {
    const long = anyQuote.filter(({ text }) => text.length > 30);
    holds(long, ({ ref, text }) => readers[language].search(`zzzz ${text}`).refs.includes(ref));
  });
});

test('Search: any text is a query, and gives each quote at most once', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."ae '%1\\^$.*+?()[]{}|\n愛", '\ud83d') }),
  );
  fc.assert(
    fc.property(typed, (query) => {
      const { refs } = readers.en.search(query);
      return new Set(refs).size === refs.length;
    }),
    { seed: 3, numRuns: 200 },
  );
});
