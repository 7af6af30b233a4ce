import { expect, test } from './support';
import { goOffline, goOnline } from './support/device';
import { button, loadedWidth, tab, tap, weekScore } from './support/screen';
import { goToDay, signUpWithRoutine, trainOn } from './support/training';

test('the calendar shows each day by week and by month', async ({ server, openPhone }) => {
  const person = await signUpWithRoutine(server);
  await trainOn(server, person, ['2027-01-04', '2027-01-07', '2027-01-08', '2027-01-11', '2027-01-25']);
  goToDay(server, '2027-01-27');
  const phone = await openPhone({ person });
  const choice = (name: string) => phone.getByRole('radio', { name, exact: true });
  const days = phone.getByRole('radiogroup', { name: 'Days' }).getByRole('radio');

  await test.step('recent weeks show offline, and earlier ones arrive with the connection', async () => {
    await expect(weekScore(phone)).toHaveText('1/3');
    await goOffline(phone);
    await tab(phone, 'Calendar').click();
    await expect(choice('Monday 25 January, done')).toBeVisible();
    await expect(phone.getByText('Earlier days are not loaded')).toBeVisible();
    await goOnline(phone);
    await expect(choice('Monday 4 January, done')).toBeVisible();
  });

  await test.step('a month shows each day’s state', async () => {
    await expect(days).toHaveCount(31);
    await expect(choice('Wednesday 27 January, today, upcoming')).toBeChecked();
    await expect(choice('Tuesday 5 January, rest')).toBeVisible();
    await expect(phone.getByRole('list', { name: 'Legend' }).getByRole('listitem')).toHaveCount(7);
    await choice('Wednesday 6 January, missed').click();
    await expect(phone.getByText(/but the week still counted/)).toBeVisible();
    await choice('Wednesday 13 January, missed').click();
    await expect(phone.getByText('A training day with no counted check-in.')).toBeVisible();
  });

  await test.step('a tapped day shows its check-in and photo', async () => {
    await choice('Thursday 7 January, done').click();
    const card = phone.getByRole('article');
    await expect(card).toContainText(/Iron Works.*18:30\s\w+ check-in here/);
    await expect.poll(() => loadedWidth(card.locator('img'))).toBeGreaterThan(0);
    await tap(phone, 'Open the photo taken at 18:30');
    const fullPhoto = phone.getByRole('img', { name: 'Photo at Iron Works' });
    await expect.poll(() => loadedWidth(fullPhoto)).toBeGreaterThan(0);
    await tap(phone, 'Close');
    await expect(fullPhoto).toBeHidden();
  });

  await test.step('weeks step back to the routine’s start, and Today returns', async () => {
    await choice('Wednesday 13 January, missed').click();
    await choice('Week').click();
    await expect(days).toHaveCount(7);
    await tap(phone, 'Previous week');
    await expect(days.first()).toHaveAccessibleName('Monday 4 January, done');
    await expect(button(phone, 'Previous week')).toBeDisabled();
    await choice('Month').click();
    await tap(phone, 'Next month');
    await expect(days).toHaveCount(28);
    await tap(phone, 'Today');
    await expect(choice('Wednesday 27 January, today, upcoming')).toBeChecked();
  });
});
