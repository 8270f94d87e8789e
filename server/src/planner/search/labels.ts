export const NO_LABEL = -1;
const FIRST_CAPACITY = 1 << 14;

function doubled(values: Int32Array): Int32Array {
  const more = new Int32Array(values.length * 2);
  more.set(values);
  return more;
}

/**
 * The partial journeys of one search, in typed arrays that the next search reuses. Labels are
 * numbered in the order made. A bag is a linked list of those at one place that no other there
 * beats, from the earliest, which takes the most effort, to the latest.
 */
export class Labels {
  count = 0;
  time: Int32Array = new Int32Array(FIRST_CAPACITY);
  /** Metres walked, plus RIDE_EFFORT_M for each ride. */
  effort: Int32Array = new Int32Array(FIRST_CAPACITY);
  parent: Int32Array = new Int32Array(FIRST_CAPACITY);
  next: Int32Array = new Int32Array(FIRST_CAPACITY);
  /** The ride that led here, on a label at the end of one. */
  run: Int32Array = new Int32Array(FIRST_CAPACITY);
  boardCall: Int32Array = new Int32Array(FIRST_CAPACITY);
  alightCall: Int32Array = new Int32Array(FIRST_CAPACITY);
  firstIn: Int32Array = new Int32Array(0);

  clear(bagCount: number): void {
    this.count = 0;
    if (this.firstIn.length !== bagCount) this.firstIn = new Int32Array(bagCount);
    this.firstIn.fill(NO_LABEL);
  }

  /** The least effort among a bag's labels that are there by `time`. */
  leastEffortBy(bag: number, time: number, otherwise: number): number {
    let least = otherwise;
    for (let at = this.firstIn[bag]; at !== NO_LABEL && this.time[at] <= time; at = this.next[at]) {
      least = this.effort[at];
    }
    return least;
  }

  /** Adds a label and drops those that it beats. Gives NO_LABEL if one as good is there. */
  offer(bag: number, time: number, effort: number, parent: number): number {
    let before = NO_LABEL;
    let after = this.firstIn[bag];
    for (; after !== NO_LABEL && this.time[after] <= time; after = this.next[after]) {
      if (this.effort[after] <= effort) return NO_LABEL;
      if (this.time[after] === time) break;
      before = after;
    }
    while (after !== NO_LABEL && this.effort[after] >= effort) after = this.next[after];

    if (this.count === this.time.length) this.grow();
    const label = this.count++;
    this.time[label] = time;
    this.effort[label] = effort;
    this.parent[label] = parent;
    this.next[label] = after;
    if (before === NO_LABEL) this.firstIn[bag] = label;
    else this.next[before] = label;
    return label;
  }

  private grow(): void {
    this.time = doubled(this.time);
    this.effort = doubled(this.effort);
    this.parent = doubled(this.parent);
    this.next = doubled(this.next);
    this.run = doubled(this.run);
    this.boardCall = doubled(this.boardCall);
    this.alightCall = doubled(this.alightCall);
  }
}
