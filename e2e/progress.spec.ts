import { HOUR_MS, appPaths } from '@fitness/core';
import { addOffer } from '../server/src/features/offers/offers';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { CLIPBOARD, clipboardOf, setVisibility, untilStored } from './support/device';
import { banner, button, tab, tap } from './support/screen';
import { goToDay, signUpWithRoutine, trainOn } from './support/training';

test('a week of training brings medals, a wrap, stories and rewards', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  const phone = await openPhone({ person: maya, width: 360, permissions: CLIPBOARD });
  const card = (name: string) => phone.getByRole('article', { name });

  await test.step('the challenge follows the check-ins, live', async () => {
    await tab(phone, 'Progress').click();
    await expect(phone.getByRole('article').filter({ hasText: 'Locked' })).toHaveCount(5);
    await tab(phone, 'Wrap').click();
    await expect(phone.getByText('No wrap yet')).toBeVisible();
    await tab(phone, 'Challenge').click();
    await expect(phone.getByTestId('contribution')).toContainText('0');

    await setVisibility(phone, 'hidden');
    await trainOn(server, maya, ['2027-01-04', '2027-01-06', '2027-01-08']);
    await expect(phone.getByTestId('contribution')).toContainText('3');
    await expect(phone.getByText('Goal reached')).toBeVisible();
  });

  await test.step('a medal earned out of sight gets its moment once the app is in front', async () => {
    await setVisibility(phone, 'visible');
    await banner(phone, /New medal.*First step.*Your first counted check-in/).click();
    await expect(card('First step')).toContainText('Earned');
    await expect(card('Regular')).toContainText('Locked · 3/50');
  });

  await test.step('Monday’s banner opens the wrap', async () => {
    goToDay(server, '2027-01-11');
    await server.runJobs();
    await banner(phone, /wrap/i).click();
    await expect(phone).toHaveURL(appPaths.wrap);
    const wrap = card('4 – 10 Jan');
    await expect(wrap).toBeInViewport();
    await expect(wrap).toContainText(/Sessions: 3\/3.*Streak: 1 weekUp from 0.*Top place, with 3 sessions/);
    await expect(wrap.getByRole('listitem')).toHaveCount(2);
  });

  await test.step('stories arrive live, remember being seen and lead to the chat', async () => {
    const [ben, cleo] = [await signUpWithRoutine(server, 'Ben'), await signUpWithRoutine(server, 'Cleo')];
    const chatId = await pair(maya, ben);
    await pair(maya, cleo);
    await tab(phone, 'Home').click();
    await expect(phone.getByText('Partners’ photos show here for a day')).toBeVisible();

    await ben.checkIn();
    await cleo.checkIn();
    await tap(phone, 'Cleo’s story, new');
    const viewer = phone.getByRole('dialog');
    await expect(viewer).toContainText(/Cleo.*Mon 11 Jan, 18:3/);
    await expect(viewer.getByRole('img', { name: /^Photo at/ })).not.toHaveJSProperty('naturalWidth', 0);
    await expect(button(phone, 'Previous')).toBeDisabled();
    await tap(viewer, 'Close');

    await phone.reload();
    await expect(button(phone, 'Ben’s story, new')).toContainText('New');
    await tap(phone, 'Cleo’s story, seen', 'Next');
    await expect(viewer).toContainText(/Ben.*2 of 2/);
    await tap(phone, 'Open chat');
    await expect(phone).toHaveURL(appPaths.chat(chatId));
    await tap(phone, 'Back');
  });

  await test.step('an offer can be copied, and leaves the stored list when it expires', async () => {
    const offer = { brand: 'Example Shoes', text: '20% off', code: 'STRIDE20' };
    await addOffer(server.services.db, { ...offer, expiresAtMs: server.clock.nowMs() + HOUR_MS });
    await tab(phone, 'Rewards').click();
    await tap(card(offer.brand), /^Copy code/);
    await expect(phone.getByText('Code copied')).toBeVisible();
    expect(await clipboardOf(phone)).toBe(offer.code);

    await untilStored(phone, offer.code);
    await phone.route('**/api/v1/offers', (route) => route.abort());
    server.clock.advance(2 * HOUR_MS);
    await phone.reload();
    await expect(phone.getByText('No offers right now')).toBeVisible();
  });
});
