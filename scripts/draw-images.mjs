// Draws assets/images in Chromium: run it after changing the mark or the default card style.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium.mjs';

const require = createRequire(import.meta.url);
const playfair = readFileSync(
  require.resolve('@expo-google-fonts/playfair-display/400Regular/PlayfairDisplay_400Regular.ttf'),
  'base64',
);

/** An opening quotation mark rising like the sun. `margin` is the empty border around it. */
const mark = (color, margin) => `
  <svg viewBox="${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}" fill="${color}">
    <path id="comma" d="M24 60c0-13 7-21 19-25l2 4c-6 3-10 6-11 11a11 11 0 1 1-10 10z" />
    <use href="#comma" x="30" />
    <path d="M8 82h84M50 10v11M22 18l6 9M78 18l-6 9M4 40l10 4M96 40l-10 4"
      stroke="${color}" stroke-width="4" stroke-linecap="round" />
  </svg>`;

const widget = (fontSize) => `
  <div style="height:100%;box-sizing:border-box;padding:28px;border-radius:40px;display:grid;gap:14px;
    place-content:center;text-align:center;color:#E8E0D0;background:linear-gradient(135deg,#1C1A18,#141210);
    font:${fontSize}px/1.35 Playfair">
    Not knowing when the dawn will come I open every door.
    <span style="font-size:22px;color:#B8975A">Emily Dickinson</span>
  </div>`;

const IMAGES = [
  ['icon', 1024, 1024, `<div style="height:100%;background:#0D0D0D">${mark('#C4A35A', 22)}</div>`],
  ['mark', 1024, 1024, mark('#B8975A', 50)],
  ['notification', 96, 96, mark('#FFFFFF', 2)],
  ['widget-small', 320, 320, widget(28)],
  ['widget-medium', 680, 320, widget(32)],
];

const browser = await chromium.launch(launchOptions);
for (const [name, width, height, body] of IMAGES) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`<style>@font-face{font-family:Playfair;src:url(data:font/ttf;base64,${playfair})}
    html,body{margin:0;height:100%}svg{display:block}</style>${body}`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
