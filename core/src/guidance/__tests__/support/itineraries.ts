import { encodePath, measuredPath, movedBy, pointAlong } from '../../../geo/index.ts';
import type {
  Call,
  Itinerary,
  Leg,
  Mode,
  Point,
  RideLeg,
  WalkLeg,
  WalkStep,
} from '../../../model/index.ts';
import { SECOND_MS, toIso } from '../../../time/index.ts';
import { plannedGuidance, type GuidanceSettings, type GuidanceState } from '../../index.ts';

export const NOON = Date.parse('2025-10-01T09:00:00Z');

/** Metres east and north of a spot in Sofia. */
export const at = (eastM: number, northM = 0): Point =>
  movedBy({ lat: 42.7, lon: 23.3 }, eastM, northM);

const pathOf = ([first, ...rest]: Point[]) => measuredPath(first!, rest);

export function walkLeg(
  points: Point[],
  steps: (Partial<WalkStep> & { kind: WalkStep['kind']; atM: number })[] = [],
  more: Partial<WalkLeg> = {},
): WalkLeg {
  const path = pathOf(points);
  return {
    type: 'walk',
    lineId: null,
    fromName: 'Home',
    toName: 'Library',
    stopIds: [],
    polyline: encodePath(points),
    steps: steps.map((step) => ({ instruction: '', ...pointAlong(path, step.atM), ...step })),
    departAt: toIso(NOON),
    arriveAt: toIso(NOON + (path.lengthM / 1.2) * SECOND_MS),
    distanceM: path.lengthM,
    ...more,
  };
}

export const STOP_NAMES = [
  'Alder',
  'Birch',
  'Cedar',
  'Dogwood',
  'Elm',
  'Fir',
  'Gorse',
  'Hazel',
  'Ivy',
];

export interface RidePlan extends Partial<RideLeg> {
  /** The road. With none, the line is drawn from stop to stop. */
  shape?: Point[];
  mode?: Mode;
  leavesAt?: number;
  hopSeconds?: number;
  names?: string[];
}

export function callAt(point: Point, name: string, time: number): Call {
  return { ...point, stopId: `test:${name}`, name, scheduledAt: toIso(time), estimatedAt: null };
}

export function rideLeg(stops: Point[], plan: RidePlan = {}): RideLeg {
  const {
    shape = stops,
    mode = 'bus',
    leavesAt = NOON,
    hopSeconds = 60,
    names = STOP_NAMES,
    ...more
  } = plan;
  const calls = stops.map((stop, index) =>
    callAt(stop, names[index] ?? `Stop ${index}`, leavesAt + index * hopSeconds * SECOND_MS),
  );
  const [first, last] = [calls[0]!, calls[calls.length - 1]!];
  return {
    type: 'ride',
    lineId: `test:${mode}`,
    line: { id: `test:${mode}`, shortName: mode === 'metro' ? 'M1' : '94', mode },
    headsign: 'Airport',
    tripId: 'planned',
    calls,
    fromName: first.name,
    toName: last.name,
    stopIds: calls.map(({ stopId }) => stopId),
    polyline: encodePath(shape),
    steps: [],
    departAt: first.scheduledAt,
    arriveAt: last.scheduledAt,
    distanceM: pathOf(shape).lengthM,
    ...more,
  };
}

/** A ride due east along a road, with its stops on the kerb at some metres along it. */
export const eastboundRide = (stopsM: number[], plan: RidePlan = {}): RideLeg =>
  rideLeg(
    stopsM.map((eastM) => at(eastM, -5)),
    { shape: stopsM.map((eastM) => at(eastM)), ...plan },
  );

export const itineraryOf = (...legs: Leg[]): Itinerary => ({
  id: 'test',
  option: 'fastest',
  legs,
  durationMin: 20,
  transfers: 0,
  walkM: 0,
  hasNoPavement: false,
  departAt: legs[0]!.departAt,
  arriveAt: legs[legs.length - 1]!.arriveAt,
  sameAs: null,
});

export const SETTINGS: GuidanceSettings = {
  language: 'en',
  speechLanguage: 'en',
  announceStops: true,
  pace: 'normal',
  avoidSteps: false,
};

export const planned = (
  itinerary: Itinerary,
  settings: Partial<GuidanceSettings> = {},
): GuidanceState => plannedGuidance(itinerary, { ...SETTINGS, ...settings });
