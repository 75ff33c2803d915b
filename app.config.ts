import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.homefold';
const PAPER = '#FBF8F1';
const ACCENT = '#C2371F';

const identity = (name: string) => `./assets/identity/${name}.png`;

const config: ExpoConfig = {
  name: 'Homefold',
  slug: 'homefold',
  description: 'Your family’s week, on the front page.',
  version: '1.0.0',
  scheme: 'homefold',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: identity('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: identity('adaptive-icon'),
      monochromeImage: identity('monochrome-icon'),
      backgroundColor: PAPER,
    },
    // The project template asks for this one, which only developer tools use.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: identity('favicon'), themeColor: PAPER },
  plugins: [
    // Routes stay in one script, so that every screen opens in a browser that has gone offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-splash-screen', { image: identity('splash'), imageWidth: 200, backgroundColor: PAPER }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Homefold uses the camera when you take a photo for an article.',
        photosPermission: 'Homefold opens your photos when you choose one for an article.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: identity('notification-icon'), color: ACCENT, enableRemoteNotifications: false },
    ],
  ],
  extra: { sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN },
};

export default config;
