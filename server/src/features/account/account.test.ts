import { expect, test } from 'vitest';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

test('demo sign-in gives each address one account and a fixed token', TWO_SERVERS, async () => {
  const server = await serverForTest();
  const [ada, again, ben] = await Promise.all(
    ['ada@example.com', ' ADA@example.com', 'ben@example.com'].map((email) => server.signIn({ email })),
  );
  expect([again.id, again.token]).toEqual([ada.id, ada.token]);
  expect(ben.id).not.toBe(ada.id);

  await ada.call('signOut');
  await expect(ada.call('getMe')).rejects.toMatchObject({ status: 401 });
});

test('without the setting there is no demo sign-in, and its tokens stop working', async () => {
  const server = await serverForTest();
  const ada = await server.signIn();
  expect(await server.stranger.call('getSignInMethods')).toEqual({ demo: true, providers: [] });

  await server.restart({ DEMO_SIGN_IN: '0' });
  expect(await server.stranger.call('getSignInMethods')).toEqual({ demo: false, providers: [] });
  await expect(server.signIn()).rejects.toMatchObject({ status: 404 });
  expect((await server.stranger.send('signInAsDemo')).status).toBe(404);
  await expect(ada.call('getMe')).rejects.toMatchObject({ status: 401 });
});

test('a profile is tidied, and otherwise kept as typed', async () => {
  const ada = await (await serverForTest()).signIn();
  for (const [body, stored] of [
    [{ displayName: '  Ada   Lovelace ' }, { displayName: 'Ada Lovelace' }],
    [{ displayName: '💪'.repeat(40) }, { displayName: '💪'.repeat(40) }],
    [{ displayName: "<b>O'Neil</b>" }, { displayName: "<b>O'Neil</b>" }],
    [{ timezone: ' america/new york' }, { displayName: "<b>O'Neil</b>", timezone: 'America/New_York' }],
    [{ timezone: 'Asia/Calcutta' }, { timezone: 'Asia/Calcutta' }],
  ]) {
    await ada.call('updateMe', { body });
    expect(await ada.call('getMe')).toMatchObject(stored);
  }
});

test('time zones are listed with their offsets now', async () => {
  const ada = await (await serverForTest()).signIn();
  expect((await ada.call('listTimezones')).timezones).toContainEqual({
    name: 'America/Vancouver',
    offsetMinutes: -420,
  });
});
