const { version } = require('./package.json');

const APPLICATION_ID = 'com.milecairn.app';
const BRAND_COLOR = '#213EA7';
const CAMERA_PERMISSION = 'Milecairn uses the camera to scan bills of lading, rate confirmations and receipts.';
const PHOTOS_PERMISSION = 'Milecairn imports the photos of paperwork that you choose.';
const SAVE_PHOTO_PERMISSION = 'Milecairn saves a document to your photos when you choose Save Image.';
const LOCATION_PERMISSION = 'Milecairn uses your location to show diesel prices and loads near you.';
// The App Store refuses a binary that links CoreMotion, as expo-location does, without this text. It is never shown.
const MOTION_PERMISSION = 'Milecairn does not use motion data. Its location library includes this feature.';

const buildNumber = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error(`BUILD_NUMBER must be a positive integer, not "${buildNumber}"`);

module.exports = {
  name: 'Milecairn',
  slug: 'milecairn',
  scheme: 'milecairn',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    // Without it, "Save Image" in the share sheet crashes the app.
    infoPlist: { NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_PERMISSION },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.CAMERA'],
    // The system's photo and file pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: {
    hasIosGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    // From Android 12, `allowBackup` does not stop a transfer to a new phone. This plugin's rules keep app data out of it.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0C1020' },
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_PERMISSION, cameraPermission: CAMERA_PERMISSION, microphonePermission: false },
    ],
    ['react-native-document-scanner-plugin', { cameraPermission: CAMERA_PERMISSION }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION,
      },
    ],
    [
      'react-native-maps',
      {
        // Google's Android SDK crashes the app when the manifest has no key. An invalid key only leaves the map blank.
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY || 'unset',
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};
