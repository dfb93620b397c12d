// Runs under Vitest, because it needs Node rather than the React Native preset.

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;

test('the react-native-health patch is applied', () => {
  const source = readFileSync(
    require.resolve('react-native-health/RCTAppleHealthKit/RCTAppleHealthKit.m'),
    'utf8',
  );
  expect(source).toContain('emitEventInternal');
  expect(source).not.toContain('setBridge:');
});

test('iOS declares only the permissions that the app uses', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS has the HealthKit entitlement and no push entitlement', () => {
  expect(ios.entitlements['com.apple.developer.healthkit']).toBe(true);
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('iOS has the background processing task and no other background mode', () => {
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
});

test('the iOS privacy manifest declares health data and no tracking', () => {
  expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  expect(JSON.stringify(config.ios.privacyManifests)).toContain('NSPrivacyCollectedDataTypeHealth');
});

test('Android declares only the permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'health.READ_EXERCISE',
    'health.READ_HEALTH_DATA_IN_BACKGROUND',
    'health.READ_RESTING_HEART_RATE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
  ]);
});

test("Android has Health Connect's rationale intent, and no backup", () => {
  const [application] = android.manifest.manifest.application;
  expect(JSON.stringify(application)).toContain('ACTION_SHOW_PERMISSIONS_RATIONALE');
  expect(application.$['android:allowBackup']).toBe('false');
});
