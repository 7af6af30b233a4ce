import { type Page, expect } from '@playwright/test';
import { button } from './check-in';

/** From Welcome to the routine step, with a reload on the way that a pending invite must survive. */
export async function startSigningUp(phone: Page, name: string): Promise<void> {
  await phone.getByLabel('E-mail address').fill(`${name.toLowerCase()}@example.com`);
  await button(phone, 'Continue').click();
  await expect(phone.getByLabel('Display name')).toBeVisible();
  await phone.reload();
  await phone.getByLabel('Display name').fill(name);
  await button(phone, 'Next').click();
  await phone.getByRole('checkbox', { name: 'Monday' }).click();
}
