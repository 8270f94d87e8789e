import { describe, expect, it } from 'vitest';
import { tinyFeed, tinyTimetable } from '../../../timetable/__tests__/tiny-feed.ts';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  CHANGE_FORBIDDEN,
  ON_REQUEST,
  type TimetableData,
} from '../../../timetable/data.ts';
import { openCalendar } from '../../../timetable/service-days.ts';
import { publicId } from '../ids.ts';
import { mapTimetableNames } from '../index.ts';

const ONE_TRIP = 'bus 5: A 08:00, B 08:05, C 08:10';

const clock = (seconds: number) =>
  `${Math.floor(seconds / 3600)}:${String(Math.floor(seconds / 60) % 60).padStart(2, '0')}`;
const timesOf = (data: TimetableData, trip: number) =>
  [...data.departures.subarray(data.tripTimeStart[trip], data.tripTimeStart[trip + 1])].map(clock);

describe('stops and lines', () => {
  it('makes ids that are safe in a URL and never shared', () => {
    const keys = ['node/12', 'node~2F12', 'de:1 a.b', 'Х9', 'x'.repeat(200), 'x'.repeat(201)];
    const ids = keys.map((key) => publicId('town', key));
    expect(ids[0]).toBe('town:node~2F12');
    expect(new Set(ids).size).toBe(keys.length);
    for (const id of ids) expect(id).toMatch(/^town:[\w~-]{1,64}$/);
  });

  it('treats ids such as __proto__ as any other', async () => {
    const data = await tinyTimetable('bus constructor: __proto__ 08:00, toString 08:05');
    expect(data.stops.map(({ id }) => id)).toEqual(['tiny:__proto__', 'tiny:toString']);
  });

  it('merges the routes of one mode and number, and keeps modes apart', async () => {
    const data = await tinyTimetable(
      `${ONE_TRIP}\nbus 6: A 09:00, B 09:05\ntram 5: A 10:00, B 10:05`,
      {
        'routes.txt':
          'route_id,route_short_name,route_type\nbus5,5,3\nbus6,5,704\ntram5,5,900\nidle,99,3',
      },
    );
    expect(data.lines.map(({ id, routes }) => [id, routes.length])).toEqual([
      ['tiny:tram-5', 1],
      ['tiny:bus-5', 2],
    ]);
  });

  it.each([
    [800, 'trolleybus', undefined],
    [401, 'metro', undefined],
    [109, 'other', 'train'],
    [1000, 'other', 'ferry'],
    [7, 'other', 'funicular'],
    [1700, 'other', undefined],
  ])('reads route type %i as %s', async (type, mode, vehicle) => {
    const routes = `route_id,route_long_name,route_type\nbus5,Coast line,${type}`;
    const [line] = (await tinyTimetable(ONE_TRIP, { 'routes.txt': routes })).lines;
    expect([line.shortName, line.mode, line.vehicle]).toEqual(['Coast line', mode, vehicle]);
  });

  it('drops unserved stops, and gives platforms the entrances of their station', async () => {
    const data = await tinyTimetable('metro 1: A 08:00, B 08:05', {
      'stops.txt': `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
        S,Square,42.7,23.3,1,
        A,,42.7,23.3,0,S
        E,North stairs,42.701,23.3,2,S
        N,,,,3,S
        B,Bridge,42.71,23.3,,
        idle,Closed,42.72,23.3,,`,
    });
    expect(data.stops).toMatchObject([
      { name: 'Square', isUnderground: true, entrances: [{ lat: 42.701, name: 'North stairs' }] },
      { name: 'Bridge', entrances: [] },
    ]);
  });

  it('rewrites every name but the line numbers', async () => {
    const raw = await tinyTimetable('bus 5X to FAR END: A 08:00, B 08:05');
    const data = mapTimetableNames(raw, (name) => name.toLowerCase());
    expect(data.stops[0]).toMatchObject({ name: 'a', heading: { places: ['far end'] } });
    expect([data.headsigns, data.lines[0].shortName]).toEqual([['far end'], '5X']);
  });
});

describe('times', () => {
  it('fills missing times by distance', async () => {
    const data = await tinyTimetable(`
      stop A 0 0
      stop B 1000 0
      stop C 4000 0
      bus 5: A 08:00, B, C 08:08`);
    expect(timesOf(data, 0)).toEqual(['8:00', '8:02', '8:08']);
  });

  it('carries a trip past midnight, however the feed writes it', async () => {
    const data = await tinyTimetable('bus 5: A 23:58, B 00:03\nbus 5: A 28:50, B 28:54');
    expect([timesOf(data, 0), timesOf(data, 1)]).toEqual([
      ['23:58', '24:03'],
      ['28:50', '28:54'],
    ]);
  });

  it('writes out the runs of frequencies.txt, without the end of each span', async () => {
    const data = await tinyTimetable(ONE_TRIP, {
      'frequencies.txt': `trip_id,start_time,end_time,headway_secs
        t1,06:00:00,06:20:00,600
        t1,06:20:00,06:50:00,1200`,
    });
    const lastStops = data.tripIds.map((_, trip) => timesOf(data, trip)[2]);
    expect(lastStops).toEqual(['6:10', '6:20', '6:30', '6:50']);
  });

  it('keeps a trip that overtakes out of the pattern that it passes', async () => {
    const data = await tinyTimetable('bus 5: A 08:00, B 08:30\nbus 5: A 08:05, B 08:20');
    expect([...data.tripPattern]).toEqual([0, 1]);
  });

  it('applies weekdays, added dates and removed dates', async () => {
    const data = await tinyTimetable(ONE_TRIP, {
      'calendar.txt': tinyFeed('')['calendar.txt'].replace(
        /daily.*/,
        'daily,1,0,0,0,0,0,0,20270101,20270131',
      ),
      'calendar_dates.txt': 'service_id,date,exception_type\ndaily,20270111,2\ndaily,20270203,1',
    });
    const days = openCalendar(data).serviceDaysBetween(0, Date.parse('2028-01-01'));
    const running = days.filter(({ trips }) => trips.length > 0).map(({ date }) => date.slice(5));
    expect(running).toEqual(['01-04', '01-18', '01-25', '02-03']);
    expect([data.firstDate, data.lastDate]).toEqual(['2027-01-04', '2027-02-03']);
  });
});

describe('calls', () => {
  it('reads pickup and drop-off limits, request stops and stop headsigns', async () => {
    const data = await tinyTimetable('bus 5 to End: A 1:00, B 1:01, C 1:02, D 1:03, E 1:04', {
      'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type,stop_headsign
        t1,1:00:00,1:00:00,A,10,,,Centre
        t1,1:01:00,1:01:00,B,20,1,0,
        t1,1:02:00,1:02:00,C,30,3,3,
        t1,1:03:00,1:03:00,D,40,0,2,
        t1,1:04:00,1:04:00,E,50,0,0,`,
    });
    const onRequest = CAN_BOARD | CAN_ALIGHT | ON_REQUEST;
    expect([...data.callRules]).toEqual([CAN_BOARD, CAN_ALIGHT, onRequest, CAN_BOARD, CAN_ALIGHT]);
    expect(data.stops.filter((stop) => stop.isRequestStop).map(({ name }) => name)).toEqual(['C']);
    expect([0, 1].map((call) => data.headsigns[data.callHeadsign[call]])).toEqual([
      'Centre',
      'End',
    ]);
  });

  it('takes a stop listed twice running as one call', async () => {
    const data = await tinyTimetable('bus 5: A 8:00, B 8:05, B 8:08, C 8:10, C 8:11');
    expect([...data.callRules]).toEqual([CAN_BOARD, CAN_ALIGHT, CAN_BOARD, CAN_ALIGHT, 0]);
  });
});

describe('transfers', () => {
  const stops = `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station
    S,Square,42.7,23.3,1,
    A,Square,42.7,23.3,0,S
    B,Square,42.7,23.301,0,S
    C,Bridge,42.71,23.3,,`;
  const withRules = (rules: string) =>
    tinyTimetable(ONE_TRIP, {
      'stops.txt': stops,
      'transfers.txt': `from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id\n${rules}`,
    });
  const rulesOf = ({ transferFrom, transferTo, transferSeconds }: TimetableData) =>
    [...transferSeconds].map((seconds, at) => [
      'ABC'[transferFrom[at]] + 'ABC'[transferTo[at]],
      seconds,
    ]);

  it("spreads a station's rule to its platforms, unless a platform has its own", async () => {
    const data = await withRules('A,B,2,60,\nS,S,2,180,\nB,C,3,,\nC,C,0,,\nC,gone,2,5,');
    expect(Object.fromEntries(rulesOf(data))).toEqual({
      AA: 180,
      AB: 60,
      BA: 180,
      BB: 180,
      BC: CHANGE_FORBIDDEN,
    });
  });

  it('keeps a rule for one route from applying to all', async () => {
    const data = await withRules('A,B,3,,bus5');
    expect(rulesOf(data)).toEqual([]);
    expect(data.vehicleTransfers).toEqual([
      { fromStop: 0, toStop: 1, fromLine: 0, seconds: CHANGE_FORBIDDEN },
    ]);
  });
});
