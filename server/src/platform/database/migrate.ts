import { PostgresAdapter, sql } from 'kysely';
import { checkInTables } from './migrations/001-check-ins';
import { partnerTables } from './migrations/002-partners';
import { groupTables } from './migrations/003-groups';
import { progressAndSafetyTables } from './migrations/004-progress-and-safety';
import type { Db } from './tables';

/** SQL that both databases accept, in order. A released migration is never edited or removed. */
const MIGRATIONS: Record<string, string> = {
  '001-check-ins': checkInTables,
  '002-partners': partnerTables,
  '003-groups': groupTables,
  '004-progress-and-safety': progressAndSafetyTables,
};

const MIGRATION_LOCK_ID = 20_270_104;

// Kysely's migrator takes no lock and no transaction on SQLite, and two processes may start at once.
export async function migrate(db: Db): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (tx.getExecutor().adapter instanceof PostgresAdapter) {
      await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK_ID)})`.execute(tx);
    }
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();

    const applied = (await tx.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    if (applied.some((name) => !(name in MIGRATIONS))) {
      throw new Error(
        'This database was written by a newer release. Upgrade the server, or restore a backup.',
      );
    }
    for (const [name, script] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      for (const statement of script.split(';').filter((text) => text.trim())) {
        await sql.raw(statement).execute(tx);
      }
      await tx.insertInto('migrations').values({ name }).execute();
    }
  });
}
