const NODE_TEST_DIRECTORIES = ['src/domain', 'src/store', 'src/sync', 'src/api', 'test', 'dev'];

// These packages publish JSX, Flow or ES modules only.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  'fractional-indexing',
];

const sharedOptions = {
  // Keeps the Cargo target directory out of Jest's file crawl.
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNativeProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.js'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro bundles these from source, where the worklets Babel plugin sees their callbacks.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setupHermes.js',
      '<rootDir>/test/setupNativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setupTestingLibrary.js'],
  };
}

module.exports = {
  // The first test of a file also transforms React Native, which is slow on a cold cache.
  testTimeout: 120_000,
  projects: [
    createNativeProject('ios'),
    createNativeProject('android'),
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    },
  ],
};
