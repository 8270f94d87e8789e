import fs from 'node:fs';
import { drawBadges } from '../e2e/gallery/badge-fit.ts';
import { launchBrowser, startBackend } from '../e2e/support/index.ts';
import { testDataPath } from '../server/src/__tests__/support/index.ts';
import { readTimetable } from '../server/src/import/gtfs/index.ts';
import type { Finding } from './finding.ts';

export async function measure(): Promise<Finding[]> {
  const feeds = fs.globSync(testDataPath('*/*.zip'));
  const names = new Set<string>();
  for (const feed of feeds) {
    const { lines } = await readTimetable(feed, { cityId: 'feed' });
    for (const { shortName } of lines) names.add(shortName);
  }
  const [browser, backend] = await Promise.all([launchBrowser(), startBackend()]);
  const { drawn, flaws } = await drawBadges(browser, backend, [...names]).finally(() =>
    Promise.all([browser.close(), backend.close()]),
  );
  return [
    {
      check: `Line names that touch their badge's edge (${names.size} names of ${feeds.length} feeds, in all five shapes)`,
      target: '0',
      measured: `${flaws.length} of ${drawn}`,
      isMet: drawn > 0 && flaws.length === 0,
    },
  ];
}
