import { bearingOf, gap, partWay, rightOf, slantBetween } from '../plane.ts';
import { isRoad, type StreetMap } from '../street-map.ts';
import { pieceAt, roadSideOn, type Track } from '../track.ts';
import type { Draft } from './draft.ts';

type Street = Pick<Draft, 'street' | 'roadSide'>;

const FARTHEST_ROAD_M = 22;
const PARALLEL_DEGREES = 25;
/** A street is named by the start of the stretch, where the rider hears of it. */
const NAMING_LENGTH_M = 60;

function streetAtMetre(map: StreetMap, track: Track, atM: number): Street {
  const piece = pieceAt(track, atM);
  if (piece?.kind !== 'lane') return {};
  const { profile } = piece;
  if (isRoad(profile)) {
    return { street: profile.name, roadSide: roadSideOn(piece.lane, piece.isBackwards) };
  }
  if (profile.name || profile.kind !== 'path') return { street: profile.name };

  let vertex = piece.first;
  while (track.metres[vertex + 1] <= atM) vertex++;
  const [from, to] = [track.line[vertex], track.line[vertex + 1]];
  const spot = partWay(from, to, (atM - track.metres[vertex]) / gap(from, to));
  const beside = map
    .edgesNear(spot, FARTHEST_ROAD_M, (way) => isRoad(way) && way.level === profile.level)
    .filter(({ bearing }) => slantBetween(bearing, bearingOf(from, to)) < PARALLEL_DEGREES)
    // A road that only starts further on is ahead, not beside.
    .filter(({ rightM, awayM }) => Math.abs(rightM) > awayM * 0.8);
  const named = beside.find((road) => road.profile.name);
  if (!named) return {};
  const sides = new Set(beside.map(({ nearest }) => rightOf(from, to, nearest) > 0));
  const roadSide = sides.size > 1 ? undefined : sides.has(true) ? 'right' : 'left';
  return { street: named.profile.name, roadSide };
}

/** The street walked along from `fromM`. An unnamed pavement takes the name of the road beside it. */
export function streetAlong(map: StreetMap, track: Track, fromM: number, toM: number): Street {
  const lengthM = Math.min(toM - fromM, NAMING_LENGTH_M);
  const [early, middle] = [0.25, 0.5].map((at) => streetAtMetre(map, track, fromM + lengthM * at));
  const agree = (a: Street, b: Street) => a.street === b.street && a.roadSide === b.roadSide;
  if (agree(early, middle)) return middle;
  const late = streetAtMetre(map, track, fromM + lengthM * 0.8);
  return agree(late, middle) || agree(late, early) ? late : {};
}
