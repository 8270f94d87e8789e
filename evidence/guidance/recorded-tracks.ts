import { bearingAlong, measuredPath, metresBetween, turnBetween } from '@transit/core/geo';
import { guide, recordedEvents, tripView, type CueKind, type Fix } from '@transit/core/guidance';
import type { Leg } from '@transit/core/model';
import {
  itineraryOf,
  planned,
  rideLeg,
  walkLeg,
} from '../../core/src/guidance/__tests__/support/itineraries.ts';
import { testDataPath } from '../../server/src/__tests__/support/cities.ts';
import { readFixes } from '../../server/src/cli/replay-files.ts';

// These recordings come with no itinerary, so each is guided along a coarse copy of its own track.

type TrackKind = 'walk' | 'stand' | 'bus' | 'metro';

/** A train is tried both as a surface ride and as the metro, whose rules differ. */
export const RECORDED_TRACKS: [name: string, kind: TrackKind][] = [
  ['soundscape/travel.gpx', 'walk'],
  ['soundscape/travel-2.gpx', 'walk'],
  ['soundscape/travel-small.gpx', 'walk'],
  ['soundscape/tesco.gpx', 'walk'],
  ['soundscape/pc-world.gpx', 'stand'],
  ['soundscape/train-1.gpx', 'bus'],
  ['soundscape/train-1.gpx', 'metro'],
  ['trainlcd/SampleJY.gpx', 'bus'],
  ['trainlcd/SampleJY.gpx', 'metro'],
];

const NEVER: CueKind[] = ['earlyExit', 'missedStop', 'wrongWay', 'crossing'];
const TURN_DEGREES = 60;
/** The made-up last stop is not where the train stopped, so the recording is cut just after it. */
const LAST_STOP_MS = 10_000;

function thinned(fixes: Fix[], spacingM: number): Fix[] {
  const kept = [fixes[0]];
  for (const fix of fixes) if (metresBetween(kept.at(-1)!, fix) >= spacingM) kept.push(fix);
  return kept;
}

/** Leaves out rough fixes, and those that stand far out from both of their neighbours. */
const plausible = (fixes: Fix[]) =>
  fixes
    .filter(({ accuracy }) => (accuracy ?? 0) <= 25)
    .filter((fix, index, all) => {
      const [before = fix, after = fix] = [all[index - 1], all[index + 1]];
      return (
        metresBetween(before, fix) + metresBetween(fix, after) < metresBetween(before, after) + 40
      );
    });

function walkAlong(fixes: Fix[]): Leg {
  const [first, ...rest] = thinned(plausible(fixes), 20);
  const path = measuredPath(first, rest);
  const turns = path.atM.slice(1, -1).flatMap((atM) => {
    const degrees = turnBetween(bearingAlong(path, atM - 1), bearingAlong(path, atM + 1));
    const turn = degrees > 0 ? ('right' as const) : ('left' as const);
    return Math.abs(degrees) >= TURN_DEGREES ? [{ kind: 'turn' as const, atM, turn }] : [];
  });
  return walkLeg(path.points, turns);
}

function legAlong(fixes: Fix[], kind: TrackKind): Leg {
  if (kind === 'walk') return walkAlong(fixes);
  const leavesAt = fixes[0].time;
  if (kind === 'stand') {
    const stop = plausible(fixes)[10];
    return rideLeg([stop, { lat: stop.lat + 0.0025, lon: stop.lon }], { leavesAt });
  }
  const shape = thinned(plausible(fixes), 60);
  const stops = thinned(shape, 1200);
  return rideLeg(stops, {
    shape: shape.slice(0, shape.indexOf(stops.at(-1)!) + 1),
    leavesAt,
    mode: kind,
    hopSeconds: 120,
  });
}

export async function faultsOfTrack(name: string, kind: TrackKind): Promise<string[]> {
  const all = await readFixes(testDataPath(`traces/${name}`));
  const leg = legAlong(all, kind);
  const exitAt =
    leg.type === 'ride' && kind !== 'stand' ? (leg.calls.at(-1) as unknown as Fix).time : Infinity;
  const faults: string[] = [];
  const heard: CueKind[] = [];
  let state = planned(itineraryOf(leg));
  let stopsLeft = Infinity;
  for (const event of recordedEvents(all.filter(({ time }) => time <= exitAt + LAST_STOP_MS))) {
    const step = guide(state, event);
    state = step.state;
    heard.push(...step.cues.map((cue) => (cue.text.includes('wrong way') ? 'wrongWay' : cue.kind)));
    const { card } = tripView(state);
    if (card.phase !== 'ride') continue;
    if (card.upcoming.length > stopsLeft) faults.push('the stop count went back');
    stopsLeft = card.upcoming.length;
  }

  const count = (kind: CueKind) => heard.filter((each) => each === kind).length;
  faults.push(...NEVER.filter(count));
  if (count('turn') > leg.steps.length)
    faults.push(`${count('turn')} turns of ${leg.steps.length}`);
  if (kind === 'walk' && state.progress.status !== 'arrived') faults.push('never arrived');
  if (leg.type === 'ride' && count('getOff') !== (kind === 'stand' ? 0 : 1)) {
    faults.push(`${count('getOff')} get-off alerts`);
  }
  if (kind === 'stand' && count('board') > 0) faults.push('boarded');
  return faults.map((fault) => `${name} as ${kind}: ${fault}`);
}
