import {
  BACKUP_VERSION,
  backupSchema,
  type Backup,
  type Collection,
  type Settings,
} from '@transit/core/model';
import { toIso } from '@transit/core/time';
import { z } from 'zod';

export const MAX_BACKUP_MB = 2;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

export interface RestoreProblem {
  problem: 'tooLarge' | 'unreadable' | 'notBackup' | 'newer' | 'invalid' | 'tooMany' | 'notWritten';
  /** For `invalid`: the path of the first value that is wrong, such as `places.0.lat`. */
  field?: string;
}

const versionedSchema = z.object({ version: z.number() });

export function writeBackup(saved: Collection, settings: Settings, nowMs: number): string {
  const backup = { version: BACKUP_VERSION, exportedAt: toIso(nowMs), ...saved, settings };
  return `${JSON.stringify(backupSchema.parse(backup), null, 2)}\n`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch {
    return undefined;
  }
}

/** Two entries under one id could not both be kept. */
function repeatedId({ places, savedItems }: Collection): string | undefined {
  const ids = new Set<string>();
  for (const [list, entries] of Object.entries({ places, savedItems })) {
    for (const [index, { id }] of entries.entries()) {
      if (ids.has(id)) return `${list}.${index}.id`;
      ids.add(id);
    }
  }
  return undefined;
}

export function readBackup(text: string): { backup: Backup } | RestoreProblem {
  if (text.length > MAX_BACKUP_BYTES) return { problem: 'tooLarge' };
  const json = parseJson(text);
  const version = versionedSchema.safeParse(json).data?.version;
  if (version === undefined) return { problem: 'notBackup' };
  if (version > BACKUP_VERSION) return { problem: 'newer' };

  const { data: backup, error } = backupSchema.safeParse(json);
  if (!backup) return { problem: 'invalid', field: error.issues[0]?.path.join('.') ?? '' };
  const field = repeatedId(backup);
  return field ? { problem: 'invalid', field } : { backup };
}
