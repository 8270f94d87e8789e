import type { Backup } from '@transit/core/model';
import { lightFormat } from 'date-fns/lightFormat';
import { files } from '@/services/device';
import { useSaved } from '@/stores/saved';
import { useSettings } from '@/stores/settings';
import { MAX_BACKUP_BYTES, readBackup, writeBackup, type RestoreProblem } from './format';

export async function exportBackup(): Promise<void> {
  const nowMs = Date.now();
  const text = writeBackup(useSaved.getState(), useSettings.getState(), nowMs);
  await files.exportText(`transit-backup-${lightFormat(nowMs, 'yyyy-MM-dd')}.json`, text);
}

/** Undefined when the rider closes the picker. */
export async function pickBackup(): Promise<{ backup: Backup } | RestoreProblem | undefined> {
  const picked = await files.pickText(MAX_BACKUP_BYTES);
  if ('text' in picked) return readBackup(picked.text);
  return picked.failure === 'cancelled' ? undefined : { problem: picked.failure };
}
