// Bundles the command line, because Node does not run TypeScript under node_modules.
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

await build({
  entryPoints: ['server/src/cli/main.ts'],
  outfile: 'server/dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  // These carry files of their own, so they are installed beside the bundle.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
