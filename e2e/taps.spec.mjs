import { expect, SMALL_PHONE, test } from './support/reader.mjs';

const FAVORITES = `INSERT INTO user_quote VALUES ('a', 'One', NULL, NULL, 0, 0), ('b', 'Two', NULL, NULL, 0, 0), ('c', 'Three', NULL, NULL, 0, 0);
  INSERT INTO favorite VALUES ('user:a', 3), ('user:b', 2), ('user:c', 1);`;
const REMINDERS = "INSERT INTO reminder VALUES ('a', '08:00', 1), ('b', '20:00', 1);";

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.clock.install());

/**
 * Taps one spot twice, 150 ms apart by the app's clock. The second tap waits for what the first
 * brings, so it meets the new screen however slow the machine is.
 */
async function doubleTap(page, control, arrived) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  await page.clock.runFor(50);
  await arrived();
  await page.clock.runFor(100);
  await tap();
  await page.clock.runFor(1000);
  await page.clock.resume();
  // Long enough for a wrong second tap to have been saved.
  await page.waitForTimeout(500);
  await arrived();
}

test('Taps: two taps on a favorite’s heart remove one favorite', async ({ page, reader }) => {
  await reader.openWith(FAVORITES, '/favorites');
  await doubleTap(page, reader.button('Remove from favorites').first(), () =>
    expect(reader.rows).toHaveText(['TwoMe', 'ThreeMe']),
  );
});

test('Taps: two taps on a reminder’s bin delete one reminder', async ({ page, reader }) => {
  await reader.openWith(REMINDERS, '/settings');
  await doubleTap(page, page.getByRole('button', { name: 'Delete the reminder' }).first(), () =>
    expect(reader.id('reminder-row')).toHaveCount(1),
  );
});

test('Taps: two taps on Continue go one step', async ({ page, reader }) => {
  await page.goto('/');
  for (const part of ['topic-hope', 'onboarding-reminder', 'today-quote'])
    await doubleTap(page, reader.id('onboarding-next'), () =>
      expect(reader.id(part)).toBeVisible(),
    );
});

test('Taps: two taps on + or Save do not reach the next screen', async ({ page, reader }) => {
  await reader.openWith('', '/mine');
  await doubleTap(page, reader.id('editor-open'), () =>
    expect(reader.id('editor-text')).toBeVisible(),
  );
  await expect(reader.toast).toHaveCount(0);
  await reader.id('editor-text').fill('A line');
  await doubleTap(page, reader.id('editor-save'), () => expect(reader.rows).toHaveCount(1));
  await expect(page).toHaveURL('/mine');
});

test('Taps: two taps on the brush or on "Use this style" do not reach what follows', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  await doubleTap(page, reader.button('Style'), () =>
    expect(page.getByRole('dialog')).toBeAttached(),
  );
  await expect(page.getByText('1 / 12')).toBeVisible();
  await expect(reader.toast).toHaveCount(0);
  await doubleTap(page, reader.button('Use this style'), () =>
    expect(page.getByRole('dialog')).toHaveCount(0),
  );
  await expect(page).toHaveURL('/');
});

test('Taps: quick taps on chips and on the carousel’s arrows all count', async ({
  page,
  reader,
}) => {
  async function tapAtOnce(controls) {
    await controls[0].hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    for (const control of controls) {
      const { x, y } = await control.boundingBox();
      await page.touchscreen.tap(x + 22, y + 22);
    }
    await page.clock.resume();
  }
  await reader.openWith('', '/topics');
  await tapAtOnce(['life', 'love', 'hope', 'love'].map((id) => reader.id(`topic-${id}`)));
  await expect(page.getByText('16 topics')).toBeVisible();
  await page.goto('/');
  await reader.button('Style').click();
  await expect(reader.button('Use this style')).toBeInViewport({ ratio: 1 });
  await tapAtOnce(Array(4).fill(reader.button('Next style')));
  await expect(page.getByText('5 / 12')).toBeVisible();
});

test('Taps: two favorites removed within 5 s are both undone', async ({ page, reader }) => {
  await reader.openWith(FAVORITES, '/favorites');
  await expect(reader.rows).toHaveCount(3);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (const left of [2, 1]) {
    await reader.button('Remove from favorites').first().click();
    await expect(reader.rows).toHaveCount(left);
    await page.clock.runFor(2000);
  }
  await expect(reader.toast).toContainText('Removed from favorites (2)');
  await reader.button('Undo').click();
  await expect(reader.rows).toContainText(['One', 'Two', 'Three']);
});

test('a toast covers neither Continue nor Today’s actions', async ({ page, reader }) => {
  async function expectAbove(control) {
    const [toast, below] = [await reader.toast.boundingBox(), await control.boundingBox()];
    expect(below.y - (toast.y + toast.height)).toBeGreaterThanOrEqual(8);
  }
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/');
  await reader.id('onboarding-next').click();
  await page.getByRole('checkbox', { name: 'Just one' }).click();
  await reader.id('topic-life').click();
  await expect(page.getByText('1 topic', { exact: true })).toBeVisible();
  await reader.id('topic-life').click();
  await expectAbove(reader.id('onboarding-next'));
  await reader.id('onboarding-next').click();
  await reader.id('onboarding-next').click();
  await page.getByText('Stand-in banner').waitFor();
  await reader.button('Not for me').click();
  await reader.button('Hide this quote').click();
  await expect(reader.button('Undo')).toBeVisible();
  // The card is redrawn with the next quote.
  await expect(() => expectAbove(reader.id('heart'))).toPass({ timeout: 4000 });
});
