import { AxeBuilder } from '@axe-core/playwright';
import { data, expect, ownQuoteSql, SMALL_PHONE, test } from './support/reader.mjs';

const LANGUAGES = ['de', 'en', 'es', 'fr', 'hi', 'id', 'ja', 'ko', 'pt', 'vi', 'zh'];
const readerSql = (language, scale) => `${ownQuoteSql('A line of mine')}
  INSERT INTO favorite VALUES ('user:mine', 1); INSERT INTO reminder VALUES ('a', '08:00', 1);
  UPDATE settings SET language = '${language}', text_scale = ${scale};`;

test.use({ viewport: SMALL_PHONE });

/** A browser always reports a system text size of 1, so this changes what the app is told. */
async function setSystemTextSize(page, fontScale) {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

/** The text that runs out of its own box, or off a side of the screen. */
const clippedText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true], [aria-hidden=true] *)')]
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > innerWidth + 0.5 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );

for (const [language, fontScale, scale] of [
  ['en', 1, 1.45],
  ['de', 3.57, 2],
  ['hi', 3.57, 2],
]) {
  test(`at ${scale} times in ${language}, screens, sheets and toasts grow and nothing is clipped`, async ({
    page,
    reader,
  }, info) => {
    const strings = data(`strings/${language}`);
    async function expectGrown(label) {
      const text = page.getByText(label, { exact: true }).last();
      await expect(text).toHaveCSS('font-size', `${15 * scale}px`);
      await page.screenshot({ path: info.outputPath(`${label}.png`) });
      expect.soft(await clippedText(page), label).toEqual([]);
    }
    await reader.openWith(readerSql(language, 1.45), '/metadata.json');
    await setSystemTextSize(page, fontScale);
    for (const [path, label] of [
      ['/settings', strings.reminders.add],
      ['/language', 'Deutsch'],
      ['/topics', strings.topics.hope],
      ['/editor', strings.topics.love],
    ]) {
      await page.goto(path);
      await expectGrown(label);
    }
    await page.goto('/favorites');
    await reader.button(strings.favorites.remove).click();
    await expectGrown(strings.favorites.removed);
    for (const [sheet, label, pinned] of [
      [strings.share.title, strings.share.send, strings.share.send],
      [strings.style.title, strings.style.apply, strings.style.next],
    ]) {
      await page.goto('/');
      await reader.button(sheet).click();
      await expect(reader.button(pinned)).toBeInViewport({ ratio: 1 });
      await reader.button(strings.common.close).hover();
      await expect(reader.button(strings.common.close)).toBeInViewport({ ratio: 1 });
      await expectGrown(label);
    }
  });
}

test('tab labels grow with the text size, whole in every language', async ({ page, reader }) => {
  await reader.openWith(readerSql('en', 1.45), '/settings');
  for (const language of LANGUAGES) {
    const { tabs, common } = data(`strings/${language}`);
    await page.getByRole('button').first().click();
    await reader.id(`language-${language}`).click();
    await reader.button(common.back).click();
    const label = page.getByRole('tablist').getByText(tabs.settings);
    await expect(label).toHaveCSS('font-size', /^13\.\d+px/);
    for (const name of Object.values(tabs)) {
      const text = page.getByRole('tablist').getByText(name, { exact: true });
      expect(await text.evaluate((it) => it.scrollWidth - it.clientWidth), name).toBe(0);
    }
  }
});

for (const colorScheme of ['light', 'dark']) {
  test(`About opens offline from Settings, and axe finds nothing (${colorScheme})`, async ({
    page,
    context,
    reader,
  }) => {
    await page.emulateMedia({ colorScheme });
    await reader.openWith(readerSql('en', 1.45), '/settings');
    await reader.button('About').waitFor();
    await context.setOffline(true);
    await reader.button('About').click();
    await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
    for (const words of [
      'no account',
      'backup file',
      'public-domain',
      'Native speakers',
      'Open Font',
    ])
      await expect(page.getByText(words).last()).toBeVisible();
    expect(await clippedText(page)).toEqual([]);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
