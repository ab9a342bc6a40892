import { expect, SMALL_PHONE, test } from './support/reader.mjs';

const SCREENS = [
  { name: '390×844', viewport: { width: 390, height: 844 }, scale: 1 },
  { name: '320×568 at 145%', viewport: SMALL_PHONE, scale: 1.45 },
];

for (const { name, viewport, scale } of SCREENS) {
  for (const theme of ['light', 'dark']) {
    for (const ad of ['loaded', 'slow', 'failed']) {
      test(`a ${ad} ad moves nothing: ${theme}, ${name}`, async ({ page, reader }) => {
        await page.setViewportSize(viewport);
        await page.clock.install({ time: '2027-03-01T10:00Z' });
        await reader.standIns({ ad });
        await reader.openWith(`UPDATE settings SET theme = '${theme}', text_scale = ${scale}`);
        await reader.tab('browse');
        // A fresh visit with time stopped, so that "before" is surely before.
        await page.clock.pauseAt('2027-03-01T11:00Z');
        await reader.tab('today');
        await page.clock.runFor(100);

        const slot = page.getByTestId('ad-slot');
        const controls = [
          reader.id('heart'),
          reader.button('Share'),
          reader.button('Style'),
          reader.button('Not for me'),
          page.getByRole('button', { name: 'about this quote' }),
          reader.button('Previous days'),
          reader.id('tab-today'),
        ];
        const positions = () =>
          Promise.all([reader.quote, ...controls].map((part) => part.boundingBox()));
        const before = await positions();
        expect((await slot.boundingBox()).height).toBe(0);

        await page.clock.runFor(5000);
        await page.clock.resume();
        await expect(slot).toHaveText(ad === 'loaded' ? 'AdvertisementStand-in banner' : '');
        expect(await positions()).toEqual(before);
        const area = await slot.boundingBox();
        if (ad !== 'loaded')
          return expect([area.height, await slot.ariaSnapshot()]).toEqual([0, '']);

        const banner = await page.getByText('Stand-in banner').locator('..').boundingBox();
        expect(banner).toMatchObject({ x: (viewport.width - 320) / 2, width: 320, height: 50 });
        expect(before.at(-1).y - (banner.y + banner.height)).toBeGreaterThanOrEqual(16);
        for (const control of controls.slice(0, -1)) {
          await expect(control).toBeInViewport({ ratio: 1 });
          const { y, height } = await control.boundingBox();
          expect(area.y - (y + height)).toBeGreaterThanOrEqual(16);
        }
      });
    }
  }
}

test('the ad is on Today alone', async ({ page, reader }) => {
  await page.goto('/');
  await expect(reader.id('language-en')).toBeVisible();
  await expect(page.getByTestId('ad-slot')).toHaveCount(0);
  await reader.onboard();
  await expect(page.getByText('Stand-in banner')).toBeVisible();
  await reader.button('Share').click();
  await expect(page.getByRole('dialog')).not.toContainText('Advertisement');
  await reader.button('Close').click();
  await reader.tab('browse');
  await expect(page.getByText('Stand-in banner')).toHaveCount(0);
});
