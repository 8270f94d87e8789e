import { boundsAround } from '@transit/core/geo';
import type { City } from '@transit/core/model';
import { toIso } from '@transit/core/time';
import type { RealtimeAddresses } from '../adapters/adapter.ts';
import { findAdapter } from '../adapters/index.ts';
import { CITY_ID, type CityData, type CityInfo, type TimetableSource } from '../city/city-data.ts';
import { InputFault } from '../faults.ts';
import { SAMPLE_STREETS_FILE } from '../paths.ts';
import type { ReportProgress } from '../progress.ts';
import { SAMPLE_CITY_ID, SAMPLE_PROFILE } from '../sample/index.ts';
import type { TimetableData } from '../timetable/index.ts';
import { isWebAddress } from '../download.ts';
import { joinCity } from './join-city.ts';
import { fetchStreets, fetchTimetable, noAdapter } from './sources.ts';
import { stageCity } from './staging.ts';

/** How far beyond its outermost stops a city with no adapter reaches. */
const CITY_MARGIN_M = 2000;

const STREETS_CREDIT: City['credits'][number] = {
  name: '© OpenStreetMap contributors',
  licence: 'ODbL',
  url: 'https://www.openstreetmap.org/copyright',
};

export interface ImportOptions extends RealtimeAddresses {
  cityId: string;
  dataDir: string;
  /** A file or an address. The default is the adapter's. */
  gtfs?: string;
  osm?: string;
  progress?: ReportProgress;
}

type Profile = Pick<CityInfo, 'name' | 'country' | 'bounds' | 'declination' | 'credits'>;

function profileOf(cityId: string, timetable: TimetableData): Profile {
  const bounds = boundsAround(timetable.stops, CITY_MARGIN_M);
  if (cityId === SAMPLE_CITY_ID) return { ...SAMPLE_PROFILE, bounds };
  const name = cityId.replaceAll('-', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());
  const profile = findAdapter(cityId) ?? {
    name: { bg: name, en: name },
    country: '',
    bounds,
    declination: 0,
    credits: timetable.agencies.map((agency) => ({ ...agency, licence: '' })),
  };
  const credits = profile.credits.filter(({ licence }) => licence !== STREETS_CREDIT.licence);
  return {
    name: profile.name,
    country: profile.country,
    bounds: profile.bounds,
    declination: profile.declination,
    credits: [...credits, STREETS_CREDIT],
  };
}

function sourceOf({ cityId, gtfs }: ImportOptions): TimetableSource {
  if (gtfs === undefined) return { kind: findAdapter(cityId) ? 'adapter' : 'file' };
  return isWebAddress(gtfs) ? { kind: 'url', url: gtfs } : { kind: 'file' };
}

/** The agency's live feeds match only its own current timetable, so other sources get none. */
function realtimeOf(options: ImportOptions): RealtimeAddresses {
  const usual = options.gtfs === undefined ? findAdapter(options.cityId)?.realtime : undefined;
  const { tripUpdates = usual?.tripUpdates, alerts = usual?.alerts } = options;
  for (const address of [tripUpdates, alerts]) {
    if (address !== undefined && !(isWebAddress(address) && URL.canParse(address))) {
      throw new InputFault(`${address}: a realtime feed needs an http or https address`);
    }
  }
  return { tripUpdates, alerts };
}

export async function importCity(options: ImportOptions): Promise<CityData> {
  const { cityId, progress = () => {} } = options;
  if (!CITY_ID.test(cityId)) {
    throw new InputFault(
      `${cityId}: a city id is up to 40 small Latin letters, digits and hyphens, such as "sofia"`,
    );
  }
  const realtime = realtimeOf(options);
  const osm =
    options.osm ??
    (cityId === SAMPLE_CITY_ID ? SAMPLE_STREETS_FILE : findAdapter(cityId)?.streetsUrl);
  if (osm === undefined) throw noAdapter(cityId);

  return stageCity(options.dataDir, async (scratchDir) => {
    const job = { cityId, scratchDir, progress };
    const timetable = await fetchTimetable(options.gtfs, job);
    const profile = profileOf(cityId, timetable);
    const streets = await fetchStreets(osm, profile.bounds, job);
    const importedAt = toIso(Date.now());
    const info = { id: cityId, ...profile, importedAt, source: sourceOf(options), realtime };
    return joinCity({ info, timetable, ...streets }, progress);
  });
}
