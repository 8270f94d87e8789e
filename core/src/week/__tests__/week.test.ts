import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Arrival, Stop } from '../../model/index.ts';
import { SECOND_MS, toIso } from '../../time/index.ts';
import { departuresInWeek, packWeek, stopWeekSchema } from '../index.ts';

const line = { id: 'town:tram-5', shortName: '5', mode: 'tram' } as const;
const stop = { id: 'town:1', lines: [line] } as Stop;
const YEAR = { firstDate: '2027-01-01', lastDate: '2027-12-31' };

const essentials = (departures: Arrival[] = []) =>
  departures.map(({ scheduledAt, headsign }) => `${scheduledAt} ${headsign}`).sort();

test('a packed week gives back every departure to the second, in whatever order they came', () => {
  const call = fc.record({
    second: fc.nat(30 * 3600),
    headsign: fc.constantFrom('Park', '', '__proto__'),
  });
  const property = fc.property(fc.array(call), (calls) => {
    const day = (date: string) =>
      calls.map(({ second, headsign }) => {
        return { headsign, scheduledAt: toIso(Date.parse(date) + second * SECOND_MS) } as Arrival;
      });
    const week = stopWeekSchema.parse(
      packWeek([line.id], '2027-03-25', YEAR, (_, date) => day(date)),
    );
    expect(essentials(departuresInWeek(week, stop, '2027-03-28'))).toEqual(
      essentials(day('2027-03-28')),
    );
  });
  fc.assert(property, { seed: 5 });
});

test('a day past the timetable is unknown, which is not the same as a day with no service', () => {
  const week = packWeek([line.id], '2027-12-30', YEAR, () => []);
  expect(departuresInWeek(week, stop, '2027-12-31')).toEqual([]);
  expect(departuresInWeek(week, stop, '2028-01-01')).toBeUndefined();
});
