import type { Collection, Place, SavedItem } from '@transit/core/model';

/** Entries keep their order; where both lists have an id, the incoming entry is the one kept. */
function mergeById<T extends { id: string }>(kept: T[], incoming: T[]): T[] {
  return [...new Map([...kept, ...incoming].map((entry) => [entry.id, entry])).values()];
}

/** The first Home stays Home. Another becomes an ordinary place, so that no address is lost. */
function withOneHomeAndWork(places: Place[]): Place[] {
  return places.flatMap((place) => {
    const first = places.find(({ kind }) => kind === place.kind);
    if (place.kind === 'custom' || !first || first === place) return [place];
    if (first.lat === place.lat && first.lon === place.lon) return [];
    return [{ ...place, kind: 'custom' as const, label: place.address ?? place.label }];
  });
}

const withoutRepeats = (items: SavedItem[]): SavedItem[] =>
  items.filter(
    (item) => items.find(({ type, refId }) => type === item.type && refId === item.refId) === item,
  );

export function mergeCollections(onPhone: Collection, incoming: Collection): Collection {
  return {
    places: withOneHomeAndWork(mergeById(onPhone.places, incoming.places)),
    savedItems: withoutRepeats(mergeById(onPhone.savedItems, incoming.savedItems)),
  };
}
