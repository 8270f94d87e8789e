import { seededChance } from '@transit/core/chance';
import { testDataPath } from '../server/src/__tests__/support/index.ts';
import type { Finding } from './finding.ts';
import { mappedCrossings, streetsCrossed } from './walks/crossings.ts';
import { walksToAddresses } from './walks/entrances.ts';
import { walksNearUnpavedRoads } from './walks/pavements.ts';
import { readRawMap } from './walks/raw-map.ts';
import { turnsAgainstLine } from './walks/turns.ts';
import { randomWalks, type Tally } from './walks/walked.ts';

const SEED = 2027;
const WALKS = 500;
const DETOURS = 200;

function finding(check: string, { count, misses }: Tally, leastShare = 1): Finding {
  const met = count - misses.length;
  return {
    check,
    target: leastShare === 1 ? 'all' : `at least ${leastShare * 100}%`,
    measured: `${met} of ${count}`,
    isMet: count > 0 && met >= count * leastShare,
  };
}

export async function measure(): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const city of ['Monaco', 'Helsinki', 'Heidelberg', 'Sofia']) {
    const map = await readRawMap(testDataPath(`${city.toLowerCase()}/streets.osm.pbf`));
    const chance = seededChance(SEED);
    const walks = randomWalks(map, WALKS, chance);
    const add = (check: string, tally: Tally, leastShare?: number) =>
      findings.push(finding(`${city}: ${check}`, tally, leastShare));

    add('streets and tram tracks crossed that have a warning', streetsCrossed(map, walks), 0.99);
    add('turns whose hand agrees with the line', turnsAgainstLine(walks), 0.99);
    if (city === 'Monaco' || city === 'Helsinki') {
      add('mapped crossings on the path that have a warning', mappedCrossings(map, walks));
      add('addresses with a mapped entrance that end at it', walksToAddresses(map, chance));
    }
    if (city === 'Heidelberg') {
      const { goneRound, warned } = walksNearUnpavedRoads(map, DETOURS, chance);
      add('walks that go round a road with no pavement', goneRound, 0.95);
      add('stretches with no pavement that have a warning', warned);
    }
  }
  return findings;
}
