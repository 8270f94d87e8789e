import { encodePath, metresBetween } from '@transit/core/geo';
import type { Language, WalkStep } from '@transit/core/model';
import { nameIn, onwardText, settingOffText, walkStepText } from '@transit/core/wording';
import { pointOf, spotAlong, type Origin } from '../plane.ts';
import type { StreetMap } from '../street-map.ts';
import type { Track } from '../track.ts';
import { crossingSteps } from './crossings.ts';
import type { Draft } from './draft.ts';
import { streetAlong } from './street-names.ts';
import { turnSteps } from './turns.ts';
import { underfootSteps } from './underfoot.ts';

const POLYLINE_DECIMALS = 5;
/** At one spot a rider turns first, and only then meets what is ahead. */
const ORDER: Record<WalkStep['kind'], number> = {
  turn: 0,
  straight: 1,
  noPavement: 2,
  crossing: 3,
};
const SAME_SPOT_M = 4;
const SHORTEST_NAMED_M = 6;
const SHORTEST_ONWARD_M = 15;
const SHORTEST_NEW_STREET_M = 30;

function inOrder(turns: Draft[], others: Draft[]): Draft[] {
  const steps = [...turns, ...others].sort(
    (a, b) => a.atM - b.atM || ORDER[a.kind] - ORDER[b.kind],
  );
  // A turn into a flight of steps is found a little past their start.
  for (let i = 1; i < steps.length; i++) {
    const [before, step] = [steps[i - 1], steps[i]];
    const isUnderfoot = before.kind === 'noPavement' || before.feature !== undefined;
    if (step.kind === 'turn' && isUnderfoot && step.atM - before.atM < SAME_SPOT_M) {
      [steps[i - 1], steps[i]] = [{ ...step, atM: before.atM }, before];
    }
  }
  return steps;
}

/** Names the street after the start and each turn, and says where it changes with no turn. */
function withStreets(map: StreetMap, track: Track, drafts: Draft[]): Draft[] {
  const steps: Draft[] = [];
  let street: string | undefined;
  drafts.forEach((draft, i) => {
    const next = drafts.find(({ kind }, j) => j > i && (kind === 'turn' || kind === 'crossing'));
    const untilM = next?.atM ?? track.lengthM;
    if (i === 0 || draft.kind === 'turn') {
      const isLong = untilM - draft.atM >= SHORTEST_NAMED_M;
      Object.assign(draft, isLong && streetAlong(map, track, draft.atM, untilM));
      street = draft.street;
    }
    steps.push(draft);
    const endM = drafts[i + 1]?.atM ?? track.lengthM;
    track.pieces.forEach((piece, p) => {
      const { fromM, profile } = piece;
      if (piece.kind !== 'lane' || fromM <= draft.atM || fromM >= endM) return;
      const mayChange = profile.name
        ? profile.name !== street
        : track.pieces[p - 1].kind === 'crossing';
      if (!mayChange || untilM - fromM < SHORTEST_NEW_STREET_M) return;
      const along = streetAlong(map, track, fromM, untilM);
      if (!along.street || along.street === street) return;
      street = along.street;
      steps.push({ kind: 'straight', atM: fromM, ...along });
    });
  });
  return steps;
}

/** The track as a polyline, and what a rider meets along it. */
export function describeTrack(
  map: StreetMap,
  origin: Origin,
  track: Track,
  lang: Language,
): { polyline: string; steps: WalkStep[] } {
  const { bearing, turns } = turnSteps(track);
  const events = inOrder(turns, [...crossingSteps(map, track, turns), ...underfootSteps(track)]);
  const drafts = withStreets(map, track, [{ kind: 'straight', atM: 0 }, ...events]);

  // Encoding moves each vertex a little, and `atM` has to hold on the line as it is decoded.
  const points = track.line.map((spot) => pointOf(origin, spot, POLYLINE_DECIMALS));
  if (points.length === 1) points.push(points[0]);
  let [vertex, vertexM] = [0, 0];
  const decodedM = (atM: number) => {
    const segmentM = () => metresBetween(points[vertex], points[vertex + 1]);
    for (; vertex < points.length - 2 && track.metres[vertex + 1] <= atM; vertex++) {
      vertexM += segmentM();
    }
    return Math.round((vertexM + Math.min(segmentM(), atM - track.metres[vertex])) * 10) / 10;
  };

  const steps = drafts.map((draft, i): WalkStep => {
    const facts = { ...draft, street: draft.street && nameIn(draft.street, lang) };
    const onwardM = (drafts[i + 1]?.atM ?? track.lengthM) - draft.atM;
    const text = i === 0 ? settingOffText(facts, bearing, lang) : walkStepText(facts, lang);
    const saysOnward = onwardM >= SHORTEST_ONWARD_M && draft.lengthM === undefined;
    return Object.assign(facts, pointOf(origin, spotAlong(track.line, draft.atM)), {
      atM: decodedM(draft.atM),
      instruction: saysOnward ? `${text} ${onwardText(onwardM, lang)}` : text,
    });
  });
  return { polyline: encodePath(points), steps };
}
