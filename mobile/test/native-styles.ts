import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

let css: Buffer | undefined;

/** Compiles the app's classes as Metro does for a phone, and turns on NativeWind, which is off under Jest. */
export function applyNativeStyles() {
  css ??= execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
  const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
  const compiled = cssToReactNativeRuntime(css.toString(), {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  require('react-native-css-interop/dist/runtime/native/styles').injectData(compiled);
  require('react-native-css-interop/dist/runtime/components');
}
