import type { Locator, Page } from '@playwright/test';

export function button(phone: Page, name: string): Locator {
  return phone.getByRole('button', { name, exact: true });
}

/** From Home to the review. */
export async function takePhoto(phone: Page): Promise<void> {
  await button(phone, 'Check in').click();
  await button(phone, 'Take photo').click();
}

/** From Home to the result: the three taps. */
export async function checkInByPhone(phone: Page): Promise<void> {
  await takePhoto(phone);
  await button(phone, 'Submit').click();
  await button(phone, 'Done').waitFor();
}
