import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'org.accessibletransit.guide';
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const PUBLIC_URL = process.env.PUBLIC_URL;

const NAVY = '#003366';

/** Phones open only HTTPS links in an app, and only once the host vouches for it. */
const publicUrl = PUBLIC_URL ? new URL(PUBLIC_URL) : undefined;
const linkHost = publicUrl?.protocol === 'https:' ? publicUrl.hostname : undefined;

const REASONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location finds the stops near you and guides your trip. It is never used for advertising.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'This keeps turn, crossing and get-off alerts coming while your phone is locked. Location is followed only during a trip.',
    NSMicrophoneUsageDescription: 'The microphone lets you say where you want to go.',
    NSSpeechRecognitionUsageDescription:
      'Speech recognition turns what you say into a search. The audio may be sent to Apple.',
    // Never shown, since the sensors used need no consent, but the App Store demands it of CoreMotion.
    NSMotionUsageDescription: 'Motion tells which way you face, and when you shake the phone.',
  },
  bg: {
    NSLocationWhenInUseUsageDescription:
      'С местоположението намираме близките спирки и ви водим по пътя. То никога не се ползва за реклама.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Така получавате сигнали за завой, пресичане и слизане и при заключен телефон. Местоположението се следи само по време на пътуване.',
    NSMicrophoneUsageDescription: 'С микрофона можете да кажете къде искате да отидете.',
    NSSpeechRecognitionUsageDescription:
      'Разпознаването на реч превръща казаното в търсене. Звукът може да се изпрати до Apple.',
    NSMotionUsageDescription:
      'По движението разбираме накъде сте обърнати и кога разклащате телефона.',
  },
};

const androidPermissions = (...names: string[]) =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Accessible Transit Guide',
  slug: 'accessible-transit',
  version: '0.1.0',
  scheme: 'accessibletransit',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, bg: { ios: REASONS.bg } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: REASONS.en,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // Home, Work and a running trip must not be copied to a cloud. The rider holds the backup.
    allowBackup: false,
    permissions: androidPermissions(
      'HIGH_SAMPLING_RATE_SENSORS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ),
    // Libraries and the template bring these in for features that the app doesn't use.
    blockedPermissions: [
      ...androidPermissions(
        'ACTIVITY_RECOGNITION',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ),
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/stop/' }],
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  extra: { hasMapKey: { ios: !!GOOGLE_MAPS_IOS_KEY, android: !!GOOGLE_MAPS_ANDROID_KEY } },
  plugins: [
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
        // Read only by iOS 10 and older.
        locationAlwaysPermission: false,
      },
    ],
    // Its background playback would add a media service on Android, which the app never starts.
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-speech-recognition',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    ['expo-localization', { supportedLocales: Object.keys(REASONS) }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
};

// The first change registered is the last applied, so these have the final say over the plugins.

withInfoPlist(config, (native) => {
  // Speech needs `audio` to be heard while locked. The task manager adds `fetch`, which is unused.
  native.modResults.UIBackgroundModes = ['location', 'audio'];
  return native;
});

withEntitlementsPlist(config, (native) => {
  // Every notification is local.
  delete native.modResults['aps-environment'];
  return native;
});

export default config;
