import { instantSchema } from '@transit/core/model';
import { z } from 'zod';

/** What one message held. */
export interface Reading<Content> {
  content: Content;
  madeAtMs: number | undefined;
  entityCount: number;
  matchedCount: number;
}

const feedStatusSchema = z.object({
  /** `unmatched`: none of its trips is in the timetable, which is probably out of date. */
  state: z.enum(['waiting', 'live', 'unmatched', 'frozen', 'unreachable', 'garbled']),
  /** When false, riders get the timetable's times, or no alerts. */
  isInUse: z.boolean(),
  /** When the agency made the last message that could be read. */
  madeAt: instantSchema.nullable(),
  ageSeconds: z.number().nullable(),
  /** That message's trips or alerts, and how many of them the timetable has. */
  entityCount: z.number(),
  matchedCount: z.number(),
  failuresInARow: z.number(),
  problem: z.string().nullable(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

/** A feed that the city doesn't have is null. */
export const realtimeStatusSchema = z.object({
  tripUpdates: feedStatusSchema.nullable(),
  alerts: feedStatusSchema.nullable(),
});
export type RealtimeStatus = z.infer<typeof realtimeStatusSchema>;
