import { del, entries, get, set } from 'idb-keyval';

const KEY_PREFIX = 'queued-photo:';
const keyOf = (checkInId: string): string => KEY_PREFIX + checkInId;

/** Not a `File`: Safari's private tabs refuse to store one, and from 26.5 it uploads a stored one as nothing. */
interface PhotoBytes {
  bytes: ArrayBuffer;
  lastModified: number;
}

/** Version 0.1.0 stored a `File`. */
type KeptPhoto = PhotoBytes | File;

/** The camera's address dies with the page, so the bytes are stored. */
export async function keepPhoto(checkInId: string, uri: string): Promise<void> {
  const bytes = await (await fetch(uri)).arrayBuffer();
  await set(keyOf(checkInId), { bytes, lastModified: Date.now() } satisfies PhotoBytes);
}

/** Undefined when the browser has cleared it. */
export async function photoFile(checkInId: string): Promise<Blob | undefined> {
  const kept = await get<KeptPhoto>(keyOf(checkInId));
  return (
    kept && new Blob([kept instanceof Blob ? await kept.arrayBuffer() : kept.bytes], { type: 'image/jpeg' })
  );
}

export async function keptPhotoUri(checkInId: string): Promise<string> {
  return URL.createObjectURL((await photoFile(checkInId)) ?? new Blob());
}

export function discardPhoto(checkInId: string): Promise<void> {
  return del(keyOf(checkInId));
}

export async function photosKeptBefore(instantMs: number): Promise<string[]> {
  return (await entries<string, KeptPhoto>())
    .filter(([key, kept]) => key.startsWith(KEY_PREFIX) && kept.lastModified < instantMs)
    .map(([key]) => key.slice(KEY_PREFIX.length));
}
