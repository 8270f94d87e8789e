import type { ReportProgress } from '../progress.ts';

const QUIET_MS = 1000;

/** Keeps text from a file or feed on one line, and free of terminal escapes. */
export const oneLine = (text: string): string => text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, ' ');

export const printLine = (line: string): void => console.log(oneLine(line));

/** A line per stage and at most one more a second, which suits logs and screen readers alike. */
export function progressLines(): ReportProgress {
  let last = { stage: '', line: '', atMs: 0 };
  return (stage, fraction) => {
    const atMs = performance.now();
    if (stage === last.stage && atMs - last.atMs < QUIET_MS) return;
    const line = fraction ? `${stage}: ${Math.floor(fraction * 100)}%` : stage;
    if (line !== last.line) printLine(line);
    last = { stage, line, atMs };
  };
}
