import {
  itinerarySchema,
  MAX_SEARCH_LENGTH,
  planRequestSchema,
  searchResultSchema,
  walkLegSchema,
  walkRequestSchema,
  type Language,
  type WalkRequest,
} from '@transit/core/model';
import { z } from 'zod';
import { bestRows } from '../search/index.ts';
import { cityQuery, languageQuery, positionQuery, type Routes } from './api.ts';
import { answers } from './errors.ts';
import { createWorkQueue } from './work-queue.ts';

const searchQuery = cityQuery
  .extend({ q: z.string().max(MAX_SEARCH_LENGTH), ...positionQuery.partial().shape })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: 'give both lat and lon, or neither',
  });

export const tripRoutes: Routes = async (api, { cities, now }) => {
  const inTurn = createWorkQueue(api.server);

  function setting(body: WalkRequest, queryLang: Language | undefined) {
    const { planner, language } = cities.between(body.from, body.to);
    return { planner, context: { nowMs: now(), lang: body.lang ?? queryLang ?? language } };
  }

  api.get(
    '/search',
    {
      schema: {
        summary: 'Stops, addresses and places, best first',
        querystring: searchQuery,
        response: answers(z.array(searchResultSchema)),
      },
    },
    ({ query: { q, city, lat, lon, lang } }) => {
      const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return bestRows(
        cities
          .toSearch(city, near)
          .flatMap(({ search, language }) => search.score(q, { near, lang: lang ?? language })),
      );
    },
  );

  api.post(
    '/plan',
    {
      schema: {
        summary: 'Three options: fastest, fewer transfers and less walking',
        querystring: languageQuery,
        body: planRequestSchema,
        response: answers(z.array(itinerarySchema)),
      },
    },
    ({ body, query }) => {
      const { planner, context } = setting(body, query.lang);
      return inTurn(() => planner.plan(body, context));
    },
  );

  api.post(
    '/walk',
    {
      schema: {
        summary: 'One walk, with its steps',
        querystring: languageQuery,
        body: walkRequestSchema,
        response: answers(walkLegSchema),
      },
    },
    ({ body, query }) => {
      const { planner, context } = setting(body, query.lang);
      return inTurn(() => planner.walk(body, context));
    },
  );
};
