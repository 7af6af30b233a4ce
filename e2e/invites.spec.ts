import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from './support';
import { button } from './support/check-in';
import { startSigningUp } from './support/sign-up';
import { signUpWithRoutine } from './support/training';

const CHAT_URL = /\/chat\/[\w-]+$/;

test('acceptance 5: an invite survives sign-up and a restart, pairs two people and works once', async ({
  openPhone,
  server,
}) => {
  const maya = await openPhone({
    person: await signUpWithRoutine(server),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(maya.getByText('No partners yet')).toBeVisible();
  await button(maya, 'Invite a partner').click();
  const link = await maya.getByTestId('invite-link').innerText();
  await button(maya, 'Share link').click();
  await expect(maya.getByText('Link copied')).toBeVisible();
  expect(await maya.evaluate('navigator.clipboard.readText()')).toContain(link);
  const [download] = await Promise.all([
    maya.waitForEvent('download'),
    button(maya, 'Download QR code').click(),
  ]);
  const { data, info } = await sharp(await download.path())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(link);
  await button(maya, 'Close').last().click();

  const ada = await openPhone({ path: link, colorScheme: 'dark', width: 360 });
  await expect(ada.getByText('Maya Okafor invited you')).toBeVisible();
  await button(ada, 'Accept invite').click();
  await startSigningUp(ada, 'Ada');
  await expect(ada.getByText('Step 2 of 4')).toBeVisible();
  for (const name of ['Next', 'Next', 'Skip']) await button(ada, name).click();
  await expect(ada).toHaveURL(CHAT_URL);
  const chatUrl = ada.url();

  await expect(maya.getByText('No partners yet')).toBeHidden();
  await maya.getByLabel(/^Partners/).click();
  await maya.getByRole('button', { name: /Ada.*0\/1 this week/ }).click();
  await expect(maya).toHaveURL(chatUrl);

  await ada.goto(link);
  await expect(ada).toHaveURL(chatUrl);
  await button(ada, 'Back').click();
  await expect(ada.getByTestId('week-score')).toBeVisible();
  for (const person of [undefined, await signUpWithRoutine(server)]) {
    const latecomer = await openPhone({ person, path: link });
    await expect(latecomer.getByText('Link no longer valid')).toBeVisible();
  }
});

test('a pasted link pairs, and a check-in then badges the tab', async ({ openPhone, server }) => {
  const inviter = await signUpWithRoutine(server);
  const { token } = await inviter.call('createInvite', { body: {} });
  const phone = await openPhone({ person: await signUpWithRoutine(server), path: '/partners', width: 360 });
  await button(phone, 'Paste an invite link').click();
  await phone.getByLabel('Invite or group link').fill('hello');
  await button(phone, 'Open invite').click();
  await expect(phone.getByText('That is not an invite link.')).toBeVisible();
  await phone.getByLabel('Invite or group link').fill(` Join me: ${server.url}/invite/${token}. `);
  await button(phone, 'Open invite').click();
  await button(phone, 'Accept invite').click();
  await expect(phone).toHaveURL(CHAT_URL);

  await phone.goto('/partners');
  await inviter.checkIn();
  await expect(phone.getByLabel('Partners, 1 waiting')).toBeVisible();
  await expect(phone.getByRole('button', { name: /Maya Okafor.*1\/3 this week.*1 new/ })).toBeVisible();
});
