import { seededChance } from '@transit/core/chance';
import { describe, expect, it } from 'vitest';
import { hasTestData, testDataPath } from '../../server/src/__tests__/support/index.ts';
import { mappedCrossings } from '../walks/crossings.ts';
import { walksToAddresses } from '../walks/entrances.ts';
import { walksNearUnpavedRoads } from '../walks/pavements.ts';
import { readRawMap } from '../walks/raw-map.ts';
import { randomWalks } from '../walks/walked.ts';

describe.skipIf(!hasTestData)('walks on real streets', () => {
  it('warn of mapped crossings and end at entrances in Monaco', async () => {
    const map = await readRawMap(testDataPath('monaco/streets.osm.pbf'));
    const chance = seededChance(1);
    const tallies = [
      mappedCrossings(map, randomWalks(map, 60, chance)),
      walksToAddresses(map, chance),
    ];
    for (const { count, misses } of tallies) {
      expect(count).toBeGreaterThan(40);
      expect(misses).toEqual([]);
    }
  });

  it('go round roads with no pavement in Heidelberg, or warn of them', async () => {
    const map = await readRawMap(testDataPath('heidelberg/streets.osm.pbf'));
    const { goneRound, warned } = walksNearUnpavedRoads(map, 20, seededChance(1));
    expect(goneRound.misses.length).toBeLessThanOrEqual(1);
    expect(warned.count).toBeGreaterThan(20);
    expect(warned.misses).toEqual([]);
  });
});
