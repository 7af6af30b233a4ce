import { DEFAULT_DISPLAY_NAME, MINUTE_MS } from '@fitness/core';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { expect, test, vi } from 'vitest';
import { readSettings } from '../../platform/settings';
import { Client } from '../../testing';
import { readEveryTable } from '../../testing/contents';
import { TWO_SERVERS, runJobsAt, serverWithProviders } from '../../testing/vitest';

async function scene() {
  const { server, provider } = await serverWithProviders();
  const send = (name, idToken, extra = {}) =>
    server.stranger.call('signInWithProvider', { body: { provider: name, idToken, ...extra } });
  const signIn = async (name, claims = {}, extra = {}) =>
    send(name, await provider.idToken(name, claims), extra);
  return { server, provider, send, signIn };
}

test('a token needs the right signature, issuer, audience, expiry and nonce', async () => {
  const { server, provider, send, signIn } = await scene();
  const appleClaims = decodeJwt(await provider.idToken('apple'));
  const refused = {
    "another's key": async () => send('apple', await provider.idToken('google', appleClaims)),
    'an unknown key': async () => send('apple', await provider.idToken('apple', {}, { kid: 'other' })),
    'no key named': async () => send('apple', await provider.idToken('apple', {}, { kid: undefined })),
    unsigned: () => send('apple', new UnsecuredJWT(appleClaims).encode()),
    'no token': () => send('apple', 'hello'),
    issuer: () => signIn('apple', { iss: 'https://accounts.google.com' }),
    audience: () => signIn('google', { aud: 'another.app' }),
    expired: () => signIn('google', { exp: server.clock.nowMs() / 1000 - 1 }),
    'no expiry': () => signIn('google', { exp: undefined }),
    'no subject': () => signIn('google', { sub: undefined }),
    'another nonce': () => signIn('apple', { nonce: 'one' }, { nonce: 'two' }),
    'another nonce from Google': () => signIn('google', { nonce: 'one' }, { nonce: 'two' }),
    'nonce not sent': () => signIn('apple', { nonce: 'one' }),
    'nonce not signed': () => signIn('apple', {}, { nonce: 'one' }),
  };
  for (const [fault, attempt] of Object.entries(refused))
    await expect(attempt(), fault).rejects.toMatchObject({ status: 400, code: 'bad-id-token' });
  expect((await readEveryTable(server)).users).toEqual([]);

  await signIn('google', { iss: 'accounts.google.com' });
  await signIn('google', { nonce: 'added by the iOS library' });
  const { token, user } = await signIn('apple', { nonce: 'one' }, { nonce: 'one' });
  expect(await new Client(server, token).call('getMe')).toEqual(user);
});

test('a provider is off unless configured, and its outage passes', async () => {
  const { server, provider, signIn } = await scene();
  expect((await server.stranger.call('getSignInMethods')).providers).toEqual(['apple', 'google']);
  await server.restart({ APPLE_CLIENT_IDS: '', LOG_LEVEL: 'silent' });
  expect((await server.stranger.call('getSignInMethods')).providers).toEqual(['google']);
  await expect(signIn('apple')).rejects.toMatchObject({ code: 'provider-off' });

  provider.failing = true;
  await expect(signIn('google')).rejects.toMatchObject({ status: 503 });
  provider.failing = false;
  expect((await signIn('google')).token).toBeTruthy();
});

test('only a verified address joins two accounts', async () => {
  const { server, signIn } = await scene();
  const ada = await server.signIn({ email: 'ada@example.com' });
  for (const email_verified of [false, 'false', undefined]) {
    const { user } = await signIn('google', { email: ada.email, email_verified });
    expect(user.id).not.toBe(ada.id);
    expect(user.email).toBeNull();
  }
  const claims = { sub: 'ada', email: 'ADA@example.com', email_verified: 'true' };
  expect((await signIn('apple', claims)).user.id).toBe(ada.id);
  expect((await signIn('apple', { ...claims, email: 'new@example.com' })).user.id).toBe(ada.id);
  expect((await signIn('google', { sub: 'ada' })).user.id).not.toBe(ada.id);
});

test.each([{}, { email: 'ada@example.com', email_verified: true }])(
  'first sign-ins at once make one account (%o)',
  TWO_SERVERS,
  async (claims) => {
    const { server, provider, send } = await scene();
    const idToken = await provider.idToken('apple', claims);
    const answers = await Promise.all(Array.from({ length: 8 }, () => send('apple', idToken)));
    expect(new Set(answers.map(({ user }) => user.id)).size).toBe(1);
    expect((await readEveryTable(server)).users).toHaveLength(1);
  },
);

test("the provider's name fills one that is not set, and its public picture is never used", async () => {
  const { signIn } = await scene();
  const profileAfter = async (claims, extra = {}) => (await signIn('google', claims, extra)).user;
  const picture = 'https://example.com/ada.png';
  expect(await profileAfter({ sub: 'a', name: 'Ada L', picture }, { displayName: ' ' })).toMatchObject({
    displayName: 'Ada L',
    avatarUrl: null,
  });
  expect((await profileAfter({ sub: 'a', name: 'Other' })).displayName).toBe('Ada L');
  expect((await profileAfter({})).displayName).toBe(DEFAULT_DISPLAY_NAME);
  expect((await profileAfter({}, { displayName: '💪'.repeat(50) })).displayName).toBe('💪'.repeat(40));
});

test("deleting an account revokes Apple's token, and waits out an outage", TWO_SERVERS, async () => {
  const { server, provider, signIn } = await scene();
  await server.restart({ LOG_LEVEL: 'silent' });
  const errors = server.servicesOfEach.map(({ log }) => vi.spyOn(log, 'error'));
  const withCode = () => signIn('apple', {}, { authorizationCode: provider.authorizationCode() });
  const grants = async () => (await readEveryTable(server)).appleGrants.map(({ kind }) => kind);
  const aMinuteLater = async (read, expected) => {
    await runJobsAt(server, server.clock.nowMs() + MINUTE_MS);
    await expect.poll(read, { timeout: 20_000 }).toEqual(expected);
  };
  const [ada] = [await withCode(), await withCode()];
  await signIn('apple', {}, { authorizationCode: 'already-used' });
  await aMinuteLater(grants, ['token', 'token']);

  provider.failing = true;
  // The second leaves before their code is even exchanged.
  for (const { token } of [ada, await withCode()]) await new Client(server, token).call('deleteMe');
  await aMinuteLater(() => errors.flatMap(({ mock }) => mock.calls).length, 2);
  expect(provider.refreshTokens.size).toBe(2);

  provider.failing = false;
  await aMinuteLater(grants, ['token', 'token']);
  await aMinuteLater(grants, ['token']);
  const [kept] = await server.services.db.selectFrom('appleGrants').selectAll().execute();
  expect([...provider.refreshTokens]).toEqual([kept.secret]);
  expect(kept.userId).not.toBeNull();
});

test("Apple's key is checked at start-up, and may be written on one line", async () => {
  const { settings } = (await scene()).provider;
  const oneLine = settings.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
  expect(readSettings({ ...settings, APPLE_PRIVATE_KEY: oneLine }).APPLE_PRIVATE_KEY.type).toBe('private');
  expect(() => readSettings({ ...settings, APPLE_PRIVATE_KEY: 'key.p8' })).toThrow('text of a .p8');
  expect(() => readSettings({ ...settings, APPLE_KEY_ID: '' })).toThrow('needs APPLE_KEY_ID');
});
