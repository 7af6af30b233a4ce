import { expect, test } from 'vitest';
import { PAGE_SIZE } from '../../platform/database/lists';
import { transact } from '../../platform/transaction';
import { notify } from '../../domain/notifications/inbox';
import { serverForTest } from '../../testing/vitest';

test('the unread count covers my whole inbox, not one page', async () => {
  const server = await serverForTest();
  const [ada, ben] = await Promise.all([server.signIn(), server.signIn()]);
  const alert = {
    kind: 'at-risk',
    topic: 'own-risk',
    aboutUserId: null,
    title: 'At risk',
    body: '',
    path: '/',
  } as const;
  await transact(server.services, async (tx) => {
    for (let day = 0; day < PAGE_SIZE + 5; day++)
      await notify(tx, [ada.id, ben.id], { ...alert, key: String(day) });
  });

  const { notifications, unread } = await ada.call('listNotifications', { query: {} });
  expect([notifications.length, unread]).toEqual([PAGE_SIZE, PAGE_SIZE + 5]);
  await ada.call('markNotificationsRead', { body: { position: notifications[2].position } });
  expect(await ada.call('listNotifications', { query: {} })).toMatchObject({ unread: 2 });
});
