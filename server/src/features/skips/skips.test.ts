import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { askToSkip, pair } from '../../testing/partners';
import { serverForTest } from '../../testing/vitest';

const [MON, WED, FRI] = ['2027-01-04', '2027-01-06', '2027-01-08'];
const decide = (person, { id }, decision = 'approved') =>
  person.call('decideSkip', { params: { id }, body: { decision } });
const withdraw = (person, { id }) => person.call('withdrawSkip', { params: { id } });
const stateOf = async (person, { id }) =>
  (await person.call('getSkipRequest', { params: { id } })).skipRequest.status;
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
const alerts = async (person, kind) =>
  (await person.call('listNotifications', { query: {} })).notifications.filter((item) => item.kind === kind);

async function setUp(settings?) {
  const server = await serverForTest(settings);
  const [ada, ben, cat] = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  await ada.saveRoutine();
  await pair(ada, ben);
  await pair(ada, cat);
  const runJobsAt = async (instant) => {
    server.clock.set(instant);
    await server.runJobs();
    await server.runJobs();
  };
  return { server, ada, ben, cat, runJobsAt };
}

test('a declined day can be asked of another partner, whose double tap saves the streak once', async () => {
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
});

test('two approvals at once share the last slot, and training frees one for the other', async () => {
  const { ada, ben, cat } = await setUp();
  const monday = await decide(ben, await askToSkip(ada, ben, MON));
  const [ofBen, ofCat] = [await askToSkip(ada, ben, WED), await askToSkip(ada, cat, FRI)];
  const approveBoth = async () => (await outcomes([decide(ben, ofBen), decide(cat, ofCat)])).sort();
  expect(await approveBoth()).toEqual(['approved', 'skip-no-skips-left']);
  await ada.checkIn();
  expect(await stateOf(ada, monday)).toBe('withdrawn');
  expect(await approveBoth()).toEqual(['approved', 'approved']);
  expect(await excused(ada)).toBe(2);
});

test('approval against withdrawal ends in one state, and the loser is told which', async () => {
  const { ada, ben } = await setUp();
  const request = await askToSkip(ada, ben, FRI);
  const answers = await outcomes([decide(ben, request), withdraw(ada, request)]);
  const state = await stateOf(ada, request);
  expect(answers.sort()).toEqual([state, `skip-${state}`].sort());
  expect(await excused(ada)).toBe(state === 'approved' ? 1 : 0);
});

test('the decider is reminded once, and is too late after midnight even before any job has run', async () => {
  const { server, ada, ben, runJobsAt } = await setUp();
  const request = await askToSkip(ada, ben, MON);
  await runJobsAt('2027-01-04T20:59Z');
  expect(await alerts(ben, 'skip-reminder')).toHaveLength(0);
  await runJobsAt('2027-01-04T21:00Z');
  expect(await alerts(ben, 'skip-reminder')).toHaveLength(1);
  server.clock.set('2027-01-05T00:05Z');
  await expect(decide(ben, request)).rejects.toMatchObject({ code: 'skip-expired' });
  await runJobsAt('2027-01-05T00:06Z');
  expect(await alerts(ada, 'skip-expired')).toHaveLength(1);
});

test('a request unseen for 15 minutes is mailed once, unless that is switched off', async () => {
  const recipients = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      await text(stream);
      recipients.push(envelope.rcptTo[0].address);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const { ada, ben, cat, runJobsAt } = await setUp({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  });
  await cat.call('switchTopic', { params: { topic: 'skip-mail' }, body: { enabled: false } });
  const { chatId } = await askToSkip(ada, ben, MON);
  await ben.call('markChatRead', { params: { chatId }, body: { seq: 100 } });
  await askToSkip(ada, ben, WED);
  await askToSkip(ada, cat, FRI);
  await runJobsAt('2027-01-04T12:14Z');
  expect(recipients).toEqual([]);
  await runJobsAt('2027-01-04T12:15Z');
  await runJobsAt('2027-01-04T13:00Z');
  await expect.poll(() => recipients, { timeout: 5000 }).toEqual([ben.email]);
});

test('an at-risk user and each partner are told once a day from 09:00, and not for days of downtime', async () => {
  const { ada, ben, cat, runJobsAt } = await setUp();
  for (const [instant, count] of [
    ['05T08:59', 0],
    ['05T09:00', 1],
    ['05T15:00', 1],
    ['08T09:00', 2],
  ]) {
    await ada.saveRoutine();
    await runJobsAt(`2027-01-${instant}Z`);
    for (const person of [ada, ben, cat]) expect(await alerts(person, 'at-risk')).toHaveLength(count);
  }
});
