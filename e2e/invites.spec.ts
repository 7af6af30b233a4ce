import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from './support';
import { CLIPBOARD, clipboardOf, goTo } from './support/device';
import {
  CHAT_URL,
  button,
  composer,
  dismissToasts,
  openSetting,
  tab,
  takeInviteLink,
  tap,
  weekScore,
} from './support/screen';
import { enterAddress, signOut, signUpAsInvited } from './support/sign-up';
import { signUpWithRoutine } from './support/training';

async function readQrCode(file: string) {
  const { data, info } = await sharp(file).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('an invite link pairs two people, once', async ({ openPhone, server }) => {
  const inviter = await signUpWithRoutine(server);
  const maya = await openPhone({ person: inviter, permissions: CLIPBOARD });

  const link = await test.step('it is shared as text or as a QR code', async () => {
    await expect(maya.getByText('No partners yet')).toBeVisible();
    await tap(maya, 'Invite a partner', 'Share link');
    await expect(maya.getByText('Link copied')).toBeVisible();
    const [download] = await Promise.all([maya.waitForEvent('download'), tap(maya, 'Download QR code')]);
    const shown = await takeInviteLink(maya);
    expect(await clipboardOf(maya)).toContain(shown);
    expect(await readQrCode(await download.path())).toBe(shown);
    return shown;
  });
  const ada = await openPhone({ path: link, colorScheme: 'dark', width: 360 });

  await test.step('acceptance 5: it survives sign-up and a restart, and both see the chat', async () => {
    await expect(ada.getByText('Maya Okafor invited you')).toBeVisible();
    await tap(ada, 'Accept invite');
    await signUpAsInvited(ada, 'Ada');
    await expect(ada).toHaveURL(CHAT_URL);

    await expect(maya.getByText('No partners yet')).toBeHidden();
    await tab(maya, 'Partners').click();
    await dismissToasts(maya);
    await tap(maya, /Ada.*0\/1 this week/);
    await expect(maya).toHaveURL(ada.url());
  });

  await test.step('for whoever used it, it leads to the chat', async () => {
    await ada.goto(link);
    await expect(ada).toHaveURL(maya.url());
    await tap(ada, 'Back');
    await expect(weekScore(ada)).toBeVisible();
  });
  const chatUrl = maya.url();
  await maya.close();
  const ben = await openPhone({ person: await signUpWithRoutine(server, 'Ben'), path: link });

  await test.step('for anyone else it is no longer valid, signed out or in', async () => {
    await signOut(ada);
    await goTo(ada, link);
    await expect(ada.getByText('Link no longer valid')).toBeVisible();
    await expect(ben.getByText('Link no longer valid')).toBeVisible();
  });

  await test.step('a link that needs an account survives signing in, and a reload on the way', async () => {
    await ada.goto(chatUrl);
    await expect(ada.getByLabel('E-mail address')).toBeVisible();
    await ada.reload();
    await enterAddress(ada, 'ada@example.com');
    await expect(ada).toHaveURL(chatUrl);
    await tap(ada, 'Back');
    await openSetting(ada, 'Sign out other devices');
    await tap(ada, 'Sign them out');
    await expect(
      ada.getByRole('dialog', { name: 'Settings' }).getByText('Your other devices are signed out'),
    ).toBeVisible();
    await tap(ada.getByRole('dialog'), 'Close');
    await dismissToasts(ada);
    await signOut(ada);
  });

  await test.step('where sign-up is by invitation, a newcomer is told, and can paste one', async () => {
    await server.restart({ SIGN_UP: 'invited' });
    await enterAddress(ada, 'cleo@example.com');
    await expect(ada.getByText('by invitation only')).toBeVisible();
    const { token } = await inviter.call('createInvite', { body: {} });
    await ada.getByLabel('Invite link or group code').fill(`${server.url}/invite/${token}`);
    await signUpAsInvited(ada, 'Cleo');
    await expect(button(ada, 'Accept invite')).toBeVisible();
  });

  await test.step('a pasted link pairs', async () => {
    const { token } = await inviter.call('createInvite', { body: {} });
    await goTo(ben, '/partners');
    await tap(ben, 'Paste an invite link');
    await ben.getByLabel('Invite or group link').fill('hello');
    await tap(ben, 'Open invite');
    await expect(ben.getByText('That is not an invite link.')).toBeVisible();
    await ben.getByLabel('Invite or group link').fill(` Join me: ${server.url}/invite/${token}. `);
    await tap(ben, 'Open invite', 'Accept invite');
    await expect(ben).toHaveURL(CHAT_URL);
  });

  await test.step('the new partner’s check-in badges the tab', async () => {
    await goTo(ben, '/partners');
    await expect(composer(ben)).toBeHidden();
    await inviter.checkIn();
    await expect(ben.getByLabel('Partners, 1 waiting')).toBeVisible();
    await expect(button(ben, /Maya Okafor.*1\/3 this week.*1 new/)).toBeVisible();
  });
});
