import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { perStatement } from './statement-cache';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;

export function createPool(connectionString: string, log: Log): pg.Pool {
  const types = new pg.TypeOverrides();
  // Instants and counts fit a double, and SQLite returns them as numbers too.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });

  // Without both listeners, a restart of PostgreSQL ends this process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  return pool;
}

/** Statements are named, so that each connection parses and plans them once. */
export function postgresDialect(pool: pg.Pool): Dialect {
  const nameOf = perStatement((_, index) => `s${index}`);
  const preparing = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  const connect = async (): Promise<PostgresPoolClient> => {
    const client = await pool.connect();
    const wrapper = preparing.get(client) ?? {
      query: ((text: string, values: unknown[]) =>
        client.query({ name: values.length > 0 ? nameOf(text) : undefined, text, values })) as never,
      release: () => client.release(),
    };
    preparing.set(client, wrapper);
    return wrapper;
  };
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
