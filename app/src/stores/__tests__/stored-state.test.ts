import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_SAVED_ITEMS, stopSchema } from '@transit/core/model';
import { z } from 'zod';
import { fixed } from '@/services/backend/__tests__/stand-in';
import { storedState, useStorageTrouble } from '@/services/storage';
import { findPlace, savePlace, saveStop, useSaved } from '../saved';
import format1 from './format-1/storage.json';
import { freshInstall, refuseWrites } from './rider';

const open = () => storedState('notes', z.object({ notes: z.array(z.string()) }), { notes: [] });
const add = (note: string) => (state: { notes: string[] }) => ({ notes: [...state.notes, note] });
const packed = (...notes: string[]) => JSON.stringify({ version: 1, state: { notes } });
const market = stopSchema.parse(fixed.stops[0]);

beforeEach(freshInstall);

test('what a phone stored in format 1 still opens, whole', async () => {
  await jest.isolateModulesAsync(async () => {
    const storage: typeof AsyncStorage = jest.requireMock(
      '@react-native-async-storage/async-storage',
    );
    await storage.multiSet(
      Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    const stored = {
      'transit.settings': jest.requireActual('../settings').storedSettings,
      'transit.saved': jest.requireActual('../saved').storedSaved,
      'transit.reminders': jest.requireActual('../reminders').storedReminders,
      'transit.cities': jest.requireActual('../cities').storedCities,
    };
    for (const [key, { ready, store }] of Object.entries(stored)) {
      await ready;
      expect(store.getState()).toMatchObject(format1[key as keyof typeof format1].state);
    }
  });
});

test('a change made before storage has been read adds to what was stored', async () => {
  await AsyncStorage.setItem('notes', packed('old'));
  await open().update(add('new'));
  expect(await AsyncStorage.getItem('notes')).toBe(packed('old', 'new'));
});

test.each([
  ['cut short', packed('old').slice(0, -4)],
  ['of the wrong shape', '{"version":1,"state":{"notes":7}}'],
  ['from a newer version', '{"version":2,"state":{"notes":["old"]}}'],
])('state that is %s is set aside and reported', async (_, text) => {
  await AsyncStorage.setItem('notes', text);
  expect(await open().update(add('new'))).toBe(true);
  expect(await AsyncStorage.getItem(`notes.aside.${Date.now()}`)).toBe(text);
  expect(useStorageTrouble.getState().hasUnreadable).toBe(true);
});

test('state that cannot be set aside is never written over', async () => {
  await AsyncStorage.setItem('notes', 'damaged');
  refuseWrites(/aside/);
  expect(await open().update(add('new'))).toBe(false);
  expect(await AsyncStorage.getItem('notes')).toBe('damaged');
});

test('state that storage fails to read is never written over', async () => {
  await AsyncStorage.setItem('notes', packed('old'));
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Locked'));
  expect(await open().update(add('new'))).toBe(false);
  expect(await AsyncStorage.getItem('notes')).toBe(packed('old'));
});

test('a failed write keeps the change on screen until a retry stores it', async () => {
  const notes = open();
  refuseWrites(/notes/);
  expect(await notes.update(add('new'))).toBe(false);
  expect(notes.store.getState().notes).toEqual(['new']);

  refuseWrites(null);
  await useStorageTrouble.getState().retries.notes?.();
  expect(await AsyncStorage.getItem('notes')).toBe(packed('new'));
  expect(useStorageTrouble.getState().retries).toEqual({});
});

test('saves made at the same moment are all kept, and a stop only once', async () => {
  const other = { ...market, id: 'stand-in:102' };
  await Promise.all([saveStop(market), saveStop(other), saveStop(market)]);
  expect(useSaved.getState().savedItems.map(({ refId }) => refId)).toEqual([market.id, other.id]);
});

test('a name of any length from a feed can be saved', async () => {
  expect(await saveStop({ ...market, name: 'Я'.repeat(999), headingLabel: ' ' })).toBe('saved');
});

test('a new Home takes the place of the old one', async () => {
  await savePlace('home', 'Home', { lat: 42, lon: 25 });
  await savePlace('home', 'Home', { lat: 43, lon: 25 });
  expect(useSaved.getState().places).toHaveLength(1);
  expect(findPlace(useSaved.getState(), 'home')?.lat).toBe(43);
});

test('a full list refuses one more', async () => {
  await saveStop(market);
  useSaved.setState(({ savedItems }) => ({
    savedItems: Array(MAX_SAVED_ITEMS).fill(savedItems[0]),
  }));
  expect(await saveStop({ ...market, id: 'stand-in:102' })).toBe('full');
});
