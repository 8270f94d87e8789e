export type Check = 'contrast' | 'axe' | 'textFit' | 'target' | 'label' | 'pinnedBars' | 'badge';

export interface Flaw {
  check: Check;
  detail: string;
}

const isShown = (element: Element): boolean =>
  element.checkVisibility({ visibilityProperty: true }) &&
  !element.closest('[aria-live]:not(#root *)');

/** What the rider can reach: the top sheet if one is open, or else the page. */
export const stage = (): Element =>
  [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

export const shown = <Found extends Element = HTMLElement>(selector: string): Found[] =>
  [...stage().querySelectorAll<Found>(selector)].filter(isShown);

export function textNodes(): Text[] {
  const walker = document.createTreeWalker(stage(), NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const parent = node.parentElement;
    if (node.data.trim() && parent && !parent.closest('svg') && isShown(parent)) nodes.push(node);
  }
  return nodes;
}

export function* lineage(element: Element | null): Generator<Element> {
  for (let each = element; each; each = each.parentElement) yield each;
}

export const scrolls = (element: Element): boolean =>
  ['auto', 'scroll'].includes(getComputedStyle(element).overflowY);

export const scroller = (): HTMLElement | undefined => shown('[tabindex="0"]').find(scrolls);

const CONTROLS =
  'a, button, input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab], [tabindex="0"]';

export const controls = (): HTMLElement[] =>
  // A scrolling area and the ends of a focus trap take focus too, but do nothing when pressed.
  shown(CONTROLS).filter(
    (element) =>
      element.matches('input, textarea') || (!scrolls(element) && element.role !== 'none'),
  );

export const nameOf = (element: Element): string =>
  `"${(element.ariaLabel ?? element.textContent ?? '').slice(0, 40)}"`;

export function inkOf(text: string, style: CSSStyleDeclaration): TextMetrics {
  const context = new OffscreenCanvas(1, 1).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.font = `${style.fontSize} ${style.fontFamily}`;
  return context.measureText(text);
}

const QUIET_MS = 40;
const PATIENCE_MS = 4000;

/** On a busy machine a sheet can pause for longer than a frame on its way up. */
const isSheetRising = () => (scroller()?.getBoundingClientRect().bottom ?? 0) > innerHeight + 1;

/** Resolves once layout has stopped answering itself: measuring takes a frame and then a timer. */
export async function settle(): Promise<void> {
  await document.fonts.ready;
  let changes = 1;
  const observer = new MutationObserver(() => changes++);
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  const deadline = performance.now() + PATIENCE_MS;
  while ((changes > 0 || isSheetRising()) && performance.now() < deadline) {
    changes = 0;
    for (let pass = 0; pass < 2; pass++) {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, QUIET_MS / 2));
    }
  }
  observer.disconnect();
}
