import { callCount, type TimetableData } from '../data.ts';
import type { FeedIndex } from './feed-index.ts';
import { given, type Gtfs } from './message.ts';

type StopUpdate = Gtfs.TripUpdate.IStopTimeUpdate;

export interface MatchedCall {
  position: number;
  update: StopUpdate;
}

/**
 * The ways in which a trip's updates fit its calls, with as many placed as can be.
 * There are several only where the first is for a stop that the trip visits twice.
 */
export function matchCalls(
  { data, index }: { data: TimetableData; index: FeedIndex },
  pattern: number,
  updates: StopUpdate[],
): MatchedCall[][] {
  const firstCall = data.patternCallStart[pattern];
  const positions = [...Array(callCount(data, pattern)).keys()];
  const stopAt = (position: number) => data.callStop[firstCall + position];
  const shareAStation = (a: number, b: number) =>
    data.stops[a].station !== undefined && data.stops[a].station === data.stops[b].station;

  function positionsOf(update: StopUpdate): number[] {
    const stop = index.stops.get(update.stopId ?? '');
    const sequence = given(update, 'stopSequence');
    const numbered =
      sequence === undefined
        ? []
        : positions.filter((at) => data.callSequence[firstCall + at] === sequence);
    // Where the two disagree the stop is believed: some agencies number their calls afresh.
    if (stop === undefined || numbered.some((at) => stopAt(at) === stop)) return numbered;
    const atStop = positions.filter((at) => stopAt(at) === stop);
    return atStop.length > 0 ? atStop : positions.filter((at) => shareAStation(stopAt(at), stop));
  }

  const placeable = updates
    .map((update) => ({ update, choices: positionsOf(update) }))
    .filter(({ choices }) => choices.length > 0);
  if (placeable.length === 0) return [[]];

  const fits = placeable[0].choices.map((start) => {
    const matched: MatchedCall[] = [];
    let earliest = start;
    for (const { update, choices } of placeable) {
      const position = choices.find((choice) => choice >= earliest);
      if (position === undefined) continue;
      matched.push({ position, update });
      earliest = position + 1;
    }
    return matched;
  });
  const most = Math.max(...fits.map((fit) => fit.length));
  return fits.filter((fit) => fit.length === most);
}
