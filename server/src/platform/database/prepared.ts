import type { CompiledQuery, DatabaseConnection } from 'kysely';
import type { Db } from './tables';

/** Stands in for an argument while its query is built. */
class Slot {
  constructor(readonly path: readonly string[]) {}

  valueIn(args: unknown): unknown {
    let value = args;
    for (const key of this.path) value = (value as Record<string, unknown>)[key];
    return value;
  }
}

function slotsFor(value: unknown, path: readonly string[] = []): unknown {
  if (typeof value !== 'object' || value === null) return new Slot(path);
  const slots = Object.entries(value).map(([key, part]) => [key, slotsFor(part, [...path, key])] as const);
  return Array.isArray(value) ? slots.map(([, slot]) => slot) : Object.fromEntries(slots);
}

const connections = new WeakMap<Db, Promise<DatabaseConnection>>();

/** Kysely would hold each statement of a transaction back until the one before it is answered. */
function connectionOf(transaction: Db): Promise<DatabaseConnection> {
  const connection =
    connections.get(transaction) ?? transaction.getExecutor().provideConnection(async (own) => own);
  connections.set(transaction, connection);
  return connection;
}

/**
 * For the busiest queries, which cost more to build than to run. `build` runs once, or once for each length if
 * the argument is a list. It gets stand-ins, which it must hand to Kysely unread, and every call must pass the
 * same fields. Within a transaction, those that are started together share one round trip, and run in order.
 */
export function prepared<Args, Row>(
  build: (db: Db, args: Args) => { compile(db: Db): CompiledQuery<Row> },
): (db: Db, args: Args) => Promise<Row[]> {
  const queries = new Map<string, CompiledQuery<Row>>();
  return async (db, args) => {
    const shape = `${db.getExecutor().adapter.constructor.name} ${Array.isArray(args) ? args.length : ''}`;
    const query = queries.get(shape) ?? build(db, slotsFor(args) as Args).compile(db);
    queries.set(shape, query);
    const parameters = query.parameters.map((each) => (each instanceof Slot ? each.valueIn(args) : each));
    const runner = db.isTransaction ? await connectionOf(db) : db;
    return (await runner.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export function firstOrThrow<Row>([row]: Row[], missing: () => Error): Row {
  if (!row) throw missing();
  return row;
}
