import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { goToDay, signUpTrainee } from './support/training';

test('acceptance 12: the user and their partner each get one at-risk alert', async ({
  server,
  openPhone,
}, info) => {
  const maya = await signUpTrainee(server);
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
  await mine.screenshot({ path: info.outputPath('home.png') });
  await mine.getByRole('button', { name: 'Inbox, 2 new' }).click();
  await expect(mine.getByRole('button', { name: /You need 3 sessions/ })).toHaveCount(1);
  await partners.getByRole('button', { name: 'Inbox, 1 new' }).click();
  await expect(partners.getByRole('button', { name: /Maya Okafor needs 3 more sessions/ })).toHaveCount(1);
  await mine.screenshot({ path: info.outputPath('inbox.png') });

  await mine.getByRole('button', { name: 'Back' }).click();
  await expect(mine.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a check-in raises a banner that opens the chat, and a switch is saved', async ({
  server,
  openPhone,
}) => {
  const [maya, other] = [await signUpTrainee(server), await signUpTrainee(server)];
  const chatId = await pair(maya, other);
  const phone = await openPhone({ person: maya, path: '/settings/notifications' });

  await phone.getByRole('switch', { name: 'Messages' }).click();
  await expect.poll(() => maya.call('listMutedTopics')).toEqual({ muted: ['messages'] });
  await other.checkIn();
  await phone.getByRole('button', { name: 'Maya Okafor checked in' }).click();
  await expect(phone).toHaveURL(new RegExp(`/chat/${chatId}`));
});
