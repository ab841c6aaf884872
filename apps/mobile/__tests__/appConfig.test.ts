import { execFileSync } from 'node:child_process';
import path from 'node:path';

function introspectConfig(apiUrl: string) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', MILEWARD_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

const config = introspectConfig('https://api.example.com');
const { infoPlist } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;

function findAndroidPermissions(name: string) {
  return [...manifest['uses-permission'], ...(manifest['uses-permission-sdk-23'] ?? [])]
    .map(({ $: attributes }) => attributes)
    .filter((attributes) => attributes['android:name'] === `android.permission.${name}`)
    .filter((attributes) => attributes['tools:node'] !== 'remove');
}

it.each([
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
])('declares the Android permission %s', (name) => {
  expect(findAndroidPermissions(name)).not.toEqual([]);
});

it('limits no location permission to old Android versions, which the Play Store rejects', () => {
  const limits = findAndroidPermissions('ACCESS_FINE_LOCATION').filter(
    (attributes) => 'android:maxSdkVersion' in attributes,
  );

  expect(limits).toEqual([]);
});

it.each(['location', 'audio', 'bluetooth-central'])(
  'declares the iOS background mode %s',
  (mode) => {
    expect(infoPlist.UIBackgroundModes).toContain(mode);
  },
);

it.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSFaceIDUsageDescription',
])("has the app's own text for %s", (key) => {
  expect(infoPlist[key]).toMatch(/^Mileward /);
});

it('declares an Android notification icon', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: {
      'android:name': 'expo.modules.notifications.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    },
  });
});

it('requests no microphone access', () => {
  expect(findAndroidPermissions('RECORD_AUDIO')).toEqual([]);
  expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

it('refuses an API address without HTTPS', () => {
  expect(() => introspectConfig('http://api.example.com')).toThrow();
});
