import {
  arrivalSchema,
  citySchema,
  itinerarySchema,
  lineSchema,
  nearbyStopSchema,
  searchResultSchema,
  serviceAlertSchema,
  stopSchema,
  walkLegSchema,
  type Diagnostics,
  type PlanRequest,
  type Point,
  type WalkRequest,
} from '@transit/core/model';
import { stopWeekSchema } from '@transit/core/week';
import { z } from 'zod';
import { currentCity } from '@/stores/cities';
import { useSettings } from '@/stores/settings';
import { request } from './request';

function get<T>(schema: z.ZodType<T>, url: string, params: object, signal?: AbortSignal) {
  const lang = useSettings.getState().language;
  return request(schema, { url, params: { ...params, lang } }, signal);
}

function route<T>(schema: z.ZodType<T>, url: string, body: PlanRequest, signal?: AbortSignal) {
  const { avoidSteps, pace, language: lang } = useSettings.getState();
  const data = { avoidSteps, pace, lang, ...body };
  return request(schema, { method: 'POST', url, data }, signal);
}

const stopPath = (id: string) => `/stops/${encodeURIComponent(id)}`;
const linePath = (id: string) => `/lines/${encodeURIComponent(id)}`;
const around = (point?: Point) => ({ city: currentCity()?.id, lat: point?.lat, lon: point?.lon });

/** Each call adds the rider's language, and where they matter the city, pace and Avoid steps. */
export const backend = {
  cities: (signal?: AbortSignal) => get(citySchema.array(), '/cities', {}, signal),
  nearbyStops: (point: Point, signal?: AbortSignal) =>
    get(nearbyStopSchema.array(), '/stops/nearby', around(point), signal),
  stop: (id: string, signal?: AbortSignal) => get(stopSchema, stopPath(id), {}, signal),
  line: (id: string, signal?: AbortSignal) => get(lineSchema, linePath(id), {}, signal),
  arrivals: (stopId: string, time?: string, signal?: AbortSignal) =>
    get(arrivalSchema.array(), `${stopPath(stopId)}/arrivals`, { time }, signal),
  alerts: (stopId: string, signal?: AbortSignal) =>
    get(serviceAlertSchema.array(), `${stopPath(stopId)}/alerts`, {}, signal),
  week: (stopId: string) => get(stopWeekSchema, `${stopPath(stopId)}/week`, {}),
  timetable: (lineId: string, stop: string, date: string, signal?: AbortSignal) =>
    get(arrivalSchema.array(), `${linePath(lineId)}/timetable`, { stop, date }, signal),
  search: (q: string, near?: Point, signal?: AbortSignal) =>
    get(searchResultSchema.array(), '/search', { q, ...around(near) }, signal),
  plan: (body: PlanRequest, signal?: AbortSignal) =>
    route(itinerarySchema.array(), '/plan', body, signal),
  walk: (body: WalkRequest, signal?: AbortSignal) => route(walkLegSchema, '/walk', body, signal),
  diagnostics: (data: Diagnostics) =>
    request(z.unknown(), { method: 'POST', url: '/diagnostics', data }),
};
