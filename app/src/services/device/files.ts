import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FilesAbility } from './abilities';

export const files: FilesAbility = {
  async exportText(fileName, text) {
    // Left in the cache: on Android the receiving app reads it after the share sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickText(maxBytes) {
    try {
      // Any type, since mail and cloud apps often relabel a JSON file.
      const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!picked) return { failure: 'cancelled' };
      const copy = new File(picked.uri);
      try {
        return copy.size > maxBytes ? { failure: 'tooLarge' } : { text: await copy.text() };
      } finally {
        copy.delete();
      }
    } catch {
      return { failure: 'unreadable' };
    }
  },
};
