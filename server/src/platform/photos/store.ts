import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export class MissingPhoto extends Error {}

export interface PhotoStore {
  /** Resolves once the bytes would survive a power cut. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Throws `MissingPhoto` if it is not there. */
  get(name: string): Promise<Buffer>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
}

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and commits its entries with the file.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export function folderStore(dataDir: string): PhotoStore {
  // Subfolders keep any one of them small.
  const pathOf = (name: string): string => join(dataDir, 'photos', name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const path = pathOf(name);
      const firstCreated = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await writeFile(path, bytes, { flush: true });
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
