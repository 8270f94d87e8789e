import { CAN_ALIGHT, CAN_BOARD, type TimetableData } from '../../timetable/index.ts';
import type { ChangeData } from './change-data.ts';
import type { FeedRules, RuledVehicle } from './feed-rules.ts';

/** Vehicles share a segment when the same changes are open to their riders. */
export interface Segment extends RuledVehicle {
  from: number;
  to: number;
  /** A rider could have got off at `from`, or has only just got on. */
  canEndAtFrom: boolean;
  /** A rider could get on at `to` instead, or has to get off there. */
  canStartAtTo: boolean;
}

export function findSegments(
  timetable: TimetableData,
  rules: FeedRules,
): { segments: Segment[] } & Pick<ChangeData, 'callSegment' | 'tripSegments'> {
  const { patternCallStart, patternLine, callStop, callRules } = timetable;
  const segments: Segment[] = [];
  const indexByKey = new Map<string, number>();

  function indexOf(segment: Segment): number {
    const key = JSON.stringify(segment);
    if (!indexByKey.has(key)) indexByKey.set(key, segments.push(segment) - 1);
    return indexByKey.get(key)!;
  }

  function segmentsAlong(pattern: number, tripId?: string): number[] {
    const first = patternCallStart[pattern];
    const last = patternCallStart[pattern + 1] - 1;
    const along = [];
    for (let call = first; call < last; call++) {
      const [from, to] = [callStop[call], callStop[call + 1]];
      along.push(
        indexOf({
          from,
          to,
          canEndAtFrom: call === first || (callRules[call] & CAN_ALIGHT) !== 0,
          canStartAtTo: call + 1 === last || (callRules[call + 1] & CAN_BOARD) !== 0,
          ...rules.vehicleAt([from, to], patternLine[pattern], tripId),
        }),
      );
    }
    return [...along, -1];
  }

  const callSegment = new Int32Array(callStop.length);
  patternLine.forEach((_, pattern) => {
    callSegment.set(segmentsAlong(pattern), patternCallStart[pattern]);
  });
  const tripSegments = timetable.tripIds.flatMap((tripId, trip) =>
    rules.namesTrip(tripId)
      ? [{ trip, segments: segmentsAlong(timetable.tripPattern[trip], tripId) }]
      : [],
  );
  return { segments, callSegment, tripSegments };
}
