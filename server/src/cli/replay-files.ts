import { readFile } from 'node:fs/promises';
import { fixSchema, type Fix } from '@transit/core/guidance';
import { itinerarySchema, type Itinerary } from '@transit/core/model';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { causeOf, InputFault } from '../faults.ts';

/** Any failure to read or understand a file becomes one line that names it. */
async function readAs<T>(path: string, understand: (text: string) => T): Promise<T> {
  try {
    // TextDecoder drops the byte-order mark that some editors add.
    return understand(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const place = issue?.path.length ? `${z.core.toDotPath(issue.path)}: ` : '';
    const cause = issue ? `${place}${issue.message}` : causeOf(error);
    throw new InputFault(`${path}: ${cause.replace(/\s+/g, ' ')}`);
  }
}

/** One itinerary, or the first of the three that /plan answers with. */
export const readItinerary = (path: string): Promise<Itinerary> =>
  readAs(path, (text) => {
    const json: unknown = JSON.parse(text);
    return itinerarySchema.parse(Array.isArray(json) ? json[0] : json);
  });

const GPX_LISTS = new Set(['trk', 'trkseg', 'trkpt', 'wpt']);
const gpxParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
  removeNSPrefix: true,
  processEntities: false,
  isArray: (name) => GPX_LISTS.has(name),
});

const reading = z.number().optional().catch(undefined);
const readingsSchema = z.object({
  accuracy: reading,
  speed: reading,
  course: reading,
  bearing: reading,
});
const gpxPointsSchema = z
  .array(
    readingsSchema.extend({
      lat: z.number(),
      lon: z.number(),
      // The standard asks for a date; some recorders write epoch milliseconds.
      time: z.union([z.number(), z.string().transform(Date.parse).pipe(z.number())], {
        error: 'expected a date and time',
      }),
      extensions: readingsSchema
        .extend({ TrackPointExtension: readingsSchema.optional().catch(undefined) })
        .optional()
        .catch(undefined),
    }),
  )
  .default([]);
/** An element with nothing in it is read as an empty string. */
const element = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((value) => (value === '' ? {} : value), z.object(shape));
const gpxSchema = z.object({
  gpx: element({
    trk: z
      .array(element({ trkseg: z.array(element({ trkpt: gpxPointsSchema })).default([]) }))
      .default([]),
    wpt: z.unknown().optional(),
  }),
});

function gpxFixes(text: string): unknown[] {
  const { trk, wpt } = gpxSchema.parse(gpxParser.parse(text, true)).gpx;
  const tracked = trk.flatMap(({ trkseg }) => trkseg.flatMap(({ trkpt }) => trkpt));
  // Beside a track, waypoints are landmarks. Alone they are the track, as Xcode writes one.
  return (tracked.length > 0 ? tracked : gpxPointsSchema.parse(wpt)).map((point) => {
    const { accuracy, speed, course, bearing } = {
      ...point.extensions?.TrackPointExtension,
      ...point.extensions,
      ...point,
    };
    return {
      time: point.time,
      lat: point.lat,
      lon: point.lon,
      accuracy,
      speed,
      course: course ?? bearing,
    };
  });
}

const fixesSchema = z.array(fixSchema).min(1, 'it holds no fixes');

/** GPX, or a JSON array of fixes. */
export const readFixes = (path: string): Promise<Fix[]> =>
  readAs(path, (text) =>
    fixesSchema.parse(text.trimStart().startsWith('<') ? gpxFixes(text) : JSON.parse(text)),
  );
