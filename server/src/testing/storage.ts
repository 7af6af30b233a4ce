import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export interface ThrowawayStorage {
  environment: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, when given a PostgreSQL server, an empty database of its own there. */
export async function createStorage(postgresUrl = process.env.TEST_DATABASE_URL): Promise<ThrowawayStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'fitness-test-'));
  const removeFolder = (): Promise<void> => rm(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `fitness_test_${randomUUID().replaceAll('-', '')}`;
  await administer(postgresUrl, `create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    environment: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await Promise.all([removeFolder(), administer(postgresUrl, `drop database ${name} with (force)`)]);
    },
  };
}
