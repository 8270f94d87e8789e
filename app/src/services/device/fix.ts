import type { Fix } from '@transit/core/guidance';
import { Platform } from 'react-native';

/** The part of a position that expo-location and the browser report alike. */
export interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    speed: number | null;
    heading: number | null;
  };
}

/** Unknown is -1 on iOS, 0 on Android, and null or NaN in a browser. */
function known(value: number | null): number | null {
  if (value === null || !(value >= 0)) return null;
  return value === 0 && Platform.OS === 'android' ? null : value;
}

export const toFix = ({ timestamp, coords }: Reading): Fix => ({
  time: Math.round(timestamp),
  lat: coords.latitude,
  lon: coords.longitude,
  accuracy: known(coords.accuracy),
  speed: known(coords.speed),
  course: known(coords.heading),
});
