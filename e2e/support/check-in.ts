import type { CheckIn } from '@fitness/core';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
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

/** From 0 for black to 255, for the photo of the latest check-in. */
export async function latestPhotoBrightness(person: Person): Promise<number> {
  const photoKey = (await checkInsOf(person)).at(-1)?.photoKey ?? '';
  const photo = await person.call('getPhoto', { params: { photoKey }, query: {} });
  return Math.max(...(await sharp(photo).stats()).channels.map(({ mean }) => mean));
}

/** Runs in the page. The next camera starts with black frames, and its shutter is pressed the instant that it can be. */
export function shootAtOnce(): void {
  const { mediaDevices } = navigator;
  const openCamera = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await openCamera(constraints);
    for (const track of stream.getTracks()) {
      track.enabled = false;
      setTimeout(() => (track.enabled = true), 500);
    }
    return stream;
  };
  let wasOpen = false;
  const pressing = setInterval(() => {
    const shutter = document.querySelector<HTMLElement>('[aria-label="Take photo"]');
    shutter?.click();
    if (wasOpen && !shutter) {
      clearInterval(pressing);
      mediaDevices.getUserMedia = openCamera;
    }
    wasOpen = shutter !== null;
  }, 5);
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
