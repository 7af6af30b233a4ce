import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type { Db } from './tables';

/** By transaction. Kysely would hold each statement back until the one before it is answered. */
const pipelines = new WeakMap<Db, { connection: DatabaseConnection; sent: number }>();

/** How `prepared` runs a query. From a transaction's first `lockThenRead` on, it is sent before this returns. */
export function execute<Row>(db: Db, query: CompiledQuery<Row>): Promise<QueryResult<Row>> {
  const pipeline = pipelines.get(db);
  if (!pipeline) return db.executeQuery(query);
  pipeline.sent += 1;
  return pipeline.connection.executeQuery(query);
}

/**
 * The same as `[await lock(), await read()]`, in one round trip, for the busiest commands: `read` sees all that
 * was committed while `lock` waited. `lock` must be a single prepared query, started before any `await`.
 */
export async function lockThenRead<Locked, Read>(
  { db }: { db: Db },
  lock: () => Promise<Locked>,
  read: () => Promise<Read>,
): Promise<[Locked, Read]> {
  if (!db.isTransaction) throw new Error('A lock needs a transaction.');
  const pipeline = { connection: await db.getExecutor().provideConnection(async (own) => own), sent: 0 };
  pipelines.set(db, pipeline);

  const locking = lock();
  if (pipeline.sent === 0) {
    await locking;
    throw new Error('The lock was not sent at once, so the read could overtake it. Await them in turn.');
  }
  // A connection runs its statements in the order that they were sent.
  return Promise.all([locking, read()]);
}
