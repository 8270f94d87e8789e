import type { Language, Point, SearchResult } from '@transit/core/model';
import type { Timetable } from '../timetable/index.ts';
import type { SearchData } from './data.ts';
import { Dictionary } from './query/dictionary.ts';
import { LabelMatches } from './query/label-matches.ts';
import { Ranking } from './query/ranking.ts';
import { readingsOf } from './query/readings.ts';
import { rowsOf, type ScoredRow } from './query/rows.ts';
import { MOST_ROWS, selectRows } from './query/selection.ts';

interface SearchOptions {
  /** Where the rider is. */
  near?: Point;
  lang: Language;
}

export interface Search {
  /** Best first. */
  find(query: string, options: SearchOptions): SearchResult[];
  /** The same rows, for `bestRows` to merge with other cities'. */
  score(query: string, options: SearchOptions): ScoredRow[];
}

export const bestRows = (rows: ScoredRow[]): SearchResult[] =>
  rows
    .toSorted((a, b) => b.score - a.score)
    .slice(0, MOST_ROWS)
    .map(({ row }) => row);

export function openSearch(data: SearchData, timetable: Timetable): Search {
  const dictionary = new Dictionary(data);
  const matches = new LabelMatches(data, dictionary);
  const score: Search['score'] = (query, { near, lang }) => {
    const ranking = new Ranking(data, dictionary, matches, near);
    for (const reading of readingsOf(query, dictionary, data.cityTerms)) ranking.add(reading);
    return rowsOf(selectRows(data, ranking), { data, timetable, lang });
  };
  return { score, find: (query, options) => bestRows(score(query, options)) };
}
