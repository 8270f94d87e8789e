import type { CrossingKind } from '@transit/core/model';
import { weigh } from './weight.ts';

/** By road rank: the detour that is worth making to avoid an unaided crossing, and its wait. */
const UNAIDED_COST_M = [4, 20, 50, 100, 150, 450, 900];
const UNAIDED_WAIT_SECONDS = [0, 4, 10, 20, 30, 45, 60];
const SIGNAL_WAIT_SECONDS = 30;
/** Added away from junctions, where no parallel traffic tells a blind rider when to go. */
const MID_BLOCK_COST_M = 15;

/** Where an unmapped crossing is made. A path that carries on opposite suggests a real one. */
export type CrossingPlace = 'pathAcross' | 'junction' | 'midBlock';

const PLACE_FACTOR: Record<CrossingPlace, number> = { pathAcross: 0.6, junction: 1, midBlock: 2.5 };

export function crossingWeight(
  rank: number,
  kind: CrossingKind,
  place: CrossingPlace,
  metres: number,
): number {
  const [costM, seconds] = [UNAIDED_COST_M[rank], UNAIDED_WAIT_SECONDS[rank]];
  if (kind === 'audible') return weigh(metres + costM * 0.05, metres, SIGNAL_WAIT_SECONDS);
  if (kind === 'signalled') return weigh(metres + costM * 0.15, metres, SIGNAL_WAIT_SECONDS);
  if (kind === 'marked') return weigh(metres + costM * 0.45, metres, seconds / 2);
  const placeCostM = costM * PLACE_FACTOR[place] + (place === 'midBlock' ? MID_BLOCK_COST_M : 0);
  return weigh(metres + placeCostM, metres, seconds);
}
