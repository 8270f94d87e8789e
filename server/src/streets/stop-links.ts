import type { StopRecord } from '../timetable/data.ts';
import { joinDoor, joinStreets, MID_ROAD_M, type Anchor } from './anchors.ts';
import { ROAD_RANK, type Door, type StreetData } from './data.ts';
import { DoorFinder } from './doors.ts';
import { gap, slantBetween, spotOf, type Spot } from './plane.ts';
import { isRoad, StreetMap } from './street-map.ts';
import { weigh } from './weight.ts';

export interface StopLink {
  spot: Spot;
  anchors: Anchor[];
  /** The direction along its street in which the stop is on the right, where that is clear. */
  rightWhenHeading?: number;
  /** For a platform underground: the others that are reached without leaving the station. */
  platforms?: { stop: number; weight: number }[];
}

export interface StopLinkData {
  stops: StopLink[];
}

export type LinkedStop = Pick<
  StopRecord,
  'lat' | 'lon' | 'isUnderground' | 'station' | 'entrances'
>;

const FARTHEST_ENTRANCE_M = 300;
/** An entrance serves its nearest platform, and any that is not this much farther. */
const SHARED_ENTRANCE_M = 120;
const SAME_ENTRANCE_M = 12;
const ONE_STATION_M = 250;
/** Between street and platform: stairs or escalators, and the ticket barrier. */
const STATION_STAIRS_SECONDS = 75;
const PLATFORM_STAIRS_SECONDS = 45;
const PASSAGE_METRES_A_SECOND = 1.1;
const FARTHEST_FROM_STREET_M = 25;
/** A bigger road is taken for the stop's street even when this much farther, for each rank. */
const RANK_WORTH_M = 2;

function rightWhenHeading(map: StreetMap, spot: Spot): number | undefined {
  const roads = map
    .edgesNear(spot, FARTHEST_FROM_STREET_M, (way) => isRoad(way) && way.level >= 0)
    .map((road) => ({ ...road, scoreM: road.awayM - road.profile.rank * RANK_WORTH_M }))
    .sort((a, b) => a.scoreM - b.scoreM);
  const street = roads.at(0);
  if (!street || Math.abs(street.rightM) < MID_ROAD_M) return undefined;
  const isOpposite = ({ nearest }: { nearest: Spot }) =>
    gap(nearest, street.nearest) > gap(nearest, spot) + street.awayM / 2;
  const isOnIsland = roads.some(
    (other) =>
      other.profile.rank >= Math.max(ROAD_RANK.minor, street.profile.rank - 1) &&
      slantBetween(other.bearing, street.bearing) < 30 &&
      isOpposite(other),
  );
  if (isOnIsland) return undefined;
  return Math.round(street.rightM > 0 ? street.bearing : street.bearing + 180) % 360;
}

export function linkStops(streets: StreetData, stops: readonly LinkedStop[]): StopLinkData {
  const map = new StreetMap(streets);
  const doors = new DoorFinder(streets, map);
  const spots = stops.map((stop) => spotOf(streets.origin, stop));
  const underground = [...stops.keys()].filter((stop) => stops[stop].isUnderground);

  function entrancesOf(stop: number): Door[] {
    const listed = stops[stop].entrances.map((entrance): Door => ({
      kind: 'station',
      name: entrance.name,
      ...spotOf(streets.origin, entrance),
    }));
    const mapped = doors
      .doorsNear(spots[stop], FARTHEST_ENTRANCE_M)
      .filter(
        (door) =>
          door.kind === 'station' &&
          underground.every(
            (other) => gap(door, spots[stop]) < gap(door, spots[other]) + SHARED_ENTRANCE_M,
          ),
      );
    const twinOf = (door: Door, others: Door[]) =>
      others.find((other) => gap(door, other) < SAME_ENTRANCE_M);
    return [
      ...mapped.map((door) => ({ ...door, name: door.name ?? twinOf(door, listed)?.name })),
      ...listed.filter((door) => !twinOf(door, mapped)),
    ];
  }

  function stationAnchors(stop: number): Anchor[] {
    const descent = (from: Spot) => {
      const metres = gap(from, spots[stop]);
      return weigh(metres, 0, STATION_STAIRS_SECONDS + metres / PASSAGE_METRES_A_SECOND);
    };
    const byEntrance = entrancesOf(stop).flatMap(({ x, y, name, hasSteps }) => {
      const street = map.edgesNear({ x, y }, 60, (way) => isRoad(way) && Boolean(way.name)).at(0);
      const door: Door = { x, y, kind: 'station', name: name ?? street?.profile.name };
      return joinDoor(map, streets, { door }).map((anchor): Anchor => ({
        ...anchor,
        weight: anchor.weight + descent({ x, y }),
        hasSteps: anchor.hasSteps || hasSteps,
      }));
    });
    if (byEntrance.length > 0) return byEntrance;
    return joinStreets(map, streets, spots[stop], { isRough: true }).map((anchor) => ({
      ...anchor,
      weight: anchor.weight + descent(spots[stop]),
    }));
  }

  function platformsBeside(stop: number) {
    const { station } = stops[stop];
    return underground.flatMap((other) => {
      const metres = gap(spots[stop], spots[other]);
      const isOneStation = metres < ONE_STATION_M || (station && station === stops[other].station);
      if (other === stop || !isOneStation) return [];
      return [{ stop: other, weight: weigh(metres, metres, PLATFORM_STAIRS_SECONDS) }];
    });
  }

  return {
    stops: spots.map((spot, stop) =>
      stops[stop].isUnderground
        ? { spot, anchors: stationAnchors(stop), platforms: platformsBeside(stop) }
        : {
            spot,
            anchors: joinStreets(map, streets, spot),
            rightWhenHeading: rightWhenHeading(map, spot),
          },
    ),
  };
}
