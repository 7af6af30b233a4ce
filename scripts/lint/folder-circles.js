import { readFileSync, readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import typescript from 'typescript';
import { importRule, importedPath } from './imports.js';

const SOURCE = /(?<!\.test|\.d)\.tsx?$/;
const EXTENSION = /(\.web)?\.tsx?$/;
// An editor keeps ESLint running while the files change.
const GRAPH_LIFE_MS = 30_000;

/** The two siblings, folders or files, that an import passes between. */
function siblingsOf(file, imported) {
  const [from, to] = [file.replace(EXTENSION, '').split('/'), `${imported}/index`.split('/')];
  const depth = from.findIndex((name, at) => name !== to[at]) + 1;
  return [from.slice(0, depth).join('/'), to.slice(0, depth).join('/')];
}

function readGraph(cwd, roots) {
  const graph = new Map();
  const files = roots.flatMap((root) =>
    readdirSync(join(cwd, root), { recursive: true }).map((name) => `${root}/${name.replaceAll(sep, '/')}`),
  );
  for (const file of files.filter((name) => SOURCE.test(name))) {
    const { importedFiles } = typescript.preProcessFile(readFileSync(join(cwd, file), 'utf8'));
    for (const imported of importedFiles.flatMap(({ fileName }) => importedPath(file, fileName) ?? [])) {
      const [from, to] = siblingsOf(file, imported);
      graph.set(from, (graph.get(from) ?? new Set()).add(to));
    }
  }
  return graph;
}

function shortestWay(graph, start, goal) {
  const ways = new Map([[start, [start]]]);
  for (const [at, way] of ways) {
    for (const next of graph.get(at) ?? []) if (!ways.has(next)) ways.set(next, [...way, next]);
  }
  return ways.get(goal);
}

let cached = { untilMs: 0 };

/** Its options are the folders of source to read. Siblings in them may not import each other in a circle. */
export const folderCircles = importRule((file, imported, { cwd, options }) => {
  if (Date.now() > cached.untilMs) {
    cached = { graph: readGraph(cwd, options), untilMs: Date.now() + GRAPH_LIFE_MS };
  }
  const [from, to] = siblingsOf(file, imported);
  const wayBack = from !== to && shortestWay(cached.graph, to, from);
  if (wayBack) return `A circle of imports: ${[from, ...wayBack].join(' → ')}. Move what they share down.`;
});
