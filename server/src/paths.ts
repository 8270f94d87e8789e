import { createRequire } from 'node:module';
import path from 'node:path';

// This file and the packaged bundle both lie two folders below the root.
const ROOT = path.join(import.meta.dirname, '../..');

export const SAMPLE_STREETS_FILE = path.join(ROOT, 'server/assets/sample-streets.osm.pbf');
export const WEB_BUILD_DIR = path.join(ROOT, 'app/dist/web');

/** The command line: its source in a checkout, and the bundle itself in a package. */
export const COMMAND_FILE = import.meta.filename.endsWith('.ts')
  ? path.join(import.meta.dirname, 'cli/main.ts')
  : import.meta.filename;

export const VERSION: string = createRequire(import.meta.url)('../../package.json').version;
