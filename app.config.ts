import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Anything but an explicit development build gets the release permissions.
const IS_DEVELOPMENT_BUILD = process.env.APP_VARIANT === 'development';

const APPLICATION_ID = IS_DEVELOPMENT_BUILD ? 'app.curbshine.dev' : 'app.curbshine';
const BRAND_COLOR = '#15803d';

const cameraPermission =
  'Curbshine uses the camera to photograph vehicles for condition reports and to scan VINs.';
const microphonePermission = 'Curbshine uses the microphone when you dictate a note about a damage mark.';

/** Declared by the Expo template or by a library, and never used by the release. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: IS_DEVELOPMENT_BUILD ? 'Curbshine Dev' : 'Curbshine',
  slug: 'curbshine',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    // Android's 25 MB backup quota would restore a stale copy of the database.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android 14 throws when the barcode library schedules a network-constrained job.
    permissions: ['android.permission.ACCESS_NETWORK_STATE'],
    blockedPermissions: IS_DEVELOPMENT_BUILD ? [] : UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission: 'Curbshine adds your jobs to your calendar and moves them when you reschedule.',
        remindersPermission: false,
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission }],
    [
      'expo-contacts',
      { contactsPermission: 'Curbshine copies the one contact you pick into a new customer.' },
    ],
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT_BUILD }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Curbshine uses the one image you pick as the logo on your PDFs.',
        cameraPermission,
        microphonePermission,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Curbshine uses Face ID to confirm it’s you when you forget your hand-over PIN.' },
    ],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission: 'Curbshine turns your dictated notes into text on this device.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#1c1c1c' },
      },
    ],
    'expo-sqlite',
  ],
};

export default config;
