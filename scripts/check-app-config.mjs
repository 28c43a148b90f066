// Runs the app's config plugins, which needs no Apple or Android SDK, and checks the native settings they produce.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
];
const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: 'frontend',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    BUILD_NUMBER: '42',
    GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    GOOGLE_MAPS_IOS_KEY: 'ios-key',
  },
  encoding: 'utf8',
});
const config = JSON.parse(output);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const androidPermissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
assert.equal(application.$['android:allowBackup'], 'false');
assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
assert.equal(config.android.versionCode, 42);
assert.ok(application['meta-data'].some(({ $ }) => $['android:value'] === 'android-key'));

// The development client adds the local network description, and strips it from release builds.
const iosUsageDescriptions = Object.keys(ios.infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
);
assert.deepEqual(iosUsageDescriptions.sort(), EXPECTED_IOS_USAGE_DESCRIPTIONS);
const spanishTexts = JSON.parse(readFileSync('frontend/assets/locales/es.json', 'utf8')).ios;
assert.deepEqual(Object.keys(spanishTexts).sort(), EXPECTED_IOS_USAGE_DESCRIPTIONS);
assert.equal(ios.infoPlist.CFBundleVersion, '42');
assert.equal(ios.infoPlist.GMSApiKey, 'ios-key');

console.log('The config plugins produce the expected permissions, map keys and build numbers.');
