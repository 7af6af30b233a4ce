import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import { perStatement } from './statement-cache';

export const SQLITE_FILE = 'fitness.sqlite';
/** What `move-to-postgres` renames it to. */
export const RETIRED_FILE = `${SQLITE_FILE}.moved-to-postgres`;

export const BUSY_TIMEOUT_MS = 10_000;
const ROW_LOCKS: SelectModifierNode['modifier'][] = ['ForUpdate', 'ForNoKeyUpdate', 'SkipLocked'];
const WAL_TRIES = 50;
const WAL_RETRY_MS = 40;

class WriteLockingDriver extends SqliteDriver {
  // A plain BEGIN fails at its first write, without waiting, when another process has written meanwhile.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // A full disk rolls the transaction back by itself, and the failed ROLLBACK would hide that cause.
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await super.rollbackTransaction(connection).catch(() => undefined);
  }
}

/** A transaction here already locks every row, so row locks written for PostgreSQL are left out. */
class LockFreeCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!ROW_LOCKS.includes(node.modifier)) super.visitSelectModifier(node);
  }
}

// The switch to WAL ignores the busy timeout, so two processes that start together must take turns.
async function switchToWal(file: Sqlite.Database, triesLeft = WAL_TRIES): Promise<void> {
  try {
    file.pragma('journal_mode = WAL');
  } catch (error) {
    if (triesLeft === 0 || !(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY')
      throw error;
    await sleep(WAL_RETRY_MS);
    await switchToWal(file, triesLeft - 1);
  }
}

function makePrivate(path: string): void {
  try {
    chmodSync(path, 0o600);
  } catch (error) {
    // Not there, or another user's to set.
    if (!['ENOENT', 'EPERM'].includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
  }
}

async function openFile(dataDir: string): Promise<SqliteDatabase> {
  const path = join(dataDir, SQLITE_FILE);
  if (!existsSync(path) && existsSync(join(dataDir, RETIRED_FILE))) {
    throw new Error(
      `It was moved to PostgreSQL. Set DATABASE_URL, or move ${RETIRED_FILE} away to start anew.`,
    );
  }
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  // New side files take the database's mode, but a crash may have left older ones.
  for (const suffix of ['', '-wal', '-shm']) makePrivate(path + suffix);
  await switchToWal(file);
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  // A deleted account's rows are overwritten, not just unlinked.
  file.pragma('secure_delete = ON');
  const prepared = perStatement((sql) => file.prepare(sql));
  return { close: () => file.close(), prepare: (sql) => prepared(sql) ?? file.prepare(sql) };
}

export function sqliteDialect(dataDir: string): Dialect {
  return {
    createDriver: () => new WriteLockingDriver({ database: () => openFile(dataDir) }),
    createQueryCompiler: () => new LockFreeCompiler(),
    createAdapter: () => new SqliteAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
