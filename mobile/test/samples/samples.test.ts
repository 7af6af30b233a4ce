import { type RouteName, type RouteSpec, SECOND_MS, routes } from '@fitness/core';
import { CAPTION, expectEveryWriteArrived } from '../every-write';
import { Phone, eventually } from '../phone';
import { closeScreen, openScreen } from '../screens';
import { serverForFile } from '../server';
import {
  FORMATS,
  HOME_SCREEN,
  PHONE_BEHIND_MS,
  UNFINISHED,
  manifestOf,
  turnClockTo,
  unpackDevice,
} from './sample';

const server = serverForFile();
let phone: Phone;
afterEach(() => {
  closeScreen();
  phone.quit();
});

function installOver(format: string) {
  phone = new Phone(server);
  unpackDevice(phone.device, format);
  turnClockTo(format);
  phone.setOnline(false);
  return phone.device.storage;
}

const cachedQueries = () => phone.app.queryClient.getQueryCache().getAll();
const keptOnboarding = () => require('@/lib/hooks/onboarding/progress').readProgress();

async function expectAdditionsOfFormat2(userId: string, chatId: string, signedOutId: string) {
  const [{ useLanding }, { useSignInSteps }, { useInstallHint }] = [
    require('@/stores/landing'),
    require('@/stores/sign-in-steps'),
    require('@/stores/install-hint'),
  ];
  await eventually(async () => {
    expect(useLanding.getState()).toEqual({ path: UNFINISHED.landingPath });
    expect(useSignInSteps.getState().sent).toEqual(UNFINISHED.sentCode);
    expect(useInstallHint.getState()).toEqual({ dismissed: true });
    expect((await server.rowsOf('sessions')).map((row) => row.userId)).not.toContain(signedOutId);
  });
  expect(await require('@/lib/push/announced').readAnnouncedChats(userId)).toHaveProperty(chatId);
  expect((await server.rowsOf('checkIns')).filter(({ caption }) => caption === CAPTION)).toHaveLength(2);
}

test.each(FORMATS)(
  'a phone left by %s opens offline, and then sends everything',
  async (format) => {
    const { nowMs, sessions } = manifestOf(format);
    await server.openSample(format);
    const storage = installOver(format);
    const storedKeys = [...storage.keys()];
    const storedCache = JSON.parse(storage.get(`cache:${sessions.ada.userId}`)!);
    const reads = jest.spyOn(storage, 'get');
    await phone.launch();
    expect(phone.login).toEqual(sessions.ada);
    expect(phone.writes).toHaveLength(storedKeys.filter((key) => key.startsWith('outbox:')).length);
    expect(Math.abs(phone.app.useClock.getState().skewMs - PHONE_BEHIND_MS)).toBeLessThan(30 * SECOND_MS);
    expect(keptOnboarding()).toEqual(UNFINISHED.onboarding);

    // Without its switches a phone would raise muted alerts, and without its partners it could not ask for a skip.
    expect(cachedQueries().map(({ queryKey }) => queryKey[0])).toEqual(
      storedCache.clientState.queries.map(({ queryKey }) => queryKey[0]),
    );
    const currentSkips = phone.app.cacheKeys.one('listSkipRequests', { query: { status: 'current' } });
    expect(phone.app.queryClient.getQueryData(currentSkips)).toHaveProperty('skipRequests.0');
    for (const { queryKey, state } of cachedQueries()) {
      const { response }: Partial<RouteSpec> = routes[queryKey[0] as RouteName] ?? {};
      const { pages = [state.data] } = state.data as { pages?: unknown[] };
      // An answer whose shape has changed needs a higher `CACHE_FORMAT`.
      for (const page of pages)
        expect([queryKey, response?.safeParse(page).error]).toEqual([queryKey, undefined]);
    }

    const [{ usePendingInvite }, { useSeenStories }, { useZoneOffer }] = [
      require('@/stores/pending-invite'),
      require('@/stores/seen-stories'),
      require('@/stores/zone-offer'),
    ];
    await eventually(() => {
      expect(usePendingInvite.getState()).toEqual({ path: UNFINISHED.invitePath, accepted: false });
      expect(useSeenStories.getState()).toEqual({ checkInIds: [UNFINISHED.seenStory] });
      expect(useZoneOffer.getState()).toEqual({ declined: UNFINISHED.declinedZone });
    });
    const { chatId } = phone.writes.find((write) => write.kind === 'sendMessage')!.request;
    require('@/stores/chat-drafts').returnToChatDraft(chatId, 'More');
    expect([...storage.values()].join()).toContain(`More\\n${UNFINISHED.draft}`);
    await phone.app.askForAlerts();
    expect(phone.device.timesAsked).toBe(0);

    const home = openScreen(HOME_SCREEN);
    await home.sees('Check in');
    expect(home.screen.getByLabelText('Streak: 1 week. Best: 1 week.')).toBeTruthy();
    expect(home.screen.getByLabelText(/Today’s photo/)).toBeTruthy();
    await home.sees(/Iron Works/);
    closeScreen();

    const { token, userId } = sessions.ada;
    phone.network.dropsRequest = () => false;
    const { notifications } = await phone.app.callApi('listNotifications', { query: {} }, { token });
    expect(await require('@/lib/push/announced').claimUnannounced(userId, notifications)).toEqual([]);
    phone.setOnline(true);
    await eventually(() => expect(phone.writes.filter(phone.app.isUnsent)).toEqual([]));
    expect(phone.writes.filter(phone.app.needsAttention)).toEqual([]);
    await expectEveryWriteArrived(server, userId, nowMs);
    if (format !== 'format-1') await expectAdditionsOfFormat2(userId, chatId, sessions.cat.userId);
    // A key that the app no longer reads is data that it has dropped.
    expect(reads.mock.calls.flat()).toEqual(expect.arrayContaining(storedKeys));
  },
  90_000,
);

test('every answer of a format 1 server still fits once the app has converted it', () => {
  installOver('format-1');
  const { fromFormat1 } = require('@/lib/query/format-1');
  const mutedMail = { route: 'listMutedTopics', answer: { muted: ['skip-mail'] } };
  for (const { route, answer } of [...manifestOf('format-1').answers, mutedMail]) {
    const { data } = fromFormat1({ queryKey: [route], state: { data: answer } }).state;
    expect([route, routes[route].response?.safeParse(data).error]).toEqual([route, undefined]);
  }
});

test('data of another format costs neither the login, the rest of the outbox nor typed answers', async () => {
  await server.openSample(FORMATS.at(-1)!);
  const storage = installOver(FORMATS.at(-1)!);
  const keysOf = (prefix: string) => [...storage.keys()].filter((key) => key.startsWith(prefix));
  const alter = (key: string, changes: object) =>
    storage.set(key, JSON.stringify({ ...JSON.parse(storage.get(key)!), ...changes }));
  const writeKeys = keysOf('outbox:');
  const { clientState } = JSON.parse(storage.get(keysOf('cache:')[0]!)!);
  for (const { queryKey, state } of clientState.queries)
    if (queryKey[0] in routes && queryKey[0] !== 'getHome') state.data = { inventedLater: true };
  alter(keysOf('cache:')[0]!, { buster: 'another', clientState });
  alter(writeKeys[0]!, { format: 1000 });
  alter(writeKeys[1]!, { kind: 'inventedLater' });
  storage.set(writeKeys[2]!, '{"cut sho');

  await phone.launch();
  await phone.app.flushOutbox();
  expect(phone.writes).toHaveLength(writeKeys.length - 3);
  expect(keysOf('outbox:')).toEqual(writeKeys);
  expect(require('@/stores/toasts').useToasts.getState().toasts).toMatchObject([
    { message: expect.stringMatching(/cannot send some saved changes/) },
  ]);
  expect(cachedQueries().filter(({ state }) => state.data !== undefined)).toHaveLength(2);
  expect(keptOnboarding()).toEqual(UNFINISHED.onboarding);
});
