import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, ownQuoteSql, SMALL_PHONE, test } from './support/reader.mjs';

const SHAPES = { Story: [1080, 1920], Square: [1080, 1080] };
const TEXTS = {
  2: 'Many wise words. '.repeat(30),
  2.75: '千里の道も一歩から。'.repeat(50),
  3: 'धीरे-धीरे रे मना। '.repeat(40),
};

/** The rows of the image that hold dark ink, as runs of [first, last]. */
function inkedBands({ width, height, data }) {
  const bands = [];
  for (let y = 0; y < height; y++) {
    if (!data.subarray(y * width * 4, (y + 1) * width * 4).some((value) => value < 128)) continue;
    if (bands.at(-1)?.[1] === y - 1) bands.at(-1)[1] = y;
    else bands.push([y, y]);
  }
  return bands;
}

for (const [density, text] of Object.entries(TEXTS)) {
  test.describe(() => {
    test.use({ deviceScaleFactor: Number(density) });

    test(`Share: at density ${density}, 500 characters fit images of exactly the right size`, async ({
      page,
      reader,
    }, info) => {
      await reader.openWith(ownQuoteSql(text.slice(0, 500)), '/quote/user:mine');
      await reader.button('Share').click();
      for (const [shape, size] of Object.entries(SHAPES)) {
        await page.getByRole('radio', { name: shape }).click();
        const [download] = await Promise.all([
          page.waitForEvent('download'),
          reader.button('Share image').click(),
        ]);
        await download.saveAs(info.outputPath(`${shape}.png`));
        const image = PNG.sync.read(readFileSync(info.outputPath(`${shape}.png`)));
        expect([image.width, image.height]).toEqual(size);
        // From the top: a margin, a quotation mark, the quote's lines, the author, then the app's label alone.
        const bands = inkedBands(image);
        expect(bands.length).toBeGreaterThan(8);
        expect(bands[0][0]).toBeGreaterThan(80);
        expect(bands.at(-1)[0] - bands.at(-2)[1]).toBeGreaterThan(30);
        expect(bands.at(-1)[1]).toBeLessThan(image.height - 30);
      }
    });
  });
}

async function openShare(page, reader, browserChanges) {
  await page.addInitScript(browserChanges);
  await reader.openWith(ownQuoteSql('A line'), '/quote/user:mine');
  await reader.button('Share').click();
  await reader.button('Share image').click();
}

test('when the image fails, a toast says so and the text can be shared', async ({
  page,
  reader,
}) => {
  await openShare(page, reader, () => {
    HTMLCanvasElement.prototype.getContext = () => null;
    navigator.share = async (shared) => (globalThis.shared = shared);
  });
  await expect(reader.toast).toContainText("Couldn't create the image");
  await reader.button('Share as text').click();
  await expect.poll(() => page.evaluate(() => globalThis.shared)).toEqual({ text: 'A line — Me' });
});

test('Copy text and Share as text both carry the author', async ({ page, context, reader }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => (navigator.share = async (data) => (globalThis.shared = data)));
  await reader.openWith(ownQuoteSql('A line'), '/quote/user:mine');
  await reader.button('Share').click();
  await reader.button('Copy text').click();
  await expect(reader.toast).toHaveText('Quote copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('A line — Me');
  await reader.button('Share as text').click();
  await expect.poll(() => page.evaluate(() => globalThis.shared)).toEqual({ text: 'A line — Me' });
});

test('cancelling the system’s dialog is no failure', async ({ page, reader }) => {
  await openShare(page, reader, () => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      globalThis.shared = files[0].type;
      throw new DOMException('Cancelled', 'AbortError');
    };
  });
  await expect.poll(() => page.evaluate(() => globalThis.shared)).toBe('image/png');
  await expect(reader.button('Share image')).toBeEnabled();
  await expect(reader.toast).toHaveCount(0);
});

test('Sheets: each button of Share is its own stop for a screen reader and a keyboard', async ({
  page,
  reader,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await reader.onboard();
  await reader.button('Share').click();
  await expect(page.getByRole('dialog')).toMatchAriaSnapshot(`
    - heading "Share"
    - button "Close"
    - radiogroup "Share":
      - radio "Story" [checked]
      - radio "Square"
    - button "Share image"
    - button "Copy text"
    - button "Share as text"`);
  await expect(reader.button('Share as text')).toBeInViewport({ ratio: 1 });
  const stops = new Set();
  for (let press = 0; press < 12; press++) {
    await page.keyboard.press('Tab');
    stops.add(
      await page.evaluate(
        () =>
          document.activeElement.closest('[role=dialog]') &&
          (document.activeElement.ariaLabel ??
            document.activeElement.textContent.replace(/[^\w ]/g, '')),
      ),
    );
  }
  expect([...stops]).toEqual(
    expect.arrayContaining(['Close', 'Story', 'Square', 'Share image', 'Copy text']),
  );
  expect(stops).not.toContain(null);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

async function centreOfSecondSlide(page, reader) {
  const slides = page.getByRole('dialog').getByText(await reader.quote.textContent());
  const { x, width } = await slides.nth(1).boundingBox();
  return Math.round(x + width / 2);
}

async function openStylePicker(reader) {
  await reader.button('Style').click();
  await expect(reader.button('Use this style')).toBeInViewport({ ratio: 1 });
}

test('quick taps on the carousel’s arrows end at the style that is named', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  await openStylePicker(reader);
  for (const arrow of ['Next', 'Previous', 'Next', 'Next', 'Previous'])
    await reader.button(`${arrow} style`).dispatchEvent('click');
  await expect.poll(() => centreOfSecondSlide(page, reader)).toBe(195);
  await expect(page.getByText('2 / 12')).toBeVisible();
});

test('the carousel sets the card’s style, and the toggle the widget’s apart from it', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  await openStylePicker(reader);
  const forWidget = page.getByRole('switch', { name: 'Use for widget' });
  await expect(forWidget).toBeChecked();
  await reader.button('Next style').click();
  await expect(forWidget).not.toBeChecked();
  await forWidget.click();
  await expect(forWidget).toBeChecked();

  await expect.poll(() => centreOfSecondSlide(page, reader)).toBe(195);
  const { y } = await reader.button('Next style').boundingBox();
  await page.mouse.move(330, y - 120);
  await page.mouse.down();
  for (let x = 320; x >= 40; x -= 20) {
    await page.mouse.move(x, y - 120);
    await page.waitForTimeout(20);
  }
  await page.mouse.up();
  await expect(page.getByText('Lagoon')).toBeVisible();
  await reader.button('Use this style').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await expect(reader.quote).toHaveCSS('font-family', /Quicksand/);
  await openStylePicker(reader);
  await expect(forWidget).not.toBeChecked();
  await reader.button('Previous style').click();
  await expect(forWidget).toBeChecked();
});

test('Taps: "Use this style" 200 ms after a swipe saves the one in view', async ({
  page,
  reader,
}) => {
  await reader.onboard();
  await openStylePicker(reader);
  await reader.button('Use this style').hover();
  const { y } = await reader.button('Next style').boundingBox();
  await reader.button('Use this style').evaluate((apply) => {
    addEventListener('pointerup', () => setTimeout(() => apply.click(), 200), { capture: true });
  });
  await page.mouse.move(330, y - 120);
  await page.mouse.down();
  await page.mouse.move(90, y - 120, { steps: 12 });
  await page.waitForTimeout(150);
  await page.mouse.move(88, y - 120);
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
  await openStylePicker(reader);
  await expect(page.getByText('2 / 12')).toBeVisible();
});
