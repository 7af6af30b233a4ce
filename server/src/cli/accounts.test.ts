import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runCommand } from '../testing/command';
import { formGroup, join } from '../testing/groups';
import { say } from '../testing/messages';
import { pair } from '../testing/partners';
import { hearEverything, listen } from '../testing/sockets';
import { serverForTest } from '../testing/vitest';

async function setUp(settings) {
  const server = await serverForTest(settings);
  server.clock.set(Date.now());
  const { DATA_DIR, DATABASE_URL, SIGN_UP } = server.services.settings;
  return {
    server,
    accounts: (...words) => runCommand({ DATA_DIR, DATABASE_URL, SIGN_UP }, 'accounts', ...words),
  };
}

test('a public server with no mail prints no code, and the operator issues one', async () => {
  const { server, accounts } = await setUp({ DEMO_SIGN_IN: '0', PUBLIC_URL: 'https://train.example.com' });
  const output = vi.spyOn(process.stdout, 'write');
  onTestFinished(() => output.mockRestore());
  const email = 'ada@example.com';
  expect(await server.stranger.call('requestSignInCode', { body: { email } })).toEqual({
    sentBy: 'operator',
  });
  expect(output).not.toHaveBeenCalled();

  const [, code] = /: (\S+)/.exec((await accounts('code', ' Ada@Example.com')).out);
  expect((await server.stranger.call('signInWithCode', { body: { email, code } })).user.email).toBe(email);
});

test('a code says when it will not be enough to sign up', async () => {
  const { server, accounts } = await setUp({ SIGN_UP: 'invited' });
  const warning = 'also needs an invite link or a group code';
  expect((await accounts('code', 'first@example.com')).out).not.toContain(warning);
  await server.signIn({ email: 'first@example.com' });
  expect((await accounts('code', 'first@example.com')).out).not.toContain(warning);
  expect((await accounts('code', 'second@example.com')).out).toContain(warning);
});

test('accounts are listed, given a new address and removed while the server runs', async () => {
  const { server, accounts } = await setUp();
  const [ada, ben] = [await server.signIn({ displayName: 'Ada' }), await server.signIn()];
  await ada.saveRoutine();
  const [chatId, group] = [await pair(ada, ben), await formGroup(ben, ada)];
  await ada.checkIn();
  const { socket, heard } = await listen(server, ada);

  expect((await accounts('set-email', ada.email, ben.email)).err).toContain('already has that address');
  await accounts('set-email', ada.id.slice(0, 8), 'New@example.com');
  expect((await accounts('list')).out).toMatch(/new@example.com +Ada\n/);
  expect((await server.signIn({ email: 'new@example.com' })).id).toBe(ada.id);

  expect((await accounts('remove', '%', '--yes')).err).toContain('No account matches');
  expect(await accounts('remove', 'new@example.com')).toMatchObject({
    code: 1,
    err: expect.stringContaining('--yes'),
  });
  expect(await accounts('remove', 'new@example.com', '--yes')).toMatchObject({ code: 0, err: '' });
  await expect(ada.call('getMe')).rejects.toMatchObject({ status: 401 });
  expect((await ben.call('listPartners')).partners).toEqual([]);
  await expect(join(await server.signIn({ email: 'new@example.com' }), group)).rejects.toMatchObject({
    code: 'wrong-code',
  });

  // The command cannot close the server's sockets, so hers must be of no use.
  const answer = await socket.emitWithAck('message:send', { id: randomUUID(), chatId, body: 'Still here' });
  await say(ben, chatId, 'Anyone there?');
  await hearEverything(server, socket);
  expect([answer.status, heard]).toEqual([404, []]);
});
