import { z } from 'zod';
import { instantSchema, languageSchema, paceSchema, pointSchema } from './basics.ts';

export const MAX_SEARCH_LENGTH = 200;
export const MAX_ID_LENGTH = 200;

/** What the legs call this end of the trip. */
const endName = z.string().max(MAX_SEARCH_LENGTH).optional();

export const tripEndSchema = z.union(
  [
    z.object({ stopId: z.string().min(1).max(MAX_ID_LENGTH), name: endName }),
    pointSchema.extend({ name: endName }),
  ],
  { error: 'expected {lat, lon} or {stopId}' },
);
export type TripEnd = z.infer<typeof tripEndSchema>;

export const walkRequestSchema = z.object({
  from: tripEndSchema,
  to: tripEndSchema,
  time: instantSchema.optional(),
  avoidSteps: z.boolean().optional(),
  pace: paceSchema.optional(),
  lang: languageSchema.optional(),
});
export type WalkRequest = z.infer<typeof walkRequestSchema>;

export const planRequestSchema = walkRequestSchema.extend({ arriveBy: z.boolean().optional() });
export type PlanRequest = z.infer<typeof planRequestSchema>;
