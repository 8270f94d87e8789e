import type { Browser, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { launchBrowser, startBackend, type Backend } from '../../support/index.ts';
import { drawBadges } from '../badge-fit.ts';
import type { Look } from '../looks.ts';
import { openStage, type Scene, type Stage } from '../scene.ts';
import { reachOptions } from '../scenes/plan.ts';

let browser: Browser;
let backend: Backend;

beforeAll(async () => {
  [browser, backend] = await Promise.all([launchBrowser(), startBackend()]);
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => Promise.all([browser.close(), backend.close()]));

const USUAL: Look = { language: 'en', window: 'phone', textScale: 1, theme: 'light' };
const open = (scene: Pick<Scene, 'path' | 'position'>, look: Partial<Look> = {}): Promise<Stage> =>
  openStage(browser, backend, scene, { ...USUAL, ...look });

const focused = (page: Page) =>
  page.evaluate(() => document.activeElement?.ariaLabel ?? document.activeElement?.textContent);
const expectFocus = (page: Page, label: string) =>
  expect.poll(() => focused(page), { timeout: 10_000 }).toBe(label);
const lookOf = (page: Page) => page.locator('html').getAttribute('data-look');

it('moves focus to the title of a new screen, and back to the control that opened it', async () => {
  const stage = await open({});
  await reachOptions(stage);
  await expectFocus(stage.page, 'Options');
  await stage.control('Details, Less walking').press('Enter');
  await expectFocus(stage.page, 'Details');
  await stage.press('common.back');
  await expectFocus(stage.page, 'Details, Less walking');
});

it('can be used with the keyboard alone, with a ring around the focus', async () => {
  const { page, control } = await open({ path: '/settings/look' });
  await control('Smaller text').waitFor();
  await control('Larger text').press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowDown');
  await expectFocus(page, 'Dark');
  expect(await lookOf(page)).toBe('dark 1.25');
  expect(await control('Dark').evaluate((row) => getComputedStyle(row).outline)).toBe(
    'rgb(255, 215, 0) solid 3px',
  );
});

it('keeps the Tab key out of tabs that are not open', async () => {
  const { page, press, see } = await open({});
  await see('plan.when');
  await press('tabs.Saved');
  const visited = new Set<unknown>();
  for (let step = 0; step < 15; step++) {
    await page.keyboard.press('Tab');
    visited.add(await focused(page));
  }
  expect(visited).toContain('Settings');
  expect(visited).not.toContain('Swap From and To');
});

it('holds focus inside a sheet, and gives it back on Escape', async () => {
  const stage = await open({ position: null });
  const { page } = stage;
  await stage.press('plan.example');
  await stage.control('Start guided trip, Fastest').press('Enter');
  await page.getByRole('dialog').waitFor();
  for (const key of [
    'Tab',
    'Tab',
    'Tab',
    'Tab',
    'Tab',
    'Tab',
    'Shift+Tab',
    'Shift+Tab',
    'Shift+Tab',
  ]) {
    await page.keyboard.press(key);
    expect(await page.locator('[role=dialog] :focus').count()).toBe(1);
  }
  await page.keyboard.press('Escape');
  await expectFocus(page, 'Start guided trip, Fastest');
});

it('paints the chosen theme before the app has loaded', async () => {
  const { page, see } = await open({}, { theme: 'highContrast' });
  await see('plan.when');
  await page.route('**/_expo/**/*.js', (route) => route.abort());
  await page.reload();
  const ground = await page.evaluate(
    () => getComputedStyle(document.documentElement).backgroundColor,
  );
  expect([await lookOf(page), ground]).toEqual([null, 'rgb(0, 0, 0)']);
});

it('follows the browser’s dark and contrast settings on System', async () => {
  const { page, press } = await open({ path: '/settings/look' });
  await press('look.themes.system');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => lookOf(page)).toBe('dark 1');
  await page.emulateMedia({ contrast: 'more' });
  await expect.poll(() => lookOf(page)).toBe('highContrast 1');
});

it('breaks a long word over lines and still offers it whole', async () => {
  const { page, control, t } = await open(
    { path: '/find/to' },
    { language: 'bg', window: 'small', textScale: 3 },
  );
  await control(t('search.field')).fill('Странноприемницата');
  const name = page.getByText('Странноприемницата', { exact: true }).first();
  await name.waitFor();
  expect(await name.textContent()).toBe('Странноприемницата');
  expect((await name.boundingBox())?.height).toBeGreaterThan(100);
});

it('keeps the widest and oddest line names inside every shape', async () => {
  const names = [
    '1',
    '74',
    '805',
    '44Б',
    '10ТМ',
    'M4',
    'X43',
    'ЩЖЮ',
    'WWW',
    'Metro Red',
    'Yellow-N',
    'Åjq',
    '№7',
  ];
  expect(await drawBadges(browser, backend, names)).toEqual({ drawn: names.length * 5, flaws: [] });
});
