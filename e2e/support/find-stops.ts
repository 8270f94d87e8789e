import { searchResultSchema } from '@transit/core/model';
import type { Backend } from '../../server/src/__tests__/support/index.ts';

/** The stops that a search finds, named in English. */
export async function findStops(backend: Backend, words: string) {
  const answer = await fetch(`${backend.url}/search?lang=en&q=${encodeURIComponent(words)}`);
  const results = searchResultSchema.array().parse(await answer.json());
  return results.flatMap(({ stopId, lines = [], ...stop }) =>
    stopId ? { ...stop, stopId, lines } : [],
  );
}
