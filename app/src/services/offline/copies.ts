import AsyncStorage from '@react-native-async-storage/async-storage';
import { languageSchema, lineSchema, stopSchema, type SavedItem } from '@transit/core/model';
import { stopWeekSchema } from '@transit/core/week';
import { z } from 'zod';
import { unpackState } from '@/services/storage';

export const COPY_PREFIX = 'transit.offline.';

export const copyKey = ({ type, refId }: Pick<SavedItem, 'type' | 'refId'>): string =>
  `${COPY_PREFIX}${type}.${refId}`;

export const stampSchema = z.object({ fetchedAtMs: z.number(), language: languageSchema });

const stopCopySchema = z.object({ stop: stopSchema, week: stopWeekSchema });
export type StopCopy = z.infer<typeof stopCopySchema>;

// A copy can be fetched again, so one that won't open is simply absent.
export const readCopyText = (key: string): Promise<string | null> =>
  AsyncStorage.getItem(key).catch(() => null);

async function readCopy<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
  const text = await readCopyText(key);
  return (text && unpackState(text, schema)) || null;
}

export const readStopCopy = (refId: string) =>
  readCopy(copyKey({ type: 'stop', refId }), stopCopySchema);

export const readLineCopy = (refId: string) =>
  readCopy(copyKey({ type: 'line', refId }), z.object({ line: lineSchema }));
