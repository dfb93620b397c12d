import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

// Expo evaluates this file without its imports being transpiled, so these repeat `band` and `pageTop` of theme.ts.
const BRAND_COLOR = '#1A4A8A';
const PAGE_COLOR = '#F1ECE4';
const APP_ID = 'org.keenwell.app';

const COLLECTED_DATA_TYPES = [
  'Health',
  'Fitness',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'CoarseLocation',
  'PhotosorVideos',
  'OtherUserContent',
  'UserID',
];

const config: ExpoConfig = {
  name: 'Keenwell',
  slug: 'keenwell',
  scheme: 'keenwell',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  experiments: { baseUrl: '/app', tsconfigPaths: false },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    permissions: [
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'react-native-health',
      {
        healthSharePermission:
          'Keenwell reads your steps, exercise, sleep and resting pulse to follow your goals and to show the caregivers you choose.',
        healthUpdatePermission: 'Keenwell does not write to Health.',
      },
    ],
    'react-native-health-connect',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Keenwell uses the photos and videos that you choose for a post.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Keenwell uses your approximate position to find caregivers near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: PAGE_COLOR },
    ],
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: BRAND_COLOR }],
  ],
};

/** The plugins of expo-notifications and expo-task-manager enable remote push and background fetch, which are unused. */
function removeUnusedCapabilities(appConfig: ExpoConfig): ExpoConfig {
  const configWithoutPush = withEntitlementsPlist(appConfig, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });
}

export default removeUnusedCapabilities(config);
