import { decodePath, encodePath } from '@transit/core/geo';
import type { Call, Language, Point, RideLeg } from '@transit/core/model';
import { HOUR_MS, toIso } from '@transit/core/time';
import { nameIn } from '@transit/core/wording';
import { callCount, CAN_ALIGHT, ON_REQUEST, type TimetableData } from './data.ts';
import { boardingCalls, findDepartures, lineOfCall, spanFrom } from './departures.ts';
import { lineLabelOf } from './stops-and-lines.ts';
import { instantOn } from './service-days.ts';
import { CALL_ESTIMATED, CALL_SKIPPED, type Ride, type Schedule } from './types.ts';

const LATER_DEPARTURE_COUNT = 3;
const LATER_DEPARTURES_WITHIN_MS = 2 * HOUR_MS;

function pathOf(data: TimetableData, fromCall: number, toCall: number) {
  const points: Point[] = [];
  let metres = 0;
  for (const hop of data.callHop.subarray(fromCall, toCall)) {
    // A hop starts where the one before it ends.
    points.pop();
    points.push(...decodePath(data.hopPaths[hop]));
    metres += data.hopMetres[hop];
  }
  return { polyline: encodePath(points), distanceM: Math.round(metres) };
}

function goesOnTo(data: TimetableData, call: number, stop: number): boolean {
  const end = data.patternCallStart[data.callPattern[call] + 1];
  for (let later = call + 1; later < end; later++) {
    if (data.callStop[later] === stop && data.callRules[later] & CAN_ALIGHT) return true;
  }
  return false;
}

/** Only vehicles that also reach the rider's stop: not the other way, and no short workings. */
function laterDepartures(
  { data, calendar, live }: Schedule,
  ride: { trip: number; boardCall: number; alightCall: number; departMs: number },
): string[] {
  const calls = boardingCalls(data, data.callStop[ride.boardCall]).filter(
    (call) =>
      lineOfCall(data, call) === lineOfCall(data, ride.boardCall) &&
      goesOnTo(data, call, data.callStop[ride.alightCall]),
  );
  const span = spanFrom(calendar, ride.departMs + 1, LATER_DEPARTURES_WITHIN_MS);
  return findDepartures(data, live, calls, span)
    .filter(({ trip, isCancelled, hasLeft }) => trip !== ride.trip && !isCancelled && !hasLeft)
    .slice(0, LATER_DEPARTURE_COUNT)
    .map(({ expectedMs }) => toIso(expectedMs));
}

export function rideLegOf(schedule: Schedule, ride: Ride, lang: Language): RideLeg {
  const { data, live } = schedule;
  const { day, trip, boardPosition, alightPosition } = ride;
  const pattern = data.tripPattern[trip];
  const firstCall = data.patternCallStart[pattern];
  const change = live.days.get(day.date)?.get(trip);

  const timesAt = (position: number) => (position === boardPosition ? 'departures' : 'arrivals');
  const scheduledMs = (position: number) =>
    instantOn(day, data[timesAt(position)][data.tripTimeStart[trip] + position]);
  const expectedMs = (position: number) =>
    change ? instantOn(day, change[timesAt(position)][position]) : scheduledMs(position);
  const isMade = (position: number) => change?.callStates[position] !== CALL_SKIPPED;

  function callAt(position: number): Call {
    const { id, name, lat, lon, isRequestStop } = data.stops[data.callStop[firstCall + position]];
    const isEstimated = change?.callStates[position] === CALL_ESTIMATED;
    const isOnRequest = isRequestStop || data.callRules[firstCall + position] & ON_REQUEST;
    return {
      stopId: id,
      name: nameIn(name, lang),
      lat,
      lon,
      scheduledAt: toIso(scheduledMs(position)),
      estimatedAt: isEstimated ? toIso(expectedMs(position)) : null,
      ...(isOnRequest ? { isRequestStop: true } : {}),
    };
  }

  // A rider counts the stops, so one that the vehicle goes past is left out.
  const calls = [callAt(boardPosition)];
  for (let position = boardPosition + 1; position <= alightPosition; position++) {
    if (isMade(position) || position === alightPosition) calls.push(callAt(position));
  }
  const letsOff = (position: number) =>
    isMade(position) && data.callRules[firstCall + position] & CAN_ALIGHT;
  let beyond = alightPosition + 1;
  while (beyond < callCount(data, pattern) && !letsOff(beyond)) beyond++;

  const boardCall = firstCall + boardPosition;
  const alightCall = firstCall + alightPosition;
  const departMs = expectedMs(boardPosition);
  const line = lineLabelOf(data, data.patternLine[pattern], lang);
  const hasEstimate = change && calls.some(({ estimatedAt }) => estimatedAt);
  return {
    type: 'ride',
    fromName: calls[0].name,
    toName: calls[calls.length - 1].name,
    lineId: line.id,
    line,
    tripId: data.tripIds[trip],
    headsign: nameIn(data.headsigns[data.callHeadsign[boardCall]], lang),
    stopIds: calls.map(({ stopId }) => stopId),
    calls,
    steps: [],
    ...pathOf(data, boardCall, alightCall),
    departAt: toIso(departMs),
    arriveAt: toIso(expectedMs(alightPosition)),
    ...(hasEstimate && { estimateMadeAt: toIso(change.madeAtMs) }),
    ...(beyond < callCount(data, pattern) && { callBeyond: callAt(beyond) }),
    laterDepartures: laterDepartures(schedule, { trip, boardCall, alightCall, departMs }),
  };
}
