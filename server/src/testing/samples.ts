import { cp, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { RouteName } from '@fitness/core';
import { SQLITE_FILE } from '../platform/database/sqlite';
import { Client } from './client';
import type { MovableClock } from './clock';
import type { TestServer } from './server';

export const SAMPLES_DIR = join(import.meta.dirname, '../../../samples');

/** By then the sample's pending skips have expired, and its open week is final. */
const A_WEEK_LATER = '2027-01-19T12:00Z';

/** What the release that made a sample said about it. */
export interface Manifest {
  nowMs: number;
  /** Logins, which open nothing but this sample. */
  sessions: Record<string, { token: string; userId: string }>;
  answers: { by: string; route: RouteName; request: object; answer: unknown }[];
  inboxesAWeekLater: Record<string, string[]>;
}

const pathOf = (format: string, name: string): string => join(SAMPLES_DIR, format, 'server', name);

export async function readManifest(format: string): Promise<Manifest> {
  return JSON.parse(await readFile(pathOf(format, 'manifest.json'), 'utf8')) as Manifest;
}

export function writeManifest(format: string, manifest: Manifest): Promise<void> {
  return writeFile(pathOf(format, 'manifest.json'), `${JSON.stringify(manifest, null, 1)}\n`);
}

function withFile<Result>(dataDir: string, use: (file: Sqlite.Database) => Result): Result {
  const file = new Sqlite(join(dataDir, SQLITE_FILE));
  try {
    return use(file);
  } finally {
    file.close();
  }
}

function columnOf(file: Sqlite.Database, query: string): string[] {
  return file.prepare(query).pluck().all() as string[];
}

/** The statements that made a SQLite installation's tables and indexes. */
export function schemaIn(dataDir: string): string[] {
  const query = 'select sql from sqlite_schema where sql is not null order by type desc, name';
  return withFile(dataDir, (file) => columnOf(file, query));
}

function insertsIn(file: Sqlite.Database): string[] {
  return columnOf(file, `select name from sqlite_schema where type = 'table' order by name`).flatMap(
    (table) => {
      const values = columnOf(file, `select name from pragma_table_info('${table}')`)
        .map((column) => `quote("${column}")`)
        .join(` || ', ' || `);
      const rows = columnOf(file, `select ${values} from "${table}" order by rowid`);
      return rows.map((row) => `INSERT INTO "${table}" VALUES (${row})`);
    },
  );
}

/** Columns that hold only null or their default, so that a migration could spoil them unnoticed. */
export function unusedColumnsIn(dataDir: string): string[] {
  const everyColumn = `select tables.name, columns.name, coalesce(dflt_value, 'null')
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns where tables.type = 'table'`;
  return withFile(dataDir, (file) =>
    (file.prepare(everyColumn).raw().all() as string[][]).flatMap(([table, column, unset]) =>
      file.prepare(`select 1 from "${table}" where "${column}" is not ${unset}`).get()
        ? []
        : `${table}.${column}`,
    ),
  );
}

/** Keeps a SQLite installation as text, so that it can be read and compared. */
export async function packSample(dataDir: string, format: string): Promise<void> {
  const statements = [...schemaIn(dataDir), ...withFile(dataDir, insertsIn)];
  await cp(join(dataDir, 'photos'), pathOf(format, 'photos'), { recursive: true });
  await writeFile(pathOf(format, 'database.sql'), statements.map((statement) => `${statement};\n`).join(''));
}

/** Replaces a folder with the sample's, as the release that made it left it. No migration runs. */
export async function unpackSample(format: string, dataDir: string): Promise<void> {
  await rm(dataDir, { recursive: true, force: true });
  await mkdir(dataDir);
  await cp(pathOf(format, 'photos'), join(dataDir, 'photos'), { recursive: true });
  const script = await readFile(pathOf(format, 'database.sql'), 'utf8');
  withFile(dataDir, (file) => file.exec(`pragma foreign_keys = off; begin; ${script} commit;`));
}

/** Runs the jobs that were waiting, and returns everybody's notifications. */
export async function inboxesAWeekLater(
  server: TestServer<MovableClock>,
  logins: Manifest['sessions'],
): Promise<Manifest['inboxesAWeekLater']> {
  server.clock.set(A_WEEK_LATER);
  await server.runJobs();
  const inboxes = Object.entries(logins).map(async ([name, { token }]) => {
    const { notifications } = await new Client(server, token).call('listNotifications', { query: {} });
    return [name, notifications.map(({ kind, path }) => `${kind} ${path}`).sort()];
  });
  return Object.fromEntries(await Promise.all(inboxes)) as Manifest['inboxesAWeekLater'];
}

/** An answer as a manifest holds it: a download as base64. */
export async function answerTo(client: Client, route: RouteName, request: object): Promise<unknown> {
  const call = client.call as unknown as (route: RouteName, request: object) => Promise<unknown>;
  const answer = await call.call(client, route, request);
  return Buffer.isBuffer(answer) ? answer.toString('base64') : answer;
}
