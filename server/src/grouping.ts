export interface Groups {
  /** Group `g` has the items from `start[g]` up to `start[g + 1]`. */
  start: Int32Array;
  items: Int32Array;
}

/** Where each of several lists starts when they are laid end to end, and where the last ends. */
export function startsOf(sizes: number[]): Uint32Array {
  const start = new Uint32Array(sizes.length + 1);
  sizes.forEach((size, index) => (start[index + 1] = start[index] + size));
  return start;
}

/** Groups the indexes of `keys` by their key. An index with a negative key is left out. */
export function groupIndexes(keys: ArrayLike<number>, groupCount: number): Groups {
  const start = new Int32Array(groupCount + 1);
  for (let index = 0; index < keys.length; index++) if (keys[index] >= 0) start[keys[index] + 1]++;
  for (let group = 0; group < groupCount; group++) start[group + 1] += start[group];
  const next = start.slice();
  const items = new Int32Array(start[groupCount]);
  for (let index = 0; index < keys.length; index++) {
    if (keys[index] >= 0) items[next[keys[index]]++] = index;
  }
  return { start, items };
}

export const itemsOf = ({ start, items }: Groups, group: number): Int32Array =>
  items.subarray(start[group], start[group + 1]);
