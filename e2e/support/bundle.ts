import path from 'node:path';
import { buildSync, type Format } from 'esbuild';

export const bundle = (file: string, format: Format): string =>
  buildSync({
    entryPoints: [file],
    format,
    bundle: true,
    minify: true,
    write: false,
    logLevel: 'error',
  }).outputFiles[0].text;

/** The app's modules are written for a bundler, so Node cannot import them as they are. */
export function appModule<Exports>(file: string): Exports {
  const module = { exports: {} };
  const source = path.resolve(import.meta.dirname, '../../app/src', file);
  new Function('module', bundle(source, 'cjs'))(module);
  return { ...module.exports } as Exports;
}
