import { bearingAlong, metresBetween, placesNear, type MeasuredPath } from '../../geo/index.ts';
import type { Motion, Sample, Track } from '../state.ts';
import { secondsBetween } from './motion.ts';

// A path can pass one spot twice, so a fix alone does not say how far along it the rider is.
// A few guesses are kept, each costed by how well it has explained the fixes so far.

/** A place on the path that a fix may stand for. `misfit` is 0 for a perfect match. */
export interface Candidate {
  alongM: number;
  offM: number;
  misfit: number;
}

export interface Gait {
  topSpeed: number;
  /** How far a guess may leap beyond what the time allows. */
  leapM: number;
  /** The mismatch between ground covered and progress made that costs one unit. */
  mismatchM: number;
}

export const NO_TRACK: Track = { guesses: [], matched: null, offM: null };

export const trackAtStart = ({ lat, lon, time }: Sample): Track => ({
  guesses: [{ alongM: 0, cost: 0 }],
  matched: { lat, lon, time },
  offM: 0,
});

const MAX_GUESSES = 4;
const MAX_MISFIT = 4;
/** A guess this close in cost to the best is not ruled out. */
const DOUBT = 3;
const SAME_PLACE_M = 5;
const LONG_GAP_SECONDS = 20;

export const misfitOf = (offM: number, spreadM: number): number =>
  Math.min(MAX_MISFIT, 0.5 * (offM / spreadM) ** 2);

/** The places of a path near a fix. Where the path doubles back, the course tells its two ways apart. */
export function candidatesOn(
  path: MeasuredPath,
  sample: Sample,
  course: number | null,
  withinM: number,
  spreadM: number,
): Candidate[] {
  return placesNear(path, sample, withinM).map(({ alongM, offM }) => {
    const radians = course === null ? 0 : ((course - bearingAlong(path, alongM)) * Math.PI) / 180;
    return { alongM, offM, misfit: misfitOf(offM, spreadM) + 1 - Math.cos(radians) };
  });
}

/** How far from the last guess the rider can be by now. */
export function reachM({ matched }: Track, sample: Sample, gait: Gait): number {
  if (!matched) return Infinity;
  const byTimeM = gait.topSpeed * secondsBetween(matched, sample);
  return Math.max(byTimeM, 2 * metresBetween(matched, sample)) + gait.leapM;
}

export function tracked(
  track: Track,
  sample: Sample,
  { speed }: Motion,
  candidates: readonly Candidate[],
  gait: Gait,
): Track {
  const { matched, guesses } = track;
  const seconds = matched ? secondsBetween(matched, sample) : 0;
  const movedM = matched ? metresBetween(matched, sample) : 0;
  const limitM = reachM(track, sample, gait);
  const scaleM = gait.mismatchM + 0.5 * movedM + 0.05 * gait.topSpeed * seconds;
  // Errors drift slowly, so a hundred fixes in one spot are hardly more evidence than one.
  const weight = matched ? Math.min(1, 0.02 + ((speed ?? 0) * seconds) / (3 * gait.mismatchM)) : 1;

  const costOfStep = (stepM: number) => {
    // In a gap the rider can go far along a loop and come out nearby, but hardly back along one.
    if (stepM > limitM || -stepM > 1.5 * movedM + gait.leapM / 2) return Infinity;
    const leapM = Math.max(0, Math.abs(stepM) - movedM);
    return (leapM + 0.3 * Math.max(0, movedM - stepM) + 0.5 * Math.max(0, -stepM)) / scaleM;
  };
  const costed = candidates
    .map(({ alongM, offM, misfit }) => {
      // With no history, an earlier place is a little likelier, and is the safer mistake.
      let cost = guesses.length === 0 ? Math.min(DOUBT / 2, alongM / (10 * scaleM)) : Infinity;
      for (const guess of guesses) {
        cost = Math.min(cost, guess.cost + costOfStep(alongM - guess.alongM));
      }
      return { alongM, offM, cost: cost + weight * misfit };
    })
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost);

  const best = costed[0];
  if (!best) return { ...track, offM: null };
  const kept: Track['guesses'] = [];
  for (const { alongM, cost } of costed) {
    const isNew = kept.every((guess) => Math.abs(guess.alongM - alongM) > SAME_PLACE_M);
    if (isNew && kept.length < MAX_GUESSES) kept.push({ alongM, cost: cost - best.cost });
  }
  const { lat, lon, time } = sample;
  return {
    guesses: kept,
    matched: { lat, lon, time },
    offM: Math.min(...costed.map(({ offM }) => offM)),
  };
}

export const likeliestM = ({ guesses }: Track): number => guesses[0]?.alongM ?? 0;

/** The least progress among the guesses still in the running. */
export const surestM = (track: Track): number =>
  track.guesses.reduce(
    (least, { alongM, cost }) => (cost <= DOUBT ? Math.min(least, alongM) : least),
    likeliestM(track),
  );

/** The most progress among the guesses still in the running. */
export const boldestM = (track: Track): number =>
  track.guesses.reduce(
    (most, { alongM, cost }) => (cost <= DOUBT ? Math.max(most, alongM) : most),
    likeliestM(track),
  );

/** Rules out the guesses beyond a place, unless that leaves none. */
export function notBeyond(track: Track, limitM: number): Track {
  const kept = track.guesses.filter(({ alongM }) => alongM <= limitM);
  const bestCost = kept[0]?.cost;
  if (bestCost === undefined) return track;
  return { ...track, guesses: kept.map(({ alongM, cost }) => ({ alongM, cost: cost - bestCost })) };
}

/** When the fixes left the path. One stray fix on each side of a long gap is not a long absence. */
export function offSinceAfter(
  { track, offSince }: { track: Track; offSince: number | null },
  { outage }: Motion,
  sample: Sample,
): number | null {
  if (track.offM !== null) return null;
  const isAfterLongGap = outage?.endedAt === sample.time && outage.seconds > LONG_GAP_SECONDS;
  return isAfterLongGap ? sample.time : (offSince ?? sample.time);
}
