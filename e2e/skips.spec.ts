import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { button } from './support/check-in';
import { goToDay, signUpTrainee, trainOn } from './support/training';

const FRIDAY = '2027-01-08';
const card = (phone: Page) => phone.getByRole('article', { name: 'Skip request for Friday 8 January' });

/** Friday evening, with Maya at 2/3 and Ben as her partner. */
async function pairOnFriday(server: Parameters<typeof signUpTrainee>[0]) {
  const maya = await signUpTrainee(server);
  const ben = await server.signIn({ displayName: 'Ben Adler' });
  await ben.saveRoutine();
  const { token } = await maya.call('createInvite', { body: {} });
  await ben.call('acceptInvite', { params: { token } });
  await trainOn(server, maya, ['2027-01-04', '2027-01-06']);
  goToDay(server, FRIDAY);
  const ask = () => maya.call('requestSkip', { body: { id: randomUUID(), partnerId: ben.id, date: FRIDAY } });
  return { maya, ben, ask };
}

test('acceptance 6: an approved skip excuses the day and grows the streak, live', async ({
  server,
  openPhone,
}) => {
  const { maya, ben } = await pairOnFriday(server);
  const hers = await openPhone({ person: maya, width: 360 });
  const his = await openPhone({ person: ben, colorScheme: 'dark' });
  await expect(his.getByTestId('streak')).toBeVisible();

  await button(hers, 'Ask to skip a day').click();
  await hers.getByRole('radio', { name: /^Friday 8 January/ }).click();
  await expect(hers.getByText('Approval makes it 3/3 and your streak 1.')).toBeVisible();
  await expect(hers.getByText('2 of 2 left')).toBeVisible();
  await hers.getByLabel('Reason (optional)').fill('Night shift');
  await button(hers, 'Send request').click();

  await expect(card(his)).toContainText('Night shift');
  await expect(card(his)).toContainText('Approval makes it 3/3 and their streak 1.');
  await button(his, 'Approve').click();

  await expect(hers.getByTestId('streak')).toHaveText('1');
  await expect(hers.getByTestId('week-score')).toHaveText('3/3');
  await expect(hers.getByRole('img', { name: 'Friday 8 January, today, excused' })).toBeVisible();
  await expect(card(his)).toBeHidden();
});

test('acceptance 7: an unanswered request expires, and its day is missed', async ({ server, openPhone }) => {
  const { maya, ben, ask } = await pairOnFriday(server);
  const { id } = await ask();
  const his = await openPhone({ person: ben, path: `/skips/${id}` });
  await expect(card(his)).toContainText('Expires at the end of Fri 8 Jan, your time');
  await expect(card(his)).toContainText('their streak 1');

  await his.context().setOffline(true);
  await card(his).getByRole('button', { name: 'Approve' }).click();
  await expect(card(his)).toContainText('Your approval is saved on this phone');
  goToDay(server, '2027-01-09');
  await his.context().setOffline(false);
  await expect(card(his)).toContainText('This request expired when Friday 8 January ended.');

  const hers = await openPhone({ person: maya });
  await expect(hers.getByRole('img', { name: 'Friday 8 January, missed' })).toBeVisible();
  await button(hers, 'Skip history').click();
  await expect(hers.getByRole('button', { name: /You asked Ben Adler/ })).toContainText('Expired');
});

test('a declined request shows its note, and can be asked again and withdrawn', async ({
  server,
  openPhone,
}) => {
  const { maya, ben, ask } = await pairOnFriday(server);
  const { id } = await ask();
  const hers = await openPhone({ person: maya, path: `/skips/${id}` });
  const his = await openPhone({ person: ben });

  await button(his, 'Decline').click();
  await his.getByLabel('Note (optional)').fill('Go on Saturday');
  await button(his, 'Decline request').click();
  await expect(card(hers)).toContainText('Go on Saturday');

  await button(hers, 'Ask again').click();
  await button(hers, 'Send request').click();
  await expect(card(his)).toContainText('Pending');
  // The form leaves by going back, which would cancel a navigation begun meanwhile.
  await expect(hers).toHaveURL(new RegExp(`/skips/${id}`));
  await hers.goto('/');
  await hers.getByRole('button', { name: /You asked Ben Adler.*Pending/ }).click();
  await button(hers, 'Withdraw').click();
  await expect(card(hers)).toContainText('You withdrew it.');
  await expect(card(his)).toBeHidden();
});

test('someone with no partner is told why, and can pause instead', async ({ server, openPhone }) => {
  const phone = await openPhone({ person: await signUpTrainee(server), path: '/skips/new' });
  await expect(phone.getByText('A skip needs a partner')).toBeVisible();
  await button(phone, 'Pause my routine').click();
  await expect(phone).toHaveURL(/settings\/routine/);
});
