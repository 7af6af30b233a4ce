import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@fitness/core';
import { expect, test } from 'vitest';
import { transact } from '../../platform/transaction';
import { alerts, askToSkip, pair } from '../../testing/partners';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';
import { jobs } from '..';

/** Long enough for a request that nothing blocks to finish. */
const OVERTAKING_MS = 250;

const inviteFrom = async (person) => ({ params: await person.call('createInvite', { body: {} }) });
const accept = (person, link) =>
  person.call('acceptInvite', link).then(
    () => 'paired',
    ({ code }) => code,
  );
const partnerIds = async (person) => (await person.call('listPartners')).partners.map(({ userId }) => userId);
const crowd = (server, length) => Promise.all(Array.from({ length }, () => server.signIn()));

test('an invite that several people accept at once pairs exactly one', TWO_SERVERS, async () => {
  const [ada, ...others] = await crowd(await serverForTest(), 6);
  const link = await inviteFrom(ada);
  const answers = await Promise.all(others.map((person) => accept(person, link)));
  expect(answers.toSorted()).toEqual([...Array(4).fill('invite-invalid'), 'paired']);
  expect(await partnerIds(ada)).toEqual([others[answers.indexOf('paired')].id]);
  expect(await alerts(ada, 'partner-joined')).toHaveLength(1);
});

test("two people who accept each other's invites at once share one chat", TWO_SERVERS, async () => {
  const [ada, ben] = await crowd(await serverForTest(), 2);
  const [adas, bens] = [await inviteFrom(ada), await inviteFrom(ben)];
  const [first, second] = await Promise.all([ben.call('acceptInvite', adas), ada.call('acceptInvite', bens)]);
  expect(first).toEqual(second);
});

test(
  'the partner cap holds from both sides at once, and a refused invite works once there is room',
  TWO_SERVERS,
  async () => {
    const [ada, ben, cat, dan, eve, ...old] = await crowd(await serverForTest(), LIMITS.partners + 4);
    for (const person of old) await pair(ada, person);
    const attempts = [
      [ben, await inviteFrom(ada)],
      [cat, await inviteFrom(ada)],
      [ada, await inviteFrom(dan)],
      [ada, await inviteFrom(eve)],
    ];
    const answers = await Promise.all(attempts.map(([person, link]) => accept(person, link)));
    expect(answers.toSorted()).toEqual(['paired', ...Array(3).fill('too-many-partners')]);
    expect(await partnerIds(ada)).toHaveLength(50);
    expect((await Promise.all([ben, cat, dan, eve].map(partnerIds))).flat()).toEqual([ada.id]);

    await ada.call('endPartnership', { params: { userId: old[0].id } });
    expect(await accept(...attempts[answers.indexOf('too-many-partners')])).toBe('paired');
  },
);

test.each(['daily-review', 'skip-reminder'])(
  'a partnership that ends while the %s job runs leaves no alert behind',
  TWO_SERVERS,
  async (kind) => {
    const server = await serverForTest();
    const [ada, ben] = await crowd(server, 2);
    await ada.saveRoutine();
    await pair(ada, ben);
    const request = await askToSkip(ada, ben, '2027-01-05');
    server.clock.set('2027-01-05T21:00Z');

    let ending;
    await transact(server.services, async (tx) => {
      await jobs.find((job) => job.kind === kind).run(tx, kind === 'daily-review' ? ada.id : request.id);
      ending = ben.call('endPartnership', { params: { userId: ada.id } });
      await Promise.race([ending, sleep(OVERTAKING_MS)]);
    });
    await ending;
    expect((await ben.call('listNotifications', { query: {} })).notifications).toEqual([]);
  },
);
