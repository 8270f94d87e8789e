import { globSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { unzipSync } from 'fflate';
import { testDataPath } from '../server/src/__tests__/support/index.ts';
import { findAdapter } from '../server/src/adapters/index.ts';
import { causeOf } from '../server/src/faults.ts';
import { RESAVES, type FeedText } from '../server/src/import/gtfs/__tests__/support/resave.ts';
import { readZip, zipOf } from '../server/src/timetable/__tests__/tiny-feed.ts';
import type { Finding } from './finding.ts';

function unpack(zip: Uint8Array): FeedText {
  const decoder = new TextDecoder();
  const files = Object.entries(unzipSync(zip));
  return Object.fromEntries(files.map(([name, bytes]) => [name, decoder.decode(bytes)]));
}

/** `file` is `city/name.zip` in the test data. */
export async function measureFeed(file: string): Promise<Finding> {
  const [cityId] = file.split('/');
  const options = { cityId, quirks: findAdapter(cityId)?.quirks };
  const zip = readFileSync(testDataPath(file));
  const original = await readZip(zip, options);
  const feed = unpack(zip);

  const misses: string[] = [];
  for (const [way, resave] of Object.entries(RESAVES)) {
    await readZip(zipOf(resave(feed)), options).then(
      (again) => isDeepStrictEqual(again, original) || misses.push(`${way}: another timetable`),
      (error: unknown) => misses.push(`${way}: ${causeOf(error)}`),
    );
  }
  const ways = Object.keys(RESAVES).length;
  return {
    check: `${file} (${original.stops.length} stops, ${original.tripIds.length} trips), saved again in ${ways} ways`,
    target: 'the same timetable, field for field',
    measured: [`${ways - misses.length} of ${ways}`, ...misses].join('; '),
    isMet: misses.length === 0,
  };
}

export async function measure(): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const file of globSync('*/*.zip', { cwd: testDataPath('.') }).sort()) {
    findings.push(await measureFeed(file));
  }
  return findings;
}
