// Rewrites the sample town's street file. Needs osmium (Debian: osmium-tool).
import { execFileSync } from 'node:child_process';
import { SAMPLE_STREETS_FILE } from '../server/src/paths.ts';
import {
  BLOCK_M,
  EAST_EDGE_M,
  EASTWARD_STREETS,
  NORTH_EDGE_M,
  NORTHWARD_STREETS,
  pointAt,
  stationEntrances,
  STATIONS,
  TRAM_NORTH_M,
  type Spot,
} from '../server/src/sample/town-plan.ts';

type Tags = Record<string, string>;

const CROSSING_SETBACK_M = 10;
const nodes = new Map<string, { id: number; spot: Spot; tags: Tags }>();
const ways: { nodeIds: number[]; tags: Tags }[] = [];

function node(spot: Spot, tags: Tags = {}): number {
  const known = nodes.get(spot.join()) ?? { id: nodes.size + 1, spot, tags: {} };
  nodes.set(spot.join(), { ...known, tags: { ...known.tags, ...tags } });
  return known.id;
}

const way = (spots: Spot[], tags: Tags) => ways.push({ nodeIds: spots.map((s) => node(s)), tags });

const eastOf = (column: number) => column * BLOCK_M - EAST_EDGE_M;
const northOf = (row: number) => row * BLOCK_M - NORTH_EDGE_M;
const isBoulevard = (name: string) => name.startsWith('бул.');
const address = (street: string, number: number) => ({
  'addr:street': street,
  'addr:housenumber': String(number),
});

/** Signals wherever a boulevard is met, audible where two meet. Small junctions are left untagged. */
function addCrossings() {
  NORTHWARD_STREETS.forEach((northward, column) =>
    EASTWARD_STREETS.forEach((eastward, row) => {
      const boulevards = [northward, eastward].filter(isBoulevard).length;
      if (boulevards === 0) return;
      const sound = boulevards === 2 ? 'yes' : 'no';
      for (const setback of [-CROSSING_SETBACK_M, CROSSING_SETBACK_M]) {
        const arms: Spot[] = [
          [eastOf(column) + setback, northOf(row)],
          [eastOf(column), northOf(row) + setback],
        ];
        for (const arm of arms) {
          if (Math.abs(arm[0]) > EAST_EDGE_M || Math.abs(arm[1]) > NORTH_EDGE_M) continue;
          node(arm, {
            highway: 'crossing',
            crossing: 'traffic_signals',
            'traffic_signals:sound': sound,
          });
        }
      }
    }),
  );
}

function addHouses() {
  NORTHWARD_STREETS.forEach((street, column) => {
    for (let block = 0; block < EASTWARD_STREETS.length - 1; block++) {
      node([eastOf(column) - 14, northOf(block) + 80], address(street, block * 2 + 1));
      node([eastOf(column) + 14, northOf(block) + 120], address(street, block * 2 + 2));
    }
  });
  EASTWARD_STREETS.forEach((street, row) => {
    for (let block = 0; block < NORTHWARD_STREETS.length - 1; block++) {
      node([eastOf(block) + 80, northOf(row) + 14], address(street, block * 2 + 1));
      node([eastOf(block) + 120, northOf(row) - 14], address(street, block * 2 + 2));
    }
  });
}

/** A building east of the street at `front`, with a path to its main door. */
function addBuilding(front: Spot, tags: Tags) {
  const [east, north] = front;
  const door: Spot = [east + 25, north];
  node(door, { entrance: 'main' });
  way([front, door], { highway: 'footway' });
  const outline: Spot[] = [
    [east + 25, north + 15],
    [east + 70, north + 15],
    [east + 70, north - 15],
    [east + 25, north - 15],
  ];
  way([door, ...outline, door], { building: 'yes', ...tags });
}

// prettier-ignore
function addLandmarks() {
  addBuilding([200, 900], { name: 'Градска библиотека', amenity: 'library', ...address('Люляк', 40) });
  addBuilding([1000, 750], { name: 'Университет', amenity: 'university' });
  addBuilding([1600, 550], { name: 'Градска болница', amenity: 'hospital' });
  addBuilding([400, 250], { name: 'Драматичен театър', amenity: 'theatre' });
  node([-1950, -830], { name: 'Централна гара', railway: 'station' });
  node([-60, 430], { name: 'Градски пазар', amenity: 'marketplace' });
  node([-1500, 300], { name: 'ж.к. Запад', place: 'suburb' });
  node([1500, 300], { name: 'ж.к. Изток', place: 'suburb' });
  node([100, 100], { name: 'Център', place: 'suburb' });

  // The inn lies at the end of a lane with no pavement.
  way([[-1200, 1200], [-1200, 1350], [-1280, 1420]], { highway: 'tertiary', name: 'Ханджийски път', sidewalk: 'no' });
  node([-1290, 1428], { name: 'Странноприемницата', amenity: 'restaurant' });

  // The short way across the park has steps.
  way([[800, 800], [880, 880]], { highway: 'footway' });
  way([[880, 880], [895, 895]], { highway: 'steps', incline: 'up' });
  way([[895, 895], [1000, 1000]], { highway: 'footway' });

  for (const station of STATIONS) {
    for (const { name, spot } of stationEntrances(station)) node(spot, { railway: 'subway_entrance', name });
  }
  way([[-EAST_EDGE_M, TRAM_NORTH_M + 1], [EAST_EDGE_M, TRAM_NORTH_M + 1]], { railway: 'tram' });
}

/** Runs last, so that each street takes in the nodes that lie on it. */
function addStreets() {
  const spots = [...nodes.values()].map(({ spot }) => spot);
  const street = (name: string, junctions: Spot[], axis: 0 | 1) => {
    const [first, last] = [junctions[0], junctions[junctions.length - 1]];
    const between = spots.filter(
      (spot) =>
        spot[1 - axis] === first[1 - axis] && spot[axis] < last[axis] && spot[axis] % BLOCK_M !== 0,
    );
    way(
      [...junctions, ...between].sort((a, b) => a[axis] - b[axis]),
      { highway: isBoulevard(name) ? 'secondary' : 'residential', name, sidewalk: 'both' },
    );
  };
  NORTHWARD_STREETS.forEach((name, column) => {
    const junctions = EASTWARD_STREETS.map((_, row): Spot => [eastOf(column), northOf(row)]);
    street(name, junctions, 1);
  });
  EASTWARD_STREETS.forEach((name, row) => {
    const junctions = NORTHWARD_STREETS.map((_, column): Spot => [eastOf(column), northOf(row)]);
    street(name, junctions, 0);
  });
}

function asOpl(): string {
  const tagsOf = (tags: Tags) =>
    Object.entries(tags).map(([key, value]) => `${key}=${value.replaceAll(' ', '%20%')}`);
  const nodeLines = [...nodes.values()].map(({ id, spot, tags }) => {
    const { lat, lon } = pointAt(spot);
    return `n${id} T${tagsOf(tags).join()} x${lon.toFixed(7)} y${lat.toFixed(7)}`;
  });
  const wayLines = ways.map(
    ({ nodeIds, tags }, index) =>
      `w${index + 1} T${tagsOf(tags).join()} N${nodeIds.map((id) => `n${id}`).join()}`,
  );
  return [...nodeLines, ...wayLines].join('\n');
}

addCrossings();
addHouses();
addLandmarks();
addStreets();
execFileSync(
  'osmium',
  ['cat', '-F', 'opl', '-f', 'pbf,add_metadata=false', '-O', '-o', SAMPLE_STREETS_FILE],
  { input: asOpl() },
);
