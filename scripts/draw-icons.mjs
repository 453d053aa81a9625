// Draws the PNG files in assets/: node scripts/draw-icons.mjs
import { chromium } from "@playwright/test";

import { launchOptions } from "./chromium.mjs";

const candle = (x, top) => `
  <rect x="${x - 2.2}" y="${top}" width="4.4" height="${48 - top}" rx="1.6"/>
  <path d="M${x} ${top - 13}c3 3.6 4.2 5.4 4.2 7.2a4.2 4.2 0 0 1-8.4 0c0-1.8 1.2-3.6 4.2-7.2z"/>`;

const cake = (color, scale) => `
  <g fill="${color}" transform="translate(50 50) scale(${scale}) translate(-50 -51)">
    ${candle(36, 35)}${candle(50, 30)}${candle(64, 35)}
    <path d="M30 50h40a9 9 0 0 1 9 9v1q-7.25 8-14.5 0q-7.25 8-14.5 0q-7.25 8-14.5 0q-7.25 8-14.5 0v-1a9 9 0 0 1 9-9z"/>
    <path d="M21 65q7.25 6 14.5 0q7.25 6 14.5 0q7.25 6 14.5 0q7.25 6 14.5 0v13H21z"/>
    <rect x="15" y="80.5" width="70" height="4.5" rx="2.25"/>
  </g>`;

const PICTURES = {
  icon: [1024, `<rect width="100" height="100" fill="#1359F4"/>${cake("#fff", 0.86)}`],
  "adaptive-icon": [1024, cake("#fff", 0.6)],
  "notification-icon": [96, cake("#fff", 1.25)],
  splash: [512, cake("#1359F4", 0.9)],
};

const browser = await chromium.launch(launchOptions());
for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${drawing}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
}
await browser.close();
