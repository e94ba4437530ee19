const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@kingstinct',
  '@noble',
  '@scure',
  'd3-',
  'internmap',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,tests,plugins,modules}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/(dev/)?dist/'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/mockLibraries.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/unmountAfterEach.ts',
      '<rootDir>/tests/support/configureTestingLibrary.ts',
    ],
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
      // Jest 29 cannot resolve this package's wildcard exports.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
      // The package's CommonJS build throws on import under Jest.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
