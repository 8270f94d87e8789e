// Bundled and run inside the page, where it measures what Chromium has laid out.
import axe from 'axe-core';
import { badgeNumbers, checkBadges } from './badges.ts';
import { checkContrast } from './contrast.ts';
import { checkLabels, checkPinnedBars, checkTargets, pinnedShare } from './controls.ts';
import { scroller, settle, stage, type Flaw } from './page.ts';
import { checkTextFit } from './text-fit.ts';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function checkAxe(): Promise<Flaw[]> {
  const { violations } = await axe.run({
    runOnly: WCAG_22_AA,
    resultTypes: ['violations'],
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }): Flaw => ({ check: 'axe', detail: `${id}: ${html.slice(0, 140)}` })),
  );
}

const checkLayout = () => [
  ...checkTextFit(),
  ...checkTargets(),
  ...checkLabels(),
  ...checkBadges(),
];

async function scrollTo(top: number): Promise<void> {
  const area = scroller();
  if (!area) return;
  const before = area.scrollTop;
  area.scrollTop = top;
  if (area.scrollTop !== before) await settle();
}

/** A long list draws its last rows only once they are scrolled to. */
async function checkEndOfList(): Promise<Flaw[]> {
  const area = scroller();
  if (!area?.querySelector('[style*="position: absolute"] > [style*="padding"]')) return [];
  const text = stage().textContent;
  await scrollTo(area.scrollHeight);
  const flaws = stage().textContent === text ? [] : checkLayout();
  await scrollTo(0);
  return flaws;
}

async function inspect(textRatio: number) {
  await settle();
  await scrollTo(0);
  const contrast = checkContrast(textRatio);
  const flaws = [...contrast.flaws, ...checkLayout(), ...checkPinnedBars()];
  flaws.push(...(await checkAxe()), ...(await checkEndOfList()));
  return { ...contrast, flaws, pinnedShare: pinnedShare() };
}

function hiddenHeight(): number {
  const area = scroller();
  return area ? area.scrollHeight - area.clientHeight : 0;
}

const inspector = {
  inspect,
  settle,
  hiddenHeight,
  checkBadges,
  countBadges: () => badgeNumbers().length,
};

export type Inspection = Awaited<ReturnType<typeof inspect>>;

declare global {
  interface Window {
    inspector: typeof inspector;
  }
}
window.inspector = inspector;
