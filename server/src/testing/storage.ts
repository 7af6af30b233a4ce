import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { memoized } from '@fitness/core';
import pg from 'pg';
import type { Environment } from './server';

export interface ThrowawayStorage {
  environment: Environment & { DATA_DIR: string };
  remove(): Promise<void>;
}

// Connecting takes as long as a statement here, so the connections are kept.
const poolAt = memoized((connectionString: string) =>
  new pg.Pool({ connectionString, allowExitOnIdle: true }).on('error', () => undefined),
);

export function administer(connectionString: string, statement: string): Promise<pg.QueryResult> {
  return poolAt(connectionString).query(statement);
}

/** Copying a database's files is twice as quick as logging its pages, unless each file must reach the disk. */
const copyStrategyAt = memoized(async (connectionString: string) => {
  const { rowCount } = await administer(
    connectionString,
    `select where current_setting('fsync') = 'off' and current_setting('server_version_num')::int >= 150000`,
  );
  return rowCount ? 'strategy file_copy' : '';
});

/** A folder of its own in the bucket at `SHARED_BUCKET_URL`, whose user and password are the keys. */
function bucketFolder(name: string): Environment {
  if (!process.env.SHARED_BUCKET_URL) return {};
  const { origin, pathname, username, password } = new URL(process.env.SHARED_BUCKET_URL);
  return {
    S3_URL: `${origin}${pathname}/${name}`,
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  };
}

/** An empty data folder and, when given a PostgreSQL server, a database of its own there, empty by default. */
export async function createStorage(
  postgresUrl = process.env.TEST_DATABASE_URL,
  template = 'template1',
): Promise<ThrowawayStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'fitness-test-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `fitness_test_${randomUUID().replaceAll('-', '')}`;
  const strategy = await copyStrategyAt(postgresUrl);
  await administer(postgresUrl, `create database ${name} template ${template} ${strategy}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href, ...bucketFolder(name) },
    async remove() {
      await Promise.all([removeFolder(), administer(postgresUrl, `drop database ${name} with (force)`)]);
    },
  };
}
