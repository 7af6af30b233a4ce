import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { readSettings } from '../platform/settings';
import { createStorage } from './storage';

/** Vitest's global setup. Migrates one PostgreSQL database, which each test server then starts from a copy of. */
export async function setup(): Promise<() => Promise<void>> {
  const { environment, remove } = await createStorage();
  const settings = readSettings({ ...environment });
  await (await openDatabase(settings, createLog(settings))).destroy();
  process.env.TEST_TEMPLATE_DATABASE = new URL(String(settings.DATABASE_URL)).pathname.slice(1);
  return remove;
}
