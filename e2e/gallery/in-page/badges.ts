import { inkOf, shown, type Flaw } from './page.ts';

/** Clear room wanted all around a badge's number, as a share of the font size. */
const CLEARANCE = 0.05;

/** The shapes are convex, so a number is inside when the corners of its ink are. */
function touchesEdge(text: SVGTextElement): boolean {
  const shape = text.previousElementSibling as SVGPathElement;
  const style = getComputedStyle(text);
  const ink = inkOf(text.textContent.trim(), style);
  const { x, y } = text.getStartPositionOfChar(0);
  const margin = CLEARANCE * parseFloat(style.fontSize);
  const xs = [x - ink.actualBoundingBoxLeft - margin, x + ink.actualBoundingBoxRight + margin];
  const ys = [y - ink.actualBoundingBoxAscent - margin, y + ink.actualBoundingBoxDescent + margin];
  const toShape = DOMMatrix.fromMatrix(shape.getCTM() ?? undefined)
    .inverse()
    .multiply(text.getCTM() ?? undefined);
  return xs.some((cornerX) =>
    ys.some(
      (cornerY) => !shape.isPointInFill(new DOMPoint(cornerX, cornerY).matrixTransform(toShape)),
    ),
  );
}

export const badgeNumbers = (): SVGTextElement[] =>
  shown<SVGTextElement>('svg > path + text').filter((text) => text.textContent.trim());

export const checkBadges = (): Flaw[] =>
  badgeNumbers()
    .filter(touchesEdge)
    .map((text) => ({ check: 'badge', detail: `"${text.textContent}" touches its badge's edge` }));
