import { expect, test } from 'vitest';
import { groupIn } from '../../testing/group-scene';
import { alerts, askToSkip, decide, pair, stateOf } from '../../testing/partners';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

const [MON, WED, FRI] = ['2027-01-04', '2027-01-06', '2027-01-08'];
const withdraw = (person, { id }) => person.call('withdrawSkip', { params: { id } });
const excused = async (person) => (await person.call('getHome')).week.excused;
const outcomes = (calls) =>
  Promise.all(
    calls.map((call) =>
      call.then(
        ({ status }) => status,
        ({ code }) => code,
      ),
    ),
  );

async function setUp() {
  const server = await serverForTest();
  const [ada, ben, cat] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  await ada.saveRoutine();
  await pair(ada, ben);
  await pair(ada, cat);
  return { server, ada, ben, cat };
}

test(
  'a declined day can be asked of another partner, whose double tap saves the streak once',
  TWO_SERVERS,
  async () => {
    const { ada, ben, cat } = await setUp();
    await ada.saveRoutine({ sessionsPerWeek: 1 });
    const first = await askToSkip(ada, ben, FRI);
    await expect(askToSkip(ada, cat, FRI)).rejects.toMatchObject({ code: 'skip-pending' });
    await expect(decide(ada, first)).rejects.toMatchObject({ status: 403 });
    await decide(ben, first, 'declined');
    await expect(decide(ben, first)).rejects.toMatchObject({ code: 'skip-declined' });
    const second = await askToSkip(ada, cat, FRI);
    expect(await outcomes([decide(cat, second), decide(cat, second)])).toEqual(['approved', 'approved']);
    expect(await ada.call('getHome')).toMatchObject({ streak: { current: 1 }, week: { excused: 1 } });
    expect(await alerts(ada, 'skip-decided')).toHaveLength(2);
  },
);

test(
  'two approvals at once share the last slot, and training frees one for the other',
  TWO_SERVERS,
  async () => {
    const { ada, ben, cat } = await setUp();
    const monday = await decide(ben, await askToSkip(ada, ben, MON));
    const [ofBen, ofCat] = [await askToSkip(ada, ben, WED), await askToSkip(ada, cat, FRI)];
    const approveBoth = async () => (await outcomes([decide(ben, ofBen), decide(cat, ofCat)])).sort();
    expect(await approveBoth()).toEqual(['approved', 'skip-no-skips-left']);
    await ada.checkIn();
    expect(await stateOf(ada, monday)).toBe('withdrawn');
    expect(await approveBoth()).toEqual(['approved', 'approved']);
    expect(await excused(ada)).toBe(2);
  },
);

test('approval against withdrawal ends in one state, and the loser is told which', TWO_SERVERS, async () => {
  const { ada, ben } = await setUp();
  const request = await askToSkip(ada, ben, FRI);
  const answers = await outcomes([decide(ben, request), withdraw(ada, request)]);
  const state = await stateOf(ada, request);
  expect(answers.sort()).toEqual([state, `skip-${state}`].sort());
  expect(await excused(ada)).toBe(state === 'approved' ? 1 : 0);
});

test('the count of recent skips leaves out days that are still to come', async () => {
  const { Ada, Ben } = await groupIn({ Ada: 'UTC', Ben: 'UTC' });
  await pair(Ada, Ben);
  for (const date of ['2027-01-04', '2027-01-11']) await decide(Ben, await askToSkip(Ada, Ben, date));
  const params = await askToSkip(Ada, Ben, '2027-01-06');
  expect((await Ben.call('getSkipRequest', { params })).outlook.skipsInLastFourWeeks).toBe(1);
});

test('the inbox stops asking for a decision once the request has ended', async () => {
  const { Ada, Ben } = await groupIn({ Ada: 'UTC', Ben: 'UTC' });
  await pair(Ada, Ben);
  const [first, second] = [await askToSkip(Ada, Ben, MON), await askToSkip(Ada, Ben, WED)];
  await askToSkip(Ada, Ben, FRI);
  await decide(Ben, first);
  await withdraw(Ada, second);
  expect(await alerts(Ben, 'skip-requested')).toMatchObject([
    { body: 'Approve or decline Friday 8 January.', read: false },
    { body: 'Wednesday 6 January: withdrawn.', read: true },
    { body: 'Monday 4 January: approved.', read: true },
  ]);
});
