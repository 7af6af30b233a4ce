import { MINUTE_MS } from '@fitness/core';

/**
 * Runs `read` once for everyone who brings the same version of a key. The version comes from the database, before the
 * call, and changes with all that `read` looks at, so no process has to tell another. Never change the result in place.
 */
export type Cached = <Value>(key: string, version: string, read: () => Promise<Value>) => Promise<Value>;

/** Gives the cache as it is at an instant. Days, weeks and skip requests all end on a full minute, and so does an entry. */
export function readCache(maxEntries: number): (nowMs: number) => Cached {
  const entries = new Map<string, { version: string; minute: number; value: Promise<unknown> }>();

  return (nowMs) =>
    <Value>(key: string, version: string, read: () => Promise<Value>) => {
      const minute = Math.floor(nowMs / MINUTE_MS);
      const known = entries.get(key);
      if (known?.version === version && known.minute === minute) return known.value as Promise<Value>;

      const value = read();
      value.catch(() => entries.delete(key));
      entries.set(key, { version, minute, value });
      if (entries.size > maxEntries) entries.clear();
      return value;
    };
}
