import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Curbshine',
  slug: 'curbshine',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.curbshine', supportsTablet: true },
  android: { package: 'app.curbshine' },
};

export default config;
