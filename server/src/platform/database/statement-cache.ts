const MAX_STATEMENTS = 1000;

/** Makes one value for each SQL text. Lists of varying length make endless texts, so it stops when full. */
export function perStatement<Value>(
  make: (sql: string, index: number) => Value,
): (sql: string) => Value | undefined {
  const values = new Map<string, Value>();
  return (sql) => {
    if (!values.has(sql) && values.size < MAX_STATEMENTS) values.set(sql, make(sql, values.size));
    return values.get(sql);
  };
}
