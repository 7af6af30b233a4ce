import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { program } from 'commander';
import { serve } from './cli/serve';
import { type Settings, readSettings } from './platform/settings';

// The build puts the web app beside the bundled server.
const BUILT_WEB_DIR = join(import.meta.dirname, 'web');

function settings(): Settings {
  return readSettings({ WEB_DIR: existsSync(BUILT_WEB_DIR) ? BUILT_WEB_DIR : undefined, ...process.env });
}

program
  .name('fitness-accountability')
  .description('Serves the API and the web app. Settings come from the environment.')
  .action(() => serve(settings()));

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
});
