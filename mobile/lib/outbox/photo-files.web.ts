import { del, entries, get, set } from 'idb-keyval';

const KEY_PREFIX = 'queued-photo:';
const keyOf = (checkInId: string): string => KEY_PREFIX + checkInId;

/** The camera's address dies with the page, so the bytes are stored. */
export async function keepPhoto(checkInId: string, uri: string): Promise<void> {
  const bytes = await (await fetch(uri)).blob();
  await set(keyOf(checkInId), new File([bytes], `${checkInId}.jpg`, { type: bytes.type }));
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

export async function photosKeptBefore(instantMs: number): Promise<string[]> {
  return (await entries<string, File>())
    .filter(([key, file]) => key.startsWith(KEY_PREFIX) && file.lastModified < instantMs)
    .map(([key]) => key.slice(KEY_PREFIX.length));
}
