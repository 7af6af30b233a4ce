import { randomUUID } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { TABLE_NAMES } from '../../platform/database/migrate';
import { fileNameOf } from '../../platform/photos/store';
import { Client } from '../../testing';
import { runCommand } from '../../testing/command';
import { findContacts } from '../../testing/contacts';
import { listPhotoFiles, readEveryTable } from '../../testing/contents';
import { useEveryFeature } from '../../testing/every-feature';
import { pair } from '../../testing/partners';
import { TWO_SERVERS, serverForTest, serverWithProviders, storageForTest } from '../../testing/vitest';

const done = (words) => ({ code: 0, out: expect.stringContaining(words), err: '' });
const failed = (words) => ({ code: 1, out: '', err: expect.stringContaining(words) });

function storageOf({ services: { settings } }) {
  const { DATA_DIR, DATABASE_URL, S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = settings;
  return { DATA_DIR, DATABASE_URL, S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
}

async function newFolder() {
  const environment = await storageForTest('');
  return { parent: environment.DATA_DIR, folder: join(environment.DATA_DIR, 'backup') };
}

async function contentsOf(server, leftOut = 'secrets') {
  const tables = Object.entries(await readEveryTable(server)).filter(([name]) => name !== leftOut);
  const files = await listPhotoFiles(server);
  return {
    tables: Object.fromEntries(
      tables.map(([name, rows]) => [name, rows.map((row) => JSON.stringify(row)).sort()]),
    ),
    photos: await Promise.all(files.map(async (name) => [name, await server.services.photos.get(name)])),
  };
}

test('a restored backup has every row and photo, and is never laid over accounts', TWO_SERVERS, async () => {
  const { server, provider } = await serverWithProviders();
  await useEveryFeature(server, provider);
  const [{ folder }, replacement] = [await newFolder(), await serverForTest()];
  const tables = (await server.services.db.introspection.getTables()).map(({ name }) => name);
  expect(tables.filter((name) => !/^(migrations|socket_io)/.test(name)).sort()).toEqual(
    TABLE_NAMES.toSorted(),
  );

  expect(await runCommand(storageOf(server), 'backup', folder)).toEqual(done('Backed up'));
  await replacement.runJobs();
  expect(await runCommand(storageOf(replacement), 'restore', folder)).toEqual(done('Restored'));
  // Reading it left no files beside it, so it can be kept where nothing may write.
  expect(await readdir(folder)).toEqual(['fitness.sqlite', 'photos']);
  const original = await contentsOf(server);
  expect(await contentsOf(replacement)).toEqual(original);

  expect(
    await Promise.all([
      runCommand(storageOf(server), 'backup', folder),
      runCommand(storageOf(server), 'restore', folder),
      runCommand(storageOf(replacement), 'restore', join(folder, 'mistyped')),
    ]),
  ).toEqual([failed('already exists'), failed('already has accounts'), failed('There is no fitness.sqlite')]);
  expect(await contentsOf(server)).toEqual(original);
});

test('a backup lacks the contact secret, and a restore says so unless it is given', TWO_SERVERS, async () => {
  const [server, { folder }] = [await serverForTest(), await newFolder()];
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  await findContacts(ben, '+447400000002');
  const secret = (await runCommand(storageOf(server), 'contact-secret')).out.trim();
  expect(await runCommand(storageOf(server), 'backup', folder)).toEqual(done('contact secret is not in it'));
  expect((await readFile(join(folder, 'fitness.sqlite'))).includes(secret)).toBe(false);

  for (const CONTACT_SECRET of ['', 'some-other-long-secret']) {
    const restored = await runCommand({ ...(await storageForTest('')), CONTACT_SECRET }, 'restore', folder);
    expect(restored).toEqual(done('match nobody'));
  }
  const replacement = await serverForTest({ CONTACT_SECRET: secret });
  const { out } = await runCommand({ ...storageOf(replacement), CONTACT_SECRET: secret }, 'restore', folder);
  expect(out).toBe('Restored 2 accounts and 0 photos.\n');
  const adaAgain = new Client(replacement, ada.token);
  expect(await findContacts(adaAgain, '+447400000001', '+447400000002')).toMatchObject([{ userId: ben.id }]);
});

test('a backup taken during writes is of one instant, and the writes go on', async () => {
  const [server, { folder }] = [await serverForTest(), await newFolder()];
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  const chatId = await pair(ada, ben);
  await ada.checkIn();

  let answer;
  void runCommand(storageOf(server), 'backup', folder).then((ended) => (answer = ended));
  while (!answer) {
    // Keeps the writes under the daily limits.
    server.clock.advance(2 * HOUR_MS);
    await Promise.all([
      ada.checkIn(),
      ben.call('sendMessage', { body: { id: randomUUID(), chatId, body: 'Hi' } }),
    ]);
  }
  expect(answer).toEqual(done('Backed up 2 accounts'));

  const copy = await serverForTest({ DATA_DIR: folder, DATABASE_URL: '', S3_URL: '' });
  const { checkIns, messages, chats } = await readEveryTable(copy);
  expect(checkIns.length).toBeGreaterThan(1);
  expect(messages.filter(({ type }) => type === 'checkin')).toHaveLength(checkIns.length);
  expect(chats).toMatchObject([{ changeSeq: Math.max(...messages.map(({ seq }) => seq)) }]);
  const adaAgain = new Client(copy, ada.token);
  for (const { photoKey } of checkIns) await adaAgain.call('getPhoto', { params: { photoKey }, query: {} });
});

test(
  'a missing photo is reported, and a backup that finds none fails and leaves nothing',
  TWO_SERVERS,
  async () => {
    const [server, { parent, folder }] = [await serverForTest(), await newFolder()];
    const ada = await server.signIn();
    const [first, second] = [await ada.uploadPhoto(), await ada.uploadPhoto()];
    for (const photoKey of [first, second]) await ada.checkIn({ photoKey });

    await server.services.photos.remove(fileNameOf(first, 'full'));
    expect(await runCommand(storageOf(server), 'backup', folder)).toEqual(
      done('1 photo (1 photo could not be found)'),
    );
    await server.services.photos.remove(fileNameOf(second, 'full'));
    expect(await runCommand(storageOf(server), 'backup', `${folder}-2`)).toEqual(
      failed('None of the photos'),
    );
    expect(await readdir(parent)).toEqual(['backup']);
  },
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'one command moves a SQLite installation to PostgreSQL',
  TWO_SERVERS,
  async () => {
    const { server, provider } = await serverWithProviders({ DATABASE_URL: '', S3_URL: '' });
    await useEveryFeature(server, provider);
    const moved = await serverForTest({ DATA_DIR: server.services.settings.DATA_DIR });

    const original = await contentsOf(server, null);
    expect(await runCommand(storageOf(moved), 'move-to-postgres')).toEqual(failed('Stop the server'));

    if (moved.services.settings.S3_URL) {
      // As when the bucket came into use before PostgreSQL.
      const [name, bytes] = original.photos[0];
      await moved.services.photos.put(name, bytes);
      await server.services.photos.remove(name);
    }
    await server.halt();
    expect(await runCommand(storageOf(moved), 'move-to-postgres')).toEqual(done('Moved'));
    expect(await contentsOf(moved, null)).toEqual(original);

    const { DATA_DIR } = server.services.settings;
    expect(await readdir(DATA_DIR)).toEqual(['fitness.sqlite.moved-to-postgres', 'photos']);
    await expect(server.restart()).rejects.toThrow('moved to PostgreSQL');
  },
);
