import fs from 'node:fs';
import type { Browser } from 'playwright-core';
import { drawBadges } from '../../e2e/gallery/badge-fit.ts';
import type { Backend } from '../../e2e/support/index.ts';
import { testDataPath } from '../../server/src/__tests__/support/index.ts';
import { readTimetable } from '../../server/src/import/gtfs/index.ts';
import type { Finding } from '../finding.ts';

export async function measureBadges(browser: Browser, backend: Backend): Promise<Finding> {
  const feeds = fs.globSync(testDataPath('*/*.zip'));
  const names = new Set<string>();
  for (const feed of feeds) {
    const { lines } = await readTimetable(feed, { cityId: 'feed' });
    for (const { shortName } of lines) names.add(shortName);
  }
  const { drawn, flaws } = await drawBadges(browser, backend, [...names]);
  return {
    check: `Line names that touch their badge's edge (${names.size} names of ${feeds.length} feeds, in all five shapes)`,
    target: '0',
    measured: `${flaws.length} of ${drawn}`,
    isMet: drawn > 0 && flaws.length === 0,
  };
}
