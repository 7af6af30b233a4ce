import { rm } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { BUILT_SERVER, ROOT_DIR } from './paths';

// The bundled CommonJS libraries still call `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export async function buildServer(outfile = BUILT_SERVER, entry = 'server/src/main.ts'): Promise<void> {
  const { dir, name, ext } = parse(outfile);
  await rm(join(dir, 'chunks'), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT_DIR,
    entryPoints: { [name]: entry },
    outdir: dir,
    outExtension: { '.js': ext },
    bundle: true,
    // A command then reads only the code that it needs, and starts in less than half the time.
    splitting: true,
    chunkNames: 'chunks/[name]-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: BANNER },
    // The root package lists the libraries that cannot be bundled: they load native code or serve their own files.
    external: Object.keys(manifest.dependencies),
  });
}
