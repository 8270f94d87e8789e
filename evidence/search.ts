import { gazetteerOf, realCity, type TestCity } from '../server/src/__tests__/support/index.ts';
import type { Finding } from './finding.ts';
import { hasRowsAlike, runTrials } from './search/trials.ts';

const QUERIES = 500;
const TARGET = 0.97;
const RUNS: [city: TestCity, seed: number][] = [
  ['sofia', 101],
  ['sofia', 202],
  ['varna', 101],
  ['monaco', 101],
  ['helsinki', 101],
];

const percent = (count: number) => `${((100 * count) / QUERIES).toFixed(1)}%`;

export async function measure(): Promise<Finding[]> {
  const findings: Finding[] = [];
  let alike = 0;
  for (const [city, seed] of RUNS) {
    const trials = runTrials(await realCity(city), await gazetteerOf(city), {
      seed,
      count: QUERIES,
    });
    const found = trials.filter((trial) => trial.isFound).length;
    const exactly = trials.filter((trial) => trial.isFoundExactly).length;
    alike += trials.filter(hasRowsAlike).length;
    findings.push({
      check: `${QUERIES} queries in ${city}, seed ${seed}: the place meant is in the first three`,
      target: `at least ${TARGET * 100}%`,
      measured: `${percent(found)} (${percent(exactly)} if a namesake elsewhere is a miss)`,
      isMet: found / QUERIES >= TARGET,
    });
  }
  const check = 'Answers with two rows that read the same';
  return [...findings, { check, target: 'none', measured: `${alike}`, isMet: alike === 0 }];
}
