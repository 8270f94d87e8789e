import type { CrossingKind } from '@transit/core/model';
import { IS_GATE, IS_LIFT, IS_STILE, type Door } from '../../streets/data.ts';
import { isOneOf, isSet, type Tags } from './tags.ts';

const BARRED = ['no', 'private', 'restricted', 'military', 'permit', 'delivery', 'emergency'];
const GATES = ['gate', 'wicket_gate', 'sliding_gate', 'kissing_gate', 'turnstile', 'door'];
const VEHICLE_GATES = ['lift_gate', 'swing_gate'];
const WALLS = ['wall', 'fence', 'hedge', 'retaining_wall', 'city_wall', 'guard_rail'];
/** An access tag on these speaks of vehicles: anyone can walk between them. */
const POSTS = ['bollard', 'block', 'cycle_barrier', 'kerb'];
const NOT_WAYS_IN = ['no', 'exit', 'emergency', 'service', 'garage', 'parking'];
const SIGNALS = ['traffic_signals', 'pelican', 'toucan', 'puffin'];

/** The tag for walkers overrides the general one. */
export const isBarred = (tags: Tags): boolean => isOneOf(tags.foot ?? tags.access, BARRED);

export function isShut(tags: Tags): boolean {
  if (!isSet(tags.barrier)) return isSet(tags.entrance) && isBarred(tags);
  if (isOneOf(tags.barrier, POSTS)) return isOneOf(tags.foot, BARRED);
  const isWall = isOneOf(tags.barrier, WALLS) && !tags.foot && !isSet(tags.entrance);
  return isWall || tags.locked === 'yes' || isBarred(tags);
}

export function crossingKindOf(tags: Tags): CrossingKind {
  const values = tags.crossing?.split(';') ?? [];
  const markings = tags['crossing:markings'];
  if (values.some((value) => SIGNALS.includes(value)) || tags['crossing:signals'] === 'yes') {
    return isOneOf(tags['traffic_signals:sound'], ['yes', 'walk']) ? 'audible' : 'signalled';
  }
  if (markings === 'no' || isOneOf(tags.crossing, ['unmarked', 'informal'])) return 'unmarked';
  const isMarked = values.some((value) => ['marked', 'zebra', 'uncontrolled'].includes(value));
  return isMarked || isSet(markings) || tags.crossing_ref === 'zebra' ? 'marked' : 'unknown';
}

export function mappedCrossing(tags: Tags | undefined): CrossingKind | undefined {
  if (!tags || tags.crossing === 'no') return undefined;
  const isCrossing = tags.highway === 'crossing' || tags.crossing !== undefined;
  return isCrossing ? crossingKindOf(tags) : undefined;
}

export function marksOf(tags: Tags): number {
  if (tags.highway === 'elevator') return IS_LIFT;
  if (tags.barrier === 'stile') return IS_STILE;
  return isOneOf(tags.barrier, GATES) ? IS_GATE : 0;
}

/** Whether the graph needs a node here even where no ways meet. */
export const mattersOnFoot = (tags: Tags): boolean =>
  isShut(tags) || marksOf(tags) !== 0 || mappedCrossing(tags) !== undefined;

export function doorOf(tags: Tags): Omit<Door, 'x' | 'y'> | undefined {
  if (isOneOf(tags.entrance, NOT_WAYS_IN)) return undefined;
  if (tags.railway === 'subway_entrance') {
    if (isBarred(tags)) return undefined;
    const hasRef = tags.ref && tags.name?.split(' ').includes(tags.ref);
    const name = [tags.name, !hasRef && tags.ref].filter(Boolean).join(' ') || undefined;
    return { kind: 'station', name, hasSteps: tags.wheelchair === 'no' };
  }
  const isMain = tags.entrance === 'main';
  if (isOneOf(tags.barrier, [...GATES, ...VEHICLE_GATES, 'entrance']) && tags.barrier !== 'door') {
    return { kind: 'gate', isMain };
  }
  const isDoor = tags.entrance !== undefined || tags.building === 'entrance';
  return isDoor ? { kind: 'door', name: tags.ref, isMain } : undefined;
}
