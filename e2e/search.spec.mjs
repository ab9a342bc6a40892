import { AxeBuilder } from '@axe-core/playwright';
import {
  data,
  expect,
  LIBRARY,
  ownQuoteSql,
  SMALL_PHONE,
  test,
  TOPICS,
} from './support/reader.mjs';

const live = (quotes) => quotes.filter(({ retired }) => !retired);
const by = (name) => live(LIBRARY).filter(({ author }) => author === name);
const count = (quotes) => `${quotes.length.toLocaleString('en')} quotes`;
const GARDEN = LIBRARY.find(({ textEn }) => textEn === 'We must cultivate our garden.');
const WHOLLY = { ratio: 0.99 };

test('Search: a half-remembered quote is found, and a close match says that it is one', async ({
  page,
  reader,
}) => {
  await reader.openWith('', '/browse');
  const [field, status] = [reader.id('search-field'), reader.id('search-status')];
  await expect(status).toHaveText(count(live(LIBRARY)));
  await field.fill('cultivate our garden!');
  await expect(reader.rows).toHaveText([`${GARDEN.textEn}Voltaire`]);
  await expect(status).toHaveText('1 quote');
  await field.fill('nothing to fear but fear itself');
  await expect(status).toContainText('No exact match');
  await expect(reader.rows.first()).toContainText('we have to fear is fear itself');
  await field.fill('zzzz');
  await expect(page.getByText('No quotes match')).toBeVisible();
  await reader.button('Clear search').click();
  await expect(status).toHaveText(count(live(LIBRARY)));
});

test('Search: new results open at the top, and old ones keep their place', async ({ reader }) => {
  await reader.openWith('', '/browse');
  const status = reader.id('search-status');
  await reader.id('search-field').fill('emerso');
  await expect(status).toHaveText(count(by('Ralph Waldo Emerson')));
  await reader.rows.nth(7).click();
  await reader.button('Back').click();
  await expect(reader.rows.nth(7)).toBeInViewport();
  await expect(status).not.toBeInViewport();
  await reader.id('search-field').fill('emerson');
  await expect(status).toBeInViewport();
});

test('Search: a chosen topic stays in view, and an empty result names it', async ({
  page,
  reader,
}) => {
  await reader.openWith('', '/browse');
  const chip = reader.id('topic-dreams');
  await chip.click();
  await expect(reader.id('search-status')).toHaveText(
    `${count(live(data('quotes/dreams')))} · Topic: Dreams`,
  );
  await page.mouse.wheel(-3000, 0);
  await expect(chip).not.toBeInViewport();
  await reader.id('search-field').fill('cultivate voltaire garden');
  await expect(page.getByText('No quotes match')).toBeVisible();
  await expect(page.getByText('Topic: Dreams')).toBeVisible();
  await expect(chip).toBeInViewport(WHOLLY);
  await reader.button('Search all topics').click();
  await expect(reader.rows).toContainText([GARDEN.textEn]);
});

test('Search: a tap on the author lists their quotes, every time', async ({ page, reader }) => {
  const name = data('authors/ja').Voltaire;
  const topic = TOPICS.find((id) => data(`quotes/${id}`).some((quote) => quote.id === GARDEN.id));
  const [field, chip] = [reader.id('search-field'), reader.id(`topic-${topic}`)];
  async function tapAuthor() {
    await reader.rows.first().click();
    await page.getByRole('button', { name }).click();
    await expect(field).toHaveValue(name);
    await expect(chip).not.toBeChecked();
    await expect(reader.rows).toHaveText(by('Voltaire').map(() => new RegExp(`${name}$`)));
    await expect(page.getByTestId('search-field')).toHaveCount(1);
  }
  await reader.openWith(
    `UPDATE settings SET language = 'ja'; INSERT INTO favorite VALUES ('lib:${GARDEN.id}', 1);
      ${ownQuoteSql('After Voltaire')}`,
    '/favorites',
  );
  await tapAuthor();
  await chip.click();
  await tapAuthor();
  await field.fill('cultivate our garden');
  await expect(reader.rows).toHaveCount(1);
  await tapAuthor();
});

test('Search: a hidden quote is still found', async ({ reader }) => {
  await reader.openWith('', `/quote/lib:${GARDEN.id}`);
  await reader.button('Not for me').click();
  await reader.button(data('strings/en').hidden.hideQuote).click();
  await expect(reader.toast).toBeVisible();
  await reader.button('Back').click();
  await reader.tab('browse');
  await reader.id('search-field').fill('cultivate our garden');
  await expect(reader.rows).toContainText([GARDEN.textEn]);
});

test('Search: 10,000 own quotes are searched, and so is one written afterwards', async ({
  reader,
}) => {
  await reader.openWith(
    `WITH RECURSIVE line(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM line WHERE n < 10000)
      INSERT INTO user_quote SELECT n, 'Line number ' || n, NULL, NULL, n, n FROM line`,
    '/browse',
  );
  await reader.id('search-field').fill('number 9999');
  await expect(reader.rows).toHaveText(['Line number 9999Me']);
  await reader.write('Number 9999, again');
  await reader.tab('browse');
  await expect(reader.rows).toHaveText(['Number 9999, againMe', 'Line number 9999Me']);
});

test('Editor, search: a huge paste is refused with a message', async ({ page, reader }) => {
  await reader.openWith('', '/browse');
  await reader.id('search-field').fill(`a${'\u0301'.repeat(100_000)}`);
  await expect(page.getByText('That is too long to search')).toBeVisible();
  await reader.button('Clear filters').click();
  await expect(reader.rows.first()).toBeVisible();
});

test('Search: "Clear filters" is in view in the room that a keyboard leaves', async ({
  page,
  reader,
}) => {
  await page.setViewportSize({ ...SMALL_PHONE, height: 380 });
  await reader.openWith('UPDATE settings SET text_scale = 1.45', '/browse');
  await reader.id('topic-motivation').click();
  await reader.id('search-field').fill('zzzz');
  await expect(page.getByText('No quotes match')).toBeInViewport(WHOLLY);
  const [button, tab] = await Promise.all(
    [reader.button('Clear filters'), reader.id('tab-browse')].map((part) => part.boundingBox()),
  );
  expect(button.y + button.height).toBeLessThanOrEqual(tab.y);
});

for (const theme of ['light', 'dark']) {
  test(`Search: axe finds nothing in any kind of result (${theme})`, async ({ page, reader }) => {
    await page.setViewportSize(SMALL_PHONE);
    await reader.openWith(`UPDATE settings SET theme = '${theme}', text_scale = 1.45`, '/browse');
    await reader.id('topic-life').click();
    for (const [query, sign] of [
      ['Thoreu', 'No exact match'],
      ['zzzz', 'No quotes match'],
      ['life', /^\d+ quotes/],
    ]) {
      await reader.id('search-field').fill(query);
      await expect(page.getByText(sign)).toBeVisible();
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });
}
