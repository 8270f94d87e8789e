import { metresBetween, nearestPlace, placesNear, pointAlong } from '../../geo/index.ts';
import type { Leg, WalkLeg } from '../../model/index.ts';
import type { RelativeDirection } from '../../wording/index.ts';
import { directionTo } from '../sensing/heading.ts';
import { candidatesOn, likeliestM, tracked, type Gait } from '../sensing/track.ts';
import type { GuidanceState, Motion, Sample, Track, WalkPhase } from '../state.ts';
import { walkRouteOf } from './walk-route.ts';

const ON_FOOT: Gait = { topSpeed: 5, leapM: 60, mismatchM: 5 };
const AIM_M = 10;

/** A walk in progress. */
export interface Walking {
  leg: WalkLeg;
  phase: WalkPhase;
}

const offRouteLimitM = (sample: Sample): number => Math.max(25, 2 * sample.accuracy);

export function trackedOnWalk(leg: WalkLeg, track: Track, sample: Sample, motion: Motion): Track {
  const { path } = walkRouteOf(leg);
  const candidates = candidatesOn(
    path,
    sample,
    motion.course,
    offRouteLimitM(sample),
    Math.max(5, sample.accuracy),
  );
  return tracked(track, sample, motion, candidates, ON_FOOT);
}

export const isOnWalk = (leg: Leg | undefined, sample: Sample): boolean =>
  leg?.type === 'walk' &&
  placesNear(walkRouteOf(leg).path, sample, offRouteLimitM(sample)).length > 0;

export const remainingWalkM = ({ leg, phase }: Walking): number =>
  walkRouteOf(leg).path.lengthM - likeliestM(phase.track);

/** The nearest point of the path to a rider who has left it. */
export function wayBack(state: GuidanceState, leg: WalkLeg) {
  const { last } = state.progress.motion;
  if (!last) return null;
  const { path } = walkRouteOf(leg);
  const { alongM, offM } = nearestPlace(path, last);
  return { metres: offM, direction: directionTo(state, last, pointAlong(path, alongM)) };
}

/** Which way the path goes on, for the way the rider faces. */
export function wayOn(state: GuidanceState, { leg, phase }: Walking): RelativeDirection | null {
  const { last } = state.progress.motion;
  if (last && phase.offSince !== null) return wayBack(state, leg)?.direction ?? null;
  const { path } = walkRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const aim = pointAlong(path, alongM + AIM_M);
  // A few metres to the side is as likely the fix's error as the rider's, so it must not steer.
  const isAside = last && (phase.track.offM ?? 0) > Math.max(AIM_M, 1.5 * last.accuracy);
  const from = isAside ? last : pointAlong(path, Math.min(alongM, path.lengthM - AIM_M));
  return metresBetween(from, aim) > 0 ? directionTo(state, from, aim) : null;
}
