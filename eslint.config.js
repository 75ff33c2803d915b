const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Imports run one way along this list. constants/ and types/ are open to all.
const LAYERS = ['app', 'components', 'hooks', 'lib', 'press'];

const folders = (names) => names.flatMap((name) => [`@/${name}`, `@/${name}/*`]);

const NO_REACT = { regex: '^react(-dom)?$', message: 'React belongs in hooks/ and components/.' };
const NO_SUPABASE = {
  group: ['@supabase/*', '@/lib/supabase'],
  message: 'Only lib/ talks to Supabase.',
};
const NO_PLATFORM = {
  regex: '^(react-native|expo|node:)',
  message: 'The press is pure TypeScript.',
};

const EXTRA_BANS = {
  lib: [NO_REACT],
  press: [NO_REACT, NO_SUPABASE, NO_PLATFORM],
};

const layerRule = (folder, above) => ({
  files: [`${folder}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: folders([...above, 'dev', 'test']),
            message: 'Imports run app → components → hooks → lib → press.',
          },
          { regex: '^\\.\\./', message: 'Import from other folders with @/.' },
          ...(EXTRA_BANS[folder] ?? [NO_SUPABASE]),
        ],
      },
    ],
  },
});

module.exports = defineConfig([
  // Edge Functions are Deno code, which `deno lint` covers.
  globalIgnores(['dist', '.cache', '.expo', 'supabase/functions', '**/*.generated.*']),
  expo,
  {
    rules: {
      // The type checker already resolves every import, several times faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright reads a fixture's needs from its first parameter, so that must be a pattern.
  {
    files: ['test/browser/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  ...LAYERS.map((folder, depth) => layerRule(folder, LAYERS.slice(0, depth))),
  layerRule('constants', LAYERS),
  layerRule('types', LAYERS),
]);
