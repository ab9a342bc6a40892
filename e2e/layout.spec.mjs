import { AxeBuilder } from '@axe-core/playwright';
import * as fc from 'fast-check';
import {
  exposeTodayStore,
  FIRST_DAY,
  layoutOf,
  layoutsOf,
  LIVE,
  LONGEST_FIRST,
  picksSql,
} from './support/layout.mjs';
import { data, expect, ownQuoteSql, SMALL_PHONE, test } from './support/reader.mjs';

const MIDDLE_PHONE = { width: 360, height: 740 };
const PHONES = [SMALL_PHONE, MIDDLE_PHONE, { width: 390, height: 844 }];

/** `WHOLE_LIBRARY=1` reads every quote, and prints the figures. */
const WHOLE_LIBRARY = process.env.WHOLE_LIBRARY;
const SAMPLE = fc.sample(fc.shuffledSubarray(LIVE, { minLength: 100, maxLength: 100 }), {
  seed: 1,
  numRuns: 1,
})[0];

const ENDS_IN_WORD = /[\p{L}\p{M}]$/u;
const STARTS_IN_WORD = /^[\p{L}\p{M}]/u;
const splitsWord = ({ lines }) =>
  lines.some(
    (line, index) => ENDS_IN_WORD.test(line) && STARTS_IN_WORD.test(lines[index + 1] ?? ''),
  );
/** One CJK character, or up to three letters. */
const endsInStray = ({ lines }) =>
  lines.length > 1 &&
  /^(?:[\u3041-\u9fff]|[^\u3041-\ud7af\s]{1,3})$/u.test(lines.at(-1).replace(/\p{P}/gu, '').trim());

function textsIn(language) {
  const translations = language === 'en' ? {} : data(`translations/${language}`);
  return ({ id, textEn, original }) =>
    original?.language === language ? original.text : (translations[id] ?? textEn);
}

const settingsSql = ({ language = 'en', scale = 1, style = 1, theme = 'light' }) =>
  `UPDATE settings SET language = '${language}', text_scale = ${scale}, card_style_id = ${style}, theme = '${theme}';`;

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(FIRST_DAY);
  await exposeTodayStore(page);
});

async function openToday(page, reader, sql) {
  await reader.openWith(sql);
  await expect(page.getByText('Stand-in banner')).toBeVisible();
}

const openOwn = (page, reader, text, settings) =>
  openToday(page, reader, ownQuoteSql(text) + picksSql(['mine']) + settingsSql(settings));

for (const language of ['en', 'de', 'hi', 'ja']) {
  const textOf = textsIn(language);
  const longest = [...LIVE].sort((a, b) => textOf(b).length - textOf(a).length).slice(0, 5);
  const longestName = LIVE.reduce((a, b) => (b.author.length > a.author.length ? b : a));
  const quotes = WHOLE_LIBRARY ? LIVE : [...new Set([...SAMPLE, ...longest, longestName])];

  for (const phone of PHONES) {
    for (const scale of [1, 1.45]) {
      const name = `${language}, ${phone.width}×${phone.height} at ${Math.round(100 * scale)}%`;
      test(`Layout: the author and actions are in view for every quote: ${name}`, async ({
        page,
        reader,
      }) => {
        if (WHOLE_LIBRARY) test.setTimeout(900_000);
        await page.setViewportSize(phone);
        await openToday(page, reader, settingsSql({ language, scale }));
        const cards = await layoutsOf(page, quotes);

        const count = (holds) => cards.filter(holds).length;
        const whole = count((card) => card.whole);
        if (WHOLE_LIBRARY)
          console.log(
            `${name}: ${cards.length} quotes, ${count((card) => !card.problems.length)} with all in view, ${whole} whole, ${count(endsInStray)} with a stray ending`,
          );
        expect(cards.map(({ text }) => text)).toEqual(quotes.map(textOf));
        expect(cards.filter(({ problems, banner }) => problems.length || !banner)).toEqual([]);
        if (language !== 'ja') expect(cards.filter(splitsWord)).toEqual([]);
        if (phone === MIDDLE_PHONE && scale === 1)
          expect(whole / cards.length).toBeGreaterThanOrEqual(0.97);
      });
    }
  }
}

for (const [kind, text] of [
  ['words', 'Many words here. '.repeat(30)],
  ['one word', 'W'.repeat(500)],
  ['Hindi', 'धीरे-धीरे रे मना। '.repeat(40)],
]) {
  test(`Layout: 500 characters (${kind}) at 145% on 320×568 scroll under a fade, with the author and actions in view`, async ({
    page,
    reader,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openToday(
      page,
      reader,
      `${ownQuoteSql(text.slice(0, 500))} UPDATE user_quote SET author = '${'Long Name '.repeat(8).trim()}';
       ${picksSql(['mine'])} ${settingsSql({ scale: 1.45 })}`,
    );
    expect(await layoutOf(page)).toMatchObject({ problems: [], whole: false, fades: true });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

    await reader.id('quote-scroll').hover();
    await page.mouse.wheel(0, 20_000);
    await expect(reader.id('fade-top')).toBeVisible();
    await expect(reader.id('fade-bottom')).toHaveCount(0);
    const [words, room] = await Promise.all(
      [reader.quote, reader.id('quote-scroll')].map((part) => part.boundingBox()),
    );
    expect(words.y + words.height).toBeLessThanOrEqual(room.y + room.height + 2);

    await reader.id('today-author').click();
    await expect(reader.button('Edit')).toBeVisible();
    await expect
      .poll(() => layoutOf(page))
      .toMatchObject({ problems: [], whole: false, fades: true });
  });
}

for (const language of ['de', 'hi']) {
  test(`Layout: the detail keeps its credit and actions in view at 145% on 320×568: ${language}`, async ({
    page,
    reader,
  }) => {
    const creditLength = ({ author, piece, work = '' }) => author.length + (piece ?? work).length;
    const longestCredit = LIVE.reduce((a, b) => (creditLength(b) > creditLength(a) ? b : a));
    await page.setViewportSize(SMALL_PHONE);
    await openToday(page, reader, settingsSql({ language, scale: 1.45 }));
    for (const { id } of [LONGEST_FIRST[0], longestCredit]) {
      await page.goto(`/quote/lib:${id}`);
      await reader.id('heart').waitFor();
      expect((await layoutOf(page)).problems).toEqual([]);
    }
  });
}

test('Layout: the quote is drawn once, and nothing moves when the count, the banner and the other fonts come', async ({
  page,
  reader,
}) => {
  // Slow fonts, so that a frame drawn without them cannot be missed.
  await page.route('**/*.ttf', (route) => setTimeout(() => route.continue().catch(() => {}), 200));
  await page.addInitScript(() => {
    globalThis.places = new Set();
    const note = () => {
      const parts = document.querySelectorAll(
        '[data-testid="today-quote"], [data-testid="heart"], [role="heading"]',
      );
      if (parts.length === 3)
        globalThis.places.add(
          JSON.stringify([...parts].map((part) => part.getBoundingClientRect())),
        );
      requestAnimationFrame(note);
    };
    note();
  });
  await openToday(page, reader, picksSql([LONGEST_FIRST[0]]));
  await expect(page.getByText('quotes seen')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(await page.evaluate(() => [...globalThis.places])).toHaveLength(1);
});

for (const language of ['de', 'pt', 'es', 'vi', 'id', 'hi']) {
  test(`Layout: the bar cuts nothing on the days with the longest names: ${language}`, async ({
    page,
    reader,
  }) => {
    await page.clock.setSystemTime('2027-09-23T10:00Z');
    await openToday(page, reader, settingsSql({ language, scale: 1.45 }));
    const cutTexts = () =>
      page.getByRole('heading').evaluate((date) => {
        const bar = date.parentElement.parentElement;
        return [...bar.querySelectorAll('[dir]')]
          .filter(
            (text) => text.scrollWidth > text.clientWidth || text.offsetHeight > bar.offsetHeight,
          )
          .map((text) => text.textContent);
      });
    for (let day = 0; day < 7; day++) {
      await reader.passDays(1);
      for (const width of [320, 390, 460]) {
        await page.setViewportSize({ width, height: 740 });
        await expect.poll(cutTexts).toEqual([]);
      }
    }
  });
}

for (const language of ['ko', 'zh', 'ja', 'en']) {
  test(`Type: no word is split, and no line is left with a stray ending: ${language}`, async ({
    page,
    reader,
  }) => {
    await page.setViewportSize(MIDDLE_PHONE);
    await openToday(page, reader, settingsSql({ language }));
    const cards = await layoutsOf(page, SAMPLE);
    expect(cards.filter(endsInStray)).toEqual([]);
    if (language === 'ko') expect(cards.filter(splitsWord)).toEqual([]);
  });
}

for (const scale of [1, 1.45]) {
  test(`Type: Japanese breaks between phrases at ${scale}×`, async ({ page, reader }) => {
    const text = '相手が変わったからと変わるような愛は、愛ではない。';
    await openOwn(page, reader, text, { scale });
    for (const phone of PHONES) {
      await page.setViewportSize(phone);
      await expect(async () => {
        const { lines } = await layoutOf(page);
        expect(lines.join('|')).toMatch(
          /^相手が\|?変わったからと\|?変わるような\|?愛は、\|?愛ではない。$/,
        );
      }).toPass({ timeout: 5000 });
    }
  });
}

for (const style of [1, 5, 6, 7]) {
  test(`Type: "Geburtstagsgeschenk" is whole at 145% on 320×568, in style ${style}`, async ({
    page,
    reader,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await openOwn(page, reader, 'Ein Geburtstagsgeschenk!', { scale: 1.45, style });
    expect((await layoutOf(page)).lines.at(-1)).toContain('Geburtstagsgeschenk!');
  });
}

test('Type: in an image, a short line is large, and a poem is whole and larger than its credit', async ({
  page,
  reader,
}) => {
  const poem = Array(20).fill('The river keeps its time').join('\n');
  await openToday(
    page,
    reader,
    `${ownQuoteSql(poem)} INSERT INTO user_quote VALUES ('short', 'Begin again.', NULL, NULL, 0, 0);`,
  );
  const sizeOf = (part) => part.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  const image = page.getByTestId('share-square');
  async function openImage(id) {
    await page.goto(`/quote/user:${id}`);
    await reader.button('Share').click();
    await page.getByRole('radio', { name: 'Square' }).click();
    return image.boundingBox();
  }

  const { width } = await openImage('short');
  expect(await sizeOf(image.getByText('Begin again.'))).toBeGreaterThan(width / 8);

  await openImage('mine');
  const [words, credit, label] = ['The river', /^Me$/, 'Daily Quotes'].map((text) =>
    image.getByText(text),
  );
  expect(await sizeOf(words)).toBeGreaterThan(await sizeOf(credit));
  const [frame, first, last, below] = await Promise.all(
    [image, words, credit, label].map((part) => part.boundingBox()),
  );
  expect(first.y).toBeGreaterThan(frame.y);
  expect(last.y + last.height).toBeLessThan(below.y);
});
