import { HOUR_MS, MINUTE_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { Client } from '../../testing';
import { mailServerForTest } from '../../testing/mail';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

const ADA = 'ada@example.com';
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function setUp() {
  const mail = await mailServerForTest();
  const server = await serverForTest({
    SMTP_URL: mail.url,
    DEMO_SIGN_IN: '0',
    LOG_LEVEL: 'silent',
  });
  async function askForCode(email = ADA) {
    expect(await server.stranger.call('requestSignInCode', { body: { email } })).toEqual({ sentBy: 'email' });
    return /code is (\d{6})/.exec(mail.inbox.at(-1).message)[1];
  }
  const enter = (code, email = ADA) => server.stranger.call('signInWithCode', { body: { email, code } });
  return { server, mail, askForCode, enter };
}

test('a mailed code signs in once, however the address and the code are typed', async () => {
  const { server, mail, askForCode, enter } = await setUp();
  const code = await askForCode('  Ada@Example.COM ');
  expect(mail.inbox).toMatchObject([{ to: [ADA] }]);

  const { token, user } = await enter(` ${code.slice(0, 3)} ${code.slice(3)}`, 'ADA@example.com');
  expect(await new Client(server, token).call('getMe')).toMatchObject({
    id: user.id,
    email: ADA,
    timezone: 'UTC',
  });
  await expect(enter(code)).rejects.toMatchObject({ status: 400, code: 'code-expired' });
});

test('each sign-in gets its own token, stored hashed, and signing out revokes only that one', async () => {
  const { server, askForCode, enter } = await setUp();
  const phone = await enter(await askForCode());
  const tablet = await enter(await askForCode());
  const stored = await server.services.db.selectFrom('sessions').selectAll().execute();
  expect(JSON.stringify(stored)).not.toContain(phone.token);

  await new Client(server, phone.token).call('signOut');
  await expect(new Client(server, phone.token).call('getMe')).rejects.toMatchObject({ status: 401 });
  expect(await new Client(server, tablet.token).call('getMe')).toEqual(phone.user);
});

test('a code is for one address, and for ten minutes', async () => {
  const { server, askForCode, enter } = await setUp();
  const [adas, bens] = [await askForCode(), await askForCode('ben@example.com')];
  await expect(enter(adas, 'cleo@example.com')).rejects.toMatchObject({ status: 400 });

  server.clock.advance(10 * MINUTE_MS - 1);
  await enter(adas);
  server.clock.advance(1);
  await expect(enter(bens, 'ben@example.com')).rejects.toMatchObject({ code: 'code-expired' });
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong tries the right code is %s', TWO_SERVERS, async (tries, status) => {
  const { askForCode, enter } = await setUp();
  const code = await askForCode();
  const wrongTry = () => expect(enter(otherThan(code))).rejects.toMatchObject({ code: 'wrong-code' });
  await Promise.all(Array.from({ length: tries }, wrongTry));
  expect(await Promise.allSettled([enter(code)])).toMatchObject([{ status }]);
});

test('asking too often stops one person for the hour, and not their gym', TWO_SERVERS, async () => {
  const { server, mail, askForCode, enter } = await setUp();
  let lastCode;
  for (let asked = 0; asked < 5; asked += 1) lastCode = await askForCode();
  await expect(askForCode()).rejects.toMatchObject({ status: 429 });
  await enter(lastCode);

  await Promise.all(Array.from({ length: 30 }, (_, index) => askForCode(`member${index}@example.com`)));
  server.clock.advance(HOUR_MS);
  await askForCode();
  expect(mail.inbox).toHaveLength(36);
});

test('a dead mail server is reported, and the code already sent still works', async () => {
  const { mail, askForCode, enter } = await setUp();
  const code = await askForCode();
  await mail.stop();
  await expect(askForCode()).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('could not be sent'),
  });
  expect((await enter(code)).user.email).toBe(ADA);
});

test('tries during a mail outage do not lock the person out afterwards', async () => {
  const { mail, askForCode, enter } = await setUp();
  mail.failing = true;
  for (let asked = 0; asked < 11; asked += 1)
    await expect(askForCode()).rejects.toMatchObject({ status: 503 });
  mail.failing = false;
  expect((await enter(await askForCode())).user.email).toBe(ADA);
});

test.each([
  [550, '5.1.1 No such user', 400, 'Check it'],
  [450, '4.2.0 Greylisted', 503, 'Try again in a moment'],
  [550, '5.7.1 Relaying denied', 503, 'Try again in a moment'],
])('a recipient refused with %i %s gives %i', async (responseCode, message, status, advice) => {
  const { mail, askForCode } = await setUp();
  mail.recipientReply = { responseCode, message };
  await expect(askForCode()).rejects.toMatchObject({ status, message: expect.stringContaining(advice) });
});
