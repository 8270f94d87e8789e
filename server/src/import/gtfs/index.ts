export { mapTimetableNames } from './map-names.ts';
export { readTimetable } from './read-timetable.ts';
