import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/services/backend';
import { fixed, standIn } from '@/services/backend/__tests__/stand-in';
import { phone } from '@/services/device/__tests__/phone';
import { useStorageTrouble } from '@/services/storage';
import { storedCities } from '../cities';
import { storesReady } from '../hydration';
import { storedReminders, useReminders } from '../reminders';
import { useSaved } from '../saved';
import { useSettings } from '../settings';

/** 08:00 in the stand-in's town. */
export const MORNING_MS = Date.parse(fixed.now);

const setItem = jest.mocked(AsyncStorage.setItem);
const storeNormally = setItem.getMockImplementation();

/** Makes storage refuse writes to the keys that match, or with null accept them all again. */
export function refuseWrites(keys: RegExp | null): void {
  setItem.mockImplementation(async (key, value) => {
    if (keys?.test(key)) throw new Error('The disk is full.');
    await storeNormally?.(key, value);
  });
}

/** A phone with nothing on it, the stand-in backend, and a stopped clock. */
export async function freshInstall(): Promise<void> {
  jest.useFakeTimers({ now: MORNING_MS });
  await Promise.all([storesReady, storedReminders.ready]);
  refuseWrites(null);
  await AsyncStorage.clear();
  for (const store of [
    useSaved,
    useSettings,
    useReminders,
    storedCities.store,
    useStorageTrouble,
  ]) {
    (store.setState as (state: object) => void)(store.getInitialState());
  }
  queryClient.clear();
  standIn.reset();
  phone.reset();
}
