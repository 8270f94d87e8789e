import { turnBetween } from '@transit/core/geo';
import type { StreetSide } from '@transit/core/model';
import { bearingOf, gap, spotAlong } from './plane.ts';
import type { StopLink } from './stop-links.ts';
import type { Track } from './track.ts';

const APPROACH_M = 15;
const SHORTEST_APPROACH_M = 6;
const ALONG_STREET_DEGREES = 40;

/** A stop has a side only for a rider who comes up to it along its street. */
export function sideOnApproach(track: Track, { rightWhenHeading }: StopLink): StreetSide {
  const lastLane = track.pieces.findLast(({ kind }) => kind === 'lane');
  if (rightWhenHeading === undefined || !lastLane) return 'unknown';
  const [from, to] = [spotAlong(track.line, lastLane.toM - APPROACH_M), track.line[lastLane.last]];
  if (gap(from, to) < SHORTEST_APPROACH_M) return 'unknown';
  const degrees = Math.abs(turnBetween(rightWhenHeading, bearingOf(from, to)));
  if (degrees < ALONG_STREET_DEGREES) return 'right';
  return degrees > 180 - ALONG_STREET_DEGREES ? 'left' : 'unknown';
}
