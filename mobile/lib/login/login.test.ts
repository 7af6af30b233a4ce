import { randomUUID } from 'node:crypto';
import { MINUTE_MS, routes, urlOf } from '@fitness/core';
import { Phone, eventually } from '@/test/phone';
import { closeScreen, openScreen, configWith } from '@/test/screens';
import { serverForFile } from '@/test/server';

const server = serverForFile();
let phone: Phone;

beforeEach(async () => {
  phone = new Phone(server);
  await phone.launch();
  await phone.signIn();
}, 90_000);
afterEach(() => {
  closeScreen();
  phone.quit();
});

const deleteAccount = () => (require('./deletion') as typeof import('./deletion')).deleteAccount();
const download = (token = phone.login!.token) =>
  (require('./archive') as typeof import('./archive')).saveArchive(server.url + urlOf(routes.exportMe, {}), {
    authorization: `Bearer ${token}`,
  });
const holdUploads = () => (phone.network.dropsRequest = (request) => request === 'POST /checkins/photo');
const allStored = () => JSON.stringify([...phone.device.storage]);

test('my data is shared as a zip each time, and a refusal shares nothing', async () => {
  await expect(download('revoked')).rejects.toThrow('401');
  await download();
  await download();

  expect(phone.device.sharedFiles.map(({ mimeType }) => mimeType)).toEqual([
    'application/zip',
    'application/zip',
  ]);
  expect(Buffer.from(phone.device.sharedFiles[1]!.bytes!).toString('latin1')).toMatch(/^PK.*data\.json/s);
});

test("deleting leaves nothing of the account on the phone, and keeps another account's queued check-in", async () => {
  holdUploads();
  const othersCheckInId = await phone.checkIn();
  const othersId = phone.login!.userId;
  const email = await phone.signIn();
  const { userId } = phone.login!;
  await phone.checkIn();
  phone.device.files.set('file:///cache/abandoned.jpg', new Uint8Array(1));
  await phone.app.keepPhoto(randomUUID(), 'file:///cache/abandoned.jpg');
  await download();
  require('@/stores/chat-drafts').setChatDraft('contact-us', 'Half a thought');
  await require('@/lib/push/announced').claimUnannounced(userId, [{ position: 1 }]);
  await phone.app.queryClient.invalidateQueries();
  await eventually(() => expect(allStored()).toContain(email));
  await eventually(() => expect(phone.device.alerts.size).toBeGreaterThan(0));
  const { Image } = require('expo-image');
  Image.clearDiskCache.mockClear();

  await deleteAccount();

  expect(phone.login).toBeNull();
  expect(allStored()).not.toMatch(new RegExp(`${userId}|${email}|Half a thought`));
  expect(allStored()).toContain(`outbox:${othersId}`);
  expect([...phone.device.files.keys()]).toEqual([expect.stringContaining(othersCheckInId)]);
  expect([phone.device.keychain.size, phone.device.alerts.size]).toEqual([0, 0]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('a deletion that does not reach the server erases nothing', async () => {
  phone.setOnline(false);
  await phone.checkIn();

  await expect(deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
  expect(phone.login).not.toBeNull();
  expect([phone.writes.length, phone.device.files.size]).toEqual([1, 1]);
});

test('a deletion whose answer is lost still succeeds, and erases the phone', async () => {
  holdUploads();
  await phone.checkIn();
  const { userId } = phone.login!;
  phone.network.dropsReply = (request) => request === 'DELETE /me';

  await deleteAccount();
  expect([phone.login, phone.device.files.size, allStored().includes(userId)]).toEqual([null, 0, false]);
});

test('a deletion that is never confirmed erases the phone at the next launch', async () => {
  holdUploads();
  await phone.checkIn();
  const { userId } = phone.login!;
  // With no socket, nothing else can tell the app.
  phone.launchInBackground();
  await phone.app.restoreLogin();
  phone.network.dropsReply = () => phone.network.timesOf('DELETE /me').length > 0;
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

  phone.network.dropsReply = () => false;
  await phone.launch();
  await eventually(() =>
    expect([phone.login, phone.device.files.size, allStored().includes(userId)]).toEqual([null, 0, false]),
  );
});

test('after a deletion that was lost on its way, a later sign-out keeps the unsent check-in', async () => {
  phone.network.dropsRequest = (request) => ['POST /checkins/photo', 'DELETE /me'].includes(request);
  await phone.checkIn();
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

  await server.setClockAhead(10 * MINUTE_MS);
  await phone.app.callApi('getHealth', {});
  void phone.app.catchUp();
  await eventually(() => expect(allStored()).not.toContain('deletion-sent'));
  await phone.app.endLogin();
  expect(phone.device.files.size).toBe(1);
});

const statusOf = (token: string) =>
  phone.app.callApi('getMe', {}, { token }).then(
    () => 200,
    ({ status }) => status,
  );

test('signing out clears the keychain, the alerts, the banners and the accepted invite', async () => {
  const { token } = phone.login!;
  const [{ showToast, useToasts }, { usePendingInvite }] = [
    require('@/stores/toasts'),
    require('@/stores/pending-invite'),
  ];
  await phone.app.queryClient.fetchQuery({
    queryKey: phone.app.cacheKeys.one('getHome', {}),
    queryFn: () => phone.app.callApi('getHome', {}),
  });
  await eventually(() => expect(phone.device.alerts.size).toBeGreaterThan(0));
  expect([...phone.device.keychain.values()]).toEqual([token]);
  showToast({ message: 'Ben: see you at six', path: '/chat/1' });
  usePendingInvite.setState({ path: '/invite/from-ben', accepted: true });

  phone.app.signOut();

  expect(useToasts.getState().toasts).toEqual([]);
  await eventually(async () => expect(await statusOf(token)).toBe(401));
  await eventually(() => expect([phone.device.keychain.size, phone.device.alerts.size]).toEqual([0, 0]));
  expect(allStored()).not.toContain('from-ben');
});

test('an offline sign-out is revoked on reconnecting, after a restart too', async () => {
  const { token } = phone.login!;
  phone.setOnline(false);
  phone.app.signOut();
  await eventually(() => expect([...phone.device.keychain.keys()]).toEqual(['unrevoked']));
  await phone.launch();
  expect(phone.login).toBeNull();

  phone.setOnline(true);
  await eventually(() => expect(phone.device.keychain.size).toBe(0));
  expect(await statusOf(token)).toBe(401);
});

test('a link is kept for after the sign-in, unless the token is good or the link needs no account', async () => {
  const { keepLinkIfSignedOut } = require('./kept-links') as typeof import('./kept-links');
  const keptAfter = async (url: string) => {
    await keepLinkIfSignedOut(url);
    return require('@/stores/landing').useLanding.getState().path;
  };
  expect(await keptAfter('https://train.example.com/skips/1')).toBeNull();
  await phone.app.callApi('signOut', {});
  expect(await keptAfter('https://train.example.com/skips/1')).toBe('/skips/1');
  const leaderboard = '/chat/2/leaderboard?week=2027-W01';
  for (const url of [`fitness:/${leaderboard}`, 'https://train.example.com/?from=mail', 'fitness://invite/3'])
    expect(await keptAfter(url)).toBe(leaderboard);
});

test('the code screen survives a restart, and a long code gets a keyboard with letters', async () => {
  await phone.app.endLogin();
  require('@/stores/sign-in-steps').awaitCode({ email: 'ada@example.com', sentBy: 'email' });
  await phone.launch();

  const welcome = openScreen('welcome');
  await welcome.sees('ada@example.com');
  expect(welcome.screen.getByLabelText('Six-digit code').props.inputMode).toBe('numeric');
  await welcome.press('Enter a long code');
  expect(welcome.screen.getByLabelText('Long code').props.inputMode).toBeUndefined();
  welcome.type('Long code', 'acde-fghj-kmnp-qrtw');
  await welcome.sees(/has expired/);
});

describe('the login', () => {
  test('a 401 signs out, says what waits, and keeps the queue for that account only', async () => {
    const { email } = await phone.app.callApi('getMe', {});
    // Queued first, since the app may learn of the sign-out at once, from its socket.
    phone.setOnline(false);
    const id = await phone.checkIn();
    phone.network.dropsRequest = (request) => request !== 'POST /auth/sign-out';
    await phone.app.callApi('signOut', {});
    phone.setOnline(true);
    await eventually(() => expect(phone.login).toBeNull());
    phone.device.appConfig = configWith({});
    await openScreen('welcome').sees(/1 change has not been sent yet.* A check-in is lost unless/);

    await phone.signIn();
    await phone.app.flushOutbox();
    expect(phone.writes).toEqual([]);
    expect(await phone.checkInsOnServer()).toEqual([]);

    phone.app.signOut();
    await phone.signIn(email!);
    await eventually(async () => expect(await phone.checkInsOnServer()).toMatchObject([{ id }]));
  });

  test('a keychain that cannot be read erases nothing', async () => {
    const { login } = phone;
    phone.device.keychainFails = true;
    await phone.launch();
    expect(phone.app.useLogin.getState()).toEqual({ restored: true, login: null });

    phone.device.keychainFails = false;
    await phone.app.restoreLogin();
    expect(phone.login).toEqual(login);
  });

  test('a reinstall starts signed out, though the keychain kept the token', async () => {
    phone.device.uninstall();
    await phone.launch();
    expect(phone.device.keychain.size).toBe(1);
    expect(phone.login).toBeNull();
  });
});
