// Plain JavaScript, because it runs before the project's own Node is installed.
import { execSync } from 'node:child_process';
import { changedMs } from './changed-ms.js';

const installedMs = changedMs('node_modules/.package-lock.json');

if (installedMs < changedMs('package-lock.json')) {
  console.log('Installing packages');
  const command = installedMs === 0 ? 'ci' : 'install --no-save';
  execSync(`npm ${command} --include=dev --no-audit --no-fund --loglevel=error`, {
    stdio: 'inherit',
  });
}
