import type { CityAdapter } from '../adapter.ts';
import { BULGARIA } from '../bulgaria.ts';
import { findVarnaTimetable } from './find-timetable.ts';
import { varnaQuirks } from './quirks.ts';

export const varna: CityAdapter = {
  ...BULGARIA,
  id: 'varna',
  name: { bg: 'Варна', en: 'Varna' },
  bounds: { south: 43.08, west: 27.68, north: 43.36, east: 28.1 },
  declination: 6.5,
  credits: [
    { name: 'Национална точка за достъп', licence: '', url: 'https://sipbg.gov.bg/bgnap/portal/' },
  ],
  findTimetable: findVarnaTimetable,
  realtime: {},
  quirks: varnaQuirks,
};
