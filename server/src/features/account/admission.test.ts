import { DAY_MS, HOUR_MS, INVITE_DAYS } from '@fitness/core';
import { expect, test } from 'vitest';
import { readContext } from '../../platform/transaction';
import { formGroup } from '../../testing/groups';
import { TWO_SERVERS, serverForTest, serverWithProviders } from '../../testing/vitest';
import { issueCodes } from './sign-in-codes';

const refusal = (words) => ({ status: 403, code: 'invite-needed', message: expect.stringContaining(words) });
const successesOf = async (attempts) =>
  (await Promise.allSettled(attempts)).filter(({ value }) => value).length;

async function invitedOnly() {
  const { server, provider } = await serverWithProviders();
  await server.restart({ SIGN_UP: 'invited' });
  const first = await server.signIn();
  /** Each proves the address once, and gives a way to sign in with that proof. */
  const ways = {
    async 'a code'(email) {
      const { long: code } = await issueCodes(readContext(server.services), email, { withShort: false });
      return (invitation) => server.stranger.call('signInWithCode', { body: { email, code, ...invitation } });
    },
    async Google(email) {
      const idToken = await provider.idToken('google', { sub: email, email, email_verified: true });
      return (invitation) =>
        server.stranger.call('signInWithProvider', { body: { provider: 'google', idToken, ...invitation } });
    },
  };
  const invite = async () => ({ inviteToken: (await first.call('createInvite', { body: {} })).token });
  return { server, ways, invite, groupCode: (await formGroup(first)).code };
}

test.each(['a code', 'Google'])(
  'signing up with %s needs an invitation, and signing in does not',
  async (way) => {
    const { server, ways, invite, groupCode } = await invitedOnly();
    const old = await invite();
    server.clock.advance(INVITE_DAYS * DAY_MS);
    const ben = await ways[way]('ben@example.com');
    await expect(ben()).rejects.toMatchObject(refusal('by invitation only'));
    for (const invitation of [old, { inviteToken: 'made-up' }, { groupCode: 'ZZZZZZ' }])
      await expect(ben(invitation)).rejects.toMatchObject(refusal('no longer valid'));

    const { user } = await ben(await invite());
    expect((await (await ways[way]('ben@example.com'))(old)).user).toEqual(user);
    await (
      await ways[way]('cleo@example.com')
    )({ groupCode: ` ${groupCode.toLowerCase()}` });
  },
);

test('an invite makes one account, and stays open to be accepted', TWO_SERVERS, async () => {
  const { server, ways, invite } = await invitedOnly();
  const invitation = await invite();
  const people = await Promise.all(['ben@example.com', 'cleo@example.com'].map(ways['a code']));
  expect(await successesOf(people.map((signIn) => signIn(invitation)))).toBe(1);
  await server.stranger.call('getInvite', { params: { token: invitation.inviteToken } });
});

test('group codes cannot be guessed freely at sign-up', async () => {
  const { server, ways, groupCode } = await invitedOnly();
  const ben = await ways['a code']('ben@example.com');
  await successesOf(Array.from({ length: 10 }, () => ben({ groupCode: 'ZZZZZZ' })));
  await expect(ben({ groupCode })).rejects.toMatchObject(refusal('Too many'));
  server.clock.advance(HOUR_MS);
  await ben({ groupCode });
});

test('only one of several first accounts is let in', TWO_SERVERS, async () => {
  const server = await serverForTest({ SIGN_UP: 'invited' });
  expect(await successesOf(Array.from({ length: 4 }, () => server.signIn()))).toBe(1);
});
