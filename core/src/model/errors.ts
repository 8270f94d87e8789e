import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalidRequest',
  'notFound',
  'unknownCity',
  'unknownStop',
  'unknownLine',
  'tooLarge',
  'outsideCity',
  'noStreetNearby',
  'samePlace',
  'noRoute',
  'noStepFreeRoute',
  'tooFarToWalk',
  'beforeTimetable',
  'pastTimetable',
  'rateLimited',
  'overloaded',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z.object({ code: errorCodeSchema, message: z.string() });
