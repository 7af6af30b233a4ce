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
type Statement = (client: pg.PoolClient) => Answer;

const nameOf = perStatement((_, index) => `s${index}`);

/** It is named, so that each connection parses and plans it once. */
function statementOf(text: string, values: unknown[]): Statement {
  return (client) =>
    new Promise((resolve, reject) => {
      // Given a config object instead, `pg` would copy it, slowly.
      const query = new pg.Query(text, values, (error, result) => (error ? reject(error) : resolve(result)));
      client.query(Object.assign(query, { name: values.length > 0 ? nameOf(text) : undefined }));
    });
}

/** Statements that are started together leave in one packet, since sending costs more than answering. */
function send(client: pg.PoolClient, statement: Statement): Answer {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return statement(client);
}

/** The reads of one turn of the event loop, whoever they are for, share a connection. */
function readingTogether(pool: pg.Pool): (read: Statement) => Answer {
  let batch: { reads: Statement[]; answers: Promise<Answer[]> } | undefined;

  const sendAll = async (reads: Statement[]): Promise<Answer[]> => {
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
    const query = async (text: string, values: unknown[]): Promise<Partial<pg.QueryResult>> => {
      const statement = statementOf(text, values);
      if (!own && text.startsWith('select')) return readTogether(statement);
      const answer = send((own ??= await pool.connect()), statement);
      if (text !== 'begin') return answer;
      // BEGIN leaves with the next statement. It fails only with its connection, and then so does that one.
      answer.catch(() => undefined);
      return {};
    };
    return { query: query as never, release: () => own?.release() };
  };
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
