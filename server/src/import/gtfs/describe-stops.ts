import {
  callsAt,
  CAN_ALIGHT,
  CAN_BOARD,
  ON_REQUEST,
  type StopRecord,
  type TimetableData,
} from '../../timetable/data.ts';

/** Adds to each pole what its calls say about it. */
export function describeStops(data: TimetableData): StopRecord[] {
  return data.stops.map((stop, index) => {
    const calls = [...callsAt(data, index)];
    const usable = calls.filter((call) => data.callRules[call] & (CAN_BOARD | CAN_ALIGHT));
    const patterns = (usable.length > 0 ? usable : calls).map((call) => data.callPattern[call]);
    const lines = [...new Set(patterns.map((pattern) => data.patternLine[pattern]))];
    const dailyCalls = patterns.reduce((sum, pattern) => sum + data.patternDailyTrips[pattern], 0);
    return {
      ...stop,
      isRequestStop: stop.isRequestStop || calls.every((call) => data.callRules[call] & ON_REQUEST),
      isUnderground: lines.every((line) => data.lines[line].mode === 'metro'),
      lines,
      dailyCalls: Math.ceil(dailyCalls),
    };
  });
}
