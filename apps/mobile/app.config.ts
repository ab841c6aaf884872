import type { ExpoConfig } from 'expo/config';

const BRAND_GREEN = '#00754F';
const LOCATION_PURPOSE =
  'Mileward uses your location to warn you about crash areas ahead and to fill in your duty log.';
const BACKGROUND_LOCATION_PURPOSE = `${LOCATION_PURPOSE} Choose Always to keep both working behind other apps.`;

/** Shared with the development entry points, which is why the asset paths are absolute. */
export const BASE_CONFIG: ExpoConfig = {
  name: 'Mileward',
  slug: 'mileward',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  ios: { bundleIdentifier: 'com.mileward.app', supportsTablet: true },
  android: {
    package: 'com.mileward.app',
    // A restored copy would repeat this phone's ELD sequence numbers on another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      backgroundColor: BRAND_GREEN,
    },
    permissions: [
      'POST_NOTIFICATIONS',
      // Without it, Android crashes on the first background location update.
      'RECEIVE_BOOT_COMPLETED',
      // Without it, Android 12 and later can postpone a scheduled hours warning.
      'SCHEDULE_EXACT_ALARM',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'react-native-ble-plx',
      {
        isBackgroundEnabled: true,
        modes: ['central'],
        bluetoothAlwaysPermission: 'Mileward connects to your vehicle unit to record driving time.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Mileward uses the camera to photograph defects in an inspection.',
        photosPermission: 'Mileward lets you attach photos of defects to an inspection.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Mileward uses Face ID to unlock the app after a roadside inspection.' },
    ],
    [
      'expo-notifications',
      // Android draws only an icon's alpha channel. The location service uses this icon too.
      { icon: require.resolve('./assets/notification-icon.png'), color: BRAND_GREEN },
    ],
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/logo.png'),
        imageWidth: 112,
        backgroundColor: '#FBFAF7',
        dark: { backgroundColor: '#111312' },
      },
    ],
    'expo-asset',
    'expo-font',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
};

export default function createProductionConfig(): ExpoConfig {
  const apiUrl = process.env.MILEWARD_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`MILEWARD_API_URL must be an https:// address, got ${apiUrl}`);
  }
  return { ...BASE_CONFIG, extra: { apiUrl: apiUrl.replace(/\/$/, '') } };
}
