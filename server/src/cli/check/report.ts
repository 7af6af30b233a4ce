import { connectDatabase } from '../../platform/database/open';
import { createLog, reasonOf } from '../../platform/log';
import type { Settings } from '../../platform/settings';
import { print } from '../terminal';
import { checkAddress, checkSockets } from './address';
import { Fault } from './fault';
import { checkMail } from './mail';
import { checkDatabase, checkPhotos, checkTemporaryFolder, requireServersUser } from './storage';

function printRow(result: string, part: string, text: string): void {
  print([result.padEnd(9) + part.padEnd(18) + text]);
}

/** Resolves with whether it passed. */
async function report(part: string, check: Promise<string>): Promise<boolean> {
  try {
    printRow('ok', part, await check);
    return true;
  } catch (error) {
    printRow('FAILED', part, reasonOf(error));
    if (error instanceof Fault) printRow('', '', error.remedy);
    process.exitCode = 1;
    return false;
  }
}

function skip(part: string, needed: string): false {
  printRow('skipped', part, `needs the ${needed}`);
  return false;
}

/** It neither creates nor migrates a database, so it is safe to run with the wrong settings or release. */
export async function checkEverything(settings: Settings, mailTo?: string): Promise<void> {
  requireServersUser(settings);
  const db = connectDatabase(settings, createLog(settings));
  const hasDatabase = await report('Database', checkDatabase(settings, db));
  await report('Photo store', checkPhotos(settings));
  await report('Temporary folder', checkTemporaryFolder());
  const isReached = hasDatabase
    ? await report('Public address', checkAddress(settings, db))
    : skip('Public address', 'database');
  if (isReached) await report('Live events', checkSockets(settings));
  else skip('Live events', 'public address');
  await report('Mail', checkMail(settings, mailTo));
  await db.destroy();
}
