import { DAY_MS } from '@transit/core/time';
import type { Browser, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { SAMPLE_SPOTS } from '../server/src/sample/index.ts';
import {
  findStops,
  launchBrowser,
  openApp,
  riderStorage,
  startBackend,
  type AppOptions,
  type Backend,
  type RunningApp,
} from './support/index.ts';

// Checks 4, 5, 6 and 8 are about a guided trip, and have their own file.

const HOME = { kind: 'home', label: 'Home', ...SAMPLE_SPOTS.nearUniversity } as const;
const ARRIVAL = /^(Bus|Trolleybus|Tram|Metro) \S+ to .*\d\d:\d\d/;

let browser: Browser;
let backend: Backend;
let market: Awaited<ReturnType<typeof findStops>>;
const opened: RunningApp[] = [];

async function open(options: AppOptions = {}): Promise<RunningApp> {
  const app = await openApp(browser, backend, { storage: riderStorage(), ...options });
  app.page.setDefaultTimeout(20_000);
  opened.push(app);
  return app;
}

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const marketOf = (index: number) =>
  ({ type: 'stop', refId: market[index].stopId, label: market[index].name }) as const;

/** What a screen reader is given, top to bottom. */
const readingOrder = (page: Page) => page.getByRole('main').ariaSnapshot();
const announcements = (page: Page) => page.locator('[aria-live]').allTextContents();

async function goThroughWelcome(page: Page): Promise<void> {
  for (const name of ['Next', 'Next', 'Skip', 'Skip', 'Skip']) await button(page, name).click();
}

async function searchHome(page: Page): Promise<void> {
  await button(page, /^Home/).click();
  await button(page, 'Search').click();
  await button(page, /^Start guided trip/)
    .first()
    .waitFor();
}

beforeAll(async () => {
  [browser, backend] = await Promise.all([launchBrowser(), startBackend()]);
  market = await findStops(backend, 'Пазара');
});
afterEach(async () => {
  for (const app of opened.splice(0)) {
    await app.close();
    expect(app.errors).toEqual([]);
  }
});
afterAll(() => Promise.all([browser?.close(), backend?.close()]));

test('acceptance check 1: on a fresh install, Saved shows its empty state and reads it out', async () => {
  const { page } = await open({ storage: {} });
  await goThroughWelcome(page);
  await tab(page, 'Saved').click();
  await page.getByRole('heading', { name: 'Nothing saved yet' }).waitFor();
  expect(await readingOrder(page)).toMatch(
    /Nothing saved yet[^]*Open a stop or a line and choose Save/,
  );
  expect((await announcements(page)).join()).toContain('Nothing saved yet. Open a stop');
});

test('acceptance check 2: Home, then Search, gives the three labelled options', async () => {
  const { page } = await open({ storage: riderStorage({ places: [HOME] }) });
  await searchHome(page);
  const labels = page.getByText(/^(Fastest|Fewer transfers|Less walking)$/);
  expect(await labels.allTextContents()).toEqual(['Fastest', 'Fewer transfers', 'Less walking']);
  expect(await button(page, /^Start guided trip/).count()).toBe(3);
});

test('acceptance check 3: in High Contrast, each badge has a number and its mode’s own shape', async () => {
  const { page } = await open({
    storage: riderStorage({ places: [HOME], settings: { theme: 'highContrast' } }),
  });
  const answer = page.waitForResponse(/\/plan$/);
  await searchHome(page);
  const itineraries: { legs: { line?: { shortName: string; mode: string } }[] }[] = await (
    await answer
  ).json();
  const lines = itineraries.flatMap(({ legs }) => legs.flatMap(({ line }) => line ?? []));

  // Only geometry is read here, so colour can add nothing: the share of its box that a shape fills,
  // and whether it is wider at the bottom, tell the shapes apart.
  const badges = await page.locator('[role=main]:visible svg:has(text)').evaluateAll((drawings) =>
    drawings.map((drawing) => {
      const outline = drawing.querySelector('path') as SVGPathElement;
      const { x, y, width, height } = outline.getBBox();
      const covers = (across: number, down: number) =>
        outline.isPointInFill(new DOMPoint(x + across * width, y + down * height));
      const shape = covers(0.06, 0.06)
        ? 'square'
        : covers(0.1, 0.94)
          ? 'triangle'
          : covers(0.19, 0.19)
            ? 'circle'
            : 'diamond';
      return { number: drawing.textContent, shape };
    }),
  );
  const shapes: Record<string, string> = {
    bus: 'square',
    trolleybus: 'triangle',
    tram: 'diamond',
    metro: 'circle',
  };
  expect(lines.length).toBeGreaterThan(0);
  expect(badges).toEqual(
    lines.map(({ shortName, mode }) => ({ number: shortName, shape: shapes[mode] })),
  );
  const spoken = (await readingOrder(page)).toLowerCase();
  for (const { mode, shortName } of lines)
    expect(spoken).toContain(`${mode} ${shortName.toLowerCase()}`);
});

test('acceptance check 7: a stop’s alert is above its arrivals and is read first', async () => {
  const { page } = await open({ path: `/stop/${market[0].stopId}` });
  const arrival = button(page, ARRIVAL).first();
  await arrival.waitFor();
  const alert = page.getByRole('img', { name: /^Service alert/ });
  expect((await alert.boundingBox())?.y).toBeLessThan((await arrival.boundingBox())?.y ?? 0);
  expect(await readingOrder(page)).toMatch(
    /heading "Pazara" \[level=1\]\n\s*- ['"]?img "Service alert/,
  );
  expect((await announcements(page)).join('')).toMatch(/^Service alert/);
});

test('acceptance check 9: a backup brings two stops and the theme back after a reinstall', async () => {
  const savedItems = [marketOf(0), marketOf(1)];
  const before = await open({
    path: '/settings/backup',
    storage: riderStorage({ savedItems, settings: { theme: 'highContrast' } }),
  });
  const [download] = await Promise.all([
    before.page.waitForEvent('download'),
    button(before.page, 'Export backup').click(),
  ]);

  const { page } = await open({ storage: {} });
  await goThroughWelcome(page);
  await tab(page, 'Settings').click();
  await button(page, 'Backup and Restore').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a backup file').click(),
  ]);
  await chooser.setFiles(await download.path());
  await button(page, 'Replace').click();
  await page.getByRole('img', { name: 'The backup is restored.' }).waitFor();

  await page.goto(`${backend.url}/saved`);
  for (const { headingLabel = '' } of market.slice(0, 2)) {
    await button(page, /^Pazara/)
      .filter({ hasText: headingLabel })
      .waitFor();
  }
  const ground = await page
    .getByRole('main')
    .evaluate((main) => getComputedStyle(main).backgroundColor);
  expect(ground).toBe('rgb(0, 0, 0)');
});

test('acceptance check 10: offline, a saved stop shows its timetable and No connection with Retry', async () => {
  const { page, context, spoken } = await open({
    path: '/saved',
    storage: riderStorage({ savedItems: [marketOf(0)] }),
  });
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('.offline.')),
  );

  // Started again six days later, with only the app's own files to be had.
  await context.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.evaluate((laterMs) => window.fakePhone.setTime(laterMs), backend.now() + 6 * DAY_MS);
  await page.reload();
  await button(page, /^Pazara/).click();
  await page.getByRole('img', { name: /^No connection/ }).waitFor();
  expect(await button(page, ARRIVAL).first().getAttribute('aria-label')).toMatch(
    /in \d+ minutes?, at \d\d:\d\d, scheduled/,
  );
  await expect.poll(spoken).toEqual(['No connection']);

  await button(page, ARRIVAL).first().click();
  await page.getByRole('heading', { name: 'Tuesday, 16 February' }).waitFor();
  await page
    .getByRole('img', { name: /\d\d:\d\d, \d\d:\d\d/ })
    .first()
    .waitFor();

  await button(page, 'Back').click();
  await context.unrouteAll();
  await button(page, 'Retry').click();
  await page.getByRole('img', { name: /^No connection/ }).waitFor({ state: 'hidden' });
});

test('acceptance check 11: with precise location off, Plan shows the warning', async () => {
  const warning = { name: /^Precise location is off/ };
  const approximate = await open({ accuracy: 3000 });
  await approximate.page.getByRole('img', warning).waitFor();

  const { page } = await open({ accuracy: 5, storage: riderStorage({ places: [HOME] }) });
  await searchHome(page);
  await button(page, 'Back').click();
  await button(page, 'Search').waitFor();
  expect(await page.getByRole('img', warning).count()).toBe(0);
});

test('a shared link opens its stop for someone who has never used the app', async () => {
  const sender = await open({ path: `/stop/${market[0].stopId}` });
  await button(sender.page, 'Share link').click();
  await sender.page.getByRole('img', { name: 'Link copied' }).waitFor();
  const link = await sender.page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${backend.url}/stop/${market[0].stopId}`);

  const { page } = await open({ path: new URL(link).pathname, storage: {} });
  await button(page, ARRIVAL).first().waitFor();
  const appLink = page.getByRole('link', { name: 'Open in the app' });
  expect(await appLink.getAttribute('href')).toBe(`accessibletransit://stop/${market[0].stopId}`);
  await button(page, 'Back').click();
  await page.getByRole('heading', { name: 'Welcome' }).waitFor();
});

test('by keyboard, a rider opens a nearby stop, saves it and comes back to the same row', async () => {
  const { page } = await open({ path: '/nearby' });
  const focused = () => page.evaluate(() => document.activeElement?.ariaLabel ?? '');
  async function tabTo(label: RegExp): Promise<string> {
    await button(page, label).first().waitFor();
    for (let presses = 0; presses < 20 && !label.test(await focused()); presses++)
      await page.keyboard.press('Tab');
    const reached = await focused();
    expect(reached).toMatch(label);
    await page.keyboard.press('Enter');
    return reached;
  }

  const row = await tabTo(/ metres/);
  await tabTo(/^Save$/);
  await button(page, /^Saved/).waitFor();
  await tabTo(/^Back$/);
  await expect.poll(focused).toBe(row);
  expect(await button(page, / metres/).count()).toBeGreaterThan(1);
});
