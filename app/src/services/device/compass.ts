import { Magnetometer } from 'expo-sensors';
import { Dimensions } from 'react-native';
import type { CompassAbility, Vector } from './abilities';
import { motion } from './motion';
import { cross, dot, easedTowards, lengthOf, scaled } from './vector';

const SAMPLE_MS = 200;
const FIELD_SHARE = 0.4;
const GRAVITY_SHARE = 0.1;
/** The Earth's field, in microtesla. Outside it, a tram or a magnetic clasp is being measured. */
const EARTH_FIELD = { min: 25, max: 70 };

const TOP_EDGE = { x: 0, y: 1, z: 0 };
const BACK = { x: 0, y: 0, z: -1 };

/** Null unless the phone is held as for reading: upright to flat, screen up, not on its side. */
function headingOf(field: Vector, gravity: Vector): number | null {
  const up = scaled(gravity, 1 / lengthOf(gravity));
  const { width, height } = Dimensions.get('window');
  const isHeld = up.z > -0.2 && up.y > -0.35 && Math.abs(up.x) < 0.6 && width < height;
  if (!isHeld) return null;
  const east = cross(field, up);
  const north = cross(up, east);
  const forward = up.y > up.z ? BACK : TOP_EDGE;
  return ((Math.atan2(dot(east, forward), dot(north, forward)) * 180) / Math.PI + 360) % 360;
}

export const compass: CompassAbility = {
  watch(listener) {
    let gravity: Vector | undefined;
    let field: Vector | undefined;
    const stopMotion = motion.watch((force) => {
      gravity = easedTowards(gravity, force, GRAVITY_SHARE);
    });
    Magnetometer.setUpdateInterval(SAMPLE_MS);
    const subscription = Magnetometer.addListener((reading) => {
      const strength = lengthOf(reading);
      const isPlausible = strength >= EARTH_FIELD.min && strength <= EARTH_FIELD.max;
      field = isPlausible ? easedTowards(field, reading, FIELD_SHARE) : undefined;
      listener(field && gravity ? headingOf(field, gravity) : null);
    });
    return () => {
      stopMotion();
      subscription.remove();
    };
  },
};
