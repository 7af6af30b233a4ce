import { randomUUID } from 'node:crypto';
import { DAILY_LIMITS, DAY_MS } from '@fitness/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { makePhoto } from '../../testing';
import { findContacts } from '../../testing/contacts';
import { listPhotoFiles } from '../../testing/contents';
import { formGroup, leave, remove } from '../../testing/groups';
import { pair } from '../../testing/partners';
import { hearEverything, listen } from '../../testing/sockets';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';
import { unzip } from '../../testing/zip';

async function setUp() {
  const server = await serverForTest();
  const [ada, ben] = await Promise.all([server.signIn(), server.signIn()]);
  return { server, ada, ben, photoKey: await ada.setProfilePhoto() };
}

const download = (viewer, photoKey, size?) =>
  viewer.call('getPhoto', { params: { photoKey }, query: { size } });
const about = ({ id }) => ({ params: { userId: id } });

/** An app keeps a photo for as long as its grants list it, so the two must agree. */
async function sees(viewer, photoKey) {
  const { ok } = await viewer.send('getPhoto', { params: { photoKey } });
  expect(photoKey in (await viewer.call('listGrants')).grants).toBe(ok);
  return ok;
}

test(
  'a partner gets an upright square with no metadata at the listed address, with a token',
  TWO_SERVERS,
  async () => {
    const { server, ada, ben } = await setUp();
    await pair(ada, ben);
    // On its side, with the white half that belongs on top to the left.
    const sideways = await sharp(await makePhoto({ width: 400, height: 600, colour: 'white' }))
      .extend({ right: 400, background: 'black' })
      .withMetadata({ orientation: 6, exif: { IFD0: { Artist: 'Ada' } } })
      .toBuffer();
    await ada.setProfilePhoto(sideways);

    const url = server.url + (await ben.call('listPartners')).partners[0].avatarUrl;
    expect((await fetch(url)).status).toBe(401);
    const served = sharp(
      await (await fetch(url, { headers: { authorization: `Bearer ${ben.token}` } })).arrayBuffer(),
    );
    const { width, height, exif } = await served.metadata();
    expect({ width, height, exif }).toEqual({ width: 360, height: 360 });
    const pixels = await served.greyscale().raw().toBuffer();
    expect([pixels[359] > 200, pixels.at(-360) < 50]).toEqual([true, true]);
  },
);

test.each([
  ['the owner leaves', (ada, _ben, group) => leave(ada, group)],
  ['the viewer is removed', (ada, ben, group) => remove(ada, group, ben)],
  ['the owner blocks', (ada, ben) => ada.call('blockUser', about(ben))],
  ['the viewer blocks', (ada, ben) => ben.call('blockUser', about(ada))],
  ['it is removed', (ada) => ada.call('removeProfilePhoto')],
  ['it is replaced', (ada) => ada.setProfilePhoto()],
  ['the account is deleted', (ada) => ada.call('deleteMe')],
])('a member loses sight of it, and their app is told, when %s', TWO_SERVERS, async (_, act) => {
  const { server, ada, ben, photoKey } = await setUp();
  const group = await formGroup(ada, ben);
  expect(await sees(ben, photoKey)).toBe(true);
  const { socket } = await listen(server, ben);
  const events = [];
  socket.onAny((name) => events.push(name));

  await act(ada, ben, group);
  expect(await sees(ben, photoKey)).toBe(false);
  await hearEverything(server, socket);
  expect(events.join()).toMatch(/(members|profile):changed/);
});

test('a link, a contact match and a request show no picture, and a break-up ends it', async () => {
  const { server, ada, ben, photoKey } = await setUp();
  const { token } = await ada.call('createInvite', { body: {} });
  const nameOnly = { userId: ada.id, avatarUrl: null };
  expect((await server.stranger.call('getInvite', { params: { token } })).inviter).toMatchObject(nameOnly);
  await findContacts(ada, '+447400000001', '+447400000002');
  expect(await findContacts(ben, '+447400000002', '+447400000001')).toMatchObject([nameOnly]);
  await ada.call('requestPartnership', about(ben));
  expect((await ben.call('listPartnerRequests')).received).toMatchObject([nameOnly]);
  expect([await sees(ada, photoKey), await sees(ben, photoKey)]).toEqual([true, false]);

  await ben.call('acceptPartnership', about(ada));
  expect(await sees(ben, photoKey)).toBe(true);
  await ada.call('endPartnership', about(ben));
  expect(await sees(ben, photoKey)).toBe(false);
  await ben.call('blockUser', about(ada));
  expect((await ben.call('listBlocked')).blocked).toMatchObject([nameOnly]);
});

test('it cannot serve a check-in, even once removed', async () => {
  const { ada, photoKey } = await setUp();
  await ada.saveRoutine();
  await expect(ada.checkIn({ photoKey })).rejects.toMatchObject({ code: 'photo-unavailable' });
  await ada.call('removeProfilePhoto');
  await expect(ada.checkIn({ photoKey })).rejects.toMatchObject({ code: 'photo-unavailable' });
});

test(
  'of several set at once, one outlasts the sweep and is exported, until it is removed',
  TWO_SERVERS,
  async () => {
    const { server, ada } = await setUp();
    await Promise.all(Array.from({ length: 4 }, () => ada.setProfilePhoto()));
    await expect(ada.setProfilePhoto(Buffer.from('text'))).rejects.toMatchObject({ code: 'bad-photo' });
    server.clock.advance(2 * DAY_MS);
    await server.runJobs();
    expect(await listPhotoFiles(server)).toHaveLength(2);
    const [photoKey] = Object.keys((await ada.call('listGrants')).grants);
    expect((await unzip(await ada.call('exportMe')))['profile.jpg']).toEqual(await download(ada, photoKey));

    await ada.call('removeProfilePhoto');
    await ada.call('removeProfilePhoto');
    await server.runJobs();
    expect((await ada.call('getMe')).avatarUrl).toBeNull();
    expect(await listPhotoFiles(server)).toEqual([]);
  },
);

test("past the day's photos it is refused, and costs no check-in", async () => {
  const { ada, photoKey } = await setUp();
  await ada.saveRoutine();
  const waiting = await ada.uploadPhoto();
  for (let stored = 2; stored < DAILY_LIMITS.photos; stored++) await ada.uploadPhoto();
  await expect(ada.setProfilePhoto()).rejects.toMatchObject({ code: 'daily-limit' });
  expect(await sees(ada, photoKey)).toBe(true);
  expect(await ada.checkIn({ photoKey: waiting })).toMatchObject({ counted: true });
});

test('a report about a person keeps their profile photo for the operator, even across a block', async () => {
  const { server, ada, ben, photoKey } = await setUp();
  await formGroup(ada, ben);
  await ada.call('blockUser', { params: { userId: ben.id } });
  await ben.call('reportUser', { body: { id: randomUUID(), userId: ada.id, text: 'That picture' } });
  expect(await server.services.db.selectFrom('tickets').select('photo').execute()).toEqual([
    { photo: (await download(ada, photoKey, 'thumbnail')).toString('base64') },
  ]);
});
