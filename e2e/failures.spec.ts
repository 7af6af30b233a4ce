import { HOUR_MS, SECOND_MS } from '@fitness/core';
import type { Page } from '@playwright/test';
import type { Person, TestServer } from '../server/src/testing';
import { expect, test } from './support';

const MONDAY = { from: '2027-01-04', to: '2027-01-04' };

const streak = (phone: Page) => phone.getByRole('button', { name: /^Streak:/ });
const bar = (phone: Page, name: RegExp) => phone.getByRole('button', { name });

async function user(server: TestServer): Promise<Person> {
  const person = await server.signIn();
  await person.saveRoutine();
  await person.savePlace();
  return person;
}

async function untilCached(phone: Page, person: Person): Promise<void> {
  await expect(streak(phone)).toBeVisible();
  await phone.waitForFunction((id) => {
    const cache = localStorage.getItem(`cache:${id}`) ?? '';
    return ['getHome', 'getMe', 'listPlaces'].every((route) => cache.includes(route));
  }, person.id);
}

async function checkIn(phone: Page): Promise<void> {
  await phone.getByRole('button', { name: /^Check in/ }).click();
  await phone.getByRole('button', { name: /Take.*photo/ }).click();
  await phone.getByRole('button', { name: 'Submit' }).click();
  await phone.getByRole('button', { name: 'Done' }).click();
}

test('a slow server shows that it is loading, and is asked once more', async ({ server, openPhone }) => {
  let requests = 0;
  const phone = await openPhone({
    person: await user(server),
    prepare: (page) =>
      page.route('**/api/v1/home', (route) => (++requests === 1 ? undefined : route.continue())),
  });
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(streak(phone)).toBeVisible({ timeout: 30_000 });
  expect(requests).toBe(2);
});

test('with the server down the app opens from its cache, and a check-in arrives later', async ({
  server,
  openPhone,
}) => {
  const person = await user(server);
  const phone = await openPhone({ person, installed: true });
  await untilCached(phone, person);
  await server.halt();
  await phone.reload();
  await expect(streak(phone)).toBeVisible();
  await expect(phone.getByText('No answer from the server')).toBeVisible();

  await checkIn(phone);
  await bar(phone, /Check-in not sent yet, 5 h 5\d min left/).click();
  await expect(phone.getByRole('dialog').getByText('cannot be reached')).toBeVisible();

  await server.restart();
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(phone.getByText('No answer from the server')).toBeHidden();
  expect((await person.call('listCheckIns', { query: MONDAY })).checkIns).toHaveLength(1);
  await phone.waitForFunction(() => !Object.keys(localStorage).some((key) => key.startsWith('outbox:')));
});

test('a 401 leads to Welcome', async ({ server, openPhone }) => {
  const person = await user(server);
  const phone = await openPhone({ person });
  await untilCached(phone, person);
  await person.call('signOut');
  await phone.reload();
  await expect(phone.getByLabel('E-mail address')).toBeVisible();
});

test('a check-in refused after six hours says so until it is dismissed', async ({ server, openPhone }) => {
  const person = await user(server);
  const phone = await openPhone({ person });
  await untilCached(phone, person);
  await phone.context().setOffline(true);
  await expect(phone.getByText('Offline. Changes will be sent later.')).toBeVisible();
  await checkIn(phone);
  await expect(bar(phone, /Check-in waiting to send, \d h/)).toBeVisible();

  server.clock.advance(6.1 * HOUR_MS);
  await phone.context().setOffline(false);
  await expect(bar(phone, /Check-in not accepted/)).toBeVisible();
  await phone.reload();
  await bar(phone, /Check-in not accepted/).click();
  await expect(phone.getByText('more than six hours old')).toBeVisible();
  await phone.getByRole('button', { name: 'Dismiss' }).click();
  await expect(bar(phone, /Check-in not accepted/)).toBeHidden();
  expect((await person.call('listCheckIns', { query: MONDAY })).checkIns).toEqual([]);
});

test('the bar waits before it shows a check-in that is being sent', async ({ server, openPhone }) => {
  const phone = await openPhone({ person: await user(server) });
  await phone.route('**/api/v1/checkins/photo', () => undefined);
  await phone.getByRole('button', { name: /^Check in/ }).click();
  await phone.getByRole('button', { name: 'Take photo' }).click();
  const submit = phone.getByRole('button', { name: 'Submit' });
  await expect(submit).toBeEnabled();
  const submittedAtMs = Date.now();
  await submit.click();
  await phone.getByText('Check-in waiting to send').waitFor({ state: 'attached' });
  expect(Date.now() - submittedAtMs).toBeGreaterThan(2 * SECOND_MS);
});
