import fs from 'node:fs';
import path from 'node:path';
import { metresBetween } from '@transit/core/geo';
import { playRecording, type Cue, type Fix } from '@transit/core/guidance';
import type { Point } from '@transit/core/model';
import {
  itineraryOf,
  planned,
  rideLeg,
} from '../../core/src/guidance/__tests__/support/itineraries.ts';
import { testDataPath } from '../../server/src/__tests__/support/cities.ts';

const GET_OFF_M = 300;
/** "About 300 m": a recording that ends this near the limit may have the alert or not. */
const EITHER_WAY_M = 10;
const STARTS_AT_STOP_M = 50;

export interface RecordedRide {
  name: string;
  previous: Point;
  exit: Point;
  fixes: Fix[];
}

export function recordedRides(): RecordedRide[] {
  const folder = testDataPath('traces/onebusaway');
  return fs.globSync('*.csv', { cwd: folder }).map((name) => {
    const text = fs.readFileSync(path.join(folder, name), 'utf8');
    const [head, ...rows] = text
      .trim()
      .split('\n')
      .map((line) => line.split(',').map(Number));
    const startsAt = Date.parse('2025-10-01T09:00:00Z');
    return {
      name,
      exit: { lat: head[2], lon: head[3] },
      previous: { lat: head[5], lon: head[6] },
      fixes: rows.map(([, , , bootNanoseconds, , lat, lon, , speed, course, accuracy]) => ({
        time: startsAt + Math.round((bootNanoseconds - rows[0][3]) / 1e6),
        ...{ lat, lon, speed, course, accuracy },
      })),
    };
  });
}

function cuesOfRide({ previous, exit, fixes }: RecordedRide): Cue[] {
  const start = { lat: fixes[0].lat, lon: fixes[0].lon };
  return playRecording(planned(itineraryOf(rideLeg([start, previous, exit]))), fixes).cues;
}

/** What is wrong with the guidance on one recording. */
export function faultsOfRide(ride: RecordedRide): string[] {
  const { name, previous, exit, fixes } = ride;
  const cues = cuesOfRide(ride);
  const nearestTo = (point: Point) =>
    fixes.reduce((a, b) => (metresBetween(b, point) < metresBetween(a, point) ? b : a));
  const nearestM = metresBetween(nearestTo(exit), exit);
  const alerts = cues.filter(({ kind }) => kind === 'getReady' || kind === 'getOff');
  const heard = alerts.map(({ kind }) => kind).join(' ');
  const ready = metresBetween(fixes[0], previous) <= STARTS_AT_STOP_M ? [] : ['getReady'];
  const allowed = [
    nearestM <= GET_OFF_M + EITHER_WAY_M && [...ready, 'getOff'].join(' '),
    nearestM >= GET_OFF_M - EITHER_WAY_M && ready.join(' '),
  ];
  const isTooSoon = alerts.some(
    ({ kind, at }) => kind === 'getOff' && at <= nearestTo(previous).time,
  );
  return [
    !allowed.includes(heard) && `heard "${heard}"`,
    isTooSoon && 'get-off before the previous stop',
    ...cues.map(({ kind }) => (kind === 'earlyExit' || kind === 'wrongWay') && kind),
  ].flatMap((fault) => (fault ? [`${name}: ${fault}`] : []));
}
