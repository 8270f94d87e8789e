import { CROSSING_KINDS, CROSSING_MARK_SHIFT, edgeOfLane, type WayProfile } from '../data.ts';
import { bearingOf, gap, headsRightOf, partWay, slantBetween, type Spot } from '../plane.ts';
import { isRoad, isTrack, type Segment, type StreetMap } from '../street-map.ts';
import { pieceAt, type Piece, type Track } from '../track.ts';
import type { Draft } from './draft.ts';

interface Meeting extends Segment {
  atM: number;
  isRightwards: boolean;
}

/** At a shallower angle the two run side by side, and only the drawing has them meet. */
const SHALLOWEST_DEGREES = 20;
/** Stepping over a line and back within this distance is a corner drawn too wide. */
const THERE_AND_BACK_M = 12;
/** Tracks this near a road, or each other, are crossed in one go. */
const ONE_CROSSING_M = 6;
const LONGEST_CROSSING_M = 16;
const RAIL_TO_KERB_M = 2;
const JUNCTION_SIZE_M = 20;

/** Roads that end where the lane does are a junction's arms, whose crossings the graph has. */
function sharesJunction(map: StreetMap, piece: Piece, edge: number, spot: Spot): boolean {
  if (piece.kind !== 'lane') return false;
  const endsOf = (one: number) =>
    map.line(one).filter((_, i, all) => i === 0 || i === all.length - 1);
  const ends = endsOf(edgeOfLane(piece.lane)).filter((end) => gap(end, spot) < JUNCTION_SIZE_M);
  return endsOf(edge).some((end) => ends.some((other) => gap(end, other) === 0));
}

/** The tracks, and the roads with no junction there, that the walk passes over. */
function meetingsOf(map: StreetMap, track: Track): Meeting[] {
  const meetings: Meeting[] = [];
  for (const piece of track.pieces) {
    const { kind, level } = piece.profile;
    if (piece.kind === 'lane' && kind === 'steps') continue;
    const canMeetRoads = piece.kind !== 'crossing';
    const wanted = (way: WayProfile) =>
      way.level === level && (isTrack(way) || (canMeetRoads && isRoad(way)));
    for (let i = piece.first; i < piece.last; i++) {
      const [a, b] = [track.line[i], track.line[i + 1]];
      for (const { edge, profile, from, to, share } of map.segmentsMet(a, b, wanted)) {
        if (slantBetween(bearingOf(a, b), bearingOf(from, to)) < SHALLOWEST_DEGREES) continue;
        if (isRoad(profile) && sharesJunction(map, piece, edge, partWay(a, b, share))) continue;
        const atM = track.metres[i] + share * gap(a, b);
        const isRightwards = headsRightOf(from, to, a, b);
        // Judged by the earlier segment: the two tracks of a loop are one edge, drawn both ways.
        const undone = meetings.findIndex(
          (one) =>
            one.edge === edge &&
            one.isRightwards !== headsRightOf(one.from, one.to, a, b) &&
            atM - one.atM < THERE_AND_BACK_M,
        );
        if (undone >= 0) meetings.splice(undone, 1);
        else meetings.push({ edge, profile, from, to, atM, isRightwards });
      }
    }
  }
  return meetings;
}

/** Every road and track that is crossed, each placed at its near edge. */
export function crossingSteps(map: StreetMap, track: Track, turns: Draft[]): Draft[] {
  const found: { step: Draft; toM: number; isRoad: boolean }[] = [];
  const at = (atM: number) => {
    const awayM = ({ step, toM }: (typeof found)[0]) =>
      atM < step.atM - RAIL_TO_KERB_M || atM > step.atM + LONGEST_CROSSING_M
        ? Infinity
        : Math.max(step.atM - atM, atM - toM);
    return found
      .filter((one) => awayM(one) < ONE_CROSSING_M)
      .sort((a, b) => awayM(a) - awayM(b))
      .at(0);
  };
  const add = (fromM: number, toM: number, isOfRoad: boolean, facts: Partial<Draft>) => {
    const step: Draft = {
      kind: 'crossing',
      atM: Math.max(0, fromM),
      crossing: 'unknown',
      ...facts,
    };
    found.push({ step, toM, isRoad: isOfRoad });
  };

  for (const piece of track.pieces) {
    if (piece.kind !== 'crossing') continue;
    add(piece.fromM, piece.toM, true, { street: piece.profile.name, crossing: piece.crossing });
  }

  // Going round the end of a road, which may carry on behind a barrier or off the map.
  track.pieces.forEach((piece, i) => {
    const before = track.pieces[i - 1];
    if (
      piece.kind !== 'lane' ||
      before?.kind !== 'lane' ||
      edgeOfLane(before.lane) !== edgeOfLane(piece.lane) ||
      before.lane === piece.lane
    )
      return;
    const { halfWidthM, name } = piece.profile;
    add(piece.fromM - halfWidthM, piece.fromM + halfWidthM, true, { street: name });
  });

  for (const { profile, atM } of meetingsOf(map, track)) {
    // After a turn it is another crossing, however near the last.
    const near = at(atM);
    const isAfterTurn =
      near && turns.some((turn) => turn.atM > near.step.atM + 1 && turn.atM <= atM - 1);
    const same = isAfterTurn ? undefined : near;
    const crossing = pieceAt(track, atM)?.profile.crossing ?? 'unknown';
    if (isRoad(profile)) {
      const { halfWidthM, name } = profile;
      if (same?.isRoad && same.step.street === name) continue;
      add(atM - halfWidthM, atM + halfWidthM, true, { street: name, crossing });
    } else if (same && !(same.isRoad && profile.kind === 'rail')) {
      same.step.tracks ??= same.isRoad ? 'roadAndTram' : 'tram';
      same.toM = Math.max(same.toM, atM);
    } else {
      const tracks = profile.kind === 'rail' ? 'rail' : 'tram';
      add(atM - RAIL_TO_KERB_M, atM, false, { tracks, crossing });
    }
  }

  // Crossings mapped on cycleways, driveways and tracks, which have no corners in the graph.
  for (const { marks, atM } of track.nodes) {
    const crossing = CROSSING_KINDS[(marks >> CROSSING_MARK_SHIFT) - 1];
    if (!crossing) continue;
    const same = at(atM);
    if (!same || (same.isRoad && !same.step.tracks)) add(atM, atM, false, { crossing });
    else if (!same.isRoad && same.step.crossing === 'unknown') same.step.crossing = crossing;
  }
  return found.map(({ step }) => step);
}
