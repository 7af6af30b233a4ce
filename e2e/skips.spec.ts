import type { Page, Route } from '@playwright/test';
import { askToSkip, decide, pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { CLIPBOARD, bringToFront, clipboardOf, goOffline, goOnline, goTo } from './support/device';
import {
  button,
  composer,
  dismissToasts,
  inboxButton,
  streakButton,
  tab,
  tap,
  weekScore,
} from './support/screen';
import { goToDay, signUpWithRoutine, signUpWithoutPlace, trainOn } from './support/training';

const [FRIDAY, SATURDAY, SUNDAY, MONDAY] = ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
const DECIDE = 'Decide Maya Okafor’s skip';
const card = (phone: Page, day = 'Friday 8') =>
  phone.getByRole('article', { name: `Skip request for ${day} January` });

/** Friday evening, with Maya at 2/3 and Ben as her partner. */
async function pairOnFriday(server) {
  const maya = await signUpWithRoutine(server);
  const ben = await signUpWithoutPlace(server, 'Ben Adler');
  const chatId = await pair(maya, ben);
  await trainOn(server, maya, ['2027-01-04', '2027-01-06']);
  goToDay(server, FRIDAY);
  return { maya, ben, chatId, ask: (date: string) => askToSkip(maya, ben, date) };
}

async function writeDeclineNote(phone: Page, day: string, note: string) {
  await tap(card(phone, day), 'Decline');
  await phone.getByLabel('Note (optional)').fill(note);
}

test('a skip is asked for and approved', async ({ server, openPhone }) => {
  const { maya, ben, ask } = await pairOnFriday(server);
  const hers = await openPhone({ person: maya, width: 360 });
  const his = await openPhone({ person: ben, colorScheme: 'dark' });
  const picker = hers.getByRole('radiogroup', { name: 'Day' });
  const day = (name: string) => picker.getByRole('radio', { name });

  await test.step('the form says what approval would do', async () => {
    await expect(streakButton(his)).toBeVisible();
    await tap(hers, 'Ask to skip a day');
    await expect(day('Friday 8 January')).toBeChecked();
    await expect(hers.getByText('Approval makes it 3/3 and your streak 1.')).toBeVisible();
    await expect(picker).toContainText('This week2 of 2 left');
    await hers.getByLabel('Reason (optional)').fill('Night shift');
    const sent = new Promise<Route>((hold) => void hers.route('**/api/v1/skip-requests', hold, { times: 1 }));
    await tap(hers, 'Send request');
    const request = await sent;
    await expect(hers.getByText('Approval makes it 3/3 and your streak 1.')).toBeVisible();
    await request.continue();
  });

  await test.step('the request is on Home once, without hiding Check in', async () => {
    await his.setViewportSize({ width: 360, height: 640 });
    await expect(button(his, DECIDE)).toBeVisible();
    await expect(card(his)).toBeHidden();
    // Two check-ins and the request, counted once.
    await expect(his.getByLabel('Partners, 3 waiting')).toBeVisible();
    await expect(button(his, 'Check in')).toBeInViewport({ ratio: 1 });
    await dismissToasts(his);
    await tap(his, DECIDE);
    await expect(card(his)).toContainText('Night shift');
    await expect(card(his)).toContainText('Approval makes it 3/3 and their streak 1.');
  });

  await test.step('acceptance 6: approval excuses the day and grows the streak, live', async () => {
    await tap(his, 'Approve');
    await expect(his.getByText('You approved Maya Okafor’s skip')).toBeVisible();
    await expect(hers.getByTestId('streak')).toHaveText('1');
    await expect(weekScore(hers)).toHaveText('3/3');
    await expect(hers.getByRole('img', { name: 'Friday 8 January, today, excused' })).toBeVisible();
    await tap(his, 'Back');
    await expect(streakButton(his)).toBeVisible();
    await expect(button(his, DECIDE)).toBeHidden();
    await his.close();
  });

  await test.step('the picker says why a day is closed', async () => {
    await decide(ben, await ask(SATURDAY));
    await tab(hers, 'Calendar').click();
    await hers.getByLabel(/^Tuesday 12 January/).click();
    await tap(hers, 'Ask to skip this day');
    await expect(picker).toContainText(/This week0 of 2 left.*Next week2 of 2 left/);
    await expect(day('Tuesday 12 January')).toBeChecked();
    await expect(day('Friday 8 January, Already excused')).toBeDisabled();
    await expect(day('Sunday 10 January, No skips left')).toBeDisabled();
    await ask(MONDAY);
    await expect(day('Monday 11 January, Already asked')).toBeDisabled();
  });

  await test.step('training on an excused day gives its slot back', async () => {
    await maya.checkIn();
    await expect(day('Friday 8 January, Already trained')).toBeDisabled();
    await expect(day('Sunday 10 January, Rest day')).toBeEnabled();
    await expect(picker).toContainText('This week1 of 2 left');
  });
});

test('a skip is declined, asked again and put to another partner', async ({ server, openPhone }) => {
  const { maya, ben, ask } = await pairOnFriday(server);
  const avatarUrl = `${server.url}/favicon.ico`;
  await server.services.db.updateTable('users').set({ avatarUrl }).where('id', '=', ben.id).execute();
  const hers = await openPhone({ person: maya, permissions: CLIPBOARD });
  const pendingRow = button(hers, /You asked Ben Adler, pending/);
  const askInVain = async (date: string) =>
    ben.call('decideSkip', { params: await ask(date), body: { decision: 'declined' } });

  await test.step('a request made offline waits on Home, and its row shows the partner’s picture', async () => {
    await tap(hers, 'Ask to skip a day');
    await hers.getByRole('radio', { name: /^Friday 8 January/ }).click();
    await goOffline(hers);
    await tap(hers, 'Send request');
    const queued = hers.getByText('A skip for Ben Adler to decide');
    await expect(queued).toBeVisible();
    const toast = await hers.getByRole('status').getByRole('button').boundingBox();
    const bell = await inboxButton(hers).boundingBox();
    expect(toast!.y, 'the toast is below the header').toBeGreaterThanOrEqual(bell!.y + bell!.height);

    await goOnline(hers);
    await expect(pendingRow.locator('img')).toHaveAttribute('src', avatarUrl);
    await expect(queued).toBeHidden();
  });

  await test.step('a declined request shows its note, and can be asked again and withdrawn', async () => {
    await pendingRow.click();
    const his = await openPhone({ person: ben });
    await tap(his, DECIDE);
    await writeDeclineNote(his, 'Friday 8', 'Go on Saturday');
    await tap(his, 'Decline request');
    await expect(card(hers)).toContainText('Go on Saturday');

    await tap(hers, 'Ask again', 'Send request');
    await tap(his, 'Back');
    await expect(button(his, DECIDE)).toBeVisible();
    await dismissToasts(hers);
    await pendingRow.click();
    await tap(hers, 'Withdraw');
    await expect(card(hers)).toContainText('You withdrew it.');
    await expect(button(his, DECIDE)).toBeHidden();
    await his.close();
  });

  await test.step('after a decline another partner is asked, and the link opens their card', async () => {
    const cleo = await signUpWithoutPlace(server, 'Cleo');
    await pair(maya, cleo);
    await goTo(hers, `/skips/${(await askInVain(FRIDAY)).id}`);
    await tap(hers, 'Ask another partner');
    const choice = (name: string) => hers.getByRole('radio', { name });
    await expect(choice('Cleo')).toBeChecked();
    await choice('Ben').click();
    await expect(choice('Cleo')).not.toBeChecked();
    await choice('Cleo').click();
    await tap(hers, 'Send request', /You asked Cleo, pending/, 'Share link');
    await expect(hers.getByText('Link copied')).toBeVisible();

    const theirs = await openPhone({ person: cleo, path: (await clipboardOf(hers)).split(' ').at(-1) });
    await tap(theirs, 'Approve');
    await expect(card(hers)).toContainText('Cleo approved it');
    await theirs.close();
  });

  await test.step('a declined request stays on Home until its day is settled', async () => {
    goToDay(server, MONDAY);
    await askInVain(MONDAY);
    await goTo(hers, '/');
    await bringToFront(hers);
    const row = button(hers, /You asked Ben.*declined/);
    await expect(row).toBeVisible();
    await maya.checkIn();
    await expect(row).toBeHidden();
  });
});

test('a partner answers too late, or once too often', async ({ server, openPhone }) => {
  const { maya, ben, chatId, ask } = await pairOnFriday(server);
  const his = await openPhone({ person: ben, path: `/skips/${(await ask(FRIDAY)).id}` });
  const cards = his.getByRole('article');

  await test.step('acceptance 7: an unanswered request expires, and its day is missed', async () => {
    await expect(card(his)).toContainText('Expires at the end of Fri 8 Jan, your time');
    await expect(card(his)).toContainText('their streak 1');
    await goOffline(his);
    await tap(card(his), 'Approve');
    await expect(card(his)).toContainText('Your approval is saved on this phone');
    goToDay(server, SATURDAY);
    await goOnline(his);
    await expect(card(his)).toContainText('This request expired when Friday 8 January ended.');

    const hers = await openPhone({ person: maya });
    await expect(hers.getByRole('img', { name: 'Friday 8 January, missed' })).toBeVisible();
    await tab(hers, 'Partners').click();
    await tap(hers, /^Skip requests/);
    await expect(button(hers, /You asked Ben Adler/)).toContainText('Expired');

    // The week is now at risk, and its card does not offer what has been asked for.
    await ask(SATURDAY);
    await tap(hers, 'Back');
    await tab(hers, 'Home').click();
    await tap(hers, 'Skip pending');
    await expect(card(hers, 'Saturday 9')).toContainText('Pending');
    await hers.close();
  });

  await test.step('the note of a decline that is refused becomes a draft, which is said once', async () => {
    await tap(his, 'Back', DECIDE);
    await writeDeclineNote(his, 'Saturday 9', 'Go on Sunday');
    goToDay(server, SUNDAY);
    await tap(his, 'Decline request');
    await expect(cards).toContainText('Your note is kept as a draft in the chat.');
    expect(await his.getByText('This request expired when Saturday').count()).toBe(1);
    await goTo(his, `/chat/${chatId}`);
    await expect(composer(his)).toHaveValue('Go on Sunday');
  });

  await test.step('the note of one that was queued stays on its card', async () => {
    await goTo(his, `/skips/${(await ask(SUNDAY)).id}`);
    await writeDeclineNote(his, 'Sunday 10', 'Monday, then');
    await goOffline(his);
    await tap(his, 'Decline request');
    await expect(cards).toContainText('Your answer is saved on this phone');
    goToDay(server, MONDAY);
    await goOnline(his);
    await expect(cards).toContainText('Your answer was not applied.');
    await expect(cards).toContainText('Your note was not sent: “Monday, then”');
  });

  await test.step('of several requests, the one past the cap cannot be approved', async () => {
    const allowed = [await ask('2027-01-13'), await ask('2027-01-14')];
    await ask('2027-01-15');
    await goTo(his, '/');
    await bringToFront(his);
    await tap(his, 'Decide 3 skips');
    for (const request of allowed) await decide(ben, request);
    await dismissToasts(his);
    await tap(his, /^Fri 15 Jan/);
    await expect(cards).toContainText('That week already has 2 approved skips');
    await expect(button(his, 'Approve')).toBeDisabled();
  });
});

test('a pause is the other way out of a week at risk', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  goToDay(server, '2027-01-05');
  const phone = await openPhone({ person: maya, path: '/skips/new' });

  await test.step('someone with no partner is told why, and can pause instead', async () => {
    await expect(phone.getByText('A skip needs a partner')).toBeVisible();
    await tap(phone, 'Pause my routine', 'Pause routine');
    await expect(phone.getByText('so no day is missed meanwhile')).toBeVisible();
  });

  await test.step('a paused routine resumes from Home', async () => {
    await goTo(phone, '/');
    await expect(phone.getByText('Your routine is paused, so your streak stays as it is.')).toBeVisible();
    await tap(phone, 'Resume routine');
    await expect(phone.getByText(/Three sessions by Sunday start your streak/)).toBeVisible();
    await expect.poll(async () => (await maya.call('getRoutine', {})).routine?.paused).toBe(false);
  });

  await test.step('Home offers one way to ask, once there is a partner, and says what a pause does', async () => {
    await expect(phone.getByText('No partners yet')).toBeVisible();
    await expect(button(phone, /skip/i)).toHaveCount(0);
    const cleo = await signUpWithoutPlace(server, 'Cleo');
    await pair(maya, cleo);
    await expect(button(phone, 'Ask for a skip')).toBeVisible();
    await expect(button(phone, /^Ask/)).toHaveCount(1);

    await dismissToasts(phone);
    await tap(phone, 'I’m ill');
    await expect(phone.getByText('A pause covers this whole week.')).toBeVisible();
    await tap(phone, 'Pause routine');
    await expect(button(phone, 'Resume routine')).toBeVisible();
    await expect(button(phone, /^Ask/)).toHaveCount(0);
    await expect.poll(() => cleo.call('listPartners', {})).toMatchObject({ partners: [{ paused: true }] });
  });
});
