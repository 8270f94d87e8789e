import { z } from 'zod';

export const diagnosticEventSchema = z.enum([
  'planned',
  'planFailed',
  'tripStarted',
  'tripArrived',
  'tripEnded',
  'offRoute',
  'signalLost',
  'earlyExit',
  'missedStop',
  'noConnection',
  'screenCrashed',
]);
export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;

export const MAX_DIAGNOSTIC_COUNT = 100;

/** Fixed words and small whole numbers only: no field can hold a position or free text. */
export const diagnosticsSchema = z.strictObject({
  platform: z.enum(['ios', 'android', 'web']),
  counts: z.partialRecord(diagnosticEventSchema, z.int().min(1).max(MAX_DIAGNOSTIC_COUNT)),
});
export type Diagnostics = z.infer<typeof diagnosticsSchema>;
