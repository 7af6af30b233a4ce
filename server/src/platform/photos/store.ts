import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { type Log, reasonOf } from '../log';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const fileNameOf = (photoKey: string, size: PhotoSize): string => `${photoKey}-${size}.jpg`;

export class MissingPhoto extends Error {
  constructor(name: string) {
    super(`The photo store has no ${name}.`);
  }
}

/** The store is down, rather than wrongly set. */
export class StoreOutage extends Error {}

export interface PhotoStore {
  /** Resolves once the bytes would survive a power cut. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Throws `MissingPhoto` if it is not there. */
  get(name: string): Promise<Buffer>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
}

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and commits its entries with the file.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Null if it is not there. */
export function findPhoto(store: PhotoStore, name: string): Promise<Buffer | null> {
  return store.get(name).catch((error: unknown) => {
    if (error instanceof MissingPhoto) return null;
    throw error;
  });
}

/** Writes, reads and removes a test file. */
export async function tryStore(store: PhotoStore): Promise<void> {
  const name = `${randomUUID()}-check`;
  // Reading comes first, because some stores would create a mistyped bucket at the first write.
  await findPhoto(store, name);
  await store.put(name, Buffer.from(name));
  const readBack = await store.get(name);
  await store.remove(name);
  if (String(readBack) !== name) throw new Error('A test file did not come back as it was written.');
}

/** Throws if the store's settings are wrong. An outage or a full disk is only logged: the rest still works. */
export async function checkStore(store: PhotoStore, place: string, log: Log): Promise<void> {
  try {
    await tryStore(store);
  } catch (err) {
    if (!(err instanceof StoreOutage) && (err as NodeJS.ErrnoException).code !== 'ENOSPC')
      throw new Error(`Could not keep photos ${place}: ${reasonOf(err)}`, { cause: err });
    log.error({ err }, 'Photos will fail until their store is back');
  }
}

export function folderStore(dataDir: string): PhotoStore {
  // Subfolders keep any one of them small.
  const pathOf = (name: string): string => join(dataDir, 'photos', name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const path = pathOf(name);
      const firstCreated = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { flush: true, mode: 0o600 });
      await syncFolder(dirname(path));
      if (firstCreated) await syncFolder(dirname(firstCreated));
    },
    get: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? new MissingPhoto(name) : error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
