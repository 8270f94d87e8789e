import { Fragment, type KeyboardEvent, type ReactNode } from 'react';
import '@/theme/browser.css';
import type { ControlNeeds } from './platform';

const ANNOUNCEMENT_LIFE_MS = 5000;

// Made early: screen readers ignore a live region that arrives together with its text.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.ariaLive = 'polite';
liveRegion.style.cssText =
  'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text: string): void {
  const line = liveRegion.appendChild(document.createElement('p'));
  line.textContent = text;
  setTimeout(() => line.remove(), ANNOUNCEMENT_LIFE_MS);
}

export function moveFocusTo(element: HTMLElement): void {
  if (!element.hasAttribute('tabindex')) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** The control is an anchor, which the browser follows by itself. */
export function followLink(): void {}

export function nameWindow(title: string): void {
  document.title = title;
}

export const joinAtSoftHyphens = (parts: string[]): ReactNode =>
  parts.map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <span data-soft-hyphen />}
      {part}
    </Fragment>
  ));

const ARROW_STEPS = new Map([
  ['ArrowDown', 1],
  ['ArrowRight', 1],
  ['ArrowUp', -1],
  ['ArrowLeft', -1],
]);

function stepWithinGroup(control: HTMLElement, step: number): void {
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const members = [...(group?.querySelectorAll<HTMLElement>(`[role=${control.role}]`) ?? [])];
  const next = members.at((members.indexOf(control) + step) % members.length);
  next?.focus();
  if (control.role === 'radio') next?.click();
}

/** react-native-web presses on Enter, but on Space only for buttons, and knows no arrow keys. */
function pressKey(event: KeyboardEvent<HTMLElement>, role: ControlNeeds['role']): void {
  const isInGroup = role === 'radio' || role === 'tab';
  const step = isInGroup ? ARROW_STEPS.get(event.key) : undefined;
  if (step) stepWithinGroup(event.currentTarget, step);
  else if (event.key === ' ' && (isInGroup || role === 'switch')) event.currentTarget.click();
  else return;
  event.preventDefault();
}

const hintIds = new Map<string, string>();
const hintShelf = document.body.appendChild(document.createElement('div'));
hintShelf.hidden = true;

/** react-native-web drops hints, so each is kept once in the page for controls to point at. */
export function idOfHint(hint: string): string {
  const id = hintIds.get(hint) ?? `hint-${hintIds.size}`;
  if (!hintIds.has(hint)) {
    hintShelf.append(Object.assign(document.createElement('p'), { id, textContent: hint }));
    hintIds.set(hint, id);
  }
  return id;
}

export const controlProps = (needs: ControlNeeds) => ({
  'aria-describedby': idOfHint(needs.hint),
  dataSet: { ring: needs.ring },
  href: needs.href,
  // Leaving the page would end a running trip.
  hrefAttrs: needs.href?.startsWith('http') ? { target: '_blank', rel: 'noreferrer' } : undefined,
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => pressKey(event, needs.role),
});

// The one role whose name stands in for all that it holds.
export const spokenAs = (spoken: string) => ({ role: 'img', 'aria-label': spoken });

export const SCROLLER_PROPS = { tabIndex: 0, dataSet: { ring: 'inside' } };
