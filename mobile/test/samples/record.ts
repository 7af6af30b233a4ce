// The phone's half of `npm run samples`. It is no test, but only Jest can load the app.
import { planEveryWrite } from '../every-write';
import { Phone, eventually } from '../phone';
import { closeScreen, openScreen } from '../screens';
import { serverForFile } from '../server';
import { HOME_SCREEN, UNFINISHED, launchAsAda, manifestOf, packDevice } from './sample';

const format = process.env.SAMPLE_FORMAT!;
const server = serverForFile();
const phone = new Phone(server);
afterEach(() => {
  closeScreen();
  phone.quit();
});

test('records a phone', async () => {
  await server.openSample(format);
  await launchAsAda(phone, format);
  const { app, device } = phone;
  const { userId } = phone.login!;
  await openScreen(HOME_SCREEN).sees('Check in');

  const { fetchHistory, historyKey } = require('@/lib/chat/history');
  const { chatId } = (await app.callApi('listPartners', {})).partners[0]!;
  await app.queryClient.fetchQuery({ queryKey: historyKey(chatId), queryFn: () => fetchHistory(chatId) });
  for (const name of ['listPlaces', 'listHolidays', 'listGroups', 'listMedals', 'listMutedTopics'] as const)
    await app.queryClient.fetchQuery({
      queryKey: app.cacheKeys.one(name, {}),
      queryFn: () => app.callApi(name, {}),
    });
  const { notifications } = await app.callApi('listNotifications', { query: {} });
  await require('@/lib/push/announced').claimUnannounced(userId, notifications);
  const steps = await planEveryWrite(phone);
  await eventually(() => expect(app.queryClient.isFetching()).toBe(0));
  closeScreen();

  phone.setOnline(false);
  for (const step of steps) await step();
  await app.askForAlerts();
  require('@/stores/chat-drafts').setChatDraft(chatId, UNFINISHED.draft);
  require('@/stores/pending-invite').keepInvite(UNFINISHED.invitePath);
  require('@/stores/seen-stories').markSeen(UNFINISHED.seenStory);
  require('@/stores/zone-offer').useZoneOffer.setState({ declined: UNFINISHED.declinedZone });
  require('@/stores/landing').useLanding.setState({ path: UNFINISHED.landingPath });
  require('@/stores/sign-in-steps').awaitCode(UNFINISHED.sentCode);
  require('@/stores/install-hint').useInstallHint.setState({ dismissed: true });
  await require('@/lib/push/announced').claimChat(userId, chatId, 1);
  // Cat signed out of this phone while it was offline.
  await require('@/lib/login/vault').writeUnrevoked([manifestOf(format).sessions.cat.token]);
  // As a deletion leaves it that never reached the server.
  device.storage.set(require('@/lib/login/erasure').deletionKeyOf(userId), String(app.serverNowMs()));
  require('@/lib/hooks/onboarding/progress').keepProgress(UNFINISHED.onboarding);
  await eventually(() => expect(device.storage.get(`cache:${userId}`)).toContain('targetFollowsDays'));

  const { WRITE_POLICIES } = require('@/lib/outbox/kinds');
  expect(new Set(phone.writes.map(({ kind }) => kind))).toEqual(new Set(Object.keys(WRITE_POLICIES)));
  packDevice(device, format);
}, 120_000);
