/** The server's clock and log, which tests replace. */
export interface Surroundings {
  now(): number;
  /** Never given a position, a search text or a client's address. */
  log(line: string): void;
}
