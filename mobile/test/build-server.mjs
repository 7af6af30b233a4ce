import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { tsImport } from 'tsx/esm/api';

/** Jest's global setup. Started from its source, each file's server would take seconds to load. */
export default async function buildTestServer() {
  const { buildServer } = await tsImport('../../scripts/lib/build-server.ts', import.meta.url);
  // As deep as its source, so that it finds the samples, and beside the libraries that are not bundled.
  const folder = join(import.meta.dirname, `../../node_modules/.cache/test-server-${process.pid}`);
  process.env.TEST_SERVER_SCRIPT = join(folder, 'server.mjs');
  await buildServer(process.env.TEST_SERVER_SCRIPT, 'server/src/testing/child-process.ts');
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
}
