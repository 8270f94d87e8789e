import {
  citySchema,
  diagnosticEventSchema,
  diagnosticsSchema,
  errorBodySchema,
} from '@transit/core/model';
import { z } from 'zod';
import { cityHealth, cityHealthSchema, isWell } from '../city/city-health.ts';
import { describeCity } from '../city/describe-city.ts';
import { VERSION } from '../paths.ts';
import { languageQuery, type Routes } from './api.ts';
import { answers } from './errors.ts';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  version: z.string(),
  cities: z.array(cityHealthSchema),
  diagnostics: z
    .partialRecord(
      diagnosticsSchema.shape.platform,
      z.partialRecord(diagnosticEventSchema, z.int()),
    )
    .describe('Totals of the anonymous counts since the server started'),
});
type Health = z.infer<typeof healthSchema>;

export const serviceRoutes: Routes = async (api, { cities, refreshes, settings, now }) => {
  const diagnostics: Health['diagnostics'] = {};

  api.get(
    '/cities',
    {
      schema: {
        summary: 'The cities that this server has',
        querystring: languageQuery,
        response: answers(z.array(citySchema)),
      },
    },
    ({ query }) =>
      cities
        .all()
        .map((city) => ({ ...describeCity(city, query.lang), publicUrl: settings.publicUrl })),
  );

  api.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: "The age and state of each city's feeds",
        response: answers(healthSchema),
      },
    },
    (): Health => {
      const reports = cities
        .all()
        .map((city) => cityHealth(city, refreshes.faultOf(city.id), now()));
      const status = reports.length > 0 && reports.every(isWell) ? 'ok' : 'degraded';
      return { status, version: VERSION, cities: reports, diagnostics };
    },
  );

  api.post(
    '/diagnostics',
    {
      schema: {
        summary: 'Anonymous counts, from riders who turned them on',
        body: diagnosticsSchema.extend(languageQuery.shape),
        response: { 204: z.undefined(), '4xx': errorBodySchema },
      },
    },
    ({ body }, reply) => {
      const totals = (diagnostics[body.platform] ??= {});
      for (const event of diagnosticEventSchema.options) {
        const count = body.counts[event];
        if (count) totals[event] = (totals[event] ?? 0) + count;
      }
      reply.code(204).send();
    },
  );
};
