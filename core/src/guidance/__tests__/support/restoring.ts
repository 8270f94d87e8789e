import {
  guidanceStateSchema,
  playEvents,
  type Cue,
  type GuidanceEvent,
  type GuidanceState,
} from '../../index.ts';

/** The cues of a run whose process dies, and is restored from storage, before some of its events. */
export function cuesAcrossDeaths(
  start: GuidanceState,
  events: GuidanceEvent[],
  deaths: number[],
): Cue[] {
  const cuts = [0, ...[...deaths].sort((a, b) => a - b), events.length];
  let state = start;
  return cuts.slice(1).flatMap((end, index) => {
    const restored = guidanceStateSchema.parse(JSON.parse(JSON.stringify(state)));
    const step = playEvents(restored, events.slice(cuts[index], end));
    state = step.state;
    return step.cues;
  });
}
