import { metresBetween, placesNear } from '../../geo/index.ts';
import type { Leg, WalkLeg } from '../../model/index.ts';
import { walkingCourse } from '../sensing/heading.ts';
import { candidatesOn, likeliestM, misfitOf, tracked, type Gait } from '../sensing/track.ts';
import type { GuidanceState, Sample, Track, WalkPhase } from '../state.ts';
import { walkRouteOf } from './walk-route.ts';

const ON_FOOT: Gait = { topSpeed: 5, leapM: 60, mismatchM: 5 };
/** Many walks go to a crossing and come back past their start, but no rider begins on the way back. */
const UNSEEN_DETOUR_M = 15;

/** A walk in progress. */
export interface Walking {
  leg: WalkLeg;
  phase: WalkPhase;
}

const offRouteLimitM = (sample: Sample): number => Math.max(25, 2 * sample.accuracy);

export function trackedOnWalk(
  state: GuidanceState,
  { leg, phase }: Walking,
  sample: Sample,
): Track {
  const { path } = walkRouteOf(leg);
  const candidates = candidatesOn(
    path,
    sample,
    walkingCourse(state),
    offRouteLimitM(sample),
    Math.max(5, sample.accuracy),
  );
  if (!phase.track.matched) {
    const fromStartM = metresBetween(path.points[0]!, sample);
    for (const candidate of candidates) {
      candidate.misfit += misfitOf(Math.max(0, candidate.alongM - fromStartM), UNSEEN_DETOUR_M);
    }
  }
  return tracked(phase.track, sample, state.progress.motion, candidates, ON_FOOT);
}

export const isOnWalk = (leg: Leg | undefined, sample: Sample): boolean =>
  leg?.type === 'walk' &&
  placesNear(walkRouteOf(leg).path, sample, offRouteLimitM(sample)).length > 0;

export const remainingWalkM = ({ leg, phase }: Walking): number =>
  walkRouteOf(leg).path.lengthM - likeliestM(phase.track);
