const { readdirSync } = require('node:fs');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const FEATURES = readdirSync(`${__dirname}/src/features`);
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

const DEV_IMPORTS = { regex: '(^|/)dev(/|$)', message: 'Only dev/ may import from dev/.' };
const TYPE_ONLY_IMPORTS = {
  regex: '^@/(store$|navigation/)',
  allowTypeImports: true,
  message: 'Lower layers import only types from the store and from navigation.',
};
const PARENT_LAYER_IMPORTS = {
  regex: '^(\\.\\./){3,}',
  message: 'Import from another feature, domain or layer through the @/ alias.',
};

function restrictImports(files, forbiddenDirectories) {
  const upwardImports = { regex: `^@/(${forbiddenDirectories.join('|')})/`, message: 'Imports point one way.' };
  const patterns = [DEV_IMPORTS, TYPE_ONLY_IMPORTS, PARENT_LAYER_IMPORTS, upwardImports];
  return { files, ignores: TEST_FILES, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', 'src/infrastructure/api/generated/']),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/styles/palette.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the theme.' },
      ],
    },
  },
  {
    // Playwright names its fixture callback `use`, and Jest's mock factories must call require.
    files: ['e2e/**', ...TEST_FILES],
    rules: { 'react-hooks/rules-of-hooks': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  ...FEATURES.map((feature) => restrictImports([`src/features/${feature}/**`], [`features/(?!${feature}/)[^/]+`])),
  restrictImports(['src/domains/**'], ['features']),
  restrictImports(['src/components/**'], ['features', 'domains']),
  restrictImports(['src/infrastructure/**', 'src/styles/**'], ['features', 'domains', 'components']),
]);
