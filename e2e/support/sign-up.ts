import { type Page, expect } from '@playwright/test';
import { tap } from './screen';

export async function enterAddress(phone: Page, email: string): Promise<void> {
  await phone.getByLabel('E-mail address').fill(email);
  await tap(phone, 'Continue');
}

export async function enterName(phone: Page, name: string): Promise<void> {
  await phone.getByLabel('Display name').fill(name);
  await tap(phone, 'Next');
}

export async function pickDays(phone: Page, ...days: string[]): Promise<void> {
  for (const name of days) await phone.getByRole('checkbox', { name }).click();
}

/** From Welcome to the end of onboarding, with a reload on the way that the pending invite must survive. */
export async function signUpAsInvited(phone: Page, name: string): Promise<void> {
  await enterAddress(phone, `${name.toLowerCase()}@example.com`);
  await expect(phone.getByLabel('Display name')).toBeVisible();
  await phone.reload();
  await enterName(phone, name);
  await pickDays(phone, 'Monday');
  // Whoever was invited is not asked to invite.
  await expect(phone.getByText('Step 2 of 3')).toBeVisible();
  await tap(phone, 'Next', 'Skip');
}

/** From any tab to Welcome. */
export async function signOut(phone: Page): Promise<void> {
  await tap(phone, 'Settings', 'Sign out');
  await tap(phone.getByLabel('Sign out?'), 'Sign out');
  await expect(phone.getByLabel('E-mail address')).toBeVisible();
}
