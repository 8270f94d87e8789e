import { turnBetween } from '@transit/core/geo';
import type { Turn } from '@transit/core/model';
import { IS_FORK } from '../data.ts';
import { bearingOf, bendsBetween, gap, rightOf } from '../plane.ts';
import type { Track } from '../track.ts';
import type { Draft } from './draft.ts';

/** A part of the walk that is gone through in one direction, between two vertices of the track. */
interface Run {
  first: number;
  last: number;
  bearing: number;
  isCrossing: boolean;
}

const WOBBLE_M = 2.5;
/** A shorter run is a jog or a rounded corner, with no direction of its own. */
const SHORTEST_RUN_M = 7;
/** Several jogs in a row add up to a direction. */
const LONGEST_JOGS_M = 12;
/** A crossing this near square to the way one is going is straight ahead. */
const AHEAD_DEGREES = 48;
const FORK_DEGREES = 30;
const BEND_DEGREES = 55;
const FORK_NEAR_M = 6;
const SHARP_DEGREES = 135;
const TURNING_BACK_DEGREES = 160;

function runsOf({ line, pieces }: Track): Run[] {
  const runs: Run[] = [];
  function addWalking(start: number, end: number): void {
    let [first, before] = [start, start];
    for (const last of [...bendsBetween(line, start, end, WOBBLE_M), end]) {
      const isLong = gap(line[before], line[last]) >= SHORTEST_RUN_M;
      if (isLong) first = before;
      if (isLong || gap(line[first], line[last]) >= LONGEST_JOGS_M) {
        runs.push({ first, last, bearing: bearingOf(line[first], line[last]), isCrossing: false });
        first = last;
      }
      before = last;
    }
  }
  let start = 0;
  for (const piece of pieces) {
    if (piece.kind !== 'crossing') continue;
    addWalking(start, piece.first);
    runs.push({ first: piece.first, last: piece.last, bearing: piece.bearing, isCrossing: true });
    start = piece.last;
  }
  addWalking(start, line.length - 1);

  runs.forEach((run, i) => {
    if (!run.isCrossing) return;
    const inLine = [runs[i - 1], runs[i + 1]].find(
      (other) => other && Math.abs(turnBetween(other.bearing, run.bearing)) < AHEAD_DEGREES,
    );
    run.bearing = inLine?.bearing ?? run.bearing;
  });
  return runs;
}

function turnOf(degrees: number): Turn {
  const size = Math.abs(degrees);
  if (size < BEND_DEGREES) return degrees < 0 ? 'slightLeft' : 'slightRight';
  if (size < SHARP_DEGREES) return degrees < 0 ? 'left' : 'right';
  return degrees < 0 ? 'sharpLeft' : 'sharpRight';
}

/** The direction that the walk sets off in, and the turns that a person would notice after it. */
export function turnSteps(track: Track): { bearing: number; turns: Draft[] } {
  const { line, metres, nodes } = track;
  const runs = runsOf(track);
  const turns: Draft[] = [];
  for (let i = 1; i < runs.length; i++) {
    const [before, after] = [runs[i - 1], runs[i]];
    let degrees = turnBetween(before.bearing, after.bearing);
    if (Math.abs(degrees) > TURNING_BACK_DEGREES) {
      const rightM = rightOf(line[before.first], line[before.last], line[after.first]);
      if (Math.abs(rightM) > 1) degrees = Math.sign(rightM) * Math.abs(degrees);
    }
    const [fromM, toM] = [metres[before.last], metres[after.first]];
    const isAtFork = nodes.some(
      ({ marks, atM }) => marks & IS_FORK && atM > fromM - FORK_NEAR_M && atM < toM + FORK_NEAR_M,
    );
    const isChoice = isAtFork || before.isCrossing || after.isCrossing;
    if (Math.abs(degrees) < (isChoice ? FORK_DEGREES : BEND_DEGREES)) continue;
    const atM = after.isCrossing || before.isCrossing ? toM : (fromM + toM) / 2;
    turns.push({ kind: 'turn', atM, turn: turnOf(degrees) });
  }
  return { bearing: runs[0]?.bearing ?? bearingOf(line[0], line[line.length - 1]), turns };
}
