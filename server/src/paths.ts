import path from 'node:path';

// This file and the packaged bundle both lie two folders below the root.
const ROOT = path.join(import.meta.dirname, '../..');

export const SAMPLE_STREETS_FILE = path.join(ROOT, 'server/assets/sample-streets.osm.pbf');
export const WEB_BUILD_DIR = path.join(ROOT, 'app/dist/web');
