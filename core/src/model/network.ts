import { z } from 'zod';
import {
  boundsSchema,
  dateSchema,
  instantSchema,
  languageSchema,
  pointSchema,
  utcOffsetsSchema,
} from './basics.ts';

export const modeSchema = z.enum(['bus', 'trolleybus', 'tram', 'metro', 'other']);
export type Mode = z.infer<typeof modeSchema>;

export const badgeShapeSchema = z.enum(['circle', 'square', 'triangle', 'diamond', 'hexagon']);
export type BadgeShape = z.infer<typeof badgeShapeSchema>;

export const SHAPE_OF_MODE: Record<Mode, BadgeShape> = {
  bus: 'square',
  trolleybus: 'triangle',
  tram: 'diamond',
  metro: 'circle',
  other: 'hexagon',
};

/** Gives the mode `other` its own word. */
export const otherVehicleSchema = z.enum(['train', 'ferry', 'cableCar', 'funicular']);
export type OtherVehicle = z.infer<typeof otherVehicleSchema>;

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  modes: z.array(modeSchema),
  feedId: z.string(),
  hasRealtime: z.boolean(),
  isSample: z.boolean(),
  language: languageSchema,
  timeZone: z.string(),
  utcOffsets: utcOffsetsSchema,
  bounds: boundsSchema,
  centre: pointSchema,
  /** Degrees to add to a magnetic bearing for a true one. */
  declination: z.number(),
  credits: z.array(z.object({ name: z.string(), licence: z.string(), url: z.string() })),
  lastDate: dateSchema,
  /** Where shared links point, if not at the backend's own address. */
  publicUrl: z.string().optional(),
});
export type City = z.infer<typeof citySchema>;

/** What a badge and its spoken name need. */
export const lineLabelSchema = z.object({
  id: z.string(),
  shortName: z.string(),
  mode: modeSchema,
  vehicle: otherVehicleSchema.optional(),
});
export type LineLabel = z.infer<typeof lineLabelSchema>;

export const streetSideSchema = z.enum(['left', 'right', 'unknown']);
export type StreetSide = z.infer<typeof streetSideSchema>;

export const stopSchema = pointSchema.extend({
  id: z.string(),
  cityId: z.string(),
  name: z.string(),
  /** The number on the pole. */
  code: z.string().optional(),
  /** Where its lines head, as a phrase: "to Centre". */
  headingLabel: z.string().optional(),
  streetSide: streetSideSchema,
  isRequestStop: z.boolean(),
  lineIds: z.array(z.string()),
  lines: z.array(lineLabelSchema),
});
export type Stop = z.infer<typeof stopSchema>;

export const nearbyStopSchema = stopSchema.extend({
  distanceM: z.number(),
  /** The street that the asked position is on. */
  fromStreet: z.string().nullable(),
});
export type StopWithDistance = z.infer<typeof nearbyStopSchema>;

export const lineSchema = lineLabelSchema.extend({
  cityId: z.string(),
  shape: badgeShapeSchema,
  /** The feed's colour. Badges take theirs from the theme. */
  colour: z.string(),
  stops: z.array(stopSchema),
  directions: z.array(z.object({ headsign: z.string(), stopIds: z.array(z.string()) })),
});
export type Line = z.infer<typeof lineSchema>;

export const arrivalSchema = z.object({
  stopId: z.string(),
  lineId: z.string(),
  line: lineLabelSchema,
  tripId: z.string(),
  headsign: z.string(),
  scheduledAt: instantSchema,
  estimatedAt: instantSchema.nullable(),
  isRealtime: z.boolean(),
  /** When the agency made the estimate, which decides whether it is stale. */
  estimateMadeAt: instantSchema.nullable(),
  isCancelled: z.boolean(),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const serviceAlertSchema = z.object({
  id: z.string(),
  stopIds: z.array(z.string()),
  lineIds: z.array(z.string()),
  header: z.string(),
  body: z.string(),
  activeFrom: instantSchema,
  activeTo: instantSchema.nullable(),
});
export type ServiceAlert = z.infer<typeof serviceAlertSchema>;

export const searchResultSchema = pointSchema.extend({
  kind: z.enum(['stop', 'address', 'place']),
  name: z.string(),
  stopId: z.string().optional(),
  headingLabel: z.string().optional(),
  /** Tells apart rows of one name: a neighbourhood, a street or a stop code. */
  detail: z.string().optional(),
  lines: z.array(lineLabelSchema).optional(),
  entrance: pointSchema.optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;
