import { sql } from 'kysely';
import { nextMinuteMs } from './clock';
import { BUSY_TIMEOUT_MS } from './database/sqlite';
import type { Job } from './jobs';
import type { Services } from './services';

/** SQLite's log keeps old versions of pages, with text that has since been deleted, until it is emptied. */
export async function emptyWriteAheadLog({ db, settings }: Pick<Services, 'db' | 'settings'>): Promise<void> {
  if (settings.DATABASE_URL) return;
  await db.connection().execute(async (file) => {
    // Waiting for a backup to finish reading would hold up every request. The next minute's try will do.
    await sql`pragma busy_timeout = 0`.execute(file);
    await sql`pragma wal_checkpoint(truncate)`
      .execute(file)
      .finally(() => sql`pragma busy_timeout = ${sql.lit(BUSY_TIMEOUT_MS)}`.execute(file));
  });
}

export const emptyLogJob: Job = {
  kind: 'empty-write-ahead-log',
  perpetual: true,
  prepare: emptyWriteAheadLog,
  run: async ({ nowMs }) => nextMinuteMs(nowMs),
};
