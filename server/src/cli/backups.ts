import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { counted } from '@fitness/core';
import { Command } from 'commander';
import { type Copied, type Installation, copyInstallation } from '../features/backups/copy';
import { isInUse, sealSqliteFile } from '../platform/database/snapshot';
import { createLog } from '../platform/log';
import { findPhoto, folderStore, syncFolder } from '../platform/photos/store';
import { photoStoreOf } from '../platform/photos/open';
import { type Settings, readSettings } from '../platform/settings';
import { print } from './terminal';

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
async function backUp(settings: Settings, folder: string): Promise<string> {
  const path = resolve(folder);
  if (existsSync(path)) throw new Error(`${path} already exists. Name a new folder.`);
  await mkdir(dirname(path), { recursive: true });
  const partial = await mkdtemp(`${path}.partial-`);
  try {
    const copied = await copyInstallation(inUse(settings), inFolder(partial), createLog(settings));
    sealSqliteFile(partial);
    await rename(partial, path);
    await syncFolder(dirname(path));
    return `Backed up ${summaryOf(copied)} to ${path}.`;
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

async function restore(settings: Settings, folder: string): Promise<string> {
  const copied = await copyInstallation(inFolder(resolve(folder)), inUse(settings), createLog(settings));
  return `Restored ${summaryOf(copied)}.`;
}

/** The photos stay in the data folder, unless a bucket is set. */
async function moveToPostgres(settings: Settings): Promise<string> {
  if (!settings.DATABASE_URL) throw new Error('Set DATABASE_URL to the empty PostgreSQL database.');
  if (isInUse(settings.DATA_DIR))
    throw new Error('Stop the server first, or what it saves next is left behind.');
  const [{ database, photos: folder }, to] = [inFolder(settings.DATA_DIR), inUse(settings)];
  // A server on SQLite may already keep its photos in the bucket.
  const get = async (name: string): Promise<Buffer> => (await findPhoto(folder, name)) ?? to.photos.get(name);
  const photos = settings.S3_URL ? { ...folder, get } : to.photos;
  const copied = await copyInstallation({ database, photos }, to, createLog(settings));
  return `Moved ${summaryOf(copied)}. Start the server with the same settings. The SQLite file is unchanged.`;
}

export const backupCommand = new Command('backup')
  .description('copy the database and the photos into a new folder')
  .argument('<folder>', 'where to put them')
  .action(async (folder: string) => print([await backUp(readSettings(process.env), folder)]));

export const restoreCommand = new Command('restore')
  .description('fill an empty installation from a backup')
  .argument('<folder>', 'the backup, which is left unchanged')
  .action(async (folder: string) => print([await restore(readSettings(process.env), folder)]));

export const moveCommand = new Command('move-to-postgres')
  .description(
    'copy the SQLite database in DATA_DIR to DATABASE_URL, and its photos to S3_URL if that is set',
  )
  .action(async () => print([await moveToPostgres(readSettings(process.env))]));
