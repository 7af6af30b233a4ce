import { randomUUID } from 'node:crypto';
import { askToSkip, pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { goToDay, signUpWithRoutine } from './support/training';

test('acceptance 12: the user and their partner each get one at-risk alert', async ({
  server,
  openPhone,
}) => {
  const maya = await signUpWithRoutine(server);
  const ben = await server.signIn({ displayName: 'Ben' });
  await ben.saveRoutine();
  await ben.savePlace();
  await pair(maya, ben);
  await ben.checkIn();
  goToDay(server, '2027-01-05');
  await server.runJobs();
  await server.runJobs();
  const [mine, partners] = await Promise.all([openPhone({ person: maya }), openPhone({ person: ben })]);

  await expect(mine.getByRole('button', { name: 'Ask for a skip' }).first()).toBeVisible();
  await expect(partners.getByRole('button', { name: 'Message Maya Okafor' })).toBeVisible();

  // Maya's inbox also says that Ben joined.
  await expect(mine.getByRole('button', { name: 'Inbox, 2 new' })).toBeVisible();
  await mine.getByRole('button', { name: 'Inbox, 2 new' }).click();
  await expect(mine.getByRole('button', { name: /You need 3 sessions/ })).toHaveCount(1);
  // Ben's also holds the medal for his first check-in.
  await partners.getByRole('button', { name: 'Inbox, 2 new' }).click();
  await expect(partners.getByRole('button', { name: /Maya Okafor needs 3 more sessions/ })).toHaveCount(1);

  await mine.getByRole('button', { name: 'Back' }).click();
  await expect(mine.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('banners announce what is switched on, and open its screen', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  const ben = await server.signIn({ displayName: 'Ben' });
  await ben.saveRoutine();
  const chatId = await pair(ben, maya);
  const phone = await openPhone({ person: maya, path: '/settings/notifications' });
  const banner = (name) => phone.getByRole('status').getByRole('button', { name });
  const say = (body) => ben.call('sendMessage', { body: { id: randomUUID(), chatId, body } });

  // Until the socket is open, nothing is announced.
  await expect(async () => {
    await say('Gym at six?');
    await expect(banner('Ben: Gym at six?')).toBeVisible({ timeout: 1000 });
  }).toPass();

  for (const name of ['Messages', 'New partners']) await phone.getByRole('switch', { name }).click();
  await expect
    .poll(async () => (await maya.call('listMutedTopics')).muted.sort())
    .toEqual(['messages', 'partners']);
  await say('Muted words');
  await pair(maya, await server.signIn({ displayName: 'Cleo' }));
  await ben.checkIn();
  await expect(banner('Ben checked in')).toBeVisible();
  expect(await banner(/Muted words|Cleo/).count()).toBe(0);

  await askToSkip(ben, maya, '2027-01-08');
  await banner(/Ben.*skip/).click();
  await expect(phone).toHaveURL(/\/(skips|chat)\/.+/);

  await phone.goto('/settings/notifications');
  await expect(phone.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
  await expect(phone.getByRole('switch', { name: 'Check-ins' })).toBeChecked();
});
