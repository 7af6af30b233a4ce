import { Kysely } from 'kysely';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { createPool, postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Db> {
  const dialect = DATABASE_URL ? postgresDialect(createPool(DATABASE_URL, log)) : sqliteDialect(DATA_DIR);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
