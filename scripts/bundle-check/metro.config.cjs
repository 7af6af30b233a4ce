/* eslint-disable @typescript-eslint/no-require-imports -- Metro loads this file as CommonJS. */
// The app's own settings, for the check that bundles iOS and Android in one run. Nothing built with it is shipped.
const config = require('../../mobile/metro.config.js');

module.exports = {
  ...config,
  transformerPath: require.resolve('./transform-once.cjs'),
  transformer: { ...config.transformer, appTransformerPath: config.transformerPath },
};
