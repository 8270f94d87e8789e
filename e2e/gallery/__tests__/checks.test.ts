import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { launchBrowser, startBackend, type Backend } from '../../support/index.ts';
import type { Check } from '../in-page/page.ts';
import { addInspector, openStage, type Stage } from '../scene.ts';

let browser: Browser;
let backend: Backend;
let stage: Stage;

beforeAll(async () => {
  [browser, backend] = await Promise.all([launchBrowser(), startBackend()]);
  const look = { language: 'en', window: 'small', textScale: 1, theme: 'light' } as const;
  stage = await openStage(browser, backend, { path: '/settings/look' }, look);
  await stage.see('look.preview');
  await addInspector(stage);
});
afterAll(() => Promise.all([browser.close(), backend.close()]));

const inspect = async (textRatio = 4.5) =>
  (await stage.page.evaluate((ratio) => window.inspector.inspect(ratio), textRatio)).flaws;

const PLUS = '[aria-label="Larger text"]';
const PREVIEW = '[aria-label^="Preview"]';
const TITLE = 'h1';

/** Each spoils the real screen in one way, by a style, or by setting an attribute or taking it off. */
const SABOTAGE: [Check, finding: string, selector: string, harm: string][] = [
  ['contrast', 'text', `${PREVIEW} div`, 'color: #999'],
  ['contrast', 'text', PREVIEW, 'opacity: 0.4'],
  ['contrast', 'edge', PLUS, 'border-color: #ccc'],
  ['contrast', 'icon', `${PLUS} svg`, 'stroke: #ccc'],
  ['contrast', 'badge shape', `${PREVIEW} path`, 'fill: #ccc'],
  ['contrast', 'badge number', `${PREVIEW} text`, 'fill: #555'],
  ['axe', 'button-name', PLUS, 'aria-label'],
  ['textFit', 'clipped', PREVIEW, 'height: 30px; overflow: hidden'],
  ['textFit', 'overlaps', `${PREVIEW} > :last-child`, 'margin-top: -30px'],
  [
    'textFit',
    'sideways',
    '[role=main] [data-ring][tabindex="0"]:not([role]) > *',
    'min-width: 500px',
  ],
  ['textFit', 'ellipsised', TITLE, 'text-overflow: ellipsis'],
  ['textFit', 'no hyphen', `${PREVIEW} > :first-child`, 'width: 20px'],
  ['target', '43', PLUS, 'min-height: 0; height: 43px; padding: 0'],
  ['label', 'no label', PLUS, 'aria-label'],
  ['label', 'no role', `${PREVIEW} > :first-child`, 'tabindex=0'],
  ['label', 'no hint', PLUS, 'aria-describedby'],
  ['pinnedBars', 'bars take', '[role=tablist]', 'height: 200px'],
  ['badge', 'touches', `${PREVIEW} text`, 'font-size: 135px'],
];

it('passes the screen as it is, but not at the ratio of High Contrast', async () => {
  expect(await inspect()).toEqual([]);
  expect(await inspect(7)).toContainEqual({
    check: 'contrast',
    detail: expect.stringContaining('badge number'),
  });
});

it.each(SABOTAGE)(
  'fails %s (%s) when %s is spoilt by %s',
  async (check, finding, selector, harm) => {
    const undo = await stage.page
      .locator(`${selector}:visible`)
      .first()
      .evaluateHandle((element, how) => {
        const [attribute, value] = how.includes(':')
          ? ['style', `${element.getAttribute('style') ?? ''};${how}`]
          : how.split('=');
        const put = (text?: string | null) =>
          text == null ? element.removeAttribute(attribute) : element.setAttribute(attribute, text);
        const before = element.getAttribute(attribute);
        put(value);
        return () => put(before);
      }, harm);
    const flaws = await inspect();
    await undo.evaluate((restore) => restore());
    expect(flaws).toContainEqual({ check, detail: expect.stringContaining(finding) });
  },
);
