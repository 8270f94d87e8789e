import '@/theme/browser.css';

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

export function nameWindow(title: string): void {
  document.title = title;
}

const hintIds = new Map<string, string>();
const hintShelf = document.body.appendChild(document.createElement('div'));
hintShelf.hidden = true;

/** HTML has no hint attribute, so each is kept once in the page for controls to point at. */
export function idOfHint(hint: string): string {
  const id = hintIds.get(hint) ?? `hint-${hintIds.size}`;
  if (!hintIds.has(hint)) {
    hintShelf.append(Object.assign(document.createElement('p'), { id, textContent: hint }));
    hintIds.set(hint, id);
  }
  return id;
}

export const hintedAs = (hint: string) => ({ 'aria-describedby': idOfHint(hint) });

// The one role whose name stands in for all that it holds.
export const spokenAs = (spoken: string) => ({ role: 'img', 'aria-label': spoken });

export const SCROLLER_PROPS = { tabIndex: 0, dataSet: { ring: 'inside' } };
