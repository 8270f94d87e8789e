import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { oneAtATime } from '../promises';
import { noteWrite, useStorageTrouble } from './trouble';

const STORED_VERSION = 1;

export const packState = (state: unknown): string =>
  JSON.stringify({ version: STORED_VERSION, state });

/** Undefined for text that is damaged, or that another format version wrote. */
export function unpackState<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    const envelope = z.object({ version: z.literal(STORED_VERSION), state: schema });
    return (envelope.parse(JSON.parse(text)) as { state: T }).state;
  } catch {
    return undefined;
  }
}

interface StoredState<T> {
  store: UseBoundStore<StoreApi<T>>;
  /** Settles once the stored value is in the store. Never rejects. */
  ready: Promise<void>;
  /** Changes the store and writes it. If the write fails the change stays, and the rider is told. */
  update(change: (state: T) => T): Promise<boolean>;
  /** Writes a value without showing it, for a change that must succeed whole or not at all. */
  write(state: T): Promise<boolean>;
}

/**
 * A zustand store kept in AsyncStorage. zustand's own `persist` is not used because it writes over
 * state that it failed to read, and reports no failed write.
 */
export function storedState<T extends object>(
  key: string,
  schema: z.ZodType<T>,
  initial: T,
): StoredState<T> {
  const store = create<T>(() => initial);
  let hasLoaded = false;
  let isSafeToWrite = false;

  async function load() {
    const text = await AsyncStorage.getItem(key);
    const state = text === null ? initial : unpackState(text, schema);
    if (state) store.setState(state, true);
    else if (text !== null) {
      useStorageTrouble.setState({ hasUnreadable: true });
      await AsyncStorage.setItem(`${key}.aside.${Date.now()}`, text);
      await AsyncStorage.removeItem(key);
    }
    isSafeToWrite = true;
  }

  const ready = load()
    .catch(() => useStorageTrouble.setState({ hasUnreadable: true }))
    .then(() => void (hasLoaded = true));

  // Otherwise two browser tabs would each write over what the other had saved.
  function followOtherTab({ key: changedKey, newValue }: StorageEvent) {
    if (changedKey !== key || newValue === null) return;
    const state = unpackState(newValue, schema);
    isSafeToWrite = state !== undefined;
    if (state) store.setState(state, true);
  }
  if (Platform.OS === 'web') window.addEventListener('storage', followOtherTab);

  const inTurn = oneAtATime(ready);
  const write = (state: T) =>
    inTurn(async () => {
      // What would not open at the next launch must not replace what does.
      if (!isSafeToWrite || !schema.safeParse(state).success) return false;
      await AsyncStorage.setItem(key, packState(state));
      return true;
    }).catch(() => false);

  async function flush() {
    const isWritten = await write(store.getState());
    noteWrite(key, isWritten ? null : flush);
    return isWritten;
  }

  async function update(change: (state: T) => T) {
    if (!hasLoaded) await ready;
    store.setState(change, true);
    return flush();
  }

  return { store, ready, update, write };
}
