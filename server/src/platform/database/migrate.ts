import { PostgresAdapter, sql } from 'kysely';
import { checkInTables } from './migrations/001-check-ins';
import { partnerTables } from './migrations/002-partners';
import { groupTables } from './migrations/003-groups';
import { progressAndSafetyTables } from './migrations/004-progress-and-safety';
import { signInTables } from './migrations/005-sign-in';
import { outageAndSafetyTables } from './migrations/006-outages-and-safety';
import { nudgeAndMailTables } from './migrations/007-nudges-and-mail';
import { proofTables } from './migrations/008-proof';
import { absenceAndDepartureTables } from './migrations/009-absences-and-departures';
import { profilePhotoTables } from './migrations/010-profile-photos';
import { userChangeColumn } from './migrations/011-user-changes';
import { plainNames } from './migrations/012-plain-names';
import type { Db, Tables } from './tables';

/** SQL that both databases accept, in order. A released migration is never edited or removed. */
const MIGRATIONS: Record<string, string> = {
  '001-check-ins': checkInTables,
  '002-partners': partnerTables,
  '003-groups': groupTables,
  '004-progress-and-safety': progressAndSafetyTables,
  '005-sign-in': signInTables,
  '006-outages-and-safety': outageAndSafetyTables,
  '007-nudges-and-mail': nudgeAndMailTables,
  '008-proof': proofTables,
  '009-absences-and-departures': absenceAndDepartureTables,
  '010-profile-photos': profilePhotoTables,
  '011-user-changes': userChangeColumn,
  '012-plain-names': plainNames,
};

const createdTables = Object.values(MIGRATIONS).flatMap((script) =>
  [...script.matchAll(/create table "(\w+)"/g)].map(([, name]) => name as keyof Tables),
);
export const TABLE_NAMES = [...new Set(createdTables)];

const MIGRATION_LOCK_ID = 20_270_104;

// Socket.IO's adapter passes an event through this when it is too large for a notification.
const EVENT_ATTACHMENTS = sql`create unlogged table if not exists "socket_io_attachments" (
  "id" bigserial unique, "created_at" timestamptz default now(), "payload" bytea
)`;

async function readApplied(db: Db): Promise<string[]> {
  return (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(({ name }) => name);
}

export async function isUpToDate(db: Db): Promise<boolean> {
  return (await readApplied(db)).join() === Object.keys(MIGRATIONS).join();
}

// Kysely's migrator takes no lock and no transaction on SQLite, and two processes may start at once.
export async function migrate(db: Db): Promise<void> {
  await db.transaction().execute(async (tx) => {
    if (tx.getExecutor().adapter instanceof PostgresAdapter) {
      await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK_ID)})`.execute(tx);
      await EVENT_ATTACHMENTS.execute(tx);
    }
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();

    const applied = await readApplied(tx);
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
