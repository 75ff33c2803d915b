// Screens are tested as iOS and Android run them, over real HTTP to the local Supabase.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULES = [
  'fast-png',
  'iobuffer',
  'uuid',
  'linebreak',
  'unicode-trie',
  '@shopify/flash-list',
];

const SCRIPTS = '\\.[jt]sx?$';

/** Metro handles `import()` itself, so Expo's preset leaves it in, and Jest cannot run it. */
const withDynamicImports = (platform) => {
  const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  const plugins = [require.resolve('@babel/plugin-transform-dynamic-import')];
  return { [SCRIPTS]: [babelJest, { ...options, plugins }] };
};

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: '<rootDir>/test/native/support/resolver.js',
  testMatch: ['<rootDir>/test/native/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  transform: withDynamicImports(platform),
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map(
    (pattern) => pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
  ),
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
