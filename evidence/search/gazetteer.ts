import { realCity, testDataPath, type TestCity } from '../../server/src/__tests__/support/index.ts';
import { readStreets } from '../../server/src/import/osm/index.ts';
import type { Gazetteer } from '../../server/src/streets/index.ts';

const gazetteers = new Map<TestCity, Gazetteer>();

/** A city file does not keep its gazetteer, so the street file is read again. */
export async function gazetteerOf(city: TestCity): Promise<Gazetteer> {
  const known = gazetteers.get(city);
  if (known) return known;
  const { id, info } = await realCity(city);
  const { gazetteer } = await readStreets(testDataPath(`${id}/streets.osm.pbf`), {
    bounds: info.bounds,
    progress() {},
  });
  gazetteers.set(city, gazetteer);
  return gazetteer;
}
