import { execSync } from 'node:child_process';

/** Exports the app into a folder under app/. Nothing is asked of Expo's services. */
export function expoExport(platforms: string[], folder: string): void {
  const flags = platforms.map((platform) => `--platform ${platform}`).join(' ');
  execSync(`npx expo export ${flags} --output-dir ${folder}`, {
    cwd: 'app',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
