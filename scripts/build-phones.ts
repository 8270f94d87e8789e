// Exports the iOS and Android bundles, which catches imports that only the web accepts.
import fs from 'node:fs';
import { expoExport } from './expo-export.ts';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MB = 6;

expoExport(PLATFORMS, 'dist/phones');
for (const platform of PLATFORMS) {
  const [bytecode] = fs.globSync(`app/dist/phones/**/${platform}/*.hbc`);
  const megabytes = fs.statSync(bytecode).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode (limit ${MAX_BYTECODE_MB})`);
  if (megabytes >= MAX_BYTECODE_MB) process.exitCode = 1;
}
