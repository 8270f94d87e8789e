import type { WalkFeature } from '@transit/core/model';
import { IS_GATE, IS_LIFT, IS_STILE, sideOfLane } from '../data.ts';
import type { Piece, Track } from '../track.ts';
import type { Draft } from './draft.ts';

/** A landing between flights, or a side street across a stretch, does not end it. */
const SHORTEST_BREAK_M = 12;
const CORNER_SIZE_M = 9;
const SHORTEST_M: Partial<Record<WalkFeature | 'noPavement', number>> = {
  noPavement: 1,
  footbridge: 10,
  noMappedPath: 25,
};
const BACKWARDS: Partial<Record<WalkFeature, WalkFeature>> = {
  stepsUp: 'stepsDown',
  stepsDown: 'stepsUp',
};
const NODE_FEATURES = [
  [IS_GATE, 'gate'],
  [IS_LIFT, 'lift'],
  [IS_STILE, 'steps'],
] as const;

function natureOf(piece: Piece): WalkFeature | 'noPavement' | undefined {
  if (piece.kind === 'unmapped') return 'noMappedPath';
  const { feature, pavements } = piece.profile;
  const isAlongKerb = piece.kind === 'kerb' && piece.toM - piece.fromM > CORNER_SIZE_M;
  if (isAlongKerb && pavements.every((side) => side === 'no')) return 'noPavement';
  if (piece.kind !== 'lane') return undefined;
  if (pavements[sideOfLane(piece.lane)] === 'no') return 'noPavement';
  return (piece.isBackwards && feature && BACKWARDS[feature]) || feature;
}

/** Stretches with no pavement, steps, underpasses, gates and the like. */
export function underfootSteps(track: Track): Draft[] {
  const stretches: { nature: WalkFeature | 'noPavement'; start: Piece; toM: number }[] = [];
  for (const piece of track.pieces) {
    const nature = natureOf(piece);
    if (!nature) continue;
    const last = stretches.at(-1);
    if (last?.nature === nature && piece.fromM - last.toM < SHORTEST_BREAK_M) last.toM = piece.toM;
    else stretches.push({ nature, start: piece, toM: piece.toM });
  }

  const steps = stretches
    .filter(({ nature, start, toM }) => toM - start.fromM >= (SHORTEST_M[nature] ?? 0))
    .map(({ nature, start: { fromM: atM, profile }, toM }): Draft => {
      const lengthM = Math.round(toM - atM);
      if (nature === 'noPavement') return { kind: nature, atM, lengthM, street: profile.name };
      return {
        kind: 'straight',
        atM,
        feature: nature,
        ...(nature === 'noMappedPath' && { lengthM }),
      };
    });
  for (const { marks, atM } of track.nodes) {
    const feature = NODE_FEATURES.find(([mark]) => marks & mark)?.[1];
    const isSaid = (step: Draft) =>
      step.feature === feature && Math.abs(step.atM - atM) < SHORTEST_BREAK_M;
    // A gate at the very end is the doorway, which is named as that.
    const isAtEnd = feature === 'gate' && (atM < 1 || atM > track.lengthM - 1);
    if (feature && !isAtEnd && !steps.some(isSaid)) steps.push({ kind: 'straight', atM, feature });
  }
  return steps;
}
