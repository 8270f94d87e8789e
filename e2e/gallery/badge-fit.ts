import { modeSchema } from '@transit/core/model';
import type { Browser } from 'playwright-core';
import type { Backend } from '../support/index.ts';
import { addInspector, openStage } from './scene.ts';

/** Has the app draw each name in all five shapes, as the lines of one search result. */
export async function drawBadges(browser: Browser, backend: Backend, names: string[]) {
  const lines = names.flatMap((shortName) =>
    modeSchema.options.map((mode) => ({ id: `${mode} ${shortName}`, shortName, mode })),
  );
  const look = { language: 'en', window: 'small', textScale: 3, theme: 'light' } as const;
  const stage = await openStage(browser, backend, { path: '/find/to' }, look);
  const { page } = stage;
  try {
    await page.route('**/search?*', (route) =>
      route.fulfill({ json: [{ kind: 'stop', name: 'Every line', lat: 0, lon: 0, lines }] }),
    );
    await stage.control(stage.t('search.field')).fill('every line');
    await page.getByText('Every line', { exact: true }).waitFor();
    await addInspector(stage);
    return await page.evaluate(async () => {
      await window.inspector.settle();
      return { drawn: window.inspector.countBadges(), flaws: window.inspector.checkBadges() };
    });
  } finally {
    await stage.close();
  }
}
