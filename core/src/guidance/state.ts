import { z } from 'zod';
import {
  itinerarySchema,
  lineLabelSchema,
  pointSchema,
  tripEndSchema,
  tripStateSchema,
} from '../model/index.ts';
import { guidanceSettingsSchema } from './events.ts';

// Times are epoch milliseconds on the engine's own clock (sensing/clock.ts), unless a field says otherwise.

export const GUIDANCE_STATE_VERSION = 1;

const time = z.number();
const metres = z.number();
const index = z.int().nonnegative();

const sampleSchema = pointSchema.extend({
  time,
  accuracy: metres,
  /** The receiver's own readings, or null. */
  speed: z.number().nullable(),
  course: z.number().nullable(),
});
export type Sample = z.infer<typeof sampleSchema>;

const motionSchema = z.object({
  last: sampleSchema.nullable(),
  beforeLast: sampleSchema.nullable(),
  /** The scatter from fix to fix, which sets a floor under the accuracy that they claim. */
  jitterM: metres,
  /** The believed fixes of the last minute or so, thinned, oldest first. */
  trail: z.array(sampleSchema),
  /** Since when the believed fixes have agreed with each other. */
  agreedSince: time,
  jumpedAt: time.nullable(),
  /** The last gap in the believed fixes. */
  outage: z.object({ endedAt: time, seconds: z.number() }).nullable(),
  /** Fixes that agree with each other but not with the believed ones. */
  doubted: z.object({ first: sampleSchema, last: sampleSchema }).nullable(),
  speed: z.number().nullable(),
  course: z.number().nullable(),
  /** The start of the present spell above walking pace, or null while at or below it. */
  fastSince: time.nullable(),
  slowSince: time.nullable(),
  /** The evidence for vehicle speed is too strong to be noise. */
  isRiding: z.boolean(),
});
export type Motion = z.infer<typeof motionSchema>;

const trackSchema = z.object({
  /** The places along the path that the fixes so far allow, best first. */
  guesses: z.array(z.object({ alongM: metres, cost: z.number() })),
  /** The last fix that was near the path. */
  matched: pointSchema.extend({ time }).nullable(),
  /** How far the last fix was from the path, or null if it was not near the path. */
  offM: metres.nullable(),
});
export type Track = z.infer<typeof trackSchema>;

const walkPhaseSchema = z.object({
  type: z.literal('walk'),
  since: time,
  track: trackSchema,
  furthestM: metres,
  offSince: time.nullable(),
  shownM: metres,
  /** Indexes of the nearby prompts that have been spoken, and of the turns recalled. */
  warned: z.array(index),
  reminded: z.array(index),
  hasToldWay: z.boolean(),
  hasBriefedMetro: z.boolean(),
  spokeAtM: metres,
});
export type WalkPhase = z.infer<typeof walkPhaseSchema>;

const departureSchema = z.object({
  at: time,
  tripId: z.string().nullable(),
  estimateMadeAt: time.nullable(),
  isCancelled: z.boolean(),
});
export type Departure = z.infer<typeof departureSchema>;

const waitPhaseSchema = z.object({
  type: z.literal('wait'),
  since: time,
  track: trackSchema,
  departure: departureSchema.nullable(),
  /** The departure time that the rider last heard. */
  toldAt: time.nullable(),
  hasToldDue: z.boolean(),
  toldFirstLineId: z.string().nullable(),
  /** The last fix that showed the rider not yet on a train. */
  seenWaitingAt: time,
  hasBeenAtStop: z.boolean(),
});
export type WaitPhase = z.infer<typeof waitPhaseSchema>;

const ridePhaseSchema = z.object({
  type: z.literal('ride'),
  track: trackSchema,
  /** The furthest sure place along the line. */
  passedM: metres,
  /** The last call left behind. It goes back only when the rider corrects it. */
  leftCall: index,
  namedCall: index,
  alert: z.enum(['getReady', 'getOff', 'arriving']).nullable(),
  alertAt: time,
  /** A moment and the running time from the boarding stop that had been covered by then. */
  anchor: z.object({ at: time, runMs: z.number(), isAssumed: z.boolean() }),
  hasToldEstimate: z.boolean(),
  /** Underground: the present run of fixes on the line, and whether it has shown a moving train. */
  sighting: z.object({ since: time, fromM: metres, at: time, isTracked: z.boolean() }).nullable(),
  /** How far off the line the fixes run, and which way, while the vehicle moves. */
  usualOffM: metres,
  vehicleCourse: z.number().nullable(),
  offSince: time.nullable(),
  /** On a hop with no shape, the nearest that the vehicle has been to the hop's end. */
  nearestNextM: metres,
  closestExitM: metres,
  atExitSince: time.nullable(),
  /** Since the vehicle last moved at its own speed: the call where it halted, and so opened its doors. */
  haltedCall: index.nullable(),
  /** Where the rider has stayed, as far as the fixes can tell, and since when. */
  halt: pointSchema.extend({ since: time }).nullable().default(null),
  /** The last call after which the rider was asked whether they got off. */
  askedCall: index.nullable(),
  /** The rider has said so, which holds until the vehicle next moves at its own speed. */
  isSurelyAboard: z.boolean(),
});
export type RidePhase = z.infer<typeof ridePhaseSchema>;

const problemSchema = z.object({
  kind: z.enum(['offRoute', 'missedVehicle', 'earlyExit', 'missedStop', 'wrongWay']),
  cause: z.enum(['backwards', 'cancelled', 'unsure']).nullable(),
  /** The leg that it is about, which for a missed stop can be an earlier one. */
  legIndex: index,
  /**
   * The distance in its message, fixed so that the message does not change with every fix. For
   * going the wrong way, the earliest place reached along the path.
   */
  metres,
});
export type Problem = z.infer<typeof problemSchema>;

const askSchema = z.object({
  id: z.string(),
  type: z.enum(['walk', 'plan']),
  /** Null until the rider is off the vehicle. */
  from: tripEndSchema.nullable(),
  at: time,
  /** The rider pressed a button, so a failure is always spoken. */
  isByRider: z.boolean(),
});
export type Ask = z.infer<typeof askSchema>;

const progressSchema = z.object({
  version: z.literal(GUIDANCE_STATE_VERSION),
  planRevision: index,
  settings: guidanceSettingsSchema,
  status: tripStateSchema,
  legIndex: index,
  /** On the caller's clock. */
  startedAt: time.nullable(),
  endedAt: time.nullable(),
  clock: z.object({
    now: time,
    aheadMs: z.number(),
    fixShiftMs: z.number(),
    skew: z.object({ ms: z.number(), fixTime: time, count: index }).nullable(),
  }),
  motion: motionSchema,
  compass: z.object({ degrees: z.number(), at: time }).nullable(),
  phase: z.discriminatedUnion('type', [walkPhaseSchema, waitPhaseSchema, ridePhaseSchema]),
  spokeAt: time,
  isSignalLost: z.boolean(),
  problem: problemSchema.nullable(),
  /** The ride that has just ended, while the rider could still be on it. */
  justLeft: z.object({ legIndex: index, at: time }).nullable(),
  reached: z.object({ name: z.string(), at: time, elapsedMs: z.number() }).nullable(),
  /** The backend's last list of arrivals at the stop of the next ride. */
  listed: z
    .object({
      legIndex: index,
      departures: z.array(departureSchema),
      others: z.array(z.object({ at: time, line: lineLabelSchema })),
    })
    .nullable(),
  ask: askSchema.nullable(),
  askCount: index,
  askFailedAt: time.nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

/** `plan` changes only with a new walk or plan, so a phone stores it apart from `progress`. */
export const guidanceStateSchema = z
  .object({
    plan: z.object({ revision: index, itinerary: itinerarySchema }),
    progress: progressSchema,
  })
  .refine(({ plan, progress }) => {
    const leg = plan.itinerary.legs[progress.legIndex];
    const fitsPhase = leg && (leg.type === 'walk') === (progress.phase.type === 'walk');
    return plan.revision === progress.planRevision && fitsPhase;
  }, 'the progress belongs to another plan');
export type GuidanceState = z.infer<typeof guidanceStateSchema>;
