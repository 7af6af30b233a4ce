import { once } from 'node:events';
import { DAY_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { Client } from '../../testing';
import { pair } from '../../testing/partners';
import { readManifest, unpackSample } from '../../testing/samples';
import { hearEverything, listen } from '../../testing/sockets';
import { TWO_SERVERS, serverForTest, serverWithProviders } from '../../testing/vitest';

const SIGNED_OUT = { status: 401 };

test('a token expires after 180 days unused, and each use starts them again', async () => {
  const server = await serverForTest();
  const [regular, absent] = [await server.signIn(), await server.signIn()];
  server.clock.advance(179 * DAY_MS);
  await regular.call('getMe');
  server.clock.advance(DAY_MS);
  await expect(absent.call('deleteMe')).rejects.toMatchObject(SIGNED_OUT);

  await server.runJobs();
  await regular.call('getMe');
  expect(await server.services.db.selectFrom('sessions').select('userId').execute()).toEqual([
    { userId: regular.id },
  ]);
});

test("the first release's tokens count their 180 days from the upgrade", async () => {
  const { nowMs, sessions } = await readManifest('format-1');
  const server = await serverForTest({ DATABASE_URL: '' });
  await server.halt();
  await unpackSample('format-1', server.services.settings.DATA_DIR);
  server.clock.set(nowMs + 200 * DAY_MS);
  await server.restart();
  await server.runJobs();

  const [early, late] = Object.values(sessions).map(({ token }) => new Client(server, token));
  server.clock.advance(179 * DAY_MS);
  await early.call('getMe');
  server.clock.advance(DAY_MS);
  await expect(late.call('getMe')).rejects.toMatchObject(SIGNED_OUT);
});

async function twoPhones() {
  const { server, provider } = await serverWithProviders();
  const [oldPhone, ben] = [await server.signIn(), await server.signIn()];
  const idToken = await provider.idToken('google', { email: oldPhone.email, email_verified: true });
  const { token } = await server.stranger.call('signInWithProvider', {
    body: { provider: 'google', idToken },
  });
  return { server, oldPhone, newPhone: new Client(server, token), ben };
}

test('reading a chat or the inbox is told to the other devices alone', async () => {
  const { server, oldPhone, newPhone, ben } = await twoPhones();
  const chatId = await pair(oldPhone, ben);
  const devices = await Promise.all([oldPhone, newPhone, ben].map((each) => listen(server, each)));
  await newPhone.call('markChatRead', { params: { chatId }, body: { seq: 1 } });
  await newPhone.call('markNotificationsRead', { body: { position: 1 } });
  for (const { socket } of devices) await hearEverything(server, socket);
  expect(devices.map(({ heard }) => heard.map(([name]) => name))).toEqual([
    ['read:changed', 'read:changed'],
    [],
    [],
  ]);
});

test('signing out other devices ends their tokens and sockets, and nobody else’s', TWO_SERVERS, async () => {
  const { server, oldPhone, newPhone, ben } = await twoPhones();
  const { socket } = await listen(server, oldPhone);

  await Promise.all([once(socket, 'disconnect'), newPhone.call('signOutOthers')]);
  await expect(oldPhone.call('getMe')).rejects.toMatchObject(SIGNED_OUT);
  expect([(await newPhone.call('getMe')).id, (await ben.call('getMe')).id]).toEqual([oldPhone.id, ben.id]);
});
