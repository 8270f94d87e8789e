import type { Point } from '@transit/core/model';
import type { Browser, BrowserContext, Page } from 'playwright-core';
import { SAMPLE_SPOTS } from '../../server/src/sample/index.ts';
import type { Backend } from './backend.ts';
import { installFakePhone, type Motion } from './fake-phone.ts';

export interface AppOptions {
  path?: string;
  /** What localStorage holds at first launch. */
  storage?: Record<string, string>;
  /** With null, location is denied. */
  position?: Point | null;
  accuracy?: number;
  viewport?: { width: number; height: number };
  locale?: string;
}

export interface RunningApp {
  page: Page;
  context: BrowserContext;
  requests: { method: string; url: string; body: string | null }[];
  /** Exceptions that the page did not catch. */
  errors: string[];
  spoken(): Promise<string[]>;
  /** Sends a fix. A `time` moves the clocks of the page and the backend there first. */
  moveTo(point: Point, motion?: Motion & { time?: number }): Promise<void>;
  close(): Promise<void>;
}

/** Opens the web build as a fresh install, on a phone that is not in the city's time zone. */
export async function openApp(
  browser: Browser,
  backend: Backend,
  options: AppOptions = {},
): Promise<RunningApp> {
  const { position = SAMPLE_SPOTS.nearRailwayStation, accuracy, storage = {} } = options;
  const context = await browser.newContext({
    viewport: options.viewport ?? { width: 390, height: 844 },
    locale: options.locale ?? 'en-GB',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await context.addInitScript(installFakePhone, {
    nowMs: backend.now(),
    position: position && { ...position, accuracy },
    storage,
  });
  const page = await context.newPage();
  const app: RunningApp = {
    page,
    context,
    requests: [],
    errors: [],
    spoken: () => page.evaluate(() => window.fakePhone.spoken),
    async moveTo({ lat, lon }, { time, ...motion } = {}) {
      if (time !== undefined) backend.setTime(time);
      await page.evaluate(
        (fix) => {
          if (fix.time !== undefined) window.fakePhone.setTime(fix.time);
          window.fakePhone.moveTo(fix);
        },
        { lat, lon, time, ...motion },
      );
    },
    close: () => context.close(),
  };
  page.on('request', (request) =>
    app.requests.push({ method: request.method(), url: request.url(), body: request.postData() }),
  );
  page.on('pageerror', (error) => app.errors.push(error.stack ?? error.message));
  await page.goto(backend.url + (options.path ?? '/'));
  return app;
}
