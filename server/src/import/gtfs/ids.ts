import { createHash } from 'node:crypto';

const MAX_KEY_LENGTH = 64;
const HASH_LENGTH = 12;

/** `sofia:1911`. Other characters become `~` and their bytes, so two keys never share an id. */
export function publicId(cityId: string, key: string): string {
  const safe = key.replace(/[^\w-]/gu, (character) =>
    Buffer.from(character).toString('hex').toUpperCase().replace(/../g, '~$&'),
  );
  if (safe.length <= MAX_KEY_LENGTH) return `${cityId}:${safe}`;
  const hash = createHash('sha256').update(key).digest('hex').slice(0, HASH_LENGTH);
  return `${cityId}:${safe.slice(0, MAX_KEY_LENGTH - HASH_LENGTH - 2)}~~${hash}`;
}
