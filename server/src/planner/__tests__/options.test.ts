import { describe, expect, it } from 'vitest';
import { at, tinyCity } from './support/tiny-city.ts';

const FAR_APART = `
  stop A 0 0
  stop B 4000 0
  stop C 8000 0
`;

describe('the three options', () => {
  it('ranks by arrival, by transfers and by walking', async () => {
    const city = await tinyCity(`
      ${FAR_APART}
      stop D 8000 600
      stop E 8000 300
      stop F 4000 4000
      bus 1: A 08:00, B 08:05
      bus 2: B 08:07, D 08:12
      bus 3: A 08:00, E 08:25
      bus 4: A 08:02, F 08:15
      bus 5: F 08:20, C 08:35
    `);
    const options = city.plan('A', 'C', '08:00');
    expect(city.routes('A', 'C', '08:00')).toEqual([
      '1 A 08:00 B 08:05, 2 B 08:07 D 08:12, walk 600 m',
      '3 A 08:00 E 08:25, walk 300 m',
      '4 A 08:02 F 08:15, 5 F 08:20 C 08:35',
    ]);
    expect(options).toMatchObject([
      { option: 'fastest', durationMin: 21, transfers: 1, walkM: 600, sameAs: null },
      { option: 'fewerTransfers', durationMin: 30, transfers: 0, walkM: 300, sameAs: null },
      { option: 'lessWalking', durationMin: 35, transfers: 1, walkM: 0, sameAs: null },
    ]);
  });

  it('gives three cards with their own ids when one route wins them all', async () => {
    const city = await tinyCity(
      `${FAR_APART}\n bus 1: A 08:00, C 08:20 \n bus 2: A 08:00, C 08:21`,
    );
    const options = city.plan('A', 'C', '08:00');
    expect(options.map(({ sameAs }) => sameAs)).toEqual([null, 'fastest', 'fastest']);
    expect(options[2].legs).toEqual(options[0].legs);
    expect(new Set(options.map(({ id }) => id)).size).toBe(3);
    expect(options[0].id).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  });

  it('counts from the time asked, so a quick bus later on is not the fastest', async () => {
    const city = await tinyCity(
      `${FAR_APART}\n bus 1: A 08:05, C 08:50 \n bus 2: A 08:55, C 09:05`,
    );
    expect(city.plan('A', 'C', '08:00')[0]).toMatchObject({ durationMin: 50 });
    expect(city.fastest('A', 'C', '08:00')).toBe('1 A 08:05 C 08:50');
  });

  it.each([
    ['08:20', '08:40', true],
    ['08:20', '08:41', false],
    ['09:00', '09:30', true],
    ['09:00', '09:31', false],
  ])(
    'with the fastest in at %s, offers a direct bus in at %s: %s',
    async (fast, slow, isOffered) => {
      const city = await tinyCity(`
      ${FAR_APART}
      bus 1: A 08:00, B 08:05
      bus 2: B 08:10, C ${fast}
      bus 3: A 08:00, C ${slow}
    `);
      expect(city.plan('A', 'C', '08:00')[1].transfers).toBe(isOffered ? 0 : 1);
    },
  );

  it('counts from the first departure when nothing leaves within the hour', async () => {
    const city = await tinyCity(`
      ${FAR_APART}
      bus 1: A 02:10, B 02:15
      bus 1: A 05:05, B 05:10
      bus 2: B 05:15, C 05:25
      bus 3: A 05:00, C 05:30
    `);
    expect(city.routes('A', 'C', '02:00').slice(0, 2)).toEqual([
      '1 A 05:05 B 05:10, 2 B 05:15 C 05:25',
      '3 A 05:00 C 05:30',
    ]);
    expect(city.plan('A', 'C', '02:00').slice(0, 2)).toMatchObject([
      { durationMin: 25, isAfterLongWait: true },
      { durationMin: 30, isAfterLongWait: true },
    ]);
    const [fastest] = city.plan('A', 'C', '04:02');
    expect([fastest.durationMin, fastest.isAfterLongWait]).toEqual([83, undefined]);
  });

  it('offers walking all the way where that wins', async () => {
    const city = await tinyCity('stop A 0 0 \n stop B 900 0 \n bus 1: A 08:20, B 08:22');
    expect(city.routes('A', 'B', '08:00')).toEqual([
      'walk 900 m',
      'walk 900 m',
      '1 A 08:20 B 08:22',
    ]);
  });

  it('does not spend a change on arriving a few seconds sooner', async () => {
    const city = await tinyCity(`
      ${FAR_APART}
      bus 1: A 08:00, B 08:05
      bus 2: B 08:10, C 08:20:00
      bus 3: A 08:00, C 08:20:20
    `);
    expect(city.fastest('A', at(8000, 100), '08:00')).toBe('3 A 08:00 C 08:20, walk 100 m');
  });
});

describe('what a rider would choose', () => {
  it('boards at the nearest stop, though a farther one would let the rider leave later', async () => {
    const city = await tinyCity(`
      stop A 0 0
      stop B 300 0
      stop C 8000 0
      bus 1: A 08:20, B 08:30, C 08:50
    `);
    expect(city.fastest(at(100), 'C', '08:00')).toBe('walk 100 m, 1 A 08:20 C 08:50');
    expect(city.fastest(at(100), 'C', '08:19')).toBe('walk 200 m, 1 B 08:30 C 08:50');
    expect(city.fastest(at(100), 'C', '09:00', { arriveBy: true })).toBe(
      'walk 100 m, 1 A 08:20 C 08:50',
    );
  });

  it('leaves as late as still catches the vehicle, on the last one that makes the change', async () => {
    const city = await tinyCity(`
      ${FAR_APART}
      bus 1: A 08:05, B 08:15
      bus 1: A 08:25, B 08:35
      bus 1: A 08:35, B 08:45
      bus 2: B 08:45, C 08:55
    `);
    expect(city.fastest(at(0, 120), 'C', '08:00')).toBe(
      'walk 120 m, 1 A 08:25 B 08:35, 2 B 08:45 C 08:55',
    );
    expect(city.clock(city.plan(at(0, 120), 'C', '08:00')[0].departAt)).toBe('08:22');
  });

  it('changes where the walk is shortest when two lines share several stops', async () => {
    const city = await tinyCity(`
      stop A 0 0
      stop B 3000 0
      stop C 4000 0
      stop D 5000 0
      stop P 3000 90
      stop Q 4000 20
      stop R 5000 60
      stop Z 9000 0
      bus 1: A 08:00, B 08:05, C 08:07, D 08:09
      tram 2: P 08:15, Q 08:17, R 08:19, Z 08:30
    `);
    const route = '1 A 08:00 C 08:07, walk 20 m, 2 Q 08:17 Z 08:30';
    expect(city.routes('A', 'Z', '08:00')).toEqual([route, route, route]);
    expect(city.fastest('A', 'Z', '08:30', { arriveBy: true })).toBe(route);
  });

  it('does not ride past the destination and back, even when that is as quick', async () => {
    const city = await tinyCity(`
      stop A 0 0
      stop B 6000 0
      stop C 7000 0
      stop Home 6000 170
      bus 1: A 08:00, B 08:10, C 08:10:30
      bus 2: C 08:12, Home 08:13
    `);
    const route = '1 A 08:00 B 08:10, walk 170 m';
    expect(city.routes('A', 'Home', '08:00')).toEqual([route, route, route]);
  });

  it('does not ride on and turn back to shorten the walk of a change', async () => {
    const city = await tinyCity(`
      stop A 0 0
      stop B 4000 0
      stop C 5000 0
      stop Across 4000 60
      stop Z 4000 6000
      bus 1: A 08:00, B 08:10, C 08:12
      bus 2: C 08:20, Across 08:22, Z 08:40
    `);
    expect(city.routes('A', 'Z', '08:00')[2]).toBe(
      '1 A 08:00 B 08:10, walk 60 m, 2 Across 08:22 Z 08:40',
    );
  });

  it('cuts out a loop to a shared terminus, though the lines stop differently on the way', async () => {
    const city = await tinyCity(`
      stop A 0 0
      stop B 4000 0
      stop Out 5000 0
      stop End 6000 0
      stop Across 4000 60
      stop Z 4000 6000
      bus 1: A 08:00, B 08:10, Out 08:12, End 08:14
      bus 2: End 08:20, Across 08:24, Z 08:40
    `);
    const route = '1 A 08:00 B 08:10, walk 60 m, 2 Across 08:24 Z 08:40';
    expect(city.routes('A', 'Z', '08:00')).toEqual([route, route, route]);
    expect(city.routes('A', 'Z', '08:40', { arriveBy: true })).toEqual([route, route, route]);
  });

  it('does not ride round to the other side of the street to spare the walk across', async () => {
    const text = `${FAR_APART}
      stop Across 8000 70
      bus 1: A 08:00, C 08:20
      bus 2: C 08:25, Across 08:27
    `;
    const city = await tinyCity(text, { terrain: () => ({ detourM: 200 }) });
    expect(city.routes('A', 'Across', '08:00')[2]).toBe('1 A 08:00 C 08:20, walk 270 m');
  });

  it('rides on and comes back where the vehicle sets nobody down on the way out', async () => {
    const city = await tinyCity(`
      stop A 0 0
      stop B 6000 0
      stop C 8000 0
      bus 1: A 08:00, C 08:12
      bus 2: C 08:20, B 08:22
    `);
    expect(city.fastest('A', 'B', '08:00')).toBe('1 A 08:00 C 08:12, 2 C 08:20 B 08:22');
  });

  it.each([
    [90, 0],
    [250, 1],
  ])('to save %i m of walking, makes %i more changes', async (metres, transfers) => {
    const city = await tinyCity(`
      ${FAR_APART}
      stop D 8000 ${metres}
      bus 1: A 08:00, B 08:10, D 08:20
      bus 2: B 08:15, C 08:30
    `);
    expect(city.plan('A', 'C', '08:00')[2].transfers).toBe(transfers);
  });

  it('takes the latest vehicles that arrive in time', async () => {
    const city = await tinyCity(`
      ${FAR_APART}
      bus 1: A 08:00, B 08:10
      bus 1: A 08:20, B 08:30
      bus 1: A 08:40, B 08:50
      bus 2: B 08:35, C 08:45
      bus 2: B 08:45, C 08:55
      bus 2: B 08:50, C 09:00
    `);
    const asked = ['A', at(8000, 120), '09:00', { arriveBy: true }] as const;
    expect(city.fastest(...asked)).toBe('1 A 08:20 B 08:30, 2 B 08:45 C 08:55, walk 120 m');
    expect(city.plan(...asked)[0].durationMin).toBe(40);
  });

  it('looks farther for stops when none is near the start', async () => {
    const city = await tinyCity(`${FAR_APART}\n bus 1: A 09:00, C 09:20`);
    expect(city.fastest(at(0, 2500), 'C', '08:00')).toBe('walk 2500 m, 1 A 09:00 C 09:20');
  });
});
