const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['{core,server,mobile,dev}/**/*.{ts,tsx}'];

function forbidWorkspaces(...workspaceNames) {
  return workspaceNames.map((name) => ({
    regex: `^(@dinkbook/|(\\.\\./)+)${name}(/|$)`,
    message: 'Imports run one way: dev and test -> mobile and server -> core.',
  }));
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const MOBILE_IMPORT_PATTERNS = forbidWorkspaces('server', 'dev', 'test');

const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and the plugin's versions parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{core,mobile}/src/**'],
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES] },
  },
  restrictImports(['core/**'], forbidWorkspaces('mobile', 'server', 'dev', 'test')),
  restrictImports(['server/**'], forbidWorkspaces('mobile', 'dev', 'test')),
  restrictImports(['mobile/**'], MOBILE_IMPORT_PATTERNS),
  restrictImports(
    ['mobile/src/services/**'],
    [...MOBILE_IMPORT_PATTERNS, { regex: '^react(-native)?$', message: 'Services hold no React.' }],
  ),
  restrictImports(['dev/**'], forbidWorkspaces('test')),
]);
