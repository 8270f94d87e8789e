import { encodePath, metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { RequestFault } from '../../../faults.ts';
import { walkSeconds, type Streets, type WalkEnd } from '../../../streets/index.ts';

/** What lies between two points. It must be the same both ways. */
export type Terrain = (
  a: Point,
  b: Point,
  avoidSteps: boolean,
) => { detourM?: number; extraSeconds?: number } | 'blocked';

/** Streets on which every walk is a straight line, so that a test's sums are easy to follow. */
export function openGround(stops: Point[], terrain: Terrain = () => ({})): Streets {
  const ends: WalkEnd[] = stops.map(({ lat, lon }) => ({ point: { lat, lon } }));

  const measure: Streets['measure'] = (from, to, { avoidSteps, limitM }) => {
    const between = terrain(from.point, to.point, avoidSteps);
    if (between === 'blocked') return undefined;
    const metres = Math.round(metresBetween(from.point, to.point) + (between.detourM ?? 0));
    return metres <= limitM ? { metres, extraSeconds: between.extraSeconds ?? 0 } : undefined;
  };

  return {
    locate: (point) => ({ point }),
    atStop: (stop) => ends[stop],
    measure,
    reach: (from, limits) =>
      ends.flatMap((to, stop) => {
        const walk = to !== from && measure(from, to, limits);
        return walk ? [{ stop, ...walk }] : [];
      }),
    walk(from, to, { avoidSteps, pace }) {
      const walk = measure(from, to, { avoidSteps, limitM: Infinity });
      if (!walk) throw new RequestFault('noRoute');
      const polyline = encodePath([from.point, to.point]);
      return { polyline, steps: [], distanceM: walk.metres, seconds: walkSeconds(walk, pace) };
    },
    streetAt: () => null,
    sideOfStreet: () => 'unknown',
  };
}
