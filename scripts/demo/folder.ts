import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { daysBetween, utcDateOf } from '@fitness/core';
import { sql } from 'kysely';
import { MovableClock, TestServer } from '../../server/src/testing';
import { FRESH_FOR_DAYS, seedDemo } from './seed';

const FINISHED = 'crew-';
const UNFINISHED = 'unfinished-';

async function namesIn(root: string, prefix: string): Promise<string[]> {
  return (existsSync(root) ? await readdir(root) : []).filter((name) => name.startsWith(prefix));
}

/** The data folder of a demo that was made lately, if there is one. */
export async function findFreshDemo(root: string, nowMs: number): Promise<string | undefined> {
  const fresh = (await namesIn(root, FINISHED)).find((name) => {
    const ageDays = daysBetween(name.slice(FINISHED.length), utcDateOf(nowMs));
    return ageDays >= 0 && ageDays < FRESH_FOR_DAYS;
  });
  return fresh && join(root, fresh);
}

/** Returns the new data folder. It gets its name last, so an interrupted run leaves nothing that would be served. */
export async function makeDemo(root: string, nowMs: number, homeZone: string): Promise<string> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const draft = await mkdtemp(join(root, UNFINISHED));
  const server = await TestServer.start(new MovableClock(nowMs), { DATA_DIR: draft, DATABASE_URL: '' });
  try {
    // Only the finished folder has to reach the disk, which closing the database sees to.
    await sql`pragma synchronous = normal`.execute(server.services.db);
    await seedDemo(server, homeZone);
  } finally {
    await server.dispose();
  }
  const folder = join(root, FINISHED + utcDateOf(nowMs));
  await rename(draft, folder);
  for (const name of await namesIn(root, UNFINISHED)) await rm(join(root, name), { recursive: true });
  return folder;
}
