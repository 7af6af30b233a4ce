import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { formGroup, leave, trainAt } from '../../testing/groups';
import { messagesIn, react } from '../../testing/messages';
import { pair } from '../../testing/partners';
import { serverForTest } from '../../testing/vitest';

const storiesOf = async (person) =>
  (await person.call('listStories')).stories.map(({ displayName, checkIns }) =>
    [displayName, ...checkIns.map(({ localTime }) => localTime)].join(' '),
  );

test("stories are partners' check-ins, the latest partner first, for 24 hours from capture", async () => {
  const zones = { ada: 'UTC', ben: 'Pacific/Pago_Pago', cy: 'UTC', fellowMember: 'UTC' };
  const { clock, ada, ben, cy, fellowMember } = await groupIn(zones);
  await pair(ada, ben);
  await pair(ada, cy);
  await trainAt(clock, ben, '2027-01-05T01:00Z');
  await trainAt(clock, cy, '2027-01-05T02:00Z', '2027-01-05T04:00Z');
  await ben.checkIn({ capturedAt: '2027-01-05T03:00Z' });
  await Promise.all([ada.checkIn(), fellowMember.checkIn()]);

  clock.set('2027-01-06T00:59:59Z');
  expect(await storiesOf(ada)).toEqual(['cy 02:00 04:00', 'ben 14:00 16:00']);
  expect(await storiesOf(fellowMember)).toEqual([]);
  clock.set('2027-01-06T01:00Z');
  expect(await storiesOf(ada)).toEqual(['cy 02:00 04:00', 'ben 16:00']);
  clock.set('2027-01-06T03:00Z');
  expect(await storiesOf(ada)).toEqual(['cy 04:00']);
});

test('a story goes with its photo or the partnership, and pairing again does not bring it back', async () => {
  const server = await serverForTest();
  const [ada, ben] = [
    await server.signIn({ displayName: 'ada' }),
    await server.signIn({ displayName: 'ben' }),
  ];
  await ben.checkIn();
  await pair(ada, ben);
  expect(await storiesOf(ada)).toEqual([]);

  const { id } = await ben.checkIn();
  await ben.checkIn();
  await ben.call('removeCheckInPhoto', { params: { id } });
  expect(await storiesOf(ada)).toEqual(['ben 12:00']);

  await ben.call('endPartnership', { params: { userId: ada.id } });
  expect(await storiesOf(ada)).toEqual([]);
  await pair(ada, ben);
  expect(await storiesOf(ada)).toEqual([]);

  await ben.checkIn();
  await ada.call('blockUser', { params: { userId: ben.id } });
  expect(await storiesOf(ada)).toEqual([]);
});

test("a story carries its card in the pair's chat, not the one in a shared group", async () => {
  const { ada, ben, group } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  const chatId = await pair(ada, ben);
  await ben.checkIn();
  const [card] = await messagesIn(ada, chatId);
  await react(ada, card);
  await react(ben, (await messagesIn(ben, group.chatId))[0]);

  expect((await ada.call('listStories')).stories).toMatchObject([
    { checkIns: [{ card: { id: card.id, chatId, reactions: [{ emoji: '💪', userId: ada.id }] } }] },
  ]);
});

test("a group lists each member's latest photo of my day, if I can see it in that group's chat", async () => {
  const { clock, group, ada, ben, cy } = await groupIn({ ada: 'America/New_York', ben: 'UTC', cy: 'UTC' });
  const photosIn = async ({ id }) =>
    (await ada.call('listGroups')).groups
      .find((each) => each.id === id)
      .todaysCheckIns.map(({ localTime }) => localTime);
  await trainAt(clock, cy, '2027-01-05T04:59Z');
  expect(await photosIn(group)).toEqual(['04:59']);
  await trainAt(clock, ben, '2027-01-05T05:00Z');
  expect(await photosIn(group)).toEqual(['05:00']);

  await trainAt(clock, cy, '2027-01-05T06:00Z');
  clock.set('2027-01-05T07:00Z');
  const { id } = await ben.checkIn();
  expect(await photosIn(group)).toEqual(['07:00', '06:00']);
  expect(await photosIn(await formGroup(ben, ada))).toEqual([]);

  await ben.call('removeCheckInPhoto', { params: { id } });
  await cy.call('blockUser', { params: { userId: ada.id } });
  expect(await photosIn(group)).toEqual(['05:00']);
});

test('a group does not list the photo of someone who has left it for another of mine', async () => {
  const { group, ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
  await formGroup(ada, ben);
  await ben.checkIn();
  await leave(ben, group);
  const { groups } = await ada.call('listGroups');
  expect(groups.find(({ id }) => id === group.id).todaysCheckIns).toEqual([]);
  expect(groups.find(({ id }) => id !== group.id).todaysCheckIns).toHaveLength(1);
});
