import { Platform } from 'react-native';
import { Phone, eventually } from '@/test/phone';
import { closeScreen, configWith, openScreen } from '@/test/screens';
import { serverForFile } from '@/test/server';

const server = serverForFile({ social: true });
const plainServer = serverForFile();
const SETTINGS = {
  APPLE_SIGN_IN: '1',
  GOOGLE_WEB_CLIENT_ID: 'test.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
};
const APPLE = 'Continue with Apple';
const GOOGLE = 'Sign in with Google';
const appleSheet = jest.fn();
const googleSheet = jest.fn();
const onIos = Platform.OS === 'ios';
let phone: Phone;

async function openWelcome(settings: Record<string, string> = SETTINGS, on = server) {
  jest.doMock('expo-apple-authentication', () => ({
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: require('react-native').Pressable,
    signInAsync: appleSheet,
  }));
  jest.doMock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: { configure() {}, hasPlayServices() {}, signOut() {}, signIn: googleSheet },
    GoogleSigninButton: { ...require('react-native').Pressable, Size: {} },
  }));
  phone = new Phone(on);
  phone.device.appConfig = configWith(settings);
  await phone.launch();
  const welcome = openScreen('welcome');
  await welcome.sees('This is a demo');
  return welcome;
}

async function signedInAs() {
  await eventually(() => expect(phone.login).not.toBeNull());
  return phone.app.callApi('getMe', {});
}

afterEach(() => {
  closeScreen();
  phone.quit();
});

test.each([
  ['both', SETTINGS, server, onIos ? [APPLE, GOOGLE] : [GOOGLE]],
  ['only the server', {}, server, []],
  ['only the build', SETTINGS, plainServer, []],
  [
    'both, without an iOS client id',
    { ...SETTINGS, GOOGLE_IOS_CLIENT_ID: '' },
    server,
    [onIos ? APPLE : GOOGLE],
  ],
])(
  'buttons when set up on %s',
  async (_, settings, on, names) => {
    const { screen } = await openWelcome(settings, on);
    expect([APPLE, GOOGLE].filter((name) => screen.queryByRole('button', { name }))).toEqual(names);
  },
  90_000,
);

test('Google: cancelling is silent, failures are shown, and success brings the name', async () => {
  const welcome = await openWelcome();
  googleSheet.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await welcome.press(GOOGLE);
  await welcome.settles();
  expect(welcome.screen.queryByRole('alert')).toBeNull();

  googleSheet.mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
  await welcome.press(GOOGLE);
  await welcome.sees(/Signing in with Google did not work/);

  const answerWith = async (claims: object) =>
    googleSheet.mockResolvedValueOnce({
      type: 'success',
      data: { idToken: await server.idToken('google', claims) },
    });
  await answerWith({ aud: 'another-app' });
  await welcome.press(GOOGLE);
  await welcome.sees(/could not be confirmed/);

  await answerWith({ name: 'Sam Reyes' });
  await welcome.press(GOOGLE);
  expect(await signedInAs()).toMatchObject({ displayName: 'Sam Reyes' });
}, 90_000);

if (onIos) {
  test('Apple: cancelling is silent, and the server gets a new nonce, the name and the code', async () => {
    const welcome = await openWelcome();
    appleSheet.mockRejectedValueOnce(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));
    await welcome.press(APPLE);
    await welcome.settles();
    expect(welcome.screen.queryByRole('alert')).toBeNull();

    appleSheet.mockImplementationOnce(async ({ nonce }) => ({
      identityToken: await server.idToken('apple', { nonce }),
      authorizationCode: await server.authorizationCode(),
      fullName: { givenName: 'Ana', familyName: 'Lima' },
    }));
    await welcome.press(APPLE);
    expect(await signedInAs()).toMatchObject({ displayName: 'Ana Lima', avatarUrl: null });
    expect(new Set(appleSheet.mock.calls.map(([{ nonce }]) => nonce)).size).toBe(2);
    await server.runJobs();
    await eventually(async () => expect(await server.appleTokensIssued()).toBe(1));
  }, 90_000);
}
