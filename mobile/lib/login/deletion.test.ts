import { randomUUID } from 'node:crypto';
import { routes, urlOf } from '@fitness/core';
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
