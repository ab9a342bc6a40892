import { AxeBuilder } from '@axe-core/playwright';
import { expect, ownQuoteSql, test } from './support/reader.mjs';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-03-01T10:00Z' }));

test('"Not for me" hides an author until Settings brings them back, and search still finds them', async ({
  page,
  reader,
}) => {
  await reader.openWith("INSERT INTO daily_pick VALUES ('2027-03-01', 'lib:life-035', 1, 1, 0)");
  await reader.button('Not for me').click();
  await reader.button('Hide all by Voltaire').click();
  await expect(reader.id('today-author')).not.toHaveText('Voltaire');
  await reader.tab('browse');
  await reader.id('search-field').fill('cultivate our garden');
  await expect(reader.rows.first()).toContainText('Voltaire');

  await page.goto('/settings');
  await page.getByRole('button', { name: /Hidden.*1 quote or author/ }).click();
  await expect(reader.id('hidden-row')).toContainText('All quotes by Voltaire');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await reader.button('Bring back').click();
  await expect(reader.id('hidden-row')).toHaveCount(0);
});

test('"Draw from" disables an empty choice and says why, and a full one applies from tomorrow', async ({
  page,
  reader,
}) => {
  await reader.openWith(
    `${ownQuoteSql('A line of mine')} UPDATE settings SET include_user_quotes = 0`,
    '/settings',
  );
  await expect(page.getByRole('radio', { name: 'My favorites' })).toBeDisabled();
  await expect(page.getByText('To draw from favorites, tap the heart')).toBeVisible();
  await page.getByRole('radio', { name: 'Only my quotes' }).click();
  await expect(page.getByRole('radio', { name: 'Only my quotes' })).toBeChecked();
  await reader.tab('today');
  await expect(reader.quote).not.toHaveText('A line of mine');
  await reader.passDays(1);
  await expect(reader.quote).toHaveText('A line of mine');
});

test('the editor says when a topic keeps a quote out of the daily pick', async ({
  page,
  reader,
}) => {
  await reader.openWith(`UPDATE settings SET selected_topic_ids = '["hope"]'`, '/editor');
  const note = page.getByText('You have switched this topic off');
  await reader.id('topic-work').click();
  await expect(note).toBeVisible();
  await reader.id('topic-hope').click();
  await expect(note).toBeHidden();
});

test('a weekly reader’s count and History hold only the days that were seen', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  for (const seen of [1, 2]) {
    await expect(page.getByText(new RegExp(`^${seen} of 1,\\d+ quotes seen`))).toBeVisible();
    await reader.passDays(7);
  }
  await reader.button('Previous days').click();
  await expect(reader.rows).toHaveText([/Monday, March 8/, /Monday, March 1/]);
});

test('Storage: with a damaged table the reader is told, and can save a backup', async ({
  page,
  reader,
}) => {
  await reader.openWith('DROP TABLE favorite');
  await expect(reader.quote).toBeVisible();
  await expect(reader.toast).toContainText('Some saved data is damaged');
  await reader.tab('settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    reader.id('backup-save').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.json$/);
});
