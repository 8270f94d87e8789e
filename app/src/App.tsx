import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useUpkeep } from '@/hooks/useUpkeep';
import { useLanguage } from '@/i18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import { reviveSpeech } from '@/services/device';
import { hideSplash, prepareFirstFrame } from '@/services/launch';
import { Providers } from './Providers';

const firstFrameReady = prepareFirstFrame();

/** What runs for as long as the app is open, whichever screen shows. */
function Services() {
  const language = useLanguage();
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  useEffect(hideSplash, []);
  useEffect(reviveSpeech, []);
  useUpkeep();
  return null;
}

export function App() {
  const [isReady, setReady] = useState(false);
  useEffect(() => void firstFrameReady.then(() => setReady(true)), []);
  if (!isReady) return null;

  return (
    <Providers>
      {/* The header band behind it is dark in every theme. */}
      <StatusBar style="light" />
      <AppNavigator />
      <Services />
    </Providers>
  );
}
