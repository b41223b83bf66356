import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../src/constants/theme';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PERMISSION_PATTERN = /<uses-permission\s[^>]*?android:name="([^"]+)"/g;

/** Returns the native project files that app.json and its plugins produce, as parsed objects. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = introspectConfig();
const { manifest } = android.manifest;
const [application] = manifest.application;

function readLibraryPermissions() {
  return [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    'modules/store-billing',
  ]
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml')
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN),
    ])
    .map(([, name]) => name);
}

/** Merges as Gradle does: the app's and the libraries' permissions, minus the blocked ones. */
function getMergedPermissions() {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const getName = (entry) => entry['android:name'];
  const blockedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map(getName);
  const names = new Set([...entries.map(getName), ...readLibraryPermissions()]);
  return [...names].filter((name) => !blockedNames.includes(name)).sort();
}

function getResourceValue(elements, name) {
  return elements.find((element) => element.$.name === name)?._;
}

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    expect(getMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      // The camera needs it below Android 10.
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  test('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('disables over-the-air updates', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('follows the system dark mode', () => {
    const strings = android.strings.resources.string;

    expect(getResourceValue(strings, 'expo_system_ui_user_interface_style')).toBe('automatic');
  });

  test('keeps the left-to-right layout in a right-to-left locale', () => {
    const strings = android.strings.resources.string;

    expect(getResourceValue(strings, 'ExpoLocalization_supportsRTL')).toBe('false');
  });

  test('raises the AsyncStorage database size to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test.each([
    ['colors', LIGHT_COLORS.accent],
    ['colorsNight', DARK_COLORS.accent],
  ])('sets colorAccent in %s to the theme accent', (fileName, expectedColor) => {
    expect(getResourceValue(android[fileName].resources.color, 'colorAccent')).toBe(expectedColor);
  });
});

describe('iOS', () => {
  test('declares usage descriptions only for the camera and the photo library', () => {
    const entries = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription')
    );

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: 'Demitasse uses the camera to add photos to your café reviews.',
      // The share sheet's "Save Image" action requires this key.
      NSPhotoLibraryAddUsageDescription:
        'Demitasse saves the review card you share to your photos.',
      NSPhotoLibraryUsageDescription: 'Demitasse adds the photos you choose to your café reviews.',
    });
  });

  test('queries no other installed app', () => {
    expect(ios.infoPlist).not.toHaveProperty('LSApplicationQueriesSchemes');
  });

  test('declares no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('disables over-the-air updates', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test('follows the system dark mode', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
