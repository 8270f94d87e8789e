import { decodePath, metresBetween } from '@transit/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { eventsOf, footway, street, tinyMap, type At } from './support/tiny-map.ts';

describe('turns', () => {
  it('gives none for ten paths that join a straight pavement', () => {
    const joins = Array.from({ length: 10 }, (_, i): At => [i % 2, 20 + i * 20]);
    const { walk } = tinyMap([
      footway([0, 0], ...joins, [0, 220]),
      ...joins.map((join) => footway(join, [30, join[1]])),
    ]);
    expect(eventsOf(walk([0, 0], [0, 220]))).toEqual([]);
  });

  it('gives none for a 5 m jog', () => {
    const { walk } = tinyMap([
      footway([0, 0], [0, 80], [5, 80], [5, 160]),
      footway([0, 80], [-30, 80]),
    ]);
    expect(eventsOf(walk([0, 0], [5, 160]))).toEqual([]);
  });

  it('gives one for a 40° fork, and none for the same bend with no fork', () => {
    const bend = footway([0, 0], [0, 100], [64, 177]);
    expect(eventsOf(tinyMap([bend]).walk([0, 0], [64, 177]))).toEqual([]);
    const { walk } = tinyMap([bend, footway([0, 100], [0, 200])]);
    expect(eventsOf(walk([0, 0], [64, 177]))).toEqual(['slightRight']);
    expect(eventsOf(walk([64, 177], [0, 0]))).toEqual(['slightLeft']);
  });

  it('gives one for a rounded corner', () => {
    const { walk } = tinyMap([footway([0, 0], [0, 94], [1, 97], [3, 99], [6, 100], [100, 100])]);
    expect(eventsOf(walk([0, 0], [100, 100]))).toEqual(['right']);
  });

  it.each([20, 30, 50])(
    'turns the right way round the tip of a fork %i m wide at 100 m',
    (wideM) => {
      const { walk } = tinyMap([
        street('Main', [0, -100], [0, -20], [0, 0], [0, 100]),
        street('Slip', [0, 0], [wideM / 5, -20], [wideM, -100]),
      ]);
      expect(eventsOf(walk([2, -90], [wideM * 0.9 - 3, -90]))).toEqual(['sharpRight Slip']);
    },
  );

  it('names the hand correctly whichever way the streets face and are drawn', () => {
    const angles = fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 60, max: 130 }));
    const property = fc.property(
      angles,
      fc.boolean(),
      fc.boolean(),
      ([heading, by], isRight, isReversed) => {
        const out = (degrees: number, metres: number, [east, north]: At = [0, 0]): At => [
          east + metres * Math.sin((degrees * Math.PI) / 180),
          north + metres * Math.cos((degrees * Math.PI) / 180),
        ];
        const hand = isRight ? 1 : -1;
        const main: At[] = [out(heading, -150), [0, 0], out(heading, 150)];
        const side: At[] = [[0, 0], out(heading + hand * by, 150)];
        if (isReversed) for (const path of [main, side]) path.reverse();
        const { steps } = tinyMap([street('Main', ...main), street('Oak', ...side)]).walk(
          out(heading + hand * 90, 6, out(heading, -100)),
          out(heading + hand * (by + 90), 6, out(heading + hand * by, 100)),
        );
        const roadSide = isRight ? 'left' : 'right';
        expect(steps).toMatchObject([
          { street: 'Main', roadSide },
          { turn: isRight ? 'right' : 'left', street: 'Oak', roadSide },
        ]);
      },
    );
    fc.assert(property, { seed: 6, numRuns: 150 });
  });
});

describe('steps', () => {
  it('names a pavement after the street beside it, but not a path that leaves it', () => {
    const { steps } = tinyMap([
      street('Шипка', [0, 0], [0, 200]),
      footway([0, 0], [9, 0], [9, 150], [120, 150]),
    ]).walk([9, 20], [110, 150]);
    expect(steps).toMatchObject([
      { street: 'Shipka', roadSide: 'left' },
      { turn: 'right', street: undefined },
    ]);
  });

  it('says where the street changes its name', () => {
    const { walk } = tinyMap([
      street('Main', [0, 0], [0, 100]),
      street('High', [0, 100], [0, 200]),
    ]);
    expect(eventsOf(walk([6, 10], [6, 190]))).toEqual(['straight High']);
  });

  it('words a walk in Bulgarian', () => {
    const { steps } = tinyMap([
      street('Шипка', [0, -100], [0, 0], [0, 100]),
      street('бул. Дондуков', [0, 0], [200, 0]),
    ]).walk([4, -54], [154, 4], { lang: 'bg' });
    expect(steps.map(({ instruction }) => instruction)).toEqual([
      'Тръгнете на север по Шипка, с платното от лявата ви страна. Вървете 50 метра.',
      'Пресичане: бул. Дондуков.',
      'Завийте надясно по бул. Дондуков, с платното от дясната ви страна. Вървете 150 метра.',
    ]);
  });

  it('measures atM along the polyline as it is decoded', () => {
    const walk = tinyMap([footway([0, 0], [0, 100], [70, 100], [70, 300])]).walk([0, 0], [70, 300]);
    const points = decodePath(walk.polyline);
    expect(walk.steps[1].atM).toBeCloseTo(metresBetween(points[0], points[1]), 0);
    expect(walk.distanceM).toBe(370);
  });

  it('gives a walk of no length a line and a step', () => {
    const walk = tinyMap([footway([0, 0], [0, 100])]).walk([0, 50], [0, 50]);
    expect(decodePath(walk.polyline)).toHaveLength(2);
    expect(walk).toMatchObject({ distanceM: 0, steps: [{ atM: 0 }] });
  });
});
