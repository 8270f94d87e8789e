import { metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { NO_TIME } from './row.ts';
import type { StopTimes } from './stop-times.ts';
import type { Frequency } from './trips.ts';

const DAY_SECONDS = 24 * 3600;

/** Spreads the time between two timed calls over the calls between them, by distance. */
function fillGap(rows: Int32Array, times: StopTimes, pointOf: (stop: number) => Point): void {
  const { arrival, departure, stop } = times;
  const alongM = [0];
  for (let index = 1; index < rows.length; index++) {
    const hopM = metresBetween(pointOf(stop[rows[index - 1]]), pointOf(stop[rows[index]]));
    alongM.push(alongM[index - 1] + Math.max(hopM, 1));
  }
  const last = rows.length - 1;
  const leaves = departure[rows[0]];
  const secondsPerMetre = (arrival[rows[last]] - leaves) / alongM[last];
  for (let index = 1; index < last; index++) {
    const row = rows[index];
    arrival[row] = departure[row] = leaves + Math.round(alongM[index] * secondsPerMetre);
  }
}

/**
 * Gives every call of a trip both its times, in place, so that they never fall.
 * Returns what is wrong where that cannot be done.
 */
export function completeTimes(
  rows: Int32Array,
  times: StopTimes,
  pointOf: (stop: number) => Point,
): string | undefined {
  if (rows.length < 2) return 'has fewer than two stops';
  const { arrival, departure, sequence } = times;
  let latest = 0;
  // Some feeds write 00:03 after 23:58, in place of 24:03.
  const afterLatest = (seconds: number) =>
    latest - seconds > DAY_SECONDS / 2 ? seconds + DAY_SECONDS : seconds;

  let lastTimed = 0;
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    if (index > 0 && sequence[row] === sequence[rows[index - 1]]) {
      return `has stop_sequence ${sequence[row]} twice`;
    }
    if (arrival[row] === NO_TIME) arrival[row] = departure[row];
    if (departure[row] === NO_TIME) departure[row] = arrival[row];
    if (arrival[row] === NO_TIME) {
      if (index === 0 || index === rows.length - 1) return 'has no time at its first or last stop';
      continue;
    }
    for (const column of [arrival, departure]) {
      column[row] = afterLatest(column[row]);
      if (column[row] < latest) return `goes back in time at stop_sequence ${sequence[row]}`;
      latest = column[row];
    }
    if (index - lastTimed > 1) fillGap(rows.subarray(lastTimed, index + 1), times, pointOf);
    lastTimed = index;
  }
  return undefined;
}

/** A span's end is not a start, unless the span is that one moment. */
export const runCount = ({ startSeconds, endSeconds, headwaySeconds }: Frequency): number =>
  Math.max(1, Math.ceil((endSeconds - startSeconds) / headwaySeconds));

export function runStarts(frequencies: Frequency[]): number[] {
  const starts = frequencies.flatMap((frequency) =>
    Array.from(
      { length: runCount(frequency) },
      (_, run) => frequency.startSeconds + run * frequency.headwaySeconds,
    ),
  );
  return [...new Set(starts)];
}
