import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { program } from 'commander';
import { accountsCommand } from './cli/accounts';
import { backupCommand, contactSecretCommand, moveCommand, restoreCommand } from './cli/backups';
import { challengeCommand } from './cli/challenge';
import { checkCommand } from './cli/check/command';
import { offersCommand } from './cli/offers';
import { ticketsCommand } from './cli/tickets';
import { reasonOf } from './platform/log';
import { type Settings, readSettings } from './platform/settings';

// The build puts the web app beside the bundled server.
const BUILT_WEB_DIR = join(import.meta.dirname, 'web');

function settings(): Settings {
  return readSettings({ WEB_DIR: existsSync(BUILT_WEB_DIR) ? BUILT_WEB_DIR : undefined, ...process.env });
}

program
  .name('fitness-accountability')
  .description(
    'Settings come from the environment. All commands but restore and move-to-postgres work while the server runs.',
  )
  .addCommand(checkCommand)
  .addCommand(accountsCommand)
  .addCommand(offersCommand)
  .addCommand(ticketsCommand)
  .addCommand(challengeCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(contactSecretCommand)
  .addCommand(moveCommand)
  .command('serve')
  .description('serve the API and the web app (the default)')
  // Loaded late, so that the other commands start without the whole server.
  .action(async () => {
    const { serve } = await import('./cli/serve');
    await serve(settings());
  });

// Commander's own default command would swallow a mistyped one, and suggest nothing.
const typed = process.argv.slice(2);
program.parseAsync(typed.length > 0 ? typed : ['serve'], { from: 'user' }).catch((error: unknown) => {
  process.stderr.write(`${reasonOf(error)}\n`);
  process.exitCode = 1;
});
