import { chmod, readFile, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { say } from '../testing/messages';
import { pair } from '../testing/partners';
import { serverForTest } from '../testing/vitest';

async function filesOf(server) {
  const entries = await readdir(server.services.settings.DATA_DIR, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
}

test('deleted text leaves the disk: with an account at once, and otherwise within a minute', async () => {
  const server = await serverForTest({ DATABASE_URL: '' });
  const isOnDisk = async (text) =>
    (await Promise.all((await filesOf(server)).map((path) => readFile(path)))).some((bytes) =>
      bytes.includes(text),
    );
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  await server.runJobs();
  await say(ada, await pair(ada, ben), 'Marzipan');
  expect(await isOnDisk('Marzipan')).toBe(true);

  await ada.call('endPartnership', { params: { userId: ben.id } });
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
  expect(await isOnDisk('Marzipan')).toBe(false);

  await ada.savePlace({ name: 'Liquorice' });
  await ada.call('deleteMe');
  expect([await isOnDisk('Liquorice'), await isOnDisk(ada.email)]).toEqual([false, false]);
});

test('only their owner can read the files, even a database that anyone could', async () => {
  const server = await serverForTest({ DATABASE_URL: '' });
  await server.halt();
  for (const path of await filesOf(server)) await chmod(path, 0o644);
  await server.restart();
  await (await server.signIn()).uploadPhoto();

  const modes = await Promise.all(
    (await filesOf(server)).map(async (path) => (await stat(path)).mode & 0o777),
  );
  expect(modes).toEqual(Array(5).fill(0o600));
});
