/** The labels aboard a lane: no two on one run, and the later the run, the less the effort. */
export class Passengers {
  count = 0;
  readonly run: number[] = [];
  readonly effort: number[] = [];
  readonly label: number[] = [];
  readonly boardCall: number[] = [];

  /** On a tie the later call wins: it is the shorter ride, and skips a loop. */
  board(run: number, effort: number, label: number, call: number): void {
    let place = 0;
    while (place < this.count && this.run[place] < run) {
      if (this.effort[place++] <= effort) return;
    }
    if (place < this.count && this.run[place] === run && this.effort[place] < effort) return;
    let firstKept = place;
    while (firstKept < this.count && this.effort[firstKept] >= effort) firstKept++;

    const shift = place + 1 - firstKept;
    if (shift > 0) for (let at = this.count - 1; at >= firstKept; at--) this.move(at, at + shift);
    if (shift < 0) for (let at = firstKept; at < this.count; at++) this.move(at, at + shift);
    this.count += shift;
    this.put(place, run, effort, label, call);
  }

  /** Drops those on `run` and later. */
  keepBefore(run: number): void {
    while (this.count > 0 && this.run[this.count - 1] >= run) this.count--;
  }

  private move(from: number, to: number): void {
    this.put(to, this.run[from], this.effort[from], this.label[from], this.boardCall[from]);
  }

  private put(place: number, run: number, effort: number, label: number, call: number): void {
    this.run[place] = run;
    this.effort[place] = effort;
    this.label[place] = label;
    this.boardCall[place] = call;
  }
}
