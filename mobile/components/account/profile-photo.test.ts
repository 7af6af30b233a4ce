import { randomUUID } from 'node:crypto';
import { PHOTO, Phone, eventually } from '@/test/phone';
import { closeScreen, openScreen } from '@/test/screens';
import { serverForFile } from '@/test/server';

const server = serverForFile();
const PICKED = 'file:///cache/picked.jpg';
const launchImageLibraryAsync = jest.fn();
const shrinkPhoto = jest.fn();
let phone: Phone;

beforeEach(async () => {
  phone = new Phone(server);
  await phone.launch();
  await phone.signIn();
  phone.device.files.set(PICKED, PHOTO);
  jest.doMock('expo-image-picker', () => ({ launchImageLibraryAsync }));
  jest.doMock('@/lib/check-ins/shrink-photo', () => ({ shrinkPhoto }));
  jest.doMock('expo-router/react-navigation', () => ({ usePreventRemove() {} }));
  jest.doMock('@/lib/navigation/go-back', () => ({ goBack() {} }));
}, 90_000);
afterEach(() => {
  closeScreen();
  phone.quit();
});

function openEditor() {
  const editor = openScreen('(account)/(training)/settings/photo');
  return {
    ...editor,
    source: () => editor.screen.UNSAFE_queryByType(require('expo-image').Image)?.props.source,
  };
}

const savedUrl = async () => (await phone.app.callApi('getMe', {})).avatarUrl;

test('a photo from the library is shown first, then saved, fetched with the token and removed', async () => {
  launchImageLibraryAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(new Error('Failed to read picked image'))
    .mockResolvedValueOnce({ assets: [{ uri: PICKED }] });
  let finishShrinking;
  shrinkPhoto.mockReturnValueOnce(new Promise((resolve) => (finishShrinking = resolve)));
  const first = openEditor();
  await first.press('Choose a photo');
  expect(first.source()).toBeUndefined();
  await first.press('Choose a photo');
  await first.sees(/could not be opened/);
  await first.press('Choose a photo');
  await eventually(() => first.screen.getByRole('button', { name: 'Save', disabled: true }));
  finishShrinking(PICKED);
  await eventually(() => expect(first.source()).toBe(PICKED));
  expect(await savedUrl()).toBeNull();
  await first.press('Save');
  await first.settles();

  const second = openEditor();
  const uri = server.url + (await savedUrl());
  await eventually(() =>
    expect(second.source()).toMatchObject({
      uri,
      headers: { authorization: `Bearer ${phone.login!.token}` },
    }),
  );
  await second.press('Remove photo');
  await second.press('Save');
  await eventually(async () => expect(await savedUrl()).toBeNull());
});

test("a provider's picture is fetched without the token", async () => {
  const editor = openEditor();
  await editor.sees('Choose a photo');
  const avatarUrl = 'https://example.com/api/v1/photos/sam.jpg';
  const { queryClient, cacheKeys } = phone.app;
  await eventually(() => {
    queryClient.setQueryData(cacheKeys.one('getMe', {}), (me) => ({ ...me, avatarUrl }));
    expect(editor.source()).toBe(avatarUrl);
  });
});

test('a photo that a partner removes while the app is closed leaves the image caches', async () => {
  const sam = await phone.app.callApi('signInAsDemo', { body: { email: `${randomUUID()}@example.com` } });
  await phone.app.callApi('setProfilePhoto', {}, { ...sam, file: new Blob([PHOTO]) });
  await phone.app.callApi('acceptInvite', {
    params: await phone.app.callApi('createInvite', { body: {} }, sam),
  });
  await require('@/lib/chat/grants').checkGrants();
  const [photoKey] = Object.keys((await phone.app.callApi('listGrants', {})).grants).slice(-1);
  await eventually(() => expect([...phone.device.storage.values()].join()).toContain(`"${photoKey}":"1"`));

  phone.quit();
  await phone.app.callApi('removeProfilePhoto', {}, sam);
  await phone.launch();
  await eventually(() => expect(require('expo-image').Image.clearDiskCache).toHaveBeenCalled());
});
