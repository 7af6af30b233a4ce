import type { Db } from './database/tables';
import { randomToken } from './hashing';

const SECRET_BYTES = 32;

/** Made on first use. It is in the database so that every process has it. */
export async function secretNamed(db: Db, name: string): Promise<string> {
  const { value } =
    (await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirst()) ??
    (await db
      .insertInto('secrets')
      .values({ name, value: randomToken(SECRET_BYTES) })
      .onConflict((row) => row.column('name').doUpdateSet({ name }))
      .returning('value')
      .executeTakeFirstOrThrow());
  return value;
}
