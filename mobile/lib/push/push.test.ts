import { randomUUID } from 'node:crypto';
import { Phone, eventually } from '@/test/phone';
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

/** Puts one notification in the inbox, and returns the path that it leads to. */
async function partnerJoins(displayName: string) {
  const { callApi } = phone.app;
  const partner = await callApi('signInAsDemo', { body: { email: `${randomUUID()}@example.com` } });
  await callApi('updateMe', { body: { displayName } }, partner);
  const params = await callApi('createInvite', { body: {} });
  return `/chat/${(await callApi('acceptInvite', { params }, partner)).chatId}`;
}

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
