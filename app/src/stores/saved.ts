import {
  collectionSchema,
  MAX_LABEL_LENGTH,
  MAX_PLACES,
  MAX_SAVED_ITEMS,
  type Collection,
  type LineLabel,
  type Place,
  type Point,
  type SavedItem,
  type Stop,
} from '@transit/core/model';
import { toIso } from '@transit/core/time';
import { newId, storedState } from '@/services/storage';

export const storedSaved = storedState<Collection>('transit.saved', collectionSchema, {
  places: [],
  savedItems: [],
});

export const useSaved = storedSaved.store;

export type SaveOutcome = 'saved' | 'full' | 'failed';

/** A feed's names have no length limit, and may be empty. */
const asLabel = (text = ''): string | undefined =>
  text.trim().slice(0, MAX_LABEL_LENGTH).trim() || undefined;

async function keep(change: (saved: Collection) => Collection): Promise<SaveOutcome> {
  await storedSaved.ready;
  const { places, savedItems } = change(useSaved.getState());
  if (places.length > MAX_PLACES || savedItems.length > MAX_SAVED_ITEMS) return 'full';
  return (await storedSaved.update(() => ({ places, savedItems }))) ? 'saved' : 'failed';
}

export const findSaved = (saved: Collection, type: SavedItem['type'], refId: string) =>
  saved.savedItems.find((item) => item.type === type && item.refId === refId);

export const findPlace = (saved: Collection, kind: 'home' | 'work') =>
  saved.places.find((place) => place.kind === kind);

function saveItem(item: Omit<SavedItem, 'id' | 'createdAt'>) {
  const added = { id: newId(), createdAt: toIso(Date.now()), ...item };
  return keep((saved) =>
    findSaved(saved, item.type, item.refId)
      ? saved
      : { ...saved, savedItems: [...saved.savedItems, added] },
  );
}

export const saveStop = (stop: Stop) =>
  saveItem({
    type: 'stop',
    refId: stop.id,
    label: asLabel(stop.name) ?? stop.id,
    headingLabel: asLabel(stop.headingLabel),
  });

export const saveLine = ({ id, shortName, mode, vehicle }: LineLabel, label: string) =>
  saveItem({
    type: 'line',
    refId: id,
    label: asLabel(label) ?? id,
    line: { id, shortName: asLabel(shortName) ?? id, mode, vehicle },
  });

/** A new Home or Work takes the place of the old one. */
export function savePlace(
  kind: Place['kind'],
  label: string,
  picked: Point & { name?: string; entrance?: Point },
) {
  return keep((saved) => {
    const old = kind === 'custom' ? undefined : findPlace(saved, kind);
    const place: Place = {
      id: newId(),
      kind,
      label: old?.label ?? asLabel(label) ?? kind,
      lat: picked.lat,
      lon: picked.lon,
      entranceLat: picked.entrance?.lat ?? null,
      entranceLon: picked.entrance?.lon ?? null,
      address: asLabel(picked.name),
    };
    return { ...saved, places: [...saved.places.filter((other) => other !== old), place] };
  });
}

export function renameSaved(id: string, label: string) {
  const rename = <T extends Place | SavedItem>(entry: T): T =>
    entry.id === id ? { ...entry, label: asLabel(label) ?? entry.label } : entry;
  return keep(({ places, savedItems }) => ({
    places: places.map(rename),
    savedItems: savedItems.map(rename),
  }));
}

export const deleteSaved = (id: string) =>
  keep(({ places, savedItems }) => ({
    places: places.filter((place) => place.id !== id),
    savedItems: savedItems.filter((item) => item.id !== id),
  }));

/** Where a trip to this place should end: its entrance, when one is mapped. */
export const doorOf = (place: Place): Point => ({
  lat: place.entranceLat ?? place.lat,
  lon: place.entranceLon ?? place.lon,
});
