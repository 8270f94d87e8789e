import type { Groups } from '../../grouping.ts';
import { CAN_ALIGHT, CAN_BOARD, ON_REQUEST } from '../../timetable/data.ts';
import type { FeedArchive } from './archive.ts';
import { Column, groupRows, Numbering } from './columns.ts';
import { counted, FEED_LIMITS } from './limits.ts';
import type { FeedStops } from './stops.ts';
import { readTable } from './table.ts';
import type { FaultyTrips, FeedTrip } from './trips.ts';

/** stop_times.txt by column. */
export interface StopTimes {
  byTrip: Groups;
  /** Indexes into the feed's stop rows. */
  stop: Int32Array;
  sequence: Int32Array;
  arrival: Int32Array;
  departure: Int32Array;
  rules: Int32Array;
  headsign: Int32Array;
  headsigns: string[];
}

export const MAX_SEQUENCE = 2 ** 31 - 1;

/** Values of `pickup_type` and `drop_off_type`. */
const REGULAR = 0;
const TELL_THE_DRIVER = 3;

/** A call that must be booked by phone counts as none: a rider sent there would be left waiting. */
const ruleOf = (type: number, allowed: number): number =>
  type === REGULAR ? allowed : type === TELL_THE_DRIVER ? allowed | ON_REQUEST : 0;

export async function readStopTimes(
  archive: FeedArchive,
  { trips, stops }: { trips: Map<string, FeedTrip>; stops: FeedStops },
  faulty: FaultyTrips,
): Promise<StopTimes> {
  const [trip, stop, sequence, arrival, departure, rules, headsign] = Array.from(
    { length: 7 },
    () => new Column(),
  );
  const headsigns = new Numbering<string>();
  const noHeadsign = headsigns.of('');
  let owner: FeedTrip | undefined;

  await readTable(
    archive,
    {
      file: 'stop_times.txt',
      required: ['trip_id', 'stop_id', 'stop_sequence', 'arrival_time', 'departure_time'],
      optional: ['stop_headsign', 'pickup_type', 'drop_off_type'],
    },
    (row, at) => {
      if (row.line > FEED_LIMITS.calls) {
        throw row.fault(`the file has more than ${counted(FEED_LIMITS.calls)} rows`);
      }
      const tripId = row.id(at.trip_id);
      if (tripId !== owner?.id) owner = trips.get(tripId);
      const stopIndex = stops.indexOf.get(row.text(at.stop_id));
      const refuseTrip = (column: number, problem: string) => {
        if (!faulty.has(tripId)) faulty.add(tripId, row.complaint(column, problem));
      };
      if (!owner) return refuseTrip(at.trip_id, 'is not in trips.txt');
      if (stopIndex === undefined) return refuseTrip(at.stop_id, 'is not in stops.txt');
      if (!stops.rows[stopIndex].point)
        return refuseTrip(at.stop_id, 'has no position in stops.txt');

      trip.push(owner.index);
      stop.push(stopIndex);
      sequence.push(row.whole(at.stop_sequence, MAX_SEQUENCE));
      arrival.push(row.time(at.arrival_time));
      departure.push(row.time(at.departure_time));
      rules.push(
        ruleOf(row.whole(at.pickup_type, TELL_THE_DRIVER, REGULAR), CAN_BOARD) |
          ruleOf(row.whole(at.drop_off_type, TELL_THE_DRIVER, REGULAR), CAN_ALIGHT),
      );
      headsign.push(
        row.text(at.stop_headsign) ? headsigns.of(row.name(at.stop_headsign)) : noHeadsign,
      );
    },
  );
  return {
    byTrip: groupRows(trip.values, trips.size, sequence.values),
    stop: stop.values,
    sequence: sequence.values,
    arrival: arrival.values,
    departure: departure.values,
    rules: rules.values,
    headsign: headsign.values,
    headsigns: headsigns.keys,
  };
}
