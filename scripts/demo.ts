import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEMO_EMAIL } from '@fitness/core';
import { findZoneName } from '../server/src/platform/zones';
import { findFreshDemo, makeDemo } from './demo/folder';
import { BUILT_SERVER } from './lib/paths';
import { say } from './lib/run';

// The demo lets anyone sign in as anyone, so it never opens the real data that a shell's settings name.
const root = process.env.DATA_DIR ? join(process.env.DATA_DIR, 'demo') : 'data-demo';
delete process.env.TEST_DATABASE_URL;

let folder = await findFreshDemo(root, Date.now());
if (!folder) {
  say('Making a demo crew with three months of history. This takes a few seconds.');
  const homeZone = findZoneName(Intl.DateTimeFormat().resolvedOptions().timeZone ?? '') ?? 'UTC';
  folder = await makeDemo(root, Date.now(), homeZone);
}
say(`The demo's data is in ${folder}. Sign in as ${DEMO_EMAIL} to meet the crew.`);

Object.assign(process.env, { DATA_DIR: folder, DATABASE_URL: '', DEMO_SIGN_IN: '1' });
await import(pathToFileURL(BUILT_SERVER).href);
