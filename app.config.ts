import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.homefold';
const PAPER = '#FBF8F1';

const config: ExpoConfig = {
  name: 'Homefold',
  slug: 'homefold',
  description: 'Your family’s week, on the front page.',
  version: '1.0.0',
  scheme: 'homefold',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: { package: APP_ID },
  web: { output: 'single', themeColor: PAPER },
  plugins: [['expo-router', { asyncRoutes: false, sitemap: false }]],
  extra: { sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN },
};

export default config;
