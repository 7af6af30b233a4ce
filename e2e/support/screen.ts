import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const CHAT_URL = /\/chat\/[\w-]+$/;

export const button = (within: Page | Locator, name: Name): Locator =>
  within.getByRole('button', { name, exact: true });
export const tab = (phone: Page, name: Name): Locator => phone.getByRole('tab', { name });
export const banner = (phone: Page, name: Name): Locator =>
  phone.getByRole('status').getByRole('button', { name });

export const weekScore = (phone: Page): Locator => phone.getByTestId('week-score');
export const streakButton = (phone: Page): Locator => button(phone, /^Streak:/);
export const inboxButton = (phone: Page): Locator => button(phone, /^Inbox/);
export const photoButton = (within: Page | Locator): Locator => button(within, /^Open the photo/);
export const messagesOn = (phone: Page): Locator => phone.getByTestId('message');
export const composer = (phone: Page): Locator => phone.getByRole('textbox', { name: 'Message' });
export const leaderboardRows = (phone: Page): Locator => phone.getByTestId('table').getByRole('button');

/** Taps each button in turn. */
export async function tap(within: Page | Locator, ...names: Name[]): Promise<void> {
  for (const name of names) await button(within, name).click();
}

/** From any tab, through the drawer. */
export async function openSetting(phone: Page, title: string): Promise<void> {
  await tap(phone, 'Settings');
  await tap(phone.getByRole('dialog'), new RegExp(`^${title}`));
}

export async function sendMessage(phone: Page, text: string): Promise<void> {
  await composer(phone).fill(text);
  await tap(phone, 'Send');
}

/** Reads the link on the open invite sheet, and closes the sheet. */
export async function takeInviteLink(phone: Page): Promise<string> {
  const link = await phone.getByTestId('invite-link').innerText();
  await button(phone, 'Close').last().click();
  return link;
}

/** A tap on whatever they cover would otherwise wait some seconds for them to go. */
export function dismissToasts(phone: Page): Promise<void> {
  return phone
    .locator('[role=status] [role=button]:last-child')
    .evaluateAll((crosses: HTMLElement[]) => crosses.forEach((cross) => cross.click()));
}

export function loadedWidth(image: Locator): Promise<number> {
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth);
}
