import type { Chance } from '../../chance/index.ts';
import { movedBy } from '../../geo/index.ts';
import type { Fix, GuidanceEvent } from '../events.ts';
import type { Moment } from './true-trip.ts';

/** How a phone's location goes wrong. Rates are chances in each second. */
export interface Reception {
  /** The spread of an error that wanders, on each axis, and how long it takes to change. */
  driftM: number;
  driftSeconds: number;
  /** The spread of an error that is new at each fix. */
  jitterM: number;
  /** The accuracy claimed, as a share of the honest figure. Null claims none. */
  claimedAccuracy: number | null;
  /** Null reports real speeds and courses. Otherwise the value that stands for unknown. */
  unknownAs: { value: number | null; share: number } | null;
  secondsPerFix: number;
  gaps: { rate: number; maxSeconds: number };
  /** Fixes held back, then delivered together, shuffled and with repeats. */
  batches: { rate: number; maxSeconds: number };
  /** Fixes displaced all at once, with no warning in their accuracy. */
  jumps: { rate: number; maxSeconds: number; maxM: number };
}

export const PERFECT_RECEPTION: Reception = {
  driftM: 0,
  driftSeconds: 30,
  jitterM: 0,
  claimedAccuracy: 1,
  unknownAs: null,
  secondsPerFix: 1,
  gaps: { rate: 0, maxSeconds: 0 },
  batches: { rate: 0, maxSeconds: 0 },
  jumps: { rate: 0, maxSeconds: 0, maxM: 0 },
};

/** Phones state the radius that holds 68% of fixes, which is 1.5 times the spread on one axis. */
const ACCURACY_PER_SPREAD = 1.5;
const BEST_ACCURACY_M = 4;

const bellCurve = (chance: Chance) =>
  Math.sqrt(-2 * Math.log(1 - chance.next())) * Math.cos(2 * Math.PI * chance.next());

/** Call it each second: it says how many seconds of an episode are left, or 0 between episodes. */
function episodes({ rate, maxSeconds }: Reception['gaps'], chance: Chance): () => number {
  let left = 0;
  return () => {
    left = left > 0 ? left - 1 : chance.next() < rate ? Math.ceil(chance.next() * maxSeconds) : 0;
    return left;
  };
}

function readings(
  moment: Moment,
  reception: Reception,
  chance: Chance,
): Omit<Fix, 'time' | 'lat' | 'lon'> {
  const { driftM, jitterM, claimedAccuracy, unknownAs } = reception;
  const spreadM = Math.hypot(driftM, jitterM);
  const honestM = ACCURACY_PER_SPREAD * spreadM * chance.between(0.8, 1.25);
  const accuracy = claimedAccuracy && Math.max(BEST_ACCURACY_M, claimedAccuracy * honestM);
  if (unknownAs && chance.next() < unknownAs.share) {
    return { accuracy, speed: unknownAs.value, course: unknownAs.value };
  }
  const speedError = Math.min(0.3, spreadM / 30);
  const courseError = Math.min(180, (speedError * 90) / Math.max(0.1, moment.speed));
  return {
    accuracy,
    speed: Math.max(0, moment.speed + speedError * bellCurve(chance)),
    course: (moment.course + courseError * bellCurve(chance) + 1440) % 360,
  };
}

/** One event a second: the fixes that the phone delivers then, or a tick. */
export function received(moments: Moment[], reception: Reception, chance: Chance): GuidanceEvent[] {
  const { driftM, driftSeconds, jitterM, jumps } = reception;
  const memory = Math.exp(-1 / driftSeconds);
  const wander = (metres: number) =>
    memory * metres + Math.sqrt(1 - memory ** 2) * driftM * bellCurve(chance);
  const gapLeft = episodes(reception.gaps, chance);
  const batchLeft = episodes(reception.batches, chance);
  const jumpLeft = episodes(jumps, chance);
  let drift = { east: driftM * bellCurve(chance), north: driftM * bellCurve(chance) };
  let jump: typeof drift | null = null;
  let held: Fix[] = [];

  return moments.map((moment, second): GuidanceEvent => {
    drift = { east: wander(drift.east), north: wander(drift.north) };
    const leap = () => chance.between(-jumps.maxM, jumps.maxM);
    jump = jumpLeft() > 0 ? (jump ?? { east: leap(), north: leap() }) : null;
    if (gapLeft() === 0 && !moment.isUnderground && second % reception.secondsPerFix === 0) {
      const place = movedBy(
        moment,
        drift.east + (jump?.east ?? 0) + jitterM * bellCurve(chance),
        drift.north + (jump?.north ?? 0) + jitterM * bellCurve(chance),
      );
      held.push({ time: moment.time, ...place, ...readings(moment, reception, chance) });
    }
    if (batchLeft() > 0 || held.length === 0) return { type: 'tick', at: moment.time };
    const fixes = held.length > 1 ? [chance.pick(held), ...held.reverse()] : held;
    held = [];
    return { type: 'fixes', fixes, at: moment.time };
  });
}
