import type { Finding } from './finding.ts';
import { scoreCapitals, type Score } from './names/score-capitals.ts';

const TARGET = 0.92;

const findingOf = (check: string, { exact, total }: Score): Finding => ({
  check,
  target: `at least ${TARGET * 100}%`,
  measured: `${((100 * exact) / total).toFixed(1)}% (${exact} of ${total})`,
  isMet: exact / total >= TARGET,
});

export async function measure(): Promise<Finding[]> {
  const { all, studied, heldOut } = await scoreCapitals();
  return [
    findingOf("Sofia's stop names capitalised exactly as OpenStreetMap has them", all),
    findingOf('The half whose misses were studied', studied),
    findingOf('The held-out half', heldOut),
  ];
}
