import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 8080;

/** The backend's address, with no slash at the end. Shared links start with it too. */
export function backendAddress(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL;
  if (configured) return configured.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${developmentHost}:${DEVELOPMENT_PORT}`;
}
