import { groupIndexes, itemsOf, type Groups } from '../../grouping.ts';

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

/** Groups rows by their owner, each group in order of `sequence`. */
export function groupRows(owners: Int32Array, ownerCount: number, sequence: Int32Array): Groups {
  const groups = groupIndexes(owners, ownerCount);
  for (let owner = 0; owner < ownerCount; owner++) {
    itemsOf(groups, owner).sort((a, b) => sequence[a] - sequence[b]);
  }
  return groups;
}

/** A Map key that is equal for arrays of equal content. */
export const contentKey = ({ buffer, byteOffset, byteLength }: ArrayBufferView): string =>
  Buffer.from(buffer, byteOffset, byteLength).toString('latin1');

/** An order that is the same on every machine, so a feed's own order never shows. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
