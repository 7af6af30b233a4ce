import { LIMITS } from '@fitness/core';
import { expect, test } from 'vitest';
import { formGroup, inviteTo, join, leave, remove } from '../../testing/groups';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';

test(
  'a link tells someone signed out that it is full or dead, and a guess tells nothing',
  TWO_SERVERS,
  async () => {
    const server = await serverForTest();
    const [owner, last, ...others] = await Promise.all(
      Array.from({ length: LIMITS.groupMembers }, () => server.signIn()),
    );
    const group = await formGroup(owner, ...others);
    const invite = await inviteTo(owner, group);
    const first = await owner.call('getGroup', { params: group });
    const stateOf = async ({ code, seal }) =>
      (await server.stranger.call('checkGroupLink', { body: { code, seal } })).state;
    const isInviteFull = async () => (await server.stranger.call('getInvite', { params: invite })).isFull;

    expect([await stateOf(first), await isInviteFull()]).toEqual(['open', false]);
    expect(await stateOf({ code: first.code.toLowerCase(), seal: `${first.seal.toUpperCase()}).` })).toBe(
      'open',
    );
    await join(last, group);
    expect([await stateOf(first), await isInviteFull()]).toEqual(['full', true]);
    await leave(last, group);
    expect(await stateOf(first)).toBe('open');

    await remove(owner, group, others[0]);
    expect(await stateOf(first)).toBe('dead');
    const second = await owner.call('getGroup', { params: group });
    for (const code of [second.code, '000000'])
      for (const seal of [first.seal, '']) expect(await stateOf({ code, seal })).toBe('unknown');
  },
);
