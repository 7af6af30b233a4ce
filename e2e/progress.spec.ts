import { HOUR_MS, appPaths } from '@fitness/core';
import type { Locator, Page } from '@playwright/test';
import { addOffer } from '../server/src/features/offers/offers';
import { pair } from '../server/src/testing/partners';
import { expect, test } from './support';
import { button } from './support/check-in';
import { goToDay, signUpWithRoutine, trainOn } from './support/training';

const tab = (phone: Page, name: string): Locator => phone.getByRole('tab', { name });
const card = (phone: Page, name: string): Locator => phone.getByRole('article', { name });

test('medals, the challenge and the wrap follow a week of training, live', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  const phone = await openPhone({ person: maya, width: 360 });
  await tab(phone, 'Progress').click();
  await expect(phone.getByRole('article').filter({ hasText: 'Locked' })).toHaveCount(5);
  await tab(phone, 'Wrap').click();
  await expect(phone.getByText('No wrap yet')).toBeVisible();
  await tab(phone, 'Challenge').click();
  await expect(phone.getByTestId('contribution')).toContainText('0');

  await trainOn(server, maya, ['2027-01-04', '2027-01-06', '2027-01-08']);
  await expect(phone.getByTestId('contribution')).toContainText('3');
  await expect(phone.getByText('Goal reached')).toBeVisible();
  await tab(phone, 'Medals').click();
  await expect(card(phone, 'First step')).toContainText('Earned');
  await expect(card(phone, 'Regular')).toContainText('Locked · 3/50');

  goToDay(server, '2027-01-11');
  await server.runJobs();
  await phone.getByRole('status').getByRole('button', { name: /wrap/i }).click();
  await expect(phone).toHaveURL(appPaths.wrap);
  const wrap = card(phone, '4 – 10 Jan');
  await expect(wrap).toBeInViewport();
  await expect(wrap).toContainText(
    /3 sessions, target 3.*Streak: 1 weekUp from 0.*Top place, with 3 sessions/,
  );
  await expect(wrap.getByRole('listitem')).toHaveCount(2);
});

test('an offer can be copied, and leaves the stored list when it expires', async ({ server, openPhone }) => {
  const offer = { brand: 'Example Shoes', text: '20% off', code: 'STRIDE20' };
  await addOffer(server.services.db, { ...offer, expiresAtMs: server.clock.nowMs() + HOUR_MS });
  const phone = await openPhone({
    person: await signUpWithRoutine(server),
    path: '/rewards',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await card(phone, offer.brand).getByRole('button', { name: 'Copy code' }).click();
  await expect(phone.getByText('Code copied')).toBeVisible();
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe(offer.code);

  await expect.poll(() => phone.evaluate(() => JSON.stringify({ ...localStorage }))).toContain(offer.code);
  await phone.route(
    (url) => url.pathname.endsWith('/offers'),
    (route) => route.abort(),
  );
  server.clock.advance(2 * HOUR_MS);
  await phone.reload();
  await expect(phone.getByText('No offers right now')).toBeVisible();
});

test('stories arrive live, remember being seen and lead to the chat', async ({ server, openPhone }) => {
  const maya = await signUpWithRoutine(server);
  const partnerNamed = async (displayName: string) => {
    const person = await server.signIn({ displayName });
    await person.saveRoutine();
    await person.savePlace();
    return { person, chatId: await pair(maya, person) };
  };
  const ben = await partnerNamed('Ben');
  const cleo = await partnerNamed('Cleo');
  const phone = await openPhone({ person: maya });
  await expect(phone.getByText('it shows here for 24 hours')).toBeVisible();

  await ben.person.checkIn();
  await cleo.person.checkIn();
  await button(phone, 'Cleo’s story, new').click();
  const viewer = phone.getByRole('dialog');
  await expect(viewer).toContainText(/Cleo.*Mon 4 Jan, 10:0/);
  await expect(viewer.getByRole('img', { name: /^Photo at/ })).not.toHaveJSProperty('naturalWidth', 0);
  await expect(button(phone, 'Previous')).toBeDisabled();
  await viewer.getByRole('button', { name: 'Close' }).click();

  await phone.reload();
  await expect(button(phone, 'Ben’s story, new')).toContainText('New');
  await button(phone, 'Cleo’s story, seen').click();
  await button(phone, 'Next').click();
  await expect(viewer).toContainText(/Ben.*2 of 2/);
  await button(phone, 'Open chat').click();
  await expect(phone).toHaveURL(appPaths.chat(ben.chatId));
});
