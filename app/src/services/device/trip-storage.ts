import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { TripStorageAbility } from './abilities';

/**
 * Files, unlike the keychain, can be read while an iPhone is locked. iOS copies Documents into its
 * backups, so there the rider's positions go in the cache, unless the trip began in Documents.
 * Android backs up nothing of the app's, and may empty a cache while the app runs.
 */
function folder(): Directory {
  const inDocuments = new Directory(Paths.document, 'trip');
  const isCached = Platform.OS === 'ios' && !inDocuments.exists;
  return isCached ? new Directory(Paths.cache, 'trip') : inDocuments;
}

const fileOf = (name: string) => new File(folder(), name);
const draftOf = (name: string) => fileOf(`${name}.draft`);

/** A move over a file deletes it first. If the process died in between, the draft is whole. */
const newest = (name: string) => [fileOf(name), draftOf(name)].find((file) => file.exists);

export const tripStorage: TripStorageAbility = {
  read: (name) => newest(name)?.textSync() ?? null,
  write(name, text) {
    folder().create({ idempotent: true });
    const draft = draftOf(name);
    draft.write(text);
    draft.moveSync(fileOf(name), { overwrite: true });
  },
  setAside(name) {
    newest(name)?.moveSync(fileOf(`${name}.unreadable-${Date.now()}`));
    if (draftOf(name).exists) draftOf(name).delete();
  },
  clear() {
    if (folder().exists) folder().delete();
  },
};
