import { z } from 'zod';

export const languageSchema = z.enum(['bg', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const instantSchema = z.iso.datetime({ offset: true });
export const dateSchema = z.iso.date();

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

export const boundsSchema = z.object({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

/** A time zone as a list of changes, oldest first, because Hermes misformats named zones. */
export const utcOffsetsSchema = z.array(z.object({ from: instantSchema, minutes: z.number() }));
export type UtcOffsets = z.infer<typeof utcOffsetsSchema>;

export const paceSchema = z.enum(['slow', 'normal', 'brisk']);
export type Pace = z.infer<typeof paceSchema>;

/** Metres a second. */
export const WALKING_SPEED: Record<Pace, number> = { slow: 0.85, normal: 1.2, brisk: 1.5 };
