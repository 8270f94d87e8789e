import type { City } from '@transit/core/model';
import { backendAddress } from '@/services/backend';

/** Opens the web app, or the phone app where the system knows the address. Ids are URL-safe. */
export const publicLinkTo = (stopId: string, city: City | undefined): string =>
  `${(city?.publicUrl ?? backendAddress()).replace(/\/+$/, '')}/stop/${stopId}`;

export const appLinkTo = (stopId: string): string => `accessibletransit://stop/${stopId}`;
