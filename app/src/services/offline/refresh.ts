import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SavedItem } from '@transit/core/model';
import { HOUR_MS } from '@transit/core/time';
import { backend, hasLeftFeed, queryClient } from '@/services/backend';
import { oneAtATime } from '@/services/promises';
import { packState, unpackState } from '@/services/storage';
import { storesReady } from '@/stores/hydration';
import { useSaved } from '@/stores/saved';
import { useSettings } from '@/stores/settings';
import { COPY_PREFIX, copyKey, readCopyText, stampSchema } from './copies';

const FRESH_FOR_MS = 12 * HOUR_MS;

// Android's AsyncStorage holds 6 MB and cannot read a value over 2 MB; a browser gives about 5 MB.
// At two bytes a character, these leave room for what the rider saves.
export const MAX_TOTAL_CHARACTERS = 1_800_000;
const MAX_COPY_CHARACTERS = 500_000;

function isFresh(text: string | null): boolean {
  const stamp = text === null ? undefined : unpackState(text, stampSchema);
  if (stamp?.language !== useSettings.getState().language) return false;
  return Math.abs(Date.now() - stamp.fetchedAtMs) < FRESH_FOR_MS;
}

async function fetchCopy({ type, refId }: SavedItem): Promise<string> {
  const stamp = { fetchedAtMs: Date.now(), language: useSettings.getState().language };
  if (type === 'line') return packState({ ...stamp, line: await backend.line(refId) });
  const [stop, week] = await Promise.all([backend.stop(refId), backend.week(refId)]);
  return packState({ ...stamp, stop, week });
}

async function refresh(): Promise<void> {
  await storesReady;
  const { savedItems } = useSaved.getState();
  const wanted = new Set(savedItems.map(copyKey));
  const keys = await AsyncStorage.getAllKeys();
  const unwanted = keys.filter((key) => key.startsWith(COPY_PREFIX) && !wanted.has(key));
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);

  let room = MAX_TOTAL_CHARACTERS;
  let mayFetch = true;
  for (const item of savedItems) {
    const key = copyKey(item);
    const old = await readCopyText(key);
    let text = old;
    if (mayFetch && !isFresh(old)) {
      try {
        text = await fetchCopy(item);
      } catch (error) {
        if (hasLeftFeed(error)) text = null;
        else mayFetch = false;
      }
    }
    if (text && text.length > room) mayFetch = false;
    if (text && text.length > Math.min(room, MAX_COPY_CHARACTERS)) text = null;
    room -= text?.length ?? 0;
    if (text === old) continue;
    await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    void queryClient.invalidateQueries({ queryKey: ['copy', item.type, item.refId] });
  }
}

const inTurn = oneAtATime();

/** Brings the offline copies into line with the saved stops and lines, oldest saved first. */
export function refreshOfflineCopies(): Promise<void> {
  // After a failed write the old copy remains, and the next refresh tries again.
  return inTurn(refresh).catch(() => {});
}
