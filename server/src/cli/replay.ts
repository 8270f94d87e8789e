import {
  plannedGuidance,
  playEvents,
  playRecording,
  simulateTrip,
  type Cue,
} from '@transit/core/guidance';
import type { Language } from '@transit/core/model';
import { SECOND_MS } from '@transit/core/time';
import { oneLine } from './printing.ts';
import { readFixes, readItinerary } from './replay-files.ts';

export interface ReplayOptions {
  itinerary: string;
  fixes?: string;
  lang?: Language;
  json?: boolean;
}

const jsonLine = ({ at, kind, text, legIndex, stopId }: Cue): string =>
  JSON.stringify({ time: at, kind, text, legIndex, stopId });

function plainLine({ at, kind, text }: Cue, startedAt: number): string {
  const seconds = Math.round((at - startedAt) / SECOND_MS);
  const elapsed = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return `${elapsed.padStart(6)}  ${kind.padEnd(13)}  ${oneLine(text)}`;
}

export async function replayLines(options: ReplayOptions): Promise<string[]> {
  const itinerary = await readItinerary(options.itinerary);
  const language = options.lang ?? 'en';
  const planned = plannedGuidance(itinerary, {
    language,
    speechLanguage: language,
    announceStops: true,
    pace: 'normal',
    avoidSteps: false,
  });
  const { state, cues } =
    options.fixes === undefined
      ? playEvents(planned, simulateTrip(itinerary).events)
      : playRecording(planned, await readFixes(options.fixes));
  return cues.map((cue) =>
    options.json ? jsonLine(cue) : plainLine(cue, state.progress.startedAt ?? 0),
  );
}

/** Prints what a rider would hear. */
export async function replay(options: ReplayOptions): Promise<void> {
  for (const line of await replayLines(options)) console.log(line);
}
