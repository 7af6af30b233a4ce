import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Tables } from '../platform/database/tables';
import type { TestServer } from './server';

/** Every row of every table that the database itself lists, so that none can be forgotten. */
export async function readEveryTable({ services: { db } }: TestServer): Promise<Record<string, object[]>> {
  const contents: Record<string, object[]> = {};
  for (const { name } of await db.introspection.getTables())
    contents[name] = await db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute();
  return contents;
}

/** The names of the files in the photo store, sorted. */
export async function listPhotoFiles({ services: { settings } }: TestServer): Promise<string[]> {
  const entries = await readdir(join(settings.DATA_DIR, 'photos'), { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? [entry.name] : [])).sort();
}
