import {
  inkOf,
  lineage,
  nameOf,
  scroller,
  scrolls,
  shown,
  stage,
  textNodes,
  type Flaw,
} from './page.ts';

/** Rounding, in points. */
const SLACK = 1;

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
  owner: Element;
}

function rectsOf(node: Text, from = 0, to = node.length): DOMRect[] {
  const range = new Range();
  range.setStart(node, from);
  range.setEnd(node, to);
  return [...range.getClientRects()].filter(({ width }) => width > 0);
}

/** A line of text without the empty room above its capitals and below its tails. */
function inkBoxes(node: Text): Box[] {
  const owner = node.parentElement as Element;
  // Word by word, because a space at the end of a line hangs outside its box.
  return [...node.data.matchAll(/\S+/g)]
    .flatMap((word) => rectsOf(node, word.index, word.index + word[0].length))
    .map(({ left, right, top, bottom, height }) => ({
      left,
      right,
      top: top + height * 0.15,
      bottom: bottom - height * 0.08,
      owner,
    }));
}

const isDrawn = (style: CSSStyleDeclaration) =>
  style.borderLeftWidth !== '0px' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';

/** Whether a box leaves any frame around it: the window, a clipping view, a card or a button. */
function escapes(box: Box): boolean {
  let canScrollTo = false;
  for (const frame of lineage(box.owner)) {
    const style = getComputedStyle(frame);
    canScrollTo ||= scrolls(frame);
    if (style.overflowX === 'visible' && !isDrawn(style)) continue;
    const { left, right, top, bottom } = frame.getBoundingClientRect();
    if (box.left < left - SLACK || box.right > right + SLACK) return true;
    if (!canScrollTo && (box.top < top - SLACK || box.bottom > bottom + SLACK)) return true;
  }
  return false;
}

const meet = (a: Box, b: Box) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

function* overlaps(boxes: Box[]): Generator<string> {
  // What scrolls passes behind the pinned bars, and that is no overlap.
  const layers = Map.groupBy(boxes, ({ owner }) => [...lineage(owner)].find(scrolls));
  for (const layer of layers.values()) {
    layer.sort((a, b) => a.top - b.top);
    for (const [index, box] of layer.entries()) {
      for (let next = index + 1; layer[next]?.top < box.bottom; next++) {
        if (meet(box, layer[next]))
          yield `${nameOf(box.owner)} overlaps ${nameOf(layer[next].owner)}`;
      }
    }
  }
}

/** Soft hyphens part text nodes, so letters of one node on two lines were cut with no hyphen. */
function* wordsCutAnywhere(node: Text): Generator<string> {
  for (const word of node.data.matchAll(/\p{L}{2,}|\d[\d:]+/gu)) {
    const lines = rectsOf(node, word.index, word.index + word[0].length).map(({ top }) => top);
    if (new Set(lines).size > 1) yield `"${word[0]}" breaks with no hyphen`;
  }
}

function* misfits(): Generator<string> {
  const nodes = textNodes();
  const pictures = shown<SVGElement>('svg[stroke], svg:has(> path + text)').map((owner) => {
    const { left, right, top, bottom } = owner.getBoundingClientRect();
    return { left, right, top, bottom, owner: owner.parentElement as Element };
  });
  const boxes = [...nodes.flatMap(inkBoxes), ...pictures];

  for (const box of boxes) if (escapes(box)) yield `${nameOf(box.owner)} is clipped or spills out`;
  yield* overlaps(boxes);
  for (const node of nodes) {
    yield* wordsCutAnywhere(node);
    const { textOverflow, webkitLineClamp } = getComputedStyle(node.parentElement as Element);
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none')
      yield `"${node.data}" may be ellipsised`;
  }
  for (const frame of lineage(scroller()?.parentElement ?? null)) {
    if (frame.scrollTop > 0) yield 'a frame that cannot be scrolled back has clipped its top';
  }
  for (const field of shown<HTMLInputElement>('input[placeholder]')) {
    const style = getComputedStyle(field);
    const room = field.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
    if (inkOf(field.placeholder, style).width > room)
      yield `placeholder of ${nameOf(field)} is cut`;
  }
  for (const area of [stage(), ...shown('[tabindex="0"]').filter(scrolls)]) {
    const { top, bottom } = area.getBoundingClientRect();
    if (top < -SLACK || bottom > innerHeight + SLACK)
      yield 'the scrolling area is clipped by the window';
    if (area.scrollWidth > area.clientWidth + SLACK) yield 'the screen scrolls sideways';
  }
}

export const checkTextFit = (): Flaw[] =>
  [...new Set(misfits())].map((detail) => ({ check: 'textFit', detail }));
