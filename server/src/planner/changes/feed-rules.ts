import {
  CHANGE_FORBIDDEN,
  type TimetableData,
  type VehicleTransfer,
} from '../../timetable/index.ts';
import { CHANGE_MARGIN_SECONDS } from '../limits.ts';

/** As much of a vehicle as the rules at a stop tell apart. */
export interface RuledVehicle {
  line?: number;
  tripId?: string;
}

export interface FeedRules {
  namesTrip(tripId: string): boolean;
  vehicleAt(stops: number[], line: number, tripId?: string): RuledVehicle;
  /** 0 where no rule applies, or CHANGE_FORBIDDEN. */
  leastSeconds(fromStop: number, toStop: number, from: RuledVehicle, to: RuledVehicle): number;
}

/** A feed can list thousands of held connections, and none can shorten our own margin. */
const isIdleTripRule = ({ fromTripId, toTripId, seconds }: VehicleTransfer) =>
  (fromTripId ?? toTripId) !== undefined &&
  seconds !== CHANGE_FORBIDDEN &&
  seconds <= CHANGE_MARGIN_SECONDS;

const fits = <T>(wanted: T | undefined, given: T | undefined) =>
  wanted === undefined || wanted === given;

/** What transfers.txt says about changes. */
export function feedRulesOf(timetable: TimetableData): FeedRules {
  const pairOf = (from: number, to: number) => from * timetable.stops.length + to;
  const stopRules = new Map<number, number>();
  timetable.transferSeconds.forEach((seconds, rule) => {
    stopRules.set(pairOf(timetable.transferFrom[rule], timetable.transferTo[rule]), seconds);
  });

  const rules = timetable.vehicleTransfers.filter((rule) => !isIdleTripRule(rule));
  const vehicleRules = Map.groupBy(rules, (rule) => pairOf(rule.fromStop, rule.toStop));
  const named = rules.flatMap((rule) => [
    { stop: rule.fromStop, line: rule.fromLine, tripId: rule.fromTripId },
    { stop: rule.toStop, line: rule.toLine, tripId: rule.toTripId },
  ]);
  const namedAtStop = Map.groupBy(named, ({ stop }) => stop);
  const namedTrips = new Set(named.map(({ tripId }) => tripId));

  return {
    namesTrip: (tripId) => namedTrips.has(tripId),
    vehicleAt(stops, line, tripId) {
      const here = stops.flatMap((stop) => namedAtStop.get(stop) ?? []);
      return {
        line: here.some((each) => each.line === line) ? line : undefined,
        tripId: here.some((each) => each.tripId === tripId) ? tripId : undefined,
      };
    },
    leastSeconds(fromStop, toStop, from, to) {
      const pair = pairOf(fromStop, toStop);
      const rule = vehicleRules
        .get(pair)
        ?.find(
          ({ fromLine, toLine, fromTripId, toTripId }) =>
            fits(fromLine, from.line) &&
            fits(toLine, to.line) &&
            fits(fromTripId, from.tripId) &&
            fits(toTripId, to.tripId),
        );
      return rule?.seconds ?? stopRules.get(pair) ?? 0;
    },
  };
}
