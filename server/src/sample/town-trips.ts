import { LINES, STATIONS, STOP_NAMES, type Spot, type TownLine } from './town-plan.ts';

const PAST_JUNCTION_M = 40;
const KERB_M = 7;
const DWELL_S = 20;
const NIGHT_HEADWAY_MIN = 20;
const METRO = 1;

export interface TownStop {
  id: string;
  name: string;
  spot: Spot;
  /** Set for a metro platform. */
  stationId?: string;
}

/** One line in one direction. */
export interface TownCourse {
  id: string;
  line: TownLine;
  shape: Spot[];
  calls: { stop: TownStop; afterS: number }[];
  trips: { id: string; startS: number }[];
}

export const stationId = (index: number): string => `ST${index + 1}`;

function platformAt(spot: Spot): TownStop {
  const index = STATIONS.findIndex(({ east }) => east === spot[0]);
  return { id: `M${index + 1}`, name: STATIONS[index].name, spot, stationId: stationId(index) };
}

/** A pole stands on the right-hand kerb, just past its junction, or just short of the town's edge. */
function poleAt([east, north]: Spot, [dx, dy]: Spot, isLast: boolean): TownStop | undefined {
  const junction = Object.keys(STOP_NAMES).indexOf(`${east},${north}`);
  if (junction < 0) return undefined;
  const side = dx === 0 ? (dy > 0 ? 1 : 2) : dx > 0 ? 3 : 4;
  const along = isLast ? -PAST_JUNCTION_M : PAST_JUNCTION_M;
  return {
    id: String(1000 + junction * 10 + side + (isLast ? 4 : 0)),
    name: STOP_NAMES[`${east},${north}`],
    spot: [east + dx * along + dy * KERB_M, north + dy * along - dx * KERB_M],
  };
}

function polesAlong(corners: Spot[]): TownStop[] {
  return corners.slice(1).flatMap((to, index) => {
    const from = corners[index];
    const heading: Spot = [Math.sign(to[0] - from[0]), Math.sign(to[1] - from[1])];
    const lengthM = blocksApartM(from, to);
    const poles: (TownStop | undefined)[] = [];
    for (let atM = 0; atM < lengthM; atM += 100) {
      poles.push(poleAt([from[0] + heading[0] * atM, from[1] + heading[1] * atM], heading, false));
    }
    if (index === corners.length - 2) poles.push(poleAt(to, heading, true));
    return poles.filter((pole) => pole !== undefined);
  });
}

const blocksApartM = (a: Spot, b: Spot) => Math.abs(a[0] - b[0]) + Math.abs(a[1] - b[1]);

/** From 04:00 to 28:00, so that the small hours belong to the day before, as in real feeds. */
function startTimesS(line: TownLine): number[] {
  const starts: number[] = [];
  for (let minute = 4 * 60 + LINES.indexOf(line); minute < 28 * 60;) {
    starts.push(minute * 60);
    minute += minute >= 5 * 60 && minute < 24 * 60 ? line.dayHeadwayMin : NIGHT_HEADWAY_MIN;
  }
  return starts;
}

function courseOf(line: TownLine, id: string, shape: Spot[]): TownCourse {
  const stops = line.routeType === METRO ? shape.map(platformAt) : polesAlong(shape);
  let afterS = 0;
  const calls = stops.map((stop, index) => {
    if (index > 0) {
      afterS +=
        Math.round(blocksApartM(stops[index - 1].spot, stop.spot) / line.speedMps) + DWELL_S;
    }
    return { stop, afterS };
  });
  const trips = startTimesS(line).map((startS) => ({ id: `${id}-${startS / 60}`, startS }));
  return { id, line, shape, calls, trips };
}

export const routeId = (line: TownLine): string => `R${LINES.indexOf(line) + 1}`;

export const townCourses = (): TownCourse[] =>
  LINES.flatMap((line) => [
    courseOf(line, `${routeId(line)}A`, line.corners),
    courseOf(line, `${routeId(line)}B`, line.corners.toReversed()),
  ]);
