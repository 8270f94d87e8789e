export * from './data.ts';
export * from './types.ts';
export { openTimetable } from './open-timetable.ts';
export { followRealtime, type Realtime } from './realtime/follow-realtime.ts';
export { realtimeStatusSchema } from './realtime/status.ts';
