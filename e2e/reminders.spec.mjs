import { expect, test } from './support/reader.mjs';

test.beforeEach(({ page }) => page.clock.install({ time: '2027-03-01T10:00Z' }));

const ONE_REMINDER = "INSERT INTO reminder VALUES ('a', '12:00', 1)";

async function fireFirst(page, reader) {
  await expect.poll(async () => (await reader.pending()).length).toBeGreaterThan(0);
  await page.evaluate(() =>
    globalThis.standInReminders.fire(globalThis.standInReminders.list()[0].id),
  );
}

async function switchOnInOnboarding(page, reader) {
  await page.goto('/');
  await reader.id('onboarding-next').click();
  await reader.id('onboarding-next').click();
  await reader.id('onboarding-reminder').click();
}

test('onboarding’s reminder comes at 08:00 on the next 7 days', async ({ page, reader }) => {
  await switchOnInOnboarding(page, reader);
  await expect(reader.id('onboarding-reminder')).toBeChecked();
  await reader.id('onboarding-next').click();
  const dates = async () =>
    (await reader.pending()).map(({ date }) => date.toISOString().slice(5, 16));
  await expect.poll(dates).toEqual([2, 3, 4, 5, 6, 7, 8, 9].map((day) => `03-0${day}T08:00`));
  await reader.tab('settings');
  await expect(page.getByText(/Next reminder: Tuesday, March 2 at 8:00\sAM/)).toBeVisible();
});

test('on denial, onboarding moves on with a note', async ({ page, reader }) => {
  await reader.standIns({ permission: 'denied' });
  await switchOnInOnboarding(page, reader);
  await expect(reader.quote).toBeVisible();
  await expect(reader.toast).toHaveText('You can turn on reminders later in Settings.');
});

test('acceptance 6: "Add reminder" is disabled at 3, and a duplicate time changes nothing', async ({
  page,
  reader,
}) => {
  await reader.openWith(ONE_REMINDER, '/settings');
  await reader.addReminder('12:00');
  const error = page.getByRole('dialog').getByRole('alert');
  await expect(error).toHaveText('You already have a reminder at this time');
  await reader.button('Cancel').click();
  await reader.addReminder('09:00');
  await reader.addReminder('21:00');
  await expect(reader.id('reminder-row')).toHaveCount(3);
  await expect(reader.button('Add reminder')).toBeDisabled();

  await page.getByRole('button', { name: /Change the time, 9:00\sAM/ }).click();
  await page.getByRole('textbox').fill('21:00');
  await reader.button('Save').click();
  await expect(error).toHaveText('You already have a reminder at this time');
  await reader.button('Cancel').click();
  await page.getByRole('button', { name: /Delete the reminder at 9:00\sAM/ }).click();
  await expect(reader.button('Add reminder')).toBeEnabled();
  await page.getByRole('switch').first().click();
  await expect.poll(async () => (await reader.pending()).length).toBe(8);
});

test('acceptance 7: a reminder 2 minutes ahead carries today’s quote, and a tap opens Today', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  const quote = await reader.quote.textContent();
  await reader.tab('settings');
  await reader.addReminder('10:02');
  await expect(page.getByText(/Next reminder: today at 10:02\sAM/)).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(page.getByText(/Next reminder: Tuesday/)).toBeVisible();
  const [first] = await reader.pending();
  expect(first).toMatchObject({
    date: new Date('2027-03-01T10:02Z'),
    title: 'Your quote for today',
  });
  expect(first.body).toContain(quote.slice(0, 90));
  await fireFirst(page, reader);
  await expect(reader.quote).toHaveText(quote);
  await expect(page).toHaveURL('/');
});

test('a tap opens Today from under a pushed screen and a sheet', async ({ page, reader }) => {
  await reader.openWith(ONE_REMINDER, '/browse');
  await reader.rows.first().click();
  await reader.button('Share').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await fireFirst(page, reader);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(reader.quote).toBeVisible();
  await expect(page.getByTestId('tab-today')).toHaveCount(1);
});

test('Reminders: yesterday’s, tapped after midnight, opens its quote above Today', async ({
  page,
  reader,
}) => {
  await reader.openWith(ONE_REMINDER);
  const yesterdays = await reader.quote.textContent();
  await page.clock.fastForward('01:00');
  await reader.tab('settings');
  await expect.poll(async () => (await reader.pending()).length).toBe(8);
  await page.clock.setSystemTime('2027-03-02T00:30Z');
  await fireFirst(page, reader);
  await expect(page).toHaveURL(/quote/);
  await expect(page.getByText(yesterdays).last()).toBeVisible();
  await reader.button('Back').click();
  await expect(page.getByRole('heading')).toHaveText('Tuesday, March 2');
});

test('Reminders: one added while permission is denied starts once it is allowed', async ({
  page,
  reader,
}) => {
  await reader.standIns({ permission: 'denied' });
  await reader.openWith('', '/settings');
  await reader.addReminder('12:00');
  await expect(reader.id('reminder-row')).toBeVisible();
  await page.evaluate(() => (globalThis.standInOptions.permission = 'granted'));
  await reader.comeBack();
  await expect.poll(async () => (await reader.pending()).length).toBe(8);
});

test('a tap does not throw away unsaved text without asking', async ({ page, reader }) => {
  await reader.openWith(ONE_REMINDER, '/mine');
  await reader.id('editor-open').click();
  await reader.id('editor-text').fill('Half a thought');
  await fireFirst(page, reader);
  await reader.button('Keep editing').click();
  await expect(reader.id('editor-text')).toHaveValue('Half a thought');
  await fireFirst(page, reader);
  await reader.button('Discard').click();
  await expect(reader.quote).toBeVisible();
});

test('with permission denied the switches are disabled, and a grant restores all on return', async ({
  page,
  reader,
}) => {
  await reader.standIns({ permission: 'denied' });
  await reader.openWith(ONE_REMINDER, '/settings');
  const banner = page.getByRole('button', { name: 'Open system settings' });
  await expect(banner).toBeVisible();
  await expect(page.getByRole('switch')).toBeDisabled();
  expect(await reader.pending()).toEqual([]);
  await page.evaluate(() => (globalThis.standInOptions.permission = 'granted'));
  await reader.comeBack();
  await expect(banner).toBeHidden();
  await expect(page.getByRole('switch')).toBeEnabled();
  expect(await reader.pending()).toHaveLength(8);
});
