const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const UNTRANSPILED_PACKAGES = ['nativewind', '@rn-primitives', '@shopify/flash-list'];

// Large, and free of Flow.
const COMPILED_BY_ESBUILD = [
  '@shopify/flash-list',
  'expo-router',
  'react-native-gesture-handler/(lib|src)',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

// The tests that reach code with a branch for Android, the app's or a navigator's. The rest run as iOS alone.
const ALSO_ON_ANDROID = ['CheckInFlow', 'PlaceMap', 'push', 'social', 'whole-app'];

function project({ watchPlugins, ...preset }, testNames) {
  return {
    ...preset,
    testMatch: testNames.map((name) => `<rootDir>/**/${name}.test.ts?(x)`),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      [`/node_modules/(${COMPILED_BY_ESBUILD.join('|')})/.*\\.[jt]sx?$`]:
        '<rootDir>/test/library-transformer.js',
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/stylesheet.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
    },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/build-server.mjs',
  projects: [project(getIOSPreset(), ['*']), project(getAndroidPreset(), ALSO_ON_ANDROID)],
  // With a cold cache, a file's first test also compiles much of React Native.
  testTimeout: 120_000,
};
