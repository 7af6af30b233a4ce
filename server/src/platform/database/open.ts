import { Kysely } from 'kysely';
import type { PoolConfig } from 'pg';
import { type Log, reasonOf } from '../log';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { SERVING_LIMITS, createPool, postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

export function connectDatabase(
  { DATABASE_URL, DATA_DIR }: DatabaseSettings,
  log: Log,
  limits?: PoolConfig,
): Db {
  const dialect = DATABASE_URL
    ? postgresDialect(createPool(DATABASE_URL, log, limits))
    : sqliteDialect(DATA_DIR);
  return new Kysely<Tables>({ dialect });
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: DatabaseSettings, log: Log): Promise<Db> {
  const db = connectDatabase(settings, log);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    const place = settings.DATABASE_URL ? 'at DATABASE_URL' : `in ${settings.DATA_DIR}`;
    throw new Error(`Could not open the database ${place}: ${reasonOf(error)}`, { cause: error });
  }
  return db;
}

/** The same, but after the migrations a statement that PostgreSQL does not answer in time fails. */
export async function openDatabaseToServe(settings: DatabaseSettings, log: Log): Promise<Db> {
  const db = await openDatabase(settings, log);
  if (!settings.DATABASE_URL) return db;
  await db.destroy();
  return connectDatabase(settings, log, SERVING_LIMITS);
}
