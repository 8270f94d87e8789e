/** The server's clock and log, which tests replace. */
export interface Surroundings {
  now(): number;
  /** Never given a position, a search text or a client's address. */
  log(line: string): void;
}

/** Keeps text from a file or feed on one line, and free of terminal escapes. */
export const oneLine = (text: string): string => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');
