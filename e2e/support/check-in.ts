import type { CheckIn } from '@fitness/core';
import type { Page } from '@playwright/test';
import type { Person } from '../../server/src/testing';
import { button, tap } from './screen';

/** From Home to the review. */
export function takePhoto(phone: Page): Promise<void> {
  return tap(phone, 'Check in', 'Take photo');
}

/** From Home to the result: the three taps. */
export async function checkInByPhone(phone: Page): Promise<void> {
  await takePhoto(phone);
  await tap(phone, 'Submit');
  await button(phone, 'Done').waitFor();
}

/** From the result back to Home. */
export function leaveResult(phone: Page): Promise<void> {
  return tap(phone, 'Done');
}

/** What the server holds, oldest first. */
export async function checkInsOf(person: Person): Promise<CheckIn[]> {
  return (await person.call('listCheckIns', { query: { from: '2027-01-01', to: '2027-01-31' } })).checkIns;
}

export function storedPhotoCount(phone: Page): Promise<number> {
  return phone.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('keyval').objectStore('keyval').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}
