// npm runs `prepare` to pack and to install from git, but also on every install in a checkout,
// where there is nothing to build. Its git fetcher marks its own runs with this variable.
import { execSync } from 'node:child_process';

if (['pack', 'publish'].includes(process.env.npm_command) || process.env._PACOTE_NO_PREPARE_) {
  execSync('node scripts/install.js && npm run --silent build:package', {
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, npm_config_dry_run: 'false' },
  });
}
