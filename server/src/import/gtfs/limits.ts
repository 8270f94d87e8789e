/** Far above any one city's feed. */
export const FEED_LIMITS = {
  /** Of the files that the import reads, together. */
  unpackedBytes: 2 * 1024 ** 3,
  zipEntries: 1000,
  rowCharacters: 100_000,
  /** With the runs of frequencies.txt written out. */
  calls: 30_000_000,
  /** Distinct services times the days from the first date to the last. */
  serviceDays: 500_000_000,
  /** Pairs of stops, with the rules for stations spread to their platforms. */
  transferRules: 5_000_000,
};

/** A trip may end this long after its service day's origin. */
export const MAX_TRIP_SECONDS = 7 * 24 * 3600;

/** A few faulty trips are left out with a warning. More than this share means a damaged feed. */
export const MAX_FAULTY_SHARE = 0.05;

export const counted = (count: number): string => count.toLocaleString('en');
