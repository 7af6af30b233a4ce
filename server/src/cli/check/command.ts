import { emailField } from '@fitness/core';
import { Command } from 'commander';
import { readSettings } from '../../platform/settings';
import { parsedBy } from '../terminal';

export const checkCommand = new Command('check')
  .description("test the running server's storage, public address and mail")
  .argument('[address]', 'the e-mail address that gets a test mail', parsedBy(emailField))
  .action(async (mailTo?: string) => {
    // Loaded late, so that the other commands start without the socket client and the mailer.
    const { checkEverything } = await import('./report');
    await checkEverything(readSettings(process.env), mailTo);
  });
