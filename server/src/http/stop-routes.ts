import {
  arrivalSchema,
  dateSchema,
  instantSchema,
  lineSchema,
  nearbyStopSchema,
  serviceAlertSchema,
  stopSchema,
  type Language,
} from '@transit/core/model';
import { cityDate } from '@transit/core/time';
import { packWeek, stopWeekSchema } from '@transit/core/week';
import { z } from 'zod';
import { nearbyStops } from '../city/nearby-stops.ts';
import { RequestFault } from '../faults.ts';
import { cityQuery, idParams, idSchema, languageQuery, positionQuery, type Routes } from './api.ts';
import { answers } from './errors.ts';

export const stopRoutes: Routes = async (api, { cities, now }) => {
  function findStop(id: string, asked: Language | undefined) {
    const city = cities.owning(id, 'unknownStop');
    const index = city.timetable.stopIndex(id);
    if (index === undefined) throw new RequestFault('unknownStop');
    const lang = asked ?? city.language;
    return { ...city, lang, stop: city.timetable.stop(index, lang) };
  }

  api.get(
    '/stops/nearby',
    {
      schema: {
        summary: 'Stops near a position, nearest first',
        querystring: cityQuery.extend(positionQuery.shape),
        response: answers(z.array(nearbyStopSchema)),
      },
    },
    ({ query }) => {
      const position = { lat: query.lat, lon: query.lon };
      const city = cities.at(position, query.city);
      return nearbyStops(city, position, query.lang ?? city.language);
    },
  );

  api.get(
    '/stops/:id',
    {
      schema: {
        summary: 'One stop',
        params: idParams,
        querystring: languageQuery,
        response: answers(stopSchema),
      },
    },
    ({ params, query }) => findStop(params.id, query.lang).stop,
  );

  api.get(
    '/stops/:id/week',
    {
      schema: {
        summary: "A stop's timetables for the coming week, packed for offline use",
        params: idParams,
        querystring: languageQuery,
        response: answers(stopWeekSchema),
      },
    },
    ({ params, query }) => {
      const { stop, timetable, utcOffsets, lang } = findStop(params.id, query.lang);
      return packWeek(stop.lineIds, cityDate(now(), utcOffsets), timetable.data, (lineId, date) =>
        timetable.departures(lineId, stop.id, date, lang),
      );
    },
  );

  api.get(
    '/stops/:id/arrivals',
    {
      schema: {
        summary: "Each line's next departures, live where the agency says",
        params: idParams,
        querystring: languageQuery.extend({ time: instantSchema.optional() }),
        response: answers(z.array(arrivalSchema)),
      },
    },
    ({ params, query }) => {
      const { timetable, lang } = findStop(params.id, query.lang);
      return timetable.arrivals(params.id, query.time ? Date.parse(query.time) : now(), lang);
    },
  );

  api.get(
    '/stops/:id/alerts',
    {
      schema: {
        summary: 'Service alerts that are active now',
        params: idParams,
        querystring: languageQuery,
        response: answers(z.array(serviceAlertSchema)),
      },
    },
    ({ params, query }) => {
      const { timetable, lang } = findStop(params.id, query.lang);
      return timetable.alerts(params.id, now(), lang);
    },
  );

  api.get(
    '/lines/:id',
    {
      schema: {
        summary: 'One line, with its stops',
        params: idParams,
        querystring: languageQuery,
        response: answers(lineSchema),
      },
    },
    ({ params, query }) => {
      const { timetable, language } = cities.owning(params.id, 'unknownLine');
      return timetable.line(params.id, query.lang ?? language);
    },
  );

  api.get(
    '/lines/:id/timetable',
    {
      schema: {
        summary: "A line's departures from a stop on one service day, by default today",
        params: idParams,
        querystring: languageQuery.extend({ stop: idSchema, date: dateSchema.optional() }),
        response: answers(z.array(arrivalSchema)),
      },
    },
    ({ params, query }) => {
      const { timetable, language, utcOffsets } = cities.owning(params.id, 'unknownLine');
      const date = query.date ?? cityDate(now(), utcOffsets);
      return timetable.departures(params.id, query.stop, date, query.lang ?? language);
    },
  );
};
