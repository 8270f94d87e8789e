import { randomUUID } from 'node:crypto';
import type { Point } from '@transit/core/model';
import type { Browser, BrowserContext, Page, Request } from 'playwright-core';
import type { Backend } from '../../server/src/__tests__/support/index.ts';
import { SAMPLE_SPOTS } from '../../server/src/sample/index.ts';
import { installFakePhone } from './fake-phone.ts';

export interface AppOptions {
  path?: string;
  /** What localStorage holds at first launch. */
  storage?: Record<string, string>;
  /** With null, location is denied. */
  position?: Point | null;
  accuracy?: number;
  viewport?: { width: number; height: number };
}

export interface RunningApp {
  page: Page;
  context: BrowserContext;
  requests: { method: string; url: string; body: string | null }[];
  /** Exceptions that the page did not catch. */
  errors: string[];
  spoken(): Promise<string[]>;
  close(): Promise<void>;
}

const PHONE = { width: 390, height: 844 };

/** A tab in a browser profile of its own, on a phone that is not in the city's time zone. */
export async function newTab(browser: Browser, viewport = PHONE): Promise<Page> {
  const context = await browser.newContext({
    viewport,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
  });
  return context.newPage();
}

/**
 * Opens the web build as a fresh install. Given a tab instead of a browser, it leaves the tab open
 * for the next install, which then finds the app's code already compiled.
 */
export async function openApp(
  host: Browser | Page,
  backend: Backend,
  options: AppOptions = {},
): Promise<RunningApp> {
  const { position = SAMPLE_SPOTS.nearRailwayStation, accuracy, storage = {} } = options;
  const { viewport = PHONE } = options;
  const page = 'newContext' in host ? await newTab(host, viewport) : host;
  const context = page.context();
  await page.setViewportSize(viewport);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const fakePhone = await page.addInitScript(installFakePhone, {
    installId: randomUUID(),
    nowMs: backend.now(),
    position: position && { ...position, accuracy },
    storage,
  });

  const requests: RunningApp['requests'] = [];
  const errors: string[] = [];
  const onRequest = (request: Request) =>
    requests.push({ method: request.method(), url: request.url(), body: request.postData() });
  const onError = (error: Error) => errors.push(error.stack ?? error.message);
  page.on('request', onRequest).on('pageerror', onError);

  async function uninstall(): Promise<void> {
    page.off('request', onRequest).off('pageerror', onError);
    await Promise.all([fakePhone.dispose(), context.clearPermissions()]);
    await page.goto('about:blank');
  }

  await page.goto(backend.url + (options.path ?? '/'));
  return {
    page,
    context,
    requests,
    errors,
    spoken: () => page.evaluate(() => window.fakePhone.spoken),
    close: () => (page === host ? uninstall() : context.close()),
  };
}
