import { expect, test } from 'vitest';
import { bookHoliday } from '../../testing/holidays';
import { alerts, askToSkip, decide, nudge, pair } from '../../testing/partners';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

const MONDAY = '2027-01-04';

async function setUp(timezone = 'UTC') {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn({ displayName: 'Ada' }), await server.signIn({ timezone })];
  await ben.saveRoutine();
  await pair(ada, ben);
  return { server, ada, ben };
}

const stateFor = async (person) => (await person.call('listPartners')).partners[0].nudge;

test("each partner can nudge once in each of the other's days", TWO_SERVERS, async () => {
  const { server, ada, ben } = await setUp('Asia/Tokyo');
  const cat = await server.signIn({ displayName: 'Cat' });
  await pair(cat, ben);
  const atOnce = await Promise.allSettled([nudge(ada, ben), nudge(ada, ben)]);
  expect(atOnce.flatMap(({ reason }) => reason ?? [])).toMatchObject([{ code: 'already-nudged' }]);
  expect([await stateFor(ada), await stateFor(cat)]).toEqual(['sent', 'ready']);
  await nudge(cat, ben);

  server.clock.set('2027-01-04T14:59Z');
  expect(await stateFor(ada)).toBe('sent');
  server.clock.set('2027-01-04T15:00Z');
  await nudge(ada, ben);
  expect(await alerts(ben, 'nudge')).toMatchObject([
    {
      aboutUserId: ada.id,
      title: 'Ada nudged you',
      body: '3 sessions to go this week. Time to train today?',
    },
    { aboutUserId: cat.id },
    { aboutUserId: ada.id },
  ]);
});

test('a nudge asks only for what holds the streak after a pause', async () => {
  const { server, ada, ben } = await setUp();
  server.clock.set('2027-01-08T10:00Z');
  await ben.saveRoutine({ paused: true });
  server.clock.set('2027-01-10T10:00Z');
  await ben.saveRoutine({ paused: false });
  await nudge(ada, ben);
  expect((await alerts(ben, 'nudge'))[0].body).toMatch(/^1 session to go/);
});

test.each(
  Object.entries({
    done: ({ ben }) => ben.checkIn(),
    excused: async ({ ada, ben }) => decide(ada, await askToSkip(ben, ada, MONDAY)),
    holiday: ({ ben }) => bookHoliday(ben, MONDAY),
    paused: ({ ben }) => ben.saveRoutine({ paused: true }),
  }),
)('a day that is %s takes no nudge', async (_state, cover) => {
  const { ada, ben } = await setUp();
  await cover({ ada, ben });
  expect(await stateFor(ada)).toBe('not-needed');
  await expect(nudge(ada, ben)).rejects.toMatchObject({ code: 'nudge-not-needed' });
});

test('only a partner can nudge, and pairing again gives no second one', async () => {
  const { ada, ben } = await setUp();
  await nudge(ada, ben);
  await ada.call('endPartnership', { params: { userId: ben.id } });
  for (const other of [ben, ada])
    await expect(nudge(ada, other)).rejects.toMatchObject({ code: 'not-a-partner' });
  await pair(ada, ben);
  expect(await stateFor(ada)).toBe('sent');
});

test('the sender cannot tell that nudges are switched off', async () => {
  const { ada, ben } = await setUp();
  await ben.call('switchTopic', { params: { topic: 'nudges' }, body: { enabled: false } });
  await nudge(ada, ben);
  expect([await stateFor(ada), await alerts(ben, 'nudge')]).toEqual(['sent', []]);
});
