import { encodePath } from '@transit/core/geo';
import type { Doorway, Language, Point, WalkStep } from '@transit/core/model';
import { doorwayText, nameIn, stationText } from '@transit/core/wording';
import { RequestFault } from '../faults.ts';
import { joinDoor, joinStreets, type Anchor } from './anchors.ts';
import type { StreetData } from './data.ts';
import { DoorFinder, type EndRole } from './doors.ts';
import { outlinesAround } from './map-outlines.ts';
import { walkSeconds } from './pace.ts';
import { PathFinder, type Path } from './path-finder.ts';
import { gap, pointOf, spotOf } from './plane.ts';
import { describeTrack } from './steps/index.ts';
import type { StopLink, StopLinkData } from './stop-links.ts';
import { isRoad, StreetMap } from './street-map.ts';
import { sideOnApproach } from './street-side.ts';
import { layTrack } from './track.ts';
import type { ReachedStop, SearchLimits, Streets, Walk, WalkEnd } from './types.ts';
import { measureOf } from './weight.ts';

interface JoinedEnd extends WalkEnd, StopLink {
  stop?: number;
}

const LONGEST_WALK_M = 10_000;
const ON_STREET_M = 40;
/** A named path is the street that one is on only if no road is about as near. */
const ROAD_PREFERENCE_M = 8;
const FARTHEST_SIDED_STOP_M = 500;

const doorwayIn = (lang: Language, { doorway }: Anchor): Doorway | undefined =>
  doorway && { kind: doorway.kind, name: doorway.name && nameIn(doorway.name, lang) };

const weightInside = (from: JoinedEnd, to: JoinedEnd) =>
  from.platforms?.find(({ stop }) => stop === to.stop)?.weight;

export function openStreets(data: StreetData, links: StopLinkData): Streets {
  const { origin } = data;
  const map = new StreetMap(data);
  const doors = new DoorFinder(data, map);
  const finder = new PathFinder(data, links.stops);

  function join(point: Point, role: EndRole): JoinedEnd {
    const asked = spotOf(origin, point);
    const wayIn = doors.doorTo(asked, role);
    if (!wayIn) return { point, spot: asked, anchors: joinStreets(map, data, asked) };
    return { point, spot: wayIn.door, anchors: joinDoor(map, data, wayIn) };
  }

  function atStop(stop: number): JoinedEnd {
    const link = links.stops[stop];
    return { ...link, stop, point: pointOf(origin, link.spot) };
  }

  function findPath(from: JoinedEnd, to: JoinedEnd, limits: SearchLimits): Path | undefined {
    const path = finder.find(from.anchors, to.anchors, to.spot, limits);
    return path && measureOf(path.weight).metres <= limits.limitM ? path : undefined;
  }

  function whyNoWalk(from: JoinedEnd, to: JoinedEnd, avoidSteps: boolean): RequestFault {
    if (!finder.areJoined(from.anchors, to.anchors, false)) return new RequestFault('noRoute');
    const hasWayBySteps =
      avoidSteps && findPath(from, to, { avoidSteps: false, limitM: LONGEST_WALK_M });
    return new RequestFault(hasWayBySteps ? 'noStepFreeRoute' : 'tooFarToWalk');
  }

  function describe(
    path: Path,
    from: JoinedEnd,
    to: JoinedEnd,
    lang: Language,
  ): Omit<Walk, 'distanceM' | 'seconds'> {
    const track = layTrack(map, data, path);
    const { polyline, steps } = describeTrack(map, origin, track, lang);
    const [fromDoorway, toDoorway] = [doorwayIn(lang, path.from), doorwayIn(lang, path.to)];
    if (fromDoorway || from.platforms) {
      const opening = fromDoorway
        ? doorwayText(fromDoorway, 'out', lang)
        : stationText('exitUnmapped', lang);
      steps[0].instruction = `${opening} ${steps[0].instruction}`;
    }
    if (toDoorway || to.platforms) {
      const closing = toDoorway
        ? doorwayText(toDoorway, 'in', lang)
        : stationText('entranceUnmapped', lang);
      steps[steps.length - 1].instruction += ` ${closing}`;
    }
    return {
      polyline,
      steps,
      fromDoorway,
      toDoorway,
      streetSide: to.stop === undefined ? undefined : sideOnApproach(track, to),
      outlines: outlinesAround(map, data, track.line),
    };
  }

  function describeInside(from: JoinedEnd, to: JoinedEnd, lang: Language) {
    const instruction = stationText('changeInside', lang);
    const steps: WalkStep[] = [{ kind: 'straight', ...from.point, atM: 0, instruction }];
    return { polyline: encodePath([from.point, to.point]), steps };
  }

  return {
    atStop,

    locate(point, role) {
      const end = join(point, role);
      if (end.anchors.length === 0) throw new RequestFault('noStreetNearby');
      return end;
    },

    reach(end: JoinedEnd, limits) {
      const weights = finder.reach(end.anchors, limits);
      for (const { stop, weight } of end.platforms ?? []) weights.set(stop, weight);
      const reached: ReachedStop[] = [];
      for (const [stop, weight] of weights) {
        const { metres, extraSeconds } = measureOf(weight);
        if (stop !== end.stop && metres <= limits.limitM)
          reached.push({ stop, metres, extraSeconds });
      }
      return reached;
    },

    measure(from: JoinedEnd, to: JoinedEnd, limits) {
      const weight = weightInside(from, to) ?? findPath(from, to, limits)?.weight;
      const measure = weight === undefined ? undefined : measureOf(weight);
      return measure && measure.metres <= limits.limitM ? measure : undefined;
    },

    walk(from: JoinedEnd, to: JoinedEnd, { avoidSteps, pace, lang }) {
      const sizeOf = (weight: number) => {
        const measure = measureOf(weight);
        return { distanceM: measure.metres, seconds: walkSeconds(measure, pace) };
      };
      const inside = weightInside(from, to);
      if (inside !== undefined) return { ...describeInside(from, to, lang), ...sizeOf(inside) };
      const path = findPath(from, to, { avoidSteps, limitM: LONGEST_WALK_M });
      if (!path) throw whyNoWalk(from, to, avoidSteps);
      return { ...describe(path, from, to, lang), ...sizeOf(path.weight) };
    },

    streetAt(point, lang) {
      const [name] = map
        .edgesNear(spotOf(origin, point), ON_STREET_M, (way) => Boolean(way.name) && way.level >= 0)
        .map(({ profile, awayM }) => ({
          profile,
          awayM: awayM - (isRoad(profile) ? ROAD_PREFERENCE_M : 0),
        }))
        .sort((a, b) => a.awayM - b.awayM)
        .map(({ profile }) => profile.name);
      return name ? nameIn(name, lang) : null;
    },

    sideOfStreet(point, stop) {
      const to = atStop(stop);
      const isNear = gap(spotOf(origin, point), to.spot) <= FARTHEST_SIDED_STOP_M;
      if (to.rightWhenHeading === undefined || !isNear) return 'unknown';
      const limits = { avoidSteps: false, limitM: 2 * FARTHEST_SIDED_STOP_M };
      const path = findPath(join(point, 'start'), to, limits);
      return path ? sideOnApproach(layTrack(map, data, path), to) : 'unknown';
    },
  };
}
