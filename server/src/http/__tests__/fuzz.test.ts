import { errorBodySchema } from '@transit/core/model';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { postJson, startBackend } from '../../__tests__/support/index.ts';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.close());

const RUNS = { seed: 7, numRuns: 400 };
const mostly = (good, bad) => fc.oneof({ arbitrary: good, weight: 6 }, bad);
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('', '__proto__', '%', 'NaN'));
const lat = fc.integer({ min: 42_470, max: 42_530 }).map((n) => n / 1000);
const lon = fc.integer({ min: 24_950, max: 25_050 }).map((n) => n / 1000);
const stopId = mostly(fc.constantFrom('sample:1052', 'sample:1113', 'sample:M1'), text);
const time = fc.oneof(
  fc.date({ min: new Date('2019-12-29'), max: new Date('2100-01-03'), noInvalidDate: true }),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-03-28T03:30:00+02:00'),
);

async function expectOrderly(response) {
  const body = await response.json();
  expect(response.status, backend.log.at(-1)).toBeLessThan(500);
  if (!response.ok) expect(errorBodySchema.parse(body).message).not.toMatch(/\.ts:\d/);
}

it('answers any body in an orderly way', async () => {
  const end = mostly(fc.oneof(fc.record({ lat, lon }), fc.record({ stopId })), fc.jsonValue());
  const request = fc.record(
    {
      from: end,
      to: end,
      time: mostly(time, text),
      arriveBy: fc.boolean(),
      avoidSteps: fc.boolean(),
      pace: mostly(fc.constantFrom('slow', 'brisk'), text),
    },
    { requiredKeys: ['from', 'to'] },
  );
  const path = mostly(fc.constantFrom('/plan', '/walk'), fc.constant('/diagnostics'));
  await fc.assert(
    fc.asyncProperty(path, mostly(request, fc.jsonValue()), async (to, body) =>
      expectOrderly(await postJson(backend.url + to, body)),
    ),
    RUNS,
  );
});

it('answers any query in an orderly way', async () => {
  const path = fc.oneof(
    fc.constantFrom('/search', '/stops/nearby', '/cities', '/lines/sample:tram-5/timetable'),
    fc
      .tuple(stopId, fc.constantFrom('', '/arrivals', '/alerts', '/week'))
      .map(([id, tail]) => `/stops/${encodeURIComponent(id)}${tail}`),
  );
  const query = fc.record({
    q: text,
    lat: mostly(lat, text),
    lon: mostly(lon, text),
    stop: stopId,
    time: time.map((value) => JSON.parse(JSON.stringify(value))),
    date: time.map((value) => JSON.stringify(value).slice(1, 11)),
  });
  await fc.assert(
    fc.asyncProperty(path, query, async (to, fields) =>
      expectOrderly(await fetch(`${backend.url}${to}?${new URLSearchParams(fields)}`)),
    ),
    RUNS,
  );
});

it.each([
  ['application/json', '{"from":'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/json', ''],
  ['text/xml', '<plan/>'],
])('refuses the %s body %j', async (type, body) => {
  const headers = { 'content-type': type };
  const response = await fetch(`${backend.url}/plan`, { method: 'POST', headers, body });
  expect([response.status, (await response.json()).code]).toEqual([400, 'invalidRequest']);
});
