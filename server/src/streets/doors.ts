import Flatbush from 'flatbush';
import { laneOf, LEFT, NONE, type Door, type Site, type StreetData } from './data.ts';
import { isWithin, metresToOutline } from './outline.ts';
import { gap, type Spot } from './plane.ts';
import { isTrack, type StreetMap } from './street-map.ts';

export type EndRole = 'start' | 'destination';

export interface WayIn {
  door: Door;
  building?: Site;
  /** Passed on the way, when the door is in a closed yard. */
  gate?: Door;
}

/** Search results and saved places come back rounded. */
const SAME_SPOT_M = 1.5;
const ON_WALL_M = 0.6;
/** A fix this far inside a building may really be on the pavement outside. */
const FIX_ERROR_M = 10;
/** A spot this near a door means that door, whichever is the main one. */
const BESIDE_DOOR_M = 8;
const MAIN_DOOR_WORTH_M = 60;
const STREET_SEARCH_M = 60;
const GATE_SEARCH_M = 200;

function indexBoxes(boxes: number[][]): Flatbush | undefined {
  if (boxes.length === 0) return undefined;
  const index = new Flatbush(boxes.length);
  for (const [west, south, east, north] of boxes) index.add(west, south, east, north);
  index.finish();
  return index;
}

function boxOf({ outline }: Site): number[] {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const line of outline) {
    line.forEach((value, i) => {
      box[i % 2] = Math.min(box[i % 2], value);
      box[2 + (i % 2)] = Math.max(box[2 + (i % 2)], value);
    });
  }
  return box;
}

function sizeOf(site: Site): number {
  const [west, south, east, north] = boxOf(site);
  return (east - west) * (north - south);
}

const around = (index: Flatbush | undefined, { x, y }: Spot, metres: number) =>
  index?.search(x - metres, y - metres, x + metres, y + metres) ?? [];

/** Finds the mapped entrance or gate that a walk to a spot should end at. */
export class DoorFinder {
  readonly #data: StreetData;
  readonly #map: StreetMap;
  readonly #doorIndex: Flatbush | undefined;
  readonly #siteIndex: Flatbush | undefined;
  readonly #hasGatedWays: boolean;

  constructor(data: StreetData, map: StreetMap) {
    this.#data = data;
    this.#map = map;
    this.#doorIndex = indexBoxes(data.doors.map(({ x, y }) => [x, y, x, y]));
    this.#siteIndex = indexBoxes(data.sites.map(boxOf));
    this.#hasGatedWays = data.edgeGate.some((gate) => gate !== NONE);
  }

  /** Nearest first. */
  doorsNear(spot: Spot, withinM: number): Door[] {
    return around(this.#doorIndex, spot, withinM)
      .map((door) => this.#data.doors[door])
      .filter((door) => gap(door, spot) <= withinM)
      .sort((a, b) => gap(a, spot) - gap(b, spot));
  }

  doorTo(spot: Spot, role: EndRole): WayIn | undefined {
    const sites = around(this.#siteIndex, spot, ON_WALL_M)
      .map((site) => this.#data.sites[site])
      .filter(
        ({ outline }) => isWithin(outline, spot) || metresToOutline(outline, spot) < ON_WALL_M,
      );
    const isLabel = ({ label }: Site) => label !== undefined && gap(label, spot) < SAME_SPOT_M;
    // Of a building within a building, the smaller says more.
    const buildings = sites.filter((site) => site.isBuilding).sort((a, b) => sizeOf(a) - sizeOf(b));
    const building = buildings.find(({ outline }) => isWithin(outline, spot)) ?? buildings.at(0);
    const [doorHere] = this.doorsNear(spot, SAME_SPOT_M);
    if (doorHere) return this.#wayInBy(doorHere, building);

    const isSure = (site: Site) =>
      role === 'destination' || isLabel(site) || metresToOutline(site.outline, spot) > FIX_ERROR_M;
    if (building && isSure(building))
      return this.#wayInBy(this.#bestDoor(building, spot), building);
    const grounds = sites.find(
      (site) => isSure(site) && (isLabel(site) || this.#isShut(site, spot)),
    );
    if (grounds) return { door: this.#bestDoor(grounds, spot) };
    const gate = role === 'destination' && this.#gateBefore(spot);
    return gate ? { door: gate } : undefined;
  }

  #isOpen = (edge: number) => this.#data.laneWeight[laneOf(edge, LEFT)] > 0;

  #nearestOpenWay(spot: Spot) {
    return this.#map.edgesNear(spot, STREET_SEARCH_M, (_, edge) => this.#isOpen(edge)).at(0);
  }

  #wayInBy(door: Door, building: Site | undefined): WayIn {
    const gate = door.kind === 'door' ? this.#gateBefore(door) : undefined;
    return { door, building, gate };
  }

  /** Whether no public way inside the grounds leads near the spot. */
  #isShut({ outline }: Site, spot: Spot): boolean {
    const way = this.#nearestOpenWay(spot);
    return !way || (way.awayM > FIX_ERROR_M && !isWithin(outline, way.nearest));
  }

  #bestDoor(site: Site, spot: Spot): Door {
    const all = site.doors.map((door) => this.#data.doors[door]);
    const hasOwnDoor = site.isBuilding && all.some(({ kind }) => kind === 'door');
    const doors = hasOwnDoor ? all.filter(({ kind }) => kind === 'door') : all;
    if (doors.length === 1) return doors[0];
    const costs = doors.map((door) => {
      const awayM = gap(door, spot);
      if (awayM < BESIDE_DOOR_M) return awayM - 2 * MAIN_DOOR_WORTH_M;
      const fromStreetM = this.#nearestOpenWay(door)?.awayM ?? STREET_SEARCH_M;
      return awayM + 2 * fromStreetM - (door.isMain ? MAIN_DOOR_WORTH_M : 0);
    });
    return doors[costs.indexOf(Math.min(...costs))];
  }

  /** The gate to the private way that serves the spot, where no public one is about as near. */
  #gateBefore(spot: Spot): Door | undefined {
    if (!this.#hasGatedWays) return undefined;
    const ways = this.#map.edgesNear(spot, STREET_SEARCH_M, (profile) => !isTrack(profile));
    const gate = ways.length > 0 ? this.#data.edgeGate[ways[0].edge] : NONE;
    if (gate === NONE) return undefined;
    const openM = ways.find(({ edge }) => this.#isOpen(edge))?.awayM ?? Infinity;
    const door = this.#data.doors[gate];
    return openM > ways[0].awayM + FIX_ERROR_M && gap(door, spot) < GATE_SEARCH_M
      ? door
      : undefined;
  }
}
