import { z } from 'zod';
import { languageSchema, paceSchema, pointSchema } from '../model/index.ts';
import type { Arrival, Itinerary, WalkLeg } from '../model/index.ts';
import type { RiderAction } from '../wording/index.ts';

/** One reading, as the phone gave it. Null, a negative number and Android's 0 all mean unknown. */
export const fixSchema = pointSchema.extend({
  /** Epoch milliseconds. */
  time: z.number(),
  /** Metres. */
  accuracy: z.number().nullish(),
  /** Metres a second. */
  speed: z.number().nullish(),
  /** Degrees clockwise from true north. */
  course: z.number().nullish(),
});
export type Fix = z.infer<typeof fixSchema>;

export const guidanceSettingsSchema = z.object({
  /** Of the screen and notifications. */
  language: languageSchema,
  /** Differs from `language` on a phone that has no voice for it. */
  speechLanguage: languageSchema,
  announceStops: z.boolean(),
  pace: paceSchema,
  avoidSteps: z.boolean(),
});
export type GuidanceSettings = z.infer<typeof guidanceSettingsSchema>;

/** The nearest stop and the street underfoot, as the backend gives them. */
export interface NearbyPlace {
  name: string;
  distanceM: number;
  fromStreet: string | null;
}

export type Happening =
  | { type: 'start' | 'pause' | 'resume' | 'end' | 'tick' | 'repeat' | RiderAction }
  /** In any order, with repeats and old ones. */
  | { type: 'fixes'; fixes: readonly Fix[] }
  /** The compass in true degrees while the phone is held with the app open, else null. */
  | { type: 'heading'; degrees: number | null }
  /** The rider says which call of the ride the vehicle is at, or has just left. */
  | { type: 'atStation'; callIndex: number }
  | {
      type: 'whereAmI';
      /** From the backend. Without it the answer comes from the itinerary alone. */
      nearby?: NearbyPlace;
    }
  | { type: 'settings'; settings: GuidanceSettings }
  | { type: 'arrivals'; stopId: string; arrivals: readonly Arrival[] }
  | { type: 'newWalk'; requestId: string; leg: WalkLeg }
  | { type: 'newPlan'; requestId: string; itinerary: Itinerary }
  | { type: 'requestFailed'; requestId: string; cause: 'noConnection' | 'noRoute' };

/** `at` is the caller's clock in epoch milliseconds: the engine has none. */
export type GuidanceEvent = Happening & { at: number };
