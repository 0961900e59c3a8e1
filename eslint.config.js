const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const message = "Hermes, the phones' JavaScript engine, does not have this.";

const missingFromHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
].map((feature) => ({ ...feature, message }));

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      // Playwright reads a fixture's needs from such a pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // tsc checks the same, without parsing every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    // Nothing a person wrote may reach a log, so the app keeps none.
    rules: { 'no-console': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message },
        { name: 'WebAssembly', message },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['web/serviceWorker.js'], languageOptions: { globals: globals.serviceworker } },
]);
