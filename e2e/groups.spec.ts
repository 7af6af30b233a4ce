import { formGroup, join } from '../server/src/testing/groups';
import { expect, test } from './support';
import { leaveResult, takePhoto } from './support/check-in';
import { CLIPBOARD, clipboardOf, goOffline, goOnline, goTo } from './support/device';
import { CHAT_URL, button, dismissToasts, inboxButton, tab, takeInviteLink, tap } from './support/screen';
import { signUpAsInvited } from './support/sign-up';
import { signUpWithRoutine, signUpWithoutPlace, trainOn } from './support/training';

test('a group is created, joined by its links and handed over', async ({ openPhone, server }) => {
  const owner = await signUpWithRoutine(server);
  const maya = await openPhone({ person: owner, path: '/partners', permissions: CLIPBOARD });

  await test.step('it needs a name, and says when no answer came', async () => {
    await tap(maya, /^Create group/, 'Create');
    await expect(maya.getByRole('alert')).toContainText('name');
    await maya.getByLabel('Group name').fill('Dusk Crew');
    await maya.route('**/api/v1/groups', async (route) => {
      await route.fetch();
      await route.abort();
    });
    await tap(maya, 'Create');
    await expect(maya.getByRole('dialog').getByRole('alert')).toContainText('reached');
    await maya.unrouteAll({ behavior: 'wait' });
  });

  const code = await test.step('another name is another group, with a code to copy', async () => {
    await maya.getByLabel('Group name').fill(' Dawn  Crew ');
    await tap(maya, 'Create');
    const shown = await maya.getByTestId('group-code').innerText();
    const { groups } = await owner.call('listGroups');
    expect(groups.map(({ name }) => name).sort()).toEqual(['Dawn Crew', 'Dusk Crew']);
    const { id } = groups.find(({ name }) => name === 'Dusk Crew');
    await owner.call('removeGroupMember', { params: { id, userId: owner.id } });
    await tap(maya, 'Copy code');
    await expect(maya.getByText('Code copied')).toBeVisible();
    expect(await clipboardOf(maya)).toBe(shown);
    return shown;
  });

  await tap(maya, 'Share link or QR code');
  const link = await takeInviteLink(maya);
  const ada = await openPhone({ path: link.toLowerCase() });

  await test.step('its link leads through sign-up to the chat', async () => {
    await tap(ada, 'Join this group');
    await signUpAsInvited(ada, 'Ada');
    await expect(ada).toHaveURL(CHAT_URL);
  });

  await test.step('removing a member changes the code', async () => {
    await tap(maya, 'Options for Ada', 'Remove from group');
    await expect(maya.getByText('The group code changes')).toBeVisible();
    await tap(maya, 'Remove');
    await expect(maya.getByTestId('group-code')).not.toHaveText(code);
    await goTo(ada, link);
    await tap(ada, 'Join this group');
    await expect(ada.getByText('Link no longer valid')).toBeVisible();
    const signedOut = await openPhone({ path: link });
    await expect(signedOut.getByText('Link no longer valid')).toBeVisible();
    await signedOut.close();
  });

  await test.step('a personal invite lets them back in, opened with a full stop or pasted as a code', async () => {
    await tap(maya, 'Invite one person');
    const invite = await takeInviteLink(maya);
    await ada.goto(`${invite}.`);
    await expect(button(ada, 'Accept invite')).toBeVisible();
    await tap(ada, 'Not now');
    await tab(ada, 'Partners').click();
    await tap(ada, /^Join group/);
    await ada.getByLabel('Group code').fill(`Come back: ${invite}`);
    await tap(ada, 'Join');
    await expect(ada.getByText('Maya Okafor invited you to join Dawn Crew')).toBeVisible();
    await tap(ada, 'Accept invite');
    await expect(ada).toHaveURL(CHAT_URL);
  });

  await test.step('the owner renames it, changes its code and hands it over', async () => {
    await tap(maya, 'Rename group');
    await maya.getByLabel('Group name').fill('Early Birds');
    await tap(maya, 'Save');
    await expect(ada.getByRole('heading', { name: 'Early Birds' })).toBeVisible();
    await expect(ada.getByText('Maya Okafor renamed the group to “Early Birds” ·')).toBeVisible();
    const oldCode = await maya.getByTestId('group-code').innerText();
    await tap(maya, 'Change the code', 'Change code');
    await expect(maya.getByTestId('group-code')).not.toHaveText(oldCode);
    await tap(maya, 'Options for Ada', 'Make owner', 'Hand over');
    await expect(ada.getByText('You now own Early Birds')).toBeVisible();
    await expect(maya.getByText('Rename group')).toHaveCount(0);
    await dismissToasts(ada);
    await tap(ada, 'Group details', 'Options for Maya Okafor', 'Make owner', 'Hand over');
  });

  await test.step('wanting a skip with no partner leads to asking a member', async () => {
    await goTo(maya, '/');
    await expect(button(maya, 'Ask to skip a day')).toBeVisible();
    await goTo(maya, '/calendar');
    await tap(maya, 'Ask to skip this day', 'Ask to be partners: Ada');
    await tap(ada, 'Options for Maya Okafor', /^Accept partner request/);
    await expect(button(maya, 'Send request')).toBeVisible();
    await goTo(maya, new URL(ada.url()).pathname);
  });

  await test.step('an owner who leaves is told who takes over', async () => {
    await tap(maya, 'Leave group');
    await expect(maya.getByText('Ada becomes the owner.')).toBeVisible();
    await tap(maya, 'Leave');
    await expect(maya).toHaveURL('/partners');
    await expect(ada.getByText('Members (1 of 20)')).toBeVisible();
  });
});

test('someone joins by code, takes the lead and is overtaken', async ({ openPhone, server }) => {
  const rival = await signUpWithoutPlace(server, 'Ada');
  const [full, open] = [await formGroup(rival), await formGroup(rival)];
  for (let members = 1; members < 20; members++) await join(await server.signIn(), full);
  const phone = await openPhone({ person: await signUpWithRoutine(server), path: '/partners' });
  const enterCode = async (text: string) => {
    await phone.getByLabel('Group code').fill(text);
    await tap(phone, 'Join');
  };

  await test.step('a wrong code and a full group are explained, and a loosely typed code joins', async () => {
    await tap(phone, /^Join group/);
    for (const [text, error] of [
      ['abc', 'six letters and digits'],
      ['000000', 'No group has that code'],
      [`Join us: ${server.url}/join/${full.code}.`, 'This group is full'],
    ]) {
      await enterCode(text);
      await expect(phone.getByRole('alert')).toContainText(error);
    }
    await enterCode(` ${open.code.slice(0, 3)} - ${open.code.slice(3)}`.toLowerCase());
    await expect(phone).toHaveURL(`/chat/${open.chatId}`);
    await tap(phone, 'Back');
  });

  await test.step('a pasted link opens its group', async () => {
    await tap(phone, 'Paste an invite link');
    await phone.getByLabel('Invite or group link').fill(`${server.url}/join/${full.code}`);
    await tap(phone, 'Open invite', 'Join this group');
    await expect(phone.getByRole('alert')).toContainText('This group is full');
  });

  await test.step('someone signed out hears that it is full from either link', async () => {
    const { code, seal } = await rival.call('getGroup', { params: full });
    const { token } = await rival.call('createInvite', { body: { groupId: full.id } });
    const signedOut = await openPhone();
    await expect(signedOut.getByLabel('E-mail address')).toBeVisible();
    for (const path of [`/join/${code}?seal=${seal}`, `/invite/${token}`]) {
      await goTo(signedOut, path);
      await expect(signedOut.getByText('This group is full')).toBeVisible();
      await tap(signedOut, 'Open the app');
      await expect(signedOut).toHaveURL('/welcome');
    }
    await signedOut.close();
  });

  await test.step('my rank shows offline after a check-in, then on Partners', async () => {
    await goTo(phone, '/');
    await takePhoto(phone);
    await expect(phone.getByText('Dawn Patrol (group) will see this photo')).toBeVisible();
    await goOffline(phone);
    await tap(phone, 'Submit');
    await expect(phone.getByTestId('result-ranks')).toContainText('1st in Dawn Patrol');
    await goOnline(phone);
    await leaveResult(phone);
    await tab(phone, 'Partners').click();
    await expect(button(phone, /Dawn Patrol.*You: Checked in.*1st this week/)).toBeVisible();
  });

  await test.step('being overtaken is announced', async () => {
    await rival.checkIn();
    await trainOn(server, rival, ['2027-01-05']);
    await expect(phone.getByText('Ada overtook you')).toBeVisible();
    await expect(button(phone, /Ada: Checked in.*2nd this week.*2 new/)).toBeVisible();
    await expect(phone.getByLabel('Partners, 2 waiting')).toBeVisible();
    await dismissToasts(phone);
    await inboxButton(phone).click();
    await tap(phone, /You are now 2nd in Dawn Patrol/);
    await expect(phone).toHaveURL(/\/leaderboard\?week=2027-W01$/);
  });
});
