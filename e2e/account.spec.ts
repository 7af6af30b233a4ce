import { readFile } from 'node:fs/promises';
import { formGroup } from '../server/src/testing/groups';
import { say } from '../server/src/testing/messages';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { goOffline, goOnline, storedOn, untilStored } from './support/device';
import { button, dismissToasts, messagesOn, openSetting, photoButton, tap } from './support/screen';
import { enterAddress } from './support/sign-up';
import { goToDay, signUpWithRoutine, signUpWithoutPlace } from './support/training';

test('a photo and then an account are deleted, on other people’s phones too', async ({
  openPhone,
  server,
}) => {
  const maya = await signUpWithRoutine(server);
  const sam = await signUpWithoutPlace(server, 'Sam Reyes');
  const chatId = await pair(maya, sam);
  const group = await formGroup(maya, sam);
  await maya.checkIn();
  await say(maya, chatId, 'Door code is 4711');
  const his = await openPhone({ person: sam, path: '/partners' });
  const hers = await openPhone({ path: '/privacy' });

  await test.step('a partner sees the photo in both chats, and cannot remove it', async () => {
    await his.getByText('Dawn Patrol').click();
    await photoButton(his).click();
    await expect(his.getByRole('dialog')).toBeVisible();
    await expect(button(his, 'Remove photo')).toHaveCount(0);
    await tap(his, 'Close', 'Back');
    await his.getByText('Door code is 4711').click();
    await expect(messagesOn(his)).toHaveCount(2);
    await expect(photoButton(his)).toBeVisible();
    await untilStored(his, 'code is 4711');
  });

  await test.step('a signed-out visitor reads what is stored, signs in and downloads their data', async () => {
    await tap(hers, 'Back', 'Privacy');
    await expect(hers.getByText('What the server stores')).toBeVisible();
    await hers.goto('/delete-account');
    await tap(hers, 'Sign in to continue');
    await enterAddress(hers, maya.email);
    const [download] = await Promise.all([hers.waitForEvent('download'), tap(hers, 'Download my data')]);
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*data\.json.*photos\/2027-01-04/s);
  });

  await test.step('a removed photo goes from open and stored cards', async () => {
    await tap(hers, 'Back', 'Today’s photo', 'Remove photo', 'Remove');
    await expect(hers.getByRole('article')).toContainText(/Photo removed.*Iron Works/);
    await expect(his.getByText('Photo removed')).toBeVisible();
    await goOffline(his);
    await tap(his, 'Back');
    await his.getByText('Dawn Patrol').click();
    await expect(his.getByText('Photo removed')).toBeVisible();
  });

  await test.step('the week ends with a winner', async () => {
    goToDay(server, '2027-01-11');
    await server.runJobs();
    await goOnline(his);
    await expect(messagesOn(his).getByText('Maya Okafor won the week')).toBeVisible();
  });

  await test.step('downloading and deleting need a connection, and deleting leaves nothing', async () => {
    await openSetting(hers, 'Delete account');
    await goOffline(hers);
    await tap(hers, 'Download my data');
    await expect(hers.getByText('Your data could not be downloaded')).toBeVisible();
    await tap(hers, 'Delete my account', 'Delete for good');
    await expect(hers.getByRole('dialog').getByRole('alert')).toContainText('cannot be reached');
    await goOnline(hers);
    await tap(hers, 'Delete for good');
    await expect(hers.getByText('Your account was deleted')).toBeVisible();
    await expect(hers).toHaveURL('/welcome');
    await expect(hers.getByLabel('E-mail address')).toBeVisible();
    expect(await storedOn(hers)).not.toContain(maya.id);
    await expect(maya.call('getMe')).rejects.toMatchObject({ status: 401 });
  });

  await test.step('the group sees a deleted user', async () => {
    await expect(messagesOn(his).getByText('Deleted user won the week')).toBeVisible();
    await expect(messagesOn(his).getByText('Message deleted')).toBeVisible();
    await expect.poll(() => storedOn(his)).not.toContain('code is 4711');
    await dismissToasts(his);
    await his.getByText('See the final table').click();
    await expect(his).toHaveURL(new RegExp(`${group.chatId}/leaderboard`));
    await button(his, /Deleted user/)
      .last()
      .click();
    await expect(his.getByText('This account was deleted')).toBeVisible();
    await tap(his, 'Close', 'Back');
  });

  await test.step('the partner’s chat is read-only, and can be deleted', async () => {
    await his.getByText('Read-only').click();
    await expect(his.getByText('so this chat is read-only')).toBeVisible();
    await expect(messagesOn(his)).toHaveText([/Deleted user.*Message deleted/, /Message deleted/]);
    await expect(his.getByRole('textbox')).toHaveCount(0);
    await tap(his, 'Delete chat', 'Delete');
    await expect(his).toHaveURL('/partners');
    await expect(his.getByText('Closed chats')).toHaveCount(0);
  });
});
