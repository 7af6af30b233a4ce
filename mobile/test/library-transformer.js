const { transformSync } = require('esbuild');

/** A Jest transformer for libraries that need nothing of Babel's, which takes far longer over them. */
exports.process = (source, file, { config }) =>
  transformSync(source, {
    sourcefile: file,
    loader: file.endsWith('.ts') ? 'ts' : 'tsx',
    format: 'cjs',
    jsx: 'automatic',
    jsxImportSource: 'react-native-css-interop',
    define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
