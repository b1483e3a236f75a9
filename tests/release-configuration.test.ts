import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

/** Returns the native files' contents after every config plugin has run. */
function resolveConfiguration(variant: string | undefined) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;

  return { config, manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

/** Applies the manifest merger's rule: the app's and the libraries' permissions, less those marked for removal. */
function listMergedPermissions(manifest) {
  const declarations = manifest['uses-permission'].map((element) => element.$);
  const names = new Set([
    ...declarations.map((attributes) => attributes['android:name']),
    ...listLibraryPermissions(),
  ]);
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }

  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

const release = resolveConfiguration(undefined);
// expo-dev-launcher adds the local network key, and an Xcode build phase that removes it from release builds.
const usageKeys = Object.keys(release.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && !release.infoPlist[key].includes('Expo Dev Launcher'))
  .sort();

test('requests exactly the Android permissions that the release uses', () => {
  expect(listMergedPermissions(release.manifest)).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'READ_CALENDAR',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('requests exactly the iOS permissions that the release uses', () => {
  expect(usageKeys).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
});

test.each(usageKeys)('replaces the library default of %s with a reason', (key) => {
  expect(release.infoPlist[key]).toMatch(/^Curbshine .{30,}/);
});

test('disables Android backup', () => {
  expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('declares no tracking and no collected data on iOS', () => {
  expect(release.config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('keeps the INTERNET permission in the development build', () => {
  expect(listMergedPermissions(resolveConfiguration('development').manifest)).toContain('INTERNET');
});
