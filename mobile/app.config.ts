import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withAppBuildGradle,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import english from './locales/en/native.json';
import { buildNumber, wantsIosPush } from './native/settings';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.example.servicecompanion';
const BLACK = '#000000';

// Crash reports are off until Firebase's files are given: its plugins fail without them.
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
if (Boolean(androidFirebaseFile) !== Boolean(iosFirebaseFile)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither.');
}
const crashReports = Boolean(androidFirebaseFile);

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const cameraWithoutMicrophone = {
  cameraPermission: english.ios.NSCameraUsageDescription,
  microphonePermission: false,
};

const faceId = { faceIDPermission: english.ios.NSFaceIDUsageDescription };

/** Xiaomi's dark mode repaints any app that does not opt out, and so inverts the QR. */
const withoutForcedDark: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => {
    styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
    });
    return styles;
  });

/** ML Kit, which reads codes on Android, reports its use to Google through this service. */
const withoutUsageReports: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const name = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
    const removal = { 'android:name': name, 'tools:node': 'remove' };
    const others = application.service?.filter(({ $ }) => $['android:name'] !== name) ?? [];
    application.service = [...others, { $: removal }];
    return manifest;
  });

const APPLY_RELEASE_SETTINGS = 'apply from: "../../native/release.gradle"';
const RELEASE_WITH_DEBUG_KEY = /(\brelease \{)[^{}]*?signingConfig[ =]+signingConfigs\.debug/;

/** Expo's template signs a release with a public key, so anyone could publish an "update" of it. */
const withOwnReleaseKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradle) => {
    const script = gradle.modResults.contents.replace(RELEASE_WITH_DEBUG_KEY, '$1');
    gradle.modResults.contents = script.includes(APPLY_RELEASE_SETTINGS)
      ? script
      : `${script}\n${APPLY_RELEASE_SETTINGS}\n`;
    return gradle;
  });

/** expo-notifications always adds this entitlement, and a free Apple ID cannot sign for it. */
const withoutIosPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const config: ExpoConfig = {
  name: 'Service Companion',
  slug: 'service-companion',
  scheme: 'service-companion',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { uk: './locales/uk/native.json', en: './locales/en/native.json' },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: buildNumber()?.toString(),
    googleServicesFile: iosFirebaseFile,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber(),
    googleServicesFile: androidFirebaseFile,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLACK,
    },
    // Libraries ask for these by default; the app uses none of them.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  web: { output: 'single', lang: 'uk', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLACK }],
    ['expo-camera', { ...cameraWithoutMicrophone, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { ...cameraWithoutMicrophone, photosPermission: english.ios.NSPhotoLibraryUsageDescription },
    ],
    ['expo-secure-store', faceId],
    ['expo-local-authentication', faceId],
    ['expo-localization', { supportedLocales: ['uk', 'en'] }],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: BLACK, defaultChannel: 'reports' },
    ],
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...(crashReports ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true },
  extra: { crashReports },
};

const ownPlugins = [
  withOwnReleaseKey,
  withoutForcedDark,
  // Crashlytics sends through the same service as ML Kit.
  ...(crashReports ? [] : [withoutUsageReports]),
  ...(wantsIosPush() ? [] : [withoutIosPush]),
];

// Expo makes the last plugin's changes first, so ours come after those of `config.plugins`.
export default ownPlugins.reduce((changed, plugin) => plugin(changed), config);
