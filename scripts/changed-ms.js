import fs from 'node:fs';

/** When a file was last written, or 0 if there is none. */
export const changedMs = (/** @type {string} */ file) =>
  fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
