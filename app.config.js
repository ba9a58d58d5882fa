import { BRAND } from './brand.js';
import { PALETTES } from './utils/domain/palettes.js';

export function buildAppConfig() {
  const { appName, applicationId, linkScheme } = BRAND;
  return {
    name: appName,
    slug: linkScheme,
    version: '1.0.0',
    scheme: linkScheme,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: applicationId, buildNumber: '1', config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      versionCode: 1,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND.light.primary,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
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
    ],
  };
}

export default buildAppConfig;
