import { say } from '../server/src/testing/messages';
import { askToSkip, pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { CHAT_URL, banner, button, dismissToasts, openSetting, tap } from './support/screen';
import { goToDay, signUpWithRoutine } from './support/training';

test('news reaches the inbox, and banners follow their switches', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  const ben = await signUpWithRoutine(server, 'Ben');
  const chatId = await pair(maya, ben);
  await ben.checkIn();
  goToDay(server, '2027-01-05');
  await server.runJobs();
  await server.runJobs();
  const hers = await openPhone({ person: maya });

  await test.step('acceptance 12: the user and their partner each get one at-risk alert', async () => {
    await expect(button(hers, 'Ask for a skip')).toBeVisible();
    // Maya's inbox also says that Ben joined.
    await tap(hers, 'Inbox, 2 new');
    await expect(button(hers, /Three sessions by Sunday/)).toHaveCount(1);
    await tap(hers, 'Back');
    await expect(button(hers, 'Inbox')).toBeVisible();

    const his = await openPhone({ person: ben });
    await expect(button(his, 'Nudge Maya Okafor')).toBeVisible();
    // Ben's also holds the medal for his first check-in.
    await tap(his, 'Inbox, 2 new', /Maya Okafor needs 3 more sessions/);
    await expect(his).toHaveURL(CHAT_URL);
    await tap(his, 'Nudge Maya Okafor');
    await expect(button(his, 'Nudged Maya Okafor today')).toBeDisabled();
    await expect(button(hers, 'Inbox, 1 new')).toBeVisible();
    await dismissToasts(hers);
    await his.close();
  });

  await test.step('banners announce only what is switched on', async () => {
    await openSetting(hers, 'Notifications');
    // Until the socket is open, nothing is announced.
    await expect(async () => {
      await say(ben, chatId, 'Gym at six?');
      await expect(banner(hers, 'Ben: Gym at six?')).toBeVisible({ timeout: 1000 });
    }).toPass();
    await dismissToasts(hers);

    for (const name of ['Messages', 'Partners and groups']) await hers.getByRole('switch', { name }).click();
    await expect
      .poll(async () => (await maya.call('listMutedTopics')).muted.sort())
      .toEqual(['messages', 'partners']);
    await say(ben, chatId, 'Muted words');
    await pair(maya, await server.signIn({ displayName: 'Cleo' }));
    await ben.checkIn();
    await expect(banner(hers, 'Ben checked in')).toBeVisible();
    expect(await banner(hers, /Muted words|Cleo/).count()).toBe(0);
  });

  await test.step('a banner opens its screen', async () => {
    await askToSkip(ben, maya, '2027-01-08');
    await banner(hers, /Ben.*skip/).click();
    await expect(hers).toHaveURL(/\/(skips|chat)\/.+/);
  });

  await test.step('the switches outlive a restart', async () => {
    await hers.goto('/settings/notifications');
    await expect(hers.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
    await expect(hers.getByRole('switch', { name: 'Check-ins' })).toBeChecked();
  });
});
