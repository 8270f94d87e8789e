import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { nameTidier } from '@transit/core/wording';
import Papa from 'papaparse';
import { gazetteerOf, testDataPath } from '../../server/src/__tests__/support/index.ts';
import { spellingsOf } from '../../server/src/search/index.ts';

interface Pair {
  feed_name: string;
  osm_name_bg: string;
}

export interface Score {
  exact: number;
  total: number;
}

/** By name and not by row, or a stop's two poles would put one name in both halves. */
const isHeldOut = (pair: Pair) =>
  createHash('sha256').update(pair.feed_name.toUpperCase()).digest()[0] % 2 === 1;

/** Scores the pairs that differ only in case. It gives no misses, so that none is learnt by heart. */
export async function scoreCapitals(): Promise<Record<'all' | 'studied' | 'heldOut', Score>> {
  const csv = fs.readFileSync(testDataPath('sofia/stop-names-feed-vs-osm.csv'), 'utf8');
  const pairs = Papa.parse<Pair>(csv, { header: true, skipEmptyLines: true }).data.filter(
    ({ feed_name: feed, osm_name_bg: map }) =>
      feed !== map && feed.toLowerCase() === map.toLowerCase(),
  );
  const tidy = nameTidier(spellingsOf(await gazetteerOf('sofia')), 'bg');
  const scoreOf = (some: Pair[]): Score => ({
    exact: some.filter((pair) => tidy(pair.feed_name) === pair.osm_name_bg).length,
    total: some.length,
  });
  return {
    all: scoreOf(pairs),
    studied: scoreOf(pairs.filter((pair) => !isHeldOut(pair))),
    heldOut: scoreOf(pairs.filter(isHeldOut)),
  };
}
