import { DAY_MS } from '@fitness/core';
import { expect, test } from 'vitest';
import { northOfGym } from '../../testing';
import { groupIn } from '../../testing/group-scene';
import { formGroup, join, leaderboardOf, leave, standingsOf } from '../../testing/groups';
import { cardOf, messagesIn, question, say } from '../../testing/messages';
import { alerts, pair } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt } from '../../testing/vitest';

async function setUp(bensZone = 'UTC') {
  const { Ada: ada, Ben: ben, Cat: cat, ...scene } = await groupIn({ Ada: 'UTC', Ben: bensZone, Cat: 'UTC' });
  const marksIn = async (group, week) =>
    (await leaderboardOf(ben, group, week)).rows.find(({ userId }) => userId === ada.id).marks;
  return { ...scene, chatId: scene.group.chatId, ada, ben, cat, marksIn };
}

const ask = (person, { id }) => person.call('questionCheckIn', { params: { id } });
const takeBack = (person, { id }) => person.call('takeBackQuestion', { params: { id } });

test(
  'a question shows in its own chat and table, changes no score, and is told once',
  TWO_SERVERS,
  async () => {
    const { ada, ben, cat, group, chatId, marksIn } = await setUp();
    const [otherGroup, pairChatId] = [await formGroup(ada, ben), await pair(ada, ben)];
    const checkIn = await ada.checkIn();
    const card = await question(ben, chatId, checkIn);
    await Promise.all([ask(cat, card), ask(cat, card), ask(ben, card)]);

    expect((await cardOf(ada, chatId, checkIn)).questionedBy).toEqual([ben.id, cat.id]);
    for (const id of [otherGroup.chatId, pairChatId])
      expect((await cardOf(ada, id, checkIn)).questionedBy).toEqual([]);
    expect(await marksIn(group)).toMatchObject({ questioned: 1 });
    expect(await marksIn(otherGroup)).toMatchObject({ questioned: 0 });
    expect(await standingsOf(ben, group)).toEqual(['1 Ada 1', '- Ben 0', '- Cat 0']);
    const proofIn = async ({ id }) =>
      (await ben.call('listMemberCheckIns', { params: { id, userId: ada.id }, query: {} })).checkIns[0].card;
    expect(await proofIn(group)).toEqual({ id: card.id, chatId, questionedBy: [ben.id, cat.id] });
    expect((await proofIn(otherGroup)).questionedBy).toEqual([]);

    await Promise.all([takeBack(ben, card), takeBack(ben, card), takeBack(ada, card)]);
    expect(await alerts(ada, 'questioned')).toMatchObject([
      { aboutUserId: ben.id, read: false, path: `/chat/${chatId}?message=${card.id}` },
    ]);
    expect((await takeBack(cat, card)).message.questionedBy).toEqual([]);
    expect(await marksIn(group)).toMatchObject({ questioned: 0 });
    expect(await alerts(ada, 'questioned')).toMatchObject([
      { body: 'The question was taken back.', read: true },
    ]);
    await question(ben, pairChatId, checkIn);
    expect(await alerts(ada, 'questioned')).toHaveLength(1);
  },
);

test("only someone else's counted check-in can be questioned, by someone who sees its card", async () => {
  const { server, clock, ada, ben, cat, group, chatId } = await setUp();
  const card = await cardOf(ben, chatId, await ada.checkIn());
  clock.advance(1000);
  const uncounted = await cardOf(ben, chatId, await ada.checkIn());
  for (const [person, message] of [
    [ada, card],
    [ben, uncounted],
    [ben, await say(ada, chatId, 'Done')],
  ])
    await expect(ask(person, message)).rejects.toMatchObject({ code: 'cannot-question' });

  const newcomer = await server.signIn();
  await join(newcomer, group);
  await ada.call('blockUser', { params: { userId: ben.id } });
  await cat.call('blockUser', { params: { userId: ada.id } });
  for (const person of [newcomer, ben, cat])
    await expect(ask(person, card)).rejects.toMatchObject({ status: 404 });
  expect((await messagesIn(ada, chatId)).flatMap(({ questionedBy }) => questionedBy)).toEqual([]);
  expect(await alerts(ada, 'questioned')).toEqual([]);
});

test("questions end when the author's week closes, not the asker's", async () => {
  const { clock, ada, ben, cat, chatId } = await setUp('America/Los_Angeles');
  const card = await cardOf(ben, chatId, await ada.checkIn());
  clock.set('2027-01-11T05:59Z');
  await ask(cat, card);
  clock.set('2027-01-11T06:00Z');
  await expect(ask(ben, card)).rejects.toMatchObject({ code: 'week-closed' });
  expect((await ask(cat, card)).message.questionedBy).toEqual([cat.id]);
});

test('a move west keeps questions open with the week, and a move east does not end them early', async () => {
  const { clock, ada, ben, cat, chatId } = await setUp('America/Los_Angeles');
  const cards = [
    await cardOf(ben, chatId, await ada.checkIn()),
    await cardOf(ben, chatId, await cat.checkIn()),
  ];
  await ada.call('updateMe', { body: { timezone: 'America/Los_Angeles' } });
  await cat.call('updateMe', { body: { timezone: 'Asia/Tokyo' } });
  clock.set('2027-01-11T05:59Z');
  expect((await ask(ben, cards[1])).message.questionedBy).toEqual([ben.id]);
  clock.set('2027-01-11T13:59Z');
  expect((await ask(ben, cards[0])).message.questionedBy).toEqual([ben.id]);
});

test('blocking the asker does not clear the mark, and withdrawing the check-in does', async () => {
  const { ada, ben, cat, group, chatId, marksIn } = await setUp();
  const checkIn = await ada.checkIn();
  await question(cat, chatId, checkIn);
  await question(ben, chatId, checkIn);
  await ada.call('blockUser', { params: { userId: ben.id } });
  expect((await cardOf(ada, chatId, checkIn)).questionedBy).toEqual([cat.id]);
  expect((await cardOf(cat, chatId, checkIn)).questionedBy).toEqual([cat.id, ben.id]);
  await ada.call('withdrawCheckIn', { params: checkIn });
  expect(await marksIn(group)).toBeUndefined();
  expect(await alerts(ada, 'questioned')).toMatchObject([{ body: 'You withdrew that check-in.' }]);
});

test('deleting every place, so as to count anywhere, leaves a mark of its own', async () => {
  const { clock, ada, group, marksIn } = await setUp();
  const place = await ada.savePlace();
  await ada.checkIn();
  await ada.call('deletePlace', { params: place });
  clock.advance(DAY_MS);
  await ada.checkIn(northOfGym(6500));
  expect(await marksIn(group)).toEqual({ questioned: 0, photosRemoved: 0, atNewPlace: 1, unregistered: 1 });
});

test("a row's marks are frozen with the final table, and are on the winner's card", async () => {
  const { server, clock, ada, ben, group, chatId, marksIn } = await setUp();
  await ada.savePlace();
  const made = [];
  for (let day = 0; day < 4; day += 1) {
    made.push(await ada.checkIn());
    clock.advance(DAY_MS);
  }
  const card = await question(ben, chatId, made[0]);
  for (const params of made.slice(0, 2)) await ada.call('removeCheckInPhoto', { params });
  const marks = { questioned: 1, photosRemoved: 2, atNewPlace: 3, unregistered: 0 };
  expect(await marksIn(group)).toEqual(marks);

  await runJobsAt(server, '2027-01-11T05:59Z');
  // The job has not run, and the table is final all the same.
  clock.set('2027-01-11T06:00Z');
  await takeBack(ben, card);
  await ada.call('removeCheckInPhoto', { params: made[3] });
  expect(await marksIn(group, '2027-W01')).toEqual(marks);
  expect((await messagesIn(ben, chatId)).at(-1).winner).toMatchObject({ userId: ada.id, checkIns: 4, marks });
});

test('an author who has left the group is not told of a question in it', async () => {
  const { ada, ben, group, chatId } = await setUp();
  const checkIn = await ada.checkIn();
  await leave(ada, group);
  expect((await question(ben, chatId, checkIn)).questionedBy).toEqual([ben.id]);
  expect(await alerts(ada, 'questioned')).toEqual([]);
});

test('an author cannot close their week to questions by visiting another time zone', async () => {
  const { clock, ada, ben, chatId } = await setUp();
  await formGroup(ada);
  clock.set('2027-01-10T17:30Z');
  const checkIn = await ada.checkIn();
  for (const timezone of ['Pacific/Auckland', 'UTC']) await ada.call('updateMe', { body: { timezone } });
  expect((await question(ben, chatId, checkIn)).questionedBy).toEqual([ben.id]);
});

test('a question after one that was taken back makes the same alert unread again', async () => {
  const { ada, ben, cat, chatId } = await setUp();
  const card = await question(ben, chatId, await ada.checkIn());
  await takeBack(ben, card);
  await ask(cat, card);
  expect(await alerts(ada, 'questioned')).toMatchObject([
    { title: 'Cat has a question about your check-in', body: expect.stringContaining('reply'), read: false },
  ]);

  await takeBack(cat, card);
  await ada.call('switchTopic', { params: { topic: 'questions' }, body: { enabled: false } });
  await ask(ben, card);
  expect(await alerts(ada, 'questioned')).toMatchObject([{ read: true }]);
});
