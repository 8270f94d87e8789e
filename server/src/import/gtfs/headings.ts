import type { TimetableData } from '../../timetable/data.ts';
export const withHeadings = (data: TimetableData): TimetableData => data;
