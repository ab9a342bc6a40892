import { AxeBuilder } from '@axe-core/playwright';
import { data, expect, ownQuoteSql, SMALL_PHONE, test } from './support/reader.mjs';

const IN_USE = `${ownQuoteSql('A line of mine')}
  INSERT INTO favorite VALUES ('user:mine', 1), ('lib:hope-001', 2);
  INSERT INTO reminder VALUES ('a', '08:00', 1), ('b', '20:00', 0);
  INSERT INTO daily_pick VALUES (date('now', '-1 day'), 'lib:hope-002', 1, 1, 0), (date('now', '-2 days'), 'user:gone', 1, 1, 0)`;

async function expectNoViolation(page, landmark) {
  await landmark.first().waitFor();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${page.url()} ${id}: ${html.slice(0, 160)}`),
      ),
    )
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, reducedMotion: 'reduce' });

    test('axe finds nothing in onboarding or on the empty screens', async ({ page, reader }) => {
      await reader.standIns({ emptyLibrary: true, permission: 'denied' });
      await page.goto('/');
      for (const part of ['language-en', 'topic-hope', 'onboarding-reminder']) {
        await expectNoViolation(page, reader.id(part));
        await reader.id('onboarding-next').click();
      }
      await expectNoViolation(page, page.getByText('No quote for today yet'));
      for (const path of [
        '/browse',
        '/favorites',
        '/mine',
        '/settings',
        '/history',
        '/hidden',
        '/quote/none',
        '/nowhere',
      ]) {
        await page.goto(path);
        await expectNoViolation(page, page.getByRole('heading'));
      }
    });

    test('axe finds nothing on any screen in use', async ({ page, reader }) => {
      await reader.openWith(IN_USE);
      await expectNoViolation(page, page.getByText('Stand-in banner'));
      for (const tab of ['browse', 'mine', 'favorites']) {
        await reader.tab(tab);
        await expectNoViolation(page, reader.rows);
      }
      await reader.button('Remove from favorites').first().click();
      await expect(page.getByTestId('toast-pressable')).toHaveCSS('opacity', '1');
      await expectNoViolation(page, reader.toast);
      for (const path of [
        '/settings',
        '/language',
        '/topics',
        '/history',
        '/quote/user:mine',
        '/editor',
      ]) {
        await page.goto(path);
        await expectNoViolation(page, page.getByRole('heading'));
      }
    });

    test('axe finds nothing on any sheet or dialog', async ({ page, reader }) => {
      await reader.openWith(`${IN_USE}; UPDATE settings SET include_user_quotes = 0`);
      for (const [path, opener] of [
        ['/', 'Share'],
        ['/', 'Style'],
        ['/', 'Not for me'],
        ['/settings', 'Add reminder'],
        ['/quote/user:mine', 'Delete'],
      ]) {
        await page.goto(path);
        await reader.button(opener).click();
        await expectNoViolation(page, page.getByRole('dialog'));
      }
    });
  });
}

test('the tab bar marks the open tab, and cuts no name in any language on a small phone', async ({
  page,
  reader,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await reader.openWith('', '/settings');
  for (const language of ['de', 'en', 'es', 'fr', 'hi', 'id', 'ja', 'ko', 'pt', 'vi', 'zh']) {
    const { tabs, common } = data(`strings/${language}`);
    await page.getByRole('button').first().click();
    await reader.id(`language-${language}`).click();
    await reader.button(common.back).click();
    await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(tabs.settings);
    for (const name of Object.values(tabs)) {
      const label = page.getByRole('tablist').getByText(name, { exact: true });
      expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth), name).toBe(0);
    }
  }
});
