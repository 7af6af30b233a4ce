const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const UNTRANSPILED_PACKAGES = ['nativewind', '@rn-primitives', '@shopify/flash-list'];

// Large, and free of Flow.
const COMPILED_BY_ESBUILD = [
  '@shopify/flash-list',
  'expo-router',
  'react-native/Libraries/Renderer/implementations',
  'react-native-css-interop',
  'react-native-gesture-handler/(lib|src)',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

// Tests stay with Babel, which hoists their `jest.mock` calls.
const OWN_SOURCE = '/(core/src|mobile/(app|components|lib|stores))/.*(?<!\\.test)\\.tsx?$';
const ESBUILD = '<rootDir>/test/esbuild-transformer.js';
const SCRIPT = '\\.[jt]sx?$';

// The tests that reach code with a branch for Android, the app's or a navigator's. The rest run as iOS alone.
const ALSO_ON_ANDROID = ['CheckInFlow', 'PlaceMap', 'push', 'social', 'whole-app'];

function project({ watchPlugins, ...preset }, testNames) {
  const [babelJest, { caller }] = preset.transform[SCRIPT];
  // As Metro compiles for a phone, which also leaves Babel less to do.
  const babel = [babelJest, { caller: { ...caller, engine: 'hermes' } }];
  return {
    ...preset,
    testMatch: testNames.map((name) => `<rootDir>/**/${name}.test.ts?(x)`),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      [`/node_modules/(${COMPILED_BY_ESBUILD.join('|')})/.*\\.[jt]sx?$`]: ESBUILD,
      [OWN_SOURCE]: ESBUILD,
      ...preset.transform,
      [SCRIPT]: babel,
      '\\.mjs$': babel,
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
