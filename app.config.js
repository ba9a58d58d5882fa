import { BRAND } from './brand.js';
import { CATALOGUES, createI18n, SOURCE_LANGUAGE } from './utils/domain/createI18n.js';
import { PALETTES } from './utils/domain/palettes.js';

const { appName, applicationId, linkScheme } = BRAND;
const LANGUAGES = Object.keys(CATALOGUES);

/** Returns the texts of iOS's permission prompts in `language`. Android words its own. */
function buildPermissionTexts(language) {
  const { t } = createI18n(language);
  return {
    NSCalendarsFullAccessUsageDescription: t('permissions.calendarPrompt'),
    NSCalendarsUsageDescription: t('permissions.calendarPrompt'),
    NSCameraUsageDescription: t('permissions.cameraPrompt'),
    NSPhotoLibraryUsageDescription: t('permissions.photosPrompt'),
  };
}

const PLUGINS = [
  // The plugin listed first changes a file last, so this one must precede expo-notifications.
  './plugins/withoutPushEntitlement.js',
  './plugins/withRetainedActivity.js',
  ['./plugins/withStorageLimit.js', { megabytes: 200 }],
  'expo-background-task',
  // An app built with Xcode 27 starts only with the scene life cycle.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-calendar', { remindersPermission: false }],
  ['expo-image-picker', { microphonePermission: false }],
  ['expo-localization', { supportedLocales: LANGUAGES }],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: BRAND.light.primary, defaultChannel: 'default' },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/logo.png',
      imageWidth: 96,
      backgroundColor: PALETTES.light.background,
      dark: { backgroundColor: PALETTES.dark.background },
    },
  ],
];

export const APP_CONFIG = {
  name: appName,
  slug: linkScheme,
  version: '1.1.0',
  scheme: linkScheme,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: buildPermissionTexts(language) }]),
  ),
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...buildPermissionTexts(SOURCE_LANGUAGE),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND.light.primary,
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: PLUGINS,
};

export default function getAppConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/]+\S*$/.test(apiUrl)) {
    throw new Error(
      `A release build needs an https:// address in EXPO_PUBLIC_API_URL, which is "${apiUrl}".`,
    );
  }
  return APP_CONFIG;
}
