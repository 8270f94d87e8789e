#!/usr/bin/env node
// The server needs Node 24. Under an older one, this hands over to the copy that the package brings.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

if (Number.parseInt(process.versions.node) >= 24) {
  await import('../server/dist/main.js');
} else {
  const args = [resolve('../server/dist/main.js'), ...process.argv.slice(2)];
  const child = spawn(resolve('node/bin/node'), args, { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}
