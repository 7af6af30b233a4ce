import { existsSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@fitness/core';
import { sql } from 'kysely';
import { isUpToDate } from '../../platform/database/migrate';
import { SQLITE_FILE } from '../../platform/database/sqlite';
import type { Db } from '../../platform/database/tables';
import { openScratchFile } from '../../platform/http/uploads';
import { photoStoreOf } from '../../platform/photos/open';
import { tryStore } from '../../platform/photos/store';
import type { Settings } from '../../platform/settings';
import { Fault, failWith } from './fault';

const START_FIRST = 'Start the server, and run this command with the same settings.';
const folderRemedy = (folder: string): string =>
  `Let the server's user write to ${folder}, and make room on its disk.`;

/** Root would pass every test, and could leave a folder of photos that the server cannot write to. */
export function requireServersUser({ DATA_DIR }: Settings): void {
  if (process.getuid?.() === 0 && statSync(DATA_DIR, { throwIfNoEntry: false })?.uid)
    throw new Error(`Run this as the server's user, who owns ${DATA_DIR}, and not as root.`);
}

export async function checkDatabase({ DATABASE_URL, DATA_DIR }: Settings, db: Db): Promise<string> {
  if (!DATABASE_URL && !existsSync(join(DATA_DIR, SQLITE_FILE)))
    throw new Fault(`This user finds no database in ${DATA_DIR}.`, START_FIRST);
  const remedy = DATABASE_URL
    ? 'Check that PostgreSQL is running, and the host, user, password and database in DATABASE_URL.'
    : folderRemedy(DATA_DIR);
  await sql`select 1`.execute(db).catch(failWith(remedy));
  if (!(await isUpToDate(db).catch(failWith(START_FIRST))))
    throw new Fault('Its tables are those of another release.', 'Restart the server on this release.');
  return DATABASE_URL ? 'PostgreSQL' : `SQLite in ${DATA_DIR}`;
}

export async function checkPhotos(settings: Settings): Promise<string> {
  const { S3_URL, DATA_DIR } = settings;
  if (!S3_URL && !existsSync(DATA_DIR)) throw new Fault(`There is no folder ${DATA_DIR}.`, START_FIRST);
  const folder = join(DATA_DIR, 'photos');
  const remedy = S3_URL
    ? 'Check that the store is running, that the bucket in S3_URL exists, and its two keys and S3_REGION.'
    : folderRemedy(folder);
  await tryStore(photoStoreOf(settings)).catch(failWith(remedy));
  return `wrote, read and removed a file ${S3_URL ? 'at S3_URL' : `in ${folder}`}`;
}

export async function checkTemporaryFolder(): Promise<string> {
  await openScratchFile()
    .then((file) => file.writeFile(Buffer.alloc(LIMITS.photoBytes)).finally(() => file.close()))
    .catch(failWith(`${folderRemedy(tmpdir())} Or name another folder in TMPDIR.`));
  return `the largest upload fits in ${tmpdir()}`;
}
