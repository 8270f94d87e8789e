/** Whole numbers, four bytes each, in an array that grows. */
export class Column {
  private store = new Int32Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.store.length) {
      const larger = new Int32Array(this.length * 2);
      larger.set(this.store);
      this.store = larger;
    }
    this.store[this.length++] = value;
  }

  get values(): Int32Array {
    return this.store.subarray(0, this.length);
  }
}

/** Numbers distinct things in the order in which they are first seen. */
export class Numbering<Key> {
  private readonly numbers = new Map<Key, number>();

  of(key: Key): number {
    let number = this.numbers.get(key);
    if (number === undefined) this.numbers.set(key, (number = this.numbers.size));
    return number;
  }

  get keys(): Key[] {
    return [...this.numbers.keys()];
  }
}

/** The rows of owner `i` are `rows[start[i]]` up to `rows[start[i + 1]]`. */
export interface Groups {
  start: Uint32Array;
  rows: Uint32Array;
}

/** Groups rows by their owner in linear time, in order of `sequence` where one is given. */
export function groupRows(
  owners: Int32Array | Uint32Array,
  ownerCount: number,
  sequence?: Int32Array,
): Groups {
  const start = new Uint32Array(ownerCount + 1);
  for (const owner of owners) start[owner + 1]++;
  for (let owner = 0; owner < ownerCount; owner++) start[owner + 1] += start[owner];

  const rows = new Uint32Array(owners.length);
  const next = start.slice();
  const unsorted = new Set<number>();
  for (let row = 0; row < owners.length; row++) {
    const owner = owners[row];
    const slot = next[owner]++;
    rows[slot] = row;
    if (sequence && slot > start[owner] && sequence[row] < sequence[rows[slot - 1]]) {
      unsorted.add(owner);
    }
  }
  if (sequence) {
    for (const owner of unsorted) {
      rows.subarray(start[owner], start[owner + 1]).sort((a, b) => sequence[a] - sequence[b]);
    }
  }
  return { start, rows };
}

export const rowsOf = ({ start, rows }: Groups, owner: number): Uint32Array =>
  rows.subarray(start[owner], start[owner + 1]);

/** A Map key that is equal for arrays of equal content. */
export const contentKey = ({ buffer, byteOffset, byteLength }: ArrayBufferView): string =>
  Buffer.from(buffer, byteOffset, byteLength).toString('latin1');

/** An order that is the same on every machine, so a feed's own order never shows. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
