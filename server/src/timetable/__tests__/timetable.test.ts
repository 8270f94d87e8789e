import { decodePath, movedBy } from '@transit/core/geo';
import { arrivalSchema, lineSchema, rideLegSchema } from '@transit/core/model';
import { toIso } from '@transit/core/time';
import { describe, expect, it } from 'vitest';
import { openTimetable } from '../index.ts';
import { TINY_ORIGIN, tinyFeed, tinyTimetable, type FeedFiles } from './tiny-feed.ts';

const open = async (text: string, files?: FeedFiles) =>
  openTimetable(await tinyTimetable(text, files));
const at = (time: string) => Date.parse(`2027-06-02T${time}:00+03:00`);
const tripsOf = (arrivals: { tripId: string }[]) => arrivals.map(({ tripId }) => tripId).join(' ');

describe('service days', () => {
  it.each([
    ['2027-06-02', '2027-06-01T21:00:00.000Z'],
    // The clocks go forward that night, so the day counts from 23:00 of the one before.
    ['2027-03-28', '2027-03-27T21:00:00.000Z'],
    ['2027-10-31', '2027-10-30T22:00:00.000Z'],
  ])('%s counts from %s', async (date, origin) => {
    const timetable = await open('bus 5: A 08:00, B 08:05');
    expect(toIso(timetable.serviceDay(date).originMs)).toBe(origin);
  });

  it.each([
    ['2027-03-28T00:00:00+02:00', ['2027-03-28T05:30:00+03:00', '2027-03-28T08:00:00+03:00']],
    ['2027-10-31T00:00:00+03:00', ['2027-10-31T03:30:00+02:00', '2027-10-31T08:00:00+02:00']],
  ])('are right across the clock change after %s', async (asked, expected) => {
    const timetable = await open('bus 5: A 08:00, B 08:05\nbus 5: A 28:30, B 28:35');
    const arrivals = timetable.arrivals('tiny:A', Date.parse(asked), 'en');
    expect(arrivals.map(({ scheduledAt }) => Date.parse(scheduledAt))).toEqual(
      expected.map(Date.parse),
    );
  });

  it('have no trips outside the timetable', async () => {
    const timetable = await open('bus 5: A 08:00, B 08:05');
    for (const date of ['2026-12-31', '2028-01-01', '0001-01-01', '9999-12-31']) {
      expect(timetable.departures('tiny:bus-5', 'tiny:A', date, 'en')).toEqual([]);
    }
    for (const date of ['0001-01-01', '2028-01-02', '9999-12-31']) {
      expect(timetable.arrivals('tiny:A', Date.parse(date), 'en')).toEqual([]);
    }
  });
});

describe('arrivals', () => {
  it("list yesterday's 24:20 at 00:10", async () => {
    const timetable = await open('bus 5 to Поща: A 24:20, B 24:25');
    const [first] = timetable.arrivals('tiny:A', at('00:10'), 'en');
    expect(arrivalSchema.parse(first)).toMatchObject({
      scheduledAt: toIso(at('00:20')),
      headsign: 'Poshta',
      estimatedAt: null,
      isRealtime: false,
    });
  });

  it("give every line's next three, so that a frequent line hides no other", async () => {
    const frequent = [1, 2, 3, 4, 5].map((minute) => `bus 5: A 08:0${minute}, B 08:1${minute}`);
    const timetable = await open([...frequent, 'tram 1: A 11:00, B 11:05'].join('\n'));
    expect(tripsOf(timetable.arrivals('tiny:A', at('08:02'), 'en'))).toBe('t2 t3 t4 t6');
  });

  it('show both directions at a metro station', async () => {
    const east = [1, 2, 3, 4].map((minute) => `metro 1: S 08:0${minute}, E 08:10`);
    const timetable = await open([...east, 'metro 1: S 08:09, W 08:15'].join('\n'));
    expect(tripsOf(timetable.arrivals('tiny:S', at('08:00'), 'en'))).toBe('t1 t2 t3 t5');
  });

  it("never show a trip's last call, also on a loop", async () => {
    const timetable = await open('bus 5: A 08:00, B 08:05, A 08:10\nbus 6: B 08:00, A 08:20');
    expect(tripsOf(timetable.arrivals('tiny:A', at('07:00'), 'en'))).toBe('t1');
  });

  it('show the morning at night, and Monday on a Saturday', async () => {
    const weekdays = tinyFeed('')['calendar.txt'].replace('1,1,2027', '0,0,2027');
    const timetable = await open('bus 5: A 05:30, B 05:35', { 'calendar.txt': weekdays });
    const firstAfter = (atMs: number) => timetable.arrivals('tiny:A', atMs, 'en')[0].scheduledAt;
    expect(firstAfter(at('23:30'))).toBe('2027-06-03T02:30:00.000Z');
    expect(firstAfter(Date.parse('2027-06-05T09:00:00Z'))).toBe('2027-06-07T02:30:00.000Z');
  });
});

describe('the network', () => {
  const TOWN = `
    bus 5 to Гара: A 08:00, B 08:05-08:06, C 08:10, D 08:15
    bus 5 to Гара: A 08:20, B 08:25, C 08:30, D 08:35
    bus 5 to Депо: A 08:10, B 08:15
    bus 5 to Парк: D 09:00, C 09:05, B 09:10, A 09:15
    bus 5 to Гара: A 24:20, B 24:25, C 24:30, D 24:35
    tram 1: B 08:07, C 08:09`;

  it("gives a line's whole service day at a stop", async () => {
    const day = (await open(TOWN)).departures('tiny:bus-5', 'tiny:B', '2027-06-02', 'en');
    expect(tripsOf(day)).toBe('t1 t2 t4 t5');
    expect(day.at(-1)?.scheduledAt).toBe('2027-06-02T21:25:00.000Z');
  });

  it('gives a line its directions, without the short workings', async () => {
    const line = lineSchema.parse((await open(TOWN)).line('tiny:bus-5', 'bg'));
    expect(line.directions.map(({ headsign }) => headsign)).toEqual(['Гара', 'Парк']);
    expect([line.shape, line.stops.length]).toEqual(['square', 4]);
  });

  it('finds the nearest stops', async () => {
    const nearest = (await open(TOWN)).nearestStops(movedBy(TINY_ORIGIN, 900, 0), 2);
    expect(nearest.map(({ index, distanceM }) => [index, Math.round(distanceM)])).toEqual([
      [2, 100],
      [1, 400],
    ]);
  });

  it('refuses an unknown stop or line', async () => {
    const timetable = await open(TOWN);
    expect(() => timetable.arrivals('__proto__', 0, 'en')).toThrow('unknownStop');
    expect(() => timetable.line('tiny:A', 'en')).toThrow('unknownLine');
  });

  it('describes a ride, with the later vehicles that also get there', async () => {
    const timetable = await open(TOWN);
    const day = timetable.serviceDay('2027-06-02');
    const trip = timetable.data.tripIds.indexOf('t1');
    const leg = timetable.rideLeg({ day, trip, boardPosition: 0, alightPosition: 2 }, 'en');
    expect(rideLegSchema.parse(leg)).toMatchObject({
      headsign: 'Gara',
      line: { shortName: '5', mode: 'bus' },
      stopIds: ['tiny:A', 'tiny:B', 'tiny:C'],
      departAt: toIso(at('08:00')),
      arriveAt: toIso(at('08:10')),
      distanceM: 1000,
      callBeyond: { stopId: 'tiny:D' },
      laterDepartures: [toIso(at('08:20'))],
    });
    expect(leg.calls[1].scheduledAt).toBe(toIso(at('08:05')));
    expect(decodePath(leg.polyline)).toHaveLength(3);
  });
});
