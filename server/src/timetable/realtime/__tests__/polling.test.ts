import { readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { seededChance } from '@transit/core/chance';
import { arrivalSchema } from '@transit/core/model';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { hasTestData, realCity, testDataPath } from '../../../__tests__/support/index.ts';
import { serveOnLoopback } from '../../../__tests__/support/scratch.ts';
import { findAdapter } from '../../../adapters/index.ts';
import { realTimetable } from '../../__tests__/real-timetable.ts';
import { followRealtime, realtimeStatusSchema, type Timetable } from '../../index.ts';
import { pauseAfter, type RealtimeOptions } from '../follow-realtime.ts';
import { encodeMessage, gtfs } from '../message.ts';
import { liveTown, messageAt, posix } from './live-town.ts';

const PATIENCE = { timeout: 20_000, interval: 10 };
const LINE = 'bus 5: A 08:00, B 08:05, C 08:10';
const LATE = encodeMessage(
  messageAt(posix('07:55'), [
    {
      tripUpdate: {
        trip: { tripId: 't1' },
        stopTimeUpdate: [{ stopId: 'A', departure: { time: posix('08:01') } }],
      },
    },
  ]),
);

async function poll(timetable: Timetable, answer: RequestListener, options: RealtimeOptions) {
  const server = await serveOnLoopback(answer);
  const addresses = {
    tripUpdates: `${server.url}/trip-updates.pb`,
    alerts: `${server.url}/alerts.pb`,
  };
  const realtime = followRealtime(timetable, addresses, options);
  onTestFinished(async () => {
    realtime.stop();
    await server.close();
  });
  return realtime;
}

describe('polling', () => {
  it.each<[string, string, RequestListener]>([
    ['refuses', 'unreachable', (_, response) => response.writeHead(503).end()],
    ['stalls mid-answer', 'unreachable', (_, response) => response.write(LATE)],
    ['sends too much', 'unreachable', (_, response) => response.end(Buffer.alloc(2 * 1024 ** 2))],
    ['sends a web page', 'garbled', (_, response) => response.end('<html>Sorry</html>')],
    ['sends nothing', 'garbled', (_, response) => response.end()],
    ['sends half a message', 'garbled', (_, response) => response.end(LATE.subarray(0, -5))],
  ])('falls back while the agency %s, and then recovers', async (_, state, answerBadly) => {
    const town = await liveTown(LINE, '07:55');
    let answer = answerBadly;
    const realtime = await poll(town.timetable, (...exchange) => answer(...exchange), {
      now: town.now,
      intervalMs: 5,
      limits: { deadlineMs: 300, maxMegabytes: 1 },
    });
    const status = () => realtimeStatusSchema.parse(realtime.status()).tripUpdates;

    await vi.waitFor(() => expect(status()).toMatchObject({ state, isInUse: false }), PATIENCE);
    expect(town.next('A')).toBe('08:00');
    answer = (_request, response) => response.end(LATE);
    await vi.waitFor(
      () => expect(status()).toMatchObject({ state: 'live', problem: null }),
      PATIENCE,
    );
    expect(town.next('A')).toBe('08:00 > 08:01');
  });

  it('waits twice as long after each failure, up to five minutes', () => {
    const pauses = [0, 1, 2, 9, 5000].map((failures) => pauseAfter(failures, 20_000) / 1000);
    expect(pauses).toEqual([20, 40, 80, 300, 300]);
  });

  it('has no status for a feed that the city lacks', async () => {
    const { realtime } = await liveTown(LINE, '07:55');
    expect(realtime.status()).toEqual({ tripUpdates: null, alerts: null });
  });

  it('lets other work run while it takes in a large message', async () => {
    const town = await liveTown(LINE, '07:55');
    let turns = 0;
    const counter = setInterval(() => turns++);
    await town.update(
      ...Array.from({ length: 20_000 }, () => ({ trip: { tripId: 't1' }, delay: 60 })),
    );
    clearInterval(counter);
    expect(turns).toBeGreaterThan(1);
  });

  it('answers soundly after any damage to a message', async () => {
    const town = await liveTown(LINE, '07:55');
    const chance = seededChance(5);
    for (let round = 0; round < 500; round++) {
      const bytes = Uint8Array.from(LATE);
      bytes[Math.floor(chance.between(0, bytes.length))] = chance.between(0, 256);
      await town.realtime.receive('tripUpdates', bytes);
      expect(realtimeStatusSchema.safeParse(town.realtime.status()).success).toBe(true);
      arrivalSchema.array().parse(town.timetable.arrivals('tiny:B', town.now(), 'en'));
    }
  });
});

describe.skipIf(!hasTestData)('recorded feeds', () => {
  async function replay(timetable: Timetable, folder: string) {
    const recorded = (file = '') => readFileSync(testDataPath(`${folder}${file}`));
    const message = gtfs.FeedMessage.decode(recorded('/trip-updates.pb'));
    const nowMs = Number(message.header.timestamp) * 1000;
    const realtime = await poll(
      timetable,
      (request, response) => response.end(recorded(request.url)),
      {
        now: () => nowMs,
        quirks: findAdapter(timetable.data.cityId)?.quirks,
      },
    );
    const states = () => Object.values(realtime.status()).map((feed) => feed?.state);
    await vi.waitFor(() => expect(states()).not.toContain('waiting'), PATIENCE);
    return { message, nowMs, status: realtime.status() };
  }

  it("match all of Caltrain's trips, and give each stop the agency's own time", async () => {
    const caltrain = await realTimetable('caltrain');
    const { message, status } = await replay(caltrain, 'caltrain');
    expect(status.tripUpdates).toMatchObject({ state: 'live', entityCount: 19, matchedCount: 19 });
    const stated = message.entity.flatMap(({ tripUpdate }) =>
      (tripUpdate?.stopTimeUpdate ?? [])
        .slice(0, -1)
        .map((update) => ({ ...update, ...tripUpdate?.trip })),
    );
    expect(stated.length).toBeGreaterThan(150);
    for (const { stopId, tripId, departure, arrival } of stated) {
      const atMs = Number((departure ?? arrival)?.time) * 1000;
      const listed = caltrain.arrivals(`caltrain:${stopId}`, atMs, 'en');
      expect(listed.find((each) => each.tripId === tripId)?.estimatedAt).toBe(
        new Date(atMs).toISOString(),
      );
    }
  });

  it("match BART's timetabled trips, and show its alert everywhere", async () => {
    const bart = await realTimetable('bart');
    const { nowMs, status } = await replay(bart, 'bart');
    expect(status.tripUpdates).toMatchObject({ state: 'live', entityCount: 91, matchedCount: 65 });
    expect(bart.alerts('bart:12TH', nowMs, 'en')).toHaveLength(1);
  });

  it("show Sofia's alert at the closed stop, and ignore a trip that doesn't run", async () => {
    const sofia = (await realCity('sofia')).timetable;
    const { nowMs, status } = await replay(sofia, 'sofia/realtime');
    expect(status.tripUpdates).toMatchObject({ entityCount: 1, matchedCount: 0 });
    const [alert] = sofia.alerts('sofia:2587', nowMs, 'en');
    expect(alert).toMatchObject({ stopIds: ['sofia:2587'], lineIds: ['sofia:tram-23'] });
    expect(alert.header + alert.body).toMatch(/^Stop moved[^<>]+2587[^<>]+$/);
  });
});
