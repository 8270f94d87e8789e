import type { NamingQuirks } from '../../adapters/adapter.ts';
import { stopsOf, type TimetableData } from '../data.ts';
import type { AlertRecord } from '../types.ts';
import { alertText } from './alert-text.ts';
import type { FeedIndex } from './feed-index.ts';
import { goesInDirection, tripsMeant } from './match-trip.ts';
import { forEachEntity, given, instantOf, type Gtfs } from './message.ts';
import type { Reading } from './status.ts';

interface Context {
  data: TimetableData;
  index: FeedIndex;
  quirks?: NamingQuirks;
}

interface Selection {
  reach: Iterable<number>;
  stops: number[];
  lines: number[];
}

const stopsWhere = (data: TimetableData, isWanted: (stop: TimetableData['stops'][0]) => boolean) =>
  data.stops.flatMap((stop, index) => (isWanted(stop) ? [index] : []));

/** The patterns with a trip that fits every field, or nothing where no field is about vehicles. */
function selectedPatterns(context: Context, selector: Gtfs.IEntitySelector): number[] | undefined {
  const { data } = context;
  const { agencyId, trip: descriptor } = selector;
  const routeId = selector.routeId || descriptor?.routeId;
  const routeType = given(selector, 'routeType');
  const direction = given(selector, 'directionId') ?? given(descriptor, 'directionId');
  const trips =
    descriptor && (descriptor.tripId || descriptor.startTime) && tripsMeant(context, descriptor);
  if (!agencyId && !routeId && !trips && routeType === undefined) return undefined;

  const fittingRoutes = data.lines.map(({ routes }) =>
    routes.map(
      (route) =>
        (!routeId || route.id === routeId) &&
        // A feed with one agency may leave its id out.
        (!agencyId || !route.agencyId || route.agencyId === agencyId) &&
        (routeType === undefined || route.type === routeType),
    ),
  );
  const fits = (trip: number) =>
    fittingRoutes[data.patternLine[data.tripPattern[trip]]][data.tripRoute[trip]] &&
    goesInDirection(data, trip, direction);
  if (trips) return trips.filter(fits).map((trip) => data.tripPattern[trip]);

  return [...data.patternLine.keys()].filter((pattern) => {
    if (!fittingRoutes[data.patternLine[pattern]].includes(true)) return false;
    let trip = data.patternTripStart[pattern];
    while (trip < data.patternTripStart[pattern + 1] && !fits(trip)) trip++;
    return trip < data.patternTripStart[pattern + 1];
  });
}

function select(context: Context, selector: Gtfs.IEntitySelector): Selection {
  const { data, index } = context;
  const patterns = selectedPatterns(context, selector);
  const linesOf = (some: number[]) => some.map((pattern) => data.patternLine[pattern]);
  if (!selector.stopId) {
    const reach = new Set<number>();
    for (const pattern of patterns ?? []) stopsOf(data, pattern).forEach((stop) => reach.add(stop));
    const isWholeAgency =
      !selector.routeId && !selector.trip && !Object.hasOwn(selector, 'routeType');
    return { reach, stops: [], lines: isWholeAgency ? [] : linesOf(patterns ?? []) };
  }
  const stop = index.stops.get(selector.stopId);
  const named =
    stop === undefined ? stopsWhere(data, ({ station }) => station === selector.stopId) : [stop];
  const callsAt = (pattern: number, at: number) => stopsOf(data, pattern).includes(at);
  const stops = named.filter((at) => patterns?.some((pattern) => callsAt(pattern, at)) ?? true);
  const calling = patterns?.filter((pattern) => stops.some((at) => callsAt(pattern, at))) ?? [];
  return { reach: stops, stops, lines: linesOf(calling) };
}

function recordOf(context: Context, id: string, alert: Gtfs.IAlert, madeAtMs: number): AlertRecord {
  const { data, quirks } = context;
  const text = alertText(alert, data.feedLanguage);
  const { header, body } = text[data.language];
  const codes = new Set(quirks?.stopCodesIn?.(`${header}\n${body}`));
  const inText = codes.size > 0 ? stopsWhere(data, ({ code }) => codes.has(code ?? '')) : [];

  const reach = new Set(inText);
  const stops = new Set(inText);
  const lines = new Set<number>();
  for (const selector of alert.informedEntity ?? []) {
    const selection = select(context, selector);
    for (const stop of selection.reach) reach.add(stop);
    for (const stop of selection.stops) stops.add(stop);
    for (const line of selection.lines) lines.add(line);
  }
  const periods = (alert.activePeriod?.length ? alert.activePeriod : [{}]).map(
    ({ start, end }: Gtfs.ITimeRange) => ({
      fromMs: instantOf(start) ?? -Infinity,
      toMs: instantOf(end) ?? Infinity,
    }),
  );
  return { id, reach, stops: [...stops], lines: [...lines], periods, madeAtMs, text };
}

export async function readAlerts(
  bytes: Uint8Array,
  context: Context,
  madeAtMs: number,
): Promise<Reading<AlertRecord[]>> {
  const records: AlertRecord[] = [];
  let entityCount = 0;
  await forEachEntity(bytes, ({ id, alert }) => {
    if (!alert) return;
    entityCount++;
    const record = recordOf(context, id, alert, madeAtMs);
    if (record.reach.size > 0) records.push(record);
  });
  return { content: records, madeAtMs, entityCount, matchedCount: records.length };
}
