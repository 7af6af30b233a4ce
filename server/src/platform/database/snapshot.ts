import { statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Log } from '../log';
import { isUpToDate } from './migrate';
import { type DatabaseSettings, connectDatabase, openDatabase } from './open';
import { SQLITE_FILE } from './sqlite';
import type { Db } from './tables';

// With the widest table, this keeps an insert under both databases' limits on parameters.
const ROWS_AT_ONCE = 1000;

type Row = Record<string, unknown>;

/** A database as it stood at one instant. */
export type Snapshot = (table: string) => AsyncIterable<Row[]>;

function sqliteFileIn(dataDir: string): string {
  const path = join(dataDir, SQLITE_FILE);
  // Unlike `existsSync`, this tells a folder that may not be read from one without the file.
  if (!statSync(path, { throwIfNoEntry: false }))
    throw new Error(`There is no ${SQLITE_FILE} in ${dataDir}.`);
  return path;
}

async function* fetchFromPostgres(tx: Db, table: string): AsyncIterable<Row[]> {
  await sql`declare "copied" cursor for select * from ${sql.table(table)}`.execute(tx);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from "copied"`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close "copied"`.execute(tx);
}

async function* fetchFromSqlite(db: Db, table: string): AsyncIterable<Row[]> {
  for (let after = 0; ;) {
    const { rows } = await sql<Row & { rowid: number }>`
      select "rowid", * from ${sql.table(table)} where "rowid" > ${after} order by "rowid" limit ${ROWS_AT_ONCE}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    after = last.rowid;
    yield rows.map(({ rowid: _position, ...row }) => row);
  }
}

/** Whether another process, such as a server, has the SQLite file open. */
export function isInUse(dataDir: string): boolean {
  const file = new Sqlite(sqliteFileIn(dataDir), { timeout: 0 });
  try {
    file.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') return true;
    throw error;
  } finally {
    file.close();
  }
}

/** In WAL mode even reading needs a writable folder, and a backup is often kept in one that is not. */
export function sealSqliteFile(dataDir: string): void {
  const file = new Sqlite(sqliteFileIn(dataDir));
  file.pragma('journal_mode = delete');
  file.close();
}

/** Reads a database whole, without holding up a server that is using it, and without changing it. */
export async function withSnapshot<Result>(
  source: DatabaseSettings,
  { scratchDir, log }: { scratchDir: string; log: Log },
  use: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  if (source.DATABASE_URL) {
    const db = connectDatabase(source, log);
    const read = async (tx: Db): Promise<Result> => {
      if (!(await isUpToDate(tx))) throw new Error('Use the release that serves this database.');
      return use((table) => fetchFromPostgres(tx, table));
    };
    return db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(read)
      .finally(() => db.destroy());
  }

  const path = sqliteFileIn(source.DATA_DIR);
  const DATA_DIR = await mkdtemp(join(scratchDir, 'snapshot-'));
  try {
    const file = new Sqlite(path, { readonly: true });
    file.prepare('vacuum into ?').run(join(DATA_DIR, SQLITE_FILE));
    file.close();
    // Opening the copy brings an earlier release's backup up to date.
    const db = await openDatabase({ DATA_DIR }, log);
    return await use((table) => fetchFromSqlite(db, table)).finally(() => db.destroy());
  } finally {
    await rm(DATA_DIR, { recursive: true, force: true });
  }
}
