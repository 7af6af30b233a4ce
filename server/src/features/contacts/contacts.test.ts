import { HOUR_MS, LIMITS } from '@fitness/core';
import { expect, test } from 'vitest';
import { findContacts, hashOfNumber } from '../../testing/contacts';
import { readEveryTable } from '../../testing/contents';
import { usersIn } from '../../testing/groups';
import { messagesIn } from '../../testing/messages';
import { alerts } from '../../testing/partners';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

const [ADAS, BENS, CATS, UNKNOWN] = ['+447400000001', '+447400000002', '+447400000003', '+447400000004'];

const about = ({ id }) => ({ params: { userId: id } });

/** Ada has Ben's number, and nobody has Cat's. */
async function scene() {
  const server = await serverForTest();
  const people = await usersIn(server, { ada: 'UTC', ben: 'UTC', cat: 'UTC' });
  await findContacts(people.ben, BENS);
  await findContacts(people.cat, CATS);
  const matches = await findContacts(people.ada, ADAS, UNKNOWN, ADAS, BENS, UNKNOWN);
  return { server, matches, ...people };
}

test('only keyed hashes are stored, and deleting the number removes them', TWO_SERVERS, async () => {
  const { server, matches, ada, ben } = await scene();
  expect(matches).toEqual([{ userId: ben.id, displayName: 'ben', avatarUrl: null, contactIndex: 2 }]);
  const stored = await readEveryTable(server);
  expect(stored.contactHashes).toHaveLength(3);
  expect(stored.notifications).toEqual([]);
  for (const number of [ADAS, BENS, UNKNOWN])
    expect(JSON.stringify(stored)).not.toContain(hashOfNumber(number));
  await expect(ada.call('matchContacts', { body: { phoneHash: ADAS, contactHashes: [] } })).rejects.toThrow(
    'never the numbers',
  );

  await server.restart();
  expect(await findContacts(ben, BENS, ADAS)).toHaveLength(1);
  expect(await ada.call('getContactMatching')).toEqual({ enabled: true });
  await ada.call('deletePhoneNumber');
  expect(await ada.call('getContactMatching')).toEqual({ enabled: false });
  const { users, contactHashes } = await readEveryTable(server);
  expect(users).toContainEqual(expect.objectContaining({ id: ada.id, phoneHash: null }));
  expect(contactHashes).toMatchObject([{ ownerId: ben.id }]);
  expect(await findContacts(ben, BENS, ADAS)).toEqual([]);
});

test('a search takes up to 10,000 numbers, five times an hour', async () => {
  const { server, ada, ben } = await scene();
  const many = Array.from({ length: LIMITS.contactHashes - 1 }, (_, index) => `+1555${index}`);
  expect(await findContacts(ada, ADAS, ...many, BENS)).toMatchObject([
    { userId: ben.id, contactIndex: 9999 },
  ]);
  await expect(findContacts(ada, ADAS, ...many, BENS, CATS)).rejects.toThrow('At most 10,000');

  for (let search = 3; search <= 5; search++) await findContacts(ada, ADAS);
  await ada.call('deletePhoneNumber');
  await expect(findContacts(ada, ADAS)).rejects.toMatchObject({ status: 429 });
  server.clock.advance(HOUR_MS);
  expect(await findContacts(ada, ADAS, BENS)).toHaveLength(1);
});

test('only a match can be asked, and nothing is shared until they accept', TWO_SERVERS, async () => {
  const { ada, ben, cat } = await scene();
  for (const [asker, asked] of [
    [ada, cat],
    [ben, ada],
    [ada, ada],
  ])
    await expect(asker.call('requestPartnership', about(asked))).rejects.toMatchObject({ status: 404 });
  await ada.call('requestPartnership', about(ben));
  await expect(ada.call('acceptPartnership', about(ben))).rejects.toMatchObject({ status: 404 });
  expect(await ben.call('listPartnerRequests')).toMatchObject({ received: [{ userId: ada.id }], sent: [] });

  await ben.checkIn();
  expect(await ada.call('listStories')).toEqual({ stories: [] });
  expect((await ada.call('listPartners')).partners).toEqual([]);

  const [first, again] = await Promise.all([1, 2].map(() => ben.call('acceptPartnership', about(ada))));
  expect(again).toEqual(first);
  expect(await messagesIn(ada, first.chatId)).toEqual([]);
  expect(await ada.call('listPartnerRequests')).toEqual({ received: [], sent: [] });
  await ben.checkIn();
  expect((await ada.call('listStories')).stories).toMatchObject([{ checkIns: [{ userId: ben.id }] }]);
});

test('a declined request is gone and alerts once, and two who ask each other are partners', async () => {
  const { ada, ben } = await scene();
  await ada.call('requestPartnership', about(ben));
  await ben.call('dropPartnerRequest', about(ada));
  expect(await ada.call('listPartnerRequests')).toEqual({ received: [], sent: [] });
  await expect(ben.call('acceptPartnership', about(ada))).rejects.toMatchObject({ status: 404 });
  await ada.call('requestPartnership', about(ben));
  expect(await alerts(ben, 'partner-requested')).toHaveLength(1);

  await findContacts(ben, BENS, ADAS);
  await ben.call('requestPartnership', about(ada));
  expect((await ada.call('listPartners')).partners).toMatchObject([{ userId: ben.id }]);
});

test('a number that two accounts claim matches neither, until one gives it up', async () => {
  const { ada, ben, cat } = await scene();
  await findContacts(cat, BENS);
  expect(await findContacts(ada, ADAS, BENS)).toEqual([]);
  await expect(ada.call('requestPartnership', about(cat))).rejects.toMatchObject({ status: 404 });
  await cat.call('deletePhoneNumber');
  expect(await findContacts(ada, ADAS, BENS)).toMatchObject([{ userId: ben.id }]);
});
