import fs from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

// Even headless, each window loads its address bar's pop-ups, which costs as much as loading the app.
const ADDRESS_BAR = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];
// Our switch replaces Playwright's, so these repeat what matters of it: no calls home, no held frames.
const PLAYWRIGHTS = [
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const findChromium = (): string | undefined =>
  process.env.CHROME_PATH ??
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => path.join(folder, name)))
    .find((file) => fs.existsSync(file));

export function launchBrowser(): Promise<Browser> {
  const executablePath = findChromium();
  if (!executablePath) throw new Error('Install Chromium, or set CHROME_PATH to a Chrome.');
  const args = [`--disable-features=${[...ADDRESS_BAR, ...PLAYWRIGHTS].join()}`];
  return chromium.launch({ executablePath, args });
}
