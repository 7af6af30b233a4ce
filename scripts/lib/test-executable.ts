import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from './build-server';
import { ROOT_DIR } from './paths';

/** Vitest's global setup. Started from its source, each command would compile the whole server again. */
export async function setup(): Promise<() => Promise<void>> {
  // Here it finds the libraries that are not bundled.
  const folder = join(ROOT_DIR, 'node_modules', '.cache', `test-executable-${process.pid}`);
  process.env.TEST_EXECUTABLE = join(folder, 'server.mjs');
  await buildServer(process.env.TEST_EXECUTABLE);
  return () => rm(folder, { recursive: true });
}
