import type { Language, Point, SearchResult } from '@transit/core/model';
import type { Timetable } from '../timetable/index.ts';
import type { SearchData } from './data.ts';
import { Dictionary } from './query/dictionary.ts';
import { LabelMatches } from './query/label-matches.ts';
import { Ranking } from './query/ranking.ts';
import { readingsOf } from './query/readings.ts';
import { rowsOf } from './query/rows.ts';
import { selectRows } from './query/selection.ts';

export interface Search {
  /** Best first. `near` is where the rider is. */
  find(query: string, options: { near?: Point; lang: Language }): SearchResult[];
}

export function openSearch(data: SearchData, timetable: Timetable): Search {
  const dictionary = new Dictionary(data);
  const matches = new LabelMatches(data, dictionary);
  return {
    find(query, { near, lang }) {
      const ranking = new Ranking(data, dictionary, matches, near);
      for (const reading of readingsOf(query, dictionary, data.cityTerms)) ranking.add(reading);
      return rowsOf(selectRows(data, ranking), { data, timetable, lang });
    },
  };
}
