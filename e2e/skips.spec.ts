import type { Page } from '@playwright/test';
import type { Person } from '../server/src/testing';
import { askToSkip, pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { button } from './support/check-in';
import { goToDay, signUpWithRoutine, trainOn } from './support/training';

const FRIDAY = '2027-01-08';
const card = (phone: Page) => phone.getByRole('article', { name: 'Skip request for Friday 8 January' });

type Server = Parameters<typeof signUpWithRoutine>[0];

async function partnerOf(server: Server, person: Person) {
  const cleo = await server.signIn({ displayName: 'Cleo' });
  await cleo.saveRoutine();
  await pair(person, cleo);
  return cleo;
}

/** Friday evening, with Maya at 2/3 and Ben as her partner. */
async function pairOnFriday(server: Server) {
  const maya = await signUpWithRoutine(server);
  const ben = await server.signIn({ displayName: 'Ben Adler' });
  await ben.saveRoutine();
  const chatId = await pair(maya, ben);
  await trainOn(server, maya, ['2027-01-04', '2027-01-06']);
  goToDay(server, FRIDAY);
  return { maya, ben, chatId, ask: () => askToSkip(maya, ben, FRIDAY) };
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
  await expect(hers.getByRole('radio', { name: /^Friday 8 January/ })).toBeChecked();
  await expect(hers.getByText('Approval makes it 3/3 and your streak 1.')).toBeVisible();
  await expect(hers.getByRole('radiogroup', { name: 'Day' })).toContainText('This week2 of 2 left');
  await hers.getByLabel('Reason (optional)').fill('Night shift');
  await button(hers, 'Send request').click();

  await expect(card(his)).toContainText('Night shift');
  await expect(card(his)).toContainText('Approval makes it 3/3 and their streak 1.');
  await his.setViewportSize({ width: 360, height: 640 });
  await expect(button(his, 'Check in')).toBeInViewport({ ratio: 1 });
  await button(his, 'Decide Maya Okafor’s skip').click();
  await expect(his).toHaveURL(/\/skips\/[\w-]{36}$/);
  await his.goBack();
  // Two check-ins and the request, counted once.
  await expect(his.getByLabel('Partners, 3 waiting')).toBeVisible();
  await button(his, 'Approve').click();
  await expect(his.getByText('You approved Maya Okafor’s skip')).toBeVisible();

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
  await hers.getByRole('button', { name: /You asked Ben Adler, pending/ }).click();
  await button(hers, 'Withdraw').click();
  await expect(card(hers)).toContainText('You withdrew it.');
  await expect(card(his)).toBeHidden();
});

test('someone with no partner is told why, and can pause instead', async ({ server, openPhone }) => {
  const phone = await openPhone({ person: await signUpWithRoutine(server), path: '/skips/new' });
  await expect(phone.getByText('A skip needs a partner')).toBeVisible();
  await button(phone, 'Pause my routine').click();
  await button(phone, 'Pause routine').click();
  await expect(phone.getByText('so no day is missed meanwhile')).toBeVisible();
});

test('a week at risk offers one way to ask, and pauses after saying what that does', async ({
  server,
  openPhone,
}) => {
  const maya = await signUpWithRoutine(server);
  goToDay(server, '2027-01-05');
  const phone = await openPhone({ person: maya });
  await expect(phone.getByText('No partners yet')).toBeVisible();
  await expect(phone.getByRole('button', { name: /skip/i })).toHaveCount(0);
  const cleo = await partnerOf(server, maya);
  await expect(button(phone, 'Ask for a skip')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Ask/ })).toHaveCount(1);
  await button(phone, 'Pause').click();
  await expect(phone.getByText('The pause covers this week, so your streak is held.')).toBeVisible();
  await button(phone, 'Pause routine').click();
  await expect(button(phone, 'Resume routine')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Ask/ })).toHaveCount(0);
  await expect.poll(() => cleo.call('listPartners', {})).toMatchObject({ partners: [{ paused: true }] });
});

test('after a decline another partner is asked, and the link opens their card', async ({
  server,
  openPhone,
}) => {
  const { maya, ben, ask } = await pairOnFriday(server);
  const cleo = await partnerOf(server, maya);
  const { id } = await ask();
  await ben.call('decideSkip', { params: { id }, body: { decision: 'declined' } });
  const hers = await openPhone({
    person: maya,
    path: `/skips/${id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await button(hers, 'Ask another partner').click();
  await expect(hers.getByRole('radio', { name: /Cleo/ })).toBeChecked();
  await hers.getByRole('radio', { name: /Ben/ }).click();
  await expect(hers.getByRole('radio', { name: /Cleo/ })).not.toBeChecked();
  await hers.getByRole('radio', { name: /Cleo/ }).click();
  await button(hers, 'Send request').click();
  await hers.getByRole('button', { name: /You asked Cleo, pending/ }).click();
  await button(hers, 'Share link').click();
  await expect(hers.getByText('Link copied')).toBeVisible();

  const shared = await hers.evaluate(() => navigator.clipboard.readText());
  const theirs = await openPhone({ person: cleo, path: shared.split(' ').at(-1) });
  await button(theirs, 'Approve').click();
  await expect(card(hers)).toContainText('Cleo approved it');
});

test('the picker says why a day is closed, and training gives a slot back', async ({ server, openPhone }) => {
  const { maya, ben } = await pairOnFriday(server);
  for (const date of [FRIDAY, '2027-01-09']) {
    const { id } = await askToSkip(maya, ben, date);
    await ben.call('decideSkip', { params: { id }, body: { decision: 'approved' } });
  }
  await askToSkip(maya, ben, '2027-01-11');
  const phone = await openPhone({ person: maya, path: '/calendar' });
  await phone.getByLabel(/^Tuesday 12 January/).click();
  await button(phone, 'Ask to skip this day').click();
  const picker = phone.getByRole('radiogroup', { name: 'Day' });
  const day = (name: string) => picker.getByRole('radio', { name });

  await expect(picker).toContainText(/This week0 of 2 left.*Next week2 of 2 left/);
  await expect(day('Tuesday 12 January')).toBeChecked();
  await expect(day('Friday 8 January, Already excused')).toBeDisabled();
  await expect(day('Sunday 10 January, No skips left')).toBeDisabled();
  await expect(day('Monday 11 January, Already asked')).toBeDisabled();

  await maya.checkIn();
  await expect(day('Friday 8 January, Already trained')).toBeDisabled();
  await expect(day('Sunday 10 January, Rest day')).toBeEnabled();
  await expect(picker).toContainText('This week1 of 2 left');
});

test('the note of a refused decline is not lost', async ({ server, openPhone }) => {
  const { maya, ben, chatId, ask } = await pairOnFriday(server);
  await ask();
  const later = await askToSkip(maya, ben, '2027-01-09');
  const last = await askToSkip(maya, ben, '2027-01-10');
  const his = await openPhone({ person: ben });
  await card(his).getByRole('button', { name: 'Decline' }).click();
  await his.getByLabel('Note (optional)').fill('Go on Saturday');
  goToDay(server, '2027-01-09');
  await button(his, 'Decline request').click();
  await expect(his.getByText('Your note is kept as a draft in the chat.')).toBeVisible();
  await his.goto(`/chat/${chatId}`);
  await expect(his.getByRole('textbox', { name: 'Message' })).toHaveValue('Go on Saturday');

  await his.goto(`/skips/${later.id}`);
  await button(his, 'Decline').click();
  await his.getByLabel('Note (optional)').fill('Sunday, then');
  await his.context().setOffline(true);
  await button(his, 'Decline request').click();
  await expect(his.getByRole('article')).toContainText('Your answer is saved on this phone');
  goToDay(server, '2027-01-10');
  await his.context().setOffline(false);
  await expect(his.getByRole('article')).toContainText('Your note was not sent: “Sunday, then”');

  await his.goto(`/skips/${last.id}`);
  await button(his, 'Decline').click();
  await his.getByLabel('Note (optional)').fill('Next week');
  goToDay(server, '2027-01-11');
  await button(his, 'Decline request').click();
  await expect(his.getByRole('article')).toContainText('Your note is kept as a draft in the chat.');
  expect(await his.getByText('This request expired when Sunday').count()).toBe(1);
});

test('a request made offline waits on Home, and its row shows the partner’s picture', async ({
  server,
  openPhone,
}) => {
  const { maya, ben } = await pairOnFriday(server);
  const avatarUrl = `${server.url}/favicon.ico`;
  await server.services.db.updateTable('users').set({ avatarUrl }).where('id', '=', ben.id).execute();
  const phone = await openPhone({ person: maya });
  await button(phone, 'Ask to skip a day').click();
  await phone.getByRole('radio', { name: /^Friday 8 January/ }).click();
  await phone.context().setOffline(true);
  await button(phone, 'Send request').click();

  const queued = phone.getByText('For Ben Adler to decide');
  await expect(queued).toBeVisible();
  const toast = await phone.getByRole('status').getByRole('button').boundingBox();
  const bell = await phone.getByRole('button', { name: /^Inbox/ }).boundingBox();
  expect(toast!.y, 'the toast is below the header').toBeGreaterThanOrEqual(bell!.y + bell!.height);

  await phone.context().setOffline(false);
  const row = phone.getByRole('button', { name: /You asked Ben Adler, pending/ });
  await expect(row.locator('img')).toHaveAttribute('src', avatarUrl);
  await expect(queued).toBeHidden();
});

test('a double tap approves one request, and one past the cap says that it cannot be approved', async ({
  server,
  openPhone,
}) => {
  const { maya, ben } = await pairOnFriday(server);
  for (const date of [FRIDAY, '2027-01-09', '2027-01-10']) await askToSkip(maya, ben, date);
  const his = await openPhone({ person: ben });
  const cards = his.getByRole('article');
  await expect(cards.filter({ hasText: 'Approval makes it' })).toHaveCount(3);
  const approve = button(his, 'Approve').first();
  await approve.click({ trial: true });
  // Timed in the page, so that the second tap follows the card's going on a machine of any speed.
  const slidesUnderFinger = his.waitForFunction(() => {
    const left = document.querySelectorAll('[role=article]');
    return left.length === 2 && { takesTaps: getComputedStyle(left[0]).pointerEvents !== 'none' };
  });
  await approve.click();
  expect(await (await slidesUnderFinger).jsonValue()).toEqual({ takesTaps: false });

  await approve.click();
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText('That week already has 2 approved skips');
  await expect(button(his, 'Approve')).toBeDisabled();
});

test('a declined request stays on Home until its day is settled', async ({ server, openPhone }) => {
  const { maya, ben, ask } = await pairOnFriday(server);
  await ben.call('decideSkip', { params: await ask(), body: { decision: 'declined' } });
  const hers = await openPhone({ person: maya });
  const row = hers.getByRole('button', { name: /You asked Ben.*declined/ });
  await expect(row).toBeVisible();
  await maya.checkIn();
  await expect(row).toBeHidden();
});
