export * from './data.ts';
export * from './types.ts';
export { openTimetable } from './open-timetable.ts';
