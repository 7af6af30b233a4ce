const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const UNTRANSPILED_PACKAGES = ['nativewind', '@rn-primitives', '@shopify/flash-list'];

// The outbox and the cache have no code for one platform, and their tests are slow.
const SAME_ON_BOTH = ['lib/sync/offline', 'test/bad-network', 'test/samples/', 'lib/login/deletion'];

function project({ watchPlugins, ...preset }, leftOut = []) {
  return {
    ...preset,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', ...leftOut.map((path) => `<rootDir>/${path}`)],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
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

// With a cold cache, a file's first test also compiles much of React Native.
module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset(), SAME_ON_BOTH)],
  testTimeout: 120_000,
};
