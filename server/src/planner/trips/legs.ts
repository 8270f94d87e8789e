import type { Language, Leg, WalkLeg } from '@transit/core/model';
import { MINUTE_MS, SECOND_MS, toIso } from '@transit/core/time';
import type { Walk } from '../../streets/index.ts';
import type { Ride } from '../../timetable/index.ts';
import { BOARDING_MARGIN_SECONDS } from '../limits.ts';
import type { Wishes } from '../search/router.ts';
import type { PlannerParts } from '../types.ts';
import { spotAtStop, type Ends, type Spot } from './ends.ts';

/** A request with its defaults filled in and its ends found. */
export interface TripAsked extends Ends, Wishes {
  lang: Language;
}

/** A walk that has no times yet. */
interface Stretch {
  from: Spot;
  to: Spot;
  walk: Walk;
}

const durationMsOf = ({ walk }: Stretch) => walk.seconds * SECOND_MS;
const minuteBefore = (ms: number) => Math.floor(ms / MINUTE_MS) * MINUTE_MS;
const minuteAfter = (ms: number) => Math.ceil(ms / MINUTE_MS) * MINUTE_MS;

export function walkLegOf(
  stretch: Stretch,
  departMs: number,
  arriveMs = departMs + durationMsOf(stretch),
): WalkLeg {
  const { from, to } = stretch;
  const { seconds: _, ...way } = stretch.walk;
  return {
    type: 'walk',
    lineId: null,
    fromName: from.name,
    toName: to.name,
    stopIds: [from, to].flatMap(({ stop }) => (stop ? [stop.id] : [])),
    departAt: toIso(departMs),
    arriveAt: toIso(arriveMs),
    ...way,
  };
}

/** Gives the function that makes a route's legs. Walks that the options share are made once. */
export function legMaker(parts: PlannerParts, asked: TripAsked): (rides: Ride[]) => Leg[] {
  const { timetable, streets } = parts;
  const { askedMs, arriveBy, lang } = asked;
  const walks = new Map<string, Walk>();

  function stretchBetween(from: Spot, to: Spot): Stretch | undefined {
    if (from.stop && from.stop.index === to.stop?.index) return undefined;
    const key = `${from.stop?.index} ${to.stop?.index}`;
    const walk = walks.get(key) ?? streets.walk(from.place, to.place, asked);
    walks.set(key, walk);
    return { from, to, walk };
  }

  function spotAt({ trip }: Ride, position: number): Spot {
    const { callStop, patternCallStart, tripPattern } = timetable.data;
    return spotAtStop(parts, callStop[patternCallStart[tripPattern[trip]] + position], lang);
  }

  // The trip starts and ends on whole minutes, but never on the wrong side of the time asked.
  const startBy = (ms: number) => Math.max(minuteBefore(ms), arriveBy ? -Infinity : askedMs);
  const endFrom = (ms: number) => Math.min(minuteAfter(ms), arriveBy ? askedMs : Infinity);

  function onFoot(): Leg[] {
    const stretch = stretchBetween(asked.from, asked.to)!;
    const departMs = arriveBy ? startBy(askedMs - durationMsOf(stretch)) : askedMs;
    return [walkLegOf(stretch, departMs, endFrom(departMs + durationMsOf(stretch)))];
  }

  function firstWalk(stretch: Stretch, boardMs: number): WalkLeg {
    const durationMs = durationMsOf(stretch);
    const leadMs = durationMs && durationMs + BOARDING_MARGIN_SECONDS * SECOND_MS;
    return walkLegOf(stretch, leadMs ? startBy(boardMs - leadMs) : boardMs);
  }

  function lastWalk(stretch: Stretch, alightMs: number): WalkLeg {
    const durationMs = durationMsOf(stretch);
    return walkLegOf(stretch, alightMs, durationMs ? endFrom(alightMs + durationMs) : alightMs);
  }

  return (rides) => {
    if (!rides.length) return onFoot();
    const legs: Leg[] = [];
    let here = asked.from;
    let alightMs: number | undefined;
    for (const ride of rides) {
      const leg = timetable.rideLeg(ride, lang);
      const stretch = stretchBetween(here, spotAt(ride, ride.boardPosition));
      if (stretch && alightMs !== undefined) legs.push(walkLegOf(stretch, alightMs));
      else if (stretch) legs.push(firstWalk(stretch, Date.parse(leg.departAt)));
      legs.push(leg);
      here = spotAt(ride, ride.alightPosition);
      alightMs = Date.parse(leg.arriveAt);
    }
    const stretch = stretchBetween(here, asked.to);
    return stretch ? [...legs, lastWalk(stretch, alightMs!)] : legs;
  };
}
