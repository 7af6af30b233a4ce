const { transformSync } = require('esbuild');

/** A Jest transformer for code that needs nothing of Babel's, which takes far longer over it. */
exports.process = (source, file, { config }) =>
  transformSync(source, {
    sourcefile: file,
    loader: file.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    sourcemap: !file.includes('node_modules'),
    jsx: 'automatic',
    jsxImportSource: 'react-native-css-interop',
    define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
