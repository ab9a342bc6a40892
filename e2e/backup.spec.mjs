import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { data, expect, readerOf, SMALL_PHONE, test } from './support/reader.mjs';

const FIXTURE = readFileSync(
  new URL('../__tests__/fixtures/backup-version-1.json', import.meta.url),
);
const HINT = /only on this phone/;

const numbered = (count) => Array.from({ length: count }, (_, n) => `Thought ${n}.`).join('\n');

async function chooseFile(page, button, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: file.suggestedFilename(), content: readFileSync(await file.path()) };
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
}

async function openImport(reader) {
  await reader.onboard();
  await reader.tab('mine');
  await reader.id('import-open').click();
}

test.use({ viewport: SMALL_PHONE });

test('Backup: a new phone carries on from the downloaded file', async ({
  page,
  reader,
  browser,
}) => {
  await reader.onboard();
  const today = await reader.quote.textContent();
  await reader.id('heart').click();
  await reader.write('Water the garden first.');
  await reader.tab('settings');
  await reader.addReminder('07:30');
  await expect(page.getByText('No backup yet')).toBeVisible();
  const { name, content } = await download(page, reader.id('backup-save'));
  expect(name).toMatch(/^daily-quotes-backup-\d{4}-\d\d-\d\d\.json$/);
  await expect(page.getByText(/^Last backup: \w+ \d+, \d{4}$/)).toBeVisible();

  const newPage = await (await browser.newContext()).newPage();
  const next = readerOf(newPage);
  await newPage.goto('/');
  await chooseFile(newPage, next.id('onboarding-restore'), name, content);
  const dialog = newPage.getByRole('dialog');
  await expect(dialog).toContainText(/My quotes1Favorites1Days seen1Hidden0Reminders1/);
  await expect(dialog).toContainText('settings and reminders replace');
  await expect(next.id('restore-confirm')).toBeInViewport({ ratio: 1 });
  await expectAccessible(newPage);
  await next.id('restore-confirm').click();

  await expect(next.quote).toHaveText(today);
  await expect.poll(async () => (await next.pending()).length).toBeGreaterThan(6);
  await next.tab('favorites');
  await expect(next.rows).toHaveCount(1);
  await newPage.goto('/mine');
  await expect(next.rows).toHaveText([/Water the garden first/]);
  await newPage.context().close();
});

test('Backup: a bad file names its cause, and a good one changes the screens at once', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  await reader.tab('settings');
  const restore = (content) => chooseFile(page, reader.id('backup-restore'), 'a.json', content);
  for (const [content, cause] of [
    [FIXTURE.subarray(0, 700), /cut off/],
    ['{"quotes": []}', /isn’t a Daily Quotes backup/],
    [String(FIXTURE).replace('"version": 1', '"version": 2'), /newer version/],
  ]) {
    await restore(content);
    await expect(page.getByText(cause)).toBeInViewport();
  }
  await expectAccessible(page);

  await restore(FIXTURE);
  await reader.button('Cancel').click();
  await expect(page.getByText('No backup yet')).toBeVisible();

  await restore(FIXTURE);
  await reader.id('restore-confirm').click();
  await expect(reader.id('tab-settings')).toContainText(data('strings/de').tabs.settings);
  await reader.tab('mine');
  await expect(reader.rows).toHaveText([/雨の日/, /Water the garden/]);
});

test('Backup: the tenth quote brings one hint', async ({ page, reader }) => {
  await openImport(reader);
  await reader.id('import-text').fill(numbered(9));
  await reader.id('import-confirm').click();
  await expect(reader.rows.first()).toContainText('Thought 0.');
  await expect(page.getByText(HINT)).toHaveCount(0);

  await reader.write('The tenth.');
  await expect(page.getByText(HINT)).toBeInViewport();
  await expectAccessible(page);
  await reader.tab('favorites');
  await expect(page.getByText(/Tap the heart/)).toBeVisible();
  await expect(page.getByText(HINT)).toHaveCount(0);
  await page.goto('/mine');
  await expect(reader.rows.first()).toContainText('The tenth.');
  await expect(page.getByText(HINT)).toHaveCount(0);
});

test('Import: pasted text is previewed, and two taps import it once', async ({ page, reader }) => {
  await openImport(reader);
  await expect(reader.id('import-confirm')).toBeDisabled();
  await reader
    .id('import-text')
    .fill('1. “Walk on.” — Ana\n2. No\n3. <b>Look up.</b>\n4. Walk on. - Ana');
  await expect(reader.id('import-quote')).toHaveText(['Walk on.Ana', '<b>Look up.</b>Me']);
  await expect(reader.id('import-skipped')).toHaveText([/Line 2.*at least 3 characters/]);
  await expect(page.getByText('1 duplicate is skipped.')).toBeVisible();
  await expect(reader.id('import-confirm')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await reader.button('Cancel').click();
  await reader.button('Keep editing').click();
  await reader.id('import-confirm').dblclick();
  await expect(reader.rows).toHaveText([/Walk on/, /Look up/]);
  await page.goto('/mine');
  await expect(reader.rows).toHaveCount(2);
});

test('Import: a file that is not UTF-8 lists its rows, and the rest import', async ({
  page,
  reader,
}) => {
  await openImport(reader);
  const table = Buffer.from('Autor;Zitat\r\nOma;Übe täglich.\r\nOpa;Geh weiter.\r\n', 'latin1');
  await chooseFile(page, reader.id('import-file'), 'Zitate.csv', table);
  await expect(reader.id('import-skipped')).toHaveText([/Line 2.*Save the file as UTF-8/]);
  await reader.id('import-confirm').click();
  await expect(reader.rows).toHaveText(['Geh weiter.Opa']);
});

test('Import: past a limit it refuses, and at the limit it imports', async ({ page, reader }) => {
  await openImport(reader);
  const choose = (content) => chooseFile(page, reader.id('import-file'), 'a.txt', content);
  await choose('x'.repeat(5 * 1024 * 1024 + 1));
  await expect(page.getByText(/over 5 MB/)).toBeVisible();
  await choose(numbered(10_001));
  await expect(page.getByText(/more than 10,000 quotes/)).toBeVisible();
  await expect(reader.id('import-confirm')).toBeDisabled();

  await choose(numbered(10_000));
  await reader.button('Import 10,000 quotes').click();
  await expect(reader.rows.first()).toContainText('Thought 0.');
});
