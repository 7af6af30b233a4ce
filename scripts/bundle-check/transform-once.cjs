/* eslint-disable @typescript-eslint/no-require-imports -- Metro loads this file as CommonJS. */
// Metro compiles every file once for each platform, though most come out the same. It always gives a file to the
// same worker, which can therefore answer the second platform from memory.
const SCRIPT = /\.([cm]?js|jsx|tsx?)$/;
const PLATFORM_DEPENDENT = /Platform|EXPO_OS|use dom/;

const compiled = new Map();

exports.transform = (config, projectRoot, file, source, options) => {
  const compile = () =>
    require(config.appTransformerPath).transform(config, projectRoot, file, source, options);
  const text = source.toString();
  if (!SCRIPT.test(file) || PLATFORM_DEPENDENT.test(text)) return compile();

  const key = [file, options.type, text].join('\n');
  if (!compiled.has(key)) compiled.set(key, compile());
  return compiled.get(key);
};
