import { data, expect, ownQuoteSql, readerOf, test, TOPICS } from './support/reader.mjs';
import { FIRST_DAY, layoutOf, LIVE, liveIn, LONGEST_FIRST, picksSql } from './support/layout.mjs';

test.beforeEach(({ page }) => page.clock.install({ time: FIRST_DAY }));

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-419' });

  test('acceptance 1: Spanish and all topics are preselected, and Today shows the English beneath', async ({
    page,
    reader,
  }) => {
    await page.goto('/');
    await expect(reader.id('language-es')).toBeChecked();
    await reader.id('onboarding-next').click();
    await expect(
      page.getByTestId(/^topic-/).and(page.getByRole('checkbox', { checked: true })),
    ).toHaveCount(18);
    await reader.id('onboarding-next').click();
    await reader.id('onboarding-next').click();
    const english = await reader.id('today-original').textContent();
    const { id, original } = LIVE.find(({ textEn }) => textEn === english);
    await expect(reader.quote).toHaveText(
      original?.language === 'es' ? original.text : data('translations/es')[id],
    );
    await expect(page.getByRole('heading')).toHaveText(/lunes, 1 de marzo/i);
    await expect(page.getByText(new RegExp(`\\b1 \\w+ ${LIVE.length}\\b`))).toBeVisible();
  });
});

test('acceptance 2: the quote of 10:00 is still there at 22:00, and a new one comes at midnight', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  const morning = await reader.quote.textContent();
  await page.clock.setSystemTime('2027-03-01T22:00Z');
  await page.reload();
  await expect(reader.quote).toHaveText(morning);
  await page.clock.fastForward('01:58:00');
  await expect(reader.quote).toHaveText(morning);
  await page.clock.runFor('02:00');
  await expect(reader.quote).not.toHaveText(morning);

  await reader.button('Previous days').click();
  await expect(reader.rows).toHaveCount(1);
  await expect(reader.rows).toContainText(`Monday, March 1${morning}`);
  await reader.rows.click();
  const { piece, work } = LIVE.find(({ textEn }) => textEn === morning);
  await expect(page.getByText(piece ?? work, { exact: true })).toBeVisible();
});

test('Today turns over on return to the foreground', async ({ page, reader }) => {
  await reader.onboard();
  const before = await reader.quote.textContent();
  await page.clock.pauseAt('2027-03-01T11:00Z');
  await page.clock.setSystemTime('2027-03-02T11:00Z');
  await reader.comeBack();
  await expect(reader.quote).not.toHaveText(before);
});

test('acceptance 4: hope alone gives all its quotes once, then a new cycle that opens with another', async ({
  page,
  reader,
}) => {
  const hope = liveIn('hope').map(({ textEn }) => textEn);
  await reader.onboard({ only: 'hope' });
  await reader.tab('mine');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await reader.tab('today');
  const shown = [];
  while (shown.length < hope.length) {
    shown.push(await reader.quote.textContent());
    await reader.passDays(1);
  }
  expect([...shown].sort()).toEqual(hope.sort());
  await expect(reader.quote).not.toHaveText(shown.at(-1));
  await expect(page.getByText(`1 of ${hope.length} quotes seen`, { exact: true })).toBeVisible();
});

test('acceptance 5: the last topic cannot be switched off', async ({ page, reader }) => {
  await reader.onboard({ only: TOPICS[0] });
  await reader.tab('settings');
  await page.getByRole('button', { name: 'Topics 1 topic' }).click();
  await reader.id(`topic-${TOPICS[0]}`).click();
  await expect(reader.toast).toHaveText('Keep at least one topic');
  await expect(reader.id(`topic-${TOPICS[0]}`)).toBeChecked();
});

test('acceptance 8: with an empty library, an own quote is the quote of the day', async ({
  page,
  reader,
}) => {
  await reader.standIns({ emptyLibrary: true });
  await reader.onboard({ only: 'peace' });
  await expect(page.getByText('No quote for today yet')).toBeVisible();
  await reader.write('My own line');
  await reader.tab('today');
  await expect(reader.quote).toHaveText('My own line');
  await reader.passDays(1);
  await expect(reader.quote).toHaveText('My own line');
});

test('acceptance 12: the largest text in the dark theme is enlarged, whole, and in the dark colours', async ({
  page,
  reader,
}) => {
  await reader.openWith(picksSql([LONGEST_FIRST[LIVE.length >> 1]]));
  await expect(reader.quote).toHaveCSS('color', 'rgb(44, 36, 23)');
  const before = await layoutOf(page);
  await reader.tab('settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  const slider = await page.getByRole('slider').boundingBox();
  await page.mouse.click(slider.x + slider.width - 4, slider.y + slider.height / 2);
  await expect(page.getByText('145%')).toBeVisible();
  await reader.tab('today');
  await expect(reader.quote).toHaveCSS('color', 'rgb(232, 224, 208)');
  const { fontSize, whole, problems } = await layoutOf(page);
  expect(fontSize).toBeGreaterThan(1.2 * before.fontSize);
  expect({ whole, problems }).toEqual({ whole: true, problems: [] });
});

test('the credit opens the detail, with the work and the years, and its author leads to Browse', async ({
  page,
  reader,
}) => {
  const quote = LIVE.find(
    ({ author, id }) => author === 'Henry David Thoreau' && data('translations/de')[id],
  );
  const work = quote.piece ?? quote.work;
  await reader.openWith(`${picksSql([quote])} UPDATE settings SET language = 'de';`);
  await expect(reader.id('today-author')).toHaveText(quote.author);
  await reader.id('today-author').click();
  await expect(page.getByText(data('works/de')[work] ?? work, { exact: true })).toBeInViewport();
  await expect(page.getByText('1817–1862')).toBeInViewport();
  await expect(reader.button(data('strings/de').style.title)).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: quote.author }).click();
  await expect(page).toHaveURL(/\/browse/);
  await expect(reader.rows.first()).toContainText(quote.author);
  await expect(page.getByTestId('tab-today')).toHaveCount(1);
});

test('Delete leaves the detail without showing "Deleted quote" on the way', async ({
  page,
  reader,
}) => {
  await reader.openWith(ownQuoteSql('A line of mine'), '/mine');
  await reader.rows.click();
  await reader.button('Delete').click();
  await page.evaluate(() =>
    new MutationObserver(() => {
      globalThis.flashed ||= document.body.textContent.includes('This quote was deleted');
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Write a line that matters to you.')).toBeVisible();
  expect(await page.evaluate(() => globalThis.flashed)).toBe(false);
});

test('the count is left out when today’s quote is not among those that it counts', async ({
  page,
  reader,
}) => {
  await reader.openWith(
    `${picksSql(liveIn('love').slice(0, 1))} UPDATE settings SET selected_topic_ids = '["hope"]';`,
  );
  await expect(page.getByText('Stand-in banner')).toBeVisible();
  await expect(page.getByText('quotes seen')).toHaveCount(0);
  await reader.passDays(1);
  await expect(page.getByText(`1 of ${liveIn('hope').length} quotes seen`)).toBeVisible();
});

test('a second tab is told why it cannot open, and opens once the first is closed', async ({
  page,
  context,
  reader,
}) => {
  await reader.onboard();
  const quote = await reader.quote.textContent();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('already open in another tab')).toBeVisible();
  await page.close();
  await expect(async () => {
    await readerOf(second).button('Try again').click();
    await expect(readerOf(second).quote).toHaveText(quote, { timeout: 4000 });
  }).toPass();
});

test('a database from a newer release gets a clear message, and stays', async ({
  page,
  reader,
}) => {
  await reader.openWith('PRAGMA user_version = 99');
  await expect(page.getByText('saved by a newer version')).toBeVisible();
  await page.reload();
  await expect(page.getByText('saved by a newer version')).toBeVisible();
});

test('the widget’s link opens Today from a cold start, and onboarding before that is done', async ({
  page,
  reader,
}) => {
  await page.goto('/today');
  await expect(reader.id('language-en')).toBeVisible();
  await reader.onboard();
  await page.goto('/today');
  await expect(reader.quote).toBeVisible();
});
