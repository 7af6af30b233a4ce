import { randomUUID } from 'node:crypto';
import { DAY_MS, addWeeks, utcDateOf } from '@fitness/core';
import { expect, test } from 'vitest';
import { runCommand } from '../testing/command';
import { pair } from '../testing/partners';
import { serverForTest } from '../testing/vitest';

async function runningServer() {
  const server = await serverForTest();
  server.clock.set(Date.now());
  const { DATA_DIR, DATABASE_URL } = server.services.settings;
  const ada = await server.signIn({ displayName: 'Ada', email: 'ada@example.com' });
  return { server, ada, operator: (...words) => runCommand({ DATA_DIR, DATABASE_URL }, ...words) };
}

const failure = (cause) => ({ code: 1, out: '', err: expect.stringContaining(cause) });
const offer = (code, expires) => [
  'offers',
  'add',
  '--brand',
  ' Test Brand ',
  '--text',
  '10% off',
  '--code',
  code,
  '--expires',
  expires,
];

test('offers are added, hidden when they expire, listed and removed while the server runs', async () => {
  const { server, ada, operator } = await runningServer();
  const codes = async () => (await ada.call('listOffers')).offers.map(({ code }) => code);
  const [added] = await Promise.all([
    operator(...offer('LATER', '2900/3/1')),
    operator(...offer('SOONER', '2900-01-01T18:00+02:00')),
  ]);
  expect(added.out).toMatch(/^Added offer \w{8} from Test Brand, shown until 2900-03-01 23:59 UTC\.\n$/);
  expect(await codes()).toEqual(['SOONER', 'LATER']);
  expect((await operator('offers', 'list')).out).toMatch(
    /shown +2900-01-01 16:00 UTC +Test Brand +SOONER +10% off/,
  );

  const { db } = server.services;
  await db
    .updateTable('offers')
    .set({ expiresAtMs: server.clock.nowMs() + DAY_MS })
    .where('code', '=', 'SOONER')
    .execute();
  server.clock.advance(DAY_MS - 1);
  expect(await codes()).toEqual(['SOONER', 'LATER']);
  server.clock.advance(1);
  expect(await codes()).toEqual(['LATER']);

  const removals = await Promise.all(
    ['sooner', added.out.split(' ')[2], 'nope'].map((typed) => operator('offers', 'remove', typed)),
  );
  expect(removals).toMatchObject([{ code: 0 }, { code: 0 }, failure('No offer matches "nope"')]);
  expect(await db.selectFrom('offers').select('id').execute()).toEqual([]);
});

test("tickets and reports are listed and read, with users' control characters made harmless", async () => {
  const { server, ada, operator } = await runningServer();
  const ben = await server.signIn({ email: 'ben@example.com' });
  // Format 1 stored names as they were sent.
  await server.services.db
    .updateTable('users')
    .set({ displayName: 'Ben\u001b[2J\u202e' })
    .where('id', '=', ben.id)
    .execute();
  const [ticketId, reportId] = [`aaaa1111${randomUUID().slice(8)}`, `aaaa2222${randomUUID().slice(8)}`];
  const diagnostics = { 'os\u0007': 'iOS\n18' };
  await ben.call('sendTicket', {
    body: { id: ticketId, text: 'Help\rme\nFrom  \u009b31mthe boss', diagnostics },
  });
  const { message } = await ben.call('sendMessage', {
    body: { id: randomUUID(), chatId: await pair(ada, ben), body: 'Buy my pills' },
  });
  server.clock.advance(1);
  await ada.call('reportUser', {
    body: { id: reportId, userId: ben.id, messageId: message.id, text: 'Spam' },
  });

  const [list, newest, ticket, report, ambiguous] = await Promise.all([
    operator('tickets'),
    operator('tickets', 'list', '--limit', '1'),
    operator('tickets', 'read', 'AAAA1'),
    operator('tickets', 'read', reportId),
    operator('tickets', 'read', 'aaaa'),
  ]);
  expect(list.out).toMatch(
    /^ID.*\naaaa2222 .* report +Ada +Spam\naaaa1111 .* message +Ben\\u001b\[2J\\u202e +Help me From .*\n$/,
  );
  expect(newest.out).toMatch(/Spam\nThere are older tickets/);
  expect(ticket.out).toContain(
    '> Help\\u000dme\n> From  \\u009b31mthe boss\n\nDiagnostics\n  os\\u0007  iOS\\u000a18\n',
  );
  expect(report.out).toMatch(
    /From +Ada <ada@example.com>.*\nAbout +Ben.* <ben@example.com>[^]*> Spam[^]*Buy my pills/,
  );
  expect(list.out + ticket.out + report.out).toMatch(/^[ -~\n]+$/);
  expect(ambiguous).toEqual(failure('Several tickets match'));
});

test("the challenge's goal is set for this week or a later one", async () => {
  const { server, ada, operator } = await runningServer();
  const today = utcDateOf(server.clock.nowMs());
  await ada.call('getChallenge');
  const [now] = await Promise.all([
    operator('challenge', 'goal', '1,500'),
    operator('challenge', 'goal', '70', '--week', addWeeks(today, 2)),
  ]);
  expect(now.out).toContain('is 1500 check-ins.');
  expect((await ada.call('getChallenge')).goal).toBe(1500);
  server.clock.advance(14 * DAY_MS);
  expect((await ada.call('getChallenge')).goal).toBe(70);
});
