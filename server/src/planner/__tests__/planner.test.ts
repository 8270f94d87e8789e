import type { ErrorCode } from '@transit/core/model';
import { describe, expect, it } from 'vitest';
import { verdictsInRandomCity } from './support/random-city.ts';
import { differencesAmong } from './support/reference.ts';
import { at, tinyCity } from './support/tiny-city.ts';

const TOWN = `
  stop A 0 0 Поща
  stop B 6000 0 Гара
  stop Near 6000 240
  stop Island 0 20000
  bus 1: A 08:00, B 08:10
  bus 2: Island 08:00, Near 08:30
`;
const city = await tinyCity(TOWN);
const context = { nowMs: Date.parse('2027-06-02T07:50:00+03:00'), lang: 'bg' } as const;

describe('a plan’s ends', () => {
  it('are named as asked, else by the stop, else in plain words', () => {
    const names = (...asked: Parameters<typeof city.plan>) =>
      city.plan(...asked)[0].legs.map(({ fromName, toName }) => `${fromName} > ${toName}`);
    expect(names({ ...at(0, 50), name: 'Home' }, at(6000, -50), '07:50')).toEqual([
      'Home > Poshta',
      'Poshta > Gara',
      'Gara > Destination',
    ]);
    expect(names({ ...at(0, 50), name: ' ' }, 'B', '07:50', { lang: 'bg' })).toEqual([
      'Начална точка > Поща',
      'Поща > Гара',
    ]);
  });

  it('close with a walk at a point, even one on the stop itself', () => {
    expect(city.fastest('A', at(6000), '07:50')).toBe('1 Poshta 08:00 Gara 08:10, walk 0 m');
  });

  it('default to now', () => {
    const [fastest] = city.planner.plan(
      { from: { stopId: 'tiny:A' }, to: { stopId: 'tiny:B' } },
      context,
    );
    expect(fastest.durationMin).toBe(20);
  });
});

describe('a plan that cannot be made', () => {
  it.each<[ErrorCode, ...Parameters<typeof city.plan>]>([
    ['unknownStop', 'A', '__proto__', '08:00'],
    ['outsideCity', 'A', at(90_000), '08:00'],
    ['samePlace', 'A', 'A', '08:00'],
    ['samePlace', 'A', at(2), '08:00'],
    ['noRoute', 'A', 'Island', '08:00'],
    ['noRoute', 'A', 'Island', '23:00', { date: '2027-12-31' }],
    ['beforeTimetable', 'A', 'B', '08:00', { date: '2026-12-31' }],
    ['beforeTimetable', 'A', 'B', '06:00', { date: '2027-01-01', arriveBy: true }],
    ['pastTimetable', 'A', 'B', '23:00', { date: '2027-12-31' }],
    ['pastTimetable', 'B', 'Near', '08:00', { date: '2028-01-02' }],
  ])('says %s', (code, ...asked) => {
    expect(() => city.plan(...asked)).toThrow(code);
  });

  it('says so when only steps are in the way', async () => {
    const hilly = await tinyCity(TOWN, { terrain: (_, __, avoids) => (avoids ? 'blocked' : {}) });
    expect(() => hilly.plan(at(0, 50), 'B', '07:50', { avoidSteps: true })).toThrow(
      'noStepFreeRoute',
    );
  });
});

describe('walk', () => {
  it('gives one leg that starts now, at the rider’s pace', () => {
    const request = { from: at(0, 300), to: { stopId: 'tiny:A' }, pace: 'brisk' } as const;
    expect(city.planner.walk(request, context)).toMatchObject({
      toName: 'Поща',
      stopIds: ['tiny:A'],
      distanceM: 300,
      departAt: '2027-06-02T04:50:00.000Z',
      arriveAt: '2027-06-02T04:53:20.000Z',
    });
  });
});

describe('earliestArrival', () => {
  const arrival = (from: string, to: string) => {
    const [fromStop, toStop] = [from, to].map((id) => city.timetable.stopIndex(`tiny:${id}`)!);
    const arrivalMs = city.planner.earliestArrival(fromStop, toStop, context.nowMs);
    return arrivalMs && (arrivalMs - context.nowMs) / 1000;
  };

  it('rides and walks between stops', () => {
    expect([arrival('A', 'B'), arrival('A', 'Near'), arrival('B', 'Near')]).toEqual([
      1200, 1400, 200,
    ]);
  });

  it('gives nothing for a stop that cannot be reached', () => {
    expect(arrival('A', 'Island')).toBeUndefined();
  });
});

describe('the search', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'agrees with the reference search in random town %i',
    async (seed) => {
      expect(differencesAmong(await verdictsInRandomCity(seed, 16))).toEqual([]);
    },
  );
});
