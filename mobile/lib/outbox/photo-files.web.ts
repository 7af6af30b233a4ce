import { del, get, set } from 'idb-keyval';

const keyOf = (checkInId: string): string => `queued-photo:${checkInId}`;

/** The camera's address dies with the page, so the bytes are stored. */
export async function keepPhoto(checkInId: string, uri: string): Promise<void> {
  await set(keyOf(checkInId), await (await fetch(uri)).blob());
}

/** A photo that the browser has cleared is sent empty, so that the server refuses it and the user is told. */
export async function photoFile(checkInId: string): Promise<Blob> {
  return (await get<Blob>(keyOf(checkInId))) ?? new Blob();
}

export async function keptPhotoUri(checkInId: string): Promise<string> {
  return URL.createObjectURL(await photoFile(checkInId));
}

export function discardPhoto(checkInId: string): Promise<void> {
  return del(keyOf(checkInId));
}
