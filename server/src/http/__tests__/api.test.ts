import * as model from '@transit/core/model';
import { stopWeekSchema } from '@transit/core/week';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { postJson, startBackend } from '../../__tests__/support/index.ts';
import { SAMPLE_SPOTS } from '../../sample/index.ts';

const { nearRailwayStation: from, nearUniversity: to } = SAMPLE_SPOTS;
const MARKET = 'sample:1052';
const TROLLEYBUS = 'sample:trolleybus-74';

let backend;
beforeAll(async () => {
  backend = await startBackend({ settings: { publicUrl: 'https://transit.example' } });
});
afterAll(() => backend.close());

const ask = (path, body) => (body ? postJson(backend.url + path, body) : fetch(backend.url + path));

/** The answer, which must fit its schema with nothing left over. */
async function answer(schema, path, body) {
  const json = await (await ask(path, body)).json();
  expect(schema.parse(json)).toEqual(json);
  return json;
}

describe('the API', () => {
  it('lists the sample town as a sample, with its clock changes', async () => {
    const [city] = await answer(z.array(model.citySchema), '/cities?lang=en');
    expect(city).toMatchObject({
      name: 'Sample Town',
      isSample: true,
      modes: ['bus', 'trolleybus', 'tram', 'metro'],
      publicUrl: 'https://transit.example',
    });
    expect(city.utcOffsets).toContainEqual({ from: '2027-03-28T01:00:00.000Z', minutes: 180 });
  });

  it('gives nearby stops nearest first, with the street that the rider is on', async () => {
    const path = `/stops/nearby?lat=${from.lat}&lon=${from.lon}&lang=en`;
    const stops = await answer(z.array(model.nearbyStopSchema), path);
    const distances = stops.map((stop) => stop.distanceM);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    expect(stops[0]).toMatchObject({ distanceM: 190, fromStreet: 'Breza' });
  });

  it('describes a stop, its line, arrivals, alerts and timetables', async () => {
    expect((await answer(model.stopSchema, `/stops/${MARKET}`)).name).toBe('Пазара');
    const line = await answer(model.lineSchema, `/lines/${encodeURIComponent(TROLLEYBUS)}`);
    expect(line.shape).toBe('triangle');
    const arrivals = await answer(z.array(model.arrivalSchema), `/stops/${MARKET}/arrivals`);
    expect(arrivals[0]).toMatchObject({ lineId: TROLLEYBUS, isRealtime: true });
    const alerts = await answer(
      z.array(model.serviceAlertSchema),
      `/stops/${MARKET}/alerts?lang=en`,
    );
    expect(alerts.map((alert) => alert.header)).toEqual(['Pavement works']);
    const path = `/lines/${TROLLEYBUS}/timetable?stop=${MARKET}&date=2027-03-01`;
    expect(await answer(z.array(model.arrivalSchema), path)).toHaveLength(129);
    expect((await answer(stopWeekSchema, `/stops/${MARKET}/week`)).dates).toContain('2027-02-17');
  });

  it('searches, plans and walks', async () => {
    const [found] = await answer(z.array(model.searchResultSchema), '/search?q=pazara');
    expect(found.name).toBe('Пазара');
    const options = await answer(z.array(model.itinerarySchema), '/plan', { from, to });
    expect(options.map(({ option }) => option)).toEqual(model.planOptionSchema.options);
    const walk = { from, to: { stopId: MARKET } };
    expect((await answer(model.walkLegSchema, '/walk?lang=en', walk)).toName).toBe('Pazara');
  });

  it('adds up diagnostics, and refuses any that could hold more than counts', async () => {
    const counts = { platform: 'web', counts: { planned: 2 } };
    expect((await ask('/diagnostics', counts)).status).toBe(204);
    await ask('/diagnostics', counts);
    expect((await ask('/diagnostics', { ...counts, lat: 42.5 })).status).toBe(400);
    expect((await ask('/diagnostics', { ...counts, counts: { planned: 42.5 } })).status).toBe(400);
    const health = await (await ask('/health')).json();
    expect(health).toMatchObject({ status: 'ok', diagnostics: { web: { planned: 4 } } });
  });

  it('documents every route', async () => {
    const { paths } = await (await ask('/docs/json')).json();
    expect(Object.keys(paths)).toEqual(
      expect.arrayContaining(['/cities', '/plan', '/search', '/stops/{id}/arrivals', '/health']),
    );
    expect((await ask('/docs')).headers.get('content-type')).toMatch('text/html');
  });

  it.each([
    ['/stops/nearby?lat=&lon=25', undefined, 400, 'invalidRequest'],
    ['/stops/nearby?lat=91&lon=25', undefined, 400, 'invalidRequest'],
    ['/stops/nearby?lat=48.2&lon=16.4', undefined, 422, 'outsideCity'],
    ['/search?q=a&lat=42.5', undefined, 400, 'invalidRequest'],
    ['/search?q=a&city=__proto__', undefined, 404, 'unknownCity'],
    [`/search?q=${'a'.repeat(201)}`, undefined, 400, 'invalidRequest'],
    [`/search?q=${'a'.repeat(20_000)}`, undefined, 413, 'tooLarge'],
    ['/stops/sample:0', undefined, 404, 'unknownStop'],
    ['/stops/%E0%A4%A', undefined, 400, 'invalidRequest'],
    ['/lines/nowhere:1', undefined, 404, 'unknownLine'],
    [
      `/lines/${TROLLEYBUS}/timetable?stop=${MARKET}&date=2027-02-30`,
      undefined,
      400,
      'invalidRequest',
    ],
    ['/nothing', undefined, 404, 'notFound'],
    ['/plan', { from }, 400, 'invalidRequest'],
    ['/plan', { from, to, padding: 'a'.repeat(20_000) }, 413, 'tooLarge'],
    ['/plan', { from, to: { lat: 48.2, lon: 16.4 } }, 422, 'outsideCity'],
    ['/plan', { from, to, time: '2120-01-01T08:00:00Z' }, 422, 'pastTimetable'],
  ])('refuses bad request %# with a code', async (path, body, status, code) => {
    const response = await ask(path, body);
    expect([response.status, await response.json()]).toEqual([
      status,
      { code, message: expect.any(String) },
    ]);
  });

  it('words an error in the language asked', async () => {
    const { message } = await (await ask('/stops/sample:0?lang=bg')).json();
    expect(message).toBe('Тази спирка не е в разписанието.');
  });

  it('has logged nothing about any of those requests', () => {
    expect(backend.log).toEqual(['sample: serving the timetable to 2099-12-31']);
  });
});

describe('the rate limit', () => {
  const statuses = async (settings, clients) => {
    const limited = await startBackend({ settings: { rateLimit: 2, ...settings } });
    const seen = [];
    for (const client of clients) {
      const headers = { 'x-forwarded-for': client };
      seen.push((await fetch(`${limited.url}/cities`, { headers })).status);
    }
    seen.push((await fetch(`${limited.url}/health`)).status);
    await limited.close();
    return seen;
  };

  it('counts each client behind a proxy apart, and spares the health check', async () => {
    const clients = ['192.0.2.1', '192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2'];
    expect(await statuses({}, clients)).toEqual([200, 200, 429, 200, 200]);
  });

  it('ignores the header from a peer that is not a trusted proxy', async () => {
    const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
    expect(await statuses({ trustProxy: 'uniquelocal' }, clients)).toEqual([200, 200, 429, 200]);
  });
});

it('shows a timetable near its end, and past it, in the health check', async () => {
  const late = await startBackend({ time: '2099-12-28T10:00:00Z' });
  const health = async () => (await fetch(`${late.url}/health`)).json();
  expect(await health()).toMatchObject({
    status: 'degraded',
    cities: [{ state: 'endingSoon', daysLeft: 3 }],
  });
  late.setTime(Date.parse('2100-01-02T10:00:00Z'));
  expect((await health()).cities[0].state).toBe('expired');
  await late.close();
});
