import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Accessible Transit Guide',
  slug: 'accessible-transit',
  scheme: 'accessibletransit',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

export default config;
