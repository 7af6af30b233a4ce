import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { BUILT_SERVER } from './lib/paths';

const { DATA_DIR } = process.env;

// The demo lets anyone sign in as anyone, so it never opens the real data that a shell's settings name.
Object.assign(process.env, {
  DATA_DIR: DATA_DIR ? join(DATA_DIR, 'demo') : 'data-demo',
  DATABASE_URL: '',
  DEMO_SIGN_IN: '1',
});

await import(pathToFileURL(BUILT_SERVER).href);
