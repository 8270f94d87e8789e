import { metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import type { NamingQuirks } from '../../adapters/adapter.ts';
import type { StopRecord } from '../../timetable/data.ts';
import { compareText } from './columns.ts';
import { publicId } from './ids.ts';
import { ENTRANCE, type FeedStop, type FeedStops } from './stops.ts';

export const UNSERVED = -1;

/** Rows farther apart than this are different poles, whatever key they share. */
const SAME_POLE_M = 60;

export interface Poles {
  /** In order of id. What the calls say about them is not yet filled in. */
  records: StopRecord[];
  /** By stop row: its pole, or UNSERVED. */
  poleOf: Int32Array;
}

type PlacedStop = FeedStop & { point: Point };

const hasPoint = (stop: FeedStop): stop is PlacedStop => stop.point !== undefined;

function groupByPole(served: PlacedStop[], quirks: NamingQuirks): Map<string, PlacedStop[]> {
  const poles = new Map<string, PlacedStop[]>();
  for (const stop of served) {
    let key = quirks.poleKey?.(stop) ?? stop.id;
    const [first] = poles.get(key) ?? [];
    if (first && metresBetween(first.point, stop.point) > SAME_POLE_M) key = `${key}-${stop.id}`;
    poles.set(key, [...(poles.get(key) ?? []), stop]);
  }
  return poles;
}

/** One record for each pole at which a trip calls. */
export function findPoles(
  stops: FeedStops,
  isServed: (row: number) => boolean,
  { cityId, quirks }: { cityId: string; quirks: NamingQuirks },
): Poles {
  const namesakes = Map.groupBy(stops.rows, ({ name }) => name);
  const uses = ({ name }: FeedStop) => namesakes.get(name)?.length ?? 0;

  const served = stops.rows.filter((_, row) => isServed(row)).filter(hasPoint);
  const records = [...groupByPole(served, quirks)]
    .map(([key, rows]): StopRecord => {
      // A misspelling is rarely repeated elsewhere in the feed.
      const { name, code, point } = rows.reduce((a, b) => (uses(b) > uses(a) ? b : a));
      const station = rows.find(({ parentId }) => parentId)?.parentId;
      const heading = rows.find((row) => row.heading)?.heading;
      return {
        id: publicId(cityId, key),
        ...(code && { code }),
        name,
        ...point,
        ...(heading && { heading: { sense: heading.sense, places: [heading.place] } }),
        isRequestStop: rows.some((row) => row.isRequestStop),
        isUnderground: false,
        ...(station && { station }),
        entrances: (stops.childrenOf.get(station ?? '') ?? [])
          .filter(({ locationType }) => locationType === ENTRANCE)
          .filter(hasPoint)
          .map((entrance) => ({
            ...entrance.point,
            ...(entrance.name && { name: entrance.name }),
          })),
        lines: [],
        dailyCalls: 0,
        feedIds: rows.map(({ id }) => id),
      };
    })
    .sort((a, b) => compareText(a.id, b.id));

  const poleOfId = new Map(records.flatMap(({ feedIds }, pole) => feedIds.map((id) => [id, pole])));
  return { records, poleOf: Int32Array.from(stops.rows, ({ id }) => poleOfId.get(id) ?? UNSERVED) };
}
