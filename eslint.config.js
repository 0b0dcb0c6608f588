const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const FAKES = { regex: '(^|/)(dev|test)/', message: 'An entry point passes fakes in through Services.' };
const DEVICE = { regex: '(^|/)(device|modules)/', message: 'Only index.ts imports the iPhone implementations.' };
const USER_INTERFACE = {
  regex: '^(react|expo|mobx-react)|(^|/)(screens|components|theme|shell)(/|$)',
  message: 'This layer must run in Node without React.',
};
const STORES = { regex: '^mobx|(^|/)stores/', message: 'Stores depend on this layer, not the reverse.' };
const SOCKETS = {
  regex: '(^|/)(link/|services/sockets)',
  allowTypeImports: true,
  message: 'Screens reach the add-on through stores.',
};

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'screenshots', 'test-results', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      // TypeScript checks these, and the plugin parses every imported package to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    rules: { 'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes does not have it.' }] },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [FAKES, DEVICE]),
  restrictImports(['index.ts', 'src/device/**/*.{ts,tsx}', 'modules/**/*.{ts,tsx}'], [FAKES]),
  restrictImports(['src/stores/**/*.ts'], [FAKES, DEVICE, USER_INTERFACE]),
  restrictImports(['src/{forms,link,motion,storage}/**/*.ts'], [FAKES, DEVICE, USER_INTERFACE, STORES]),
  restrictImports(['src/{app,screens,components}/**/*.{ts,tsx}'], [FAKES, DEVICE, SOCKETS]),
]);
