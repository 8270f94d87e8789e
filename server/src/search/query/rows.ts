import { metresBetween } from '@transit/core/geo';
import type { Language, SearchResult } from '@transit/core/model';
import { nameIn } from '@transit/core/wording';
import type { Timetable } from '../../timetable/index.ts';
import { CATEGORIES } from '../categories.ts';
import { AREA, AREAS_EACH, NONE, pointAt, STREET, type SearchData } from '../data.ts';
import { lettersAndDigits, type Choice } from './selection.ts';

const ELSEWHERE_M = 1000;
/** Bulgarian maps write "бул." and "пл.", but leave out "ул.". */
const BARE_STREET = /^(?!.* (?:мост|шосе|път|алея)$)[А-Я]/;

const PHRASES = {
  bg: {
    street: 'улица',
    near: (area: string) => `близо до ${area}`,
    code: (code: string) => `код ${code}`,
    between: (one: string, other: string) => `между ${one} и ${other}`,
    fromStop: (metres: number, stop: string) => `на ${metres} метра от спирка ${stop}`,
  },
  en: {
    street: 'street',
    near: (area: string) => `near ${area}`,
    code: (code: string) => `code ${code}`,
    between: (one: string, other: string) => `between ${one} and ${other}`,
    fromStop: (metres: number, stop: string) => `${metres} metres from the stop ${stop}`,
  },
};

const listed = (...parts: (string | undefined | false)[]) =>
  parts.filter((part) => part).join(', ') || undefined;

const wordingOf = ({ kind, name, headingLabel, detail }: SearchResult) =>
  lettersAndDigits([kind, name, headingLabel, detail].join());

export interface ScoredRow {
  row: SearchResult;
  score: number;
}

/** Words the chosen rows so that no two read or sound the same. */
export function rowsOf(
  choices: Choice[],
  { data, timetable, lang }: { data: SearchData; timetable: Timetable; lang: Language },
): ScoredRow[] {
  const phrases = PHRASES[lang];

  function whereabouts({ isAddress, index, fit, name }: Choice): string | undefined {
    const nearest = (isAddress ? data.addressAreas : data.entryAreas)[index * AREAS_EACH];
    if (nearest === NONE) return undefined;
    const area = data.entryNames[nearest];
    // The neighbourhood asked for has a farther centre, yet its border may well take this in.
    if (fit.area !== NONE && fit.area !== nearest) {
      return phrases.between(data.entryNames[fit.area], area);
    }
    return name.includes(area) ? undefined : phrases.near(area);
  }

  function stopRow(choice: Choice): SearchResult {
    const { id, name, lat, lon, code, headingLabel, lines } = timetable.stop(choice.index, lang);
    const hasNamesakeElsewhere = choices.some(
      (other) =>
        other.isStop && other.name === choice.name && metresBetween(other, choice) > ELSEWHERE_M,
    );
    const detail = listed(
      (hasNamesakeElsewhere || choice.fit.area !== NONE) && whereabouts(choice),
      choice.fit.byWholeName && code && phrases.code(code),
    );
    return { kind: 'stop', name, lat, lon, stopId: id, headingLabel, lines, detail };
  }

  function mapRow(choice: Choice): SearchResult {
    const { isAddress, index, name, lat, lon } = choice;
    const kind = isAddress ? undefined : data.entryKind[index];
    const category = isAddress ? undefined : CATEGORIES[data.entryCategory[index]];
    const isBareStreet = kind === STREET && BARE_STREET.test(name);
    const what = isBareStreet ? phrases.street : category?.word[lang];
    const entrance = pointAt(isAddress ? data.addressEntrances : data.entryEntrances, index);
    return {
      kind: isAddress || kind === STREET ? 'address' : 'place',
      name: nameIn(name, lang),
      lat,
      lon,
      detail: listed(
        what && !name.toLowerCase().includes(what) && what,
        kind !== AREA && whereabouts(choice),
      ),
      entrance: Number.isNaN(entrance.lat) ? undefined : entrance,
    };
  }

  function tiebreak({ index, isStop, lat, lon }: Choice): string | undefined {
    if (isStop) {
      const { code, id } = timetable.data.stops[index];
      return phrases.code(code ?? id.slice(id.indexOf(':') + 1));
    }
    const [stop] = timetable.nearestStops({ lat, lon }, 1);
    const metres = stop && Math.max(10, Math.round(stop.distanceM / 10) * 10);
    return stop && phrases.fromStop(metres, timetable.data.stops[stop.index].name);
  }

  const rows = choices.map((choice) => (choice.isStop ? stopRow(choice) : mapRow(choice)));
  const twins = Map.groupBy(rows, wordingOf);
  const distinct = rows.map((row, at) => {
    const hasTwin = twins.get(wordingOf(row))?.length !== 1;
    const detail = hasTwin ? listed(row.detail, tiebreak(choices[at])) : row.detail;
    return { ...row, detail: detail && nameIn(detail, lang) };
  });
  // Whatever still reads like an earlier row is as far from the same stop, and adds nothing.
  const wordings = distinct.map(wordingOf);
  return distinct
    .map((row, at) => ({ row, score: choices[at].score }))
    .filter(({ row }, at) => row.kind === 'stop' || wordings.indexOf(wordings[at]) === at);
}
