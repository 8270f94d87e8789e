import { gap, nearestOnSegment, type Spot } from './plane.ts';

// An outline is a list of lines, each x, y, x, y…, that together close. Their order is free.

/** Each x at which the outline passes the height `y`. */
export function outlineCuts(outline: number[][], y: number): number[] {
  const cuts: number[] = [];
  for (const line of outline) {
    for (let i = 2; i < line.length; i += 2) {
      const [x1, y1, x2, y2] = [line[i - 2], line[i - 1], line[i], line[i + 1]];
      if (y1 > y !== y2 > y) cuts.push(x1 + ((y - y1) / (y2 - y1)) * (x2 - x1));
    }
  }
  return cuts;
}

export const isWithin = (outline: number[][], spot: Spot): boolean =>
  outlineCuts(outline, spot.y).filter((x) => x > spot.x).length % 2 === 1;

export function metresToOutline(outline: number[][], spot: Spot): number {
  let metres = Infinity;
  for (const line of outline) {
    for (let i = 2; i < line.length; i += 2) {
      const from = { x: line[i - 2], y: line[i - 1] };
      const to = { x: line[i], y: line[i + 1] };
      metres = Math.min(metres, gap(spot, nearestOnSegment(from, to, spot)));
    }
  }
  return metres;
}
