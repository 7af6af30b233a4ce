import { importRule } from './imports.js';

/** The deepest of the folders that holds the path. */
const layerOf = (path, layers) =>
  layers.filter((folder) => `${path}/`.startsWith(`${folder}/`)).sort((a, b) => b.length - a.length)[0];

/** Its options are folders, highest first. None may import one above it. */
export const layers = importRule((file, imported, { options }) => {
  const [from, to] = [layerOf(file, options), layerOf(imported, options)];
  if (from && to && options.indexOf(to) < options.indexOf(from)) {
    return `${from} may not import ${to}, which is a layer above it.`;
  }
});
