import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { toIso } from '@transit/core/time';
import { afterAll, describe, expect, it } from 'vitest';
import {
  at,
  eastboundRide,
  itineraryOf,
  NOON,
  walkLeg,
} from '../../../../core/src/guidance/__tests__/support/itineraries.ts';
import { InputFault } from '../../faults.ts';
import { replayLines, type ReplayOptions } from '../replay.ts';

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'replay-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

let fileCount = 0;
function file(content: unknown, prefix = ''): string {
  const name = path.join(folder, `${fileCount++}.txt`);
  fs.writeFileSync(
    name,
    prefix + (typeof content === 'string' ? content : JSON.stringify(content)),
  );
  return name;
}

const BYTE_ORDER_MARK = '\uFEFF';
const walk = itineraryOf(walkLeg([at(0), at(200)], [{ kind: 'crossing', atM: 100 }]));
const fixes = [0, 75].map((eastM) => ({
  ...at(eastM),
  time: NOON + eastM * 1000,
  accuracy: null,
  speed: null,
  course: null,
}));
const cuesOf = async (options: ReplayOptions) =>
  (await replayLines({ ...options, json: true })).map((line) => JSON.parse(line));
const CROSSING = {
  time: NOON + 75_000,
  kind: 'crossing',
  text: 'Crossing ahead, in 25 metres.',
  legIndex: 0,
};

describe('replay', () => {
  it("simulates the first of /plan's itineraries when given no fixes", async () => {
    const lines = await replayLines({ itinerary: file([walk, {}]), lang: 'bg' });
    expect(lines[0]).toMatch(/^ +0:00 +walk +Вървете 200 метра/);
    expect(lines.at(-1)).toMatch(/arrived +Пристигнахте/);
  });

  it('reads JSON fixes in any order, from files with a byte-order mark', async () => {
    const cues = await cuesOf({
      itinerary: file(walk, BYTE_ORDER_MARK),
      fixes: file(fixes.toReversed(), BYTE_ORDER_MARK),
    });
    expect(cues.at(-1)).toEqual(CROSSING);
  });

  it.each([
    ['a track', '<trk><trkseg/><trkseg>', 'trkpt', '</trkseg></trk>', toIso],
    ['waypoints timed in milliseconds', '', 'wpt', '', String],
  ])('reads GPX with %s', async (_, open, tag, close, written) => {
    const points = fixes.map(
      ({ lat, lon, time }) =>
        `<${tag} lat="${lat}" lon="${lon}"><time>${written(time)}</time></${tag}>`,
    );
    const gpx = `<?xml version="1.0"?><gpx version="1.1">${open}${points.join('')}${close}</gpx>`;
    expect(
      (await cuesOf({ itinerary: file(walk), fixes: file(gpx, BYTE_ORDER_MARK) })).at(-1),
    ).toEqual(CROSSING);
  });

  it('goes on by running times when the fixes end at a metro station', async () => {
    const metro = itineraryOf(eastboundRide([0, 1000, 2000], { mode: 'metro', hopSeconds: 100 }));
    expect(await cuesOf({ itinerary: file(metro), fixes: file(fixes.slice(0, 1)) })).toContainEqual(
      expect.objectContaining({ kind: 'getOff', stopId: 'test:Cedar' }),
    );
  });

  it.each([
    ['itinerary', '{"legs": \n[', /JSON/],
    ['itinerary', { ...walk, legs: [{ ...walk.legs[0], polyline: 5 }] }, /legs\[0\]\.polyline/],
    ['itinerary', [], /expected object/],
    ['fixes', [], /no fixes/],
    ['fixes', [{ time: 1, lat: 95, lon: 0 }], /\[0\]\.lat/],
    ['fixes', '<gpx><trk></gpx>', /closing tag/],
    ['fixes', '<gpx><wpt lat="1" lon="2"/></gpx>', /time/],
  ])('refuses a bad %s file in one line that names it', async (option, content, cause) => {
    const bad = file(content);
    const fault = await replayLines({ itinerary: file(walk), [option]: bad }).catch(
      (error: Error) => error,
    );
    expect(fault).toBeInstanceOf(InputFault);
    const { message } = fault as Error;
    expect(message.split('\n')).toEqual([expect.stringMatching(cause)]);
    expect(message).toContain(bad);
  });
});
