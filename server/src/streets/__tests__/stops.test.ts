import { seededChance } from '@transit/core/chance';
import { describe, expect, it } from 'vitest';
import { walkSeconds } from '../index.ts';
import {
  at,
  footway,
  mapped,
  stopAt,
  street,
  tinyMap,
  type At,
  type Feature,
} from './support/tiny-map.ts';

describe("a stop's side of the street", () => {
  const { walk, streets } = tinyMap(
    [street('Main', [0, -200], [0, 0], [0, 200]), footway([0, 0], [100, 0])],
    [stopAt([5, 100]), stopAt([0.5, -100]), stopAt([7, 0])],
  );

  it('depends on which way the rider comes', () => {
    expect([walk([6, 20], 0).streetSide, walk([6, 190], 0).streetSide]).toEqual(['right', 'left']);
    expect(streets.sideOfStreet(at(6, 20), 0)).toBe('right');
    expect(streets.sideOfStreet(at(-6, 190), 0)).toBe('left');
  });

  it('is unknown for a stop in mid-road, and for a rider who comes at the street square on', () => {
    expect(walk([6, -190], 1).streetSide).toBe('unknown');
    expect(walk([90, 0], 2).streetSide).toBe('unknown');
  });

  it('is unknown on an island between two carriageways', () => {
    const halves = [street('Main', [-8, 0], [-8, 200], [8, 200]), street('Main', [8, 200], [8, 0])];
    expect(tinyMap(halves, [stopAt([2, 50])]).walk([4, 150], 0).streetSide).toBe('unknown');
  });
});

it('names the street that a point is on, or none', () => {
  const { streets } = tinyMap([
    street('Шипка', [0, 0], [0, 200]),
    footway([0, 0], [9, 0], [9, 200]),
  ]);
  expect(streets.streetAt(at(9, 100), 'en')).toBe('Shipka');
  expect(streets.streetAt(at(90, 100), 'bg')).toBeNull();
});

describe('reach', () => {
  const WAYS = [
    { highway: 'residential' },
    { highway: 'residential', sidewalk: 'no' },
    { highway: 'primary' },
    { highway: 'footway' },
    { highway: 'steps' },
  ];

  // A true grid has many equally good walks, which is where two searches could differ.
  it.each([1, 2, 3, 4])('agrees with the walk in both directions on grid %i', (seed) => {
    const chance = seededChance(seed);
    const features: Feature[] = [];
    for (let east = 0; east < 800; east += 100) {
      for (let north = 0; north < 800; north += 100) {
        features.push(mapped(chance.pick(WAYS), [east, north], [east + 100, north]));
        features.push(mapped(chance.pick(WAYS), [east, north], [east, north + 100]));
      }
    }
    const anywhere = (): At => [chance.between(0, 800), chance.between(0, 800)];
    const stops = Array.from({ length: 25 }, (_, i) =>
      stopAt(anywhere(), { isUnderground: i < 4 }),
    );
    const { streets, walk } = tinyMap(features, stops);

    let compared = 0;
    for (const from of stops.keys()) {
      const limits = { avoidSteps: from % 2 === 0, limitM: 500 };
      for (const { stop, ...measure } of streets.reach(streets.atStop(from), limits)) {
        expect(stop).not.toBe(from);
        expect(streets.measure(streets.atStop(stop), streets.atStop(from), limits)).toEqual(
          measure,
        );
        expect(walk(from, stop, { avoidSteps: limits.avoidSteps, pace: 'slow' })).toMatchObject({
          distanceM: measure.metres,
          seconds: walkSeconds(measure, 'slow'),
        });
        compared++;
      }
    }
    expect(compared).toBeGreaterThan(50);
  });

  it('leaves out stops past the limit, and those with no street near', () => {
    const stops = [stopAt([6, 290]), stopAt([6, 310]), stopAt([900, 0])];
    const { streets } = tinyMap([street('Main', [0, -50], [0, 900])], stops);
    const limits = { avoidSteps: false, limitM: 300 };
    expect(streets.reach(streets.locate(at(6, 0), 'start'), limits)).toEqual([
      { stop: 0, metres: 294, extraSeconds: 0 },
    ]);
    expect(streets.reach(streets.atStop(2), limits)).toEqual([]);
  });
});
