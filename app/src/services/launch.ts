import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { storesReady } from '@/stores/hydration';
import { FONTS } from '@/theme';
import { followSystemLook } from '@/theme/follow-system-look';

/** Holds the splash until the first frame can be drawn in the rider's theme, size and language. */
export async function prepareFirstFrame(): Promise<void> {
  void preventAutoHideAsync();
  // A font that fails to load leaves the system's in its place, which beats no app.
  await Promise.allSettled([
    storesReady,
    followSystemLook(),
    loadAsync({ [FONTS.regular]: Inter_400Regular, [FONTS.bold]: Inter_700Bold }),
  ]);
}

export const hideSplash = hide;
