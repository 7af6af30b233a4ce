import { randomUUID } from 'node:crypto';
import { formGroup } from '../server/src/testing/groups';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { button } from './support/check-in';
import { signUpWithRoutine } from './support/training';

const ticketsOn = (server) => server.services.db.selectFrom('tickets').selectAll().execute();

test('a help message outlives a reload, waits offline, and carries the diagnostics that were shown', async ({
  openPhone,
  server,
}) => {
  const maya = await signUpWithRoutine(server);
  const phone = await openPhone({ person: maya });
  await phone.getByRole('button', { name: 'Settings' }).click();
  await button(phone, 'Help').click();
  await expect(phone.getByText('When is a check-in verified?')).toBeVisible();
  await button(phone, 'Contact us').click();
  await button(phone, 'Send message').click();
  await expect(phone.getByRole('alert')).toContainText(/your message/i);
  await phone.getByLabel('Your message').fill('The camera stays black');
  await phone.reload();
  await expect(phone.getByLabel('Your message')).toHaveValue('The camera stays black');

  await phone.context().setOffline(true);
  await expect(phone.getByTestId('diagnostics')).toContainText('Offline');
  const shown = await phone.getByTestId('diagnostics').textContent();
  await button(phone, 'Send message').click();
  await expect(phone.getByText('Your message is saved')).toBeVisible();
  await phone.context().setOffline(false);
  await expect
    .poll(() => ticketsOn(server))
    .toMatchObject([{ userId: maya.id, text: 'The camera stays black' }]);
  const [{ diagnostics }] = await ticketsOn(server);
  expect(Object.entries(JSON.parse(diagnostics)).flat().join('')).toBe(shown);
});

test('a message is reported, a block hides stored posts and ends a partnership, and Settings lifts it', async ({
  openPhone,
  server,
}) => {
  const maya = await signUpWithRoutine(server);
  const [sam, ada] = [
    await server.signIn({ displayName: 'Sam Reyes' }),
    await server.signIn({ displayName: 'Ada' }),
  ];
  await Promise.all([sam.saveRoutine(), ada.saveRoutine()]);
  await pair(maya, ada);
  const { chatId } = await formGroup(maya, sam, ada);
  const rudeId = randomUUID();
  await sam.call('sendMessage', { body: { id: rudeId, chatId, body: 'Just give up' } });
  await ada.call('sendMessage', { body: { id: randomUUID(), chatId, body: 'Not okay', replyToId: rudeId } });

  const phone = await openPhone({ person: maya, path: '/partners' });
  const posts = phone.getByTestId('post');
  await phone.getByText('Dawn Patrol').click();
  await posts.filter({ hasNotText: 'Not okay' }).getByLabel('Report or block').click();
  await button(phone, 'Report this message').click();
  await phone.getByLabel('What is wrong?').fill('Bullying');
  await button(phone, 'Send report').click();
  await expect(phone.getByText('Your report was sent')).toBeVisible();
  expect(await ticketsOn(server)).toMatchObject([
    { aboutUserId: sam.id, text: 'Bullying', diagnostics: expect.stringContaining('Just give up') },
  ]);

  await button(phone, 'Group details').click();
  await button(phone, 'Report or block Sam Reyes').click();
  await button(phone, 'Block').click();
  await button(phone, 'Block them').click();
  await expect(phone.getByText('Sam Reyes is blocked')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(posts).toHaveText([/Not okay/]);
  await expect(phone.getByText('Just give up')).toHaveCount(0);

  await button(phone, 'Back').click();
  await button(phone, 'Partner options').click();
  await button(phone, 'Block').click();
  await button(phone, 'Block them').click();
  await expect(phone.getByText('Your partners')).toHaveCount(0);

  await phone.getByRole('button', { name: 'Settings' }).click();
  await button(phone, 'Blocked').click();
  await button(phone, 'Unblock Sam Reyes').click();
  await expect(phone.getByText('Sam Reyes is no longer blocked')).toBeVisible();
  await button(phone, 'Unblock Ada').click();
  await expect(phone.getByText('Nobody is blocked')).toBeVisible();
  await button(phone, 'Back').click();
  await phone.getByText('Dawn Patrol').click();
  await expect(posts).toHaveCount(2);

  // As from another device.
  await maya.call('blockUser', { params: { userId: sam.id } });
  await expect.poll(() => phone.evaluate('JSON.stringify(localStorage)')).toContain('Just give up');
  await phone.reload();
  await expect(posts).toHaveText([/Not okay/]);
});
