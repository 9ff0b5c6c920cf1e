const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['test/**', 'e2e/**', 'benchmarks/app/**', '**/__tests__/**'];
const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];
/** From outermost to innermost. A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib', 'domain'];

const NATIVE_ONLY_MODULES = {
  regex:
    '^(expo-(sensors|location|task-manager|background-task|notifications|speech|audio|sqlite|file-system|sharing|document-picker|haptics|keep-awake|network|widgets)|react-native-(maps|health-connect|android-widget)|@kingstinct/.*|@react-native-community/datetimepicker)$',
  message: 'Import native-only modules in lib/device/ and pass them in through Services.',
};
const BARREL_MODULES = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/manrope)$',
  message: 'Import the single function, icon set or font by path to keep the bundle small.',
};
const FRAMEWORK_MODULES = { regex: '^(react|expo)', message: 'domain/ contains pure rules only.' };
const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Switch', 'Modal', 'Alert'],
  message: 'Use the control from components/ui.',
};

function restrictImports(options) {
  return { 'no-restricted-imports': ['error', options] };
}

module.exports = defineConfig([
  globalIgnores([
    'server',
    'build',
    'android',
    'ios',
    '**/.expo',
    'lib/api/schema.ts',
    'lib/database/migrations',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'simple-import-sort/imports': 'error',
      'max-params': ['error', 4],
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: [...LAYERS, 'widgets', 'modules', 'index.ts'],
              from: NON_PRODUCTION_DIRECTORIES,
            },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,components,hooks,contexts,lib}/**'],
    ignores: ['lib/device/**'],
    rules: restrictImports({ patterns: [NATIVE_ONLY_MODULES, BARREL_MODULES] }),
  },
  {
    files: ['{app,components}/**'],
    ignores: ['components/ui/**'],
    rules: restrictImports({
      paths: [RAW_CONTROLS],
      patterns: [NATIVE_ONLY_MODULES, BARREL_MODULES],
    }),
  },
  {
    files: ['domain/**'],
    rules: restrictImports({ patterns: [FRAMEWORK_MODULES, BARREL_MODULES] }),
  },
  {
    files: TEST_FILES,
    rules: { 'import/no-restricted-paths': 'off', 'no-restricted-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
