import type { TripStorageAbility } from './abilities';

const PREFIX = 'trip/';

/** Kept per tab: the trip survives a reload, and a second tab doesn't speak it as well. */
export const tripStorage: TripStorageAbility = {
  read: (name) => sessionStorage.getItem(PREFIX + name),
  write: (name, text) => sessionStorage.setItem(PREFIX + name, text),
  setAside(name) {
    const text = tripStorage.read(name);
    if (text !== null) tripStorage.write(`${name}.unreadable-${Date.now()}`, text);
    sessionStorage.removeItem(PREFIX + name);
  },
  clear() {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith(PREFIX)) sessionStorage.removeItem(key);
    }
  },
};
