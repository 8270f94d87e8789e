// Draws the icon and the splash into app/assets: `npx node scripts/draw-icons.ts`.
import path from 'node:path';
import { launchBrowser } from '../e2e/support/browser.ts';

const NAVY = '#003366';
const YELLOW = '#FFE600';

/** A trip from the metro's circle, round two bends, to the trolleybus's triangle as an arrow. */
const mark = (line: string, arrow: string) => `
  <circle cx="27" cy="74" r="10" fill="none" stroke="${line}" stroke-width="7.5"/>
  <path d="M37 74H62a12 12 0 0 0 0-24H40a12 12 0 0 1 0-24H62" fill="none" stroke="${line}" stroke-width="8.5"/>
  <path d="M63 12 87 26 63 40Z" fill="${arrow}" stroke="${arrow}" stroke-width="3" stroke-linejoin="round"/>`;

/** `share` is how much of the picture the mark spans: Android crops an adaptive icon to its middle. */
const PICTURES = [
  { file: 'icon.png', pixels: 1024, share: 0.86, ground: NAVY, arrow: YELLOW },
  { file: 'adaptive-icon.png', pixels: 1024, share: 0.56, ground: 'none', arrow: YELLOW },
  { file: 'splash-icon.png', pixels: 512, share: 0.8, ground: 'none', arrow: YELLOW },
  { file: 'notification-icon.png', pixels: 96, share: 1.1, ground: 'none', arrow: 'white' },
  { file: 'favicon.png', pixels: 48, share: 1, ground: NAVY, arrow: YELLOW },
];

const browser = await launchBrowser();
for (const { file, pixels, share, ground, arrow } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">
    <rect x="-50" y="-50" width="100" height="100" fill="${ground}"/>
    <g transform="scale(${share}) translate(-50 -49)">${mark('white', arrow)}</g></svg>`);
  await page.screenshot({
    path: path.join(import.meta.dirname, '../app/assets', file),
    omitBackground: ground === 'none',
  });
}
await browser.close();
