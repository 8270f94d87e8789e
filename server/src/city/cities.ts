import { isInside } from '@transit/core/geo';
import type { ErrorCode, Point, TripEnd } from '@transit/core/model';
import { RequestFault } from '../faults.ts';
import type { OpenCity } from './open-city.ts';
import type { LiveFeeds } from './live-feeds.ts';

export interface ServedCity extends OpenCity {
  live: LiveFeeds;
}

/** The cities being served, and which of them a request is about. */
export class Cities {
  readonly #byId = new Map<string, ServedCity>();

  /** Largest first. */
  all(): ServedCity[] {
    const size = (city: ServedCity) => city.timetable.data.stops.length;
    return [...this.#byId.values()].sort((a, b) => size(b) - size(a));
  }

  put(city: ServedCity): void {
    this.remove(city.id);
    this.#byId.set(city.id, city);
  }

  remove(id: string): void {
    this.#byId.get(id)?.live.stop();
    this.#byId.delete(id);
  }

  named(id: string, missing: ErrorCode = 'unknownCity'): ServedCity {
    const city = this.#byId.get(id);
    if (!city) throw new RequestFault(missing);
    return city;
  }

  /** Stop and line ids start with their city's. */
  owning(id: string, missing: ErrorCode): ServedCity {
    return this.named(id.split(':', 1)[0], missing);
  }

  at(point: Point, cityId?: string): ServedCity {
    const city = this.#nearest(point, cityId === undefined ? this.all() : [this.named(cityId)]);
    if (!city) throw new RequestFault('outsideCity');
    return city;
  }

  between(from: TripEnd, to: TripEnd): ServedCity {
    const [first, second] = 'stopId' in to ? [to, from] : [from, to];
    const city = 'stopId' in first ? this.owning(first.stopId, 'unknownStop') : this.at(first);
    if ('stopId' in second && this.owning(second.stopId, 'unknownStop') !== city) {
      throw new RequestFault('outsideCity');
    }
    return city;
  }

  /** The city named, else the one around the rider, else all of them. */
  toSearch(cityId?: string, near?: Point): ServedCity[] {
    const city =
      cityId === undefined ? near && this.#nearest(near, this.all()) : this.named(cityId);
    return city ? [city] : this.all();
  }

  /** Bounds can overlap; then the city with the nearest stop has the point. */
  #nearest(point: Point, candidates: ServedCity[]): ServedCity | undefined {
    const toStopM = ({ timetable }: ServedCity) => timetable.nearestStops(point, 1)[0].distanceM;
    return candidates
      .filter(({ info }) => isInside(info.bounds, point))
      .sort((a, b) => toStopM(a) - toStopM(b))[0];
  }
}
