import { join } from 'node:path';
import { openDatabase } from '../platform/database/open';
import { SQLITE_FILE } from '../platform/database/sqlite';
import { createLog } from '../platform/log';
import { readSettings } from '../platform/settings';
import { createStorage } from './storage';

/** Vitest's global setup. Migrates one database of each kind, which each test server then starts from a copy of. */
export async function setup(): Promise<() => Promise<void>> {
  const { environment, remove } = await createStorage();
  const settings = readSettings({ ...environment });
  for (const DATABASE_URL of new Set([undefined, settings.DATABASE_URL]))
    await (await openDatabase({ ...settings, DATABASE_URL }, createLog(settings))).destroy();
  process.env.TEST_TEMPLATE_FILE = join(settings.DATA_DIR, SQLITE_FILE);
  if (settings.DATABASE_URL)
    process.env.TEST_TEMPLATE_DATABASE = new URL(settings.DATABASE_URL).pathname.slice(1);
  return remove;
}
