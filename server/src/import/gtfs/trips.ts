import type { FeedArchive } from './archive.ts';
import type { ServiceRule } from './calendar.ts';
import { FeedFault } from './feed-fault.ts';
import { counted, MAX_FAULTY_SHARE } from './limits.ts';
import type { FeedRoute } from './lines.ts';
import { NO_TIME } from './row.ts';
import { readTable } from './table.ts';

export interface Frequency {
  startSeconds: number;
  endSeconds: number;
  headwaySeconds: number;
}

/** A row of trips.txt. */
export interface FeedTrip {
  id: string;
  index: number;
  route: FeedRoute;
  service: ServiceRule;
  headsign: string;
  shapeId: string;
  direction: number;
  frequencies: Frequency[];
}

/** The trips that cannot be used, each with the first reason found. */
export class FaultyTrips {
  private readonly causes = new Map<string, string>();

  add(tripId: string, cause: string): void {
    if (!this.causes.has(tripId)) this.causes.set(tripId, cause);
  }

  has(tripId: string): boolean {
    return this.causes.has(tripId);
  }

  /** Gives the warning to show, if any, or refuses a feed with too many. */
  judge(soundCount: number): string | undefined {
    const [firstCause] = this.causes.values();
    if (firstCause === undefined) return undefined;
    const total = soundCount + this.causes.size;
    const share = `${counted(this.causes.size)} of ${counted(total)} trips`;
    if (this.causes.size > total * MAX_FAULTY_SHARE) {
      throw new FeedFault(`${firstCause} (${share} cannot be used)`);
    }
    return `Left out ${share}. The first: ${firstCause}`;
  }
}

const MAX_HEADWAY_SECONDS = 24 * 3600;

async function addFrequencies(archive: FeedArchive, trips: Map<string, FeedTrip>): Promise<void> {
  await readTable(
    archive,
    {
      file: 'frequencies.txt',
      isOptional: true,
      required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    },
    (row, at) => {
      const [startSeconds, endSeconds] = [at.start_time, at.end_time].map((column) => {
        const seconds = row.time(column);
        if (seconds === NO_TIME) throw row.cellFault(column, 'is empty');
        return seconds;
      });
      if (endSeconds < startSeconds) throw row.cellFault(at.end_time, 'is before start_time');
      const headwaySeconds = row.whole(at.headway_secs, MAX_HEADWAY_SECONDS);
      if (headwaySeconds === 0) throw row.cellFault(at.headway_secs, 'is not above zero');
      trips.get(row.id(at.trip_id))?.frequencies.push({ startSeconds, endSeconds, headwaySeconds });
    },
  );
}

export async function readTrips(
  archive: FeedArchive,
  known: { routes: Map<string, FeedRoute>; calendar: Map<string, ServiceRule> },
  faulty: FaultyTrips,
): Promise<Map<string, FeedTrip>> {
  const trips = new Map<string, FeedTrip>();
  await readTable(
    archive,
    {
      file: 'trips.txt',
      required: ['trip_id', 'route_id', 'service_id'],
      optional: ['trip_headsign', 'shape_id', 'direction_id'],
    },
    (row, at) => {
      const id = row.newId(at.trip_id, trips);
      const route = known.routes.get(row.id(at.route_id));
      const service = known.calendar.get(row.id(at.service_id));
      if (!route) return faulty.add(id, row.complaint(at.route_id, 'is not in routes.txt'));
      if (!service) return faulty.add(id, row.complaint(at.service_id, 'is not in the calendar'));
      trips.set(id, {
        id,
        index: trips.size,
        route,
        service,
        headsign: row.name(at.trip_headsign),
        shapeId: row.text(at.shape_id),
        direction: row.whole(at.direction_id, 1, -1),
        frequencies: [],
      });
    },
  );
  await addFrequencies(archive, trips);
  return trips;
}
