import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/vitest';

const WEB_DIR = join(import.meta.dirname, '../../../../mobile/public');

const tagOf = (page, name) => new RegExp(`<meta property="og:${name}" content="([^"]*)">`).exec(page)?.[1];

async function scene(displayName = 'Maya') {
  const server = await serverForTest({ WEB_DIR });
  const inviter = await server.signIn({ displayName });
  async function pageAt(path) {
    const response = await fetch(server.url + path);
    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
    return response.text();
  }
  return { server, inviter, pageAt };
}

test('an invite’s preview names its sender, as text, until the invite is used', async () => {
  const { server, inviter, pageAt } = await scene('"><b>Maya $& co');
  const { token } = await inviter.call('createInvite', { body: {} });
  const page = await pageAt(`/invite/${token}`);
  expect(tagOf(page, 'title')).toBe('&quot;&gt;&lt;b&gt;Maya $&amp; co invited you to train together');
  expect(page).toContain('<div id="root">');
  expect((await fetch(tagOf(page, 'image')!)).headers.get('content-type')).toBe('image/png');

  await (await server.signIn()).call('acceptInvite', { params: { token } });
  expect(await pageAt(`/invite/${token}`)).toBe(await pageAt('/invite/never-made'));
});

test('a group is named by an invite, and never by its code', async () => {
  const { inviter, pageAt } = await scene();
  const group = await inviter.call('createGroup', { body: { id: randomUUID(), name: 'Lift & <Run>' } });
  const { token } = await inviter.call('createInvite', { body: { groupId: group.id } });
  expect(tagOf(await pageAt(`/invite/${token}`), 'title')).toBe(
    'Maya invited you to join Lift &amp; &lt;Run&gt;',
  );

  const page = await pageAt(`/join/${group.code}`);
  expect(tagOf(page, 'title')).toBe('An invitation to join a training group');
  expect(page).toBe(await pageAt('/join/NOSUCH'));
});
