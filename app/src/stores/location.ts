import type { Point } from '@transit/core/model';
import { useEffect } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { foreground, location, type LocationAccess } from '@/services/device';

const useAccess = create<{ access: LocationAccess | null }>(() => ({ access: null }));

function remember(access: LocationAccess): LocationAccess {
  if (!shallow(access, useAccess.getState().access)) useAccess.setState({ access });
  return access;
}

const reread = () => void location.access().then(remember);

/** Null until first read. It is read again on each return from the system's settings. */
export function useLocationAccess(): LocationAccess | null {
  useEffect(() => {
    reread();
    return foreground.onChange((isActive) => isActive && reread());
  }, []);
  return useAccess((state) => state.access);
}

export const askForLocation = (): Promise<LocationAccess> =>
  location.askWhileUsing().then(remember);

export const askForLocationAlways = (): Promise<LocationAccess> =>
  location.askAlways().then(remember);

/** Asks for permission if the rider has never been asked. The position is not kept. */
export async function currentPosition(): Promise<Point | null> {
  if (remember(await location.access()).status === 'undetermined') await askForLocation();
  const fix = await location.current();
  reread();
  return fix && { lat: fix.lat, lon: fix.lon };
}
