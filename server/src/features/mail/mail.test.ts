import { BACKGROUND_HEADER } from '@fitness/core';
import { expect, test } from 'vitest';
import { bookHoliday } from '../../testing/holidays';
import { mailScene, switchTopic } from '../../testing/mail-scene';
import { messagesIn, say } from '../../testing/messages';
import { alerts, askToSkip, nudge, pair } from '../../testing/partners';
import { TWO_SERVERS } from '../../testing/vitest';

const [MONDAY, FRIDAY] = ['2027-01-04', '2027-01-08'];
const ASKS = 'Ben: Ada asks to skip a day';

test('an unseen request, its last reminder and its answer are each mailed once', TWO_SERVERS, async () => {
  const { mail, ada, ben, chatId, mailedBy } = await mailScene();
  await say(ada, chatId, 'Messages are never mailed');
  await ben.checkIn();
  const request = await askToSkip(ada, ben, MONDAY, 'Dentist');
  expect(await mailedBy('04T12:01:59')).toEqual([]);
  expect(await mailedBy('04T12:02', '04T18:00')).toEqual([ASKS]);
  expect(await mailedBy('04T21:00', '04T21:02')).toEqual(['Ben: Ada is still waiting']);
  await ben.call('decideSkip', { params: request, body: { decision: 'approved', note: 'Floss' } });
  expect(await mailedBy('04T21:04', '04T23:00')).toEqual(['Ada: Ben approved your skip']);
  for (const { text } of mail.inbox) {
    expect(text).toContain(`/skips/${request.id}`);
    expect(text).not.toMatch(/Dentist|Floss/);
  }
  expect(await alerts(ben, 'skip-requested')).toHaveLength(1);
});

const readChat = ({ ben, chatId }) => ben.call('markChatRead', { params: { chatId }, body: { seq: 100 } });
const newest = async (person) => (await person.call('listNotifications', { query: {} })).notifications[0];

test.each(
  Object.entries({
    'its card was seen': readChat,
    'the inbox was read': async ({ ben }) => ben.call('markNotificationsRead', { body: await newest(ben) }),
    'the app showed it': async ({ ben }) => ben.call('markNotificationSeen', { body: await newest(ben) }),
    'mail is switched off': ({ ben }) => switchTopic(ben, 'mail', false),
    'a released app switched skip e-mails off': ({ ben }) => switchTopic(ben, 'skip-mail', false),
    'its topic is switched off': ({ ben }) => switchTopic(ben, 'skips', false),
    'it was withdrawn': ({ ada }, request) => ada.call('withdrawSkip', { params: request }),
    'the partnership ended': ({ ada, ben }) => ben.call('endPartnership', { params: { userId: ada.id } }),
    'its sender is gone': ({ ada }) => ada.call('deleteMe'),
    'its reader has no address': ({ server, ben }) =>
      server.services.db.updateTable('users').set({ email: null }).where('id', '=', ben.id).execute(),
  }),
)('a request is not mailed when %s', async (_name, act) => {
  const scene = await mailScene();
  await act(scene, await askToSkip(scene.ada, scene.ben, FRIDAY));
  expect(await scene.mailedBy('04T12:02')).toEqual([]);
  expect(await scene.server.services.db.selectFrom('mailQueue').selectAll().execute()).toEqual([]);
});

test('having read the chat before a card came, or only fetching it, is not having seen it', async () => {
  const scene = await mailScene();
  await readChat(scene);
  await askToSkip(scene.ada, scene.ben, FRIDAY);
  await newest(scene.ben);
  await scene.ben.call('listMessages', { params: scene, query: {} });
  expect(await scene.mailedBy('04T12:02')).toEqual([ASKS]);
});

test('a nudge is mailed, unless its day is done or over by then', async () => {
  const { server, ada, ben, mailedBy } = await mailScene();
  await nudge(ada, ben);
  await nudge(ben, ada);
  await ada.checkIn();
  expect(await mailedBy('04T12:02')).toEqual(['Ben: Ada nudged you']);
  server.clock.set('2027-01-05T23:59Z');
  await nudge(ada, ben);
  expect(await mailedBy('06T00:01')).toEqual([]);
});

test('a questioned check-in is mailed without its place, unless the question is taken back', async () => {
  const { mail, ada, ben, chatId, mailedBy } = await mailScene();
  const { name } = await ada.savePlace();
  await ada.checkIn();
  await ben.checkIn();
  const [hers, his] = await messagesIn(ada, chatId);
  await ben.call('questionCheckIn', { params: hers });
  await ada.call('questionCheckIn', { params: his });
  await ada.call('takeBackQuestion', { params: his });
  expect(await mailedBy('04T12:02')).toEqual([expect.stringMatching(/^Ada: Ben .* your check-in/)]);
  expect(mail.inbox[0].text).not.toContain(name);
});

/** The mail of each morning that had any. */
async function mornings(mailedBy, from, to, afterwards = () => undefined) {
  const byDay = {};
  for (let day = from; day <= to; day++) {
    const date = String(day).padStart(2, '0');
    const mails = await mailedBy(`${date}T09:00`, `${date}T09:02`);
    if (mails.length > 0) byDay[day] = mails;
    await afterwards(day);
  }
  return byDay;
}

test('a week at risk is mailed on its first such day and its last chance, though the inbox hears daily', async () => {
  const { ada, ben, mailedBy } = await mailScene();
  const firstDay = ['Ada: Add a day this week', 'Ben: Ada’s week is at risk'];
  // Training on Friday and Saturday makes Saturday and Sunday last chances too.
  expect(await mornings(mailedBy, 5, 12, (day) => [8, 9].includes(day) && ada.checkIn())).toEqual({
    5: firstDay,
    8: ['Ada: Last chance this week', 'Ben: Last chance for Ada'],
    12: firstDay,
  });
  expect(await alerts(ben, 'at-risk')).toHaveLength(7);
});

test('a week that is saved within the two minutes is not mailed', async () => {
  const { ada, mailedBy } = await mailScene();
  await mailedBy('05T09:00');
  await ada.checkIn();
  expect(await mailedBy('05T09:02')).toEqual([]);
});

test('what falls due together goes in one mail, with a link for each', TWO_SERVERS, async () => {
  const { server, mail, ada, ben, mailedBy } = await mailScene();
  await nudge(ada, ben);
  server.clock.set('2027-01-04T12:00:05Z');
  const { id } = await askToSkip(ada, ben, FRIDAY);
  expect(await mailedBy('04T12:02', '04T12:30')).toEqual([`${ASKS}, and 1 more`]);
  expect(mail.inbox[0].text).toMatch(
    new RegExp(`Friday 8 January.*/skips/${id}.*Ada nudged you.*:0/\\s`, 's'),
  );
});

test('a day brings three mails and three more about skips, and the rest waits for the morning', async () => {
  const { server, ada, ben, mailedBy } = await mailScene();
  const mailed = [];
  for (const turn of [0, 1, 2, 3]) {
    const friend = await server.signIn({ displayName: 'Cat' });
    await pair(friend, ben);
    await nudge(friend, ben);
    mailed.push(...(await mailedBy(`04T13:${turn}0`)));
    await askToSkip(ada, ben, `2027-01-0${6 + turn}`);
    mailed.push(...(await mailedBy(`04T13:${turn}5`)));
  }
  expect(mailed).toEqual([0, 1, 2].flatMap(() => ['Ben: Cat nudged you', ASKS]));
  await ada.checkIn();
  expect(await mailedBy('05T00:00', '05T09:00')).toEqual([]);
  expect(await mailedBy('05T09:02')).toEqual([ASKS]);
});

test('after 14 days away only skip requests are mailed, and nothing about that week', async () => {
  const { server, ada, ben, mailedBy } = await mailScene();
  server.clock.set('2027-01-19T08:00Z');
  const headers = { authorization: `Bearer ${ada.token}`, [BACKGROUND_HEADER]: '1' };
  expect((await fetch(`${server.url}/api/v1/notifications`, { headers })).status).toBe(200);
  await nudge(ben, ada);
  expect(await mornings(mailedBy, 19, 19)).toEqual({});
  expect(await alerts(ben, 'at-risk')).toHaveLength(1);

  await ben.saveRoutine({ trainingDays: [2, 6], sessionsPerWeek: 1 });
  await askToSkip(ben, ada, '2027-01-19');
  expect(await mailedBy('19T09:04', '19T21:00', '19T21:02')).toEqual(['Ada: Ben asks to skip a day']);

  await ada.call('getHome');
  expect(Object.keys(await mornings(mailedBy, 20, 22))).toEqual(['22']);
});

test('training reminders go to those who ask, once on each day that is still to do', async () => {
  const { ada, ben, mailedBy } = await mailScene();
  const reminder = ['Ada: Today is a training day'];
  await Promise.all([switchTopic(ada, 'own-risk', false), switchTopic(ben, 'mail', false)]);
  expect(await mailedBy('04T18:00', '04T19:00')).toEqual([]);
  await switchTopic(ada, 'reminder-mail', true);
  expect(await ada.call('listMutedTopics')).toMatchObject({ mail: 'available', reminderMail: true });
  expect(await mailedBy('04T19:01', '05T18:00', '06T17:59')).toEqual([]);
  expect(await mailedBy('06T18:00')).toEqual(reminder);

  await ada.saveRoutine({ reminderTime: '20:00' });
  await bookHoliday(ada, FRIDAY);
  expect(await mailedBy('06T20:00', '08T20:00')).toEqual([]);
  await ada.call('updateMe', { body: { timezone: 'Europe/Berlin' } });
  expect([await mailedBy('11T18:59'), await mailedBy('11T19:00')]).toEqual([[], reminder]);

  await switchTopic(ada, 'reminders', false);
  expect(await mailedBy('13T19:00')).toEqual([]);
  await switchTopic(ada, 'reminders', true);
  await switchTopic(ada, 'reminder-mail', false);
  expect(await mailedBy('15T19:00')).toEqual([]);
});

const oneClick = { 'List-Unsubscribe': 'One-Click' };
const multipart = new FormData();
multipart.append('List-Unsubscribe', 'One-Click');

test.each([
  ['an encoded form', new URLSearchParams(oneClick)],
  ['a multipart form', multipart],
])('posting %s to the unsubscribe link stops mail, and opening the link does not', async (_name, body) => {
  const { server, mail, ada, ben, mailedBy } = await mailScene();
  await nudge(ada, ben);
  await mailedBy('04T12:02');
  const [{ message, text }] = mail.inbox;
  expect(message).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const [, link] = /^List-Unsubscribe:\s+<(.+)>/m.exec(message);
  expect(text).toContain(link);
  const url = server.url + new URL(link).pathname;

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  expect((await fetch(`${url}x`, { method: 'POST', body })).status).toBe(404);
  expect(await ben.call('listMutedTopics')).toMatchObject({ muted: [] });

  for (const address of [url, `${url}.`])
    expect((await fetch(address, { method: 'POST', body })).status).toBe(200);
  expect(await ben.call('listMutedTopics')).toMatchObject({ muted: ['mail'] });
  await askToSkip(ada, ben, FRIDAY);
  expect(await mailedBy('04T12:10')).toEqual([]);
  expect(await alerts(ben, 'skip-requested')).toHaveLength(1);
});

test.each([
  ['', 'Open the app to see more.'],
  ['https://train.example.com', 'https://train.example.com/skips/'],
])('with PUBLIC_URL "%s", a real server’s mail has no link to localhost', async (PUBLIC_URL, line) => {
  const { server, mail, ada, ben, mailedBy } = await mailScene();
  await askToSkip(ada, ben, FRIDAY);
  await server.restart({ DEMO_SIGN_IN: '0', PUBLIC_URL });
  await mailedBy('04T12:02');
  expect(mail.inbox[0].text).toContain(line);
  expect(mail.inbox[0].text + mail.inbox[0].message).not.toContain('http://localhost');
});

test('a last chance that begins after the day’s alert is mailed the next morning', async () => {
  const { ada, mailedBy } = await mailScene();
  await ada.checkIn();
  await mornings(mailedBy, 5, 8);
  await ada.saveRoutine({ sessionsPerWeek: 4 });
  expect(await mailedBy('08T10:00', '08T10:02')).toEqual([]);
  await ada.checkIn();
  expect(await mornings(mailedBy, 9, 9)).toEqual({
    9: ['Ada: Last chance this week', 'Ben: Last chance for Ada'],
  });
});
