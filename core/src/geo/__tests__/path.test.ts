import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  measuredPath,
  metresBetween,
  movedBy,
  nearestPlace,
  placesInOrder,
  placesNear,
  pointAlong,
} from '../index.ts';

const at = (eastM: number, northM = 0) => movedBy({ lat: 42.7, lon: 23.3 }, eastM, northM);
const outAndBack = measuredPath(at(0), [at(1000), at(1000, 10), at(0, 10)]);
const alongs = (places: { alongM: number }[]) => places.map(({ alongM }) => Math.round(alongM));

describe('a measured path', () => {
  it('has a place for each pass by a point', () => {
    expect(alongs(placesNear(outAndBack, at(300, 4), 50))).toEqual([300, 1710]);
    expect(placesNear(outAndBack, at(300, 90), 50)).toEqual([]);
  });

  it('puts points on the passes that keep them in order, though another pass is nearer', () => {
    const stops = [at(0), at(500, 8), at(900), at(500, 2), at(0, 2)];
    expect(alongs(placesInOrder(outAndBack, stops))).toEqual([0, 500, 900, 1510, 2010]);
  });

  it('can have no length', () => {
    const spot = measuredPath(at(0), [at(0)]);
    expect(pointAlong(spot, 5)).toEqual(at(0));
    expect(nearestPlace(spot, at(0, 30)).offM).toBeCloseTo(30);
  });

  it('never skips the nearest place', () => {
    const step = fc.tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -60, max: 60 }));
    fc.assert(
      fc.property(
        fc.array(step, { minLength: 1, maxLength: 60, size: 'max' }),
        step,
        (steps, [east, north]) => {
          let corner = at(0);
          const path = measuredPath(
            corner,
            steps.map((by) => (corner = movedBy(corner, ...by))),
          );
          const point = at(4 * east, 4 * north);
          let nearestM = Infinity;
          for (let alongM = 0; alongM < path.lengthM + 2; alongM += 2) {
            nearestM = Math.min(nearestM, metresBetween(point, pointAlong(path, alongM)));
          }
          const found = placesNear(path, point, nearestM + 1).map(({ offM }) => offM);
          expect(Math.abs(Math.min(...found) - nearestM)).toBeLessThan(1.1);
        },
      ),
      { seed: 1 },
    );
  });
});
