import { DAY_MS, HOUR_MS, LONG_CODE, MINUTE_MS, SECOND_MS, SHORT_CODE } from '@fitness/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../../testing';
import { mailServerForTest } from '../../testing/mail';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';
import { MAIL_WAIT_MS } from './code-delivery';
import { CHANCES_PER_DAY, MAILS_PER_HOUR } from './code-limits';

const ADA = 'ada@example.com';
const otherThan = (...codes) => ['000000', '111111', '222222'].find((code) => !codes.includes(code));
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function setUp() {
  const mail = await mailServerForTest();
  const server = await serverForTest({
    SMTP_URL: mail.url,
    DEMO_SIGN_IN: '0',
    LOG_LEVEL: 'silent',
    TRUST_PROXY: 'loopback',
  });
  const latest = () => mail.inbox.at(-1).message.replaceAll('=\r\n', '');
  async function askForCode(email = ADA) {
    expect(await server.stranger.call('requestSignInCode', { body: { email } })).toEqual({ sentBy: 'email' });
    return /code is ([\w-]+)/.exec(latest())[1];
  }
  const enter = (code, email = ADA) => server.stranger.call('signInWithCode', { body: { email, code } });
  const longCode = () => /([A-Z]{4}-){3}[A-Z]{4}/.exec(latest())[0];
  /** Sends as the proxy would for a caller at `ip`, and gives "ok" or the refusal's code. */
  async function from(ip, route, body) {
    const response = await server.stranger.send(route, { body, headers: { 'x-forwarded-for': ip } });
    return (await response.json()).error?.code ?? 'ok';
  }
  const askFrom = (ip, email = ADA) => from(ip, 'requestSignInCode', { email });
  const guessFrom = (ip, code) => from(ip, 'signInWithCode', { email: ADA, code });
  return { server, mail, askForCode, enter, longCode, askFrom, guessFrom };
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

test('a year of guessing at the limits wins under 1% of the time', () => {
  const days = 366;
  const possible = ({ alphabet, length }) => alphabet.length ** length;
  const byShortCodes = (days * CHANCES_PER_DAY.address) / possible(SHORT_CODE);

  const guessesPerSecond = 1_000_000;
  const hoursSpanned = Math.ceil((LONG_CODE.minutes * MINUTE_MS) / HOUR_MS) + 1;
  const liveLongCodes = hoursSpanned * MAILS_PER_HOUR.address;
  const byLongCodes =
    (((days * DAY_MS) / SECOND_MS) * guessesPerSecond * liveLongCodes) / possible(LONG_CODE);
  expect(byShortCodes + byLongCodes).toBeLessThan(0.01);
});

test(
  "guesses from many networks share the day's chances, at once and over a restart",
  TWO_SERVERS,
  async () => {
    const { server, askForCode, enter, longCode, guessFrom } = await setUp();
    const codes = [await askForCode(), await askForCode()];
    const guessMany = (subnet) => times(20, (host) => guessFrom(`${subnet}.${host}`, otherThan(...codes)));
    const answers = await guessMany('192.0.2');
    await server.restart();
    answers.push(...(await guessMany('198.51.100')));
    const judged = answers.filter((answer) => answer === 'wrong-code');
    expect(judged).toHaveLength(Math.floor(CHANCES_PER_DAY.address / codes.length));

    await expect(enter(codes[1])).rejects.toMatchObject({ message: expect.stringContaining('long code') });
    const mailedBefore = longCode();
    const mailedUnderAttack = await askForCode();
    expect(mailedUnderAttack).toBe(longCode());
    await enter(mailedBefore.toLowerCase());
    await enter(`${mailedUnderAttack}.`);

    server.clock.advance(DAY_MS);
    expect(await askForCode()).toMatch(/^\d{6}$/);
  },
);

test("one network's wrong codes leave the owner's six digits working", TWO_SERVERS, async () => {
  const { askForCode, enter, guessFrom } = await setUp();
  const code = await askForCode();
  const answers = await times(30, (host) => guessFrom(`2001:db8:0:1::${host}`, otherThan(code)));
  expect(answers.filter((answer) => answer === 'wrong-code')).toHaveLength(
    CHANCES_PER_DAY.addressFromNetwork,
  );
  expect((await enter(code)).user.email).toBe(ADA);
});

test("a stranger who uses up the address's mails has sent the owner a code that outlasts the wait", async () => {
  const { server, askForCode, enter, longCode, askFrom } = await setUp();
  await times(15, (host) => askFrom(`192.0.2.${host}`));
  server.clock.advance(HOUR_MS - 1);
  await server.runJobs();
  await expect(askForCode()).rejects.toMatchObject({
    status: 429,
    message: expect.stringContaining('long code'),
  });
  expect((await enter(longCode())).user.email).toBe(ADA);
});

test('a long code expires, and is used up with its short one', async () => {
  const { server, askForCode, enter, longCode } = await setUp();
  await enter(await askForCode());
  await expect(enter(longCode())).rejects.toMatchObject({ code: 'code-expired' });
  await askForCode();
  server.clock.advance(LONG_CODE.minutes * MINUTE_MS);
  await expect(enter(longCode())).rejects.toMatchObject({ code: 'code-expired' });
});

test("a mailbox's aliases share an allowance, which is not the plain address's or an account's", async () => {
  const { server, askForCode, enter, askFrom } = await setUp();
  const signIn = async (email) => (await enter(await askForCode(email), email)).user;
  const tagged = await signIn('ada+gym@gmail.com');
  server.clock.advance(HOUR_MS);
  const answers = await times(15, (n) =>
    askFrom(`192.0.2.${n}`, n % 2 ? `ada+${n}@gmail.com` : `a.da+${n}@googlemail.com`),
  );
  expect(answers.filter((answer) => answer === 'ok')).toHaveLength(MAILS_PER_HOUR.address);

  expect(await signIn('ada+gym@gmail.com')).toEqual(tagged);
  expect((await signIn('ada@gmail.com')).id).not.toBe(tagged.id);
});

test('every unexpired code works, in any order', async () => {
  const { askForCode, enter } = await setUp();
  for (const code of [await askForCode(), await askForCode()])
    expect((await enter(code)).user.email).toBe(ADA);
});

test('a slow mail server does not hold up the answer, and its code works before it has finished', async () => {
  const { server, enter } = await setUp();
  onTestFinished(() => void vi.useRealTimers());
  const send = vi.spyOn(server.services.mailer, 'send').mockImplementation(() => {
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    setImmediate(() => vi.advanceTimersByTime(MAIL_WAIT_MS).useRealTimers());
    return new Promise(() => undefined);
  });
  const answer = await server.stranger.call('requestSignInCode', { body: { email: ADA } });
  expect(answer).toEqual({ sentBy: 'email', delayed: true });
  expect((await enter(send.mock.lastCall[0].subject.slice(0, 6))).user.email).toBe(ADA);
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

test('a mail that was taken but never confirmed keeps its code, and counts', async () => {
  const { mail, enter, longCode, askFrom } = await setUp();
  mail.dropsAfterData = true;
  for (let asked = 0; asked < MAILS_PER_HOUR.addressFromNetwork; asked += 1)
    expect(await askFrom('192.0.2.1')).toBe('ok');
  expect(await askFrom('192.0.2.1')).toBe('too-many-requests');
  expect((await enter(longCode())).user.email).toBe(ADA);
});

test('a network that has used up its mails stores nothing more by asking', async () => {
  const { server, askFrom } = await setUp();
  const { db } = server.services;
  await askFrom('192.0.2.1');
  await db.updateTable('attempts').set({ count: MAILS_PER_HOUR.network }).execute();
  const stored = () => db.selectFrom('attempts').select('key').orderBy('key').execute();
  const before = await stored();
  expect(await askFrom('192.0.2.1', 'ben@example.com')).toBe('too-many-requests');
  expect(await stored()).toEqual(before);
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
