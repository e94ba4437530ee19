const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const EXPENSIVE_ROOT_IMPORTS = [
  { name: 'date-fns', message: "Import one function, such as 'date-fns/addDays'." },
  { name: 'zod', message: "Import 'zod/v3'." },
  { name: 'chrono-node', message: "Import 'chrono-node/en'." },
  { name: '@expo/vector-icons', message: "Import '@expo/vector-icons/Ionicons'." },
  { name: '@expo-google-fonts/inter', message: 'Import one weight, such as /400Regular.' },
  { name: '@expo-google-fonts/instrument-serif', message: 'Import /400Regular.' },
];

const DEVELOPMENT_IMPORTS = {
  regex: '^@(dev|tests)/|/(dev|tests)/',
  message: 'Production source must not import dev/ or tests/.',
};
const DEVICE_ADAPTER_IMPORTS = {
  regex: '/createDevice[A-Z]\\w*$',
  message: 'Only createDeviceServices imports a device adapter.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo|zustand)',
  message: 'This layer must not depend on React or Expo.',
};

const UI_DIRECTORIES = ['screens', 'components', 'navigation', 'hooks'];
const APPLICATION_DIRECTORIES = ['store', 'sync', 'importExport'];

function forbidDirectories(directories) {
  return {
    regex: `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    message: 'Dependencies point from screens to store, to storage and services, to domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: EXPENSIVE_ROOT_IMPORTS, patterns: [DEVELOPMENT_IMPORTS, ...patterns] },
      ],
    },
  };
}

const SOURCE_SYNTAX = [
  { selector: "Literal[value='web']", message: 'Pass platform differences in through Services.' },
  { selector: "Identifier[name='__DEV__']", message: 'Development behaviour belongs in dev/.' },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat)$/], MemberExpression[property.name='formatToParts']",
    message: 'Hermes does not implement this Intl API on every platform.',
  },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes does not implement this method.',
  },
];
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Colour literals belong in src/theme/.',
};
const SYSTEM_TIME = {
  selector:
    "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Read the current time from the clock service.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      // The type checker reports these.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
      'no-restricted-imports': ['error', { paths: EXPENSIVE_ROOT_IMPORTS }],
    },
  },
  restrictImports(['src/**'], [DEVICE_ADAPTER_IMPORTS]),
  restrictImports(
    APPLICATION_DIRECTORIES.map((directory) => `src/${directory}/**`),
    [DEVICE_ADAPTER_IMPORTS, forbidDirectories(UI_DIRECTORIES)],
  ),
  restrictImports(
    ['src/storage/**'],
    [
      DEVICE_ADAPTER_IMPORTS,
      FRAMEWORK_IMPORTS,
      forbidDirectories([...UI_DIRECTORIES, ...APPLICATION_DIRECTORIES]),
    ],
  ),
  restrictImports(
    ['src/services/**'],
    [
      DEVICE_ADAPTER_IMPORTS,
      forbidDirectories(['screens', 'navigation', 'storage', ...APPLICATION_DIRECTORIES]),
    ],
  ),
  restrictImports(
    [
      'src/services/createDeviceServices.ts',
      'src/services/health/createDeviceHealth{,.ios}.ts',
      'index.ts',
    ],
    [],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      FRAMEWORK_IMPORTS,
      forbidDirectories([
        ...UI_DIRECTORIES,
        ...APPLICATION_DIRECTORIES,
        'storage',
        'services',
        'strings',
        'theme',
      ]),
    ],
  ),
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/theme/**', 'src/services/clock/**'],
    rules: { 'no-restricted-syntax': ['error', ...SOURCE_SYNTAX, COLOR_LITERAL, SYSTEM_TIME] },
  },
  {
    files: ['src/theme/**', 'src/services/clock/**'],
    rules: { 'no-restricted-syntax': ['error', ...SOURCE_SYNTAX] },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Pass platform differences in through Services.' },
      ],
    },
  },
]);
