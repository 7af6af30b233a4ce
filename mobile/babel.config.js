module.exports = (api) => {
  api.cache(true);
  // NativeWind's preset brings the worklets plugin, so Expo's need not apply it again.
  const expo = { jsxImportSource: 'nativewind', reanimated: false };
  return { presets: [['babel-preset-expo', expo], 'nativewind/babel'] };
};
