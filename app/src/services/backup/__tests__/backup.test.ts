import AsyncStorage from '@react-native-async-storage/async-storage';
import { backupSchema, MAX_PLACES, MAX_SAVED_ITEMS, type Backup } from '@transit/core/model';
import fc from 'fast-check';
import { phone } from '@/services/device/__tests__/phone';
import { newId } from '@/services/storage';
import format1 from '@/stores/__tests__/format-1/backup.json';
import { freshInstall, refuseWrites } from '@/stores/__tests__/rider';
import { savePlace, useSaved } from '@/stores/saved';
import { changeSettings, useSettings } from '@/stores/settings';
import { exportBackup, pickBackup, restoreBackup } from '..';
import { MAX_BACKUP_BYTES, readBackup, writeBackup } from '../format';
import { mergeCollections } from '../merge';

const backup = backupSchema.parse(format1);
const text = JSON.stringify(format1, null, 2);
const [home, granny] = backup.places as [Backup['places'][0], Backup['places'][0]];
const [stop] = backup.savedItems as [Backup['savedItems'][0]];
const changed = (change: object) => JSON.stringify({ ...format1, ...change });

async function everything() {
  const stored = await AsyncStorage.multiGet(['transit.saved', 'transit.settings']);
  return { stored, saved: useSaved.getState(), settings: useSettings.getState() };
}

beforeEach(freshInstall);

test('a format 1 backup restores whole, and exports as it came', async () => {
  phone.fileToPick = text;
  expect(await pickBackup()).toEqual({ backup: format1 });
  expect(await restoreBackup(backup, 'replace')).toBe('restored');
  await exportBackup();
  expect(JSON.parse(phone.sharedFile ?? '')).toEqual({
    ...format1,
    exportedAt: new Date().toISOString(),
  });
});

const reversed = (_: string, value: unknown) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['Windows line ends', text.replaceAll('\n', '\r\n')],
  ['old Mac line ends', text.replaceAll('\n', '\r')],
  ['its keys in another order', JSON.stringify(format1, reversed)],
  ['a note added', changed({ note: 'my old phone' })],
])('a backup saved again with %s reads the same', (_, variant) => {
  expect(readBackup(variant)).toEqual({ backup });
});

test.each([
  ['', { problem: 'notBackup' }],
  [text.slice(0, -40), { problem: 'notBackup' }],
  ['[1, 2]', { problem: 'notBackup' }],
  ['['.repeat(200_000), { problem: 'notBackup' }],
  ['{"version": 2}', { problem: 'newer' }],
  [changed({ version: 0 }), { problem: 'invalid', field: 'version' }],
  [changed({ places: [{ ...home, lat: 91 }] }), { problem: 'invalid', field: 'places.0.lat' }],
  [
    changed({ places: [home, { ...granny, id: home.id }] }),
    { problem: 'invalid', field: 'places.1.id' },
  ],
  [
    changed({ settings: { ...format1.settings, textScale: 9 } }),
    { problem: 'invalid', field: 'settings.textScale' },
  ],
  [text + ' '.repeat(MAX_BACKUP_BYTES), { problem: 'tooLarge' }],
])('bad file %# is refused with its reason', async (file, reason) => {
  phone.fileToPick = file;
  expect(await pickBackup()).toEqual(reason);
});

test('the fullest possible backup is within the size limit', () => {
  const long = '語'.repeat(200);
  const id = 'a'.repeat(200);
  const line = { id, shortName: long, mode: 'trolleybus' } as const;
  const item = { ...stop, refId: id, label: long, headingLabel: long, line };
  const saved = {
    places: Array(MAX_PLACES).fill({ ...home, label: long, address: long }),
    savedItems: Array(MAX_SAVED_ITEMS).fill(item),
  };
  expect(Buffer.byteLength(writeBackup(saved, backup.settings, 0))).toBeLessThan(MAX_BACKUP_BYTES);
});

test('a backup with any value changed or any text spliced in is refused or restored, never half', async () => {
  const paths = (value: unknown): string[][] =>
    value && typeof value === 'object'
      ? Object.entries(value).flatMap(([key, inner]) => [
          [key],
          ...paths(inner).map((path) => [key, ...path]),
        ])
      : [];
  const withValue = fc
    .tuple(fc.constantFrom(...paths(format1)), fc.jsonValue())
    .map(([path, value]) => {
      const copy = JSON.parse(text);
      path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1) ?? ''] = value;
      return JSON.stringify(copy);
    });
  const spliced = fc
    .tuple(
      fc.nat(text.length),
      fc.nat(8),
      fc.oneof(fc.string({ unit: 'binary' }), fc.constant('"__proto__":{"x":1},')),
    )
    .map(([at, cut, inserted]) => text.slice(0, at) + inserted + text.slice(at + cut));

  const outcomes = new Set<string>();
  const property = fc.asyncProperty(fc.oneof(withValue, spliced), async (file) => {
    const read = readBackup(file);
    outcomes.add('backup' in read ? 'accepted' : read.problem);
    if (!('backup' in read)) return;
    expect(await restoreBackup(read.backup, 'replace')).toBe('restored');
    const again = readBackup(writeBackup(useSaved.getState(), useSettings.getState(), 0));
    expect(again).toMatchObject({
      backup: { savedItems: read.backup.savedItems, places: read.backup.places },
    });
  });
  await fc.assert(property, { seed: 5, numRuns: 600 });
  expect([...outcomes]).toEqual(expect.arrayContaining(['accepted', 'invalid', 'notBackup']));
  expect({}).not.toHaveProperty('x');
});

test('merging takes the backup’s entry for a shared id, and keeps the rest', () => {
  const own = { ...stop, id: newId(), refId: 'stand-in:104' };
  const sameStop = { ...stop, id: newId(), refId: 'stand-in:tram-5', type: 'line' as const };
  const onPhone = { places: [], savedItems: [own, { ...stop, label: 'Renamed' }, sameStop] };
  expect(mergeCollections(onPhone, backup).savedItems).toEqual([own, stop, sameStop]);
});

test('merging keeps the phone’s Home, and the backup’s as an ordinary place', async () => {
  await savePlace('home', 'Home', { lat: 42.51, lon: 25.01 });
  for (let round = 0; round < 2; round++) await restoreBackup(backup, 'merge');
  expect(useSaved.getState().places).toMatchObject([
    { kind: 'home', lat: 42.51 },
    { kind: 'custom', lat: home.lat, label: 'ул. Липа 12' },
    granny,
  ]);
});

test('any merge leaves one Home and one Work at most, and loses no address', () => {
  const place = fc.record({ kind: fc.constantFrom('home', 'work', 'custom'), lat: fc.nat(3) });
  const places = fc
    .array(place, { maxLength: 4 })
    .map((list) => list.map((one) => ({ ...home, ...one, id: newId() })));
  const property = fc.property(places, places, (kept, incoming) => {
    const merged = mergeCollections(
      { places: kept, savedItems: [] },
      { places: incoming, savedItems: [] },
    ).places;
    for (const kind of ['home', 'work']) {
      const had = [...kept, ...incoming].some((one) => one.kind === kind);
      expect(merged.filter((one) => one.kind === kind)).toHaveLength(had ? 1 : 0);
    }
    expect(new Set(merged.map(({ lat }) => lat))).toEqual(
      new Set([...kept, ...incoming].map(({ lat }) => lat)),
    );
  });
  fc.assert(property, { seed: 5 });
});

test('replacing drops what was saved, and does not start the welcome again', async () => {
  await changeSettings({ isOnboarded: true });
  await savePlace('work', 'Work', { lat: 42.51, lon: 25.01 });
  await restoreBackup(backup, 'replace');
  expect(useSaved.getState().places).toEqual(backup.places);
  expect(useSettings.getState()).toEqual({ ...backup.settings, isOnboarded: true });
});

test.each([/saved/, /settings/])('a restore that cannot write %s changes nothing', async (key) => {
  await changeSettings({ theme: 'dark' });
  await savePlace('work', 'Work', { lat: 42.51, lon: 25.01 });
  const before = await everything();
  refuseWrites(key);
  expect(await restoreBackup(backup, 'replace')).toEqual({ problem: 'notWritten' });
  expect(await everything()).toEqual(before);
});

test('a merge past the limit changes nothing', async () => {
  useSaved.setState({
    places: Array.from({ length: MAX_PLACES }, () => ({ ...granny, id: newId() })),
  });
  const before = await everything();
  expect(await restoreBackup(backup, 'merge')).toEqual({ problem: 'tooMany' });
  expect(await everything()).toEqual(before);
});
