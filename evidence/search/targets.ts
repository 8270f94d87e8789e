import type { Chance } from '@transit/core/chance';
import { metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import type { Gazetteer } from '../../server/src/streets/index.ts';
import type { StopRecord } from '../../server/src/timetable/index.ts';

/** What a rider means. */
export interface Target extends Point {
  kind: 'stop' | 'stop code' | 'address' | 'block' | 'street' | 'place' | 'neighbourhood';
  /** As its row would name it. */
  name: string;
  /** What a careful rider would type. */
  text: string;
  stopId?: string;
}

/** A rider knows a block by its estate only if the estate's centre is about this near. */
const ESTATE_M = 1000;

function blockTargets({ addresses, neighbourhoods }: Gazetteer): Target[] {
  const estates = neighbourhoods.filter(({ name }) => name.startsWith('ж.к.'));
  return addresses.flatMap((address) => {
    if (address.street || !/^бл\. ?\d+.?$/i.test(address.number)) return [];
    const [estate] = estates
      .filter((one) => metresBetween(one, address) < ESTATE_M)
      .sort((a, b) => metresBetween(a, address) - metresBetween(b, address));
    const text = `${estate?.name} ${address.number.replace(/\. ?/, '. ')}`;
    return estate ? [{ ...address, kind: 'block', name: address.number, text }] : [];
  });
}

/** Makes the function that draws a target: four in ten are stops, and the rest are from the map. */
export function targetDrawer(stops: StopRecord[], gazetteer: Gazetteer) {
  const named = (kind: Target['kind'], things: (Point & { name: string })[]): Target[] =>
    things
      .filter(({ name }) => /\p{L}{3}/u.test(name))
      .map(({ name, lat, lon }) => ({ kind, name, text: name, lat, lon }));
  const addresses = gazetteer.addresses.flatMap(({ street, number, lat, lon }): Target[] => {
    const name = `${street} ${number}`;
    return street ? [{ kind: 'address', name, text: name, lat, lon }] : [];
  });
  const codes = stops.flatMap(({ id, name, code, lat, lon }): Target[] =>
    code ? [{ kind: 'stop code', name, text: code, stopId: id, lat, lon }] : [],
  );
  const shares: [number, Target[]][] = [
    [7, named('stop', stops)],
    [1, codes],
    [4, addresses],
    [2, blockTargets(gazetteer)],
    [2, named('street', gazetteer.streets)],
    [3, named('place', gazetteer.places)],
    [1, named('neighbourhood', gazetteer.neighbourhoods)],
  ];
  const pools = shares.flatMap(([share, pool]) => Array<Target[]>(pool.length && share).fill(pool));
  return (chance: Chance): Target => chance.pick(chance.pick(pools));
}
