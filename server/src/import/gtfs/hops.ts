import { encodePath, measuredPath } from '@transit/core/geo';
import type { TimetableData } from '../../timetable/data.ts';
import { contentKey, Numbering } from './columns.ts';
import { cutShape } from './cut-shape.ts';
import type { Pattern } from './patterns.ts';
import type { ShapeFinder } from './shapes.ts';

type Hops = Pick<TimetableData, 'callHop' | 'hopPaths' | 'hopMetres'>;

/** Finds the way from every call to the next. Lines that share a way share its entry. */
export function layOutHops(
  patterns: Pattern[],
  shapeOf: ShapeFinder,
  data: Pick<TimetableData, 'stops' | 'callStop' | 'patternCallStart'>,
): Hops {
  const callHop = new Uint32Array(data.callStop.length);
  const paths = new Numbering<string>();
  const metres: number[] = [];
  const known = new Map<string, number[]>();

  patterns.forEach(({ runs: [{ trip }] }, pattern) => {
    const firstCall = data.patternCallStart[pattern];
    const stops = data.callStop.subarray(firstCall, data.patternCallStart[pattern + 1]);
    const key = JSON.stringify(trip.shapeId) + contentKey(stops);
    let hops = known.get(key);
    if (!hops) {
      const points = Array.from(stops, (stop) => data.stops[stop]);
      hops = cutShape(shapeOf(trip.shapeId), points).map((way) => {
        const hop = paths.of(encodePath(way));
        metres[hop] ??= measuredPath(way[0], way).lengthM;
        return hop;
      });
      known.set(key, hops);
    }
    callHop.set(hops, firstCall);
  });
  return { callHop, hopPaths: paths.keys, hopMetres: Float32Array.from(metres) };
}
