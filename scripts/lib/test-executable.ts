import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from './build-server';
import { ROOT_DIR } from './paths';

/** Vitest's global setup. Started from its source, each command would compile the whole server again. */
export async function setup(): Promise<() => Promise<void>> {
  // Here it finds the libraries that are not bundled.
  const path = join(ROOT_DIR, 'node_modules', '.cache', `fitness-accountability-${process.pid}.mjs`);
  await buildServer(path);
  process.env.TEST_EXECUTABLE = path;
  return () => rm(path);
}
