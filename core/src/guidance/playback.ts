import { HOUR_MS, SECOND_MS } from '../time/index.ts';
import { guide, type GuidanceStep } from './engine.ts';
import type { Fix, GuidanceEvent } from './events.ts';
import { isMetro, legAt } from './legs.ts';
import type { Cue } from './outputs.ts';
import type { GuidanceState } from './state.ts';

/** Nothing that the engine does by time alone comes later than this into a silence. */
const LONGEST_SILENCE_MS = 2 * HOUR_MS;

export function playEvents(start: GuidanceState, events: Iterable<GuidanceEvent>): GuidanceStep {
  let state = start;
  const cues: Cue[] = [];
  for (const event of events) {
    const step = guide(state, event);
    state = step.state;
    cues.push(...step.cues);
  }
  return { state, cues };
}

function* ticksBetween(from: number, to: number): Generator<GuidanceEvent> {
  const end = Math.min(to, from + LONGEST_SILENCE_MS);
  for (let at = from + SECOND_MS; at < end; at += SECOND_MS) yield { type: 'tick', at };
}

/** A recording as a phone would have lived it: each fix at its time, and ticks in the gaps. */
export function* recordedEvents(fixes: readonly Fix[]): Generator<GuidanceEvent> {
  let previous: number | undefined;
  for (const fix of [...fixes].sort((a, b) => a.time - b.time)) {
    if (previous === undefined) yield { type: 'start', at: fix.time };
    else yield* ticksBetween(previous, fix.time);
    yield { type: 'fixes', fixes: [fix], at: fix.time };
    previous = fix.time;
  }
}

/** The end of a recording is not a lost signal, but a train or a halt at the stop goes on by time. */
function goesOnByTime(state: GuidanceState): boolean {
  const { phase, status, legIndex } = state.progress;
  const isByTrain = isMetro(legAt(state, phase.type === 'walk' ? legIndex + 1 : legIndex));
  return (
    status === 'active' && (isByTrain || (phase.type === 'ride' && phase.alert === 'arriving'))
  );
}

export function playRecording(start: GuidanceState, fixes: readonly Fix[]): GuidanceStep {
  let { state, cues } = playEvents(start, recordedEvents(fixes));
  const endsAt = state.progress.clock.now;
  for (const tick of ticksBetween(endsAt, Infinity)) {
    if (!goesOnByTime(state)) break;
    const step = guide(state, tick);
    if (step.cues.some(({ kind }) => kind === 'signalLost')) break;
    state = step.state;
    cues = [...cues, ...step.cues];
  }
  return { state, cues };
}
