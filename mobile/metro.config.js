const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Exports inline these values and Metro's cache ignores them, so one build's address would stick in the next.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.js',
  inlineRem: 16,
});
