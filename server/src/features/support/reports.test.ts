import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { usersIn } from '../../testing/groups';
import { say } from '../../testing/messages';
import { pair } from '../../testing/partners';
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
