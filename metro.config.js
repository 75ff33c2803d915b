const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { existsSync } = require('node:fs');
const path = require('node:path');

// Expo's defaults, with ids that match crash reports to source maps, and no unused parts of Sentry.
const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
  enableSourceContextInDevelopment: false,
  optionsFile: false,
});

// A web bundle has the app's config compiled in, and the cache would not notice a new DSN.
config.cacheVersion += process.env.EXPO_PUBLIC_SENTRY_DSN ?? '';

// A module runs when it is first used, so launch does not pay for screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

const STORE = path.join(__dirname, 'lib', 'purchases', 'billing.ts');
const TEST_STORE = path.join(__dirname, 'dev', 'billing', 'fake-billing.ts');

// The app never imports the test store, so this is its only way into a bundle.
const wantsTestStore = ({ dev }) => {
  const setting = process.env.HOMEFOLD_FAKE_BILLING;
  return setting ? setting === '1' : dev && existsSync(TEST_STORE);
};

const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) => {
  const found = resolveRequest(context, name, platform);
  const swap = found.filePath === STORE && wantsTestStore(context);
  return swap ? { ...found, filePath: TEST_STORE } : found;
};

module.exports = config;
