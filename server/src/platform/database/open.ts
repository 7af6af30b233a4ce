import { Kysely } from 'kysely';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { createPool, postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

export function connectDatabase({ DATABASE_URL, DATA_DIR }: DatabaseSettings, log: Log): Db {
  const dialect = DATABASE_URL ? postgresDialect(createPool(DATABASE_URL, log)) : sqliteDialect(DATA_DIR);
  return new Kysely<Tables>({ dialect });
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: DatabaseSettings, log: Log): Promise<Db> {
  const db = connectDatabase(settings, log);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
