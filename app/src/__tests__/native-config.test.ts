import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';

const APP = join(__dirname, '../..');
const MODULES = join(APP, '../node_modules');
const IOS = 'ios/AccessibleTransitGuide';

let project: string;
const read = (path: string) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'native-config-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(APP, name), join(project, name), { recursive: true });
  }
  symlinkSync(MODULES, join(project, 'node_modules'));
  execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      PUBLIC_URL: 'https://transit.example',
    },
  });
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the generated iOS project', () => {
  const info = () => plist.parse(read(`${IOS}/Info.plist`));
  const reasons = () => Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));

  it('runs in the background for location and audio, and nothing else', () => {
    expect(info().UIBackgroundModes).toEqual(['location', 'audio']);
  });

  it('asks only for what the app uses', () => {
    expect(reasons().sort()).toEqual([
      // The development launcher's, which it strips from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });

  it('gives its own reason for each permission, in Bulgarian too', () => {
    const bulgarian = read(`${IOS}/Supporting/bg.lproj/InfoPlist.strings`);
    for (const key of reasons().filter((each) => !each.includes('LocalNetwork'))) {
      expect(info()[key]).not.toContain('PRODUCT_NAME');
      expect(bulgarian).toMatch(new RegExp(`${key}"? = "[А-Я]`));
    }
  });

  it('may send time-sensitive alerts and open shared links, but takes no push', () => {
    expect({ ...plist.parse(read(`${IOS}/AccessibleTransitGuide.entitlements`)) }).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.associated-domains': ['applinks:transit.example'],
    });
  });

  it('has the map key', () => {
    expect(info().GMSApiKey).toBe('ios-key');
  });
});

describe('the generated Android project', () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  function permissionsIn(xml: string, areRemoved: boolean): string[] {
    return [...xml.matchAll(/<uses-permission\s[^>]*>/g)]
      .map(([tag]) => tag)
      .filter((tag) => tag.includes('tools:node="remove"') === areRemoved)
      .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)?.[1] ?? tag);
  }

  it('ends up with the needed permissions and no others, counting its libraries’', () => {
    const libraries = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .map((path) => readFileSync(path, 'utf8'));
    const asked = new Set([manifest(), ...libraries].flatMap((xml) => permissionsIn(xml, false)));
    for (const removed of permissionsIn(manifest(), true)) asked.delete(removed);
    expect([...asked].sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('keeps the rider’s data out of cloud backups', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  it('has the map key and opens shared stops', () => {
    expect(manifest()).toContain('android:value="android-key"');
    expect(manifest()).toMatch(/android:host="transit\.example" android:pathPrefix="\/stop\/"/);
  });
});
