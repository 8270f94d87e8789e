import type { Language } from '@transit/core/model';
import type { Browser, Disposable, Locator, Page } from 'playwright-core';
import {
  openApp,
  riderStorage,
  type AppOptions,
  type Backend,
  type RunningApp,
} from '../support/index.ts';
import { appText, INSPECTOR_SCRIPT } from './bundles.ts';
import { WINDOWS, type Look } from './looks.ts';

/** The open app, with its own words at hand so that one scene serves both languages. */
export interface Stage extends RunningApp {
  backend: Backend;
  language: Language;
  t(key: string, values?: Record<string, unknown>): string;
  /** The first control whose label starts with this text. */
  control(label: string): Locator;
  press(key: string, values?: Record<string, unknown>): Promise<void>;
  /** Waits until this text of the app's is on the screen. */
  see(key: string, values?: Record<string, unknown>): Promise<void>;
  /** From now on, requests whose path starts with `path` get no connection. */
  fail(path: string): Promise<void>;
  /** From now on, requests whose path starts with `path` wait for ever. */
  stall(path: string): Promise<void>;
}

/** One state of one screen, and the way there. */
export interface Scene extends Pick<AppOptions, 'position' | 'accuracy'> {
  /** A key of the app's `ROUTES`. */
  screen: string;
  state: string;
  /** Earlier states of the same screen, which `reach` has viewed as it passes through them. */
  passing?: string[];
  path?: string | ((backend: Backend) => Promise<string>);
  rider?: Parameters<typeof riderStorage>[0];
  /** The scene moves the backend's clock, so it gets a backend to itself. */
  movesClock?: boolean;
  /** Ends by waiting for the state to show. */
  reach(stage: Stage, view: (state: string) => Promise<void>): Promise<unknown>;
}

export const namesOf = ({ screen, passing = [], state }: Scene): string[] =>
  [...passing, state].map((each) => `${screen}.${each}`);

interface Outage {
  path: string;
  isSilent: boolean;
}

/** Runs in the page. Playwright's own routing would turn off the cache of the app's code. */
function cutRequests({ path, isSilent }: Outage): void {
  const { open, send } = XMLHttpRequest.prototype;
  const cut = new WeakSet<XMLHttpRequest>();
  XMLHttpRequest.prototype.open = function (this: XMLHttpRequest, method: string, url: string) {
    if (new URL(url, location.href).pathname.startsWith(path)) cut.add(this);
    open.call(this, method, url, true);
  };
  XMLHttpRequest.prototype.send = function (body) {
    if (!cut.has(this)) send.call(this, body);
    else if (!isSilent) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
  };
  // The app gives up on a request by its timeout, which would end a loading state.
  const { setTimeout: wait } = window;
  const REQUEST_TIMEOUT_MS = 8000;
  window.setTimeout = ((task: TimerHandler, ms?: number, ...rest: unknown[]) =>
    ms === REQUEST_TIMEOUT_MS ? 0 : wait(task, ms, ...rest)) as typeof setTimeout;
}

export async function openStage(
  host: Browser | Page,
  backend: Backend,
  scene: Omit<Scene, 'screen' | 'state' | 'reach'>,
  { language, window, theme, textScale }: Look,
): Promise<Stage> {
  const settings = { ...scene.rider?.settings, language, theme, textScale };
  const app = await openApp(host, backend, {
    path: typeof scene.path === 'function' ? await scene.path(backend) : scene.path,
    position: scene.position,
    accuracy: scene.accuracy,
    viewport: WINDOWS[window],
    storage: riderStorage({ ...scene.rider, settings }),
  });
  const { page } = app;
  const outages: Disposable[] = [];
  async function cut(outage: Outage): Promise<void> {
    outages.push(await page.addInitScript(cutRequests, outage));
    await page.evaluate(cutRequests, outage);
  }
  const t: Stage['t'] = (key, values) => appText(language, key, values);
  const control = (label: string) =>
    page.locator(`[aria-describedby][aria-label^=${JSON.stringify(label)}]:visible`).first();
  return {
    ...app,
    backend,
    language,
    t,
    control,
    press: (key, values) => control(t(key, values)).click(),
    see: (key, values) =>
      page.getByText(t(key, values)).filter({ visible: true }).first().waitFor(),
    fail: (path) => cut({ path, isSilent: false }),
    stall: (path) => cut({ path, isSilent: true }),
    async close() {
      await Promise.all(outages.map((script) => script.dispose()));
      await app.close();
    },
  };
}

export const addInspector = ({ page }: Stage): Promise<unknown> => page.evaluate(INSPECTOR_SCRIPT);

/** Changes the look as Settings in another browser tab would, so the scene need not be reached again. */
export async function wear({ page }: Stage, { window, theme, textScale }: Look): Promise<void> {
  await page.setViewportSize(WINDOWS[window]);
  await page.evaluate(
    (change) => {
      const key = 'transit.settings';
      const stored = JSON.parse(localStorage.getItem(key) ?? '');
      const newValue = JSON.stringify({ ...stored, state: { ...stored.state, ...change } });
      localStorage.setItem(key, newValue);
      dispatchEvent(new StorageEvent('storage', { key, newValue, storageArea: localStorage }));
    },
    { theme, textScale },
  );
  await page.waitForSelector(`html[data-look="${theme} ${textScale}"]`, { state: 'attached' });
}
