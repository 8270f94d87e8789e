import type { StopHeading, TimetableData } from '../../timetable/data.ts';
import { stopFinder } from '../../timetable/stop-finder.ts';
import { nameKeys } from './name-key.ts';
import { tripsOn, waysAt, type StopWays, type Way } from './stop-ways.ts';

/** Stops this near can be taken for each other, whatever their names. */
const FACING_M = 60;
/** A stop is compared with this many of its neighbours and of its namesakes. */
const MOST_RIVALS = 40;
/** A place with less of a stop's trips, such as a depot, names it only as a last resort. */
const MAIN_SHARE = 0.15;

type KeyOf = (name: string) => string;

/** For each stop, the stops that a rider could mistake it for. */
function findRivals({ stops }: TimetableData, keyOf: KeyOf): number[][] {
  const nearest = stopFinder(stops);
  const rivals = stops.map((stop) => {
    const near = nearest(stop, MOST_RIVALS).filter(({ distanceM }) => distanceM <= FACING_M);
    return near.map(({ index }) => index);
  });
  for (const group of Map.groupBy(stops.keys(), (stop) => keyOf(stops[stop].name)).values()) {
    const nearestNamesakes = stopFinder(group.map((stop) => stops[stop]));
    for (const stop of group) {
      rivals[stop].push(
        ...nearestNamesakes(stops[stop], MOST_RIVALS).map(({ index }) => group[index]),
      );
    }
  }
  return rivals.map((others, stop) => [...new Set(others)].filter((other) => other !== stop));
}

/** What could be said of a stop, plainest first. `lastResorts` are true, but of few of its trips. */
function choicesFor(data: TimetableData, stop: number, { sense, ways }: StopWays, keyOf: KeyOf) {
  const byPlace = Map.groupBy(ways, ({ place }) => keyOf(place));
  const isMain = ({ place }: Way) =>
    keyOf(place) === keyOf(ways[0].place) ||
    tripsOn(byPlace.get(keyOf(place)) ?? []) >= tripsOn(ways) * MAIN_SHARE;
  const main = ways.filter(isMain);

  // A metro station is one stop for both directions, so it names both.
  const placesOf = (way: Way) => {
    const back = ways.find(
      (other) =>
        other.line === way.line &&
        keyOf(other.place) !== keyOf(way.place) &&
        other.stops[0] !== way.stops[0] &&
        (other.stops[0] === way.behind || other.behind === way.stops[0]),
    );
    return back && sense === 'to' ? [way.place, back.place] : [way.place];
  };
  const plain = (way: Way): StopHeading => ({ sense, places: placesOf(way) });
  const viaNext = (way: Way): StopHeading[] => {
    const said = [data.stops[stop].name, way.place].map(keyOf);
    const next = way.stops.find((other) => !said.includes(keyOf(data.stops[other].name)));
    return next === undefined ? [] : [{ sense, places: [way.place], via: data.stops[next].name }];
  };
  const byLine = (way: Way): StopHeading => ({ ...plain(way), line: way.line });

  return {
    preferred: [...main.map(plain), ...main.flatMap(viaNext), ...main.map(byLine)],
    lastResorts: [...ways.map(plain), ...ways.flatMap(viaNext), ...ways.map(byLine)],
  };
}

/**
 * Gives each stop the plainest heading that is true of none of its rivals. Where there is no such
 * heading, it gets one that no rival uses. A heading that the feed itself gives comes first.
 */
export function withHeadings(data: TimetableData): TimetableData {
  const keyOf = nameKeys();
  const rivals = findRivals(data, keyOf);
  const wordsOf = ({ sense, places, via = '', line }: StopHeading) =>
    [sense, ...places.map(keyOf).sort(), keyOf(via), line].join();

  const choices = data.stops.map(({ heading }, stop) => {
    const { preferred, lastResorts } = choicesFor(data, stop, waysAt(data, stop, keyOf), keyOf);
    const stated = heading ? [heading] : [];
    const truths = new Set([...stated, ...lastResorts].map(wordsOf));
    return { stated, preferred, lastResorts, truths };
  });

  const chosen: (StopHeading | undefined)[] = [];
  const chosenWords: string[] = [];
  // A stop with few choices goes first, before a busier rival takes the only one that it has.
  const inTurn = [...choices.keys()].sort(
    (a, b) => choices[a].truths.size - choices[b].truths.size,
  );
  for (const stop of inTurn) {
    const { stated, preferred, lastResorts } = choices[stop];
    const isOwn = (heading: StopHeading) => {
      const words = wordsOf(heading);
      return rivals[stop].every((rival) => !choices[rival].truths.has(words));
    };
    const isFree = (heading: StopHeading) => {
      const words = wordsOf(heading);
      return rivals[stop].every((rival) => chosenWords[rival] !== words);
    };
    const heading =
      stated.find(isFree) ??
      preferred.find(isOwn) ??
      [...preferred, ...lastResorts].find(isFree) ??
      stated[0] ??
      preferred[0];
    chosen[stop] = heading;
    if (heading) chosenWords[stop] = wordsOf(heading);
  }
  const stops = data.stops.map((stop, index) => ({ ...stop, heading: chosen[index] }));
  return { ...data, stops };
}
