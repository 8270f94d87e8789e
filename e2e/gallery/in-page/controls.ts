import { controls, nameOf, scroller, stage, type Flaw } from './page.ts';

const MIN_TARGET = 44;
const PINNED_SHARE = 1 / 3;

export const checkTargets = (): Flaw[] =>
  controls().flatMap((control) => {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) >= MIN_TARGET) return [];
    return {
      check: 'target',
      detail: `${nameOf(control)} is ${Math.round(width)}×${Math.round(height)}`,
    };
  });

export const checkLabels = (): Flaw[] =>
  controls().flatMap((control) => {
    const parts = {
      label: control.ariaLabel,
      role: control.role ?? control.matches('a, button, input, textarea'),
      hint: document.getElementById(control.getAttribute('aria-describedby') ?? '')?.textContent,
    };
    return Object.entries(parts)
      .filter(([, value]) => !value)
      .map(([part]): Flaw => ({ check: 'label', detail: `${nameOf(control)} has no ${part}` }));
  });

/** The share of the window that does not scroll. A sheet has no bars. */
export const pinnedShare = (): number =>
  stage() === document.body ? 1 - (scroller()?.clientHeight ?? 0) / innerHeight : 0;

export const checkPinnedBars = (): Flaw[] =>
  pinnedShare() > PINNED_SHARE
    ? [
        {
          check: 'pinnedBars',
          detail: `bars take ${Math.round(pinnedShare() * 100)}% of the height`,
        },
      ]
    : [];
