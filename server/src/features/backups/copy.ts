import { mkdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { TABLE_NAMES } from '../../platform/database/migrate';
import { type DatabaseSettings, openDatabase } from '../../platform/database/open';
import { type Snapshot, withSnapshot } from '../../platform/database/snapshot';
import type { Db, Tables } from '../../platform/database/tables';
import type { Log } from '../../platform/log';
import { PHOTO_SIZES, type PhotoStore, fileNameOf, findPhoto } from '../../platform/photos/store';
import type { PhotoTable } from '../photos/files';

/** Where a server keeps everything. A backup is one too: a SQLite file and a folder of photos. */
export interface Installation {
  database: DatabaseSettings;
  photos: PhotoStore;
}

type Secrets = Tables['secrets'][];

export interface Copied {
  accounts: number;
  phoneNumbers: number;
  /** As the destination has them. */
  secrets: Secrets;
  photos: number;
  /** Check-ins whose photo was not there, as when it is removed during a backup. They are kept without it. */
  missingPhotos: number;
}

const PHOTOS_AT_ONCE = 16;

/** The tables that others refer to, in the order that they must be filled. */
const REFERRED_TO: (keyof Tables)[] = ['users', 'chats', 'groups', 'messages'];

async function refuseUnlessEmpty(db: Db): Promise<void> {
  const ids = db.selectFrom('users').select('id').unionAll(db.selectFrom('offers').select('id'));
  if (await ids.limit(1).executeTakeFirst()) {
    throw new Error('The destination already has accounts or offers. Name an empty database or data folder.');
  }
}

async function copyRows(
  snapshot: Snapshot,
  db: Db,
  secretsToCopy: (all: Secrets) => Secrets,
): Promise<Secrets> {
  const all: Secrets = [];
  for (const table of new Set([...REFERRED_TO, ...TABLE_NAMES])) {
    // A server that has only been started leaves rows of its own, such as its jobs.
    await sql`delete from ${sql.table(table)}`.execute(db);
    for await (const rows of snapshot(table)) {
      // One that is left out must never touch the destination's disk.
      if (table === 'secrets') all.push(...(rows as Secrets));
      else await db.insertInto(table).values(rows).execute();
    }
  }
  const secrets = secretsToCopy(all);
  if (secrets.length > 0) await db.insertInto('secrets').values(secrets).execute();
  return secrets;
}

async function copyPhoto(from: PhotoStore, to: PhotoStore, photoKey: string): Promise<boolean> {
  for (const name of PHOTO_SIZES.map((size) => fileNameOf(photoKey, size))) {
    const bytes = await findPhoto(from, name);
    if (!bytes) return false;
    if (to !== from) await to.put(name, bytes);
  }
  return true;
}

/** Returns how many were copied, and the keys of those that were not there. */
async function copyPhotosOf(
  db: Db,
  table: PhotoTable,
  copy: (photoKey: string) => Promise<boolean>,
): Promise<{ copied: number; missing: string[] }> {
  const rows = await db.selectFrom(table).select('photoKey').execute();
  const waiting = rows.flatMap(({ photoKey }) => photoKey ?? []);
  const [total, missing] = [waiting.length, [] as string[]];
  while (waiting.length > 0) {
    const some = waiting.splice(-PHOTOS_AT_ONCE);
    const copies = some.map(async (key) => (await copy(key)) || missing.push(key));
    // After a failure, a copy still under way would write into a folder that is being cleared away.
    await Promise.allSettled(copies);
    await Promise.all(copies);
  }
  return { copied: total - missing.length, missing };
}

async function copyPhotos(
  db: Db,
  from: PhotoStore,
  to: PhotoStore,
): Promise<Pick<Copied, 'photos' | 'missingPhotos'>> {
  const copy = (photoKey: string): Promise<boolean> => copyPhoto(from, to, photoKey);
  const { copied, missing } = await copyPhotosOf(db, 'checkIns', copy);
  // Every photo missing means the wrong folder or bucket, and the copy must not pass for a whole one.
  if (copied === 0 && missing.length > 0)
    throw new Error('None of the photos was found. Check where they are kept.');
  for (const key of missing)
    await db.updateTable('checkIns').set({ photoKey: null }).where('photoKey', '=', key).execute();
  for (const key of (await copyPhotosOf(db, 'uploads', copy)).missing) {
    await db.deleteFrom('uploads').where('photoKey', '=', key).execute();
  }
  const ofProfiles = await copyPhotosOf(db, 'profilePhotos', copy);
  for (const key of ofProfiles.missing) {
    const { userId } = await db
      .deleteFrom('profilePhotos')
      .where('photoKey', '=', key)
      .returning('userId')
      .executeTakeFirstOrThrow();
    await db.updateTable('users').set({ avatarUrl: null }).where('id', '=', userId).execute();
  }
  return { photos: copied + ofProfiles.copied, missingPhotos: missing.length };
}

/** All or nothing: a copy that fails leaves the destination's database empty, and can be run again. */
export async function copyInstallation(
  from: Installation,
  to: Installation,
  log: Log,
  secretsToCopy = (all: Secrets): Secrets => all,
): Promise<Copied> {
  const scratchDir = to.database.DATA_DIR;
  await mkdir(scratchDir, { recursive: true, mode: 0o700 });
  return withSnapshot(from.database, { scratchDir, log }, async (snapshot) => {
    const destination = await openDatabase(to.database, log);
    const fill = async (db: Db): Promise<Copied> => {
      await refuseUnlessEmpty(db);
      const secrets = await copyRows(snapshot, db, secretsToCopy);
      const counts = await db
        .selectFrom('users')
        .select((row) => [
          row.fn.countAll<number>().as('accounts'),
          row.fn.count<number>('phoneHash').as('phoneNumbers'),
        ])
        .executeTakeFirstOrThrow();
      return { ...counts, secrets, ...(await copyPhotos(db, from.photos, to.photos)) };
    };
    return destination
      .transaction()
      .execute(fill)
      .finally(() => destination.destroy());
  });
}
