import { expect, test, vi } from 'vitest';
import { mailServerForTest } from '../../testing/mail';
import { askToSkip, decide, pair } from '../../testing/partners';
import { TWO_SERVERS, runJobsAt, serverForTest } from '../../testing/vitest';

const FRIDAY = '2027-01-08';

async function setUp() {
  const mail = await mailServerForTest();
  const server = await serverForTest({ SMTP_URL: mail.url, LOG_LEVEL: 'silent' });
  const [ada, ben] = [await server.signIn({ displayName: 'Ada' }), await server.signIn()];
  await ada.saveRoutine();
  const chatId = await pair(ada, ben);
  const request = await askToSkip(ada, ben, FRIDAY, 'Dentist');
  const sends = server.servicesOfEach.map(({ mailer }) => vi.spyOn(mailer, 'send'));
  const tries = () => sends.flatMap(({ mock }) => mock.results);
  // Mail leaves after the job's commit, so the job's end is not the mail's.
  async function triesBy(time) {
    await runJobsAt(server, `2027-01-04T${time}Z`);
    await Promise.allSettled(tries().map(({ value }) => value));
    await ada.call('getMe');
    return tries().length;
  }
  return { server, mail, ada, ben, chatId, request, triesBy };
}

test(
  'a request unseen for 15 minutes is mailed once, with a link and without the reason',
  TWO_SERVERS,
  async () => {
    const { mail, ben, request, triesBy } = await setUp();
    expect([await triesBy('12:14:59'), await triesBy('12:15'), await triesBy('18:00')]).toEqual([0, 1, 1]);
    expect(mail.inbox).toMatchObject([{ to: [ben.email] }]);
    const message = mail.inbox[0].message.replaceAll('=\r\n', '');
    expect(message).toContain('Subject: Ada asks to skip Friday 8 January');
    expect(message).toContain(request.id);
    expect(message).not.toContain('Dentist');
  },
);

test.each([
  ['', 'Open the app to approve or decline.'],
  ['https://train.example.com', 'https://train.example.com/skips/'],
])('with PUBLIC_URL "%s", a real server’s mail has no link to localhost', async (PUBLIC_URL, line) => {
  const { server, mail } = await setUp();
  await server.restart({ DEMO_SIGN_IN: '0', PUBLIC_URL });
  const send = vi.spyOn(server.services.mailer, 'send');
  await runJobsAt(server, '2027-01-04T12:15Z');
  await send.mock.results[0].value;
  const message = mail.inbox[0].message.replaceAll('=\r\n', '');
  expect(message).toContain(line);
  expect(message).not.toContain('http://localhost');
});

const readChat = ({ ben, chatId }) => ben.call('markChatRead', { params: { chatId }, body: { seq: 100 } });

test.each(
  Object.entries({
    'the card was seen': readChat,
    'mail is switched off': ({ ben }) =>
      ben.call('switchTopic', { params: { topic: 'skip-mail' }, body: { enabled: false } }),
    'it was answered': ({ ben, request }) => decide(ben, request),
    'the partnership ended': ({ ada, ben }) => ben.call('endPartnership', { params: { userId: ada.id } }),
  }),
)('nothing is mailed when %s', async (_name, act) => {
  const scene = await setUp();
  await act(scene);
  expect(await scene.triesBy('12:15')).toBe(0);
});

test('having read the chat before a card came is not having seen it', async () => {
  const scene = await setUp();
  await readChat(scene);
  await askToSkip(scene.ada, scene.ben, '2027-01-06');
  expect(await scene.triesBy('12:15')).toBe(1);
  expect(scene.mail.inbox[0].message).toContain('Wednesday 6 January');
});

test('a mail that met an outage is sent once afterwards, even across a restart', TWO_SERVERS, async () => {
  const { server, mail, ben, triesBy } = await setUp();
  const retry = server.services.db.selectFrom('jobs').select('dueAtMs').where('kind', '=', 'skip-mail');
  mail.failing = true;
  expect(await triesBy('12:15')).toBe(1);
  await expect.poll(() => retry.execute()).toEqual([{ dueAtMs: Date.parse('2027-01-04T12:20Z') }]);

  mail.failing = false;
  await server.restart();
  const sends = server.servicesOfEach.map(({ mailer }) => vi.spyOn(mailer, 'send'));
  await runJobsAt(server, '2027-01-04T12:20Z');
  await expect.poll(() => mail.inbox, { timeout: 5000 }).toMatchObject([{ to: [ben.email] }]);
  await runJobsAt(server, '2027-01-04T18:00Z');
  expect(sends.flatMap(({ mock }) => mock.calls)).toHaveLength(1);
});

test('an address that the mail server rejects is not tried again', async () => {
  const { mail, triesBy } = await setUp();
  mail.recipientReply = { responseCode: 550, message: '5.1.1 No such user' };
  expect([await triesBy('12:15'), await triesBy('18:00')]).toEqual([1, 1]);
});
