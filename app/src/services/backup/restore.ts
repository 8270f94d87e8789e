import { collectionSchema, type Backup } from '@transit/core/model';
import { storesReady } from '@/stores/hydration';
import { storedSaved, useSaved } from '@/stores/saved';
import { storedSettings, useSettings } from '@/stores/settings';
import type { RestoreProblem } from './format';
import { mergeCollections } from './merge';

export type RestoreMode = 'merge' | 'replace';

/** Changes nothing, on screen or in storage, unless it can change everything. */
export async function restoreBackup(
  backup: Backup,
  mode: RestoreMode,
): Promise<'restored' | RestoreProblem> {
  await storesReady;
  const kept = mode === 'merge' ? useSaved.getState() : { places: [], savedItems: [] };
  const saved = mergeCollections(kept, backup);
  if (!collectionSchema.safeParse(saved).success) return { problem: 'tooMany' };

  const before = useSettings.getState();
  const cityId = backup.settings.cityId ?? before.cityId;
  const settings = { ...before, ...backup.settings, cityId };

  // Saved items go last: they are the part that could not be set again by hand.
  if (!(await storedSettings.write(settings))) return { problem: 'notWritten' };
  if (!(await storedSaved.write(saved))) {
    await storedSettings.update(() => before);
    return { problem: 'notWritten' };
  }
  useSettings.setState(settings, true);
  useSaved.setState(saved, true);
  return 'restored';
}
