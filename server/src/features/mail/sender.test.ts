import { join } from 'node:path';
import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { SQLITE_FILE } from '../../platform/database/sqlite';
import { Client } from '../../testing';
import { mailServerForTest } from '../../testing/mail';
import { mailScene } from '../../testing/mail-scene';
import { alerts, askToSkip, nudge, pair } from '../../testing/partners';
import { readManifest, unpackSample } from '../../testing/samples';
import { TWO_SERVERS, runJobsAt, serverForTest } from '../../testing/vitest';

const FRIDAY = '2027-01-08';
const ASKS = 'Ben: Ada asks to skip a day';

test.each(
  Object.entries({
    'turns connections away': { failing: true },
    'says to try later': { recipientReply: { responseCode: 451, message: '4.7.1 Greylisted' } },
    'denies relaying': { recipientReply: { responseCode: 550, message: '5.7.1 Relaying denied' } },
  }),
)('after a mail server that %s, what is still true is sent once', TWO_SERVERS, async (_name, fault) => {
  const { server, mail, ada, ben, mailedBy } = await mailScene();
  await askToSkip(ada, ben, FRIDAY);
  await nudge(ada, ben);
  Object.assign(mail, fault);
  // More failures than the day's cap, which they must not use up.
  expect(await mailedBy('04T12:02', '04T12:07', '04T12:12', '04T12:17')).toEqual([]);

  Object.assign(mail, { failing: false, recipientReply: undefined });
  await ben.checkIn();
  await server.restart();
  expect(await mailedBy('04T12:21')).toEqual([]);
  expect(await mailedBy('04T12:22', '04T18:00')).toEqual([ASKS]);
});

test("one user's damaged row holds up nobody else's mail", async () => {
  const { server, ada, ben, mailedBy } = await mailScene();
  await nudge(ben, ada);
  await mailedBy('04T12:01');
  await nudge(ada, ben);
  await server.services.db.updateTable('users').set({ ledger: '{' }).where('id', '=', ada.id).execute();
  expect(await mailedBy('04T12:03')).toEqual(['Ben: Ada nudged you']);
});

test('an address that the mail server rejects is not tried again', async () => {
  const { mail, ada, ben, mailedBy } = await mailScene();
  await askToSkip(ada, ben, FRIDAY);
  mail.recipientReply = { responseCode: 550, message: '5.1.1 No such user' };
  await mailedBy('04T12:02', '04T18:00');
  expect(mail.connections).toBe(1);
});

test('a mail server that takes a mail and never confirms it gets no more copies than the cap', async () => {
  const { mail, ada, ben, mailedBy } = await mailScene();
  await askToSkip(ada, ben, FRIDAY);
  mail.dropsAfterData = true;
  expect(await mailedBy('04T12:02', '04T12:07', '04T12:12', '04T12:17', '04T18:00')).toEqual([
    ASKS,
    ASKS,
    ASKS,
  ]);
});

test(
  'a hanging mail server holds up no job, and gets each mail once when it wakes',
  TWO_SERVERS,
  async () => {
    const { server, mail, ada, mailedBy } = await mailScene();
    const friends = await Promise.all(Array.from({ length: 10 }, () => server.signIn()));
    await mailedBy('05T08:55');
    for (const friend of friends) {
      await pair(friend, ada);
      await nudge(ada, friend);
    }
    const wake = mail.hang();
    await runJobsAt(server, '2027-01-05T08:57Z');
    const connections = 4 * server.servicesOfEach.length;
    await expect.poll(() => mail.connections, { timeout: 10_000 }).toBe(connections);

    await runJobsAt(server, '2027-01-05T09:00Z');
    expect(await alerts(ada, 'at-risk')).toHaveLength(1);
    expect([mail.connections, mail.inbox]).toEqual([connections, []]);

    wake();
    await mailedBy('05T09:01');
    expect(mail.inbox.flatMap(({ to }) => to).sort()).toEqual(friends.map(({ email }) => email).sort());
  },
);

test.each(['implicit', 'starttls'])(
  'a mail server that needs %s TLS gets mail once it is trusted',
  async (tls) => {
    const { server, mail, ada, ben, mailedBy } = await mailScene(tls);
    await askToSkip(ada, ben, FRIDAY);
    expect(await mailedBy('04T12:02')).toEqual([]);
    await server.restart({ SMTP_URL: `${mail.url}?tls.rejectUnauthorized=false` });
    expect(await mailedBy('04T12:07')).toEqual([ASKS]);
  },
);

test('with no mail server the app is told so, and nothing piles up for the day when there is one', async () => {
  const { server, mail, ada, ben, mailedBy } = await mailScene();
  await server.restart({ SMTP_URL: '' });
  expect(await ben.call('listMutedTopics')).toMatchObject({ mail: 'no-mail-server' });
  await askToSkip(ada, ben, FRIDAY);
  await mailedBy('04T12:02');
  await server.restart({ SMTP_URL: mail.url });
  expect(await mailedBy('04T13:00')).toEqual([]);
});

test("format 1's waiting skip e-mails are sent, except to someone who had muted them", async () => {
  const mail = await mailServerForTest();
  const server = await serverForTest({ SMTP_URL: mail.url, DATABASE_URL: '' });
  const { DATA_DIR } = server.services.settings;
  const { nowMs, sessions: logins } = await readManifest('format-1');
  server.clock.set(nowMs);
  await server.halt();
  await unpackSample('format-1', DATA_DIR);
  new Database(join(DATA_DIR, SQLITE_FILE))
    .exec(`insert into "mutedTopics" values ('${logins.ada.userId}', 'skip-mail')`)
    .close();
  await server.restart();

  await runJobsAt(server, '2027-01-12T12:15Z');
  await server.mailSent();
  const [ada, ben] = [logins.ada, logins.ben].map(({ token }) => new Client(server, token));
  expect((await ada.call('listMutedTopics')).muted).toEqual(['leaderboard', 'mail']);
  expect(mail.inbox).toMatchObject([
    { to: [(await ben.call('getMe')).email], text: expect.stringContaining('Friday 15 January') },
  ]);
});
