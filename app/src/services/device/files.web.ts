import { getDocumentAsync } from 'expo-document-picker';
import type { FilesAbility } from './abilities';

const DOWNLOAD_GRACE_MS = 60_000;

export const files: FilesAbility = {
  async exportText(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  },
  async pickText(maxBytes) {
    try {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return { failure: 'cancelled' };
      return file.size > maxBytes ? { failure: 'tooLarge' } : { text: await file.text() };
    } catch {
      return { failure: 'unreadable' };
    }
  },
};
