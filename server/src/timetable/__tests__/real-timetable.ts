import { testDataPath } from '../../__tests__/support/index.ts';
import { findAdapter } from '../../adapters/index.ts';
import { readTimetable } from '../../import/gtfs/index.ts';
import { openTimetable, type Timetable } from '../index.ts';

/** A feed of the test data by itself, with no streets and with its own capitals. */
export async function realTimetable(cityId: string): Promise<Timetable> {
  const quirks = findAdapter(cityId)?.quirks;
  return openTimetable(await readTimetable(testDataPath(`${cityId}/gtfs.zip`), { cityId, quirks }));
}
