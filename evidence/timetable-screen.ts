import { cityDate } from '@transit/core/time';
import type { Browser } from 'playwright-core';
import { riderStorage } from '../e2e/rider-storage.ts';
import { launchBrowser, openApp, startBackend, type Backend } from '../e2e/support/index.ts';
import { hasTestData, realCity } from '../server/src/__tests__/support/index.ts';
import type { Finding } from './finding.ts';

const CITY = hasTestData ? 'sofia-2027' : 'sample';
const SLOWDOWN = 4;
const ROUNDS = 7;
const LIMIT_MS = 300;
const REST_MS = 600;

async function longestTimetable(nowMs: number) {
  const { timetable, utcOffsets } = await realCity(CITY);
  const date = cityDate(nowMs, utcOffsets);
  const days = timetable.data.stops.flatMap((_, index) => {
    const { id: stopId, lines } = timetable.stop(index, 'en');
    return lines.map((line) => {
      return { stopId, line, length: timetable.departures(line.id, stopId, date, 'en').length };
    });
  });
  return days.reduce((longest, day) => (day.length > longest.length ? day : longest));
}

/** Runs in the page: milliseconds from a press to the end of the first frame that shows an hour. */
async function timeOpening(row: HTMLElement): Promise<number> {
  const showsHour = () =>
    document.querySelector('[aria-level="3"]')?.checkVisibility({ opacityProperty: true });
  const start = performance.now();
  row.click();
  while (!showsHour()) await new Promise(requestAnimationFrame);
  await new Promise((resolve) => setTimeout(resolve));
  return Math.round(performance.now() - start);
}

/** Each round is a fresh launch, so nothing is cached and no code is warm. */
async function timeRound(browser: Browser, backend: Backend, stopId: string, lineName: string) {
  const app = await openApp(browser, backend, { path: `/stop/${stopId}`, storage: riderStorage() });
  const row = app.page.getByRole('button', { name: ` ${lineName} to ` }).first();
  await row.waitFor();
  await app.page.waitForTimeout(REST_MS);
  const session = await app.context.newCDPSession(app.page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: SLOWDOWN });
  const ms = await row.evaluate(timeOpening);
  await app.close();
  return ms;
}

export async function measure(): Promise<Finding[]> {
  const [browser, backend] = await Promise.all([launchBrowser(), startBackend({ city: CITY })]);
  try {
    const { stopId, line, length } = await longestTimetable(backend.now());
    const times: number[] = [];
    while (times.length < ROUNDS)
      times.push(await timeRound(browser, backend, stopId, line.shortName));
    const median = times.sort((a, b) => a - b)[ROUNDS >> 1];
    return [
      {
        check: `Open the longest timetable (${line.id}, ${length} departures), Chromium slowed ${SLOWDOWN}x`,
        target: `under ${LIMIT_MS} ms`,
        measured: `${median} ms (median of ${ROUNDS} cold launches; ${times[0]} to ${times.at(-1)} ms)`,
        isMet: median < LIMIT_MS,
      },
    ];
  } finally {
    await Promise.all([browser.close(), backend.close()]);
  }
}
