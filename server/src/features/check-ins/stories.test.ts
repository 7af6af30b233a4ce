import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { trainAt } from '../../testing/groups';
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
