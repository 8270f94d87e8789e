import { describe, expect, it } from 'vitest';
import { tinyFeed } from '../../timetable/__tests__/tiny-feed.ts';
import { CALL_PASSED, CALL_SKIPPED } from '../../timetable/index.ts';
import { delay, tinyCity } from './support/tiny-city.ts';

const STOPS = `
  stop A 0 0
  stop B 6000 0
  stop C 12000 0
  stop D 6000 6000
`;

describe('service days', () => {
  const NIGHT = `${STOPS}
    bus 1: A 24:20, B 24:40
    bus 1: A 28:40, B 28:54
    bus 1: A 04:50, B 05:05
    bus 1: A 22:00, B 22:15
  `;

  it('uses yesterday’s trips after midnight', async () => {
    const city = await tinyCity(NIGHT);
    expect(city.fastest('A', 'B', '00:10')).toBe('1 A 00:20 B 00:40');
    expect(city.fastest('A', 'B', '01:00')).toBe('1 A 04:40 B 04:54');
    expect(city.fastest('A', 'B', '04:30')).toBe('1 A 04:40 B 04:54');
    expect(city.fastest('A', 'B', '04:45')).toBe('1 A 04:50 B 05:05');
    expect(city.fastest('A', 'B', '00:30', { arriveBy: true })).toBe('1 A 22:00 B 22:15');
  });

  it('goes on into tomorrow', async () => {
    const city = await tinyCity(`${STOPS} bus 1: A 06:00, B 06:20`);
    expect(city.plan('A', 'B', '23:00')[0].departAt).toBe('2027-06-03T03:00:00.000Z');
  });

  it.each([
    ['2027-03-28', '2027-03-27T23:30:00.000Z', '2027-03-28T05:00:00.000Z', [120, 180]],
    ['2027-10-31', '2027-10-31T00:30:00.000Z', '2027-10-31T06:00:00.000Z', [180, 120]],
  ])('counts from noon less twelve hours on %s', async (date, early, morning, minutes) => {
    const city = await tinyCity(`${STOPS} bus 1: A 02:30, B 02:50 \n bus 1: A 08:00, B 08:20`);
    const [night] = city.plan('A', 'B', '01:00', { date });
    expect(night.departAt).toBe(early);
    expect(night.utcOffsets?.map((offset) => offset.minutes)).toEqual(minutes);
    const [day] = city.plan('A', 'B', '08:30', { date, arriveBy: true });
    expect(day).toMatchObject({ departAt: morning, utcOffsets: [{ minutes: minutes[1] }] });
  });
});

describe('trips', () => {
  it('takes a later vehicle that overtakes, also one of the next service day', async () => {
    const city = await tinyCity(`${STOPS}
      bus 1: A 08:00, B 08:40
      bus 1: A 08:10, B 08:20
      bus 1: A 28:30, B 29:20
      bus 1: A 04:40, B 05:00
    `);
    expect(city.fastest('A', 'B', '07:55')).toBe('1 A 08:10 B 08:20');
    expect(city.fastest('A', 'B', '04:25')).toBe('1 A 04:40 B 05:00');
  });

  it('rides the runs of frequencies.txt', async () => {
    const files = {
      'frequencies.txt': 'trip_id,start_time,end_time,headway_secs\nt1,07:00:00,09:00:00,900',
    };
    const city = await tinyCity(`${STOPS} bus 1: A 00:00, B 00:12`, { files });
    expect(city.fastest('A', 'B', '08:01')).toBe('1 A 08:15 B 08:27');
  });

  it.each(['pickup_type', 'drop_off_type'])('obeys %s', async (column) => {
    const text = `${STOPS} bus 1: A 08:00, B 08:10, C 08:20 \n bus 1: A 08:30, B 08:40, C 08:50`;
    const stopTimes = tinyFeed(text)
      ['stop_times.txt'].replace('stop_sequence', `$&,${column}`)
      .replace(/^t\d.*$/gm, (row) => `${row},${/^t1.*,B,/.test(row) ? 1 : 0}`);
    const city = await tinyCity(text, { files: { 'stop_times.txt': stopTimes } });
    expect([city.fastest('A', 'B', '08:00'), city.fastest('B', 'C', '08:00')]).toEqual(
      column === 'pickup_type'
        ? ['1 A 08:00 B 08:10', '1 B 08:40 C 08:50']
        : ['1 A 08:30 B 08:40', '1 B 08:10 C 08:20'],
    );
  });

  it('gets off, changes and boards at the second call of a loop', async () => {
    const city = await tinyCity(`${STOPS}
      stop E 6000 -6000
      bus 1: A 08:00, B 08:10, C 08:20, B 08:30, D 08:40
      bus 2: B 08:35, E 08:45
    `);
    expect(city.fastest('C', 'B', '08:00')).toBe('1 C 08:20 B 08:30');
    expect(city.fastest('C', 'E', '08:00')).toBe('1 C 08:20 B 08:30, 2 B 08:35 E 08:45');
    expect(city.fastest('B', 'D', '08:00')).toBe('1 B 08:30 D 08:40');
    expect(city.fastest('A', 'B', '09:00', { arriveBy: true })).toBe('1 A 08:00 B 08:10');
  });
});

describe('changes', () => {
  const CHANGE = `${STOPS}
    stop Far 6000 240
    bus 1: A 08:00, B 08:10
    bus 2: Far 08:14:20, D 08:24
    bus 2: Far 08:15, D 08:25
    bus 2: Far 08:16:30, D 08:26
    bus 2: Far 08:20, D 08:30
    bus 3: Far 08:22, D 08:35
  `;
  const arrival = async (extras: Parameters<typeof tinyCity>[1], wishes = {}) => {
    const city = await tinyCity(CHANGE, extras);
    return city.clock(city.plan('A', 'D', '08:00', wishes)[0].arriveAt);
  };

  it.each([
    ['brisk', '08:24'],
    ['normal', '08:25'],
    ['slow', '08:26'],
  ])('leaves time for a %s walk and a margin', async (pace, expected) => {
    expect(await arrival({}, { pace })).toBe(expected);
  });

  it('leaves time for crossings and stairs', async () => {
    expect(await arrival({ terrain: () => ({ extraSeconds: 120 }) })).toBe('08:30');
  });

  it('leaves time for the longer way that avoids steps', async () => {
    const extras = {
      terrain: (_: unknown, __: unknown, avoids: boolean) => ({ detourM: avoids ? 200 : 0 }),
    };
    expect(await arrival(extras)).toBe('08:25');
    expect(await arrival(extras, { avoidSteps: true })).toBe('08:30');
  });

  it.each([
    ['a least time', 'B,Far,2,540,,', '08:30'],
    ['a least time the other way', 'Far,B,2,540,,', '08:25'],
    ['a ban on one line', 'B,Far,3,,bus2,', '08:35'],
    ['a ban on one trip', 'B,Far,3,,,t3', '08:26'],
    ['a ban with an exception', 'B,Far,3,,,\nB,Far,1,,bus3,', '08:35'],
  ])('obeys %s in transfers.txt', async (_, rules, expected) => {
    const header = 'from_stop_id,to_stop_id,transfer_type,min_transfer_time,to_route_id,to_trip_id';
    expect(await arrival({ files: { 'transfers.txt': `${header}\n${rules}` } })).toBe(expected);
  });
});

describe('live changes', () => {
  const LINE = `${STOPS}
    bus 1: A 08:00, B 08:10, C 08:20
    bus 1: A 08:10, B 08:20, C 08:30
    bus 2: B 08:12, D 08:22
    bus 2: B 08:32, D 08:42
  `;

  it('catches a late vehicle, and gives up a change that it now misses', async () => {
    const city = await tinyCity(LINE);
    expect(city.fastest('A', 'D', '08:00')).toBe('1 A 08:00 B 08:10, 2 B 08:12 D 08:22');
    city.changeTrip('t1', (live) => delay(live, 300));
    expect(city.fastest('A', 'C', '08:03')).toBe('1 A 08:05 C 08:25');
    expect(city.fastest('A', 'D', '08:00')).toBe('1 A 08:10 B 08:20, 2 B 08:32 D 08:42');
  });

  it('takes the vehicle behind one that is held up on the way', async () => {
    const city = await tinyCity(LINE);
    city.changeTrip('t1', (live) => delay(live, 1200, 2));
    expect(city.fastest('A', 'C', '08:00')).toBe('1 A 08:10 C 08:30');
  });

  it('does not ride a cancelled trip, which runs again the next day', async () => {
    const city = await tinyCity(LINE);
    city.changeTrip('t1', (live) => (live.state = 'cancelled'));
    expect(city.fastest('A', 'C', '08:00')).toBe('1 A 08:10 C 08:30');
    expect(city.fastest('A', 'C', '23:00')).toBe('1 A 08:00 C 08:20');
  });

  it('rides through a skipped stop, but neither boards nor gets off there', async () => {
    const city = await tinyCity(LINE);
    city.changeTrip('t1', (live) => (live.callStates[1] = CALL_SKIPPED));
    expect(city.fastest('A', 'C', '08:00')).toBe('1 A 08:00 C 08:20');
    expect(city.fastest('A', 'B', '08:00')).toBe('1 A 08:10 B 08:20');
    expect(city.fastest('B', 'C', '08:00')).toBe('1 B 08:20 C 08:30');
  });

  it('does not board a vehicle that has left early', async () => {
    const city = await tinyCity(LINE);
    city.changeTrip('t1', (live) => {
      live.callStates.fill(CALL_PASSED, 0, 2);
      live.madeAtMs = Date.parse('2027-06-02T08:07:00+03:00');
    });
    expect(city.fastest('B', 'C', '08:08')).toBe('1 B 08:20 C 08:30');
  });
});
