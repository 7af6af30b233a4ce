import { isDeepStrictEqual } from 'node:util';
import { type CompiledQuery, type Expression, sql } from 'kysely';
import { execute } from './lock-then-read';
import type { Db } from './tables';

type Value = string | number | null;

/** What a prepared query is built from: its arguments, with an SQL placeholder in place of each value. */
export type Param<Args> = [Args] extends [Value]
  ? Expression<Args>
  : { [Key in keyof Args]: Param<Args[Key]> };

type Field = Expression<Value> | Expression<Value>[];
type AnyParam = Field | Record<string, Field> | Record<string, Field>[];

type ArgsOf<Params> =
  Params extends Expression<infer Arg> ? Arg : { [Key in keyof Params]: ArgsOf<Params[Key]> };

class Placeholder {
  constructor(readonly index: number) {}
}

/**
 * Collects the values, and returns the shape of the arguments: their fields, their lengths, and which values are
 * null or empty, since the types cannot stop a query from branching on that.
 */
function flatten(args: unknown, values: unknown[]): string {
  if (typeof args !== 'object' || args === null) {
    values.push(args);
    return args ? '?' : String(args);
  }
  let shape = '';
  for (const [key, part] of Object.entries(args)) shape += `${key}(${flatten(part, values)})`;
  return shape;
}

/** Numbered in the order of `flatten`. */
function placeholdersFor(args: unknown, counter = { next: 0 }): unknown {
  if (typeof args !== 'object' || args === null) return sql.val(new Placeholder(counter.next++));
  if (Array.isArray(args)) return args.map((part) => placeholdersFor(part, counter));
  return Object.fromEntries(Object.entries(args).map(([key, part]) => [key, placeholdersFor(part, counter)]));
}

function bind<Row>(query: CompiledQuery<Row>, values: unknown[]): CompiledQuery<Row> {
  const parameters = query.parameters.map((each) =>
    each instanceof Placeholder ? values[each.index] : each,
  );
  return { ...query, parameters };
}

/**
 * For the busiest queries, which cost more to build than to run. `build` gets placeholders, which it can only hand
 * to Kysely. The first call of each shape also builds the query from its real values, and throws if the two differ.
 */
export function prepared<Params extends AnyParam, Row>(
  build: (db: Db, params: Params) => { compile(db: Db): CompiledQuery<Row> },
): (db: Db, args: ArgsOf<Params>) => Promise<Row[]> {
  const queries = new Map<string, CompiledQuery<Row>>();

  const compile = (db: Db, args: unknown, values: unknown[]): CompiledQuery<Row> => {
    const query = build(db, placeholdersFor(args) as Params).compile(db);
    const plain = build(db, args as Params).compile(db);
    if (query.sql !== plain.sql || !isDeepStrictEqual(bind(query, values).parameters, plain.parameters))
      throw new Error(`A prepared query may only hand its arguments to Kysely, not read them: ${query.sql}`);
    return query;
  };

  return async (db, args) => {
    const values: unknown[] = [];
    const shape = db.getExecutor().adapter.constructor.name + flatten(args, values);
    let query = queries.get(shape);
    if (!query) queries.set(shape, (query = compile(db, args, values)));
    return (await execute(db, bind(query, values))).rows;
  };
}

export function firstOrThrow<Row>([row]: Row[], missing: () => Error): Row {
  if (!row) throw missing();
  return row;
}
