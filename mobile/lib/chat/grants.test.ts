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

const stored = () => JSON.stringify([...phone.device.storage]);

function readChat(chatId: string) {
  const { fetchHistory, historyKey } = require('./history');
  return phone.app.queryClient.fetchQuery({
    queryKey: historyKey(chatId),
    queryFn: () => fetchHistory(chatId),
    staleTime: 0,
  });
}

test('what was taken back while the app was closed leaves the phone unopened, and other chats stay', async () => {
  const { userId } = phone.login!;
  const me = (name, request) => phone.app.callApi(name, request);
  const { token } = await me('signInAsDemo', { body: { email: `${randomUUID()}@example.com` } });
  const sam = (name, request) => phone.app.callApi(name, request, { token });
  async function groupSaying(body: string) {
    const group = await sam('createGroup', { body: { id: randomUUID(), name: 'Crew' } });
    await me('joinGroup', { body: { code: group.code } });
    await sam('sendMessage', { body: { id: randomUUID(), chatId: group.chatId, body } });
    return group;
  }
  const [rejoined, kept] = [await groupSaying('Marzipan'), await groupSaying('Liquorice')];
  await sam('saveRoutine', { body: { trainingDays: [1], sessionsPerWeek: 1, reminderTime: '18:00' } });
  await me('acceptInvite', { params: await sam('createInvite', { body: {} }) });
  const date = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  const { id } = await sam('requestSkip', {
    body: { id: randomUUID(), partnerId: userId, date, reason: 'A funeral' },
  });
  await require('./grants').checkGrants();
  // A live event may cancel a fetch.
  await eventually(async () => {
    await Promise.all([readChat(rejoined.chatId), readChat(kept.chatId)]);
    await phone.app.queryClient.fetchQuery({
      queryKey: phone.app.cacheKeys.one('getSkipRequest', { params: { id } }),
      queryFn: () => me('getSkipRequest', { params: { id } }),
    });
    for (const text of ['Marzipan', 'Liquorice', 'A funeral']) expect(stored()).toContain(text);
  });

  phone.quit();
  await sam('endPartnership', { params: { userId } });
  await sam('removeGroupMember', { params: { id: rejoined.id, userId } });
  await me('joinGroup', { body: { code: (await sam('getGroup', { params: { id: rejoined.id } })).code } });
  await phone.launch();

  await eventually(() => expect(stored()).not.toMatch(/Marzipan|A funeral/));
  expect(stored()).toContain('Liquorice');
  expect(require('expo-image').Image.clearDiskCache).toHaveBeenCalled();
  expect((await readChat(rejoined.chatId)).messages).toEqual([]);
});

test('a removed photo and its caption leave every stored answer, also Home’s group photos', () => {
  const { queryClient, cacheKeys } = phone.app;
  const key = cacheKeys.one('listGroups', {});
  const kept = { id: 'kept', photoKey: 'a', caption: 'Leg day' };
  const groupsWith = (removed: object) => ({
    groups: [{ todaysCheckIns: [kept, { id: 'removed', ...removed }] }],
  });
  queryClient.setQueryData(key, groupsWith({ photoKey: 'b', caption: 'My front door' }));

  require('./erasures').forgetPhoto('removed');

  expect(queryClient.getQueryData(key)).toEqual(groupsWith({ photoKey: null, caption: null }));
  expect(require('expo-image').Image.clearDiskCache).toHaveBeenCalled();
});

test('a launch asks once for the grants and for what is on screen, when its socket has connected', async () => {
  const home = {
    queryKey: phone.app.cacheKeys.one('getHome', {}),
    queryFn: () => phone.app.callApi('getHome', {}),
  };
  await eventually(() => phone.app.queryClient.fetchQuery(home));
  await eventually(() => expect(stored()).toContain('getHome'));
  await eventually(() => expect(stored()).toContain('listGrants'));

  await phone.launch();
  phone.network.log = [];
  const { QueryObserver } = require('@tanstack/react-query');
  const screen = new QueryObserver(phone.app.queryClient, home);
  const close = screen.subscribe(() => undefined);
  const checked = require('./grants').checkGrants();
  expect(phone.network.log).toEqual([]);

  await checked;
  await eventually(() => expect(screen.getCurrentResult().isFetchedAfterMount).toBe(true));
  expect(phone.network.log.map(({ request }) => request).sort()).toEqual(['GET /grants', 'GET /home']);
  close();
});
