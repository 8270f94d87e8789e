import type { City, Place, PlanRequest, Point, SearchResult, TripEnd } from '@transit/core/model';
import { MAX_SEARCH_LENGTH } from '@transit/core/model';
import { cityDate, cityInstant, cityTime, MINUTE_MS, toIso } from '@transit/core/time';
import type { ChosenEnd, TripTime } from '@/stores/plan-draft';
import { doorOf } from '@/stores/saved';

export function endOfResult(result: SearchResult): ChosenEnd {
  const { name, stopId, headingLabel, detail, entrance, lat, lon } = result;
  const spot = stopId ? { stopId } : (entrance ?? { lat, lon });
  return { ...spot, name, detail: headingLabel ?? detail };
}

export const endOfPlace = (place: Place): ChosenEnd => ({
  ...doorOf(place),
  name: place.label,
  detail: place.address === place.label ? undefined : place.address,
});

function tripEnd(end: ChosenEnd | Point): TripEnd {
  const name = 'name' in end ? end.name.slice(0, MAX_SEARCH_LENGTH) : undefined;
  return 'stopId' in end ? { stopId: end.stopId, name } : { lat: end.lat, lon: end.lon, name };
}

export function planRequest(
  from: ChosenEnd | Point,
  to: ChosenEnd | Point,
  when: TripTime | null,
  city: City | undefined,
): PlanRequest {
  const ends = { from: tripEnd(from), to: tripEnd(to) };
  if (!when || !city) return ends;
  const time = toIso(cityInstant(when.date, when.time, city.utcOffsets));
  return { ...ends, time, arriveBy: when.kind === 'arriveBy' };
}

const TIME_STEP_MS = 5 * MINUTE_MS;
/** Nobody can arrive now, so Arrive by opens on a time that can be met. */
const LEAD_MS = { departAt: 0, arriveBy: 60 * MINUTE_MS };

export function suggestedTime(kind: TripTime['kind'], nowMs: number, city: City): TripTime {
  const atMs = Math.ceil((nowMs + LEAD_MS[kind]) / TIME_STEP_MS) * TIME_STEP_MS;
  return { kind, date: cityDate(atMs, city.utcOffsets), time: cityTime(atMs, city.utcOffsets) };
}
