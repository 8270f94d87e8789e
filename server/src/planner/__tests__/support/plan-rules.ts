import { decodePath, metresBetween } from '@transit/core/geo';
import {
  itinerarySchema,
  WALKING_SPEED,
  type Call,
  type Itinerary,
  type Leg,
  type RideLeg,
} from '@transit/core/model';
import { MINUTE_MS, SECOND_MS } from '@transit/core/time';
import type { TimedRequest } from './reference.ts';

// These rules read only what a rider is shown, and share nothing with the search.

const SAME_SPOT_M = 100;
const DETOUR_M = 400;
const LARGEST_GAP_M = 150;

const ms = Date.parse;
const ridesIn = ({ legs }: Itinerary) => legs.filter((leg) => leg.type === 'ride');
const timeAt = (call: Call) => ms(call.estimatedAt ?? call.scheduledAt);
const named = ({ line }: RideLeg) => `${line?.mode} ${line?.shortName}`;

function gapsBetween(leg: Leg, next: Leg): string[] {
  const isChange = leg.type === 'walk' || next.type === 'ride';
  const spareMs = ms(next.departAt) - ms(leg.arriveAt);
  const gapM = metresBetween(decodePath(leg.polyline).at(-1)!, decodePath(next.polyline)[0]);
  const isUnderground = [leg, next].some(
    (each) => each.type === 'ride' && each.line?.mode === 'metro',
  );
  return [
    spareMs < 0 && 'a leg starts before the one before it ends',
    !isChange && spareMs > 0 && 'a walk does not start when its ride ends',
    leg.type === 'walk' && next.type === 'walk' && 'two walks in a row',
    leg.stopIds.at(-1) !== next.stopIds[0] && 'legs do not meet at one stop',
    leg.toName !== next.fromName && 'legs name their meeting place differently',
    gapM > LARGEST_GAP_M && !isUnderground && `legs are ${Math.round(gapM)} m apart`,
  ].filter((flaw) => flaw !== false);
}

/** Ways in which an option contradicts itself or the request. */
export function inconsistencies(option: Itinerary, request: TimedRequest): string[] {
  const { legs } = option;
  const walks = legs.filter((leg) => leg.type === 'walk');
  const rides = ridesIn(option);
  const askedMs = ms(request.time);
  const spanMs = request.arriveBy ? askedMs - ms(option.departAt) : ms(option.arriveAt) - askedMs;
  const waitMin = spanMs / MINUTE_MS - option.durationMin;
  const speed = WALKING_SPEED[request.pace ?? 'normal'];
  const isRushed = ({ departAt, arriveAt, distanceM }: Leg) =>
    ms(arriveAt) - ms(departAt) < Math.floor(distanceM / speed) * SECOND_MS;
  const isTight = (ride: RideLeg) => {
    const before = legs[legs.indexOf(ride) - 1];
    return ms(ride.departAt) - ms(before.arriveAt) < MINUTE_MS;
  };
  return [
    !itinerarySchema.safeParse(option).success && 'does not fit the schema',
    option.departAt !== legs[0].departAt && 'departAt is not the first leg’s',
    option.arriveAt !== legs.at(-1)!.arriveAt && 'arriveAt is not the last leg’s',
    option.transfers !== Math.max(0, rides.length - 1) && 'transfers is wrong',
    option.walkM !== walks.reduce((sum, walk) => sum + walk.distanceM, 0) && 'walkM is wrong',
    (option.isAfterLongWait ? waitMin < 59 : waitMin > 0 || waitMin <= -1) &&
      'durationMin is wrong',
    (request.arriveBy ? ms(option.arriveAt) > askedMs : ms(option.departAt) < askedMs) &&
      'misses the time asked',
    'lat' in request.to && legs.at(-1)!.type !== 'walk' && 'does not end with a walk',
    walks.some(isRushed) && 'a walk is faster than the pace',
    rides.slice(1).some(isTight) && 'a change has under a minute in hand',
    ...legs.slice(1).flatMap((next, index) => gapsBetween(legs[index], next)),
  ].filter((flaw) => flaw !== false);
}

/** A later vehicle brings the rider back to where an earlier one had been. */
function doublingBack(option: Itinerary): string[] {
  const calls = ridesIn(option).flatMap((ride) => ride.calls.map((call) => ({ ...call, ride })));
  return calls.flatMap((call, index) => {
    const later = calls.slice(index + 1);
    const back = later.findLast(
      (other, steps) =>
        other.ride !== call.ride &&
        metresBetween(call, other) <= SAME_SPOT_M &&
        timeAt(other) > timeAt(call) &&
        later.slice(0, steps).some((between) => metresBetween(call, between) > DETOUR_M),
    );
    return back ? [`${named(back.ride)} goes back to ${call.name}`] : [];
  });
}

/** A ride that ends about where it began, or that only carries on what the one before was doing. */
function pointlessRides(option: Itinerary): string[] {
  return ridesIn(option).flatMap((ride, index, rides) => {
    const isNowhere = metresBetween(ride.calls[0], ride.calls.at(-1)!) <= SAME_SPOT_M;
    const before = rides[index - 1];
    const isSameVehicle =
      before?.tripId === ride.tripId &&
      before.callBeyond?.scheduledAt === ride.calls[1].scheduledAt;
    return isNowhere || isSameVehicle ? [`${named(ride)} from ${ride.fromName} is pointless`] : [];
  });
}

/**
 * Cards that another card matches on every measure shown and beats on one, or that are misranked.
 */
function beatenOptions(options: Itinerary[]): string[] {
  const measures = ['durationMin', 'transfers', 'walkM'] as const;
  const fastestMin = options[0]?.durationMin ?? 0;
  const allowedMin = fastestMin + Math.max(20, Math.ceil(fastestMin / 2));
  return options.flatMap((card, place) =>
    [
      options.some(
        (other) =>
          measures.every((key) => other[key] <= card[key]) &&
          measures.some((key) => other[key] < card[key]),
      ) && `${card.option} is beaten on every measure`,
      options.some((other) => other[measures[place]] < card[measures[place]]) &&
        `${card.option} is not the best at ${measures[place]}`,
      card.durationMin > allowedMin && `${card.option} takes too long`,
    ].filter((flaw) => flaw !== false),
  );
}

export const flawsIn = (options: Itinerary[], request: TimedRequest): string[] => [
  ...beatenOptions(options),
  ...options.flatMap((option) =>
    [...inconsistencies(option, request), ...doublingBack(option), ...pointlessRides(option)].map(
      (flaw) => `${option.option}: ${flaw}`,
    ),
  ),
];
