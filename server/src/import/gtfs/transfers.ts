import {
  CHANGE_FORBIDDEN,
  type TimetableData,
  type VehicleTransfer,
} from '../../timetable/data.ts';
import type { FeedArchive } from './archive.ts';
import { compareText } from './columns.ts';
import { counted, FEED_LIMITS, MAX_TRIP_SECONDS } from './limits.ts';
import type { Lines } from './lines.ts';
import { UNSERVED, type Poles } from './poles.ts';
import type { Row } from './row.ts';
import { STATION, type FeedStops } from './stops.ts';
import { readTable } from './table.ts';

type Transfers = Pick<
  TimetableData,
  'transferFrom' | 'transferTo' | 'transferSeconds' | 'vehicleTransfers'
>;

/** Values of `transfer_type`. The others, recommended and in-seat, limit nothing. */
const TIMED = 1;
const NEEDS_TIME = 2;
const FORBIDDEN = 3;
const LAST_TYPE = 5;

const VEHICLE_COLUMNS = ['from_route_id', 'to_route_id', 'from_trip_id', 'to_trip_id'] as const;

interface Rule {
  seconds: number;
  /** How many of its two ends name a whole station. A rule for the stop itself overrides it. */
  stationEnds: number;
}

const strictness = (seconds: number) => (seconds === CHANGE_FORBIDDEN ? Infinity : seconds);

/** Merged poles can get several rules for one change. The strictest is the safe one. */
const overrides = (rule: Rule, known: Rule): boolean =>
  rule.stationEnds === known.stationEnds
    ? strictness(rule.seconds) > strictness(known.seconds)
    : rule.stationEnds < known.stationEnds;

function secondsOf(row: Row, typeColumn: number, timeColumn: number): number | undefined {
  const type = row.whole(typeColumn, LAST_TYPE, 0);
  if (type === FORBIDDEN) return CHANGE_FORBIDDEN;
  if (type === TIMED) return 0;
  const hasTime = type === NEEDS_TIME && row.text(timeColumn) !== '';
  return hasTime ? row.whole(timeColumn, MAX_TRIP_SECONDS) : undefined;
}

/** The GTFS reference ranks rules by the trips that they name, then by the routes. */
function specificity(rule: VehicleTransfer): number {
  const rank = (tripId?: string, line?: number) => (tripId ? 3 : line === undefined ? 0 : 1);
  return rank(rule.fromTripId, rule.fromLine) + rank(rule.toTripId, rule.toLine);
}

export async function readTransfers(
  archive: FeedArchive,
  { stops, poles, lines }: { stops: FeedStops; poles: Poles; lines: Lines },
): Promise<Transfers> {
  const lineOfRoute = new Map([...lines.placeOf].map(([{ id }, { line }]) => [id, line]));
  const poleOfId = (id: string) => poles.poleOf[stops.indexOf.get(id) ?? -1] ?? UNSERVED;
  const endOf = (id: string) => {
    const isStation = stops.rows[stops.indexOf.get(id) ?? -1]?.locationType === STATION;
    const platforms = isStation ? (stops.childrenOf.get(id) ?? []) : [];
    const ids = [id, ...platforms.map((platform) => platform.id)];
    return { isStation, poles: ids.map(poleOfId).filter((pole) => pole !== UNSERVED) };
  };

  const poleCount = poles.records.length;
  const byPair = new Map<number, Rule>();
  const vehicleTransfers: VehicleTransfer[] = [];
  let ruleCount = 0;
  await readTable(
    archive,
    {
      file: 'transfers.txt',
      isOptional: true,
      required: ['transfer_type'],
      optional: ['from_stop_id', 'to_stop_id', 'min_transfer_time', ...VEHICLE_COLUMNS],
    },
    (row, at) => {
      const seconds = secondsOf(row, at.transfer_type, at.min_transfer_time);
      if (seconds === undefined) return;
      const named = VEHICLE_COLUMNS.map((column) => row.text(at[column]) || undefined);
      const [fromRoute, toRoute, fromTripId, toTripId] = named;
      if ([fromRoute, toRoute].some((route) => route && !lineOfRoute.has(route))) return;
      const [fromLine, toLine] = [fromRoute, toRoute].map((route) => lineOfRoute.get(route ?? ''));

      const from = endOf(row.text(at.from_stop_id));
      const to = endOf(row.text(at.to_stop_id));
      ruleCount += from.poles.length * to.poles.length;
      if (ruleCount > FEED_LIMITS.transferRules) {
        throw row.fault(`the file has over ${counted(FEED_LIMITS.transferRules)} pairs of stops`);
      }
      const rule = { seconds, stationEnds: Number(from.isStation) + Number(to.isStation) };
      for (const fromStop of from.poles) {
        for (const toStop of to.poles) {
          const pair = fromStop * poleCount + toStop;
          const known = byPair.get(pair);
          if (named.some(Boolean)) {
            const vehicles = { fromLine, toLine, fromTripId, toTripId };
            vehicleTransfers.push({ fromStop, toStop, ...vehicles, seconds });
          } else if (!known || overrides(rule, known)) byPair.set(pair, rule);
        }
      }
    },
  );

  const rules = [...byPair].sort(([a], [b]) => a - b);
  return {
    transferFrom: Uint32Array.from(rules, ([pair]) => Math.floor(pair / poleCount)),
    transferTo: Uint32Array.from(rules, ([pair]) => pair % poleCount),
    transferSeconds: Int32Array.from(rules, ([, { seconds }]) => seconds),
    vehicleTransfers: vehicleTransfers.sort(
      (a, b) =>
        specificity(b) - specificity(a) || compareText(JSON.stringify(a), JSON.stringify(b)),
    ),
  };
}
