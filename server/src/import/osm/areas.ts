import { NONE } from '../../streets/data.ts';
import { outlineCuts } from '../../streets/outline.ts';
import type { Spot } from '../../streets/plane.ts';
import type { Extract } from './extract.ts';
import type { Tags } from './tags.ts';

/** A closed way or a multipolygon, with all its nodes present. */
export interface Area {
  boundaries: number[][];
  tags: Tags;
}

export function areasOf({ ways, multipolygons }: Extract): Area[] {
  const closed = ways.filter(({ nodes }) => nodes.length > 3 && nodes[0] === nodes.at(-1));
  return [
    ...closed.map(({ nodes, tags }) => ({ boundaries: [nodes], tags })),
    ...multipolygons.map(({ members, tags }) => ({ boundaries: members, tags })),
  ].filter(
    ({ boundaries }) => boundaries.length > 0 && boundaries.every((nodes) => !nodes.includes(NONE)),
  );
}

export const toDecimetre = ({ x, y }: Spot): Spot => ({
  x: Math.round(x * 10) / 10,
  y: Math.round(y * 10) / 10,
});

export const outlineOf = (extract: Extract, { boundaries }: Area): number[][] =>
  boundaries.map((nodes) =>
    nodes.flatMap((node) => {
      const { x, y } = toDecimetre(extract.spot(node));
      return [x, y];
    }),
  );

/** A spot inside the outline, which the centroid of a bent or hollow building is not. */
export function labelSpot(outline: number[][]): Spot {
  const ys = outline.flatMap((line) => line.filter((_, i) => i % 2 === 1)).sort((a, b) => a - b);
  const y = (ys[0] + ys[ys.length - 1]) / 2;
  const cuts = outlineCuts(outline, y).sort((a, b) => a - b);
  let [x, widestM] = [outline[0][0], 0];
  for (let i = 1; i < cuts.length; i += 2) {
    const widthM = cuts[i] - cuts[i - 1];
    if (widthM > widestM) [x, widestM] = [cuts[i - 1] + widthM / 2, widthM];
  }
  return toDecimetre({ x, y });
}
