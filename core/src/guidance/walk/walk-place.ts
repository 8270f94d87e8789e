import { metresBetween, placesNear, pointAlong } from '../../geo/index.ts';
import type { Leg, WalkLeg } from '../../model/index.ts';
import { walkingCourse } from '../sensing/heading.ts';
import {
  candidatesOn,
  likeliestM,
  misfitOf,
  surestM,
  tracked,
  type Gait,
} from '../sensing/track.ts';
import type { GuidanceState, Sample, Track, WalkPhase } from '../state.ts';
import {
  JUST_PASSED_M,
  promptFrom,
  walkRouteOf,
  type PlacedStep,
  type Prompt,
} from './walk-route.ts';

const ON_FOOT: Gait = { topSpeed: 5, leapM: 60, mismatchM: 5 };
/** Many walks go to a crossing and come back past their start, but no rider begins on the way back. */
const UNSEEN_DETOUR_M = 15;
const BY_KERB_M = 12;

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

/** `doneM` is a place that the rider is known to have passed, whatever the fix says. */
export function nextPrompt({ leg, phase }: Walking, doneM = -Infinity): Prompt | undefined {
  const route = walkRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const fromM = (marginM: number) => Math.max(alongM - marginM, doneM + 1);
  const prompt = route.prompts.find(({ kind, atM, untilM }) =>
    kind === 'noPavement' ? atM >= alongM : untilM >= fromM(0),
  );
  return prompt && promptFrom(route, prompt, fromM(JUST_PASSED_M));
}

const kerbErrorM = ({ progress }: GuidanceState): number =>
  Math.max(BY_KERB_M, 2.5 * (progress.motion.last?.accuracy ?? 0));

/** The crossings at whose kerb the rider may be. Half the time, one who waits there seems past it. */
export const crossingsBy = (state: GuidanceState, { leg, phase }: Walking): PlacedStep[] =>
  walkRouteOf(leg).steps.filter(
    ({ step, atM }) =>
      step.kind === 'crossing' && Math.abs(atM - likeliestM(phase.track)) <= kerbErrorM(state),
  );

/** Some place that the fixes still allow is before the walk's last kerb, or by it. */
export function mayHaveCrossingLeft(state: GuidanceState, { leg, phase }: Walking): boolean {
  const { path, lastCrossingM } = walkRouteOf(leg);
  const { matched } = phase.track;
  if (lastCrossingM < 0 || !matched) return false;
  const pastM = Math.min(
    surestM(phase.track) - lastCrossingM,
    metresBetween(matched, pointAlong(path, lastCrossingM)),
  );
  return pastM <= kerbErrorM(state);
}
