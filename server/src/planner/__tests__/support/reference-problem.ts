import { SECOND_MS } from '@transit/core/time';
import { walkSeconds, type ReachedStop } from '../../../streets/index.ts';
import {
  CALL_PASSED,
  CALL_SKIPPED,
  CAN_ALIGHT,
  CAN_BOARD,
  CHANGE_FORBIDDEN,
  type ServiceDay,
  type TimetableData,
} from '../../../timetable/index.ts';
import type { Mobility } from '../../changes/change-table.ts';
import * as limits from '../../limits.ts';
import type { PlannerParts } from '../../types.ts';
import type { Cost, PlainProblem, PlainTrip } from './reference-search.ts';

export type City = Pick<PlannerParts, 'timetable' | 'streets'>;

/** One of the timetable's calls, for any trip or for one that a transfer rule names. */
interface Kind {
  call: number;
  tripId?: string;
}

function kindsOf(data: TimetableData) {
  const kinds: Kind[] = [...data.callStop.keys()].map((call) => ({ call }));
  const named = new Set(data.vehicleTransfers.flatMap((rule) => [rule.fromTripId, rule.toTripId]));
  const firstKinds = data.tripIds.map((tripId, trip) => {
    const pattern = data.tripPattern[trip];
    const calls = kinds.slice(data.patternCallStart[pattern], data.patternCallStart[pattern + 1]);
    if (!named.has(tripId)) return data.patternCallStart[pattern];
    return kinds.push(...calls.map(({ call }) => ({ call, tripId }))) - calls.length;
  });
  return { kinds, firstKinds };
}

function leastSecondsBetween(data: TimetableData, from: Kind, to: Kind): number {
  const [fromStop, toStop] = [from, to].map(({ call }) => data.callStop[call]);
  const [fromLine, toLine] = [from, to].map(({ call }) => data.patternLine[data.callPattern[call]]);
  const actual = {
    fromStop,
    toStop,
    fromLine,
    toLine,
    fromTripId: from.tripId,
    toTripId: to.tripId,
  };
  const keys = Object.keys(actual) as (keyof typeof actual)[];
  const special = data.vehicleTransfers.find((rule) =>
    keys.every((key) => rule[key] === undefined || rule[key] === actual[key]),
  );
  const general = data.transferFrom.findIndex(
    (stop, rule) => stop === fromStop && data.transferTo[rule] === toStop,
  );
  return special?.seconds ?? data.transferSeconds[general] ?? 0;
}

/** Every allowed change, by the rules as docs/planning.md words them. */
function changesIn({ timetable: { data }, streets }: City, kinds: Kind[], mobility: Mobility) {
  const { avoidSteps, pace } = mobility;
  const walksFrom = data.stops.map((_, stop) => [
    { stop, metres: 0, extraSeconds: 0 },
    ...streets.reach(streets.atStop(stop), { avoidSteps, limitM: limits.LONGEST_CHANGE_M }),
  ]);
  const isFirst = (call: number) => data.callPattern[call - 1] !== data.callPattern[call];
  const isLast = (call: number) => data.callPattern[call + 1] !== data.callPattern[call];

  function costOf(from: Kind, to: Kind, atPace = pace): Cost | undefined {
    const walk = walksFrom[data.callStop[from.call]].find(
      ({ stop }) => stop === data.callStop[to.call],
    );
    const least = walk && leastSecondsBetween(data, from, to);
    if (!walk || least === CHANGE_FORBIDDEN) return undefined;
    const seconds = walkSeconds(walk, atPace) + limits.CHANGE_MARGIN_SECONDS;
    return { seconds: Math.max(seconds, least!), metres: walk.metres };
  }

  function turnsBack(from: Kind, to: Kind): boolean {
    const [before, after] = [from.call - 1, to.call + 1];
    if (!isFirst(before) && !(data.callRules[before] & CAN_ALIGHT)) return false;
    if (!isLast(after) && !(data.callRules[after] & CAN_BOARD)) return false;
    const shortcut = costOf({ ...from, call: before }, { ...to, call: after }, 'normal');
    const taken = costOf(from, to, 'normal')!;
    return !!shortcut && shortcut.seconds <= taken.seconds + limits.TURN_BACK_SECONDS;
  }

  const kindsAtStop = Map.groupBy(kinds.keys(), (kind) => data.callStop[kinds[kind].call]);
  return kinds.flatMap((from, fromKind) =>
    walksFrom[data.callStop[from.call]]
      .flatMap(({ stop }) => kindsAtStop.get(stop) ?? [])
      .flatMap((toKind) => {
        const to = kinds[toKind];
        const cost = !isFirst(from.call) && !isLast(to.call) && costOf(from, to);
        return cost && !turnsBack(from, to) ? [{ fromKind, toKind, ...cost }] : [];
      }),
  );
}

/** A day's trips, with times in seconds since 1970. */
function tripsOn({ timetable }: City, firstKinds: number[], day: ServiceDay): PlainTrip[] {
  const { data } = timetable;
  return [...day.trips].flatMap((trip): PlainTrip[] => {
    const live = timetable.live().days.get(day.date)?.get(trip);
    if (live && live.state !== 'running') return [];
    const [first, end] = [0, 1].map((next) => data.patternCallStart[data.tripPattern[trip] + next]);
    const timeAt = (times: 'arrivals' | 'departures', position: number) =>
      day.originMs / SECOND_MS +
      (live?.[times][position] ?? data[times][data.tripTimeStart[trip] + position]);

    const calls = Array.from({ length: end - first }, (_, position) => {
      const state = live?.callStates[position];
      const rules = state === CALL_SKIPPED ? 0 : data.callRules[first + position];
      return {
        kind: firstKinds[trip] + position,
        stop: data.callStop[first + position],
        arrival: timeAt('arrivals', position),
        departure: timeAt('departures', position),
        canBoard: (rules & CAN_BOARD) !== 0 && state !== CALL_PASSED,
        canAlight: (rules & CAN_ALIGHT) !== 0,
      };
    });
    return [{ calls }];
  });
}

const playedBackwards = ({ calls }: PlainTrip): PlainTrip => ({
  calls: calls.toReversed().map((call) => ({
    kind: call.kind,
    stop: call.stop,
    arrival: -call.departure,
    departure: -call.arrival,
    canBoard: call.canAlight,
    canAlight: call.canBoard,
  })),
});

export type ProblemSetter = (
  near: { from: ReachedStop[]; to: ReachedStop[] },
  span: { startAt: number; deadline: number; isBackwards: boolean },
) => PlainProblem;

// A city's live changes must be set before it is first judged.
const tripsByDay = new WeakMap<ServiceDay, PlainTrip[]>();

/** Spells a city out for the reference search. Backwards, every time is negated. */
export function problemSetter(city: City, mobility: Mobility): ProblemSetter {
  const { kinds, firstKinds } = kindsOf(city.timetable.data);
  const changes = changesIn(city, kinds, mobility);
  const onward = Map.groupBy(
    changes.map((c) => ({ ...c, kind: c.toKind })),
    (c) => c.fromKind,
  );
  const back = Map.groupBy(
    changes.map((c) => ({ ...c, kind: c.fromKind })),
    (c) => c.toKind,
  );
  const costs = (near: ReachedStop[], margin: number) =>
    new Map(
      near.map((walk) => {
        const seconds = walkSeconds(walk, mobility.pace);
        return [walk.stop, { seconds: seconds ? seconds + margin : 0, metres: walk.metres }];
      }),
    );

  return (near, { startAt, deadline, isBackwards }) => {
    const toFirstStop = costs(near.from, limits.BOARDING_MARGIN_SECONDS);
    const fromLastStop = costs(near.to, 0);
    const [from, to] = isBackwards ? [-deadline, -startAt] : [startAt, deadline];
    const trips = city.timetable
      .serviceDaysBetween(from * SECOND_MS, to * SECOND_MS)
      .flatMap((day) => {
        if (!tripsByDay.has(day)) tripsByDay.set(day, tripsOn(city, firstKinds, day));
        return tripsByDay.get(day)!;
      })
      .filter(({ calls }) => calls[0].departure <= to && calls[calls.length - 1].arrival >= from);
    return {
      kindCount: kinds.length,
      trips: isBackwards ? trips.map(playedBackwards) : trips,
      firstWalks: isBackwards ? fromLastStop : toFirstStop,
      lastWalks: isBackwards ? toFirstStop : fromLastStop,
      changesFrom: (kind) => (isBackwards ? back : onward).get(kind) ?? [],
    };
  };
}
