// Builds the web app, unless the last build is newer than all that goes into it.
import fs from 'node:fs';
import path from 'node:path';
import { WEB_BUILD_DIR } from '../server/src/paths.ts';
import { changedMs } from './changed-ms.js';
import { expoExport } from './expo-export.ts';

const SOURCES = ['app/{src,assets,public}/**/*', 'app/*.*', 'core/src/**/*', 'package-lock.json'];

const builtMs = changedMs(path.join(WEB_BUILD_DIR, 'index.html'));

if (fs.globSync(SOURCES).some((file) => changedMs(file) > builtMs)) {
  console.log('Building the web app, which takes about a minute the first time');
  expoExport(['web'], path.relative('app', WEB_BUILD_DIR));
}
