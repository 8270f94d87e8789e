import { movedBy } from '@transit/core/geo';
import type { Point } from '@transit/core/model';

/** Metres east and north of the town's centre. */
export type Spot = readonly [east: number, north: number];

export const BLOCK_M = 200;
export const EAST_EDGE_M = 2000;
export const NORTH_EDGE_M = 1200;

const CENTRE: Point = { lat: 42.5, lon: 25 };
export const pointAt = ([east, north]: Spot): Point => movedBy(CENTRE, east, north);

/** The streets that run north, from the west edge. */
export const NORTHWARD_STREETS = [
  ...['Акация', 'Бреза', 'Върба', 'Габър', 'бул. Зора', 'Дъб', 'Ела', 'Кестен', 'Клен', 'Липа'],
  ...['бул. Дъга', 'Люляк', 'Орех', 'Роза', 'бул. Изгрев', 'Теменуга', 'Топола', 'Черешова'],
  ...['Явор', 'Ясен', 'Крайречна'],
];

/** The streets that run east, from the south edge. */
export const EASTWARD_STREETS = [
  ...['Лозарска', 'Мелничарска', 'бул. Тракия', 'Грънчарска', 'Занаятчийска', 'Училищна'],
  ...['бул. Централен', 'Театрална', 'бул. Балкан', 'Синчец', 'Иглика', 'Кокиче', 'Горска'],
];

/** Stops by the junction that they stand at, in capitals as feeds write them. */
export const STOP_NAMES: Record<string, string> = {
  '-2000,400': 'Ж.К. ЗАПАД',
  '-1600,400': 'УЛ. ВЪРБА',
  '-1200,400': 'БУЛ. ЗОРА',
  '-800,400': 'СТАДИОНА',
  '-400,400': 'УЛ. КЛЕН',
  '0,400': 'ПАЗАРА',
  '400,400': 'ТЕАТЪРА',
  '800,400': 'БУЛ. ИЗГРЕВ',
  '1200,400': 'УЛ. ТОПОЛА',
  '1600,400': 'БОЛНИЦАТА',
  '2000,400': 'Ж.К. ИЗТОК',
  '-2000,-800': 'ЦЕНТРАЛНА ГАРА',
  '-1600,-800': 'АВТОГАРАТА',
  '-1200,-800': 'МЕЛНИЦАТА',
  '-800,-800': 'УЛ. ЕЛА',
  '-400,-800': '12-ТО ОУ',
  '0,-800': 'ПОЩАТА',
  '400,-800': 'УЛ. ОРЕХ',
  '800,-800': 'БУЛ. ТРАКИЯ',
  '1200,-800': 'ФАБРИКАТА',
  '1600,-800': 'СКЛАДОВЕТЕ - ПО ЖЕЛАНИЕ',
  '2000,-800': 'ПРИСТАНА',
  '-1200,-1200': 'КВ. ЛОЗЯТА',
  '-1200,-400': 'УЛ. ЗАНАЯТЧИЙСКА',
  '-1200,0': 'ПЛ. ЗОРА',
  '-1200,800': 'УЛ. ИГЛИКА',
  '-1200,1200': 'ГОРСКИ ПАРК',
  '0,-400': 'ОБЩИНАТА',
  '0,0': 'ПЛ. ЦЕНТРАЛЕН',
  '0,800': 'БИБЛИОТЕКАТА',
  '0,1200': 'КВ. СЕВЕР',
  '800,-1200': 'КВ. ЮГ',
  '800,-400': 'БАСЕЙНА',
  '800,0': 'ПЛ. ИЗГРЕВ',
  '800,800': 'УНИВЕРСИТЕТА',
  '800,1200': 'СТУДЕНТСКИ ОБЩЕЖИТИЯ',
};

export interface Station {
  name: string;
  east: number;
}

/** The metro runs under the central boulevard. */
export const STATIONS: Station[] = [
  { name: 'МЕТРОСТАНЦИЯ ЗАПАД', east: -2000 },
  { name: 'МЕТРОСТАНЦИЯ ЗОРА', east: -1200 },
  { name: 'МЕТРОСТАНЦИЯ ЦЕНТЪР', east: 0 },
  { name: 'МЕТРОСТАНЦИЯ ИЗГРЕВ', east: 800 },
  { name: 'МЕТРОСТАНЦИЯ ИНТЕР ЕКСПО ЦЕНТЪР - ЦАРИГРАДСКО ШОСЕ', east: 1800 },
];

export const stationEntrances = ({ east }: Station): { name: string; spot: Spot }[] => [
  { name: 'Северен вход', spot: [east + 20, 12] },
  { name: 'Южен вход', spot: [east + 20, -12] },
];

export interface TownLine {
  number: string;
  routeType: number;
  /** Its ends and corners. It stops at every named junction between them. */
  corners: Spot[];
  speedMps: number;
  dayHeadwayMin: number;
}

export const TRAM_NORTH_M = 400;

// prettier-ignore
export const LINES: TownLine[] = [
  { number: 'М1', routeType: 1, speedMps: 14, dayHeadwayMin: 5, corners: STATIONS.map(({ east }) => [east, 0]) },
  { number: '5', routeType: 0, speedMps: 7, dayHeadwayMin: 8, corners: [[-2000, TRAM_NORTH_M], [2000, TRAM_NORTH_M]] },
  { number: '9', routeType: 11, speedMps: 7, dayHeadwayMin: 6, corners: [[800, -1200], [800, 1200]] },
  { number: '74', routeType: 11, speedMps: 6, dayHeadwayMin: 10, corners: [[-2000, -800], [0, -800], [0, 1200]] },
  { number: '11', routeType: 3, speedMps: 7, dayHeadwayMin: 12, corners: [[-2000, -800], [2000, -800]] },
  { number: '44Б', routeType: 3, speedMps: 7, dayHeadwayMin: 6, corners: [[-1200, -1200], [-1200, 1200]] },
];

/** Places to stand, for trying the town without being in it. */
export const SAMPLE_SPOTS = {
  nearRailwayStation: pointAt([-1800, -690]),
  nearMarket: pointAt([-200, 300]),
  nearUniversity: pointAt([1000, 920]),
  nearMill: pointAt([-1400, -690]),
};
