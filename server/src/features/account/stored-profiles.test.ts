import { DEFAULT_DISPLAY_NAME } from '@fitness/core';
import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { standingsOf } from '../../testing/groups';
import { cardOf } from '../../testing/messages';
import { alerts, askToSkip, pair } from '../../testing/partners';

test('the upgrade takes direction overrides out of stored names, and leaves joiners', async () => {
  const { server, group, ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  await pair(ada, ben);
  const checkIn = await ada.checkIn();
  const { db } = server.services;
  const [stored, name] = ['\u202EAda \u2067👩‍🚀', 'Ada 👩‍🚀'];
  await db.updateTable('users').set({ displayName: '\u202E' }).execute();
  await db.updateTable('users').set({ displayName: stored }).where('id', '=', ada.id).execute();
  await db.updateTable('groups').set({ name: stored }).execute();
  await db.updateTable('checkIns').set({ placeName: stored }).execute();
  await askToSkip(ada, ben, '2027-01-06');
  await db.deleteFrom('migrations').where('name', 'like', '%-plain-names').execute();
  await server.restart();

  expect(await standingsOf(ben, group)).toEqual([`1 ${name} 1`, `- ${DEFAULT_DISPLAY_NAME} 0`]);
  expect(await cardOf(ben, group.chatId, checkIn)).toMatchObject({
    senderName: name,
    checkIn: { placeName: name },
  });
  expect(await ben.call('getGroup', { params: group })).toMatchObject({ name });
  expect(await alerts(ben, 'skip-requested')).toMatchObject([{ title: `${name} asks to skip a day` }]);
});

test('a stored picture from a sign-in provider can be removed', async () => {
  const { server, ada } = await groupIn({ ada: 'UTC' });
  await server.services.db.updateTable('users').set({ avatarUrl: 'https://example.com/ada.png' }).execute();
  await ada.call('removeProfilePhoto');
  expect((await ada.call('getMe')).avatarUrl).toBeNull();
});
