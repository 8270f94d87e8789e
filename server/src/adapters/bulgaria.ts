import type { CityAdapter } from './adapter.ts';

/** What every Bulgarian city's adapter has in common. */
export const BULGARIA = {
  country: 'BG',
  timeZone: 'Europe/Sofia',
  streetsUrl: 'https://download.geofabrik.de/europe/bulgaria-latest.osm.pbf',
} satisfies Partial<CityAdapter>;

const LATIN = 'ABCEHKMOPTXY';
const CYRILLIC = 'АВСЕНКМОРТХУ';

/** Line numbers are typed with whichever letter looks right, so `X9` stands for Х9. */
export const cyrillicLineName = (raw: string): string =>
  raw
    .toUpperCase()
    .replace(/(?<=\d) (?=\p{L}{1,2}$)/u, '')
    .replace(/[A-Z]+/g, (letters) => {
      const twins = [...letters].map((letter) => CYRILLIC[LATIN.indexOf(letter)]);
      return twins.every(Boolean) ? twins.join('') : letters;
    });
