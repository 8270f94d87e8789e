import { decodePath, metresBetween } from '@transit/core/geo';
import { beforeAll, describe, expect, it } from 'vitest';
import { hasTestData, realCity } from '../../../__tests__/support/index.ts';
import { realTimetable } from '../../../timetable/__tests__/real-timetable.ts';
import type { Timetable } from '../../../timetable/index.ts';

describe.skipIf(!hasTestData)("Sofia's feed", () => {
  let sofia: Timetable;
  beforeAll(async () => {
    sofia = (await realCity('sofia')).timetable;
  });

  it('runs the trips that its files list for a Wednesday', () => {
    const { data } = sofia;
    const { trips } = sofia.serviceDay('2025-10-01');
    const lines = [...trips].map((trip) => data.lines[data.patternLine[data.tripPattern[trip]]].id);
    const count = (line: string) => lines.filter((id) => id === `sofia:${line}`).length;
    expect(trips).toHaveLength(15_900);
    expect(['metro-M1', 'tram-5', 'trolleybus-9', 'bus-94'].map(count)).toEqual([
      260, 522, 228, 292,
    ]);
  });

  it('has one stop for each pole, apart from the metro', () => {
    const { stops } = sofia.data;
    expect(stops.find(({ id }) => id === 'sofia:1287')?.feedIds).toEqual(['A1287', 'TB1287']);
    expect(stops.filter(({ isUnderground }) => isUnderground)).toHaveLength(47);
    expect(stops.filter(({ isRequestStop }) => isRequestStop)).toHaveLength(344);
  });

  it('gives no two stops the same name and heading', () => {
    const stops = sofia.data.stops.map((_, index) => sofia.stop(index, 'bg'));
    const labels = stops.map(({ name, headingLabel }) => `${name} ${headingLabel}`.toLowerCase());
    expect(new Set(labels).size).toBe(stops.length);
    expect(stops.filter(({ headingLabel }) => !headingLabel)).toEqual([]);
    expect(sofia.data.headsigns.join(' ')).not.toMatch(/ухо |временна|по желание/i);
  });

  it('starts the way from each stop near that stop', () => {
    const { data } = sofia;
    const offsetsM = [...data.callStop].flatMap((stop, call) => {
      if (data.callPattern[call + 1] !== data.callPattern[call]) return [];
      return metresBetween(data.stops[stop], decodePath(data.hopPaths[data.callHop[call]])[0]);
    });
    expect(offsetsM.filter((metres) => metres > 50).length / offsetsM.length).toBeLessThan(0.001);
  });
});

describe.skipIf(!hasTestData)('other feeds', () => {
  it.each([
    ['brasov', 833],
    ['heidelberg', 354],
    ['helsinki', 1359],
    ['madrid', 272],
    ['monaco', 97],
  ])('%s imports with no adapter', async (city, stopCount) => {
    expect((await realTimetable(city)).data.stops).toHaveLength(stopCount);
  });
});
