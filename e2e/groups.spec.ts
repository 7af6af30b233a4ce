import { randomUUID } from 'node:crypto';
import { expect, test } from './support';
import { button, takePhoto } from './support/check-in';
import { startSigningUp } from './support/sign-up';
import { goToDay, signUpWithRoutine } from './support/training';

const CHAT_URL = /\/chat\/[\w-]+$/;
const createGroup = (owner) => owner.call('createGroup', { body: { id: randomUUID(), name: 'Dawn Crew' } });

test('a group is created, joined by its link through sign-up, and its owner removes a member and leaves', async ({
  openPhone,
  server,
}) => {
  const maya = await openPhone({
    person: await signUpWithRoutine(server),
    path: '/partners',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(maya, 'Create group').click();
  await button(maya, 'Create').click();
  await expect(maya.getByRole('alert')).toContainText('name');
  await maya.getByLabel('Group name').fill(' Dawn  Crew ');
  await button(maya, 'Create').click();
  const code = await maya.getByTestId('group-code').innerText();
  await button(maya, 'Copy code').click();
  await expect(maya.getByText('Code copied')).toBeVisible();
  expect(await maya.evaluate('navigator.clipboard.readText()')).toBe(code);
  await button(maya, 'Share link or QR code').click();
  const link = await maya.getByTestId('invite-link').innerText();
  await button(maya, 'Close').last().click();

  const ada = await openPhone({ path: link.toLowerCase() });
  await button(ada, 'Join this group').click();
  await startSigningUp(ada, 'Ada');
  for (const name of ['Next', 'Next', 'Skip']) await button(ada, name).click();
  await expect(ada).toHaveURL(CHAT_URL);

  await button(maya, 'Remove Ada').click();
  await expect(maya.getByText('The group code changes')).toBeVisible();
  await button(maya, 'Remove').click();
  await expect(maya.getByTestId('group-code')).not.toHaveText(code);
  await ada.goto(link);
  await button(ada, 'Join this group').click();
  await expect(ada.getByText('Link no longer valid')).toBeVisible();

  await button(maya, 'Invite one person').click();
  await ada.goto(await maya.getByTestId('invite-link').innerText());
  await button(maya, 'Close').last().click();
  await expect(ada.getByText('Maya Okafor invited you to join Dawn Crew')).toBeVisible();
  await button(ada, 'Accept invite').click();
  await expect(ada).toHaveURL(CHAT_URL);

  await button(maya, 'Leave group').click();
  await expect(maya.getByText('Ada becomes the owner.')).toBeVisible();
  await button(maya, 'Leave').click();
  await expect(maya.getByText('Train with someone')).toBeVisible();
});

test('a wrong code and a full group are explained, and a typed code or a pasted link joins', async ({
  openPhone,
  server,
}) => {
  const owner = await signUpWithRoutine(server);
  const [full, open] = [await createGroup(owner), await createGroup(owner)];
  for (let members = 1; members < 20; members++) {
    await (await server.signIn()).call('joinGroup', { body: { code: full.code } });
  }
  const phone = await openPhone({ person: await signUpWithRoutine(server), path: '/partners' });
  const join = async (text) => {
    await phone.getByLabel('Group code').fill(text);
    await button(phone, 'Join').click();
  };
  await button(phone, 'Join group').click();
  for (const [text, error] of [
    ['abc', 'six letters and digits'],
    ['000000', 'No group has that code'],
    [`Join us: ${server.url}/join/${full.code}.`, 'This group is full'],
  ]) {
    await join(text);
    await expect(phone.getByRole('alert')).toContainText(error);
  }
  await join(` ${open.code.slice(0, 3)} - ${open.code.slice(3)}`.toLowerCase());
  await expect(phone).toHaveURL(`/chat/${open.chatId}`);

  await button(phone, 'Back').click();
  await button(phone, 'Paste an invite link').click();
  await phone.getByLabel('Invite or group link').fill(`${server.url}/join/${full.code}`);
  await button(phone, 'Open invite').click();
  await button(phone, 'Join this group').click();
  await expect(phone.getByRole('alert')).toContainText('This group is full');
});

test('my rank shows offline after a check-in, then on Partners, and being overtaken is announced', async ({
  openPhone,
  server,
}) => {
  const rival = await server.signIn({ displayName: 'Ada' });
  await rival.saveRoutine();
  const me = await signUpWithRoutine(server);
  const { code } = await createGroup(rival);
  await me.call('joinGroup', { body: { code } });
  const phone = await openPhone({ person: me });
  await takePhoto(phone);
  await expect(phone.getByText('Dawn Crew (group) will see this photo')).toBeVisible();
  await phone.context().setOffline(true);
  await button(phone, 'Submit').click();
  await expect(phone.getByTestId('result-ranks')).toContainText('1st in Dawn Crew');
  await phone.context().setOffline(false);
  await button(phone, 'Done').click();
  await phone.getByLabel(/^Partners/).click();
  await expect(
    phone.getByRole('button', { name: /Dawn Crew.*You: Checked in.*1st this week/ }),
  ).toBeVisible();

  await rival.checkIn();
  goToDay(server, '2027-01-05');
  await rival.checkIn();
  await expect(phone.getByText('Ada overtook you')).toBeVisible();
  await expect(phone.getByRole('button', { name: /Ada: Checked in.*2nd this week.*2 new/ })).toBeVisible();
  await expect(phone.getByLabel('Partners, 2 waiting')).toBeVisible();
  await phone.getByRole('button', { name: /^Inbox/ }).click();
  await phone
    .getByRole('button', { name: /You are now 2nd in Dawn Crew/ })
    .last()
    .click();
  await expect(phone).toHaveURL(/\/leaderboard\?week=2027-W01$/);
});
