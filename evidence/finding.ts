/** One row of an evidence table. */
export interface Finding {
  check: string;
  target: string;
  measured: string;
  isMet: boolean;
}
