import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { formGroup } from '../server/src/testing/groups';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { button } from './support/check-in';
import { goToDay, signUpWithRoutine } from './support/training';

const OPEN_PHOTO = { name: /^Open the photo/ };

/** Maya checks in, and Sam sees it as her partner and in their group. */
async function shareCheckIn(server) {
  const maya = await signUpWithRoutine(server);
  const sam = await server.signIn({ displayName: 'Sam Reyes' });
  await sam.saveRoutine();
  const chatId = await pair(maya, sam);
  const group = await formGroup(maya, sam);
  await maya.checkIn();
  return { maya, sam, chatId, group };
}

test('a signed-out visitor signs in, downloads their data and deletes the account, and others see a deleted user', async ({
  openPhone,
  server,
}) => {
  const { maya, sam, chatId, group } = await shareCheckIn(server);
  await maya.call('sendMessage', { body: { id: randomUUID(), chatId, body: 'Door code is 4711' } });
  goToDay(server, '2027-01-11');
  await server.runJobs();

  const samPhone = await openPhone({ person: sam, path: '/partners' });
  const stored = (phone = samPhone) => phone.evaluate<string>('JSON.stringify(localStorage)');
  await samPhone.getByText('Door code is 4711').click();
  await expect(samPhone.getByTestId('post')).toHaveCount(2);
  await button(samPhone, 'Back').click();
  await samPhone.getByText('Dawn Patrol').click();
  await expect(samPhone.getByText('Maya Okafor won the week')).toBeVisible();
  await expect.poll(stored).toContain('4711');

  const phone = await openPhone({ path: '/privacy' });
  await button(phone, 'Back').click();
  await button(phone, 'Privacy').click();
  await expect(phone.getByText('What the server stores')).toBeVisible();
  await phone.goto('/delete-account');
  await button(phone, 'Sign in to continue').click();
  await phone.getByLabel('E-mail address').fill((await maya.call('getMe')).email!);
  await button(phone, 'Continue').click();

  const downloading = phone.waitForEvent('download');
  await button(phone, 'Download my data').click();
  expect(await readFile(await (await downloading).path(), 'latin1')).toMatch(
    /^PK.*data\.json.*photos\/2027-01-04/s,
  );

  await phone.context().setOffline(true);
  await button(phone, 'Download my data').click();
  await expect(phone.getByText('Your data could not be downloaded')).toBeVisible();
  await button(phone, 'Delete my account').click();
  await button(phone, 'Delete for good').click();
  await expect(phone.getByRole('dialog').getByRole('alert')).toContainText('cannot be reached');
  await phone.context().setOffline(false);
  await button(phone, 'Delete for good').click();
  await expect(phone.getByText('Your account was deleted')).toBeVisible();
  await expect(phone).toHaveURL('/welcome');
  expect(await stored(phone)).not.toContain(maya.id);

  await expect(samPhone.getByText('Deleted user won the week')).toBeVisible();
  await expect(samPhone.getByTestId('post').getByText('Message deleted')).toBeVisible();
  await expect.poll(stored).not.toContain('4711');
  await samPhone.getByText('See the final table').click();
  await expect(samPhone).toHaveURL(new RegExp(`${group.chatId}/leaderboard`));
  await samPhone
    .getByRole('button', { name: /Deleted user/ })
    .last()
    .click();
  await expect(samPhone.getByText('This account was deleted')).toBeVisible();

  await samPhone.goto('/partners');
  await samPhone.getByText('Read-only').click();
  await expect(samPhone.getByText('so this chat is read-only')).toBeVisible();
  await expect(samPhone.getByTestId('post')).toHaveText([/Deleted user.*Message deleted/, /Message deleted/]);
  await expect(samPhone.getByRole('textbox')).toHaveCount(0);
  await button(samPhone, 'Delete chat').click();
  await button(samPhone, 'Delete').click();
  await expect(samPhone).toHaveURL('/partners');
  await expect(samPhone.getByText('Closed chats')).toHaveCount(0);
});

test('a removed photo goes from open and stored cards, and the drawer deletes the account', async ({
  openPhone,
  server,
}) => {
  const { maya, sam } = await shareCheckIn(server);

  const samPhone = await openPhone({ person: sam, path: '/partners' });
  await samPhone.getByText('Dawn Patrol').click();
  await samPhone.getByRole('button', OPEN_PHOTO).click();
  await expect(samPhone.getByRole('dialog')).toBeVisible();
  await expect(button(samPhone, 'Remove photo')).toHaveCount(0);
  await button(samPhone, 'Close').click();
  await button(samPhone, 'Back').click();
  await samPhone.getByText('Checked in', { exact: true }).click();
  await expect(samPhone.getByRole('button', OPEN_PHOTO)).toBeVisible();

  const phone = await openPhone({ person: maya });
  await phone.getByRole('button', OPEN_PHOTO).click();
  await button(phone, 'Remove photo').click();
  await button(phone, 'Remove').click();
  await expect(phone.getByRole('article')).toContainText(/Photo removed.*Counted/);
  await expect(samPhone.getByText('Photo removed')).toBeVisible();
  await samPhone.context().setOffline(true);
  await button(samPhone, 'Back').click();
  await samPhone.getByText('Dawn Patrol').click();
  await expect(samPhone.getByText('Photo removed')).toBeVisible();

  await phone.getByRole('button', { name: 'Settings' }).click();
  await button(phone, 'Delete account').click();
  await button(phone, 'Delete my account').click();
  await button(phone, 'Delete for good').click();
  await expect(phone).toHaveURL('/welcome');
  await expect(phone.getByLabel('E-mail address')).toBeVisible();
  await expect(maya.call('getMe')).rejects.toMatchObject({ status: 401 });
});
