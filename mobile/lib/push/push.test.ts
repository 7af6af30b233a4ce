import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { GYM, PHOTO, Phone, eventually } from '@/test/phone';
import { serverForFile } from '@/test/server';

const server = serverForFile();
let phone: Phone;

beforeEach(async () => {
  phone = new Phone(server);
  await phone.launch();
  await phone.signIn();
}, 90_000);
afterEach(() => phone.quit());

const gateway = () => (require('./gateway') as typeof import('./gateway')).pushGateway;
const banners = () =>
  (require('@/stores/toasts') as typeof import('@/stores/toasts')).useToasts.getState().toasts;
const watchInbox = () => (require('./inbox') as typeof import('./inbox')).watchInbox(phone.login!);
const setAppState = (state: string) => (require('react-native').AppState.currentState = state);
const raisedTitles = () => phone.device.raised.map(({ title }) => title);
const inbox = async () => (await phone.app.callApi('listNotifications', { query: {} })).notifications;

async function newPartner(displayName: string) {
  const { callApi } = phone.app;
  const { token } = await callApi('signInAsDemo', { body: { email: `${randomUUID()}@example.com` } });
  await callApi('updateMe', { body: { displayName } }, { token });
  const params = await callApi('createInvite', { body: {} });
  return { token, ...(await callApi('acceptInvite', { params }, { token })) };
}

/** Puts one notification in the inbox, and returns the path that it leads to. */
const partnerJoins = async (displayName: string) => `/chat/${(await newPartner(displayName)).chatId}`;

const say = (sender, chatId, body) =>
  phone.app.callApi('sendMessage', { body: { id: randomUUID(), chatId, body } }, sender);

function runTask() {
  setAppState('background');
  return phone.device.tasks.get('catch-up')!();
}

test('a closed app raises each notification once, oldest first, and a tap opens its screen', async () => {
  phone.launchInBackground();
  await phone.app.restoreLogin();
  const path = await partnerJoins('Ben');
  await partnerJoins('Cleo');
  expect(await Promise.all([runTask(), runTask()])).toEqual(['success', 'success']);
  phone.launchInBackground();
  expect(await runTask()).toBe('success');
  expect(raisedTitles()).toEqual(['Ben is now your partner', 'Cleo is now your partner']);

  const navigate = jest.fn();
  jest.doMock('expo-router', () => ({ router: { navigate } }));
  phone.device.tapped = phone.device.raised[0];
  require('@testing-library/react-native/pure').renderHook(
    require('@/lib/hooks/inbox/useAlertTaps').useAlertTaps,
  );
  expect(navigate.mock.calls).toEqual([[path]]);
  expect(phone.device.tapped).toBeUndefined();
});

test('the poll leaves out what the bell or a banner showed, and what was read elsewhere', async () => {
  setAppState('active');
  await partnerJoins('Read');
  await phone.app.callApi('markNotificationsRead', { body: (await inbox())[0]! });
  await runTask();

  setAppState('active');
  await partnerJoins('Bell');
  await gateway().registerDevice(phone.login!.token);
  const stopWatching = watchInbox();
  const path = await partnerJoins('Banner');
  await eventually(() => expect(banners()).toMatchObject([{ message: 'Banner is now your partner', path }]));
  stopWatching();

  await partnerJoins('Unseen');
  phone.launchInBackground();
  await runTask();
  expect(raisedTitles()).toEqual(['Unseen is now your partner']);
});

test('refusing alerts leaves the banners, the inbox and the background task working', async () => {
  phone.device.alertsAllowed = phone.device.agreesToAlerts = false;
  await gateway().registerDevice(phone.login!.token);
  await eventually(() => expect(phone.device.timesAsked).toBe(1));
  await partnerJoins('Ben');
  expect(await runTask()).toBe('success');
  expect(raisedTitles()).toEqual([]);
  expect(await inbox()).toMatchObject([{ read: false }]);

  setAppState('active');
  await gateway().send(randomUUID(), 'For another account', '');
  await gateway().send(phone.login!.userId, 'For me', '');
  expect(banners()).toMatchObject([{ message: 'For me' }]);
});

const chatAlerts = () =>
  phone.device.raised.filter(({ identifier }) => identifier).map(({ title, body }) => `${title} / ${body}`);

async function checkInAs({ token }) {
  const file = new Blob([PHOTO]);
  const { photoKey } = await phone.app.callApi('uploadPhoto', {}, { token, file });
  const body = { id: randomUUID(), photoKey, ...GYM, accuracyM: 10, capturedAt: new Date().toISOString() };
  await phone.app.callApi('createCheckIn', { body }, { token });
}

test('a closed app raises one alert for each chat with something unread, and reads nothing', async () => {
  phone.launchInBackground();
  await phone.app.restoreLogin();
  const { callApi } = phone.app;
  const ben = await newPartner('Ben');
  const group = await callApi('createGroup', { body: { id: randomUUID(), name: 'Dawn Patrol' } });
  await callApi('joinGroup', { body: { code: group.code } }, ben);
  await checkInAs(ben);
  await runTask();
  expect(chatAlerts()).toEqual(['Ben checked in / 1 check-in unread.']);

  await say(ben, ben.chatId, 'Done');
  await say(ben, ben.chatId, 'You next?');
  await say(ben, group.chatId, 'Who is in?');
  await callApi('joinGroup', { body: { code: group.code } }, await newPartner('Cleo'));
  expect(await Promise.all([runTask(), runTask()])).toEqual(['success', 'success']);
  expect(chatAlerts().sort()).toEqual([
    'Ben: Who is in? / 1 message and 1 check-in unread in Dawn Patrol.',
    'Ben: You next? / 2 messages and 1 check-in unread.',
  ]);

  phone.device.raised = [];
  await checkInAs(ben);
  await say(ben, ben.chatId, 'Muted words');
  await callApi('switchTopic', { params: { topic: 'messages' }, body: { enabled: false } });
  await runTask();
  expect(chatAlerts()).toEqual(['Ben checked in / 2 check-ins unread.']);

  phone.device.raised = [];
  phone.launchInBackground();
  await runTask();
  expect(chatAlerts()).toEqual([]);
  expect((await phone.app.callApi('listPartners', {})).partners[0]).toMatchObject({ unread: 5 });
});

test('the poll leaves out messages that the open app had already counted', async () => {
  setAppState('active');
  const ben = await newPartner('Ben');
  await say(ben, ben.chatId, 'Counted on the tab');
  require('./chats').watchChatLists(phone.login);
  const { queryClient, cacheKeys, callApi } = phone.app;
  await queryClient.fetchQuery({
    queryKey: cacheKeys.one('listPartners', {}),
    queryFn: () => callApi('listPartners', {}),
  });
  await runTask();
  expect(chatAlerts()).toEqual([]);
});

test('a banner spares a nudge its e-mail, while the poll neither does that nor counts as opening the app', async () => {
  const { userId } = phone.login!;
  const mine = async (table) => (await server.rowsOf(table)).filter((row) => row.userId === userId);
  const nudgeFrom = async (name) =>
    phone.app.callApi('nudgePartner', { params: { userId } }, await newPartner(name));
  setAppState('active');
  const stopWatching = watchInbox();
  await nudgeFrom('Ben');
  await eventually(async () => expect(await mine('mailQueue')).toEqual([]));
  stopWatching();

  phone.launchInBackground();
  await phone.app.restoreLogin();
  await nudgeFrom('Cleo');
  const before = await mine('mailboxes');
  await server.setClockAhead(2 * 3_600_000);
  await runTask();
  expect(raisedTitles()).toContain('Cleo nudged you');
  expect([await mine('mailboxes'), (await mine('mailQueue')).length]).toEqual([before, 1]);
});

test('Settings says how each kind arrives on this phone', async () => {
  const { renderHook, waitFor } = require('@testing-library/react-native/pure');
  const { howItArrives } = require('@/lib/wording/delivery');
  async function ways(mail, ...muted) {
    const { result } = renderHook(require('@/lib/hooks/inbox/useDeviceReach').useDeviceReach);
    await waitFor(() => expect(result.current).toBeDefined());
    const reach = { device: result.current, mail, muted: new Set(muted) };
    return ['nudges', 'messages', 'reminders'].map((topic) => howItArrives(topic, reach));
  }
  expect(await ways('available')).toEqual([
    'In the app · delayed phone alert · e-mail',
    'In the app · delayed phone alert',
    'By phone alert and e-mail',
  ]);
  phone.device.allowsBackgroundTasks = false;
  expect(await ways('available', 'mail', 'messages')).toEqual(['In the app only', 'Off', 'By phone alert']);
  phone.device.alertsAllowed = false;
  expect(await ways('no-mail-server')).toEqual(['In the app only', 'In the app only', 'Not on this device']);
});
