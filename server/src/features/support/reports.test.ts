import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand } from '../../testing/command';
import { usersIn } from '../../testing/groups';
import { messagesIn, say } from '../../testing/messages';
import { askToSkip, pair } from '../../testing/partners';
import { serverForTest } from '../../testing/vitest';

test('a report whose reply was lost can be repeated after a block has ended the chat', async () => {
  const server = await serverForTest();
  const { Ada: ada, Ben: ben } = await usersIn(server, { Ada: 'UTC', Ben: 'UTC' });
  const { id: messageId } = await say(ben, await pair(ada, ben), 'Just give up');
  const body = { id: randomUUID(), userId: ben.id, messageId, text: 'Unkind' };
  await ada.call('reportUser', { body });
  await ada.call('blockUser', { params: { userId: ben.id } });

  await ada.call('reportUser', { body });
  expect(await server.services.db.selectFrom('tickets').select('id').execute()).toEqual([{ id: body.id }]);
});

async function partners() {
  const server = await serverForTest();
  const { ada, ben, cat } = await usersIn(server, { ada: 'UTC', ben: 'UTC', cat: 'UTC' });
  const { DATA_DIR, DATABASE_URL } = server.services.settings;
  async function report(messageId) {
    const id = randomUUID();
    await ada.call('reportUser', { body: { id, userId: ben.id, messageId, text: 'Unkind' } });
    return server.services.db.selectFrom('tickets').selectAll().where('id', '=', id).executeTakeFirst();
  }
  const tickets = async (...words) => (await runCommand({ DATA_DIR, DATABASE_URL }, 'tickets', ...words)).out;
  return { ada, ben, cat, chatId: await pair(ada, ben), report, tickets, DATA_DIR };
}

test("a report copies a card and the person's latest words, but only what the reporter was sent", async () => {
  const { ada, ben, cat, chatId, report } = await partners();
  await askToSkip(ben, ada, '2027-01-08', 'A rude reason');
  const [card] = await messagesIn(ada, chatId);
  expect(JSON.parse((await report(card.id)).diagnostics)).toMatchObject({
    date: '2027-01-08',
    reason: 'A rude reason',
  });

  await ben.call('decideSkip', {
    params: await askToSkip(ada, ben, '2027-01-08'),
    body: { decision: 'declined', note: 'A rude note' },
  });
  await say(ben, chatId, 'A rude message');
  await say(ada, chatId, 'Private');
  const { diagnostics } = await report((await say(ben, await pair(ben, cat), 'Private')).id);
  expect(diagnostics).toMatch(/A rude message.*A rude note.*A rude reason/);
  expect(diagnostics).not.toContain('Private');

  await ben.call('endPartnership', { params: { userId: ada.id } });
  expect(await report(card.id)).toMatchObject({ text: 'Unkind', diagnostics: '{}' });
});

test("a reported photo outlives its removal, and only the reporter's words outlive the account", async () => {
  const { ada, ben, chatId, report, tickets, DATA_DIR } = await partners();
  await ben.checkIn({ placeName: 'A rude place' });
  const [{ id: messageId, checkIn }] = await messagesIn(ada, chatId);
  const thumbnail = await ada.call('getPhoto', { params: checkIn, query: { size: 'thumbnail' } });
  const { id } = await report(messageId);
  await ben.call('removeCheckInPhoto', { params: checkIn });

  expect(await tickets('read', id)).toMatch(/tickets photo[^]*place +A rude place/);
  await tickets('photo', id, join(DATA_DIR, 'copy.jpg'));
  expect(await readFile(join(DATA_DIR, 'copy.jpg'))).toEqual(thumbnail);

  await ben.call('deleteMe');
  expect(await tickets('read', id)).toMatch(
    /\(report\)[^]*About +an account that has since been deleted\n\n> Unkind\n$/,
  );
});
