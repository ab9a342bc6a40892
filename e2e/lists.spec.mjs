import { data, expect, LIBRARY, ownQuoteSql, test } from './support/reader.mjs';

const THREE_FAVORITES =
  "INSERT INTO favorite VALUES ('lib:hope-001', 3), ('lib:gone-001', 4), ('lib:hope-002', 2), ('lib:hope-003', 1)";
const hope = data('quotes/hope')
  .slice(0, 3)
  .map(({ textEn }) => textEn);

test('acceptance 9: a surname in lower case finds its quotes, and "zzzz" nothing', async ({
  page,
  reader,
}) => {
  await reader.openWith(ownQuoteSql('After the Brontës'), '/browse');
  await reader.id('search-field').fill('kipling');
  await expect(reader.rows).toContainText(
    LIBRARY.filter(({ author }) => author === 'Rudyard Kipling').map(({ textEn }) => textEn),
  );
  await reader.id('search-field').fill('brontes AFTER');
  await expect(reader.rows).toHaveText(['After the BrontësMe']);
  await reader.id('search-field').fill('zzzz');
  await reader.id('topic-love').click();
  await expect(page.getByText('No quotes match')).toBeVisible();
  await reader.button('Clear filters').click();
  await expect(reader.id('search-field')).toHaveValue('');
  await expect(reader.id('topic-love')).not.toBeChecked();
  await reader.id('topic-hope').click();
  await expect(reader.rows.first()).toContainText(hope[0]);
});

for (const [direction, from, to] of [
  ['left', 300, 40],
  ['right', 60, 330],
]) {
  test(`acceptance 10: a favorite swiped ${direction} comes back to its place on undo`, async ({
    page,
    reader,
  }) => {
    await reader.openWith(THREE_FAVORITES, '/favorites');
    await expect(reader.rows).toHaveCount(3);
    const { y } = await reader.rows.nth(1).boundingBox();
    await page.mouse.move(from, y + 30);
    await page.mouse.down();
    await page.mouse.move(to, y + 30, { steps: 12 });
    await page.mouse.up();
    await expect(reader.rows).toHaveCount(2);
    await reader.button('Undo').click();
    await expect(reader.rows).toContainText(hope);
    await page.reload();
    await expect(reader.rows).toHaveCount(3);
  });
}

test('a favorite is removed without the gesture too, and the undo lasts 5 seconds', async ({
  page,
  reader,
}) => {
  await page.clock.install();
  await reader.onboard();
  await reader.id('heart').click();
  await expect(reader.id('heart')).toBeChecked();
  await reader.tab('favorites');
  await expect(reader.rows).toHaveCount(1);
  await page.clock.pauseAt(Date.now() + 60_000);
  await reader.button('Remove from favorites').click();
  await expect(page.getByText('Tap the heart on any quote to keep it here.')).toBeVisible();
  await expect(reader.button('Undo')).toBeVisible();
  await page.clock.runFor(4700);
  await expect(reader.button('Undo')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(reader.button('Undo')).toHaveCount(0);
});

test('the editor refuses what is out of bounds without cutting it, and a double tap saves once', async ({
  page,
  reader,
}) => {
  await reader.openWith('', '/mine');
  await expect(page.getByText('Write a line that matters to you.')).toBeVisible();
  await reader.id('editor-open').click();
  await reader.id('editor-text').fill(' ab ');
  await reader.id('editor-save').click();
  await expect(reader.toast).toHaveText('Write at least 3 characters.');
  await reader.id('editor-text').fill('x'.repeat(501));
  await expect(reader.toast).toHaveText('Use at most 500 characters.');
  await expect(reader.id('editor-text')).toHaveValue('x'.repeat(501));
  const text = `<b>It's</b> {{count}} 100%"; --`;
  await reader.id('editor-text').fill(`  ${text} `);
  await reader.id('editor-save').evaluate((save) => [save.click(), save.click()]);
  await expect(reader.rows).toHaveText([`${text}Me`]);
  await expect(page).toHaveURL('/mine');
  await page.reload();
  await expect(reader.rows).toHaveText([`${text}Me`]);
});

test('Editor: a counter shows near the limit, blank text is refused, and a list points to Import', async ({
  page,
  reader,
}) => {
  await reader.openWith('', '/editor');
  const text = reader.id('editor-text');
  await text.fill('\u3164'.repeat(3));
  await reader.id('editor-save').click();
  await expect(reader.toast).toHaveText('Write at least 3 characters.');
  await text.fill(`abc${'\u0301'.repeat(99)}`);
  await expect(reader.toast).toContainText('too many accents');
  await expect(page.getByText('/ 500')).toHaveCount(0);
  await text.fill('x'.repeat(450));
  await expect(page.getByText('450 / 500')).toBeVisible();
  await expect(text).toHaveCSS('font-family', /Inter/);
  await text.fill('A line worth keeping — Gran\n'.repeat(40));
  await page.getByRole('button', { name: 'Open it in Import' }).click();
  await expect(page).toHaveURL('/import');
  await expect(page.getByText('39 duplicates are skipped.')).toBeVisible();
  await reader.id('import-confirm').click();
  await expect(reader.rows.first()).toHaveText('A line worth keepingGran');
  await reader.id('import-open').click();
  await expect(reader.id('import-text')).toHaveValue('');
});

test('two taps keep just one topic, and one brings all back', async ({ page, reader }) => {
  const chosen = page
    .getByRole('group', { name: 'Topics' })
    .getByRole('checkbox', { checked: true });
  await reader.openWith('', '/topics');
  await page.getByRole('checkbox', { name: 'Just one' }).click();
  await reader.id('topic-hope').click();
  await expect(page.getByText('1 topic', { exact: true })).toBeVisible();
  await page.reload();
  await expect(chosen).toHaveText([/Hope/]);
  await page.getByRole('checkbox', { name: 'All', exact: true }).click();
  await expect(chosen).toHaveCount(18);
});

test('a second tap on a tab scrolls its list to the top', async ({ page, reader }) => {
  await reader.openWith('', '/browse');
  for (const [tab, top] of [
    ['browse', reader.rows.first()],
    ['settings', page.getByRole('button', { name: 'Language' })],
  ]) {
    await reader.tab(tab);
    await top.hover();
    await page.mouse.wheel(0, 500);
    await expect(top).not.toBeInViewport();
    await reader.tab(tab);
    await expect(top).toBeInViewport({ ratio: 1 });
  }
});

test('unsaved changes are confirmed on Cancel and on the browser’s back button', async ({
  page,
  reader,
}) => {
  await reader.openWith('', '/mine');
  await reader.id('editor-open').click();
  await reader.id('editor-text').fill('Half a thought');
  await reader.button('Cancel').click();
  await reader.button('Keep editing').click();
  await page.evaluate(() => history.back());
  await reader.button('Keep editing').click();
  await expect(reader.id('editor-text')).toHaveValue('Half a thought');
  await reader.button('Cancel').click();
  await reader.button('Discard').click();
  await expect(page.getByText('Write a line that matters to you.')).toBeVisible();
});

test('an edit and a deletion reach Today, History, Favorites and the pending reminders', async ({
  page,
  reader,
}) => {
  await page.clock.install({ time: '2027-03-01T10:00Z' });
  await reader.standIns({ emptyLibrary: true });
  await reader.openWith(`${ownQuoteSql('Before')} INSERT INTO reminder VALUES ('a', '20:00', 1)`);
  await reader.id('heart').click();
  await reader.passDays(1);
  await reader.tab('favorites');
  await reader.rows.click();
  await reader.button('Edit').click();
  await reader.id('editor-text').fill('After');
  await page.getByLabel('Author (optional)').fill('Gran');
  await reader.id('editor-save').click();
  await expect(page).toHaveURL('/mine');
  await expect(reader.rows).toHaveText('AfterGran');
  await expect.poll(async () => (await reader.pending())[0].body).toBe('After — Gran');
  await reader.tab('today');
  await expect(reader.quote).toHaveText('After');

  await reader.button('Previous days').click();
  await reader.rows.click();
  await reader.button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(reader.rows).toHaveText('Monday, March 1Deleted quote');
  await reader.rows.click();
  await expect(page.getByText('This quote was deleted')).toBeVisible();
  await expect.poll(reader.pending).toEqual([]);
  await page.goto('/favorites');
  await expect(page.getByText('Tap the heart on any quote')).toBeVisible();
});

test('a change of language reaches the screens and lasts', async ({ page, reader }) => {
  await reader.openWith('', '/settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await reader.id('language-ja').click();
  await expect(page.getByRole('heading')).toHaveText(data('strings/ja').settings.language);
  await page.goto('/quote/lib:hope-001');
  await expect(page.getByText(data('translations/ja')['hope-001'])).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
});
