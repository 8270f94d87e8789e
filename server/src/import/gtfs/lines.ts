import { modeSchema, type LineLabel } from '@transit/core/model';
import type { NamingQuirks } from '../../adapters/adapter.ts';
import type { LineRecord } from '../../timetable/data.ts';
import type { FeedArchive } from './archive.ts';
import { compareText } from './columns.ts';
import { publicId } from './ids.ts';
import { readTable } from './table.ts';

type Kind = Pick<LineLabel, 'mode' | 'vehicle'>;

export interface FeedRoute {
  id: string;
  type: number;
  agencyId: string;
  shortName: string;
  colour: string;
}

export interface Lines {
  records: LineRecord[];
  placeOf: Map<FeedRoute, { line: number; route: number }>;
}

const DEFAULT_COLOUR = '#FFFFFF';
const MAX_ROUTE_TYPE = 9999;

/** By `route_type`. An extended type that is not listed goes by its hundred. */
const KINDS: [Kind, number[]][] = [
  [{ mode: 'bus' }, [3, 200, 700]],
  [{ mode: 'trolleybus' }, [11, 800]],
  [{ mode: 'tram' }, [0, 5, 900]],
  [{ mode: 'metro' }, [1, 400, 500, 600]],
  [{ mode: 'other', vehicle: 'train' }, [2, 12, 100, 300, 405]],
  [{ mode: 'other', vehicle: 'ferry' }, [4, 1000, 1200]],
  [{ mode: 'other', vehicle: 'cableCar' }, [6, 1300]],
  [{ mode: 'other', vehicle: 'funicular' }, [7, 1400]],
];

function kindOf(type: number): Kind {
  const listed = (wanted: number) => KINDS.find(([, types]) => types.includes(wanted))?.[0];
  const family = type >= 100 ? listed(type - (type % 100)) : undefined;
  return listed(type) ?? family ?? { mode: 'other' };
}

export async function readRoutes(
  archive: FeedArchive,
  quirks: NamingQuirks,
  defaultAgencyId: string,
): Promise<Map<string, FeedRoute>> {
  const routes = new Map<string, FeedRoute>();
  await readTable(
    archive,
    {
      file: 'routes.txt',
      required: ['route_id', 'route_type'],
      optional: ['agency_id', 'route_short_name', 'route_long_name', 'route_color'],
    },
    (row, at) => {
      const id = row.newId(at.route_id, routes);
      const number = row.name(at.route_short_name);
      const colour = /^#?([\da-f]{6})$/i.exec(row.text(at.route_color))?.[1];
      routes.set(id, {
        id,
        type: row.whole(at.route_type, MAX_ROUTE_TYPE),
        agencyId: row.text(at.agency_id) || defaultAgencyId,
        shortName:
          (quirks.readLineName?.(number) ?? number) ||
          row.name(at.route_long_name) ||
          row.name(at.route_id),
        colour: colour ? `#${colour.toUpperCase()}` : DEFAULT_COLOUR,
      });
    },
  );
  return routes;
}

const byNumber = new Intl.Collator('en', { numeric: true });

const inDisplayOrder = (a: LineRecord, b: LineRecord): number =>
  modeSchema.options.indexOf(b.mode) - modeSchema.options.indexOf(a.mode) ||
  byNumber.compare(a.shortName, b.shortName) ||
  compareText(a.id, b.id);

/** Routes of one mode and number are one line. Route ids change between editions; those don't. */
export function mergeRoutes(routes: FeedRoute[], cityId: string): Lines {
  const routesByLine = Map.groupBy(
    routes.toSorted((a, b) => compareText(a.id, b.id)),
    ({ type, shortName }) => {
      const { mode, vehicle } = kindOf(type);
      return publicId(cityId, `${vehicle ?? mode}-${shortName}`);
    },
  );
  const records = [...routesByLine]
    .map(([id, merged]): LineRecord => {
      const [{ shortName, type, colour }] = merged;
      const selectors = merged.map(({ id, type, agencyId }) => ({ id, type, agencyId }));
      return { id, shortName, ...kindOf(type), colour, routes: selectors };
    })
    .sort(inDisplayOrder);

  const placeOf: Lines['placeOf'] = new Map();
  records.forEach(({ id }, line) => {
    routesByLine.get(id)?.forEach((merged, route) => placeOf.set(merged, { line, route }));
  });
  return { records, placeOf };
}
