import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { counted } from '@fitness/core';
import { Command } from 'commander';
import { type Copied, type Installation, copyInstallation } from '../features/backups/copy';
import { contactSecretOf, hasSecretOfBackup, secretsForBackup } from '../features/contacts/secret';
import { isInUse, sealSqliteFile } from '../platform/database/snapshot';
import { RETIRED_FILE, SQLITE_FILE } from '../platform/database/sqlite';
import { createLog } from '../platform/log';
import { findPhoto, folderStore, syncFolder } from '../platform/photos/store';
import { photoStoreOf } from '../platform/photos/open';
import { type Settings, readSettings } from '../platform/settings';
import { operate, print } from './terminal';

const SECRET_LEFT_OUT =
  'The contact secret is not in it. Print it with "contact-secret", and keep it apart from your backups.';
const SECRET_MISSING =
  "CONTACT_SECRET is not this backup's contact secret, so its phone numbers match nobody. Set it before you start the server, or each person must search their contacts again.";

const inFolder = (DATA_DIR: string): Installation => ({
  database: { DATA_DIR },
  photos: folderStore(DATA_DIR),
});
const inUse = (settings: Settings): Installation => ({ database: settings, photos: photoStoreOf(settings) });

function summaryOf({ accounts, photos, missingPhotos }: Copied): string {
  const missing = missingPhotos > 0 ? ` (${counted(missingPhotos, 'photo')} could not be found)` : '';
  return `${counted(accounts, 'account')} and ${counted(photos, 'photo')}${missing}`;
}

/** The folder gets its name only once it is whole. */
async function backUp(settings: Settings, folder: string): Promise<string[]> {
  const path = resolve(folder);
  if (existsSync(path)) throw new Error(`${path} already exists. Name a new folder.`);
  await mkdir(dirname(path), { recursive: true });
  const partial = await mkdtemp(`${path}.partial-`);
  try {
    const copied = await copyInstallation(inUse(settings), inFolder(partial), createLog(settings), (all) =>
      secretsForBackup(all, settings.CONTACT_SECRET),
    );
    sealSqliteFile(partial);
    await rename(partial, path);
    await syncFolder(dirname(path));
    const needsSecret = copied.phoneNumbers > 0 && !settings.CONTACT_SECRET;
    return [`Backed up ${summaryOf(copied)} to ${path}.`, ...(needsSecret ? [SECRET_LEFT_OUT] : [])];
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

async function restore(settings: Settings, folder: string): Promise<string[]> {
  const copied = await copyInstallation(inFolder(resolve(folder)), inUse(settings), createLog(settings));
  const lacksSecret = copied.phoneNumbers > 0 && !hasSecretOfBackup(copied.secrets, settings.CONTACT_SECRET);
  return [`Restored ${summaryOf(copied)}.`, ...(lacksSecret ? [SECRET_MISSING] : [])];
}

/** The photos stay in the data folder, unless a bucket is set. */
async function moveToPostgres(settings: Settings): Promise<string> {
  if (!settings.DATABASE_URL) throw new Error('Set DATABASE_URL to the empty PostgreSQL database.');
  const retired = join(settings.DATA_DIR, RETIRED_FILE);
  if (existsSync(retired)) throw new Error(`An earlier move left ${retired}. Move it away to make another.`);
  if (isInUse(settings.DATA_DIR))
    throw new Error('Stop the server first, or what it saves next is left behind.');
  const [{ database, photos: folder }, to] = [inFolder(settings.DATA_DIR), inUse(settings)];
  // A server on SQLite may already keep its photos in the bucket.
  const get = async (name: string): Promise<Buffer> => (await findPhoto(folder, name)) ?? to.photos.get(name);
  const photos = settings.S3_URL ? { ...folder, get } : to.photos;
  const copied = await copyInstallation({ database, photos }, to, createLog(settings));
  // Left in place it could be served or backed up by mistake, and its jobs would delete photos that are in use.
  sealSqliteFile(settings.DATA_DIR);
  await rename(join(settings.DATA_DIR, SQLITE_FILE), retired);
  await syncFolder(settings.DATA_DIR);
  return `Moved ${summaryOf(copied)}. Start the server with the same settings. The SQLite file is now ${retired}.`;
}

export const backupCommand = new Command('backup')
  .description('copy the database and the photos into a new folder')
  .argument('<folder>', 'where to put them')
  .action(async (folder: string) => print(await backUp(readSettings(process.env), folder)));

export const restoreCommand = new Command('restore')
  .description('fill an empty installation from a backup')
  .argument('<folder>', 'the backup, which is left unchanged')
  .action(async (folder: string) => print(await restore(readSettings(process.env), folder)));

export const contactSecretCommand = new Command('contact-secret')
  .description('print the secret of contact matching, which backups leave out')
  .action(() => operate(async (db) => [await contactSecretOf(db, readSettings(process.env).CONTACT_SECRET)]));

export const moveCommand = new Command('move-to-postgres')
  .description(
    'copy the SQLite database in DATA_DIR to DATABASE_URL, and its photos to S3_URL if that is set',
  )
  .action(async () => print([await moveToPostgres(readSettings(process.env))]));
