import { z } from 'zod';
import {
  instantSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  paceSchema,
  pointSchema,
} from './basics.ts';
import { lineLabelSchema } from './network.ts';
import { MAX_ID_LENGTH } from './requests.ts';

// What stays on the rider's phone. Phones and backup files hold these shapes, so a field can be
// added only as optional or with a default; any other change needs a new format version.

export const MAX_LABEL_LENGTH = 200;
export const MAX_PLACES = 100;
export const MAX_SAVED_ITEMS = 500;
export const TEXT_SCALE_RANGE = { min: 1, max: 3 } as const;
export const SPEECH_RATE_RANGE = { min: 0.5, max: 2 } as const;

const uuid = z.guid();
const reference = z.string().min(1).max(MAX_ID_LENGTH);
export const labelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

export const themeChoiceSchema = z.enum(['light', 'dark', 'highContrast', 'system']);
export type ThemeChoice = z.infer<typeof themeChoiceSchema>;

export const settingsSchema = z.object({
  theme: themeChoiceSchema,
  textScale: z.number().min(TEXT_SCALE_RANGE.min).max(TEXT_SCALE_RANGE.max),
  voices: z.partialRecord(languageSchema, z.string().max(500)),
  rate: z.number().min(SPEECH_RATE_RANGE.min).max(SPEECH_RATE_RANGE.max),
  vibration: z.boolean(),
  announceStops: z.boolean(),
  shake: z.boolean(),
  /** Null until the rider has chosen, which needs the backend's list. */
  cityId: reference.nullable(),
  language: languageSchema,
  diagnostics: z.boolean(),
  avoidSteps: z.boolean().default(false),
  pace: paceSchema.default('normal'),
});
export type Settings = z.infer<typeof settingsSchema>;

const placeSchema = pointSchema.extend({
  id: uuid,
  kind: z.enum(['home', 'work', 'custom']),
  label: labelSchema,
  entranceLat: latitudeSchema.nullable(),
  entranceLon: longitudeSchema.nullable(),
  /** What the place was called where the rider picked it. */
  address: labelSchema.optional(),
});
export type Place = z.infer<typeof placeSchema>;

const savedItemSchema = z.object({
  id: uuid,
  type: z.enum(['stop', 'line']),
  refId: reference,
  label: labelSchema,
  createdAt: instantSchema,
  /** Tells a stop from its namesakes even after it has left the feed. */
  headingLabel: labelSchema.optional(),
  /** A saved line's badge. */
  line: lineLabelSchema.extend({ id: reference, shortName: labelSchema }).optional(),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

export const collectionSchema = z.object({
  places: z.array(placeSchema).max(MAX_PLACES),
  savedItems: z.array(savedItemSchema).max(MAX_SAVED_ITEMS),
});
/** Everything that a rider has saved. */
export type Collection = z.infer<typeof collectionSchema>;

export const BACKUP_VERSION = 1;

export const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  ...collectionSchema.shape,
  settings: settingsSchema,
});
export type Backup = z.infer<typeof backupSchema>;

export const reminderSchema = z.object({
  id: uuid,
  stopId: reference,
  lineId: reference,
  leaveAt: instantSchema,
  notificationId: z.string(),
  state: z.enum(['scheduled', 'fired', 'cancelled']),
  // Enough to list the reminder, and to schedule it again, with no connection.
  stopName: z.string(),
  line: lineLabelSchema,
  headsign: z.string(),
  scheduledAt: instantSchema,
});
export type Reminder = z.infer<typeof reminderSchema>;

export const tripStateSchema = z.enum(['planned', 'active', 'paused', 'ended', 'arrived']);
