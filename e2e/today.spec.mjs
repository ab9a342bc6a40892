import {
  data,
  expect,
  LIBRARY,
  ownQuoteSql,
  readerOf,
  SMALL_PHONE,
  test,
  TOPICS,
} from './support/reader.mjs';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-03-01T10:00Z' }));

test.describe('on a Spanish phone', () => {
  test.use({ locale: 'es-419' });

  test('acceptance 1: Spanish and all topics are preselected, and Today shows the English beneath', async ({
    page,
    reader,
  }) => {
    await page.goto('/');
    await expect(reader.id('language-es')).toBeChecked();
    await reader.id('onboarding-next').click();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(18);
    await reader.id('onboarding-next').click();
    await reader.id('onboarding-next').click();
    const english = await reader.id('today-original').textContent();
    await expect(reader.quote).toHaveText(
      data('translations/es')[LIBRARY.find(({ textEn }) => textEn === english).id],
    );
    await expect(page.getByRole('heading')).toHaveText(/lunes, 1 de marzo/i);
    await expect(page.getByText(`1 de ${LIBRARY.length}`)).toBeVisible();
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
  await expect(
    page.getByText(LIBRARY.find(({ textEn }) => textEn === morning).work, { exact: true }),
  ).toBeVisible();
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
  const hope = data('quotes/hope').map(({ textEn }) => textEn);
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
  await expect(page.getByText(`1 of ${hope.length}`, { exact: true })).toBeVisible();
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
  await reader.onboard();
  await expect(reader.quote).toHaveCSS('color', 'rgb(44, 36, 23)');
  await reader.tab('settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  const slider = await page.getByRole('slider').boundingBox();
  await page.mouse.click(slider.x + slider.width - 4, slider.y + slider.height / 2);
  await expect(page.getByText('145%')).toBeVisible();
  await reader.tab('today');
  await expect(reader.quote).toHaveCSS('font-size', '34.8px');
  await expect(reader.quote).toHaveCSS('color', 'rgb(232, 224, 208)');
  await reader.quote.scrollIntoViewIfNeeded();
  expect(
    await reader.quote.evaluate((text) => [
      text.scrollWidth - text.clientWidth,
      text.scrollHeight - text.clientHeight,
    ]),
  ).toEqual([0, 0]);
});

for (const [kind, text] of [
  ['words', 'Many words here. '.repeat(30)],
  ['one word', 'W'.repeat(500)],
  ['Hindi', 'धीरे-धीरे रे मना। '.repeat(40)],
]) {
  test(`Layout: 500 characters (${kind}) at 145% on 320×568 are whole, and the author can be reached`, async ({
    page,
    reader,
  }) => {
    await page.setViewportSize(SMALL_PHONE);
    await reader.standIns({ emptyLibrary: true });
    await reader.openWith(
      `${ownQuoteSql(text.slice(0, 500))} UPDATE settings SET text_scale = 1.45`,
    );
    await expect(page.getByText('Stand-in banner')).toBeVisible();
    const author = page.getByText('Me', { exact: true });
    const [quote, credit, bar] = await Promise.all(
      [reader.quote, author, reader.button('Previous days')].map((part) => part.boundingBox()),
    );
    expect(quote.y).toBeGreaterThan(bar.y + bar.height);
    expect(quote.x + quote.width).toBeLessThanOrEqual(320 - 16);
    expect(credit.y).toBeGreaterThan(quote.y + quote.height);
    expect(await reader.quote.evaluate((words) => words.scrollWidth - words.clientWidth)).toBe(0);
    await page.mouse.move(160, 300);
    await page.mouse.wheel(0, 20_000);
    await expect(author).toBeInViewport({ ratio: 1 });
    await expect(reader.id('heart')).toBeInViewport({ ratio: 1 });
  });
}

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
