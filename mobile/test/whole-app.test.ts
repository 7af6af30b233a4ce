import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { LIMITS, appPaths } from '@fitness/core';
import type { Href } from 'expo-router';
import palettes from '@/lib/theme/palettes.json';
import { applyNativeStyles } from './native-styles';
import { GYM, Phone, eventually } from './phone';
import { FORMATS, launchAsAda } from './samples/sample';
import { configWith } from './screens';
import { serverForFile } from './server';

const LIST_MEASURES = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
const LIST_SIZE = { x: 0, y: 0, width: 390, height: 800 };

const server = serverForFile();
const phone = new Phone(server);
let unmount: (() => void) | undefined;
afterEach(() => {
  unmount?.();
  unmount = undefined;
  phone.quit();
});

/** Starts the app anew from a link, with its real route tree. Everything is loaded late, since each launch has its own React. */
function openApp(link = 'fitness-accountability://') {
  unmount?.();
  phone.launchInBackground();
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  jest.doMock('expo-font', () => ({ useFonts: () => [true, null] }));
  jest.doMock('react-native-maps', () => ({}));
  jest.doMock('expo-contacts', () => ({}));
  jest.doMock('expo-camera', () => ({
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
    CameraView: () => null,
  }));
  jest.doMock('@/lib/location/gps', () => ({
    requireLocationAccess: async () => undefined,
    watchGps: () => () => undefined,
  }));
  jest.doMock('expo-localization', () => ({
    useCalendars: () => [{ timeZone: 'UTC' }],
    getLocales: () => [{ regionCode: 'DE' }],
  }));
  // FlashList draws no rows until it has a size.
  jest.doMock(LIST_MEASURES, () => ({
    ...jest.requireActual(LIST_MEASURES),
    measureParentSize: () => LIST_SIZE,
    measureFirstChildLayout: () => LIST_SIZE,
    measureItemLayout: () => ({ ...LIST_SIZE, height: 100 }),
  }));
  applyNativeStyles();
  const reanimated = require('react-native-reanimated');
  const library = require('expo-router/testing-library') as typeof import('expo-router/testing-library');
  // The library swaps our stand-in for one without `useReducedMotion`.
  jest.doMock('react-native-reanimated', () => reanimated);
  const { ExpoRoot, router } = require('expo-router') as typeof import('expo-router');
  const { createElement } = require('react') as typeof import('react');
  // `renderRouter` would turn on fake timers, which a real server does not follow.
  const context = library.getMockContext(join(__dirname, '../app'));
  // iOS hands over the first link through Expo, and Android through React Native.
  const linking = require('expo-linking');
  jest.spyOn(linking, 'getLinkingURL').mockReturnValue(link);
  jest.spyOn(require('react-native').Linking, 'getInitialURL').mockResolvedValue(link);
  const { DeviceEventEmitter } = require('react-native');
  jest
    .spyOn(linking, 'addEventListener')
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
  const screen = library.render(createElement(ExpoRoot, { context }));
  ({ unmount } = screen);
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const { store } = require('expo-router/build/global-state/router-store');
  return {
    screen,
    router,
    pathname: () => store.getRouteInfo().pathname,
    followLink: (url: string) => DeviceEventEmitter.emit('url', { url }),
    press: (name: string) =>
      eventually(() => library.fireEvent.press(screen.getByRole('button', { name, disabled: false }))),
  };
}

test('the screens open with a phone’s components and styles, and without a warning', async () => {
  const format = FORMATS.at(-1)!;
  await server.openSample(format);
  phone.device.appConfig = configWith({});
  await launchAsAda(phone, format);
  const { groups } = await phone.app.callApi('listGroups', {});
  const { skipRequests } = await phone.app.callApi('listSkipRequests', { query: { status: 'pending' } });
  const group = groups[0]!;
  const skip = skipRequests.find(({ userId }) => userId !== phone.login!.userId)!;

  // React and NativeWind report what a phone cannot draw through the console.
  const warnings: unknown[][] = [];
  for (const level of ['log', 'warn', 'error'] as const)
    jest.spyOn(console, level).mockImplementation((...parts) => void warnings.push(parts));
  const { screen, router, pathname } = openApp();
  const { processColor, StyleSheet } = require('react-native') as typeof import('react-native');
  const isShown = (text: string | RegExp) => screen.queryAllByText(text).length > 0;
  await eventually(() => expect(isShown('Check in')).toBe(true));
  const { backgroundColor } = StyleSheet.flatten(
    screen.getByRole('button', { name: 'Check in' }).props.style,
  );
  expect(processColor(backgroundColor)).toBe(processColor(palettes.light.primary));

  const tour: [path: string, shows: string | RegExp][] = [
    [appPaths.partners, 'Dawn Patrol'],
    ['/calendar', 'January 2027'],
    ['/rewards', 'Corner Gym'],
    [appPaths.medals, 'First step'],
    [appPaths.wrap, 'Marzipan Gym'],
    [appPaths.chat(skip.chatId!), 'Approve'],
    [`${appPaths.chat(group.chatId)}/leaderboard`, 'Crew total'],
    [`/groups/${group.id}`, /Adalind Quill/],
    ['/skips/new', 'Next week'],
    ['/streak', 'Best streak'],
    ['/inbox', /Ben asks to skip/],
    ['/holidays/new', 'January 2027'],
    ['/settings/routine', 'Training days'],
    ['/settings/places/new', 'Radius'],
    ['/settings/time-zone', 'Abidjan'],
    ['/check-in', /Finding your location/],
  ];
  for (const [path, shows] of tour) {
    if (router.canDismiss()) router.dismissAll();
    router.navigate(path as Href);
    await eventually(() => {
      expect([pathname(), isShown(shows)]).toEqual([path, true]);
    });
  }

  phone.app.signOut();
  await eventually(() => expect([pathname(), isShown(/e-mail/i)]).toEqual(['/welcome', true]));
  expect(warnings).toEqual([]);
});

test('a link from the share sheet starts the app and outlasts sign-in, and another reaches the open app', async () => {
  phone.device.appConfig = configWith({});
  await phone.launch();
  await phone.signIn();
  const inviterId = phone.login!.userId;
  const friend = await phone.app.callApi('signInAsDemo', { body: { email: 'friend@example.com' } });
  const body = { trainingDays: [1], sessionsPerWeek: 1, reminderTime: '18:00' };
  await phone.app.callApi('saveRoutine', { body }, { token: friend.token });

  const inviters = openApp();
  const shareSheet = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({}) as jest.Mock;
  await inviters.press('Invite a partner');
  await inviters.press('Share link');
  const link: string = shareSheet.mock.lastCall[0].message.replace('Be my training partner: ', '');
  expect(link).toContain(`${server.url}/invite/`);
  const group = await phone.app.callApi('createGroup', { body: { id: randomUUID(), name: 'Early Birds' } });
  await phone.app.endLogin();

  const { pathname, press, followLink } = openApp(link);
  await press('Accept invite');
  await eventually(() => expect(pathname()).toBe('/welcome'));
  await phone.app.beginLogin(friend);
  await eventually(() => expect(pathname()).toMatch(/^\/chat\//));
  expect(JSON.stringify(await phone.app.callApi('listPartners', {}))).toContain(inviterId);

  followLink(server.url + appPaths.join(group.code));
  await press('Join this group');
  await eventually(() => expect(pathname()).toBe(appPaths.chat(group.chatId)));
});

test('a chat is read only in front and alerts from behind, a link opens outside the app, and a long press opens the menu', async () => {
  phone.device.appConfig = configWith({});
  await phone.launch();
  await phone.signIn();
  const { code, chatId } = await phone.app.callApi('createGroup', {
    body: { id: randomUUID(), name: 'Owls' },
  });
  const { token } = await phone.app.callApi('signInAsDemo', { body: { email: 'owl@example.com' } });
  await phone.app.callApi('joinGroup', { body: { code } }, { token });
  const body = { id: randomUUID(), chatId, body: 'Try https://example.com/run.' };
  await phone.app.callApi('sendMessage', { body }, { token });
  const unread = async () => (await phone.app.callApi('listGroups', {})).groups[0]!.unread;

  const { screen, press } = openApp(`fitness-accountability://chat/${chatId}`);
  const { fireEvent } = require('expo-router/testing-library');
  const { AppState } = require('react-native');
  AppState.currentState = 'background';
  const openURL = jest.spyOn(require('react-native').Linking, 'openURL').mockResolvedValue(true);
  await eventually(() => fireEvent.press(screen.getByRole('link')));
  await eventually(() => expect(openURL).toHaveBeenCalledWith('https://example.com/run'));
  fireEvent(screen.getByText(body.body), 'longPress');
  await press('Reply');
  await eventually(() => screen.getByText(/^Replying to/));
  // The list reports a row after a quarter of a second.
  await new Promise((done) => setTimeout(done, 500));
  expect(await unread()).toBe(1);
  await phone.app.callApi('sendMessage', { body: { id: randomUUID(), chatId, body: 'Coming?' } }, { token });
  await eventually(() => expect(JSON.stringify(phone.device.raised)).toContain('Coming?'));

  AppState.currentState = 'active';
  for (const [, listener] of [...AppState.addEventListener.mock.calls]) listener('active');
  await eventually(async () => expect(await unread()).toBe(0));
});

test('a place and a message that are refused later say so where they were made', async () => {
  phone.device.appConfig = configWith({});
  await phone.launch();
  await phone.signIn();
  const { chatId } = await phone.app.callApi('createGroup', { body: { id: randomUUID(), name: 'Larks' } });
  const { id, ...place } = { id: randomUUID(), name: 'Iron Works', ...GYM, radiusM: 150 };
  await phone.app.callApi('createPlace', { body: { id, ...place } });
  await phone.app.callApi('deletePlace', { params: { id } });
  phone.setOnline(false);
  await phone.app.enqueue('updatePlace', { params: { id }, body: { ...place, name: 'Old gym' } });
  const body = { id: randomUUID(), chatId, body: 'x'.repeat(LIMITS.messageCharacters + 1) };
  await phone.app.enqueue('sendMessage', { chatId, body });
  phone.quit();
  phone.setOnline(true);

  const { screen, router, press } = openApp('fitness-accountability://settings/places');
  await eventually(() => screen.getByText('Place change not accepted'));
  screen.getByText('Old gym');
  await press('Dismiss');
  await eventually(() => expect(screen.queryByText('Old gym')).toBeNull());

  router.navigate(appPaths.chat(chatId));
  await eventually(() => screen.getByPlaceholderText('Message'));
  await press('Message not accepted');
  // It is no longer a bubble, and its words can be copied.
  await eventually(() => expect(screen.getByText(body.body).props.selectable).toBe(true));
  await press('Dismiss');
  await eventually(() => expect(phone.writes).toEqual([]));

  // An old refusal must not hide what still has a deadline.
  await phone.app.enqueue('sendMessage', { chatId, body });
  await eventually(() => expect(phone.writes[0]?.status).toBe('refused'));
  phone.setOnline(false);
  await phone.checkIn();
  router.navigate(appPaths.partners);
  await eventually(() => screen.getByText('Check-in waiting to send, and 1 more'));
});
