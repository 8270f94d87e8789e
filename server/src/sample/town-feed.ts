import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { LINES, pointAt, stationEntrances, STATIONS, type Spot } from './town-plan.ts';
import { routeId, stationId, townCourses, type TownCourse } from './town-trips.ts';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const gtfsTime = (seconds: number) =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

function stopRow(id: string, name: string, spot: Spot, locationType: number, parent = '') {
  const { lat, lon } = pointAt(spot);
  return {
    stop_id: id,
    stop_code: locationType === 0 && !parent ? id : '',
    stop_name: name,
    stop_lat: lat.toFixed(6),
    stop_lon: lon.toFixed(6),
    location_type: locationType,
    parent_station: parent,
  };
}

function stopRows(courses: TownCourse[]) {
  const served = new Map(courses.flatMap(({ calls }) => calls.map(({ stop }) => [stop.id, stop])));
  return [
    ...[...served.values()].map((stop) =>
      stopRow(stop.id, stop.name, stop.spot, 0, stop.stationId),
    ),
    ...STATIONS.flatMap((station, index) => [
      stopRow(stationId(index), station.name, [station.east, 0], 1),
      ...stationEntrances(station).map(({ name, spot }, door) =>
        stopRow(`${stationId(index)}E${door + 1}`, name, spot, 2, stationId(index)),
      ),
    ]),
  ];
}

/** The sample town's timetable, as the bytes of a GTFS zip. */
export function townFeed(): Uint8Array {
  const courses = townCourses();
  const tables: Record<string, object[]> = {
    agency: [
      {
        agency_name: 'Примерен градски транспорт',
        agency_url: 'https://transit.example',
        agency_timezone: 'Europe/Sofia',
        agency_lang: 'bg',
      },
    ],
    calendar: [
      {
        service_id: 'daily',
        ...Object.fromEntries(WEEKDAYS.map((day) => [day, 1])),
        start_date: '20200101',
        end_date: '20991231',
      },
    ],
    stops: stopRows(courses),
    routes: LINES.map((line) => ({
      route_id: routeId(line),
      route_short_name: line.number,
      route_type: line.routeType,
    })),
    trips: courses.flatMap(({ id, line, calls, trips }) =>
      trips.map((trip) => ({
        trip_id: trip.id,
        route_id: routeId(line),
        service_id: 'daily',
        trip_headsign: calls[calls.length - 1].stop.name,
        shape_id: id,
      })),
    ),
    stop_times: courses.flatMap(({ calls, trips }) =>
      trips.flatMap((trip) =>
        calls.map(({ stop, afterS }, index) => ({
          trip_id: trip.id,
          arrival_time: gtfsTime(trip.startS + afterS),
          departure_time: gtfsTime(trip.startS + afterS),
          stop_id: stop.id,
          stop_sequence: index + 1,
        })),
      ),
    ),
    shapes: courses.flatMap(({ id, shape }) =>
      shape.map(pointAt).map(({ lat, lon }, index) => ({
        shape_id: id,
        shape_pt_lat: lat.toFixed(6),
        shape_pt_lon: lon.toFixed(6),
        shape_pt_sequence: index + 1,
      })),
    ),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(tables).map(([name, rows]) => [`${name}.txt`, strToU8(Papa.unparse(rows))]),
    ),
  );
}
