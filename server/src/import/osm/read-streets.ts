import type { Bounds } from '@transit/core/model';
import { InputFault } from '../../faults.ts';
import type { ReportProgress } from '../../progress.ts';
import type { StreetData } from '../../streets/data.ts';
import { DoorFinder } from '../../streets/doors.ts';
import type { Gazetteer } from '../../streets/gazetteer.ts';
import { StreetMap } from '../../streets/street-map.ts';
import { areasOf } from './areas.ts';
import { cutWays } from './edges.ts';
import { startExtract, type Extract } from './extract.ts';
import { buildGazetteer } from './gazetteer.ts';
import { buildGraph } from './graph.ts';
import { buildCorners } from './junctions.ts';
import { readElements } from './pbf-elements.ts';
import { buildSites } from './sites.ts';

interface CityStreets {
  streets: StreetData;
  gazetteer: Gazetteer;
}

/** Undefined when the extract has nothing to walk on. */
export function buildStreets(extract: Extract): CityStreets | undefined {
  const cut = cutWays(extract);
  if (!cut) return undefined;
  const map = new StreetMap(cut.edges);
  const { corners, crossings } = buildCorners(extract, cut, map);
  const graph = buildGraph(map, corners, crossings);
  const areas = areasOf(extract);
  const sites = buildSites(extract, areas, cut, map, graph.laneWeight);
  const streets = { ...cut.edges, ...corners, ...graph, ...sites };
  return { streets, gazetteer: buildGazetteer(extract, areas, new DoorFinder(streets, map)) };
}

export async function readStreets(
  pbfPath: string,
  { bounds, progress }: { bounds: Bounds; progress?: ReportProgress },
): Promise<CityStreets> {
  const extract = startExtract(bounds);
  await readElements(pbfPath, (elements, shareRead) => {
    elements.forEach(extract.add);
    progress?.('Reading the streets', shareRead);
  });
  progress?.('Joining pavements and crossings');
  const city = buildStreets(extract.finish());
  if (city) return city;
  const [south, west, north, east] = [bounds.south, bounds.west, bounds.north, bounds.east].map(
    (degrees) => degrees.toFixed(2),
  );
  throw new InputFault(
    `${pbfPath}: has no streets in the city's area, ${south},${west} to ${north},${east}`,
  );
}
