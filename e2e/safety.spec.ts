import { formGroup } from '../server/src/testing/groups';
import { say } from '../server/src/testing/messages';
import { askToSkip, pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { goOffline, goOnline, goTo, untilStored } from './support/device';
import { button, dismissToasts, messagesOn, openSetting, tap } from './support/screen';
import { signUpWithRoutine, signUpWithoutPlace } from './support/training';

test('someone reports, blocks, unblocks and writes to support', async ({ openPhone, server }) => {
  const maya = await signUpWithRoutine(server);
  const sam = await signUpWithoutPlace(server, 'Sam Reyes');
  const ada = await signUpWithoutPlace(server, 'Ada');
  await say(ada, await pair(maya, ada), 'You will never manage');
  const { chatId } = await formGroup(maya, sam, ada);
  const rude = await say(sam, chatId, 'Just give up');
  await say(ada, chatId, 'Not okay', rude.id);
  const phone = await openPhone({ person: maya, path: '/partners' });
  const messages = messagesOn(phone);
  const ticketsSaying = (text: string) =>
    server.services.db.selectFrom('tickets').selectAll().where('text', '=', text).execute();

  await test.step('a report carries the message', async () => {
    await phone.getByText('Dawn Patrol').click();
    await messages.filter({ hasNotText: 'Not okay' }).getByLabel('Message options').click();
    await tap(phone, 'Report this message');
    await phone.getByLabel('What is wrong?').fill('Bullying');
    await button(phone, 'Send report').evaluate((send: HTMLElement) => [send.click(), send.click()]);
    await expect(phone.getByText('Your report was sent')).toBeVisible();
    expect(await ticketsSaying('Bullying')).toMatchObject([
      { aboutUserId: sam.id, diagnostics: expect.stringContaining('Just give up') },
    ]);
  });

  await test.step('a block hides stored messages, and ends a partnership', async () => {
    await tap(phone, 'Group details', 'Options for Sam Reyes', 'Block', 'Block them');
    await expect(phone.getByText('Sam Reyes is blocked')).toBeVisible();
    await tap(phone, 'Back');
    await expect(messages).toHaveText([/Not okay/]);
    await expect(phone.getByText('Just give up')).toHaveCount(0);

    await dismissToasts(phone);
    await tap(phone, 'Back', 'Partner options', 'Block', 'Report and block');
    await phone.getByLabel('What is wrong?').fill('Put-downs');
    await tap(phone, 'Send report and block');
    await expect(phone.getByText('Your report was sent, and Ada is blocked')).toBeVisible();
    expect((await ticketsSaying('Put-downs'))[0].diagnostics).toContain('You will never manage');
    await expect(phone.getByText('Your partners')).toHaveCount(0);
  });

  await test.step('Settings lifts it', async () => {
    await openSetting(phone, 'Block or report');
    await dismissToasts(phone);
    await tap(phone, 'Unblock Sam Reyes');
    await expect(phone.getByText('Sam Reyes is no longer blocked')).toBeVisible();
    await dismissToasts(phone);
    await tap(phone, 'Unblock Ada');
    await expect(phone.getByText('Nobody is blocked')).toBeVisible();
    await dismissToasts(phone);
    await tap(phone, 'Back');
    await phone.getByText('Dawn Patrol').click();
    await expect(messages).toHaveCount(2);
  });

  await test.step('a block made on another device hides them too', async () => {
    await untilStored(phone, 'Just give up');
    await maya.call('blockUser', { params: { userId: sam.id } });
    await phone.reload();
    await expect(messages).toHaveText([/Not okay/]);
    await tap(phone, 'Back');
  });

  await test.step('someone who ends it first takes their request along, and can still be blocked', async () => {
    const kit = await signUpWithoutPlace(server, 'Kit');
    await pair(maya, kit);
    const { id } = await askToSkip(kit, maya, '2027-01-08', 'A funeral');
    await goTo(phone, `/skips/${id}`);
    await untilStored(phone, 'A funeral');
    await kit.call('endPartnership', { params: { userId: maya.id } });
    await expect(phone.getByText('That skip request was not found.')).toBeVisible();
    await expect(phone.getByText('A funeral')).toHaveCount(0);

    await dismissToasts(phone);
    await tap(phone, 'Back');
    await openSetting(phone, 'Block or report');
    await tap(phone, 'Report or block Kit', 'Block', 'Block them');
    await expect(phone.getByRole('button', { name: 'Report Kit' })).toBeVisible();
    await dismissToasts(phone);
    await tap(phone, 'Back');
  });

  await test.step('a help message outlives a reload', async () => {
    await openSetting(phone, 'Help');
    await expect(phone.getByText('When is a check-in verified?')).toBeVisible();
    await tap(phone, 'Contact us', 'Send message');
    await expect(phone.getByRole('alert')).toContainText(/your message/i);
    await phone.getByLabel('Your message').fill('The camera stays black');
    await phone.reload();
    await expect(phone.getByLabel('Your message')).toHaveValue('The camera stays black');
  });

  await test.step('it waits offline, and carries the diagnostics that were shown', async () => {
    await goOffline(phone);
    await expect(phone.getByTestId('diagnostics')).toContainText('Offline');
    const shown = await phone.getByTestId('diagnostics').textContent();
    await tap(phone, 'Send message');
    await expect(phone.getByText('Your message is saved')).toBeVisible();
    await goOnline(phone);
    await expect.poll(() => ticketsSaying('The camera stays black')).toMatchObject([{ userId: maya.id }]);
    const [{ diagnostics }] = await ticketsSaying('The camera stays black');
    expect(Object.entries(JSON.parse(diagnostics)).flat().join('')).toBe(shown);
  });
});
