import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { launchBrowser, newTab, startBackend, type Backend } from '../support/index.ts';
import { ROUTES } from './bundles.ts';
import type { Inspection } from './in-page/index.ts';
import { nameOfLook, textRatioOf, WINDOWS, type Look } from './looks.ts';
import { addInspector, openStage, wear, type Scene, type Stage } from './scene.ts';

export interface View extends Inspection {
  scene: string;
  look: Look;
}

interface WalkOptions {
  /** Where to write a picture of each view. */
  out?: string;
  /** Pictures show all that scrolls, not one window's worth. */
  tall?: boolean;
  onProgress?(line: string): void;
}

export const pictureOf = (scene: string, look: Look): string => `${scene}/${nameOfLook(look)}.png`;

export const screensWithNoScene = (scenes: Scene[], screens = Object.keys(ROUTES)): string[] =>
  screens.filter((screen) => !scenes.some((scene) => scene.screen === screen));

/** So that a scene cannot count for a screen that it does not show. */
async function waitForScreen({ page }: Stage, screen: string): Promise<void> {
  const address = new RegExp(`^/${ROUTES[screen].path.replace(/:\w+/g, '[^/]+')}$`);
  await page.waitForURL(({ pathname }) => address.test(pathname), { waitUntil: 'commit' });
}

const MAX_PICTURE_HEIGHT = 6000;

async function photograph({ page }: Stage, look: Look, file: string, tall = false): Promise<void> {
  if (tall) {
    const { width, height } = WINDOWS[look.window];
    const hidden = await page.evaluate(() => window.inspector.hiddenHeight());
    await page.setViewportSize({ width, height: Math.min(MAX_PICTURE_HEIGHT, height + hidden) });
    await page.evaluate(() => window.inspector.settle());
  }
  await page.screenshot({ path: file });
}

/** Reaches a scene once, then measures it in each of these looks, which share a language. */
async function viewScene(
  tab: Page,
  sharedBackend: Backend,
  scene: Scene,
  looks: Look[],
  { out, tall }: WalkOptions = {},
): Promise<View[]> {
  const backend = scene.movesClock ? await startBackend() : sharedBackend;
  const stage = await openStage(tab, backend, scene, looks[0]);
  const views: View[] = [];

  async function view(state: string): Promise<void> {
    const name = `${scene.screen}.${state}`;
    await waitForScreen(stage, scene.screen);
    if (views.length === 0) await addInspector(stage);
    for (const look of looks) {
      await wear(stage, look);
      const inspection = await stage.page.evaluate(
        (ratio) => window.inspector.inspect(ratio),
        textRatioOf(look),
      );
      views.push({ ...inspection, scene: name, look });
      if (out) await photograph(stage, look, path.join(out, pictureOf(name, look)), tall);
    }
  }

  try {
    await scene.reach(stage, view);
    await view(scene.state);
    if (stage.errors.length > 0) throw new Error(stage.errors[0]);
    return views;
  } finally {
    await stage.close();
    if (scene.movesClock) await backend.close();
  }
}

/** Every scene in every look, a few pages at a time. `unreached` says which scenes failed, and why. */
export async function walkGallery(scenes: Scene[], looks: Look[], options: WalkOptions = {}) {
  const [browser, backend] = await Promise.all([launchBrowser(), startBackend()]);
  const byLanguage = [...Map.groupBy(looks, ({ language }) => language).values()];
  const waiting = scenes.flatMap((scene) => byLanguage.map((group) => ({ scene, group })));
  const views: View[] = [];
  const unreached: string[] = [];

  async function work(): Promise<void> {
    const tab = await newTab(browser);
    for (let job = waiting.shift(); job; job = waiting.shift()) {
      const name = `${job.scene.screen}.${job.scene.state} (${job.group[0].language})`;
      let outcome = 'not reached';
      try {
        const seen = await viewScene(tab, backend, job.scene, job.group, options);
        views.push(...seen);
        const [flawed] = seen.filter(({ flaws }) => flaws.length > 0);
        outcome = flawed ? `${flawed.flaws[0].detail} (${nameOfLook(flawed.look)})` : 'no flaw';
      } catch (error) {
        unreached.push(`${name}: ${(error as Error).message}`);
      }
      options.onProgress?.(`${name}: ${outcome}; ${waiting.length} not started`);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, work));
  await Promise.all([browser.close(), backend.close()]);
  return { views, unreached };
}
