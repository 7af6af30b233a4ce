import { createHash, randomUUID } from 'node:crypto';
import { CONTACT_SALT } from '@fitness/core';
import { Phone, eventually } from '@/test/phone';
import { closeScreen, openScreen } from '@/test/screens';
import { serverForFile } from '@/test/server';

const server = serverForFile();
const TRAINING = '(account)/(training)';
const ADDRESS_BOOK = [
  { fullName: 'Benny from work', phones: [{ number: '07400 111222' }, { number: '+44 (0)7400 111222' }] },
  { fullName: 'Dentist', phones: [{ number: '020 7946 0000 ext. 12' }] },
  { fullName: 'Voicemail', phones: [{ number: '*121#' }, {}] },
  { fullName: null, phones: [] },
];
let phone: Phone;
let granted: boolean;

const hashOf = (e164: string) =>
  createHash('sha256')
    .update(e164 + CONTACT_SALT)
    .digest('hex');

async function storedFor(userId: string) {
  return {
    phoneHash: (await server.rowsOf('users')).find(({ id }) => id === userId)!.phoneHash,
    contactHashes: (await server.rowsOf('contactHashes')).filter(({ ownerId }) => ownerId === userId).length,
  };
}

async function someoneElse(displayName: string, own: string, contact: string) {
  const { callApi } = phone.app;
  const person = await callApi('signInAsDemo', { body: { email: `${randomUUID()}@example.com` } });
  await callApi('updateMe', { body: { displayName } }, person);
  await callApi(
    'matchContacts',
    { body: { phoneHash: hashOf(own), contactHashes: [hashOf(contact)] } },
    person,
  );
  return person;
}

async function search(typed: string) {
  const finder = openScreen(`${TRAINING}/find-contacts`);
  finder.type('Your phone number', typed);
  await finder.press('Search my contacts');
  return finder;
}

beforeEach(async () => {
  granted = true;
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US' }] }));
  jest.doMock('expo-contacts', () => ({
    ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
    requestPermissionsAsync: async () => ({ granted }),
    Contact: { getAllDetails: async () => ADDRESS_BOOK },
  }));
  phone = new Phone(server);
  await phone.launch();
  await phone.signIn();
}, 90_000);
afterEach(() => {
  closeScreen();
  phone.quit();
});

test('acceptance 10: deleting the number in Settings leaves no phone hash and no contact hashes', async () => {
  const ben = await someoneElse('Ben Okafor', '+447400111222', '+447400123456');
  const { userId } = phone.login!;
  phone.network.log = [];
  const finder = await search('+44 7400 123456');
  await finder.sees('Ben Okafor');
  await finder.sees('In your contacts as Benny from work');
  expect(await storedFor(userId)).toEqual({ phoneHash: expect.any(String), contactHashes: 2 });

  const requestsToBen = async () => (await phone.app.callApi('listPartnerRequests', {}, ben)).received;
  expect(await requestsToBen()).toEqual([]);
  await finder.press('Ask to be partners: Ben Okafor');
  await finder.sees('Asked');
  expect(await requestsToBen()).toMatchObject([{ userId }]);

  // Every body that left the phone, and all that it stored.
  expect(phone.network.log.flatMap(({ body }) => (body ? [JSON.parse(body as string)] : []))).toEqual([
    { phoneHash: hashOf('+447400123456'), contactHashes: ['+447400111222', '+442079460000'].map(hashOf) },
  ]);
  expect([...phone.device.storage.values()].join()).not.toMatch(/Benny|7400 ?1/);

  const settings = openScreen(`${TRAINING}/settings/phone-number`);
  await settings.press('Delete my number');
  phone.setOnline(false);
  await settings.press('Delete');
  await settings.sees(/cannot be reached/);
  phone.setOnline(true);
  await settings.press('Delete');
  await settings.sees('No number is stored');
  expect(await storedFor(userId)).toEqual({ phoneHash: null, contactHashes: 0 });
  expect(await storedFor(ben.user.id)).toEqual({ phoneHash: expect.any(String), contactHashes: 1 });
}, 90_000);

test('a wrong number and a refused permission are explained, and send nothing', async () => {
  granted = false;
  const finder = await search('7400');
  await finder.sees(/Enter your whole number/);
  finder.type('Your phone number', '(213) 373-4253');
  await finder.sees('Read as +1 213 373 4253');
  await finder.press('Search my contacts');
  await finder.sees('Contacts access is needed');
  expect(phone.network.timesOf('POST /contacts')).toEqual([]);

  granted = true;
  await finder.press('Try again');
  await finder.sees('Search again');
  expect(phone.network.timesOf('POST /contacts')).toHaveLength(1);
}, 90_000);

test('requests arrive live on Partners, and only an accepted one makes a partner', async () => {
  const { callApi } = phone.app;
  await callApi('matchContacts', { body: { phoneHash: hashOf('+447400555000'), contactHashes: [] } });
  const partners = openScreen(`${TRAINING}/(tabs)/partners`);
  await partners.sees('Train with someone');
  for (const [index, name] of ['Cleo', 'Dev'].entries()) {
    const asker = await someoneElse(name, `+44740055511${index}`, '+447400555000');
    await callApi('requestPartnership', { params: { userId: phone.login!.userId } }, asker);
  }
  await partners.press('Decline: Dev');
  await partners.press('Accept: Cleo');
  await partners.sees('Your partners');
  expect((await callApi('listPartners', {})).partners).toMatchObject([{ displayName: 'Cleo' }]);
  await eventually(async () => expect((await callApi('listPartnerRequests', {})).received).toEqual([]));
}, 90_000);

test('a failed request to a member is told over its sheet', async () => {
  const { callApi } = phone.app;
  const { id, code } = await callApi('createGroup', { body: { id: randomUUID(), name: 'Dawn Patrol' } });
  await callApi('joinGroup', { body: { code } }, await someoneElse('Dee', '+447400555666', '+447400777888'));
  const group = openScreen(`${TRAINING}/groups/[id]`, { id });
  await group.press('Options for Dee');
  phone.setOnline(false);
  await group.press('Ask to be partners');
  await eventually(() =>
    expect(group.screen.queryAllByText(/The server cannot be reached/)).not.toHaveLength(0),
  );
});
