import type { Browser } from 'playwright-core';
import { openStage, type Stage } from '../../e2e/gallery/scene.ts';
import { reachOptions } from '../../e2e/gallery/scenes/plan.ts';
import type { Backend } from '../../e2e/support/index.ts';
import type { Finding } from '../finding.ts';

const SLOWDOWN = 4;
const ROUNDS = 7;
const REST_MS = 600;

/** Milliseconds from a press to the end of the first frame that shows its result. */
async function timePress({ page, control, t }: Stage, key: string): Promise<number> {
  await page.waitForTimeout(REST_MS);
  return control(t(key)).evaluate(async (element: HTMLElement) => {
    const hasChanged = new Promise((resolve) =>
      new MutationObserver(resolve).observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      }),
    );
    const start = performance.now();
    element.click();
    await hasChanged;
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    return performance.now() - start;
  });
}

/** Presses `there` and `back` in turn, and times the first. */
async function timeRounds(
  stage: Stage,
  check: string,
  limitMs: number,
  there: string,
  back: string,
): Promise<Finding> {
  const times: number[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    times.push(Math.round(await timePress(stage, there)));
    await timePress(stage, back);
  }
  const median = times.toSorted((a, b) => a - b)[ROUNDS >> 1];
  return {
    check: `${check}, Chromium slowed ${SLOWDOWN}x`,
    target: `under ${limitMs} ms`,
    measured: `${median} ms (median of ${ROUNDS}; the first took ${times[0]} ms)`,
    isMet: median < limitMs,
  };
}

export async function measureResponse(browser: Browser, backend: Backend): Promise<Finding[]> {
  const look = { language: 'en', window: 'phone', textScale: 1, theme: 'light' } as const;
  const stage = await openStage(browser, backend, {}, look);
  await stage.see('plan.when');
  const session = await stage.context.newCDPSession(stage.page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: SLOWDOWN });

  const findings = [
    await timeRounds(stage, 'Tap a choice', 100, 'plan.times.departAt', 'plan.times.now'),
    await timeRounds(stage, 'Tap a tab', 100, 'tabs.Settings', 'tabs.Plan'),
    await timeRounds(stage, 'Tap To, which opens Search', 100, 'plan.to', 'common.back'),
  ];
  await reachOptions(stage);
  findings.push(await timeRounds(stage, 'Tap Details', 100, 'options.details', 'common.back'));
  // With the options still open in their tab, which the new theme has to reach too.
  await stage.press('tabs.Settings');
  await stage.press('settings.look');
  findings.push(
    await timeRounds(stage, 'Switch theme', 200, 'look.themes.highContrast', 'look.themes.light'),
  );
  await stage.close();
  return findings;
}
