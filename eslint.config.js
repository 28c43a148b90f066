const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const NATIVE_ONLY_MODULES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-status-bar',
  'expo-web-browser',
  'react-native-document-scanner-plugin',
  'react-native-maps',
];
const TEST_FILES = ['frontend/src/**/__tests__/**', 'frontend/src/testing/**'];
const TEXT_PROPS = ['label', 'title', 'subtitle', 'message', 'placeholder', 'caption', 'hint', 'aria-label'];

const devImport = { regex: '/dev/', message: 'The app never imports dev/; an entry point hands stand-ins in.' };
const nativeImports = [
  { group: NATIVE_ONLY_MODULES, message: 'Only src/adapters imports native-only modules.' },
  { regex: '/adapters(?!/registry$)(/|$)', message: 'Call getAdapters() from adapters/registry.' },
];
const clientImport = { regex: '^axios$|/services/client$', message: 'Screens reach the server through a hook.' };
const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '**/*.d.ts',
    'frontend/android/',
    'frontend/ios/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 400],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The bundler and the test runner already fail on an import that does not exist; these parse every package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['frontend/src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      ...restrictImports(devImport, ...nativeImports),
      'no-console': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-text-only',
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/] > Literal[value=/[A-Za-z]/]`,
          message: 'Translate text that users see, with t().',
        },
      ],
    },
  },
  {
    files: ['frontend/src/screens/**'],
    ignores: TEST_FILES,
    rules: restrictImports(devImport, ...nativeImports, clientImport),
  },
  { files: ['frontend/src/adapters/**'], ignores: TEST_FILES, rules: restrictImports(devImport) },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['e2e/**', '**/*.mjs', '**/*.config.js'], languageOptions: { globals: globals.node } },
]);
