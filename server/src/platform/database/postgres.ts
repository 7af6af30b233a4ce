import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';
import { perStatement } from './statement-cache';

const POOL_SIZE = 20;
const TIMEOUT_MS = 10_000;

/** A database that has gone silent would otherwise be waited for until the system gives up, hours later. */
export const CONNECTION_LIMITS = {
  connectionTimeoutMillis: TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: TIMEOUT_MS,
} satisfies pg.ClientConfig;

/** Not for migrations and backups, which take as long as they take. */
export const SERVING_LIMITS = {
  query_timeout: TIMEOUT_MS,
  // A process that freezes in a transaction must not keep its rows locked against the others.
  idle_in_transaction_session_timeout: 3 * TIMEOUT_MS,
} satisfies pg.ClientConfig;

export function createPool(connectionString: string, log: Log, changes: pg.PoolConfig = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  // Instants and counts fit a double, and SQLite returns them as numbers too.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    max: POOL_SIZE,
    ...CONNECTION_LIMITS,
    ...changes,
  });

  // Without both listeners, a restart of PostgreSQL ends this process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection')),
  );
  return pool;
}

type Answer = Promise<pg.QueryResult>;

const nameOf = perStatement((_, index) => `s${index}`);

/** It is named, so that each connection parses and plans it once. */
function statementOf(text: string, values: unknown[]): pg.QueryConfig {
  return { text, values, name: values.length > 0 ? nameOf(text) : undefined };
}

/** Statements that are started together leave in one packet, since sending one is the dearest part of a short query. */
function send(client: pg.PoolClient, statement: pg.QueryConfig): Answer {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return client.query(statement);
}

/** The reads of one turn of the event loop, whoever they are for, share a connection. */
function readingTogether(pool: pg.Pool): (read: pg.QueryConfig) => Answer {
  let batch: { reads: pg.QueryConfig[]; answers: Promise<Answer[]> } | undefined;

  const sendAll = async (reads: pg.QueryConfig[]): Promise<Answer[]> => {
    await nextTurn();
    batch = undefined;
    const client = await pool.connect();
    const answers = reads.map((read) => send(client, read));
    void Promise.allSettled(answers).then(() => client.release());
    return answers;
  };

  return async (read) => {
    const reads = batch?.reads ?? [];
    const index = reads.push(read) - 1;
    batch ??= { reads, answers: sendAll(reads) };
    return (await batch.answers)[index] as Answer;
  };
}

export function postgresDialect(pool: pg.Pool): Dialect {
  const readTogether = readingTogether(pool);

  // A transaction or a write takes a connection of its own at its first statement.
  const connect = async (): Promise<PostgresPoolClient> => {
    let own: pg.PoolClient | undefined;
    let begun: Answer | undefined;
    const query = async (text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> => {
      const statement = statementOf(text, values);
      if (!own && text.startsWith('select')) return readTogether(statement);
      own ??= await pool.connect();
      const answer = send(own, statement);
      if (text !== 'begin') return (await Promise.all([answer, begun]))[0];
      // BEGIN leaves with the next statement, which fails if it did.
      (begun = answer).catch(() => undefined);
      return {};
    };
    return { query: query as never, release: () => own?.release() };
  };
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
