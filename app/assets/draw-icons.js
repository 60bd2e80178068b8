// Redraws the app icon and the splash mark: node app/assets/draw-icons.js
const path = require('node:path');
const { chromium } = require('playwright-core');

const SIZE_PX = 1024;
const GROUND = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#475EFC"/><stop offset="1" stop-color="#1079A2"/></linearGradient>
  <rect width="100" height="100" fill="url(#g)"/>`;
const BARS = [
  [29, 4],
  [36, 2],
  [41, 6],
  [50, 2],
  [55, 4],
  [62, 2],
  [67, 4],
];

/** A shop's awning over a barcode. */
const mark = (scale) => `<g fill="#fff" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
  <path d="M29 24h42l7 15a7 7 0 0 1-14 0a7 7 0 0 1-14 0a7 7 0 0 1-14 0a7 7 0 0 1-14 0z"/>
  ${BARS.map(([x, width]) => `<rect x="${x}" y="51" width="${width}" height="25" rx="1"/>`).join('')}</g>`;

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [file, drawing] of [
    ['icon.png', GROUND + mark(1.1)],
    ['mark.png', mark(0.8)],
  ]) {
    await page.setContent(`<body style="margin:0"><svg display="block" viewBox="0 0 100 100">${drawing}</svg>`);
    await page.screenshot({ path: path.join(__dirname, file), omitBackground: true });
  }
  await browser.close();
}

drawIcons();
