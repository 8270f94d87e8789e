import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import type { SharingAbility } from './abilities';

export const sharing: SharingAbility = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    const content =
      Platform.OS === 'android' ? { title, message: `${title}\n${url}` } : { title, url };
    try {
      // A browser's share sheet resolves with nothing.
      const result: { action: string } | undefined = await Share.share(content);
      return result?.action === 'dismissedAction' ? 'cancelled' : 'shared';
    } catch (error) {
      if (error instanceof Error && error.name === 'AbortError') return 'cancelled';
      if (!(await setStringAsync(url))) throw error;
      return 'copied';
    }
  },
};
