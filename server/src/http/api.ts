import {
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_ID_LENGTH,
} from '@transit/core/model';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Cities } from '../city/cities.ts';
import type { RefreshSchedule } from '../city/refresh-schedule.ts';
import type { ServerSettings } from '../settings.ts';
import type { Surroundings } from '../surroundings.ts';

export interface ApiContext extends Surroundings {
  cities: Cities;
  refreshes: RefreshSchedule;
  settings: ServerSettings;
}

export type Routes = FastifyPluginAsyncZod<ApiContext>;

const DECIMAL = /^-?\d+(\.\d+)?(e-?\d+)?$/;

/** Stricter than coercion, which would read an empty `lat=` as the equator. */
const decimal = (schema: z.ZodNumber) =>
  z.string().regex(DECIMAL, 'expected a decimal number').transform(Number).pipe(schema);

export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const idParams = z.object({ id: idSchema });
export const languageQuery = z.object({ lang: languageSchema.optional() });
export const cityQuery = languageQuery.extend({ city: idSchema.optional() });
export const positionQuery = z.object({
  lat: decimal(latitudeSchema),
  lon: decimal(longitudeSchema),
});
