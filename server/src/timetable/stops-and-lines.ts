import {
  SHAPE_OF_MODE,
  type Language,
  type Line,
  type LineLabel,
  type Stop,
} from '@transit/core/model';
import { nameIn, spokenLine } from '@transit/core/wording';
import { callCount, patternsOf, stopsOf, type StopHeading, type TimetableData } from './data.ts';

const HEADING_WORDS = {
  bg: { to: 'към', from: 'от', lastStop: 'последна спирка, от', and: 'и', via: 'през' },
  en: { to: 'to', from: 'from', lastStop: 'last stop, from', and: 'and', via: 'via' },
} satisfies Record<Language, Record<StopHeading['sense'] | 'and' | 'via', string>>;

export function lineLabelOf(data: TimetableData, line: number, lang: Language): LineLabel {
  const { id, shortName, mode, vehicle } = data.lines[line];
  return { id, shortName: nameIn(shortName, lang), mode, ...(vehicle && { vehicle }) };
}

function headingLabelOf(data: TimetableData, heading: StopHeading, lang: Language): string {
  const words = HEADING_WORDS[lang];
  const places = heading.places.map((place) => nameIn(place, lang)).join(` ${words.and} `);
  const via = heading.via ? ` ${words.via} ${nameIn(heading.via, lang)}` : '';
  const line =
    heading.line === undefined
      ? ''
      : ` (${spokenLine(lineLabelOf(data, heading.line, lang), lang)})`;
  return `${words[heading.sense]} ${places}${via}${line}`;
}

export function stopOf(data: TimetableData, index: number, lang: Language): Stop {
  const { id, name, lat, lon, code, heading, isRequestStop, lines } = data.stops[index];
  return {
    id,
    cityId: data.cityId,
    name: nameIn(name, lang),
    lat,
    lon,
    ...(code && { code }),
    ...(heading && { headingLabel: headingLabelOf(data, heading, lang) }),
    // It depends on where the rider comes from.
    streetSide: 'unknown',
    isRequestStop,
    lineIds: lines.map((line) => data.lines[line].id),
    lines: lines.map((line) => lineLabelOf(data, line, lang)),
  };
}

const headsignOf = (data: TimetableData, pattern: number): string =>
  data.headsigns[data.callHeadsign[data.patternCallStart[pattern]]];

/** Leaves out short workings and small detours, but not a branch to a place of its own. */
function mainPatterns(data: TimetableData, busiestFirst: number[]): number[] {
  // Both directions of a metro line have the same stops, but not the same hops.
  const shownHops = new Set<string>();
  const shownHeadsigns = new Set<string>();
  return busiestFirst.filter((pattern) => {
    const stops = [...stopsOf(data, pattern)];
    const hops = stops.slice(1).map((stop, position) => `${stops[position]} ${stop}`);
    const newHopCount = hops.filter((hop) => !shownHops.has(hop)).length;
    const headsign = headsignOf(data, pattern);
    if (newHopCount <= (shownHeadsigns.has(headsign) ? hops.length / 2 : 0)) return false;
    for (const hop of hops) shownHops.add(hop);
    shownHeadsigns.add(headsign);
    return true;
  });
}

export function lineOf(data: TimetableData, line: number, lang: Language): Line {
  const dailyCalls = (pattern: number) =>
    data.patternDailyTrips[pattern] * callCount(data, pattern);
  const patterns = patternsOf(data, line).sort((a, b) => dailyCalls(b) - dailyCalls(a));
  const stops = new Set(patterns.flatMap((pattern) => [...stopsOf(data, pattern)]));
  return {
    ...lineLabelOf(data, line, lang),
    cityId: data.cityId,
    shape: SHAPE_OF_MODE[data.lines[line].mode],
    colour: data.lines[line].colour,
    stops: [...stops].map((stop) => stopOf(data, stop, lang)),
    directions: mainPatterns(data, patterns).map((pattern) => ({
      headsign: nameIn(headsignOf(data, pattern), lang),
      stopIds: Array.from(stopsOf(data, pattern), (stop) => data.stops[stop].id),
    })),
  };
}
