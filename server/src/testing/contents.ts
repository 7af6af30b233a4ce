import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { TABLE_NAMES } from '../platform/database/migrate';
import { bucketClient } from '../platform/photos/bucket-store';
import type { TestServer } from './server';

/** Every row of every table that the migrations create, so that none can be forgotten. */
export async function readEveryTable({ services: { db } }: TestServer): Promise<Record<string, object[]>> {
  const contents: Record<string, object[]> = {};
  for (const name of TABLE_NAMES) contents[name] = await db.selectFrom(name).selectAll().execute();
  return contents;
}

/** The names of the files in the photo store, sorted. */
export async function listPhotoFiles({ services: { settings } }: TestServer): Promise<string[]> {
  if (settings.S3_URL) {
    const [bucket, folder] = settings.S3_URL.split(/\/(?=[^/]+$)/);
    const listing = await bucketClient(settings).fetch(`${bucket}?list-type=2&prefix=${folder}/`);
    return ((await listing.text()).match(/[^/]+(?=<\/Key>)/g) ?? []).sort();
  }
  const entries = await readdir(settings.DATA_DIR, { recursive: true, withFileTypes: true });
  const photosDir = join(settings.DATA_DIR, 'photos');
  return entries
    .flatMap((entry) => (entry.isFile() && entry.parentPath.startsWith(photosDir) ? entry.name : []))
    .sort();
}
