import type { Point } from '@transit/core/model';
import type { NamingQuirks, StopNameParts } from '../../adapters/adapter.ts';
import type { FeedArchive } from './archive.ts';
import { compareText } from './columns.ts';
import { readTable } from './table.ts';

/** Values of `location_type`. */
const PLATFORM = 0;
export const STATION = 1;
export const ENTRANCE = 2;
const LAST_LOCATION_TYPE = 4;

/** A row of stops.txt. */
export interface FeedStop extends StopNameParts {
  id: string;
  code: string;
  locationType: number;
  parentId: string;
  point?: Point;
}

export interface FeedStops {
  /** In order of id. */
  rows: FeedStop[];
  indexOf: Map<string, number>;
  childrenOf: Map<string, FeedStop[]>;
}

/** A millionth of a degree is about ten centimetres. */
const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

export async function readStops(archive: FeedArchive, quirks: NamingQuirks): Promise<FeedStops> {
  const byId = new Map<string, FeedStop>();
  await readTable(
    archive,
    {
      file: 'stops.txt',
      required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
      optional: ['stop_code', 'location_type', 'parent_station'],
    },
    (row, at) => {
      const id = row.newId(at.stop_id, byId);
      const name = row.name(at.stop_name);
      const hasPosition = row.text(at.stop_lat) !== '' || row.text(at.stop_lon) !== '';
      const lat = hasPosition ? rounded(row.degrees(at.stop_lat, 90)) : 0;
      const lon = hasPosition ? rounded(row.degrees(at.stop_lon, 180)) : 0;
      byId.set(id, {
        ...(quirks.readStopName?.(name) ?? { name }),
        id,
        code: row.name(at.stop_code),
        locationType: row.whole(at.location_type, LAST_LOCATION_TYPE, PLATFORM),
        parentId: row.text(at.parent_station),
        // Exporters write an unknown position as 0, 0.
        point: lat === 0 && lon === 0 ? undefined : { lat, lon },
      });
    },
  );

  const rows = [...byId.values()].sort((a, b) => compareText(a.id, b.id));
  for (const stop of rows) {
    if (stop.locationType > STATION) continue;
    const station = byId.get(stop.parentId);
    stop.name ||= station?.name || stop.code || stop.id;
    stop.point ??= station?.point;
  }
  return {
    rows,
    indexOf: new Map(rows.map(({ id }, index) => [id, index])),
    childrenOf: Map.groupBy(
      rows.filter(({ parentId }) => parentId),
      ({ parentId }) => parentId,
    ),
  };
}
