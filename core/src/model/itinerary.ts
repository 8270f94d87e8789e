import { z } from 'zod';
import { instantSchema, pointSchema, utcOffsetsSchema } from './basics.ts';
import { lineLabelSchema, streetSideSchema } from './network.ts';

// Optional fields refine the guidance; a trip written without them still replays.

export const turnSchema = z.enum([
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
]);
export type Turn = z.infer<typeof turnSchema>;

export const crossingKindSchema = z.enum(['audible', 'signalled', 'marked', 'unmarked', 'unknown']);
export type CrossingKind = z.infer<typeof crossingKindSchema>;

export const walkFeatureSchema = z.enum([
  'steps',
  'stepsUp',
  'stepsDown',
  'underpass',
  'footbridge',
  'lift',
  'gate',
  'noMappedPath',
]);
export type WalkFeature = z.infer<typeof walkFeatureSchema>;

export const walkStepSchema = pointSchema.extend({
  kind: z.enum(['straight', 'turn', 'crossing', 'noPavement']),
  instruction: z.string(),
  /** Metres along the leg's polyline. */
  atM: z.number().optional(),
  /** The street crossed, for a crossing; otherwise the street walked from here. */
  street: z.string().optional(),
  turn: turnSchema.optional(),
  /** The hand that the road is on from here. */
  roadSide: z.enum(['left', 'right']).optional(),
  crossing: crossingKindSchema.optional(),
  /** What a crossing goes over, where that is more than a road. */
  tracks: z.enum(['tram', 'rail', 'roadAndTram']).optional(),
  /** On a `straight` step: something underfoot that starts here. */
  feature: walkFeatureSchema.optional(),
  /** How far the stretch with no pavement runs. */
  lengthM: z.number().optional(),
});
export type WalkStep = z.infer<typeof walkStepSchema>;

/** A mapped way into a building, grounds or station. */
export const doorwaySchema = z.object({
  kind: z.enum(['door', 'gate', 'station']),
  name: z.string().optional(),
});
export type Doorway = z.infer<typeof doorwaySchema>;

const legSchemaBase = z.object({
  fromName: z.string(),
  toName: z.string(),
  stopIds: z.array(z.string()),
  /** Encoded with precision 5. */
  polyline: z.string(),
  steps: z.array(walkStepSchema),
  departAt: instantSchema,
  arriveAt: instantSchema,
  distanceM: z.number(),
});

export const walkLegSchema = legSchemaBase.extend({
  type: z.literal('walk'),
  lineId: z.null(),
  /** The side of the street that the stop walked to is on, as the rider comes up to it. */
  streetSide: streetSideSchema.optional(),
  fromDoorway: doorwaySchema.optional(),
  toDoorway: doorwaySchema.optional(),
  /** Simplified streets around the walk, for the plain map. */
  outlines: z.array(z.object({ polyline: z.string(), isRoad: z.boolean() })).optional(),
});
export type WalkLeg = z.infer<typeof walkLegSchema>;

export const callSchema = pointSchema.extend({
  stopId: z.string(),
  name: z.string(),
  scheduledAt: instantSchema,
  estimatedAt: instantSchema.nullable(),
  isRequestStop: z.boolean().optional(),
});
export type Call = z.infer<typeof callSchema>;

export const rideLegSchema = legSchemaBase.extend({
  type: z.literal('ride'),
  lineId: z.string(),
  tripId: z.string(),
  /** From boarding to alighting. */
  calls: z.array(callSchema).min(2),
  line: lineLabelSchema.optional(),
  headsign: z.string().optional(),
  estimateMadeAt: instantSchema.optional(),
  /** The call after alighting, for a rider who is carried past. */
  callBeyond: callSchema.optional(),
  /** The line's next departures from the boarding stop, for a missed vehicle with no connection. */
  laterDepartures: z.array(instantSchema).optional(),
});
export type RideLeg = z.infer<typeof rideLegSchema>;

export const legSchema = z.discriminatedUnion('type', [walkLegSchema, rideLegSchema]);
export type Leg = z.infer<typeof legSchema>;

export const planOptionSchema = z.enum(['fastest', 'fewerTransfers', 'lessWalking']);
export type PlanOption = z.infer<typeof planOptionSchema>;

export const itinerarySchema = z.object({
  id: z.string(),
  option: planOptionSchema,
  legs: z.array(legSchema).min(1),
  durationMin: z.number(),
  transfers: z.number(),
  walkM: z.number(),
  hasNoPavement: z.boolean(),
  departAt: instantSchema,
  arriveAt: instantSchema,
  /** An earlier option with the same route. */
  sameAs: planOptionSchema.nullable(),
  /** Nothing runs within an hour of the time asked, so the duration leaves out that wait. */
  isAfterLongWait: z.boolean().optional(),
  utcOffsets: utcOffsetsSchema.optional(),
});
export type Itinerary = z.infer<typeof itinerarySchema>;
