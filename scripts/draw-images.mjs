// Draws assets/images in Chromium: run it after changing the mark, the default card style or
// the widget's layout.
import { writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium.mjs';
import { drawPickerImage, HOME_SIZES } from './widget-page.mjs';

/** An opening quotation mark rising like the sun. `margin` is the empty border around it. */
const mark = (color, margin) => `
  <svg viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}" fill="${color}">
    <path id="comma" d="M24 60c0-13 7-21 19-25l2 4c-6 3-10 6-11 11a11 11 0 1 1-10 10z" />
    <use href="#comma" x="30" />
    <path d="M8 82h84M50 10v11M22 18l6 9M78 18l-6 9M4 40l10 4M96 40l-10 4"
      stroke="${color}" stroke-width="4" stroke-linecap="round" />
  </svg>`;

const IMAGES = [
  ['icon', 1024, 1024, `<div style="height:100%;background:#0D0D0D">${mark('#C4A35A', 22)}</div>`],
  ['mark', 1024, 1024, mark('#B8975A', 50)],
  ['notification', 96, 96, mark('#FFFFFF', 2)],
];

const browser = await chromium.launch(launchOptions);
for (const [name, width, height, body] of IMAGES) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`<style>html,body{margin:0;height:100%}svg{display:block}</style>${body}`);
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
}
for (const size of HOME_SIZES)
  writeFileSync(`assets/images/widget-${size}.png`, await drawPickerImage(browser, size));
await browser.close();
