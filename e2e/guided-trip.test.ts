import fs from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { metresBetween } from '@transit/core/geo';
import type { Settings } from '@transit/core/model';
import { spokenLine, spokenName } from '@transit/core/wording';
import { SAMPLE_SPOTS } from '../server/src/sample/index.ts';
import {
  fixesAlong,
  launchBrowser,
  nextPlans,
  openApp,
  riderStorage,
  startBackend,
  travel,
  type Backend,
  type RunningApp,
} from './support/index.ts';

const HOME = { kind: 'home', label: 'Home', ...SAMPLE_SPOTS.nearUniversity } as const;
/** Any latitude or longitude in the sample town. */
const COORDINATE = /\b(42\.[45]|2[45]\.[09])\d{2,}/;

let browser: Browser;
let backend: Backend;

beforeAll(async () => {
  [browser, backend] = await Promise.all([launchBrowser(), startBackend()]);
});
afterAll(() => Promise.all([browser?.close(), backend?.close()]));

const button = ({ page }: RunningApp, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first();

async function planHome(settings: Partial<Settings> = {}) {
  const storage = riderStorage({ places: [HOME], settings: { diagnostics: true, ...settings } });
  const app = await openApp(browser, backend, { storage });
  app.page.setDefaultTimeout(60_000);
  const plans = nextPlans(app);
  await button(app, /^Home/).click();
  await button(app, 'Search').click();
  const [itinerary] = await plans;
  return { app, itinerary };
}

/** Each pattern must match a sentence that comes after the one before it matched. */
function expectInOrder(spoken: string[], patterns: RegExp[]): void {
  let from = 0;
  for (const pattern of patterns) {
    const index = spoken.findIndex((text, at) => at >= from && pattern.test(text));
    expect(index, `${pattern} after sentence ${from} of\n${spoken.join('\n')}`).not.toBe(-1);
    from = index + 1;
  }
}

const filesOf = (folder: string) =>
  fs.readdirSync(folder).map((name) => [name, fs.readFileSync(path.join(folder, name), 'base64')]);

test('a rider is guided from Plan to the Arrival card, and leaves no position behind', async () => {
  const filesBefore = filesOf(backend.dataDir);
  const { app, itinerary } = await planHome();
  await button(app, /^Start guided trip/).click();
  await button(app, 'Where am I').click();
  await expect.poll(app.spoken).toContainEqual(expect.stringMatching(/nearest stop/i));

  const fixes = fixesAlong(itinerary);
  const half = Math.floor(fixes.length / 2);
  await travel(app, backend, fixes.slice(0, half));
  const beforeReload = await app.spoken();
  await app.page.reload();
  await button(app, 'Pause').waitFor();
  await travel(app, backend, fixes.slice(half));
  await app.page.getByLabel(/^You have arrived, Home/).waitFor();
  const spoken = [...beforeReload, ...(await app.spoken())];

  const rides = itinerary.legs.filter((leg) => leg.type === 'ride');
  expect(rides).not.toEqual([]);
  expectInOrder(spoken, [
    /^Walk/,
    /^Crossing ahead/,
    /^You have reached the stop/,
    ...rides.flatMap(({ line, toName }) => [
      new RegExp(`^You are on ${spokenLine(line!, 'en')}`, 'i'),
      /^Get ready/,
      new RegExp(`^Get off at the next stop: ${spokenName(toName, 'en')}`),
      /^Arriving at/,
    ]),
    /^You have arrived/,
  ]);
  expect(spoken.filter((text, index) => text === spoken[index - 1])).toEqual([]);

  const urls = app.requests.map(({ url }) => new URL(url));
  expect(new Set(urls.map(({ origin }) => origin))).toEqual(new Set([backend.url]));
  const withPosition = app.requests
    .filter(({ url, body }) => COORDINATE.test(`${url} ${body}`))
    .map(({ url }) => new URL(url).pathname);
  expect(withPosition).toEqual(expect.arrayContaining(['/plan', '/stops/nearby']));
  expect(['/plan', '/walk', '/search', '/stops/nearby']).toEqual(
    expect.arrayContaining(withPosition),
  );
  expect(backend.log.join('\n')).not.toMatch(COORDINATE);
  expect(filesOf(backend.dataDir)).toEqual(filesBefore);
  const stored = await app.page.evaluate(() => Object.keys(sessionStorage));
  expect(stored.filter((key) => key.startsWith('trip/'))).toEqual([]);

  await button(app, 'Done').click();
  await button(app, 'Search').waitFor();
  expect(app.errors).toEqual([]);
  await app.close();
});

test('at the largest text, the get-off alert comes into view wherever the rider had scrolled', async () => {
  const { app, itinerary } = await planHome({ textScale: 3 });
  await button(app, /^Start guided trip/).click();
  await button(app, 'Pause').waitFor();
  const exit = itinerary.legs.find((leg) => leg.type === 'ride')!.calls.at(-1)!;
  const fixes = fixesAlong(itinerary).filter((_, second) => second % 3 === 0);
  const within = (metres: number) => fixes.findIndex((fix) => metresBetween(fix, exit) < metres);
  await travel(app, backend, fixes.slice(0, within(330)));
  await button(app, 'I got off').scrollIntoViewIfNeeded();
  await travel(app, backend, fixes.slice(within(330), within(200)));
  const alert = await app.page
    .getByLabel('Get off at the next stop', { exact: true })
    .boundingBox();
  expect(alert?.y).toBeGreaterThan(0);
  await app.close();
});

test('a practice trip plays to its end at a desk, marked as practice', async () => {
  const { app } = await planHome();
  await button(app, /^Details/).click();
  await button(app, 'Practise this trip').click();
  await app.page.getByLabel('Practice: not a real trip').waitFor();
  await app.page.getByRole('radio', { name: 'No waiting' }).click();
  await app.page.getByLabel(/^That was a practice trip/).waitFor();
  await app.page.getByLabel(/^Last said: You have arrived/).waitFor();

  expectInOrder(await app.spoken(), [
    /^This is a practice trip/,
    /^Walk/,
    /^Crossing ahead/,
    /^Get off/,
    /^You have arrived/,
  ]);
  expect(app.errors).toEqual([]);
  await app.close();
});
