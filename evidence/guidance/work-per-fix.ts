import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { buildSync } from 'esbuild';
import type { Work } from './timed-trip.ts';

/** With no compiler, as on a phone. That turns off Node's type stripping too, hence the bundle. */
export function jitlessWorkOn(lengthM: number): Work {
  const [script] = buildSync({
    entryPoints: [path.join(import.meta.dirname, 'timed-trip.ts')],
    bundle: true,
    write: false,
    platform: 'node',
  }).outputFiles;
  const options = { input: script.text, encoding: 'utf8', stdio: 'pipe' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--jitless', '-', String(lengthM)], options));
}
