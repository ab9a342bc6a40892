import { readdirSync, readFileSync } from 'node:fs';
import { BUILDS } from './support/builds.mjs';
import { expect, test } from './support/reader.mjs';

test.use({ baseURL: BUILDS.release.url });

test('acceptance 11: offline, Today, Search, Favorites and Share work, the ad area is collapsed, and no other origin is asked', async ({
  page,
  context,
  reader,
}) => {
  const origins = new Set();
  context.on(
    'request',
    (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin),
  );
  // A phone has every file from the start; a browser has the rest once the first quote is up.
  const rest = page.waitForResponse(/deferredParts/);
  await reader.onboard();
  await (await rest).finished();
  await context.setOffline(true);

  const quote = await reader.quote.textContent();
  expect((await page.getByTestId('ad-slot').boundingBox()).height).toBe(0);
  await reader.id('heart').click();
  await reader.button('Share').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    reader.button('Share image').click(),
  ]);
  expect(download.suggestedFilename()).toBe('daily-quote.png');
  await reader.button('Close').click();
  await reader.tab('favorites');
  await expect(reader.rows).toContainText(quote);
  await reader.tab('browse');
  await reader.id('search-field').fill(quote);
  await expect(reader.rows.first()).toContainText(quote);
  expect([...origins]).toEqual([BUILDS.release.url]);
});

test('the release build says that reminders and the widget need the phone app', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  await reader.tab('settings');
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await expect(page.getByText('widget needs the installed app')).toBeVisible();
  await expect(reader.button('Add reminder')).toHaveCount(0);
});

test('stand-ins are in the test build alone', () => {
  const hasStandIns = ({ folder }) =>
    readdirSync(folder, { recursive: true }).some(
      (file) =>
        file.endsWith('.js') && /standIn|Stand-in/.test(readFileSync(`${folder}/${file}`, 'utf8')),
    );
  expect([BUILDS.release, BUILDS.test].map(hasStandIns)).toEqual([false, true]);
});
