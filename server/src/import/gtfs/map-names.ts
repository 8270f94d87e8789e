import type { StopHeading, TimetableData } from '../../timetable/data.ts';

/** Rewrites every name that a rider reads, other than line numbers. */
export function mapTimetableNames(
  data: TimetableData,
  tidy: (raw: string) => string,
): TimetableData {
  const tidyHeading = (heading: StopHeading): StopHeading => ({
    ...heading,
    places: heading.places.map((place) => tidy(place)),
    ...(heading.via && { via: tidy(heading.via) }),
  });
  return {
    ...data,
    headsigns: data.headsigns.map((headsign) => tidy(headsign)),
    stops: data.stops.map((stop) => ({
      ...stop,
      name: tidy(stop.name),
      ...(stop.heading && { heading: tidyHeading(stop.heading) }),
      entrances: stop.entrances.map((entrance) =>
        entrance.name ? { ...entrance, name: tidy(entrance.name) } : entrance,
      ),
    })),
  };
}
