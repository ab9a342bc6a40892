import { AxeBuilder } from '@axe-core/playwright';
import { expect, SMALL_PHONE, test } from './support/reader.mjs';

const OFFER = 'Add the home screen widget';
const STEPS = /Touch and hold your home screen/;

async function expectNoViolation(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Opens the app on that day of March, and waits for the refresh that follows the first quote. */
async function openOn(page, reader, day) {
  await page.clock.setFixedTime(Date.UTC(2027, 2, day, 10));
  await page.goto('/');
  await expect(reader.quote).toBeVisible();
  await page.waitForTimeout(1500);
}

async function reachSecondDay(page, reader, widget) {
  await reader.standIns({ widget });
  await page.clock.setFixedTime(Date.UTC(2027, 2, 1, 10));
  await reader.onboard();
  await openOn(page, reader, 1);
  await expect(reader.id('widget-offer')).toHaveCount(0);
  await openOn(page, reader, 4);
}

test.use({ viewport: SMALL_PHONE });

test('Widget: Today offers it on the second day alone, covering nothing', async ({
  page,
  reader,
}) => {
  await reachSecondDay(page, reader, 'prompts');
  const offer = await reader.id('widget-offer').boundingBox();
  expect(offer.height).toBeLessThanOrEqual(50);
  expect(offer.y + offer.height).toBeLessThanOrEqual((await reader.quote.boundingBox()).y);
  await expectNoViolation(page);
  await openOn(page, reader, 4);
  await expect(reader.button(OFFER)).toBeVisible();
  await openOn(page, reader, 5);
  await expect(reader.id('widget-offer')).toHaveCount(0);
});

test('Widget: a dismissed offer stays away', async ({ page, reader }) => {
  await reachSecondDay(page, reader, 'prompts');
  await reader.button('Dismiss the widget tip').click();
  await expect(reader.id('widget-offer')).toHaveCount(0);
  await openOn(page, reader, 4);
  await expect(reader.id('widget-offer')).toHaveCount(0);
});

test('Widget: the offer opens the launcher’s prompt, and goes once one is placed', async ({
  page,
  reader,
}) => {
  await reachSecondDay(page, reader, 'prompts');
  await reader.button(OFFER).click();
  expect(await page.evaluate('standInWidgets')).toEqual(['medium']);
  await reader.comeBack();
  await expect(reader.id('widget-offer')).toHaveCount(0);
});

test('Widget: with no prompt, the offer gives the steps', async ({ page, reader }) => {
  await reachSecondDay(page, reader, 'manual');
  await reader.button(OFFER).click();
  await expect(page.getByText(STEPS)).toBeVisible();
  await reader.button('Got it').click();
  await expect(reader.id('widget-offer')).toHaveCount(0);
});

test('Widget: a reader who upgrades gets the offer at once', async ({ reader }) => {
  await reader.standIns({ widget: 'prompts' });
  await reader.openWith("INSERT INTO daily_pick VALUES ('2024-01-01', 'lib:hope-002', 1, 1, 0);");
  await expect(reader.button(OFFER)).toBeVisible();
});

test('Widget: a browser gets no offer, and the preview with a note', async ({ page, reader }) => {
  await reachSecondDay(page, reader, undefined);
  await expect(reader.id('widget-offer')).toHaveCount(0);
  const text = await reader.quote.textContent();
  await reader.tab('settings');
  await expect(reader.id('widget-preview')).toContainText(text);
  await expect(page.getByText(/needs the installed app/)).toBeVisible();
  await expect(reader.button('Add widget')).toHaveCount(0);
});

test('Widget: Settings names the style, changes it, and adds the size shown', async ({
  page,
  reader,
}) => {
  await reader.standIns({ widget: 'prompts' });
  await reader.openWith('', '/settings');
  const radio = (name) => page.getByRole('radio', { name, exact: true });
  const preview = reader.id('widget-preview');
  await expect(page.getByText('Widget style: Classic')).toBeVisible();
  await radio('Poster').click();
  await expect(preview.locator('> *').first()).toHaveCSS('font-family', /Oswald/);
  await page.reload();
  await expect(page.getByText('Widget style: Poster')).toBeVisible();
  await expect(radio('Poster')).toBeChecked();
  expect((await radio('Poster').boundingBox()).width).toBeGreaterThanOrEqual(44);

  await radio('Small').click();
  await expect(preview).toHaveCSS('width', '160px');
  await reader.button('Add widget').click();
  expect(await page.evaluate('standInWidgets')).toEqual(['small']);
  await expectNoViolation(page);
});

test('Widget: a launcher with no prompt turns the button into the steps', async ({
  page,
  reader,
}) => {
  await reader.standIns({ widget: 'refuses' });
  await reader.openWith('', '/settings');
  await reader.button('Add widget').click();
  await expect(page.getByText(STEPS)).toBeVisible();
});
