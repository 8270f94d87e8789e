import { expect, it } from 'vitest';
import { cityDate, cityInstant, cityTime, shiftDate, toIso } from '../index.ts';

const SOFIA = [
  { from: '2027-01-01T00:00:00Z', minutes: 120 },
  { from: '2027-03-28T01:00:00Z', minutes: 180 },
  { from: '2027-10-31T01:00:00Z', minutes: 120 },
];

it("tells the city's time and date on both sides of a clock change", () => {
  expect(cityTime(Date.parse('2027-03-28T00:59:00Z'), SOFIA)).toBe('02:59');
  expect(cityTime(Date.parse('2027-03-28T01:00:00Z'), SOFIA)).toBe('04:00');
  expect(cityDate(Date.parse('2027-06-30T21:30:00Z'), SOFIA)).toBe('2027-07-01');
  expect(shiftDate('2027-02-28', 1)).toBe('2027-03-01');
});

it.each([
  ['2027-03-28', '08:00', '2027-03-28T05:00:00.000Z'],
  ['2027-03-28', '03:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '03:30', '2027-10-31T00:30:00.000Z'],
  ['2027-10-31', '08:00', '2027-10-31T06:00:00.000Z'],
])('finds the instant of %s %s', (date, time, instant) => {
  expect(toIso(cityInstant(date, time, SOFIA))).toBe(instant);
});
