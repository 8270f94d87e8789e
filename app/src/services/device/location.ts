import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { within } from '../promises';
import type { LocationAbility, LocationAccess } from './abilities';
import { toFix } from './fix';

const FIX_WAIT_MS = 10_000;
const RECENT_FIX = { maxAge: 10_000, requiredAccuracy: 30 };

/** A browser has no flag for approximate location. Its last fix shows it. */
const COARSE_FIX_M = 500;
let isBrowserCoarse = false;

async function describe(answer: Location.LocationPermissionResponse): Promise<LocationAccess> {
  const isGranted = answer.status === 'granted';
  // Approximate location still reports "granted".
  const isCoarse = answer.ios?.accuracy === 'reduced' || answer.android?.accuracy === 'coarse';
  return {
    status: answer.status,
    isPrecise: isGranted && !isCoarse && !isBrowserCoarse,
    isAlways: isGranted && (await Location.getBackgroundPermissionsAsync()).status === 'granted',
    canAskAgain: answer.canAskAgain,
  };
}

// A page served over plain HTTP has no permissions to query, and no location either.
const REFUSED: LocationAccess = {
  status: 'denied',
  isPrecise: false,
  isAlways: false,
  canAskAgain: false,
};

async function readPosition(): Promise<Location.LocationObject> {
  const options = {
    accuracy: Location.Accuracy.Highest,
    // Left alone, expo-location lets a browser answer with a position of any age.
    ...(Platform.OS === 'web' && { maximumAge: RECENT_FIX.maxAge }),
  };
  const recent = await Location.getLastKnownPositionAsync(RECENT_FIX);
  return recent ?? Location.getCurrentPositionAsync(options);
}

export const location: LocationAbility = {
  access: () => Location.getForegroundPermissionsAsync().then(describe, () => REFUSED),
  askWhileUsing: () => Location.requestForegroundPermissionsAsync().then(describe, () => REFUSED),
  async askAlways() {
    const whileUsing = await location.askWhileUsing();
    if (whileUsing.status !== 'granted' || whileUsing.isAlways) return whileUsing;
    await Location.requestBackgroundPermissionsAsync();
    return location.access();
  },
  isSwitchedOn: () => Location.hasServicesEnabledAsync(),
  async current() {
    if ((await location.access()).status !== 'granted') return null;
    const fix = await within(FIX_WAIT_MS, readPosition().then(toFix), null);
    if (fix && Platform.OS === 'web') isBrowserCoarse = (fix.accuracy ?? 0) > COARSE_FIX_M;
    return fix;
  },
};
