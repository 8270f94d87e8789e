import {
  bearingAlong,
  bearingBetween,
  decodePath,
  intervalAt,
  measuredPath,
  metresBetween,
  placesInOrder,
  type MeasuredPath,
} from '../../geo/index.ts';
import type { Point, RideLeg } from '../../model/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import { boardingCall, exitCall, oncePerLeg } from '../legs.ts';
import {
  candidatesOn,
  likeliestM,
  misfitOf,
  reachM,
  tracked,
  type Candidate,
  type Gait,
} from '../sensing/track.ts';
import type { Motion, Sample, Track } from '../state.ts';

export const OFF_LINE_M = 100;
/** A shape that misses a call by more than this belongs to some other trip. */
const SHAPE_MISS_M = 200;
const ON_CALL_M = 3;
/** Timetables rounded to the minute hold hops that take no time. */
const FASTEST_HOP_SPEED = 25;
const IN_VEHICLE: Gait = { topSpeed: 30, leapM: 200, mismatchM: 10 };

export interface RideRoute {
  path: MeasuredPath;
  /** For each call, its metres along the path and its running time from the boarding stop. */
  callM: number[];
  runMs: number[];
  /** For each hop: it is drawn straight from stop to stop, so the real road is unknown. */
  isChord: boolean[];
  /** Some hop is not, so the others are more likely straight roads than unknown ones. */
  hasShape: boolean;
  exitM: number;
  /** The way that the vehicle goes on after the rider's stop. */
  onwardBearing: number;
}

function pathThroughCalls(ride: RideLeg): { path: MeasuredPath; callM: number[] } {
  const [first, ...rest] = decodePath(ride.polyline);
  if (first) {
    const path = measuredPath(first, rest);
    const places = placesInOrder(path, ride.calls);
    if (places.every(({ offM }) => offM <= SHAPE_MISS_M)) {
      return { path, callM: places.map(({ alongM }) => alongM) };
    }
  }
  let alongM = 0;
  const callM = ride.calls.map(
    (call, index) => (alongM += metresBetween(ride.calls[index - 1] ?? call, call)),
  );
  return { path: measuredPath(boardingCall(ride), ride.calls), callM };
}

export const rideRouteOf = oncePerLeg((ride: RideLeg): RideRoute => {
  const { path, callM } = pathThroughCalls(ride);
  const { calls } = ride;
  const departsAt = Date.parse(boardingCall(ride).scheduledAt);
  const runMs = [0];
  const isChord: boolean[] = [];
  for (let hop = 0; hop < calls.length - 1; hop++) {
    const [fromM, toM] = [callM[hop]!, callM[hop + 1]!];
    const leastMs = runMs[hop]! + Math.max(1, (toM - fromM) / FASTEST_HOP_SPEED) * SECOND_MS;
    runMs.push(Math.max(leastMs, Date.parse(calls[hop + 1]!.scheduledAt) - departsAt));
    const segment = intervalAt(path.atM, (fromM + toM) / 2);
    isChord.push(
      metresBetween(path.points[segment]!, calls[hop]!) <= ON_CALL_M &&
        metresBetween(path.points[segment + 1]!, calls[hop + 1]!) <= ON_CALL_M,
    );
  }
  const exitM = callM[callM.length - 1]!;
  const onwardBearing = ride.callBeyond
    ? bearingBetween(exitCall(ride), ride.callBeyond)
    : bearingAlong(path, exitM - 10);
  return { path, callM, runMs, isChord, hasShape: isChord.includes(false), exitM, onwardBearing };
});

/** How far a point is from the straight line through two others, at any place along it. */
export function sidewaysM(from: Point, to: Point, point: Point): number {
  const angle = ((bearingBetween(from, point) - bearingBetween(from, to)) * Math.PI) / 180;
  return metresBetween(from, point) * Math.abs(Math.sin(angle));
}

/** With no road to measure along, progress is how much nearer the next stop is than the last. */
function chordCandidate(ride: RideLeg, hop: number, sample: Sample): Candidate | null {
  const { callM, hasShape } = rideRouteOf(ride);
  const [from, to] = [ride.calls[hop]!, ride.calls[hop + 1]!];
  const lengthM = callM[hop + 1]! - callM[hop]!;
  const [fromM, toM] = [metresBetween(from, sample), metresBetween(sample, to)];
  const detourM = Math.max(0, (fromM + toM - lengthM) / 2);
  if (detourM > Math.max(2 * OFF_LINE_M, 1.5 * lengthM)) return null;
  const offM = Math.max(fromM, toM) > lengthM ? Math.min(fromM, toM) : sidewaysM(from, to, sample);
  return {
    alongM: callM[hop]! + (lengthM * fromM) / (fromM + toM || 1),
    offM,
    misfit: hasShape ? misfitOf(offM, 10 + sample.accuracy) : misfitOf(detourM, 20 + 0.3 * lengthM),
  };
}

export function trackedOnRide(
  ride: RideLeg,
  track: Track,
  sample: Sample,
  motion: Motion,
  leftCall = 0,
): Track {
  const { path, callM, isChord } = rideRouteOf(ride);
  const withinM = OFF_LINE_M + sample.accuracy / 2;
  // At walking pace the course may be the rider's own, who has stepped off.
  const course = motion.fastSince === null ? null : motion.course;
  const candidates = candidatesOn(path, sample, course, withinM, 10 + sample.accuracy).filter(
    ({ alongM }) => !isChord[intervalAt(callM, alongM)],
  );

  const reach = reachM(track, sample, IN_VEHICLE);
  const alongM = likeliestM(track);
  const furthestM = Math.max(alongM, ...track.guesses.map((guess) => guess.alongM));
  const lastHop = intervalAt(callM, furthestM + reach);
  for (let hop = intervalAt(callM, alongM - reach); hop <= lastHop; hop++) {
    const candidate = isChord[hop] && chordCandidate(ride, hop, sample);
    // A hop already done is a candidate only for a vehicle that is plainly back on it.
    if (candidate && (hop >= leftCall || candidate.offM <= OFF_LINE_M / 2))
      candidates.push(candidate);
  }
  return tracked(track, sample, motion, candidates, IN_VEHICLE);
}

/** Metres to go to a call, along the road where it is known. */
export function metresToCall(ride: RideLeg, call: number, alongM: number, position: Point): number {
  const { callM, isChord } = rideRouteOf(ride);
  const straightM = metresBetween(position, ride.calls[call]!);
  const alongRoadM = callM[call]! - alongM;
  if (alongRoadM <= 0) return 0;
  return isChord[call - 1] && alongM >= callM[call - 1]! ? straightM : alongRoadM;
}
