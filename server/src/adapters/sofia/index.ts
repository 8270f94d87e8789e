import type { CityAdapter } from '../adapter.ts';
import { BULGARIA } from '../bulgaria.ts';
import { sofiaQuirks } from './quirks.ts';

const API = 'https://gtfs.sofiatraffic.bg/api/v1';

export const sofia: CityAdapter = {
  ...BULGARIA,
  id: 'sofia',
  name: { bg: 'София', en: 'Sofia' },
  bounds: { south: 42.44, west: 23.05, north: 42.89, east: 23.66 },
  declination: 5.7,
  credits: [
    {
      name: 'Център за градска мобилност',
      licence: 'CC BY 4.0',
      url: 'https://www.sofiatraffic.bg/',
    },
  ],
  findTimetable: async () => `${API}/static`,
  realtime: { tripUpdates: `${API}/trip-updates`, alerts: `${API}/alerts` },
  quirks: sofiaQuirks,
};
